import pytest

from tests.support.factories import build_auth_headers, create_message


@pytest.fixture
def get_json(client, user):
    return lambda url: client.get(url, headers=build_auth_headers(user)).json


@pytest.fixture
def messages(channel, user):
    return [create_message(channel, user, body) for body in "abcde"]


def join_bodies(page):
    return "".join(item["body"] for item in page["items"])


def test_pages_run_from_newest_to_oldest(get_json, channel, messages):
    url = f"/conversations/{channel.id}/messages?limit=3"

    first_page = get_json(url)
    last_page = get_json(f"{url}&cursor={first_page['nextCursor']}")

    assert (join_bodies(first_page), join_bodies(last_page)) == ("edc", "ba")
    assert last_page["nextCursor"] is None


def test_newer_direction_continues_after_the_cursor(get_json, channel, messages):
    url = f"/conversations/{channel.id}/messages?direction=newer&cursor={messages[1].sequence}"

    assert join_bodies(get_json(url)) == "cde"


def test_reply_is_listed_only_in_its_thread(get_json, channel, user):
    parent = create_message(channel, user, "parent")
    create_message(channel, user, "reply", parent_id=parent.id)

    assert join_bodies(get_json(f"/conversations/{channel.id}/messages")) == "parent"
    assert join_bodies(get_json(f"/messages/{parent.id}/replies")) == "reply"


def test_change_pages_leave_no_gap(get_json, channel, messages):
    url = f"/conversations/{channel.id}/changes?limit=3&afterRevision="

    first_page = get_json(f"{url}0")
    last_page = get_json(f"{url}{first_page['revision']}")

    assert (join_bodies(first_page), first_page["hasMore"]) == ("abc", True)
    assert (join_bodies(last_page), last_page["hasMore"]) == ("de", False)


def test_changes_include_an_edit_of_an_old_message(client, get_json, channel, user, messages):
    revision = get_json(f"/conversations/{channel.id}/messages")["revision"]
    client.patch(
        f"/messages/{messages[0].id}", json={"body": "A"}, headers=build_auth_headers(user)
    )

    changes = get_json(f"/conversations/{channel.id}/changes?afterRevision={revision}")

    assert join_bodies(changes) == "A"
