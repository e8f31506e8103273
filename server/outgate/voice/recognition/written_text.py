"""Formats recognized words as a user would type them."""

import re

from outgate.operators.interpreter.entities import IdentifierIndex
from outgate.spoken_numbers import find_spoken_numbers
from outgate.voice.recognition.word_classes import format_load_number

MIN_IDENTIFIER_DIGITS = 3
# A cough, a breath or a bump decodes as one of these.
NOISE_WORDS = {"a", "ah", "and", "but", "huh", "i", "if", "it", "oh", "that", "the", "uh", "um"}
UPPERCASE_WORD = re.compile(r"\b(?:i|ar|bol|dm|eta|lfd|pod|twic)\b")
QUESTION_START = re.compile(
    r"(?:what|where|when|which|who|why|how|is|are|was|has|did|does|can)\b(?!'t)"
)


def format_words(words: list[str], loads: IdentifierIndex) -> str:
    if NOISE_WORDS.issuperset(words):
        return ""
    text = " ".join(words).replace(" 's", "'s")
    for digits, start, end in reversed(list(find_spoken_numbers(text))):
        if len(digits) >= MIN_IDENTIFIER_DIGITS:
            is_amount = text.startswith(" dollars", end)
            number = digits if is_amount else format_load_number(digits, loads)
            text = text[:start] + number + text[end:]
    text = UPPERCASE_WORD.sub(lambda match: match[0].upper(), text)
    return text[:1].upper() + text[1:]


def add_question_mark(text: str) -> str:
    return f"{text}?" if QUESTION_START.match(text.lower()) else text
