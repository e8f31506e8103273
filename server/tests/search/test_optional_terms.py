import pytest

from outgate.search.models import SearchType
from outgate.search.optional_terms import list_required_indexes
from outgate.search.parser import parse_query


@pytest.mark.parametrize(
    ("query", "search_type", "expected_indexes"),
    [
        ("status of DR-1021", SearchType.LOADS, [2]),
        ("status of DR-1021", SearchType.MESSAGES, [0, 2]),
        ("photo of the pod", SearchType.FILES, [3]),
        ("photo", SearchType.FILES, [0]),
    ],
)
def test_required_terms_depend_on_the_search_type(query, search_type, expected_indexes):
    assert list_required_indexes(parse_query(query).terms, search_type) == expected_indexes


@pytest.mark.parametrize(
    ("query", "expected_indexes"),
    [("chassis in", [0, 1]), ("where is 1012 at", [2]), ("detention please", [0])],
)
def test_short_last_word_is_required_except_in_a_sentence(query, expected_indexes):
    assert list_required_indexes(parse_query(query).terms) == expected_indexes


def test_contraction_is_optional_and_a_quoted_word_is_required():
    assert list_required_indexes(parse_query('why won’t "ONE" release').terms) == [2, 3]
