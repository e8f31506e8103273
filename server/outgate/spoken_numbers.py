"""Reads numbers that are dictated as words: "ten oh four", "one thousand four"."""

import re
from collections.abc import Iterator

UNITS = "zero one two three four five six seven eight nine"
TEENS = "ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen"
TENS = "twenty thirty forty fifty sixty seventy eighty ninety"
NUMBER_WORDS = dict(
    zip(f"{UNITS} {TEENS} {TENS}".split(), [*range(20), *range(20, 100, 10)], strict=True)
)
WORDS_BY_NUMBER = {number: word for word, number in NUMBER_WORDS.items()}
DIGIT_WORDS = NUMBER_WORDS | {"oh": 0, "o": 0}
SCALE_WORDS = {"hundred": 100, "thousand": 1000}

DIGIT_WORD = "|".join(DIGIT_WORDS)
SPOKEN_NUMBER = re.compile(
    r"\b(?P<prefix>(?:[b-z] ){2,3})?(?!oh? )"
    rf"(?P<words>(?:{DIGIT_WORD})(?:[ -](?:{DIGIT_WORD}|(?:hundred|thousand)(?: and)?)\b){{1,7}})",
    re.IGNORECASE | re.ASCII,
)


def find_spoken_numbers(text: str) -> Iterator[tuple[str, int, int]]:
    """Yield the digits and the span of each number, with any spelled prefix such as "d r"."""
    for match in SPOKEN_NUMBER.finditer(text):
        yield parse_number_words(re.split("[ -]", match["words"].lower())), *match.span()


def parse_number_words(words: list[str]) -> str:
    """Return the digits of a cardinal ("two hundred five") or of digit groups ("two oh five")."""
    is_cardinal = not SCALE_WORDS.keys().isdisjoint(words)
    return _parse_cardinal(words) if is_cardinal else _parse_digit_groups(words)


def _parse_cardinal(words: list[str]) -> str:
    total = group = 0
    for word in words:
        if word in SCALE_WORDS:
            total, group = total + group * SCALE_WORDS[word], 0
        else:
            group += DIGIT_WORDS.get(word, 0)
    return str(total + group)


def _parse_digit_groups(words: list[str]) -> str:
    groups: list[int] = []
    for value in (DIGIT_WORDS[word] for word in words):
        if groups and groups[-1] >= 20 and groups[-1] % 10 == 0 and 0 < value < 10:
            groups[-1] += value
        else:
            groups.append(value)
    return "".join(map(str, groups))
