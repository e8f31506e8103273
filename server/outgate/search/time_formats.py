"""Lists the token sequences in which a record can state a clock time or a calendar date."""

import calendar
import re
from collections.abc import Sequence

from outgate.search.tokens import Phrase
from outgate.spoken_numbers import NUMBER_WORDS

# A time that is written without am or pm is taken to be in these hours.
WORKING_HOURS = range(6, 18)
MONTHS_BY_NAME = {"sept": 9} | {
    names[month].lower(): month
    for names in (calendar.month_name, calendar.month_abbr)
    for month in range(1, 13)
}

TWELVE_HOUR_TIME = re.compile(r"(0?[1-9]|1[0-2])(?::?([0-5]\d))? ?(am|pm|o ?clock)")
COLON_TIME = re.compile(r"([01]?\d|2[0-3]):([0-5]\d)")
# Any other number of four digits is more likely a reference or the end of a container number.
MILITARY_TIME = re.compile(r"(0[1-9]|1[3-9]|2[0-3])([03]0)")
NUMERIC_DATE = re.compile(r"(0?[1-9]|1[0-2])/([0-3]?\d)")
NAMED_DATE = re.compile(rf"({'|'.join(MONTHS_BY_NAME)}) ?([0-3]?\d)(?:st|nd|rd|th)?")


def list_time_formats(term_texts: Sequence[str]) -> list[Phrase]:
    """Return nothing unless `term_texts` together are exactly one time or date."""
    text = " ".join(str(NUMBER_WORDS.get(item, item)) for item in map(str.lower, term_texts))
    if match := TWELVE_HOUR_TIME.fullmatch(text):
        offsets = {"am": [0], "pm": [12]}.get(match[3], [0, 12])
        hours = [int(match[1]) % 12 + offset for offset in offsets]
        return _list_clock_formats(hours, match[2] or "00")
    if match := COLON_TIME.fullmatch(text) or MILITARY_TIME.fullmatch(text):
        hour = int(match[1])
        is_ambiguous = hour < 12 and not text.startswith("0")
        return _list_clock_formats([hour, hour + 12] if is_ambiguous else [hour], match[2])
    if match := NUMERIC_DATE.fullmatch(text):
        return _list_date_formats(int(match[1]), int(match[2]))
    if match := NAMED_DATE.fullmatch(text):
        return _list_date_formats(MONTHS_BY_NAME[match[1]], int(match[2]))
    return []


def _list_clock_formats(hours: list[int], minutes: str) -> list[Phrase]:
    formats: list[Phrase] = []
    for hour in hours:
        short_hour, suffix = str(hour % 12 or 12), "am" if hour < 12 else "pm"
        times: list[Phrase] = [(short_hour, minutes), (short_hour + minutes,)]
        if minutes == "00":
            times.append((short_hour,))
        # "a.m." is two tokens.
        formats += [time + ending for time in times for ending in [(suffix,), tuple(suffix)]]
        formats += [(f"{hour:02}", minutes), (f"{hour:02}{minutes}",)]
        if hour in WORKING_HOURS:
            formats.append((short_hour, minutes))
    return formats


def _list_date_formats(month: int, day: int) -> list[Phrase]:
    names = [name for name, number in MONTHS_BY_NAME.items() if number == month]
    return [(name, str(day)) for name in [str(month), *names]]
