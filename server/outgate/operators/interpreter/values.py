"""Finds amounts, durations, dates and clock times in a request."""

import re
from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal

from outgate.operators.interpreter.entities import EntityKind, Mention
from outgate.spoken_numbers import NUMBER_WORDS, TENS, UNITS

COUNT_WORDS = {
    **{
        f"{tens} {unit}": NUMBER_WORDS[tens] + NUMBER_WORDS[unit]
        for tens in TENS.split()
        for unit in UNITS.split()
    },
    **NUMBER_WORDS,
    "half an": 0.5,
    "half": 0.5,
    "an": 1,
}
WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"]
MONTH_NAME = rf"(?:{'|'.join(MONTHS)})(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?"
# By the first two letters of the unit.
DURATION_UNITS = {
    "mi": (EntityKind.HOURS, 1 / 60),
    "da": (EntityKind.DAYS, 1),
    "ni": (EntityKind.DAYS, 1),
    "we": (EntityKind.DAYS, 7),
    "mo": (EntityKind.DAYS, 30),
}

# Excludes digits that continue an identifier or another number.
START = r"(?<![\w./#-])"
MONEY = r"(?:\d{1,3}(?:,\d{3}){1,2}|\d{1,9})(?:\.\d{1,2})?(?![.,]?\d|k\b)"
AMOUNT = re.compile(
    rf"{START}(?:(?:\$|usd) ?(?P<prefixed>{MONEY})"
    rf"|(?P<suffixed>{MONEY}) ?(?:\$(?! ?\d)|(?:dollars?|bucks|usd)\b))"
    r"(?P<rate> ?(?:(?:/|per |an? )(?:hour|hr|h|day|night)|each)\b)?",
    re.IGNORECASE,
)
# Matches where AMOUNT does not: a negative, abbreviated or malformed amount, or a percentage.
INVALID_AMOUNT = re.compile(rf"-?\$ ?-?[\d.,]*\dk?|{START}\d[\d.]* ?(?:%|percent\b)", re.IGNORECASE)
DURATION = re.compile(
    rf"{START}(?:(?P<digits>\d{{1,3}}(?:\.\d+)?|\.\d+)\+?[ -]?|(?P<word>{'|'.join(COUNT_WORDS)}) )"
    r"(?P<half>and a half |1/2 )?"
    r"(?P<unit>h(?:(?:ou)?rs?)?|min(?:ute)?s?|days?|nights?|weeks?|months?)\b"
    r"(?:(?P<trailing_half> and a half)|(?: and)? (?P<minutes>\d\d?) ?m(?:in(?:ute)?s?)?\b)?",
    re.IGNORECASE,
)
CLOCK_TIME = re.compile(rf"{START}\d\d?(?:(?::?\d\d)? ?[ap]m|:\d\d)\b", re.IGNORECASE)
DATE = re.compile(
    rf"{START}(?:(?P<today>today|tonight)|(?P<tomorrow>tomm?orr?ow|tmrw?|tmw)"
    r"|(?P<next>next )?"
    r"(?P<weekday>(?:mon|tues|wednes|thurs|fri|satur|sun)day|mon|tues?|wed|thurs?|fri)"
    r"|(?P<week>this|next) (?:week|wk)|(?:(?P<month_number>\d\d?)/"
    rf"|(?P<month>{MONTH_NAME}) )"
    r"(?P<day>\d\d?)(?:st|nd|rd|th)?)(?![\w/-])",
    re.IGNORECASE,
)


def parse_cents(dollars: str) -> int:
    return int(Decimal(dollars.replace(",", "")) * 100)


def find_values(text: str, today: date) -> Iterator[Mention]:
    """Yield amounts in cents, durations in hours or days, and dates in ISO format."""
    for match in AMOUNT.finditer(text):
        cents = parse_cents(match["prefixed"] or match["suffixed"])
        kind = EntityKind.RATE if match["rate"] else EntityKind.AMOUNT
        yield Mention(kind, *match.span(), (str(cents),) if cents else ())
    for match in INVALID_AMOUNT.finditer(text):
        if not AMOUNT.match(text, match.start()):
            yield Mention(EntityKind.AMOUNT, *match.span(), ())
    for match in DURATION.finditer(text):
        yield _parse_duration(match)
    for match in CLOCK_TIME.finditer(text):
        yield Mention(EntityKind.TIME, *match.span(), (match[0],))
    for match in DATE.finditer(text):
        if parsed_date := _parse_date(match, today):
            yield Mention(EntityKind.DATE, *match.span(), (parsed_date.isoformat(),))


def _parse_duration(match: re.Match[str]) -> Mention:
    count = float(match["digits"] or COUNT_WORDS.get(match["word"].lower(), 0))
    if match["half"] or match["trailing_half"]:
        count += 0.5
    kind, factor = DURATION_UNITS.get(match["unit"][:2].lower(), (EntityKind.HOURS, 1))
    total = count * factor + int(match["minutes"] or 0) / 60
    return Mention(kind, *match.span(), (str(round(total, 4)),))


def _parse_date(match: re.Match[str], today: date) -> date | None:
    next_monday = today + timedelta(days=7 - today.weekday())
    if match["today"]:
        return today
    if match["tomorrow"]:
        return today + timedelta(days=1)
    if match["week"]:
        return next_monday + timedelta(days=6 if match["week"].lower() == "next" else -1)
    try:
        if match["weekday"]:
            weekday = WEEKDAYS.index(match["weekday"][:3].lower())
            first_date = next_monday if match["next"] else today
            return first_date + timedelta(days=(weekday - first_date.weekday()) % 7)
        month = int(match["month_number"] or MONTHS.index(match["month"][:3].lower()) + 1)
        # A date without a year is the occurrence nearest to today.
        return date(today.year + round((today.month - month) / 12), month, int(match["day"]))
    except ValueError:
        return None
