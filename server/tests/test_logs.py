import json
import logging

import pytest
from sqlalchemy import text

from outgate.extensions import db
from outgate.logs import RedactingFormatter
from outgate.messages import events
from outgate.messages.schemas import MessageSchema
from tests.support.factories import build_auth_headers, create_channel
from tests.support.jobs import run_pending_jobs

PRIVATE_TEXT = "confidential"


@pytest.fixture
def read_logs(caplog, monkeypatch):
    caplog.set_level(logging.INFO, "outgate")
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_under_the_id_in_its_response(client, read_logs):
    response = client.get("/health")

    [entry] = read_logs()
    assert (entry["route"], entry["request_id"]) == ("/health", response.headers["X-Request-ID"])


def test_job_is_logged_under_the_id_of_its_socket_event(connect_socket, user, read_logs):
    socket, channel = connect_socket(user), create_channel(user)

    for _ in range(2):
        socket.send_message(channel)
    run_pending_jobs()

    first_event, second_event, first_job, second_job = (item["request_id"] for item in read_logs())
    assert first_job == first_event != second_event == second_job


def test_search_query_is_not_logged(client, user, read_logs):
    client.get("/search", query_string={"q": PRIVATE_TEXT}, headers=build_auth_headers(user))

    [entry] = read_logs()
    assert PRIVATE_TEXT not in str(entry)


def test_query_string_in_a_library_message_is_redacted(read_logs):
    logging.getLogger("gunicorn.error").error("Error handling %s", "/files/1/content?token=abc")

    assert read_logs()[0]["message"] == "Error handling /files/1/content?[redacted]"


@pytest.mark.parametrize(
    "raise_with_text",
    [
        int,
        MessageSchema.model_validate,
        lambda body: db.session.execute(text("SELECT CAST(:body AS integer)"), {"body": body}),
    ],
    ids=["python", "pydantic", "postgresql"],
)
def test_exception_is_logged_without_message_text(
    connect_socket, user, read_logs, monkeypatch, raise_with_text
):
    monkeypatch.setattr(
        events, "send_new_message", lambda _user, request, _parent: raise_with_text(request.body)
    )

    connect_socket(user).send_message(create_channel(user), PRIVATE_TEXT)

    assert "in handle_event" in read_logs()[0]["exception"]
    assert PRIVATE_TEXT not in str(read_logs())
