import pytest

from tests.support.factories import build_auth_headers, create_message, create_user


@pytest.fixture
def message(channel, user):
    return create_message(channel, user, "Gate opens at 6")


@pytest.fixture
def url(message):
    return f"/messages/{message.id}"


@pytest.fixture
def headers(user):
    return build_auth_headers(user)


def test_edit_reaches_readers(client, org, url, headers, connect_socket):
    reader_socket = connect_socket(create_user(org))

    client.patch(url, json={"body": "Gate opens at 7"}, headers=headers)

    [update] = reader_socket.list_payloads("message:update")
    assert update["body"] == "Gate opens at 7"
    assert update["editedAt"] is not None


def test_edit_to_an_empty_body_changes_nothing(client, message, url, headers):
    response = client.patch(url, json={"body": " "}, headers=headers)

    assert response.json["error"]["code"] == "body_empty"
    assert message.body == "Gate opens at 6"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_author_changes_a_message(client, org, url, method):
    admin_headers = build_auth_headers(create_user(org, role="admin"))

    response = client.open(url, method=method, json={"body": "x"}, headers=admin_headers)

    assert response.json["error"]["code"] == "author_required"


def test_delete_erases_the_stored_body(client, message, url, headers):
    client.delete(url, headers=headers)

    assert (message.deleted, message.body) == (True, "")


def test_delete_keeps_the_replies(client, channel, user, message, url, headers):
    create_message(channel, user, "On my way", parent_id=message.id)

    client.delete(url, headers=headers)

    replies = client.get(f"{url}/replies", headers=headers).json["items"]
    assert [reply["body"] for reply in replies] == ["On my way"]


def test_deleted_message_cannot_be_edited(client, url, headers):
    client.delete(url, headers=headers)

    response = client.patch(url, json={"body": "x"}, headers=headers)

    assert response.json["error"]["code"] == "message_deleted"


def test_repeated_reaction_is_stored_once(client, user, url, headers):
    reaction = {"kind": "eyes", "selected": True}
    client.put(f"{url}/reactions", json=reaction, headers=headers)

    response = client.put(f"{url}/reactions", json=reaction, headers=headers)

    assert response.json["reactions"] == [{"userId": user.id, "kind": "eyes"}]


def test_reaction_can_be_removed(client, url, headers):
    client.put(f"{url}/reactions", json={"kind": "eyes", "selected": True}, headers=headers)

    response = client.put(
        f"{url}/reactions", json={"kind": "eyes", "selected": False}, headers=headers
    )

    assert response.json["reactions"] == []
