"""Formats a load's fields for alerts and operator cards, as src/shared/utils/freight.ts does."""

import re

from outgate.loads.models import Load

CONTAINER_NUMBER_PATTERN = re.compile(r"([A-Z]{4})(\d{6})(\d)")
LANE_SEPARATOR_PATTERN = re.compile(r"\s*(?:->|[→\u2013—])\s*|\s+(?:-|to)\s+", re.IGNORECASE)
HYPHENATED_LANE_PATTERN = re.compile(r"([^-]+)-([^-]+)")


def format_container_number(container: str) -> str:
    """A value that is not in ISO 6346 form is returned unchanged."""
    match = CONTAINER_NUMBER_PATTERN.fullmatch(re.sub(r"[\s-]", "", container).upper())
    return " ".join(match.groups()) if match else container


def format_lane(lane: str) -> str:
    """An unspaced hyphen separates stops only when it is the lane's single separator."""
    stops = LANE_SEPARATOR_PATTERN.split(lane.strip())
    if len(stops) == 1 and (match := HYPHENATED_LANE_PATTERN.fullmatch(stops[0])):
        stops = [stop.strip() for stop in match.groups()]
    return " → ".join(stops)


def describe_load(load: Load) -> str:
    """Write "MSKU 123456 5 · Newark → Edison"."""
    return " · ".join(
        filter(None, [format_container_number(load.container), format_lane(load.lane)])
    )
