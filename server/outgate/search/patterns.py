"""Lists the ways in which each term of a query can be written in a document."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass, replace

from outgate.search.identifiers import (
    NO_CHECK_DIGIT,
    SERIAL_LENGTH,
    build_reference_lexeme,
    format_reference_lexeme,
)
from outgate.search.synonyms import (
    MAX_SYNONYM_WORD_COUNT,
    list_synonyms,
    list_trade_term_corrections,
)
from outgate.search.terms import Term
from outgate.search.time_formats import list_time_formats
from outgate.search.tokens import Phrase, Token

OWNER_CODE_LENGTH = 4
NUMBER_LABELS = ["no", "number"]
COMPOUND_WORD_LENGTHS = range(4, 21)


@dataclass(frozen=True, slots=True)
class Slot:
    """What one position of a document must hold. The lexicon expands it to lexemes."""

    text: str
    is_word: bool = True
    allows_forms: bool = True
    allows_prefix: bool = False
    allows_typo: bool = False


# Slots at adjacent positions.
Pattern = tuple[Slot, ...]
# Alternatives, of which a document must contain one.
Clause = list[Pattern]


def build_clauses(
    terms: Sequence[Term], prefix_indexes: Collection[int] = (), typo_indexes: Collection[int] = ()
) -> list[Clause]:
    """Build one clause per term. The indexes select the terms that match more loosely."""
    clauses = [_list_term_patterns(term) for term in terms]
    for index in prefix_indexes:
        clauses[index] += [_allow_prefix(pattern) for pattern in _list_spellings(terms[index])]
    for index in typo_indexes:
        clauses[index] += _list_typo_patterns(terms[index].tokens[0].text)

    # A pattern that replaces several terms satisfies the clause of each of them.
    for start in range(len(terms)):
        for end in range(start + 2, min(start + MAX_SYNONYM_WORD_COUNT, len(terms)) + 1):
            patterns = _list_span_patterns(terms[start:end], end - 1 in prefix_indexes)
            for clause in clauses[start:end]:
                clause += patterns
    return clauses


def _list_term_patterns(term: Term) -> Clause:
    patterns = _list_spellings(term)
    if term.is_quoted:
        return patterns
    texts = [token.text for token in term.tokens]
    phrases = list_time_formats([term.text])
    # The first token can be a label, as in `inv20931`, and the last a unit, as in `3hrs`.
    phrases += [(*synonym, *texts[1:]) for synonym in list_synonyms(texts[:1])]
    phrases += [(*texts[:-1], *synonym) for synonym in list_synonyms(texts[-1:])]
    if term.word:
        phrases += _list_word_splits(term.word)
    elif _get_reference_lexeme(term):
        patterns += _list_reference_wordings(*texts)
    return [*patterns, *map(_build_phrase, phrases)]


def _list_reference_wordings(letters: str, digits: str) -> Clause:
    """`BOL-4471` finds `bill of lading no. 4471`, and `DR-1001` finds `load #1001`."""
    synonyms = list_synonyms([letters])
    if not synonyms:
        return [(Slot(format_reference_lexeme("load", digits), is_word=False),)]
    return [
        _build_phrase([*words, label, digits])
        for words in [(letters,), *synonyms]
        for label in NUMBER_LABELS
    ]


def _get_reference_lexeme(term: Term) -> str | None:
    match term.tokens:
        case [Token(letters, is_number=False), Token(digits, is_number=True)]:
            is_owner_code = len(letters) == OWNER_CODE_LENGTH and letters.endswith(("u", "z"))
            return None if is_owner_code else build_reference_lexeme(letters, digits)
    return None


def _list_spellings(term: Term) -> Clause:
    """List the patterns that differ from `term` only in spacing, dictation or a check digit."""
    if reference := _get_reference_lexeme(term):
        return [(Slot(reference, is_word=False),)]
    phrase = tuple(_build_slot(token, term) for token in term.tokens)
    last = term.tokens[-1]
    patterns = [phrase, *_join_tokens(term.tokens, allows_forms=not term.is_quoted)]
    patterns += map(_build_phrase, term.other_readings)
    if last.text.isdecimal() and len(last.text) == SERIAL_LENGTH + 1:
        serial = Slot(last.text[:SERIAL_LENGTH] + NO_CHECK_DIGIT, is_word=False)
        patterns.append((*phrase[:-1], serial))
    if last.is_container_serial and len(phrase) == 2:
        patterns.append((Slot(format_reference_lexeme(phrase[0].text, last.text), is_word=False),))
    return patterns


def _list_typo_patterns(word: str) -> Clause:
    corrections = list_trade_term_corrections(word)
    synonyms = [words for correction in corrections for words in list_synonyms([correction])]
    return [(Slot(word, allows_typo=True),), *map(_build_phrase, synonyms)]


def _list_span_patterns(terms: Sequence[Term], allows_prefix: bool) -> Clause:
    if any(term.is_quoted for term in terms):
        return []
    tokens = [token for term in terms for token in term.tokens]
    joined = _join_tokens(tokens, allows_forms=True) if len(terms) == 2 else []
    phrases = [
        *list_synonyms([token.text for token in tokens]),
        *list_time_formats([term.text for term in terms]),
    ]
    if allows_prefix:
        joined = list(map(_allow_prefix, joined))
    return [*joined, *map(_build_phrase, phrases)]


def _join_tokens(tokens: Sequence[Token], *, allows_forms: bool) -> Clause:
    """`drop off` finds `dropoff`, and `555 0142` finds `5550142`."""
    if len(tokens) < 2 or len({token.is_number for token in tokens}) > 1:
        return []
    text = "".join(token.text for token in tokens)
    return [(Slot(text, is_word=not tokens[0].is_number, allows_forms=allows_forms),)]


def _list_word_splits(word: str) -> list[Phrase]:
    """`prepull` finds `pre-pull` and `obrien` finds `O'Brien`; `along` does not find `a long`."""
    if len(word) not in COMPOUND_WORD_LENGTHS:
        return []
    first_index = 2 if word[0] in "ai" else 1
    return [(word[:index], word[index:]) for index in range(first_index, len(word))]


def _build_slot(token: Token, term: Term) -> Slot:
    return Slot(token.text, is_word=not token.is_number, allows_forms=not term.is_quoted)


def _build_phrase(texts: Iterable[str]) -> Pattern:
    return tuple(Slot(text, is_word=not text[0].isdecimal()) for text in texts)


def _allow_prefix(pattern: Pattern) -> Pattern:
    return (*pattern[:-1], replace(pattern[-1], allows_prefix=True))
