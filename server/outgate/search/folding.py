"""Removes accents and typographic variants while keeping track of the original offsets."""

import unicodedata
from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

# Letters that Unicode does not decompose.
PLAIN_LETTERS = str.maketrans(
    dict(zip("øØłŁđĐ\N{LATIN SMALL LETTER DOTLESS I}", "oOlLdDi", strict=True))
    | {"æ": "ae", "Æ": "AE", "œ": "oe", "Œ": "OE", "ß": "ss", "ẞ": "SS"}
)


@dataclass(frozen=True, slots=True)
class FoldedText:
    text: str
    # The original index of each character of `text`, then the original length.
    offsets: Sequence[int]

    def get_original_span(self, start: int, end: int) -> tuple[int, int]:
        """Map a non-empty span of `text` to whole original characters with their accents."""
        next_index = bisect_right(self.offsets, self.offsets[end - 1])
        return self.offsets[start], self.offsets[next_index]


def fold_characters(text: str) -> str:
    """Fold everything but letter case, which the tokenizer needs to split camel case."""
    return text if text.isascii() else "".join(map(_fold_character, text))


def fold_with_offsets(text: str) -> FoldedText:
    if text.isascii():
        return FoldedText(text, range(len(text) + 1))
    parts = list(map(_fold_character, text))
    offsets = [index for index, part in enumerate(parts) for _ in part]
    return FoldedText("".join(parts), [*offsets, len(text)])


def compact_text(text: str) -> str:
    """Keep only folded letters and digits, so that `#DR-1001` equals `dr1001`."""
    return "".join(filter(str.isalnum, fold_characters(text))).casefold()


@lru_cache(maxsize=8192)
def _fold_character(character: str) -> str:
    category = unicodedata.category(character)
    if category.startswith("M") or category == "Cf":
        return ""
    if category == "Pd" or character == "\N{MINUS SIGN}":
        return "-"
    if category == "Zs":
        return " "
    if category == "Nd":
        return str(unicodedata.decimal(character))
    if not category.startswith("L"):
        return character
    decomposed = unicodedata.normalize("NFKD", character).translate(PLAIN_LETTERS)
    return "".join(filter(str.isalpha, decomposed))
