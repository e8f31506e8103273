"""Reads the date of a `before:`, `after:` or `on:` filter."""

import calendar
import re
from contextlib import suppress
from datetime import date, datetime, timedelta

DAYS_AGO_BY_WORD = {"today": 0, "yesterday": 1, "tomorrow": -1}
MIN_WEEKDAY_LENGTH = 3
# A numeric date has the month first, as in the United States.
MONTH_DAY_FORMATS = ["%m %d", "%b %d", "%B %d", "%d %b", "%d %B"]
DATE_FORMATS = [
    "%Y %m %d",
    *(f"{month_day} {year}" for month_day in MONTH_DAY_FORMATS for year in ("%Y", "%y")),
]
DATE_PART = re.compile(r"([0-9]+)(?:st|nd|rd|th)?|([^\W\d_]+)")
VALID_YEARS = range(1970, 2100)


def parse_date(value: str, today: date, range_start: date = date.min) -> date | None:
    """A weekday, or a date without a year, means its latest occurrence up to `today`.

    If that precedes `range_start`, it means the next occurrence.
    """
    text = " ".join(digits or letters for digits, letters in DATE_PART.findall(value.lower()))
    if text in DAYS_AGO_BY_WORD:
        return today - timedelta(days=DAYS_AGO_BY_WORD[text])
    for weekday, name in enumerate(calendar.day_name):
        if len(text) >= MIN_WEEKDAY_LENGTH and name.lower().startswith(text):
            latest_day = today - timedelta(days=(today.weekday() - weekday) % 7)
            return latest_day + timedelta(weeks=1) if latest_day < range_start else latest_day
    if day := _parse_full_date(text):
        return day if day.year in VALID_YEARS else None
    days = (_parse_full_date(f"{text} {year}") for year in (today.year, today.year - 1))
    day = next((day for day in days if day and day <= today), None)
    return _parse_full_date(f"{text} {day.year + 1}") if day and day < range_start else day


def _parse_full_date(text: str) -> date | None:
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return datetime.strptime(text, date_format).date()  # noqa: DTZ007  # A date has no zone.
    return None
