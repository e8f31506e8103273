from dataclasses import replace
from threading import Event

import pytest
from flask import request, request_started
from werkzeug import Response

from outgate.accounts import sign_in
from outgate.extensions import db
from outgate.loads.models import Load
from tests.support.factories import build_bearer_headers
from tests.support.jobs import run_pending_jobs
from tests.support.mock_platform import build_load_record, build_user_record

VERIFY_PATH = "/v1/accounts/verify"


@pytest.fixture
def account(mock_platform):
    record = build_user_record()
    mock_platform.put_org(users=[record])
    return record


def post_login(client, account, **fields):
    body = {"email": account["email"], "password": account["password"]}
    return client.post("/auth/login", json=body | fields)


def test_login_returns_a_working_token(client, account):
    token = post_login(client, account).json["token"]

    response = client.get("/users", headers=build_bearer_headers(token))

    assert [user["id"] for user in response.json["items"]] == [account["id"]]


def test_login_ignores_letter_case_and_spaces_in_the_email(client, account):
    response = post_login(client, account, email=f" {account['email'].upper()}\u00a0")

    assert response.json["user"]["id"] == account["id"]


@pytest.mark.parametrize("fields", [{"password": "incorrect"}, {"email": "none@carrier.example"}])
def test_login_refuses_wrong_credentials(client, account, fields):
    response = post_login(client, account, **fields)

    assert (response.status_code, response.json["error"]["code"]) == (401, "invalid_credentials")


def test_login_refuses_an_inactive_account(client, mock_platform):
    account = build_user_record(active=False)
    mock_platform.put_org(users=[account])

    response = post_login(client, account)

    assert (response.status_code, response.json["error"]["code"]) == (403, "account_inactive")


def test_login_refuses_a_user_id_that_belongs_to_another_org(client, mock_platform, user):
    account = build_user_record(id=user.id)
    mock_platform.put_org(users=[account])

    assert post_login(client, account).status_code == 403


def test_first_login_of_an_unsynced_org_starts_its_import(client, mock_platform):
    account = build_user_record()
    with mock_platform.drop_webhooks():
        mock_platform.put_org(users=[account], loads=[build_load_record()])

    session = post_login(client, account).json
    run_pending_jobs()

    assert db.session.get(Load, (session["org"]["id"], "L1"))


def test_login_reports_a_stopped_platform(client, mock_platform, account):
    mock_platform.stop_serving()

    response = post_login(client, account)

    assert (response.status_code, response.json["error"]["code"]) == (503, "platform_unavailable")


def test_login_times_out_on_an_unresponsive_platform(client, mock_platform, account, monkeypatch):
    policy = replace(sign_in.INTERACTIVE_POLICY, read_timeout_seconds=0.05)
    monkeypatch.setattr(sign_in, "INTERACTIVE_POLICY", policy)
    login_finished = Event()

    def delay_response(environ, start_response):
        login_finished.wait()
        return mock_platform.app(environ, start_response)

    mock_platform.queue_responses(VERIFY_PATH, delay_response)

    response = post_login(client, account)
    login_finished.set()

    assert response.status_code == 503


def test_rejected_api_key_is_not_reported_as_a_wrong_password(client, mock_platform, account):
    mock_platform.queue_responses(VERIFY_PATH, Response(status=401))

    assert post_login(client, account).status_code == 503


def test_repeated_failures_limit_the_email(client, account):
    for _ in range(10):
        post_login(client, account, email=account["email"].upper(), password="incorrect")

    assert post_login(client, account).json["error"]["code"] == "rate_limited"


def test_repeated_failures_do_not_limit_another_user_at_the_address(client, account):
    unknown_account = build_user_record()
    for _ in range(11):
        post_login(client, unknown_account)

    assert post_login(client, account).status_code == 200


def test_forwarded_address_is_ignored_without_a_trusted_proxy(app, client):
    addresses = []

    def record_address(_sender):
        addresses.append(request.remote_addr)

    with request_started.connected_to(record_address, app):
        client.get("/health", headers={"X-Forwarded-For": "203.0.113.7"})

    assert addresses == ["127.0.0.1"]


def test_successful_logins_are_not_limited(client, account):
    assert {post_login(client, account).status_code for _ in range(12)} == {200}


@pytest.mark.parametrize("body", [{}, [], {"email": 1}, {"email": "a\x00", "password": "b"}])
def test_login_refuses_a_malformed_body(client, body):
    assert client.post("/auth/login", json=body).status_code == 422
