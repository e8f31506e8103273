"""The ways in which people say numbers and identifiers."""

import re
from itertools import product

from outgate.spoken_numbers import WORDS_BY_NUMBER
from outgate.text import fold_text

MAX_CARDINAL_DIGITS = 5


def spell_cardinal(number: int, conjunction: str = "") -> str:
    """Spell 1004 as "one thousand four", or with `conjunction` as "one thousand and four"."""
    if number in WORDS_BY_NUMBER:
        return WORDS_BY_NUMBER[number]
    if number < 100:
        return f"{WORDS_BY_NUMBER[number - number % 10]} {WORDS_BY_NUMBER[number % 10]}"
    scale, scale_word = (1000, "thousand") if number >= 1000 else (100, "hundred")
    count, remainder = divmod(number, scale)
    words = [spell_cardinal(count), scale_word]
    if conjunction and 0 < remainder < 100:
        words.append(conjunction)
    if remainder:
        words.append(spell_cardinal(remainder, conjunction))
    return " ".join(words)


def list_number_forms(digits: str) -> list[str]:
    """For "1004": "one zero zero four", "one oh oh four", "ten oh four", "one thousand four"."""
    single_digits = spell_characters(digits)
    forms = [single_digits, single_digits.replace("zero", "oh"), _spell_pairs(digits)]
    if len(digits) <= MAX_CARDINAL_DIGITS:
        forms += [spell_cardinal(int(digits)), spell_cardinal(int(digits), "and")]
    return list(dict.fromkeys(forms))


def list_identifier_forms(identifier: str) -> list[str]:
    """Spell an identifier, with its last run of digits in each form: "d. r. ten oh four"."""
    match = re.fullmatch(r"(.*?)([0-9]+)([^0-9]*)", fold_text(identifier))
    if not match:
        return [spell_characters(identifier)]
    prefix, digits, suffix = match.groups()
    parts = [spell_characters(prefix)], list_number_forms(digits), [spell_characters(suffix)]
    return [" ".join(form).strip() for form in product(*parts)]


def spell_characters(text: str) -> str:
    """The dictionary lists the name of a letter with a period, as in "a."."""
    return " ".join(
        WORDS_BY_NUMBER[int(character)] if character.isdigit() else f"{character}."
        for character in re.findall("[a-z0-9]", fold_text(text))
    )


def _spell_pairs(digits: str) -> str:
    leading_length = len(digits) % 2
    words = [spell_characters(digits[:leading_length])]
    for pair in re.findall("..", digits[leading_length:]):
        if pair == "00":
            words.append("hundred")
        else:
            words.append(("oh " if pair[0] == "0" else "") + spell_cardinal(int(pair)))
    return " ".join(words).strip()
