"""Finds the parts of a text that a query's patterns match."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from functools import lru_cache

from outgate.search.folding import fold_with_offsets
from outgate.search.identifiers import REFERENCE_MARKER
from outgate.search.lexicon import Expansion
from outgate.search.plan import ExpandedPattern
from outgate.search.tokenizer import tokenize_text
from outgate.search.tokens import Token

WHOLE_TEXT = re.compile(".+", re.DOTALL)

Span = tuple[int, int]
Patterns = frozenset[ExpandedPattern]


def find_match_spans(text: str, patterns: Patterns) -> list[Span]:
    folded = fold_with_offsets(text)
    spans = (
        folded.get_original_span(offset + start, offset + end)
        for offset, limit in _find_candidate_spans(folded.text, patterns)
        for start, end in _match_patterns(folded.text[offset:limit], patterns)
    )
    return _merge_spans(text, spans)


def _merge_spans(text: str, spans: Iterable[Span]) -> list[Span]:
    """Sort `spans`, and join those that overlap or that only a space separates."""
    merged_spans: list[Span] = []
    for start, end in sorted(spans):
        if merged_spans and not text[merged_spans[-1][1] : start].strip():
            merged_spans[-1] = (merged_spans[-1][0], max(end, merged_spans[-1][1]))
        else:
            merged_spans.append((start, end))
    return merged_spans


def _find_candidate_spans(folded_text: str, patterns: Patterns) -> list[Span]:
    """Return the runs of words that can hold a match, because tokenizing a whole text is slow."""
    padded_text = f"{folded_text} "
    spans = (
        (padded_text.rfind(" ", 0, match.start()) + 1, padded_text.index(" ", match.end()))
        for regex in _compile_candidate_regexes(patterns)
        for match in regex.finditer(folded_text)
    )
    return _merge_spans(folded_text, spans)


@lru_cache(maxsize=16)
def _compile_candidate_regexes(patterns: Patterns) -> list[re.Pattern[str]]:
    """Only ASCII words are spelled in a text as in their lexemes. A number can be anywhere."""
    sources = []
    for pattern in patterns:
        slots = [[*item.lexemes, *filter(None, [item.prefix])] for item in pattern]
        if not all(word.isascii() and word.isalpha() for words in slots for word in words):
            return [WHOLE_TEXT]
        sources.append(r"[\W_]*".join(f"(?:{'|'.join(words)})" for words in slots))
    return [re.compile(source, re.IGNORECASE | re.ASCII) for source in sources]


def _match_patterns(folded_text: str, patterns: Patterns) -> Iterator[Span]:
    tokens = tokenize_text(folded_text)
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
