"""Clients whose requests get their own database session, as they do in production."""

from contextlib import contextmanager
from uuid import uuid4

from flask.testing import FlaskClient

from outgate.extensions import db, socketio


@contextmanager
def isolate_session(app):
    db.session.commit()
    with app.app_context():
        yield
    db.session.expire_all()


class IsolatedHttpClient(FlaskClient):
    def open(self, *args, **kwargs):
        with isolate_session(self.application):
            return super().open(*args, **kwargs)


class SocketClient:
    def __init__(self, app, auth):
        self._app = app
        self._events = []
        with isolate_session(app):
            self._client = socketio.test_client(app, auth=auth)

    @property
    def is_connected(self):
        return self._client.is_connected()

    def close_connection(self):
        if self.is_connected:
            self._client.disconnect()

    def emit_event(self, event_name, *arguments):
        with isolate_session(self._app):
            self._client.emit(event_name, *arguments)

    def list_event_names(self):
        return [event["name"] for event in self._collect_events()]

    def list_payloads(self, event_name):
        return [event["args"][0] for event in self._collect_events() if event["name"] == event_name]

    def list_error_codes(self):
        payloads = [event["args"][0] for event in self._collect_events()]
        return [payload["error"]["code"] for payload in payloads if "error" in payload]

    def send_message(self, conversation, body="Empty is in", **fields):
        """Emit `message:send`, or `thread:reply` if `parentId` is given, and return the ack."""
        payload = {"clientId": uuid4().hex, "conversationId": str(conversation.id), "body": body}
        self.emit_event(
            "thread:reply" if "parentId" in fields else "message:send", payload | fields
        )
        return self.list_payloads("message:ack")[-1]

    def _collect_events(self):
        self._events += self._client.get_received()
        return self._events
