"""Turns phrases that were written for typing into weighted sentences as people say them."""

import re
from collections.abc import Container, Iterable, Iterator
from itertools import product
from math import prod
from pathlib import Path

from outgate.voice.recognition.language_model import Sentence

SPOKEN_PHRASES_PATH = Path(__file__).with_name("spoken_phrases.txt")
# A typed phrase has the weight 1.
SPOKEN_PHRASE_WEIGHT = 10
LOAD_ANSWER_WEIGHT = 100_000

WORD = re.compile(r"\{\w+\}|[\w']+")
# {digit} lets a number that belongs to no known load decode as itself.
EXPANSIONS = {
    "{load}": {
        "{load}": 0.4,
        "load {load}": 0.35,
        "container {container}": 0.05,
        "{digit} {digit} {digit} {digit}": 0.1,
        "load {digit} {digit} {digit} {digit}": 0.1,
    },
    "{number}": {"{digit} {digit} {digit} {digit}": 1.0},
}


def list_request_sentences(phrases: Iterable[str], known_words: Container[str]) -> list[Sentence]:
    spoken_phrases = SPOKEN_PHRASES_PATH.read_text("utf-8").splitlines()
    return [
        *_expand_phrases(phrases, 1, known_words),
        *_expand_phrases(spoken_phrases, SPOKEN_PHRASE_WEIGHT, known_words),
    ]


def list_load_answer_sentences(known_words: Container[str]) -> list[Sentence]:
    """These outweigh the request sentences, which still let the user change the subject."""
    return list(_expand_phrases(["{load}", "{number}"], LOAD_ANSWER_WEIGHT, known_words))


def _expand_phrases(
    phrases: Iterable[str], weight: float, known_words: Container[str]
) -> Iterator[Sentence]:
    """Skip a sentence with an unknown word, which is a typo or a class without members."""
    for phrase in phrases:
        options = [EXPANSIONS.get(word, {word: 1.0}).items() for word in WORD.findall(phrase)]
        for choice in product(*options):
            words = " ".join(text for text, _ in choice).split()
            if words and all(word in known_words for word in words):
                yield Sentence(words, weight * prod(share for _, share in choice))
