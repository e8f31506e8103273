from datetime import UTC, date, datetime

import pytest
import time_machine

from outgate.files.models import FileKind
from outgate.operators.models import ActionResult, OperatorDomain
from outgate.search.dates import parse_date
from outgate.search.parser import FilterName
from tests.support.factories import (
    create_channel,
    create_customer,
    create_dm,
    create_load,
    create_message,
    create_user,
    get_operator,
)
from tests.support.search import (
    SearchClient,
    create_indexed_action,
    create_indexed_file,
    list_record_ids,
)


@pytest.mark.parametrize(
    "value",
    ["maria", "MARÍA", "@maria", "mar", "me", '"Maria Chen"', "“maria chen”", " chen", "{id}"],
)
def test_from_selects_an_author(search, channel, user, value):
    own = create_message(channel, user, "chassis ready")
    create_message(channel, create_user(user.org), "chassis ready")

    assert search.list_ids(f"From:{value.format(id=user.id)} chassis") == list_record_ids(own)


def test_from_prefers_a_whole_name_to_a_longer_one(search, channel, user):
    own = create_message(channel, user)
    create_message(channel, create_user(user.org, display_name="Mariana Ruiz"))

    assert search.list_ids("from:maria") == list_record_ids(own)


@pytest.mark.parametrize("value", ["billing", "{id}"])
def test_from_selects_an_operator(search, channel, user, value):
    operator = get_operator(user.org, OperatorDomain.BILLING)
    reply = create_message(channel, operator)
    create_message(channel, user)

    assert search.list_ids(f"from:{value.format(id=operator.id)}") == list_record_ids(reply)


def test_repeated_filter_matches_either_value(search, channel, user):
    own = create_message(channel, user)
    other = create_message(channel, create_user(user.org, display_name="Luis Ortega"))
    create_message(channel, create_user(user.org))

    assert search.list_ids("from:me from:luis") == list_record_ids(other, own)


def test_negated_filter_excludes_its_matches(search, channel, user):
    create_message(channel, user)
    other = create_message(channel, create_user(user.org))

    assert search.list_ids("-from:me") == list_record_ids(other)


@pytest.mark.parametrize(
    "value", ["#lane-newark", "Lane–Newark", '"lane newark"', "newark", "{id}"]
)
def test_in_selects_a_channel(search, channel, user, value):
    lane = create_channel(user, name="Lane-Newark")
    message = create_message(lane, user)
    create_message(channel, user)

    assert search.list_ids(f"in:{value.format(id=lane.id)}") == list_record_ids(message)


def test_in_selects_the_dm_with_a_person(search, user):
    message = create_message(create_dm(user, create_user(user.org, display_name="Luis")), user)
    create_message(create_dm(user, create_user(user.org)), user)

    assert search.list_ids("in:@luis") == list_record_ids(message)


@pytest.mark.parametrize(
    "value", ["dr1001", "DR—1001", "1001", "#1001", "4567", "msku123456", "L1"]
)
def test_load_selects_linked_records(search, channel, user, value):
    create_load(user.org, id="L1", reference="DR-1001", container="MSKU1234567")
    create_load(user.org, id="L2", reference="DR-10015", container="TGHU8802143")
    message = create_message(channel, user, load_id="L1")
    create_message(channel, user, load_id="L2")

    assert search.list_ids(f"load:{value}") == list_record_ids(message)


@pytest.mark.parametrize("value", ["bluefin", '"Bluefin Foods"', "C9"])
def test_customer_selects_its_loads_and_channels(search, channel, user, value):
    customer = create_customer(user.org, id="C9", name="Bluefin Foods")
    on_load = create_message(channel, user, load_id=create_load(user.org, customer_id="C9").id)
    in_channel = create_message(
        create_channel(user, link_type="customer", link_id=customer.id), user
    )
    create_message(channel, user, load_id=create_load(user.org, customer_id="C2").id)

    assert search.list_ids(f"customer:{value}") == list_record_ids(in_channel, on_load)


