"""A real SMTP server on a loopback port."""

import socket
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller


class MailSink:
    def __init__(self):
        # Parsed `EmailMessage` instances, oldest first.
        self.messages = []
        self.is_rejecting = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802  # aiosmtpd's hook name.
        if self.is_rejecting:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


@pytest.fixture
def mail_sink(app_context, settings, monkeypatch):
    sink = MailSink()
    controller = Controller(sink, hostname="127.0.0.1", port=find_free_port(), ready_timeout=60)
    controller.start()
    monkeypatch.setattr(settings, "mail_server", controller.hostname)
    monkeypatch.setattr(settings, "mail_port", controller.port)
    yield sink
    controller.stop()
