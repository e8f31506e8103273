"""Marks a query's matches in a text and cuts a snippet around them."""

from itertools import takewhile

from outgate.search.match_spans import Patterns, Span, find_match_spans
from outgate.search.schemas import HighlightedTextSchema, HighlightSchema

SNIPPET_LENGTH = 140
# About two lines on a small phone. A snippet starts later only if its match ends past this.
VISIBLE_LENGTH = 70
SNIPPET_LEAD_LENGTH = 40
ELLIPSIS = "…"


def highlight_text(text: str, patterns: Patterns) -> HighlightedTextSchema:
    return _build_highlighted_text(text, find_match_spans(text, patterns))


def build_snippet(full_text: str, patterns: Patterns) -> HighlightedTextSchema:
    """Return the part of `full_text` that has the most distinct matches, on one line."""
    text = " ".join(full_text.split())
    spans = find_match_spans(text, patterns)
    start, end = _choose_snippet_span(text, spans)
    opening = ELLIPSIS if start > 0 else ""
    closing = ELLIPSIS if end < len(text) else ""
    shift = len(opening) - start
    visible_spans = [
        (max(left, start) + shift, min(right, end) + shift)
        for left, right in spans
        if left < end and right > start
    ]
    return _build_highlighted_text(opening + text[start:end] + closing, visible_spans)


def _choose_snippet_span(text: str, spans: list[Span]) -> Span:
    def count_matched_words(index: int) -> int:
        limit = spans[index][0] + SNIPPET_LENGTH - SNIPPET_LEAD_LENGTH
        nearby_spans = takewhile(lambda span: span[1] <= limit, spans[index:])
        matched_text = " ".join(text[left:right] for left, right in nearby_spans)
        return len(set(matched_text.casefold().split()))

    anchor = spans[0] if spans else (0, 0)
    if len(spans) > 1:
        anchor = spans[max(range(len(spans)), key=count_matched_words)]
    start = 0
    if anchor[0] > SNIPPET_LEAD_LENGTH and anchor[1] > VISIBLE_LENGTH:
        space_index = text.find(" ", anchor[0] - SNIPPET_LEAD_LENGTH, anchor[0])
        start = space_index + 1 if space_index >= 0 else anchor[0]
    end = start + SNIPPET_LENGTH
    if end >= len(text):
        return start, len(text)
    space_index = text.rfind(" ", anchor[1], end)
    return start, space_index if space_index >= 0 else end


def _build_highlighted_text(text: str, spans: list[Span]) -> HighlightedTextSchema:
    highlights = [
        HighlightSchema(start=_count_code_units(text[:start]), end=_count_code_units(text[:end]))
        for start, end in spans
    ]
    return HighlightedTextSchema(text=text, highlights=highlights)


def _count_code_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
