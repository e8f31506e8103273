"""Corrects typos against the vocabulary of the example phrases."""

import re

from rapidfuzz import process
from rapidfuzz.distance import OSA

from outgate.operators.interpreter.example_phrases import count_example_words

# A word that fewer example phrases contain may itself be a typo.
MIN_CORRECTION_COUNT = 4
CORRECTABLE_WORD = re.compile(r"\b[a-z]{5,}\b")


def correct_spelling(template: str) -> str:
    return CORRECTABLE_WORD.sub(lambda word: _correct_word(word[0]), template)


def _correct_word(word: str) -> str:
    word_counts = count_example_words()
    # The past tense distinguishes a report from an order, so it is never corrected away.
    if word in word_counts or word.endswith("ed"):
        return word
    matches = process.extract(word, list(word_counts), scorer=OSA.distance, score_cutoff=1)
    candidates: list[str] = [
        match
        for match, _, _ in matches
        if match[0] == word[0] and word_counts[match] >= MIN_CORRECTION_COUNT
    ]
    return max(candidates, key=lambda candidate: word_counts[candidate], default=word)
