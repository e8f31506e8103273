"""Writes an org's pronunciation dictionary and language models.

A placeholder such as {load} is one word of the language model, and each of its members is one
pronunciation of that word. The pronunciation that the decoder chose identifies the written text.
"""

from heapq import nlargest
from pathlib import Path
from typing import NamedTuple

from pocketsphinx import LogMath, NGramModel, get_model_path

from outgate.voice.recognition.interface import Vocabulary
from outgate.voice.recognition.language_model import build_arpa_model
from outgate.voice.recognition.pronunciations import load_dictionary, pronounce_phrase
from outgate.voice.recognition.sentences import list_load_answer_sentences, list_request_sentences
from outgate.voice.recognition.word_classes import build_word_classes

GENERAL_WORD_COUNT = 5000
# The model is written before the org's vendors are known.
ASSUMED_VENDOR_NAME_COUNT = 20


class ModelFiles(NamedTuple):
    dictionary_path: Path
    request_model_path: Path
    load_answer_model_path: Path
    # By dictionary entry, such as "{load}(17)". Silence and noise have no text.
    text_by_entry: dict[str, str]


def write_model_files(vocabulary: Vocabulary, directory: Path) -> ModelFiles:
    dictionary = load_dictionary()
    classes = build_word_classes(vocabulary)
    known_words = dictionary.keys() | classes.keys()
    requests = list_request_sentences(vocabulary.phrases, known_words)
    general_probabilities = _load_general_probabilities()
    member_probabilities = {
        placeholder: 1 / len(set(members.values())) for placeholder, members in classes.items()
    } | {"{vendor}": 1 / ASSUMED_VENDOR_NAME_COUNT}

    files = ModelFiles(directory / "dict", directory / "request.lm", directory / "answer.lm", {})
    for path, sentences in (
        (files.request_model_path, requests),
        (files.load_answer_model_path, requests + list_load_answer_sentences(known_words)),
    ):
        path.write_text(build_arpa_model(sentences, general_probabilities, member_probabilities))

    lines = []
    request_words = {word for sentence in requests for word in sentence.words}
    for word in sorted(request_words | general_probabilities.keys()):
        if word in classes:
            variants = [(pronounce_phrase(spoken), text) for spoken, text in classes[word].items()]
        else:
            variants = [(phones, word) for phones in dictionary[word]]
        for number, (phones, text) in enumerate(variants, start=1):
            entry = word if number == 1 else f"{word}({number})"
            files.text_by_entry[entry] = text
            lines.append(f"{entry} {phones}\n")
    files.dictionary_path.write_text("".join(lines))
    return files


def _load_general_probabilities() -> dict[str, float]:
    """Return the unigram probabilities of the stock model's most common words."""
    model = NGramModel.readfile(get_model_path("en-us/en-us.lm.bin"))
    words = nlargest(GENERAL_WORD_COUNT, load_dictionary(), key=lambda word: model.prob([word]))
    log_math = LogMath()
    return {word: log_math.exp(model.prob([word])) for word in words}
