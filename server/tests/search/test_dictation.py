import pytest

from outgate.search.parser import parse_query
from tests.support.factories import create_message
from tests.support.search import list_highlighted_parts, list_record_ids


@pytest.mark.parametrize(
    ("query", "expected_texts"),
    [
        ("d r ten twelve", ["dr", "1012"]),
        ("M.S.K.U. one two three four five six five", ["msku", "1234565"]),
        ("tango golf hotel uniform", ["tghu"]),
        ("x-ray zulu", ["xz"]),
        ("forty-four seventy-one", ["4471"]),
        ("double four seven one", ["4471"]),
        ("4 4 7 1", ["4471"]),
        ("the one ending in oh two one seven", ["0217"]),
        ("last four four five six five", ["4565"]),
        ("a hundred and fifty bucks", ["150", "bucks"]),
        ("two hundred and tolls", ["200", "and", "tolls"]),
        ("a b o l", ["a", "bol"]),
        ("a p z u", ["apzu"]),
        ("seven thirty a.m.", ["730", "am"]),
    ],
)
def test_dictated_words_become_written_terms(query, expected_texts):
    assert [term.text for term in parse_query(query).terms] == expected_texts


@pytest.mark.parametrize(
    "query", ["where’s a chassis", "isn't a hold", "a B/L", "2 4 5pm", "ten o'clock", '"ten four"']
)
def test_typed_text_is_not_read_as_dictation(query):
    assert not any(term.other_readings for term in parse_query(query).terms)


def test_dictated_container_is_highlighted_as_it_is_written(search, channel, user):
    create_message(channel, user, "Picked up MSKU1234565")

    item = search.get_first_item("m s k u one two three four five six five")

    assert list_highlighted_parts(item["snippet"]) == ["MSKU1234565"]


@pytest.mark.parametrize(
    ("query", "body"),
    [
        ("seven eleven", "Parked behind the Seven Eleven"),
        ("j b hunt", "J.B. Hunt has the chassis"),
        ("ten", "Tender accepted"),
    ],
)
def test_words_that_could_be_dictation_still_match_as_words(search, channel, user, query, body):
    message = create_message(channel, user, body)

    assert search.list_ids(query) == list_record_ids(message)
