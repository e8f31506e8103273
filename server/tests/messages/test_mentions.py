import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from outgate.messages.mentions import find_typed_mentions
from tests.support.factories import create_channel, create_user, get_operator

NAMES_BY_ID = {
    "chen": "Maria Chen",
    "lopez": "Maria López",
    "price": "Darnell Price",
    "desk": "Billing Desk",
    "operator": "Billing",
}


@pytest.mark.parametrize(
    ("body", "expected_ids"),
    [
        ("@BILLING send invoice", {"operator"}),
        ("(@billing)", {"operator"}),
        ("@Billing Desk please check", {"desk"}),
        ("@darnell, pull this one first", {"price"}),
        ("@maria  lopez and @Maria Chen", {"chen", "lopez"}),
        ("@maria is ambiguous", set()),
        ("@billings is another word", set()),
        ("write to ap@billing.example", set()),
    ],
)
def test_typed_mentions_are_found(body, expected_ids):
    assert find_typed_mentions(body, NAMES_BY_ID) == expected_ids


@settings(derandomize=True, deadline=None)
@given(prefix=st.text(), suffix=st.text())
def test_mention_is_found_in_any_surrounding_text(prefix, suffix):
    assert "price" in find_typed_mentions(f"{prefix} @Darnell {suffix}", NAMES_BY_ID)


def test_typed_operator_name_is_stored_as_a_mention(org, user, channel, connect_socket):
    ack = connect_socket(user).send_message(channel, "@billing send invoice")

    assert ack["message"]["mentionIds"] == [get_operator(org, "billing").id]


def test_only_readers_are_mentioned(org, user, connect_socket):
    member, non_member = create_user(org), create_user(org)
    channel = create_channel(user, [member], visibility="private")

    ack = connect_socket(user).send_message(channel, mentionIds=[member.id, non_member.id])

    assert ack["message"]["mentionIds"] == [member.id]


@pytest.mark.parametrize(
    ("body", "is_mentioned"), [("@Luis Gomez is late", False), ("@Luis", True)]
)
def test_first_name_mentions_a_reader_unless_a_non_reader_is_named(
    org, user, connect_socket, body, is_mentioned
):
    member = create_user(org, display_name="Luis Ortega")
    create_user(org, display_name="Luis Gomez")
    channel = create_channel(user, [member], visibility="private")

    ack = connect_socket(user).send_message(channel, body)

    assert ack["message"]["mentionIds"] == ([member.id] if is_mentioned else [])
