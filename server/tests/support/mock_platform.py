"""Runs the mock platform and the API on loopback ports, so that they call each other over HTTP."""

import secrets
from contextlib import contextmanager
from threading import Thread
from uuid import uuid4

import pytest
from pydantic import SecretStr
from werkzeug import Response
from werkzeug.serving import make_server

from dev.mock_platform.app import create_mock_app
from dev.mock_platform.config import MockSettings
from outgate.accounts.sso import configure_sso
from outgate.extensions import db


class LoopbackServer:
    """Serves `app`, except where a test has queued responses for a path."""

    def __init__(self):
        self.app = None
        self.queued_responses = {}
        self._server = make_server("127.0.0.1", 0, self._handle_request, threaded=True)
        self.url = f"http://127.0.0.1:{self._server.port}"

    def __enter__(self):
        Thread(target=self._server.serve_forever, args=[0.01], daemon=True).start()
        return self

    def __exit__(self, *_exception):
        self.stop_serving()

    def stop_serving(self):
        self._server.shutdown()
        self._server.server_close()

    def _handle_request(self, environ, start_response):
        responses = self.queued_responses.get(environ["PATH_INFO"])
        return (responses.pop(0) if responses else self.app)(environ, start_response)


class MockPlatformServer:
    def __init__(self, platform_server, api_server):
        self.app = platform_server.app
        self.client = self.app.test_client()
        self.url = platform_server.url
        self.api_url = api_server.url
        self._platform_server = platform_server
        self._api_server = api_server

    def put_org(self, org_id=None, **fields):
        """Create or replace an org and return its id."""
        org_id = org_id or uuid4().hex
        self.put_json(f"/dev/orgs/{org_id}", {"name": "Baymark Drayage"} | fields)
        return org_id

    def put_load(self, org_id, load_id, **fields):
        self.put_json(f"/dev/orgs/{org_id}/loads/{load_id}", fields)

    def put_user(self, org_id, user_id, **fields):
        self.put_json(f"/dev/orgs/{org_id}/users/{user_id}", fields)

    def put_json(self, path, body):
        db.session.commit()
        response = self.client.put(path, json=body)
        db.session.expire_all()
        assert response.status_code < 300, response.text

    def queue_responses(self, path, *responses):
        """Answer the next requests for `path` with these WSGI responses."""
        self._platform_server.queued_responses[path] = list(responses)

    def stop_serving(self):
        self._platform_server.stop_serving()

    @contextmanager
    def drop_webhooks(self):
        """Changes made in this block reach the server only through a sync."""
        with pytest.MonkeyPatch.context() as monkeypatch:
            monkeypatch.setattr(self._api_server, "app", Response(status=503))
            yield


@pytest.fixture
def mock_platform(app, app_context, settings, monkeypatch):
    with LoopbackServer() as platform_server, LoopbackServer() as api_server:
        mock_settings = MockSettings(
            platform_url=platform_server.url,
            public_url=api_server.url,
            platform_api_key=settings.platform_api_key.get_secret_value(),
            platform_webhook_secret=settings.platform_webhook_secret.get_secret_value(),
            oidc_client_id="outgate",
            oidc_client_secret=secrets.token_hex(),
            mock_platform_state_file=None,
        )
        overrides = {
            "platform_url": platform_server.url,
            "public_url": api_server.url,
            "oidc_issuer": f"{platform_server.url}/oidc",
            "oidc_client_id": mock_settings.oidc_client_id,
            "oidc_client_secret": SecretStr(mock_settings.oidc_client_secret),
        }
        for name, value in overrides.items():
            monkeypatch.setattr(settings, name, value)
        monkeypatch.setattr(app, "extensions", dict(app.extensions))
        configure_sso(app, settings)
        platform_server.app, api_server.app = create_mock_app(mock_settings), app
        yield MockPlatformServer(platform_server, api_server)


def build_user_record(**fields):
    user_id = uuid4().hex
    defaults = {
        "id": user_id,
        "email": f"{user_id}@carrier.example",
        "password": secrets.token_urlsafe(),
        "displayName": "Maria Chen",
        "role": "dispatcher",
        "active": True,
    }
    return defaults | fields


def build_load_record(**fields):
    defaults = {
        "id": "L1",
        "reference": "DR-1001",
        "container": "MSKU1234567",
        "lane": "Newark-Port",
        "customerId": "C9",
        "status": "moving",
        "atRisk": False,
        "eta": "2025-03-01T14:00:00Z",
        "updatedAt": "2025-02-28T09:12:00Z",
    }
    return defaults | fields
