import pytest

from outgate.search import service
from outgate.search.schemas import SearchQuery
from tests.support.factories import create_load, create_message
from tests.support.search import create_indexed_file, list_record_ids


@pytest.mark.parametrize(
    ("query", "expected_query"),
    [
        ("MKSU1234565", "1234565"),
        ("MSK1234565 seal", "1234565 seal"),
        ("did we deliver 4565 on time", "4565"),
        ("who noticed the broken seal", "broken seal"),
        ("who noticed the seal", "seal"),
        ("noticed brokn seal", "broken seal"),
    ],
)
def test_page_names_the_shorter_query_that_matched(search, channel, user, query, expected_query):
    create_message(channel, user, "MSKU1234565 has a broken seal")

    page = search.get_page(query)

    assert (len(page["items"]), page["correctedQuery"]) == (1, expected_query)


@pytest.mark.parametrize(
    "query", ["broken axle", "broken seal 9999", '"MKSU1234565"', 'broken seal "axle"']
)
def test_keyword_pairs_numbers_and_phrases_are_not_shortened(search, channel, user, query):
    create_message(channel, user, "MSKU1234565 has a broken seal")

    assert search.list_ids(query) == []


def test_shorter_query_with_the_fewest_matches_is_chosen(search, channel, user):
    message = create_message(channel, user, "genset failed")
    for _ in range(2):
        create_message(channel, user, "inspection failed")

    assert search.list_ids("genset inspection failed") == list_record_ids(message)


def test_query_that_another_tab_matches_is_not_shortened(search, channel, user):
    create_message(channel, user, "Still need the POD for 1012")
    create_indexed_file(channel, user, "BOL-1012.pdf")

    assert search.list_ids("pod 1012", "files") == []


def test_container_of_a_load_does_not_find_another_owner_code(search, channel, user):
    create_load(user.org, container="TGHU1234565")
    create_message(channel, user, "MSKU1234565 is out")

    assert search.list_ids("TGHU1234565") == []


def test_count_equals_the_results_on_all_pages(search, channel, user):
    for _ in range(3):
        create_message(channel, user, "MSKU1234565")

    ids = search.list_ids("MKSU1234565", limit=2)

    assert search.get_counts("MKSU1234565")["messages"] == len(set(ids)) == 3


def test_service_matches_in_full_by_default(channel, user):
    create_message(channel, user, "MSKU1234565")

    assert service.search_records(user, SearchQuery(q="MKSU1234565")).items == []
