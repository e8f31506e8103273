"""Converts the demo's relative days and clock times to real ones.

Day 0 is today. Negative days count working days back, and positive days count calendar days.
"""

import os
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

TIME_ZONE = ZoneInfo(os.environ.get("OUTGATE_DEMO_TIME_ZONE", "America/New_York"))
NOW = datetime.now(TIME_ZONE).replace(second=0, microsecond=0)
# The clock time on day 0 that corresponds to NOW.
DEMO_NOW = datetime.combine(NOW.date(), time(9, 41), TIME_ZONE)
ISO_FRIDAY = 5


def resolve_date(day: int) -> date:
    if day >= 0:
        return NOW.date() + timedelta(days=day)
    previous_date = resolve_date(day + 1) - timedelta(days=1)
    while previous_date.isoweekday() > ISO_FRIDAY:
        previous_date -= timedelta(days=1)
    return previous_date


def resolve_time(day: int, clock_time: str) -> datetime:
    """Times on day 0 are shifted by NOW - DEMO_NOW, so the latest events are always recent."""
    resolved_time = datetime.combine(resolve_date(day), time.fromisoformat(clock_time), TIME_ZONE)
    return resolved_time + (NOW - DEMO_NOW) if day == 0 else resolved_time
