import pytest

from tests.support.documents import build_pdf
from tests.support.jobs import run_pending_jobs


@pytest.fixture
def set_file_load(client, headers):
    def put_load(file, load_id, request_headers=headers):
        url = f"/files/{file['id']}/load"
        return client.put(url, json={"loadId": load_id}, headers=request_headers)

    return put_load


@pytest.fixture
def share_file(client, headers):
    def post_share(file, request_headers=headers):
        return client.post(f"/files/{file['id']}/share", headers=request_headers)

    return post_share


@pytest.fixture
def private_file(send_file, private_channel, load):
    return send_file(private_channel, loadId=load.id)


def test_linked_file_is_listed_on_the_load(
    send_file, set_file_load, channel, load, list_load_file_ids, headers
):
    file = send_file(channel)

    set_file_load(file, load.id)

    assert list_load_file_ids(headers) == [file["id"]]


def test_suggestion_can_be_dismissed(send_file, set_file_load, channel, load):
    file = send_file(channel, build_pdf(load.container))
    run_pending_jobs()

    changed_file = set_file_load(file, None).json

    assert (changed_file["loadId"], changed_file["suggestedLoadId"]) == (None, None)


def test_file_cannot_be_linked_to_an_unknown_load(send_file, set_file_load, channel):
    assert set_file_load(send_file(channel), "unknown").json["error"]["code"] == "unknown_link"


def test_file_cannot_leave_the_load_of_its_message(private_file, set_file_load):
    assert set_file_load(private_file, None).status_code == 422


def test_non_member_cannot_link_a_private_file(
    send_file, set_file_load, private_channel, load, teammate_headers
):
    assert set_file_load(send_file(private_channel), load.id, teammate_headers).status_code == 404


def test_changed_kind_is_published_with_the_message(client, headers, send_file, socket, channel):
    file = send_file(channel, name="scan.pdf")

    client.put(f"/files/{file['id']}/kind", json={"kind": "pod"}, headers=headers)

    assert socket.list_payloads("message:update")[0]["files"][0]["kind"] == "pod"


def test_private_file_is_listed_on_its_load_for_members_only(
    private_file, list_load_file_ids, headers, teammate_headers
):
    assert list_load_file_ids(headers) == [private_file["id"]]
    assert list_load_file_ids(teammate_headers) == []


def test_shared_file_is_listed_once_for_everyone(
    private_file, share_file, list_load_file_ids, headers, teammate_headers
):
    message = share_file(private_file).json

    assert list_load_file_ids(teammate_headers) == message["fileIds"]
    assert list_load_file_ids(headers) == message["fileIds"]


def test_sharing_twice_posts_one_message(private_file, share_file):
    assert share_file(private_file).json["id"] == share_file(private_file).json["id"]


def test_sharing_is_offered_until_the_file_is_shared(private_file, share_file, get_file):
    assert get_file(private_file)["canShare"]

    share_file(private_file)

    assert not get_file(private_file)["canShare"]


def test_shared_copy_outlives_the_original(client, headers, private_file, share_file, get_file):
    [copy] = share_file(private_file).json["files"]

    client.delete(f"/messages/{private_file['messageId']}", headers=headers)
    run_pending_jobs()

    assert client.get(get_file(copy)["url"]).data == build_pdf()


def test_non_member_cannot_share_a_private_file(private_file, share_file, teammate_headers):
    assert share_file(private_file, teammate_headers).status_code == 404


def test_file_without_a_load_cannot_be_shared(send_file, private_channel, share_file):
    assert share_file(send_file(private_channel)).status_code == 422
