import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from pocketsphinx import LogMath, NGramModel

from outgate.operators.interpreter.entities import IdentifierIndex
from outgate.voice.recognition.interface import Vocabulary
from outgate.voice.recognition.language_model import Sentence, build_arpa_model
from outgate.voice.recognition.pronunciations import load_dictionary, pronounce_phrase
from outgate.voice.recognition.sentences import list_request_sentences
from outgate.voice.recognition.spoken_forms import list_number_forms
from outgate.voice.recognition.word_classes import build_word_classes
from outgate.voice.recognition.written_text import add_question_mark, format_words

EMPTY_VOCABULARY = Vocabulary([], [], [], [], [])
LOADS = IdentifierIndex(["DR-1004"])


def build_load_class(*references):
    return build_word_classes(EMPTY_VOCABULARY._replace(load_references=references))["{load}"]


@pytest.mark.parametrize(
    "spoken_form",
    ["one zero zero four", "ten oh four", "one thousand and four", "d. r. one oh oh four"],
)
def test_spoken_form_of_a_load_is_written_as_its_reference(spoken_form):
    assert build_load_class("DR-1004")[spoken_form] == "DR-1004"


def test_number_of_two_loads_is_written_as_digits():
    assert build_load_class("DR-1004", "EX-1004")["ten oh four"] == "1004"


@settings(derandomize=True, deadline=None, max_examples=25)
@given(texts=st.lists(st.text(max_size=20), max_size=5))
def test_every_class_member_has_a_pronunciation(texts):
    classes = build_word_classes(Vocabulary([], texts, texts, texts, texts))

    assert all(pronounce_phrase(spoken) for members in classes.values() for spoken in members)


def test_unlisted_compound_name_is_pronounced_as_its_parts():
    assert pronounce_phrase("harborline") == pronounce_phrase("harbor line")


def test_unlisted_name_is_pronounced_from_its_spelling():
    assert pronounce_phrase("gurpreet") == "G ER P R IY T"


def test_phrase_with_a_typo_is_left_out():
    sentences = list_request_sentences(["stuk loads"], load_dictionary())

    assert sentences == list_request_sentences([], load_dictionary())


def test_model_probabilities_sum_to_one(tmp_path):
    path = tmp_path / "model.lm"
    sentences = [Sentence(["is", "it", "stuck"], 3), Sentence(["is", "it", "paid"], 1)]
    path.write_text(build_arpa_model(sentences, {"it": 0.9, "pizza": 0.1}, {}))
    model = NGramModel.readfile(str(path))

    words = ["<s>", "is", "it", "stuck", "paid", "pizza", "</s>"]
    total = sum(LogMath().exp(model.prob([word, "it", "is"])) for word in words)

    assert total == pytest.approx(1, abs=0.01)


@settings(derandomize=True, deadline=None)
@given(digits=st.integers(1000, 9999).map(str))
def test_unknown_number_is_written_as_digits_in_every_spoken_form(digits):
    texts = {format_words(form.split(), IdentifierIndex([])) for form in list_number_forms(digits)}

    assert texts == {digits}


@pytest.mark.parametrize(
    ("words", "expected_text"),
    [
        ("what's the eta on ten oh four", "What's the ETA on DR-1004?"),
        ("show Bluefin 's balance", "Show Bluefin's balance"),
        ("add one thousand four dollars", "Add 1004 dollars"),
        ("uh the", ""),
    ],
)
def test_words_are_formatted_as_typed_text(words, expected_text):
    assert add_question_mark(format_words(words.split(), LOADS)) == expected_text
