"""Splits the unquoted text of a query into terms."""

import re
from dataclasses import dataclass, field

from outgate.search.dictation import DICTATED_TERM, list_written_forms
from outgate.search.identifiers import MIN_SUFFIX_LENGTH
from outgate.search.tokenizer import split_phrase, tokenize_text
from outgate.search.tokens import Phrase, Token

# Words that introduce an identifier and need not be in the record: "the box ending in 4471".
IDENTIFIER_INTRODUCTION = re.compile(
    rf"""
    (?<!\S) (?:the\s+)?
    (?: (?:(?:box|can|container|load|one)\s+)? (?:that\s+)? end(?:s|ing) (?:\s+(?:in|with))?
      | last \s+ (?:4|four) (?:\s+digits)?
      | (?:box|cntr|container|load|ref|reference) (?:\s+(?:number|no\.?))? )
    \s+ (?= \#?[ ]? \d{{4}} | [a-z]{{1,4}}-?\d{{3}} | [a-z]{{3}}[uz][ ]\d{{3}}
          | {DICTATED_TERM.pattern} )
    """,
    re.VERBOSE | re.IGNORECASE,
)
CONTRACTION_SUFFIX = re.compile(r"(?<=\w)'(?:s|d|m|ll|re|ve)\b", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class Term:
    """Tokens that must be adjacent: one word, one identifier or a quoted phrase."""

    text: str
    tokens: list[Token]
    # Of a dictated term only: its words as they were typed, and any less likely reading.
    other_readings: list[Phrase] = field(default_factory=list)

    @property
    def is_quoted(self) -> bool:
        return self.text.startswith('"')

    @property
    def word(self) -> str | None:
        """The term's only token, if that is an unquoted word."""
        is_word = len(self.tokens) == 1 and not self.tokens[0].is_number and not self.is_quoted
        return self.tokens[0].text if is_word else None

    @property
    def is_identifier(self) -> bool:
        return any(map(is_identifying_number, self.tokens))


def is_identifying_number(token: Token) -> bool:
    return token.is_number and len(token.text) >= MIN_SUFFIX_LENGTH


def split_terms(folded_text: str) -> list[Term]:
    text = IDENTIFIER_INTRODUCTION.sub("", CONTRACTION_SUFFIX.sub("", folded_text))
    terms = []
    index = 0
    for match in DICTATED_TERM.finditer(text):
        terms += [*_split_typed_terms(text[index : match.start()]), _build_dictated_term(match)]
        index = match.end()
    return terms + _split_typed_terms(text[index:])


def _build_dictated_term(match: re.Match[str]) -> Term:
    text, *other_texts = list_written_forms(match)
    return Term(text, tokenize_text(text), list(map(split_phrase, [match[0], *other_texts])))


def _split_typed_terms(text: str) -> list[Term]:
    groups: list[list[Token]] = []
    for token in tokenize_text(text):
        if groups and _continues_term(token, gap=text[groups[-1][-1].end : token.start]):
            groups[-1].append(token)
        else:
            groups.append([token])
    return [Term(text[tokens[0].start : tokens[-1].end], tokens) for tokens in groups]


def _continues_term(token: Token, gap: str) -> bool:
    """`DR-1001`, `40ft` and `won't` are one term each, whereas `drop/hook` is two."""
    if not gap or token.is_container_serial or (gap, token.text) == ("'", "t"):
        return True
    return token.is_number and not any(map(str.isspace, gap))
