import json

import pytest
from pydantic import ValidationError

from outgate.config import DatabaseSettings, Settings, load_settings
from outgate.openapi import OUTPUT_PATH, render_document
from tests.support.factories import build_auth_headers


@pytest.mark.parametrize("name", ["secret_key", "platform_api_key", "platform_webhook_secret"])
def test_settings_require_each_secret(settings, monkeypatch, name):
    monkeypatch.delenv(name.upper(), raising=False)

    with pytest.raises(ValidationError, match=name):
        Settings(**settings.model_dump(exclude={name}))


def test_missing_setting_stops_the_server_with_its_name(monkeypatch, capsys):
    monkeypatch.setenv("DATABASE_URL", "")

    with pytest.raises(SystemExit):
        load_settings(DatabaseSettings)

    assert capsys.readouterr().err == "Outgate cannot start:\n  DATABASE_URL is not set\n"


def test_health_answers_without_a_token(client):
    assert client.get("/health").status_code == 200


def test_api_response_forbids_caching(client, user):
    response = client.get("/conversations", headers=build_auth_headers(user))

    assert response.headers["Cache-Control"] == "no-store"


def test_unknown_path_uses_the_error_format(client):
    assert client.get("/unknown").json["error"]["code"] == "not_found"


def test_validation_error_names_the_field(client, user):
    response = client.get("/users?limit=0", headers=build_auth_headers(user))

    assert response.status_code == 422
    assert "limit" in response.json["error"]["message"]


def test_oversized_request_is_refused(client, user):
    body = {"kind": "channel", "name": "x" * 2_000_000}

    response = client.post("/conversations", json=body, headers=build_auth_headers(user))

    assert response.json["error"]["code"] == "request_too_large"


def test_committed_openapi_document_is_current():
    assert OUTPUT_PATH.read_text() == render_document()


def test_every_object_schema_has_properties():
    # APIFlask writes an empty object for a model whose schema it fails to generate.
    schemas = json.loads(render_document())["components"]["schemas"]

    assert [name for name, schema in schemas.items() if set(schema) == {"title", "type"}] == []
