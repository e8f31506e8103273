from datetime import timedelta

import time_machine

from outgate.database import get_utc_now
from tests.support.factories import build_auth_headers, build_bearer_headers


def advance_days(day_count):
    return time_machine.travel(get_utc_now() + timedelta(days=day_count))


def test_request_without_a_token_is_unauthorized(client):
    response = client.get("/users")

    assert response.status_code == 401
    assert response.json["error"]["code"] == "invalid_token"


def test_malformed_token_is_unauthorized(client):
    assert client.get("/users", headers=build_bearer_headers("abc")).status_code == 401


def test_token_expires_after_30_days(client, user):
    headers = build_auth_headers(user)

    with advance_days(31):
        response = client.get("/users", headers=headers)

    assert response.status_code == 401


def test_renewed_token_outlasts_the_original(client, user):
    headers = build_auth_headers(user)
    with advance_days(20):
        renewed_token = client.post("/auth/renew", headers=headers).json["token"]

    with advance_days(45):
        response = client.get("/users", headers=build_bearer_headers(renewed_token))

    assert response.status_code == 200


def test_sign_out_revokes_every_token_of_the_session(client, user):
    original_headers = build_auth_headers(user)
    renewed_token = client.post("/auth/renew", headers=original_headers).json["token"]

    client.post("/auth/logout", headers=build_bearer_headers(renewed_token))

    assert client.get("/users", headers=original_headers).status_code == 401


def test_sign_out_keeps_other_devices_signed_in(client, user):
    other_device_headers = build_auth_headers(user)

    client.post("/auth/logout", headers=build_auth_headers(user))

    assert client.get("/users", headers=other_device_headers).status_code == 200


def test_deactivation_ends_http_access(client, user):
    headers = build_auth_headers(user)

    user.active = False

    assert client.get("/users", headers=headers).status_code == 401
