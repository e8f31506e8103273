"""Finds the spelled letters and the numbers that dictation leaves as separate words."""

import re

from outgate.spoken_numbers import DIGIT_WORD, SCALE_WORDS, TENS, parse_number_words

PHONETIC_LETTER = (
    "alpha|bravo|charlie|delta|echo|foxtrot|golf|hotel|india|juliet|kilo|lima|mike|november|oscar"
    "|papa|quebec|romeo|sierra|tango|uniform|victor|whiskey|x-?ray|yankee|zulu"
)
REPEAT_COUNTS = {"double": 2, "triple": 3}

LETTER = rf"(?:{PHONETIC_LETTER}|[a-z])(?![\w'/])"
# The first word of "a b o l" is an article, but that of "a p z u" starts an owner code.
ARTICLE = r"a(?:[ ][a-z]){2}[ ](?!u)[a-z]\b"
LETTERS = rf"(?!{ARTICLE}){LETTER}(?:(?:[- .]|\.[ ]){LETTER})+"
DIGITS = rf"(?:(?:{'|'.join(REPEAT_COUNTS)})[ ])?(?:{DIGIT_WORD})(?![\w'])"
SCALE = rf"(?:hundred|thousand)\b(?:[ ]and(?=[ ]{DIGITS}))?"
NUMBER = rf"(?:{DIGITS}|a(?=[ ]{SCALE}))(?:[- ](?:{DIGITS}|{SCALE})){{1,15}}"
SPACED_DIGITS = r"\d(?:[ ]\d(?![.,:/]?\w)){2,15}"
# Has no literal space, so that a verbose pattern can include it.
DICTATED_TERM = re.compile(
    rf"(?<![\w'/.:])(?:(?P<number>{NUMBER})|(?P<letters>{LETTERS})|{SPACED_DIGITS})",
    re.IGNORECASE,
)


def list_written_forms(match: re.Match[str]) -> list[str]:
    """List the readings of a DICTATED_TERM match, likeliest first. `ten twelve` is `1012`."""
    dictated_text = match[0].lower()
    if match["letters"]:
        return ["".join(word[0] for word in re.findall(LETTER, dictated_text))]
    if not match["number"]:
        return [dictated_text.replace(" ", "")]
    words = _list_number_words(dictated_text)
    forms = [parse_number_words(words)]
    # "seventy three fifty five" is 7355, or 70355 with a pause after "seventy".
    if len(words) > 2 and words[0] in TENS.split() and SCALE_WORDS.keys().isdisjoint(words):
        forms.append(parse_number_words(words[:1]) + parse_number_words(words[1:]))
    return forms


def _list_number_words(dictated_text: str) -> list[str]:
    """Expand `double four` to `four four`, and `a hundred` to `one hundred`."""
    words = []
    repeat_count = 1
    for word in re.split("[- ]", dictated_text):
        if word not in REPEAT_COUNTS:
            words += ["one" if word == "a" else word] * repeat_count
        repeat_count = REPEAT_COUNTS.get(word, 1)
    return words
