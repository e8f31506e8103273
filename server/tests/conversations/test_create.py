import pytest

from outgate.conversations.audience import list_member_user_ids
from outgate.conversations.service import get_or_create_load_channel
from tests.support.factories import (
    build_auth_headers,
    create_channel,
    create_load,
    create_org,
    create_user,
    get_operator,
)


@pytest.fixture
def post_conversation(client):
    def post_as_user(user, **body):
        return client.post("/conversations", json=body, headers=build_auth_headers(user)).json

    return post_as_user


def test_creator_is_added_to_a_new_channel(post_conversation, org, user):
    teammate = create_user(org)

    channel = post_conversation(user, kind="channel", name="yard", memberIds=[teammate.id])

    assert set(channel["memberIds"]) == {user.id, teammate.id}


def test_channel_name_is_normalized(post_conversation, user):
    assert post_conversation(user, kind="channel", name=" #Night  shift ")["name"] == "Night shift"


@pytest.mark.parametrize("name", [None, "", "  ", "x" * 61])
def test_invalid_channel_name_is_refused(post_conversation, user, name):
    assert post_conversation(user, kind="channel", name=name)["error"]["code"] == "invalid_request"


def test_driver_cannot_create_a_channel(post_conversation, org):
    response = post_conversation(create_user(org, role="driver"), kind="channel", name="yard")

    assert response["error"]["code"] == "office_role_required"


def test_public_names_are_unique_ignoring_case_and_accents(post_conversation, user):
    create_channel(user, name="Peña Produce")

    response = post_conversation(user, kind="channel", name="pena produce")

    assert response["error"]["code"] == "channel_name_taken"


def test_private_name_causes_no_conflict(post_conversation, org, user):
    create_channel(create_user(org), name="payroll", visibility="private")

    assert post_conversation(user, kind="channel", name="payroll")["name"] == "payroll"


def test_link_to_another_orgs_load_is_refused(post_conversation, user):
    load = create_load(create_org())

    response = post_conversation(user, kind="channel", name="x", linkType="load", linkId=load.id)

    assert response["error"]["code"] == "unknown_link"


def test_channel_links_to_a_customer_that_only_a_load_names(post_conversation, org, user):
    create_load(org, customer_id="C9")

    response = post_conversation(user, kind="channel", name="x", linkType="customer", linkId="C9")

    assert response["linkId"] == "C9"


def test_load_has_one_public_channel(post_conversation, org, user):
    load = create_load(org)
    get_or_create_load_channel(load)

    response = post_conversation(user, kind="channel", name="x", linkType="load", linkId=load.id)

    assert response["error"]["code"] == "load_channel_exists"


def test_load_channel_starts_with_the_dispatcher_and_driver(org, user):
    driver = create_user(org, role="driver")

    channel = get_or_create_load_channel(
        create_load(org, dispatcher_id=user.id, driver_id=driver.id)
    )

    assert set(list_member_user_ids(channel.id)) == {user.id, driver.id}


def test_load_channel_gets_a_suffix_when_its_name_is_taken(org, user):
    create_channel(user, name="dr-1001")

    assert get_or_create_load_channel(create_load(org, reference="DR-1001")).name == "DR-1001 (2)"


def test_same_participants_get_the_same_dm(post_conversation, org, user):
    teammate = create_user(org)
    first_dm = post_conversation(user, kind="dm", memberIds=[teammate.id])

    second_dm = post_conversation(teammate, kind="dm", memberIds=[user.id, teammate.id])

    assert second_dm["id"] == first_dm["id"]


def test_dm_is_private_whatever_the_request_says(post_conversation, org, user):
    dm = post_conversation(user, kind="dm", visibility="public", memberIds=[create_user(org).id])

    assert dm["visibility"] == "private"


def test_dm_can_include_an_operator(post_conversation, org, user):
    operator = get_operator(org, "billing")

    dm = post_conversation(user, kind="dm", memberIds=[operator.id])

    assert set(dm["memberIds"]) == {user.id, operator.id}


def test_dm_accepts_nine_participants(post_conversation, org, user):
    dm = post_conversation(user, kind="dm", memberIds=[create_user(org).id for _ in range(8)])

    assert len(dm["memberIds"]) == 9


@pytest.mark.parametrize("other_count", [0, 9])
def test_dm_size_outside_the_limits_is_refused(post_conversation, org, user, other_count):
    member_ids = [create_user(org).id for _ in range(other_count)]

    response = post_conversation(user, kind="dm", memberIds=member_ids)

    assert response["error"]["code"] == "dm_size_invalid"


def test_member_of_another_org_is_refused(post_conversation, user):
    response = post_conversation(user, kind="dm", memberIds=[create_user(create_org()).id])

    assert response["error"]["code"] == "unknown_member"
