"""Formats values for an operator's replies, which are read on screen or spoken."""

import textwrap
from collections.abc import Sequence
from datetime import date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

MAX_EXCERPT_LENGTH = 160


def format_money(cents: int) -> str:
    return f"{'-' if cents < 0 else ''}${Decimal(abs(cents)) / 100:,.2f}"


def format_date(day: date) -> str:
    return f"{day:%b} {day.day}"


def format_time(moment: datetime, zone: ZoneInfo) -> str:
    local = moment.astimezone(zone)
    return f"{format_date(local)} at {local.hour % 12 or 12}:{local:%M %p}"


def format_count(count: float, noun: str) -> str:
    return f"{count:,g} {noun}{'' if count == 1 else 's'}"


def format_duration(total_minutes: int) -> str:
    hours, minutes = divmod(total_minutes, 60)
    parts = [format_count(hours, "hour")] if hours else []
    if minutes or not hours:
        parts.append(format_count(minutes, "minute"))
    return " ".join(parts)


def join_phrases(phrases: Sequence[str], max_count: int = 4) -> str:
    """Write "A, B and C", or "A, B, C, D and 2 more"."""
    items = list(phrases[:max_count])
    if len(phrases) > max_count:
        items.append(f"{len(phrases) - max_count} more")
    return " and ".join(filter(None, [", ".join(items[:-1]), *items[-1:]]))


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def punctuate_sentence(text: str) -> str:
    return capitalize_first(text) + ("." if text[-1:].isalnum() else "")


def quote_excerpt(text: str) -> str:
    return f'"{textwrap.shorten(text, MAX_EXCERPT_LENGTH, placeholder="…")}"'
