"""Splits a query string into terms, exclusions and filters. No input is a syntax error."""

import re
from dataclasses import dataclass, field
from enum import StrEnum, auto

from outgate.search.folding import fold_with_offsets
from outgate.search.tokenizer import tokenize_text
from outgate.search.tokens import Token


class FilterName(StrEnum):
    FROM = auto()
    IN = auto()
    LOAD = auto()
    CUSTOMER = auto()
    KIND = auto()
    STATUS = auto()
    HAS = auto()
    IS = auto()
    BEFORE = auto()
    AFTER = auto()
    ON = auto()


STRAIGHT_QUOTES = str.maketrans(dict.fromkeys("“”„‟«»\N{FULLWIDTH QUOTATION MARK}", '"'))
FILTER_NAMES = "|".join(FilterName)
SYNTAX_PATTERN = re.compile(
    rf"""
    (?<!\S) (?P<negation>-?) (?P<name>(?a:{FILTER_NAMES})) : [ ]*+
        (?P<value> "[^"]*"? | (?!(?:{FILTER_NAMES}):) \S+ )?
    | (?<!\S) -+ (?P<excluded> "[^"]*"? | [^\s-]\S* )
    | (?<!\w) (?P<phrase> "[^"]*"? )
    """,
    re.VERBOSE | re.IGNORECASE,
)
# Words that introduce an identifier and need not be in the record: "the box ending in 4471".
IDENTIFIER_INTRODUCTION = re.compile(
    r"""
    (?<!\S) (?:the\s+)?
    (?: (?:(?:box|can|container|load|one)\s+)? (?:that\s+)? end(?:s|ing) (?:\s+(?:in|with))?
      | last \s+ (?:4|four) (?:\s+digits)?
      | (?:box|cntr|container|load|ref|reference) (?:\s+(?:number|no\.?))? )
    \s+ (?= \#?[ ]? \d{4} | [a-z]{1,4}-?\d{3} | [a-z]{3}[uz][ ]\d{3} )
    """,
    re.VERBOSE | re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class Term:
    """Tokens that must be adjacent: one word, one identifier or a quoted phrase."""

    tokens: list[Token]
    is_quoted: bool = False

    @property
    def word(self) -> str | None:
        """The term's text, if it is a single unquoted word."""
        is_word = len(self.tokens) == 1 and not self.tokens[0].is_number and not self.is_quoted
        return self.tokens[0].text if is_word else None


@dataclass(frozen=True, slots=True)
class Filter:
    name: FilterName
    value: str
    is_negated: bool


@dataclass(slots=True)
class ParsedQuery:
    terms: list[Term] = field(default_factory=list)
    excluded_terms: list[Term] = field(default_factory=list)
    filters: list[Filter] = field(default_factory=list)
    # False when a closing quote shows that the user has finished typing the last term.
    is_last_term_open: bool = True


def parse_query(query_text: str) -> ParsedQuery:
    query_text = query_text.translate(STRAIGHT_QUOTES)
    folded = fold_with_offsets(query_text)
    query = ParsedQuery()
    index = 0
    for match in SYNTAX_PATTERN.finditer(folded.text):
        _add_unquoted_terms(query, folded.text[index : match.start()])
        index = match.end()
        if match["value"]:
            # A value can be an id, so it is not folded.
            start, end = folded.get_original_span(*match.span("value"))
            if value := query_text[start:end].strip('" '):
                name = FilterName(match["name"].lower())
                query.filters.append(Filter(name, value, bool(match["negation"])))
        elif tokens := tokenize_text(match["excluded"] or ""):
            query.excluded_terms.append(Term(tokens, match["excluded"].startswith('"')))
        elif tokens := tokenize_text(match["phrase"] or ""):
            query.terms.append(Term(tokens, is_quoted=True))
            query.is_last_term_open = not match["phrase"].endswith('"')
    _add_unquoted_terms(query, folded.text[index:])
    return query


def _add_unquoted_terms(query: ParsedQuery, text: str) -> None:
    text = IDENTIFIER_INTRODUCTION.sub("", text)
    previous = None
    for token in tokenize_text(text):
        if previous and _continues_term(token, gap=text[previous.end : token.start]):
            query.terms[-1].tokens.append(token)
        else:
            query.terms.append(Term([token]))
        query.is_last_term_open = True
        previous = token


def _continues_term(token: Token, gap: str) -> bool:
    """`DR-1001` and `40ft` are one term each, whereas `drop/hook` is two."""
    if not gap or token.is_container_serial:
        return True
    return token.is_number and not any(map(str.isspace, gap))
