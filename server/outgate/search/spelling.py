"""Lists the words that a mistyped word may stand for."""

import re
from functools import lru_cache
from string import ascii_lowercase

from outgate.search.tokenizer import stem_words

DOUBLED_LETTER = re.compile(r"(.)\1")


@lru_cache(maxsize=64)
def list_correction_stems(word: str) -> frozenset[str]:
    return frozenset(stem_words(_list_corrections(word)))


def _list_corrections(word: str) -> set[str]:
    """Return the strings that are one edit from `word`, or that double a different letter."""
    corrections = set()
    for index in range(len(word) + 1):
        left, right = word[:index], word[index:]
        corrections.add(left + right[1:])
        corrections.add(left + right[1:2] + right[:1] + right[2:])
        for letter in ascii_lowercase:
            corrections.add(left + letter + right)
            corrections.add(left + letter + right[1:])

    # "demmurage" for "demurrage".
    for match in DOUBLED_LETTER.finditer(word):
        single = word[: match.start()] + word[match.start() + 1 :]
        corrections.update(single[: index + 1] + single[index:] for index in range(len(single)))
    return corrections - {word}
