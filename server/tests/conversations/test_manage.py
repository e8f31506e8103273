import pytest

from outgate.conversations.audience import list_member_user_ids
from tests.support.factories import (
    build_auth_headers,
    create_channel,
    create_dm,
    create_message,
    create_user,
)


def add_member(client, caller, conversation, member):
    url = f"/conversations/{conversation.id}/members"
    return client.post(url, json={"memberIds": [member.id]}, headers=build_auth_headers(caller))


def remove_member(client, caller, conversation, member):
    url = f"/conversations/{conversation.id}/members/{member.id}"
    return client.delete(url, headers=build_auth_headers(caller))


def update_channel(client, caller, channel, **body):
    url = f"/conversations/{channel.id}"
    return client.patch(url, json=body, headers=build_auth_headers(caller))


def test_driver_joins_a_public_channel(client, org, user):
    driver = create_user(org, role="driver")

    response = add_member(client, driver, create_channel(user), driver)

    assert driver.id in response.json["memberIds"]


def test_new_member_starts_with_no_unread_messages(client, org, user):
    channel, teammate = create_channel(user), create_user(org)
    create_message(channel, user)

    assert add_member(client, teammate, channel, teammate).json["unreadCount"] == 0


@pytest.mark.parametrize(("role", "expected_status"), [("admin", 200), ("dispatcher", 403)])
def test_member_adds_others_only_as_an_admin(client, org, user, role, expected_status):
    member = create_user(org, role=role)
    channel = create_channel(user, [member], visibility="private")

    assert add_member(client, member, channel, create_user(org)).status_code == expected_status


def test_member_cannot_remove_another_member(client, org, user):
    member = create_user(org)

    assert remove_member(client, member, create_channel(user, [member]), user).status_code == 403


def test_member_leaves_a_channel(client, org, user):
    member = create_user(org)
    channel = create_channel(user, [member])

    remove_member(client, member, channel, member)

    assert list_member_user_ids(channel.id) == [user.id]


def test_removed_member_receives_only_the_removal(client, org, user, connect_socket):
    member = create_user(org)
    channel = create_channel(user, [member], visibility="private")
    socket = connect_socket(member)

    remove_member(client, user, channel, member)
    create_message(channel, user)

    assert socket.list_event_names() == ["conversation:update"]


def test_dm_participants_cannot_change(client, org, user):
    dm = create_dm(user, create_user(org))

    assert add_member(client, user, dm, create_user(org)).status_code == 422


def test_rename_can_change_only_letter_case(client, user):
    channel = create_channel(user, name="yard")

    assert update_channel(client, user, channel, name="Yard").json["name"] == "Yard"


def test_rename_to_a_taken_name_is_refused(client, user):
    create_channel(user, name="yard")

    response = update_channel(client, user, create_channel(user), name="YARD")

    assert response.json["error"]["code"] == "channel_name_taken"


def test_archived_channel_refuses_messages(client, user, connect_socket):
    channel = create_channel(user)
    update_channel(client, user, channel, archived=True)

    assert connect_socket(user).send_message(channel)["error"]["code"] == "channel_archived"


def test_change_event_lists_the_current_members(client, org, user, connect_socket):
    channel = create_channel(user)
    member = create_user(org)
    socket = connect_socket(member)

    add_member(client, user, channel, member)

    [change] = socket.list_payloads("conversation:update")
    assert set(change["memberUserIds"]) == {user.id, member.id}
