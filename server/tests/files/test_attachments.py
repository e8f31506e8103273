from datetime import timedelta
from io import BytesIO

import pytest
import time_machine

from outgate.conversations.service import get_or_create_load_channel
from outgate.database import get_utc_now
from outgate.extensions import celery, db
from outgate.files.uploads import store_file
from outgate.transaction import roll_back_transaction
from tests.support.documents import build_pdf
from tests.support.factories import create_load, create_message, get_operator, save_record
from tests.support.jobs import run_pending_jobs


def run_cleanup_after(hour_count):
    with time_machine.travel(get_utc_now() + timedelta(hours=hour_count)):
        celery.tasks["files.delete_expired_uploads"]()
        run_pending_jobs()


def test_message_carries_its_files_in_upload_order(upload_file, socket, channel):
    file_ids = [upload_file().json["id"] for _ in range(3)]

    ack = socket.send_message(channel, "", fileIds=file_ids)

    assert ack["message"]["fileIds"] == file_ids


def test_resending_a_message_keeps_its_file(upload_file, socket, channel):
    fields = {"clientId": "retry", "fileIds": [upload_file().json["id"]]}
    first_ack = socket.send_message(channel, **fields)

    assert socket.send_message(channel, **fields) == first_ack


def test_pod_in_a_load_channel_is_listed_on_the_load(
    send_file, load, list_load_file_ids, teammate_headers
):
    load_channel = save_record(get_or_create_load_channel(load))

    file = send_file(load_channel, build_pdf().ljust(2 * 1024 * 1024))

    assert list_load_file_ids(teammate_headers) == [file["id"]]


def test_file_with_a_load_link_is_listed_on_the_load(
    send_file, channel, load, list_load_file_ids, headers
):
    file = send_file(channel, loadId=load.id)

    assert list_load_file_ids(headers) == [file["id"]]


def test_file_in_a_reply_follows_the_load_of_its_thread(send_file, channel, user, load):
    parent = create_message(channel, user, load_id=load.id)

    assert send_file(channel, parentId=str(parent.id))["loadId"] == load.id


def test_load_of_a_thread_overrides_the_load_of_its_channel(send_file, org, user, load):
    load_channel = save_record(get_or_create_load_channel(create_load(org)))
    parent = create_message(load_channel, user, load_id=load.id)

    assert send_file(load_channel, parentId=str(parent.id))["loadId"] == load.id


def test_upload_of_another_user_cannot_be_attached(upload_file, connect_socket, teammate, channel):
    file_ids = [upload_file().json["id"]]

    ack = connect_socket(teammate).send_message(channel, fileIds=file_ids)

    assert ack["error"]["code"] == "file_expired"


def test_file_cannot_be_attached_twice(send_file, socket, channel):
    file = send_file(channel)

    ack = socket.send_message(channel, fileIds=[file["id"]])

    assert ack["error"]["code"] == "file_already_attached"


@pytest.mark.parametrize(("hour_count", "is_kept"), [(23, True), (25, False)])
def test_unattached_upload_is_kept_for_a_day(upload_file, list_stored_paths, hour_count, is_kept):
    upload_file()

    run_cleanup_after(hour_count)

    assert bool(list_stored_paths()) == is_kept


@pytest.mark.parametrize(("hour_count", "is_kept"), [(23, True), (25, False)])
def test_data_of_an_uncommitted_upload_is_kept_for_a_day(
    user, list_stored_paths, hour_count, is_kept
):
    store_file(user, BytesIO(build_pdf()), client_id="1", name="POD.pdf")
    roll_back_transaction()

    run_cleanup_after(hour_count)

    assert bool(list_stored_paths()) == is_kept


def test_cleanup_keeps_a_file_whose_process_stopped_after_the_commit(
    user, channel, list_stored_paths
):
    file = store_file(user, BytesIO(build_pdf()), client_id="1", name="POD.pdf")
    db.session.commit()
    # Drops the after-commit callbacks.
    roll_back_transaction()
    create_message(channel, user, files=[file])

    run_cleanup_after(25)

    assert {path.name for path in list_stored_paths()} == {"original", "thumbnail"}


def test_cleanup_keeps_attached_files(client, send_file, get_file, channel):
    file = send_file(channel)

    run_cleanup_after(25)

    assert client.get(get_file(file)["url"]).status_code == 200


def test_attaching_a_cleaned_up_file_reports_that_it_expired(upload_file, socket, channel):
    file_ids = [upload_file().json["id"]]
    run_cleanup_after(25)

    ack = socket.send_message(channel, fileIds=file_ids)

    assert ack["error"]["code"] == "file_expired"


def test_cleaned_up_file_can_be_uploaded_with_the_same_client_id(client, upload_file, get_file):
    upload_file(clientId="retry")
    run_cleanup_after(25)

    file = upload_file(clientId="retry").json

    assert client.get(get_file(file)["url"]).data == build_pdf()


def test_deleting_a_message_removes_its_file_from_every_view(
    client, headers, send_file, get_file, channel, load, list_load_file_ids
):
    file = send_file(channel, loadId=load.id)

    message = client.delete(f"/messages/{file['messageId']}", headers=headers).json

    assert message["files"] == []
    assert get_file(file)["error"]["code"] == "not_found"
    assert list_load_file_ids(headers) == []
    assert client.get(f"/conversations/{channel.id}/files", headers=headers).json["items"] == []


@pytest.mark.parametrize("is_processed", [True, False])
def test_deleting_a_message_removes_its_file_from_the_disk(
    client, headers, send_file, channel, list_stored_paths, is_processed
):
    file = send_file(channel)
    if is_processed:
        run_pending_jobs()

    client.delete(f"/messages/{file['messageId']}", headers=headers)
    run_pending_jobs()

    assert list_stored_paths() == []


def test_operator_posts_a_generated_file(org, channel, load, list_load_file_ids, headers):
    operator = get_operator(org, "billing")
    file = store_file(operator, BytesIO(build_pdf()), client_id="INV-1", name="INV-1.pdf")

    create_message(channel, operator, files=[file], load_id=load.id)

    assert list_load_file_ids(headers) == [str(file.id)]
