from io import BytesIO
from uuid import uuid4

import pytest

from tests.support.documents import build_pdf
from tests.support.factories import build_auth_headers, create_channel, create_load, create_user


@pytest.fixture(autouse=True)
def list_stored_paths(settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "file_directory", tmp_path)
    return lambda: [path for path in tmp_path.rglob("*") if path.is_file()]


@pytest.fixture
def headers(user):
    return build_auth_headers(user)


@pytest.fixture
def teammate(org):
    return create_user(org)


@pytest.fixture
def teammate_headers(teammate):
    return build_auth_headers(teammate)


@pytest.fixture
def load(org):
    return create_load(org, container="MSKU1234567")


@pytest.fixture
def channel(user):
    return create_channel(user)


@pytest.fixture
def private_channel(user):
    return create_channel(user, visibility="private")


@pytest.fixture
def socket(connect_socket, user):
    return connect_socket(user)


@pytest.fixture
def upload_file(client, headers):
    def post_multipart(content=None, name="POD.pdf", **fields):
        stream = BytesIO(build_pdf() if content is None else content)
        data = {"file": (stream, name), "clientId": uuid4().hex} | fields
        return client.post("/files", data=data, headers=headers)

    return post_multipart


@pytest.fixture
def send_file(upload_file, socket):
    """Upload a file, send it in a message, and return its record."""

    def upload_and_send(conversation, content=None, name="POD.pdf", **message_fields):
        file_ids = [upload_file(content, name).json["id"]]
        ack = socket.send_message(conversation, "", fileIds=file_ids, **message_fields)
        return ack["message"]["files"][0]

    return upload_and_send


@pytest.fixture
def get_file(client, headers):
    return lambda file: client.get(f"/files/{file['id']}", headers=headers).json


@pytest.fixture
def list_load_file_ids(client, load):
    def request_load(request_headers):
        files = client.get(f"/loads/{load.id}", headers=request_headers).json["files"]
        return [file["id"] for file in files]

    return request_load


@pytest.fixture
def download_thumbnail(client, headers):
    def request_thumbnail(file, request_headers=headers):
        access = client.get("/files/thumbnail-access", headers=request_headers).json
        return client.get(access["urlTemplate"].replace("{fileId}", file["id"]))

    return request_thumbnail
