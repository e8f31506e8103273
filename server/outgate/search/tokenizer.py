"""The one tokenizer for indexing, queries and highlights. Its input is folded text."""

import re
from collections.abc import Iterable
from functools import lru_cache
from itertools import pairwise

import Stemmer

from outgate.search import identifiers
from outgate.search.tokens import Phrase, Token

MAX_TOKEN_LENGTH = 40

# Chinese and Japanese have no spaces, so each character is a token.
IDEOGRAPHS = r"\u3040-\u30ff\u3400-\u9fff"
TOKEN_PATTERN = re.compile(
    rf"""
    (?P<owner_code>[A-Za-z]{{3}}[UuZz]) [-_.\# ]{{0,3}}
        (?P<serial>\d{{3}}[- ]?\d{{3}} (?: (?:[-/_ ]|[ ]-[ ])? \d (?![:/.,]\d) )? ) (?!\d)
    | (?P<word>[^\W\d_{IDEOGRAPHS}]{{1,{MAX_TOKEN_LENGTH}}} | [{IDEOGRAPHS}])
    | (?P<phone>(?:1[-. ]?)? (?:\(\d{{3}}\)|\d{{3}}) [-. ]? \d{{3}} [-. ]? \d{{4}}) (?!\d)
    | (?P<amount>\d{{1,3}} (?:,\d{{3}}){{1,4}} (?:\.\d\d?)? | (?<!\d\.)\d{{1,15}}\.\d\d?) (?!\.?\d)
    | (?P<number>(?=(?:-?\d){{7}}) \d{{1,12}} (?:-\d{{1,12}}){{1,4}} | \d{{1,{MAX_TOKEN_LENGTH}}})
    """,
    re.VERBOSE,
)
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])|(?<=[A-Z])(?=[A-Z][a-z]{2})")
# OCR and people both put these letters where a digit belongs.
MISREAD_DIGIT = re.compile(
    r"[OoIilSs] (?<=\d.) (?: (?=\d\d) | (?<=\d\d.)(?=\d) | (?<=\d{3}[OoIi])\b )", re.VERBOSE
)
DIGITS_BY_LETTER = {"o": "0", "i": "1", "l": "1", "s": "5"}


def tokenize_text(folded_text: str) -> list[Token]:
    tokens: list[Token] = []
    for match in TOKEN_PATTERN.finditer(_repair_misread_digits(folded_text)):
        match match.lastgroup:
            case "word" if match[0][1:].islower():
                tokens.append(Token(match[0].casefold(), match.start(), match.end()))
            case "word":
                tokens += _split_word(match[0], match.start())
            case "serial":
                owner_code = match["owner_code"].lower()
                serial = identifiers.build_serial_token(
                    owner_code, match["serial"], match.start("serial")
                )
                tokens += [Token(owner_code, *match.span("owner_code")), serial]
            case "phone":
                _append_number(tokens, identifiers.build_phone_token(match[0], match.start()))
            case "amount":
                _append_number(tokens, identifiers.build_amount_token(match[0], match.start()))
            case "number":
                _append_number(tokens, identifiers.build_number_token(match[0], match.start()))
    return tokens


def split_phrase(folded_text: str) -> Phrase:
    return tuple(token.text for token in tokenize_text(folded_text))


def _repair_misread_digits(text: str) -> str:
    return MISREAD_DIGIT.sub(lambda match: DIGITS_BY_LETTER[match[0].lower()], text)


def stem_words(words: Iterable[str]) -> list[str]:
    # A Stemmer is not thread-safe, and creating one without its own cache is cheap.
    return list(Stemmer.Stemmer("english", maxCacheSize=0).stemWords(words))


@lru_cache(maxsize=50_000)
def stem_word(word: str) -> str:
    return stem_words([word])[0]


def _split_word(word: str, start: int) -> list[Token]:
    if word.isupper() or len(word) == 1:
        return [Token(word.casefold(), start, start + len(word))]
    boundaries = [0, *(match.start() for match in CAMEL_CASE_BOUNDARY.finditer(word)), len(word)]
    return [
        Token(word[left:right].casefold(), start + left, start + right, (word.casefold(),))
        for left, right in pairwise(boundaries)
    ]


def _append_number(tokens: list[Token], number: Token) -> None:
    """Append `number`, which forms a reference if a short word precedes it."""
    if tokens and not tokens[-1].is_number:
        first_group = number.aliases[0]
        for digits in {number.text, first_group}:
            if reference := identifiers.build_reference_lexeme(tokens[-1].text, digits):
                number.aliases += (reference,)
    tokens.append(number)
