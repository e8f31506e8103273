import pytest

from tests.support.factories import create_customer, create_load, create_message
from tests.support.search import create_indexed_file, list_record_ids


@pytest.fixture
def photo(channel, user):
    customer = create_customer(user.org, name="Chelsea Lumber")
    load = create_load(user.org, reference="DR-1012", customer_id=customer.id)
    return create_indexed_file(channel, user, "IMG_7.jpg", kind="pod", load_id=load.id)


def test_record_with_the_connecting_word_ranks_first(search, channel, user):
    complete = create_message(channel, user, "waiting for chassis")
    partial = create_message(channel, user, "chassis pool, still waiting")

    assert search.list_ids("waiting for chassis") == list_record_ids(complete, partial)


def test_opening_preposition_is_required(search, channel, user):
    message = create_message(channel, user, "at the in gate")
    create_message(channel, user, "at the out gate")

    assert search.list_ids("in gate") == list_record_ids(message)


def test_question_word_is_not_corrected(search, channel, user):
    create_message(channel, user, "no chassis there")

    assert search.get_page("where is chasis")["correctedQuery"] == "where is chassis"


def test_whole_number_ranks_above_its_completion_in_a_question(search, org):
    load = create_load(org, reference="DR-1012")
    newer_load = create_load(org, reference="DR-10120")

    assert search.list_ids("where's 1012", "loads") == list_record_ids(load, newer_load)


@pytest.mark.parametrize(
    "query", ["chelsea lumber pod", "1012 MSKU1234567", "1012 im", "pod dr 1012", "newark pod"]
)
def test_file_is_found_through_its_load(search, photo, query):
    assert search.list_ids(query, "files") == list_record_ids(photo)


@pytest.mark.usefixtures("photo")
def test_letters_inside_a_customer_name_do_not_find_its_files(search):
    assert search.list_ids("seal pod", "files") == []


@pytest.mark.parametrize("query", ["last 4 4565", "bluefin's seal", "seal number 718264"])
def test_words_around_a_name_or_number_need_not_match(search, channel, user, query):
    message = create_message(channel, user, "Bluefin MSKU1234565, seal 718264")

    assert search.list_ids(query) == list_record_ids(message)
