"""The trade's words for each enumerated argument. The first matching pattern wins."""

import re

from outgate.files.models import FileKind
from outgate.operators.catalog import BillFilter, ChargeType, LoadFilter, RecordType

DOCUMENT_KINDS: dict[str, str] = {
    FileKind.POD: r"p\.?o\.?ds?|proof of deliver\w*|delivery (?:receipt|ticket|slip)",
    FileKind.BOL: r"b\.?o\.?ls?|b/l|bills? of lading",
    FileKind.RATE_CON: r"rate ?con\w*|rate sheet",
    FileKind.OTHER: r"[et]ir|interchange|(?:scale|weight|gate) ticket|receipt|other",
}

KEYWORD_PATTERNS: dict[str, dict[str, str]] = {
    "document_kind": DOCUMENT_KINDS,
    "charge_type": {
        ChargeType.DETENTION: r"det|deten\w+|wait(?:ing)?(?: time)?|standby",
        ChargeType.CHASSIS_SPLIT: r"(?:chass?is[ -])?splits?",
        ChargeType.PREPULL: r"pre[ -]?pull\w*",
        ChargeType.STORAGE: r"(?:yard )?storage|yard (?:fee|charge|days)",
        ChargeType.PER_DIEM: r"per[ -]?diem",
        ChargeType.DEMURRAGE: r"demm?urr?age",
        ChargeType.DRY_RUN: r"(?:dry|dead)[ -]?runs?|tonu",
        ChargeType.STOP_OFF: r"stop[ -]?offs?|(?:extra|second) stops?",
        ChargeType.LAYOVER: r"lay[ -]?overs?",
        ChargeType.OVERWEIGHT: r"over[ -]?weight|tri[ -]?axle",
        ChargeType.HAZMAT: r"haz(?:[ -]?mat|ardous)?",
        ChargeType.REEFER: r"reefer|genset",
        ChargeType.LUMPER: r"lumpers?",
        ChargeType.TOLLS: r"tolls?",
        ChargeType.FUEL_SURCHARGE: r"fuel(?: surcharge)?|fsc",
        ChargeType.CHASSIS: r"chass?is",
        ChargeType.OTHER: r"other|misc\w*",
    },
    "status": {
        BillFilter.DISPUTED: r"disput\w+|contest\w+|fighting",
        BillFilter.OVERDUE: r"over ?due|past due|late|behind",
        BillFilter.DUE_THIS_WEEK: r"this week|end of (?:the )?week",
        BillFilter.OPEN: r"open|unpaid|(?:not|havent|to be|needs?)(?: \w+)? (?:paid|approved)",
        BillFilter.APPROVED: r"approved",
        BillFilter.PAID: r"paid",
    },
    "filter": {
        LoadFilter.LAST_FREE_DAY: r"lfds?|last free|free (?:time|days?)|demurrage",
        LoadFilter.EMPTY_RETURN: r"empty|empties",
        LoadFilter.STUCK: r"stuck|held|holds?|blocked|stalled|stopped|hung up|\w*no?t moving",
        LoadFilter.AT_RISK: r"risky?|late|behind|jeopardy|danger|miss|delayed|slipping",
        LoadFilter.NEEDS_ME: r"(?:need\w*|waiting (?:on|for)) m[ey]|my plate",
        LoadFilter.NO_DRIVER: r"(?:no|without a|needs? a) driver|unassigned|uncovered",
        LoadFilter.MINE: r"my (?:next )?(?:load|run|move)s?|mine|assigned to me",
        LoadFilter.NEEDS_ATTENTION: r"attention|problems?|trouble|issues?|fires?|hot",
        LoadFilter.MOVING: r"moving|rolling|transit|on the road|en ?route",
        LoadFilter.DELIVERED: r"delivered|completed|finished",
    },
    "record_type": {
        RecordType.MESSAGES: r"(?:message|msg|chat|thread|conversation)s?"
        r"|said|say|mention\w*|talk\w*",
        RecordType.ACTIONS: r"(?:operator )?actions?",
        RecordType.FILES: "|".join(
            [r"files?|docs?|documents?|pdfs?|photos?|pictures?|attachments?|paperwork"]
            + [DOCUMENT_KINDS[kind] for kind in (FileKind.POD, FileKind.BOL, FileKind.RATE_CON)]
        ),
        RecordType.LOADS: r"loads",
    },
}


def find_keyword(argument: str, text: str) -> str | None:
    """Return the value of `argument` that `text` names."""
    text = text.lower().replace("'", "")
    for value, pattern in KEYWORD_PATTERNS[argument].items():
        if re.search(rf"\b(?:{pattern})\b", text):
            return str(value)
    return None


def remove_keywords(argument: str, text: str) -> str:
    for pattern in KEYWORD_PATTERNS.get(argument, {}).values():
        text = re.sub(rf"(?<![\w.-])(?:{pattern})(?![\w-])", "", text, flags=re.IGNORECASE)
    return text
