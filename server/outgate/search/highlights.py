"""Marks a query's matches in a text and cuts a snippet around them."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from itertools import takewhile

from outgate.search.folding import fold_with_offsets
from outgate.search.identifiers import REFERENCE_MARKER
from outgate.search.lexicon import Expansion
from outgate.search.plan import ExpandedPattern
from outgate.search.schemas import HighlightedTextSchema, HighlightSchema
from outgate.search.tokenizer import tokenize_text
from outgate.search.tokens import Token

SNIPPET_LENGTH = 140
# About two lines on a small phone. A snippet starts later only if its match ends past this.
VISIBLE_LENGTH = 70
SNIPPET_LEAD_LENGTH = 40
ELLIPSIS = "…"

Span = tuple[int, int]
Patterns = Collection[ExpandedPattern]


def highlight_text(text: str, patterns: Patterns) -> HighlightedTextSchema:
    return _build_highlighted_text(text, _find_spans(text, patterns))


def build_snippet(full_text: str, patterns: Patterns) -> HighlightedTextSchema:
    """Return the part of `full_text` that has the most distinct matches, on one line."""
    text = " ".join(full_text.split())
    spans = _find_spans(text, patterns)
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


def _find_spans(text: str, patterns: Patterns) -> list[Span]:
    """Return sorted spans. Matches that overlap or that only a space separates are merged."""
    folded = fold_with_offsets(text)
    spans: list[Span] = []
    for folded_span in sorted(_match_patterns(folded.text, patterns)):
        start, end = folded.get_original_span(*folded_span)
        if spans and not text[spans[-1][1] : start].strip():
            spans[-1] = (spans[-1][0], max(end, spans[-1][1]))
        else:
            spans.append((start, end))
    return spans


def _match_patterns(folded_text: str, patterns: Patterns) -> Iterator[Span]:
    tokens = tokenize_text(folded_text) if patterns else []
    indexes_by_lexeme = _map_lexemes_to_indexes(tokens)
    for first, *rest in patterns:
        for lexeme in first.filter_lexemes(indexes_by_lexeme):
            for index in indexes_by_lexeme[lexeme]:
                following = tokens[index + 1 : index + 1 + len(rest)]
                if lexeme.startswith(REFERENCE_MARKER):
                    yield tokens[index - 1].start, tokens[index].end
                elif not rest:
                    yield _narrow_to_digits(folded_text, tokens[index], first.prefix or lexeme)
                elif len(following) == len(rest) and all(map(_matches_token, rest, following)):
                    yield tokens[index].start, following[-1].end


def _map_lexemes_to_indexes(tokens: list[Token]) -> dict[str, list[int]]:
    indexes = defaultdict(list)
    for index, token in enumerate(tokens):
        indexes[token.text].append(index)
        for alias in token.aliases:
            indexes[alias].append(index)
    return indexes


def _matches_token(expansion: Expansion, token: Token) -> bool:
    return bool(expansion.filter_lexemes((token.text, *token.aliases)))


def _narrow_to_digits(folded_text: str, token: Token, digits: str) -> Span:
    """Return the span of `digits` if they are part of a longer number, else the token's span."""
    if token.is_number and digits != token.text:
        indexes = [index for index in range(token.start, token.end) if folded_text[index].isdigit()]
        offset = "".join(folded_text[index] for index in indexes).rfind(digits)
        if offset >= 0:
            return indexes[offset], indexes[offset + len(digits) - 1] + 1
    return token.start, token.end


def _build_highlighted_text(text: str, spans: list[Span]) -> HighlightedTextSchema:
    highlights = [
        HighlightSchema(start=_count_code_units(text[:start]), end=_count_code_units(text[:end]))
        for start, end in spans
    ]
    return HighlightedTextSchema(text=text, highlights=highlights)


def _count_code_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2
