import pytest

from outgate.files.models import FileKind
from tests.support.factories import create_customer, create_load, create_message
from tests.support.search import create_indexed_file, list_record_ids


def test_last_four_digits_find_the_load_the_message_the_bol_and_the_photo(search, channel, user):
    create_load(user.org, container="CMAU5044710")
    create_message(channel, user, "cmau 504471 is out")
    create_indexed_file(channel, user, "BOL-4471.pdf")
    create_indexed_file(channel, user, "IMG_0032.jpg", ["Container CMAU 504471 0"], FileKind.POD)

    counts = search.get_counts("4471")

    assert (counts["loads"], counts["messages"], counts["files"]) == (1, 1, 2)


@pytest.mark.parametrize(
    ("text", "part"),
    [
        (text, part)
        for text, parts in {
            "DR-1001": ["DR", "1001"],
            "drop/hook": ["drop", "hook"],
            "pod_signed.pdf": ["pod", "signed", "pdf"],
            "ScaleTicket.jpg": ["scale", "ticket", "jpg"],
            "Peña 提单 4471.pdf": ["pena", "提单", "4471"],
        }.items()
        for part in [*parts, text]
    ],
)
def test_compound_text_is_found_whole_and_by_each_part(search, channel, user, text, part):
    message = create_message(channel, user, text)
    file = create_indexed_file(channel, user, text)

    assert search.list_ids(part) + search.list_ids(part, "files") == list_record_ids(message, file)


@pytest.mark.parametrize("query", ["4471", "POD DR-1023"])
def test_photo_without_text_is_found_through_its_load(search, channel, user, query):
    load = create_load(user.org, reference="DR-1023", container="CMAU5044710")
    photo = create_indexed_file(channel, user, "IMG_0032.jpg", kind=FileKind.POD, load_id=load.id)
    create_indexed_file(channel, user, "IMG_0033.jpg", kind=FileKind.POD)

    assert search.list_ids(query, "files") == list_record_ids(photo)


def test_stop_words_count_in_a_phrase(search, channel, user):
    in_gate = create_message(channel, user, "Waiting at the in gate")
    create_message(channel, user, "Waiting in line at the out gate")

    assert search.list_ids('"in gate"') == list_record_ids(in_gate)


@pytest.mark.parametrize("query", ["DR-1001", "dr1001", "dr 1001", "1001", "MSKU1234567"])
def test_exact_load_ranks_before_newer_partial_matches(search, org, query):
    exact = create_load(org, reference="DR-1001", container="MSKU1234567")
    create_load(org, reference="DR-1001-B", container="", stuck_reason="Behind MSKU1234567")
    create_load(org, reference="DR-10015", container="TGHU8801001")

    assert search.list_ids(query, "loads")[0] == exact.id


def test_whole_word_ranks_before_a_newer_completion(search, channel, user):
    whole_word = create_message(channel, user, "port is closed")
    completion = create_message(channel, user, "portal is down")

    assert search.list_ids("port") == list_record_ids(whole_word, completion)


def test_short_amount_does_not_find_a_larger_one(search, channel, user):
    small = create_message(channel, user, "Lumper was $125.00")
    create_message(channel, user, "Detention was $1,250.00")

    assert search.list_ids("$125") == list_record_ids(small)


def test_short_number_is_completed_when_nothing_equals_it(search, channel, user):
    message = create_message(channel, user, "BOL 4471")

    assert search.list_ids("447") == list_record_ids(message)


def test_load_is_found_by_its_customer_name(search, org):
    load = create_load(org, customer_id=create_customer(org, name="Bluefin Foods").id)

    assert search.list_ids("bluefin", "loads") == [load.id]


def test_corrected_query_replaces_only_the_mistyped_word(search, channel, user):
    create_message(channel, user, "Detention approved")

    page = search.get_page("Detension approved from:me")

    assert page["correctedQuery"] == "detention approved from:me"


def test_query_with_results_is_not_corrected(search, channel, user):
    create_message(channel, user, "rate agreed")
    create_message(channel, user, "gate closed")

    page = search.get_page("rate")

    assert (len(page["items"]), page["correctedQuery"]) == (1, None)


def test_word_that_another_tab_has_is_not_corrected(search, channel, user):
    create_indexed_file(channel, user, "rate sheet.pdf")
    create_message(channel, user, "gate closed")

    assert search.list_ids("rate") == []


@pytest.mark.parametrize("query", ["4472", '"chasis"'])
def test_digits_and_quoted_words_are_not_corrected(search, channel, user, query):
    create_message(channel, user, "chassis 4471")

    assert search.list_ids(query) == []


@pytest.mark.parametrize("query", ["", "   ", "-split", "from:"])
def test_query_without_a_term_or_filter_finds_nothing(search, channel, user, query):
    create_message(channel, user, "chassis")

    assert search.list_ids(query) == []


def test_number_in_a_file_name_ranks_above_the_same_number_in_a_newer_file(search, channel, user):
    named = create_indexed_file(channel, user, "BOL-4471.pdf")
    newer = create_indexed_file(channel, user, "Delivery order.pdf", ["CMAU5044710"])

    assert search.list_ids("4471", "files") == list_record_ids(named, newer)