@pytest.mark.parametrize("value", ["ratecon", "rate_con", "Rate-Con", '"rate confirmation"'])
def test_kind_selects_files(search, channel, user, value):
    rate_con = create_indexed_file(channel, user, "scan1.pdf", kind=FileKind.RATE_CON)
    create_indexed_file(channel, user, "scan2.pdf", kind=FileKind.POD)

    assert search.list_ids(f"kind:{value}", "files") == list_record_ids(rate_con)


@pytest.mark.parametrize(
    ("value", "fields"),
    [
        ("Stuck", {"status": "stuck"}),
        ("canceled", {"status": "cancelled"}),
        ("at-risk", {"at_risk": True}),
    ],
)
def test_status_selects_loads(search, org, value, fields):
    load = create_load(org, **fields)
    create_load(org)

    assert search.list_ids(f"status:{value}", "loads") == [load.id]


def test_status_selects_actions(search, channel, user):
    waiting = create_indexed_action(channel, user, "Send invoice", ActionResult.NEEDS_APPROVAL)
    create_indexed_action(channel, user, "Send invoice")

    assert search.list_ids("status:needs_approval", "actions") == list_record_ids(waiting)


def test_has_file_selects_messages_with_a_file(search, channel, user):
    file = create_indexed_file(channel, user, "scan.pdf")
    create_message(channel, user)

    assert search.list_ids("has:file") == [str(file.message_id)]


def test_is_thread_selects_replies_and_their_parents(search, channel, user):
    parent = create_message(channel, user)
    reply = create_message(channel, user, parent_id=parent.id)
    create_message(channel, user)

    assert search.list_ids("is:thread") == list_record_ids(reply, parent)


@pytest.mark.parametrize(
    ("query", "expected_indexes"),
    [
        ("on:2025-03-09", [2, 1]),
        ("before:3/9/2025", [0]),
        ("after:3/9/25", [3]),
        ("after:2025-03-09 before:2025-03-09", []),
    ],
)
def test_dates_use_the_org_time_zone(search, channel, user, query, expected_indexes):
    # In New York, March 9, 2025 had 23 hours, from 05:00 UTC to 04:00 UTC.
    messages = [
        create_message(channel, user, created_at=datetime(2025, 3, day, hour, minute, tzinfo=UTC))
        for day, hour, minute in [(9, 4, 59), (9, 5, 0), (10, 3, 59), (10, 4, 0)]
    ]

    assert search.list_ids(query) == [str(messages[index].id) for index in expected_indexes]


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("Today", date(2025, 3, 12)),
        ("yesterday", date(2025, 3, 11)),
        ("thurs", date(2025, 3, 6)),
        ("3/1", date(2025, 3, 1)),
        ("12/25", date(2024, 12, 25)),
        ("mar1", date(2025, 3, 1)),
        ("March 1st, 2024", date(2024, 3, 1)),
        ("2025–01–31", date(2025, 1, 31)),
        ("2/30", None),
        ("2025-13-01", None),
        ("0001-01-01", None),
    ],
)
def test_date_is_parsed_as_people_type_it(value, expected):
    assert parse_date(value, today=date(2025, 3, 12)) == expected


@pytest.mark.parametrize(
    "query", ["after:3/1 before:3/31", "before:4/1 after:12/31", "after:monday before:friday"]
)
def test_range_without_a_year_can_end_in_the_future(client, channel, user, query):
    with time_machine.travel(datetime(2025, 3, 12, 15, tzinfo=UTC)):
        message = create_message(channel, user)

        assert SearchClient(client, user).list_ids(query) == list_record_ids(message)


@pytest.mark.parametrize("name", FilterName)
def test_invalid_value_gets_an_error_that_names_the_filter(search, name):
    response = search.get_response(f"chassis {name}:zzz")

    assert response.status_code == 422
    assert response.json["error"]["code"] == f"search_{name}_invalid"
    assert f"{name}:" in response.json["error"]["message"]


def test_other_word_before_a_colon_is_text(search, channel, user):
    message = create_message(channel, user, "Seal: 88213")

    assert search.list_ids("seal:88213") == list_record_ids(message)


def test_chip_filters_combine_with_typed_ones(search, channel, user):
    own = create_message(channel, user)
    create_message(channel, create_user(user.org))
    create_message(create_channel(user), user)

    assert search.list_ids("from:me", filters=f"in:{channel.id}") == list_record_ids(own)
