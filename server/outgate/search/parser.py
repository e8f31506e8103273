"""Splits a query string into terms, exclusions and filters. No input is a syntax error."""

import re
from dataclasses import dataclass, field
from enum import StrEnum, auto

from outgate.search.folding import fold_with_offsets
from outgate.search.terms import Term, split_terms
from outgate.search.tokenizer import tokenize_text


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


STRAIGHT_QUOTES = str.maketrans(
    dict.fromkeys("“”„‟«»\N{FULLWIDTH QUOTATION MARK}", '"')
    | {"\N{RIGHT SINGLE QUOTATION MARK}": "'"}
)
FILTER_NAMES = "|".join(FilterName)
# A reefer setting such as `-10` or `-18C`, whose minus sign excludes nothing.
TEMPERATURE = r"[0-9]{1,2} (?:\.[0-9])? °?[fc]? [.,]? (?!\S)"
SYNTAX_PATTERN = re.compile(
    rf"""
    (?<!\S) (?P<negation>-?) (?P<name>(?a:{FILTER_NAMES})) : [ ]*+
        (?P<value> "[^"]*"? | (?!(?:{FILTER_NAMES}):) \S+ )?
    | (?<!\S) -+ (?!{TEMPERATURE}) (?P<excluded> "[^"]*"? | [^\s-]\S* )
    | (?<!\w) (?P<phrase> "[^"]*"? )
    """,
    re.VERBOSE | re.IGNORECASE,
)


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
            query.excluded_terms.append(Term(match["excluded"], tokens))
        elif tokens := tokenize_text(match["phrase"] or ""):
            query.terms.append(Term(match["phrase"], tokens))
            query.is_last_term_open = not match["phrase"].endswith('"')
    _add_unquoted_terms(query, folded.text[index:])
    return query


def _add_unquoted_terms(query: ParsedQuery, text: str) -> None:
    if terms := split_terms(text):
        query.terms += terms
        query.is_last_term_open = True
