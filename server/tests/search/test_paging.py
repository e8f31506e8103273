from datetime import UTC, datetime, timedelta
from random import Random

import pytest

from outgate.search import service
from tests.support.factories import create_load, create_message
from tests.support.search import list_record_ids

NEWEST_TIME = datetime(2025, 6, 1, tzinfo=UTC)


@pytest.mark.parametrize("limit", [1, 4, 100])
def test_pages_list_every_match_once_by_rank_then_newest_first(search, channel, user, limit):
    rng = Random(limit)
    messages = [
        create_message(
            channel,
            user,
            rng.choice(["port", "portal", "yard"]),
            created_at=NEWEST_TIME - timedelta(hours=1.4**index),
        )
        for index in range(32)
    ]

    expected = [item for body in ("port", "portal") for item in messages if item.body == body]
    assert search.list_ids("port", limit=limit) == list_record_ids(*expected)


def test_records_of_the_same_instant_are_not_skipped(search, org):
    loads = [
        create_load(org, id=load_id, updated_at=NEWEST_TIME) for load_id in ["é_1", "b", "L'2", "A"]
    ]

    assert search.list_ids("newark", "loads", limit=1) == list_record_ids(*loads)


def test_date_filter_alone_pages_through_old_messages(search, channel, user):
    messages = [
        create_message(channel, user, created_at=NEWEST_TIME - timedelta(days=3**index))
        for index in range(7)
    ]

    assert search.list_ids("before:2025-06-02", limit=5) == list_record_ids(*messages)


def test_corrected_query_pages_like_any_other(search, channel, user):
    messages = [create_message(channel, user, "detention") for _ in range(5)]

    assert search.list_ids("detension", limit=2) == list_record_ids(*reversed(messages))


def test_new_message_does_not_shift_the_next_page(search, channel, user):
    older = create_message(channel, user, "chassis")
    create_message(channel, user, "chassis")
    cursor = search.get_page("chassis", limit=1)["nextCursor"]

    create_message(channel, user, "chassis")

    assert search.list_ids("chassis", cursor=cursor) == list_record_ids(older)


@pytest.mark.parametrize("query", ["port", "protal", "from:me", "port -portal"])
def test_count_equals_the_number_of_results(search, channel, user, query):
    for body in ["port", "portal", "portal", "yard"]:
        create_message(channel, user, body)

    assert search.get_counts(query)["messages"] == len(search.list_ids(query)) > 0


def test_count_stops_at_the_maximum(search, channel, user, monkeypatch):
    monkeypatch.setattr(service, "MAX_RESULT_COUNT", 3)
    for _ in range(5):
        create_message(channel, user, "chassis")

    counts = search.get_counts("chassis")

    assert counts["messages"] == counts["maxCount"] == 3
