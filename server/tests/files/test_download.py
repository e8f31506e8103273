import unicodedata
from datetime import timedelta

import pytest
import time_machine
from werkzeug.http import parse_options_header

from outgate.database import get_utc_now
from tests.support.documents import build_pdf
from tests.support.factories import (
    build_auth_headers,
    create_channel,
    create_message,
    create_org,
    create_user,
)
from tests.support.jobs import run_pending_jobs


def test_signed_url_serves_the_original_without_a_bearer_token(client, upload_file, get_file):
    response = client.get(get_file(upload_file().json)["url"])

    assert (response.mimetype, response.data) == ("application/pdf", build_pdf())


def test_download_supports_a_byte_range(client, upload_file, get_file):
    response = client.get(get_file(upload_file().json)["url"], headers={"Range": "bytes=1-3"})

    assert response.data == b"PDF"


def test_download_forbids_http_caching(client, upload_file, get_file):
    response = client.get(get_file(upload_file().json)["url"])

    assert response.headers["Cache-Control"] == "no-store"


def test_file_names_its_conversation_and_thread(send_file, get_file, channel, user):
    parent = create_message(channel, user)

    detail = get_file(send_file(channel, parentId=str(parent.id)))

    assert (detail["conversationId"], detail["parentId"]) == (str(channel.id), str(parent.id))


@pytest.mark.parametrize("unicode_form", ["NFC", "NFD"])
def test_name_survives_upload_list_and_download(
    client, headers, send_file, get_file, channel, unicode_form
):
    name = "Peña 提单 4471.pdf"
    file = send_file(channel, name=unicodedata.normalize(unicode_form, name))

    page = client.get(f"/conversations/{channel.id}/files", headers=headers).json
    disposition = client.get(get_file(file)["url"]).headers["Content-Disposition"]

    assert page["items"][0]["name"] == name
    assert parse_options_header(disposition)[1]["filename"] == name


def test_name_is_read_as_the_phone_encodes_it(client, headers):
    preamble = (
        '--boundary\r\nContent-Disposition: form-data; name="clientId"\r\n\r\n1\r\n'
        '--boundary\r\nContent-Disposition: form-data; name="file"; '
        'filename="Peña 提单 %22final%22; 100%.pdf"\r\n\r\n'
    )
    body = preamble.encode() + build_pdf() + b"\r\n--boundary--\r\n"

    response = client.post(
        "/files", data=body, content_type="multipart/form-data; boundary=boundary", headers=headers
    )

    assert response.json["name"] == 'Peña 提单 "final"; 100%.pdf'


def test_unattached_file_is_hidden_from_teammates(client, upload_file, teammate_headers):
    file = upload_file().json

    assert client.get(f"/files/{file['id']}", headers=teammate_headers).status_code == 404


def test_public_file_is_hidden_from_other_orgs(client, send_file, channel):
    file = send_file(channel)
    other_org_headers = build_auth_headers(create_user(create_org()))

    assert client.get(f"/files/{file['id']}", headers=other_org_headers).status_code == 404


def test_url_expires(client, upload_file, get_file):
    detail = get_file(upload_file().json)

    with time_machine.travel(get_utc_now() + timedelta(seconds=detail["expiresInSeconds"] + 2)):
        response = client.get(detail["url"])

    assert response.json["error"]["code"] == "file_url_expired"


def test_url_is_valid_for_one_file(client, upload_file, get_file):
    file, other_file = upload_file().json, upload_file().json

    response = client.get(get_file(file)["url"].replace(file["id"], other_file["id"]))

    assert response.status_code == 403


def test_url_ends_when_its_user_leaves_the_conversation(
    client, send_file, user, teammate, teammate_headers
):
    channel = create_channel(user, [teammate], visibility="private")
    url = client.get(f"/files/{send_file(channel)['id']}", headers=teammate_headers).json["url"]

    client.delete(f"/conversations/{channel.id}/members/{teammate.id}", headers=teammate_headers)

    assert client.get(url).status_code == 404


def test_url_ends_when_its_user_is_deactivated(client, upload_file, get_file, user):
    url = get_file(upload_file().json)["url"]

    user.active = False

    assert client.get(url).status_code == 403


def test_thumbnail_token_does_not_open_the_original(client, headers, upload_file):
    template = client.get("/files/thumbnail-access", headers=headers).json["urlTemplate"]
    url = template.replace("{fileId}", upload_file().json["id"])

    assert client.get(url.replace("=thumbnail", "=original")).status_code == 403


def test_private_thumbnail_is_hidden_from_non_members(
    send_file, private_channel, download_thumbnail, teammate_headers
):
    file = send_file(private_channel)
    run_pending_jobs()

    assert download_thumbnail(file, teammate_headers).status_code == 404
