import pytest


@pytest.fixture
def list_file_ids(client, headers, channel):
    """Return the ids of the channel's files, requesting one file a page."""

    def request_all_pages():
        url = f"/conversations/{channel.id}/files?limit=1"
        pages = [client.get(url, headers=headers).json]
        while cursor := pages[-1]["nextCursor"]:
            pages.append(client.get(f"{url}&cursor={cursor}", headers=headers).json)
        return [file["id"] for page in pages for file in page["items"]]

    return request_all_pages


def test_conversation_files_are_paged_newest_first(send_file, channel, list_file_ids):
    file_ids = [send_file(channel)["id"] for _ in range(5)]

    assert list_file_ids() == file_ids[::-1]


def test_page_can_end_inside_a_message(upload_file, socket, channel, list_file_ids):
    file_ids = [upload_file().json["id"] for _ in range(3)]
    socket.send_message(channel, fileIds=file_ids)

    assert sorted(list_file_ids()) == sorted(file_ids)


def test_deleted_messages_do_not_hide_older_files(
    client, headers, send_file, channel, list_file_ids
):
    kept_file = send_file(channel)
    for _ in range(3):
        client.delete(f"/messages/{send_file(channel)['messageId']}", headers=headers)

    assert list_file_ids() == [kept_file["id"]]


def test_private_conversation_files_are_hidden(client, teammate_headers, private_channel):
    response = client.get(f"/conversations/{private_channel.id}/files", headers=teammate_headers)

    assert response.status_code == 404
