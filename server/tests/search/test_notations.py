import pytest

from tests.support.factories import create_message
from tests.support.search import list_record_ids


@pytest.mark.parametrize(
    "notations",
    [
        ["7am", "7 am", "7 A.M.", "7:00", "7:00 AM", "07:00", "0700"],
        ["2:30pm", "230 p.m.", "2:30", "14:30", "1430"],
        ["12pm", "12:00"],
        ["3/8", "03/08", "March 8", "mar 8th"],
        ["x4565", "ext. 4565", "ext4565", "extension 4565"],
        ["225 dollars", "$225.00", "225 bucks"],
        ["3hrs", "3 hours"],
        ["2 reefers", "two reefers"],
    ],
    ids=lambda notations: notations[0],
)
def test_each_notation_finds_all_the_others(search, channel, user, notations):
    messages = [create_message(channel, user, notation) for notation in notations]

    ids_by_query = {query: set(search.list_ids(query)) for query in notations}

    assert ids_by_query == {query: set(list_record_ids(*messages)) for query in notations}


@pytest.mark.parametrize(
    ("query", "body"),
    [
        ("7pm", "07:00"),
        ("7am", "7 pm"),
        ("7am", "7:30 am"),
        ("1030", "10:30"),
        ("$1,500", "3pm"),
        ("march 8", "3/18"),
        ('"7am"', "07:00"),
    ],
)
def test_query_does_not_find_another_time(search, channel, user, query, body):
    create_message(channel, user, body)

    assert search.list_ids(query) == []


@pytest.mark.parametrize("query", ["reefer -10", "reefer -10F", "-10°f reefer"])
def test_negative_temperature_is_not_an_exclusion(search, channel, user, query):
    message = create_message(channel, user, "Reefer set to -10F")
    create_message(channel, user, "Reefer set to 34F")

    assert search.list_ids(query) == [str(message.id)]


@pytest.mark.parametrize("query", ['chassis -"20"', "chassis -20ft"])
def test_short_number_is_excluded_with_quotes_or_a_unit(search, channel, user, query):
    create_message(channel, user, "Need a 20ft chassis")
    message = create_message(channel, user, "Need a 40ft chassis")

    assert search.list_ids(query) == [str(message.id)]
