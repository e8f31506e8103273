"""Trade terms that mean the same. They apply at query time, so a change needs no rebuild."""

from collections.abc import Sequence
from itertools import chain

from outgate.search.spelling import list_correction_stems
from outgate.search.tokenizer import split_phrase, stem_word
from outgate.search.tokens import Phrase
from outgate.spoken_numbers import NUMBER_WORDS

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
    "A/P, AP, accounts payable",
    "A/R, AR, accounts receivable",
    "COI, certificate of insurance, insurance certificate",
    "HC, high cube",
    "appointment, appt",
    "booking, bkg",
    "chassis, chs",
    "check, chk",
    "container, cntr, ctnr, box",
    "customer, cust",
    "damage, dmg",
    "delivery, del, dlvy",
    "detention, wait time",
    "empty, MT, MTY",
    "extension, ext, x",
    "hazmat, hazardous",
    "overdue, past due",
    "overweight, over weight, O/W",
    "pallet, plt, skid",
    "payment, pmt, pymt",
    "per diem, perdiem",
    "phone, cell, tel",
    "pickup, pick up, PU, P/U",
    "pre-pull, prepull",
    "receiver, rcvr, consignee",
    "reefer, refrigerated",
    "scale ticket, weight ticket",
    "short pay, shortpay, short paid, underpaid",
    "temperature, temp",
    "warehouse, whse",
    "weight, wt",
    # Units and days.
    "foot, feet, ft",
    "hour, hr, hrs",
    "minute, min",
    "pound, lb, lbs",
    "Monday, Mon",
    "Tuesday, Tue",
    "Wednesday, Wed",
    "Thursday, Thu, Thurs",
    "Friday, Fri",
    "Saturday, Sat",
    "Sunday, Sun",
    "tomorrow, tmrw, tmw",
    *(f"{word}, {number}" for word, number in NUMBER_WORDS.items()),
    # Irregular forms, which the stemmer does not connect.
    "pay, paid",
    "send, sent",
    "hold, held",
    "break, broke, broken",
    "blow, blew, blown",
    "lose, lost",
    "steal, stole, stolen",
    "tear, tore, torn",
]

PHRASE_GROUPS = [list(map(split_phrase, group.split(","))) for group in SYNONYM_GROUPS]
SYNONYMS_BY_STEMS = {
    tuple(map(stem_word, phrase)): [other for other in phrases if other != phrase]
    for phrases in PHRASE_GROUPS
    for phrase in phrases
}
# Too many words are one edit from an abbreviation, so only longer terms serve as corrections.
MAX_ABBREVIATION_LENGTH = 5
CORRECTABLE_TERMS = {
    word
    for word, *other_words in chain(*PHRASE_GROUPS)
    if not other_words and len(word) > MAX_ABBREVIATION_LENGTH
}
MAX_SYNONYM_WORD_COUNT = max(map(len, SYNONYMS_BY_STEMS))


def list_synonyms(words: Sequence[str]) -> list[Phrase]:
    return SYNONYMS_BY_STEMS.get(tuple(map(stem_word, words)), [])


def list_trade_term_corrections(word: str) -> list[str]:
    stems = list_correction_stems(word)
    return sorted(term for term in CORRECTABLE_TERMS if stem_word(term) in stems)
