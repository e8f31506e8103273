"""Each feature tests the threshold of its limits. These tests cover the cost of a refusal."""

from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image, ImageFile
from sqlalchemy import event

from outgate.extensions import db
from tests.support.documents import encode_image
from tests.support.factories import build_auth_headers


@pytest.fixture
def statements(app_context):
    recorded_statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        recorded_statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield recorded_statements
    event.remove(db.engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"body": "x" * 4001}, "body_too_long"),
        ({"fileIds": [uuid4().hex for _ in range(11)]}, "invalid_request"),
    ],
)
def test_oversized_message_is_refused_without_a_query(
    connect_socket, user, statements, fields, expected_code
):
    socket = connect_socket(user)
    payload = {"clientId": "1", "conversationId": uuid4().hex, "body": "Empty is in"}
    statements.clear()

    socket.emit_event("message:send", payload | fields)

    assert (socket.list_error_codes(), statements) == ([expected_code], [])


def test_long_search_query_is_refused_after_authentication_alone(client, user, statements):
    headers = build_auth_headers(user)
    statements.clear()

    response = client.get("/search", query_string={"q": "x" * 201}, headers=headers)

    assert (response.json["error"]["code"], len(statements)) == ("search_query_too_long", 1)


@pytest.mark.parametrize(
    ("path", "content_type", "expected_code"),
    [
        ("/conversations", "application/json", "request_too_large"),
        ("/files", "multipart/form-data; boundary=x", "file_too_large"),
    ],
)
def test_oversized_body_is_refused_unread(client, user, path, content_type, expected_code):
    stream = BytesIO(bytes(30_000_000))

    response = client.post(
        path, input_stream=stream, content_type=content_type, headers=build_auth_headers(user)
    )

    assert (response.json["error"]["code"], stream.tell()) == (expected_code, 0)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_oversized_image_is_refused_without_decoding(client, user, monkeypatch):
    content = encode_image(Image.new("1", (10_000, 10_001)), "PNG")
    monkeypatch.setattr(ImageFile.ImageFile, "load", lambda _image: pytest.fail("Decoded"))
    data = {"file": (BytesIO(content), "scan.png"), "clientId": "1"}

    response = client.post("/files", data=data, headers=build_auth_headers(user))

    assert response.json["error"]["code"] == "image_too_large"
