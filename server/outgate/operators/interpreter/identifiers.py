"""Finds load references, containers, bill numbers and invoice numbers in a request."""

import re
from collections.abc import Iterator

from outgate.operators.interpreter.entities import (
    EntityKind,
    KnownEntities,
    Mention,
    compact_identifier,
)
from outgate.spoken_numbers import find_spoken_numbers

MAX_WINDOW_WORDS = 4
MIN_CONTAINER_SUFFIX_LENGTH = 4

WORD = re.compile(r"[^\W_]+")
CONTAINER = re.compile(r"\b[a-z]{3}u[ -]?\d{6}[ -]?\d\b", re.IGNORECASE)
PREFIXED_NUMBER = re.compile(
    r"\b(?P<prefix>[a-z]+)(?P<separator>[ #_-]{0,3})(?P<digits>\d+)(?:[/-]?[a-z\d])*", re.IGNORECASE
)
NUMBER = re.compile(r"(?<!\w)(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d\d?)?(?!\w)")
MISTYPED_NUMBER = re.compile(r"\b\d{3,}[a-z]\w*", re.IGNORECASE)
NUMBERED_KINDS = [EntityKind.LOAD, EntityKind.BILL, EntityKind.INVOICE]
NOUN_PREFIXES = {"load", "bol", "pod", "po"}
LOAD_NOUNS = ("load ", "ref ", "order ", "#")
CONTAINER_NOUNS = ("container ", "box ", "ending ", "ending in ")


def list_word_windows(text: str) -> list[tuple[int, int]]:
    """Return the span of every run of up to MAX_WINDOW_WORDS words, longest runs first."""
    words = list(WORD.finditer(text))
    return [
        (first.start(), last.end())
        for offset in reversed(range(MAX_WINDOW_WORDS))
        for first, last in zip(words, words[offset:], strict=False)
    ]


def find_identifiers(text: str, entities: KnownEntities) -> Iterator[Mention]:
    """Yield candidates in priority order: complete, unknown with a prefix, then bare numbers."""
    for digits, start, end in find_spoken_numbers(text):
        yield from _resolve_number(digits, text[:start], end, entities)
    if not any(map(str.isdigit, text)):
        return
    for start, end in list_word_windows(text):
        compact_form = compact_identifier(text[start:end])
        for kind, index in entities.identifiers.items():
            if identifier := index.by_compact_form.get(compact_form):
                yield Mention(kind, start, end, (identifier,))
    for match in CONTAINER.finditer(text):
        yield Mention(EntityKind.CONTAINER, *match.span(), ())
    for match in PREFIXED_NUMBER.finditer(text):
        yield from _resolve_prefixed_number(match, entities)
    for match in NUMBER.finditer(text):
        yield from _resolve_number(match[0], text[: match.start()], match.end(), entities)
    for match in MISTYPED_NUMBER.finditer(text):
        yield Mention(EntityKind.LOAD, *match.span(), ())


def _resolve_prefixed_number(match: re.Match[str], entities: KnownEntities) -> Iterator[Mention]:
    prefix = match["prefix"].lower()
    is_attached = " " not in match["separator"]
    for kind in (EntityKind.LOAD, EntityKind.BILL):
        index = entities.identifiers[kind]
        if prefix in index.prefixes:
            serial_number = match.string[match.start("digits") : match.end()].lstrip("0")
            candidates = index.by_serial_number.get(serial_number, [])
            values = tuple(value for value in candidates if value.lower().startswith(prefix))
            yield Mention(kind, *match.span(), values)
            return
    if is_attached and prefix not in NOUN_PREFIXES and sum(map(str.isdigit, match[0])) >= 3:
        yield Mention(EntityKind.LOAD, *match.span(), ())


def _resolve_number(
    digits: str, preceding_text: str, end: int, entities: KnownEntities
) -> list[Mention]:
    span = (len(preceding_text), end)
    preceding_text = preceding_text.lower()
    follows_load_noun = preceding_text.endswith(LOAD_NOUNS)
    if len(digits) < 3 and not follows_load_noun:
        return [Mention(EntityKind.NUMBER, *span, (digits,))]
    mentions = [
        Mention(kind, *span, tuple(values))
        for kind in ([EntityKind.LOAD] if preceding_text.endswith("load ") else NUMBERED_KINDS)
        if (values := entities.identifiers[kind].by_serial_number.get(digits.lstrip("0")))
    ]
    if mentions and not preceding_text.endswith(CONTAINER_NOUNS):
        return mentions
    if containers := _find_containers_by_suffix(digits, entities):
        return [Mention(EntityKind.CONTAINER, *span, containers)]
    if mentions:
        return mentions
    load_number_lengths = entities.identifiers[EntityKind.LOAD].serial_number_lengths
    if follows_load_noun or (digits.isdigit() and len(digits) in load_number_lengths):
        return [Mention(EntityKind.LOAD, *span, ())]
    return [Mention(EntityKind.NUMBER, *span, (digits,))]


def _find_containers_by_suffix(digits: str, entities: KnownEntities) -> tuple[str, ...]:
    if len(digits) < MIN_CONTAINER_SUFFIX_LENGTH:
        return ()
    containers = entities.identifiers[EntityKind.CONTAINER].by_compact_form
    return tuple(value for key, value in containers.items() if key.endswith(digits))
