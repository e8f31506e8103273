"""Trade terms that mean the same. They apply at query time, so a change needs no rebuild."""

from collections.abc import Sequence

from outgate.search.tokenizer import stem_word, tokenize_text

SYNONYM_GROUPS = [
    "POD, P.O.D., proof of delivery, delivery receipt",
    "BOL, B.O.L., B/L, BL, bill of lading",
    "rate con, ratecon, rate conf, rate confirmation, RC, load confirmation",
    "LFD, L.F.D., last free day, last free date",
    "D/O, delivery order",
    "PO, P.O., purchase order",
    "TIR, EIR, interchange receipt",
    "invoice, inv",
    "ETA, E.T.A., estimated time of arrival",
    "ERD, earliest return date",
    "FSC, fuel surcharge",
    "TONU, truck ordered not used",
    "SSL, steamship line, ocean carrier",
    "HOS, hours of service",
    "VGM, verified gross mass",
    "OOG, out of gauge",
    "FCFS, first come first served",
    "A/P, accounts payable",
    "A/R, accounts receivable",
    "HC, high cube",
    "appointment, appt",
    "booking, bkg",
    "chassis, chs",
    "container, cntr, ctnr, box",
    "empty, MT, MTY",
    "hazmat, hazardous",
    "overweight, over weight, O/W",
    "pallet, plt, skid",
    "pickup, pick up, PU, P/U",
    "reefer, refrigerated",
    "scale ticket, weight ticket",
    "warehouse, whse",
    # Irregular forms, which the stemmer does not connect.
    "pay, paid",
    "send, sent",
    "hold, held",
    "broke, broken",
]

Phrase = tuple[str, ...]


def _index_groups() -> dict[Phrase, list[Phrase]]:
    synonyms_by_stems = {}
    for group in SYNONYM_GROUPS:
        phrases = [tuple(token.text for token in tokenize_text(item)) for item in group.split(",")]
        for phrase in phrases:
            others = [other for other in phrases if other != phrase]
            synonyms_by_stems[tuple(map(stem_word, phrase))] = others
    return synonyms_by_stems


SYNONYMS_BY_STEMS = _index_groups()
MAX_SYNONYM_WORD_COUNT = max(map(len, SYNONYMS_BY_STEMS))


def list_synonyms(words: Sequence[str]) -> list[Phrase]:
    return SYNONYMS_BY_STEMS.get(tuple(map(stem_word, words)), [])
