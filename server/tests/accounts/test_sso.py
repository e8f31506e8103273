import hashlib
import secrets
from urllib.parse import parse_qsl

import pytest
import requests
import time_machine
from flask import jsonify
from joserfc.jwk import RSAKey

from outgate.accounts.sso_codes import CODE_LIFETIME
from outgate.database import get_utc_now
from tests.support.mock_platform import build_user_record

CODE_VERIFIER = secrets.token_hex()
START_PATH = f"/auth/sso/start?codeChallenge={hashlib.sha256(CODE_VERIFIER.encode()).hexdigest()}"


@pytest.fixture
def account(mock_platform, org):
    record = build_user_record()
    mock_platform.put_org(org.id, users=[record])
    return record


def parse_app_redirect(response, expected_uri="outgate://auth/sso"):
    uri, _, query = response.headers["Location"].partition("?")
    assert uri == expected_uri
    return dict(parse_qsl(query))


def submit_provider_form(browser, start_url, form):
    """Return the callback URL to which the provider redirects."""
    sign_in_page = browser.get(start_url)
    return browser.post(sign_in_page.url, data=form, allow_redirects=False).headers["Location"]


def run_flow(mock_platform, form):
    """Return the parameters that the app receives."""
    with requests.Session() as browser:
        callback_url = submit_provider_form(browser, mock_platform.api_url + START_PATH, form)
        return parse_app_redirect(browser.get(callback_url, allow_redirects=False))


def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    return client.post("/auth/sso/exchange", json={"code": code, "codeVerifier": code_verifier})


def test_flow_signs_in_the_account_with_the_verified_email(client, mock_platform, account):
    code = run_flow(mock_platform, account)["code"]

    assert exchange_code(client, code).json["user"]["id"] == account["id"]


def test_redirect_carries_only_the_code(mock_platform, account):
    assert list(run_flow(mock_platform, account)) == ["code"]


def test_code_is_single_use(client, mock_platform, account):
    code = run_flow(mock_platform, account)["code"]
    exchange_code(client, code)

    assert exchange_code(client, code).status_code == 401


def test_code_requires_the_verifier_that_started_the_flow(client, mock_platform, account):
    code = run_flow(mock_platform, account)["code"]

    assert exchange_code(client, code, secrets.token_hex()).status_code == 401


def test_code_expires(client, mock_platform, account):
    code = run_flow(mock_platform, account)["code"]

    with time_machine.travel(get_utc_now() + CODE_LIFETIME):
        assert exchange_code(client, code).status_code == 401


def test_code_is_refused_after_deactivation(client, mock_platform, org, account):
    code = run_flow(mock_platform, account)["code"]
    mock_platform.put_user(org.id, account["id"], active=False)

    assert exchange_code(client, code).json["error"]["code"] == "account_inactive"


def test_unverified_email_is_refused(mock_platform, org, account):
    mock_platform.put_user(org.id, account["id"], emailVerified=False)

    assert run_flow(mock_platform, account) == {"error": "sso_email_unverified"}


def test_inactive_account_is_refused(mock_platform, org, account):
    mock_platform.put_user(org.id, account["id"], active=False)

    assert run_flow(mock_platform, account) == {"error": "account_inactive"}


def test_email_without_a_platform_account_is_refused(mock_platform, account):
    mock_platform.queue_responses("/v1/accounts/lookup", jsonify(account=None))

    assert run_flow(mock_platform, account) == {"error": "sso_account_not_found"}


def test_id_token_signed_with_another_key_is_refused(mock_platform, account):
    key_id = mock_platform.client.get("/oidc/jwks").json["keys"][0]["kid"]
    other_key = RSAKey.generate_key().as_dict(private=False, kid=key_id)
    mock_platform.queue_responses("/oidc/jwks", jsonify(keys=[other_key]))

    assert run_flow(mock_platform, account) == {"error": "sso_failed"}


def test_cancelling_at_the_provider_returns_to_the_app(mock_platform):
    assert run_flow(mock_platform, {"cancel": ""}) == {"error": "sso_cancelled"}


def test_callback_is_refused_in_another_browser(mock_platform, account):
    with requests.Session() as browser:
        callback_url = submit_provider_form(browser, mock_platform.api_url + START_PATH, account)

    response = requests.get(callback_url, allow_redirects=False)

    assert parse_app_redirect(response) == {"error": "sso_failed"}


def test_callback_with_an_unsigned_state_does_not_redirect(client):
    assert client.get("/auth/sso/callback?code=1&state=unsigned").status_code == 422


def test_flow_returns_to_a_listed_redirect_uri(mock_platform, account, settings, monkeypatch):
    monkeypatch.setattr(settings, "sso_redirect_uris", ["outgate://listed"])
    start_url = f"{mock_platform.api_url}{START_PATH}&redirectUri=outgate://listed"

    with requests.Session() as browser:
        callback_url = submit_provider_form(browser, start_url, account)
        response = browser.get(callback_url, allow_redirects=False)

    assert "code" in parse_app_redirect(response, "outgate://listed")


def test_unlisted_redirect_uri_is_refused(client):
    assert client.get(f"{START_PATH}&redirectUri=outgate://auth/sso/other").status_code == 422


def test_stopped_provider_is_reported_to_the_app(client, mock_platform):
    mock_platform.stop_serving()

    assert parse_app_redirect(client.get(START_PATH)) == {"error": "sso_failed"}


def test_server_without_sso_settings_reports_that_to_the_app(client):
    assert parse_app_redirect(client.get(START_PATH)) == {"error": "sso_not_configured"}
