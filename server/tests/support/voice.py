"""A recognizer whose results a test supplies, and a client for one voice session."""

import threading
from base64 import b64encode
from uuid import uuid4

import pytest
from flask import current_app

from outgate.voice.recognition.interface import RecognitionResult, ResultKind
from outgate.voice.registry import stream_registry
from outgate.voice.vendors import THREAD_NAME
from tests.support.clients import isolate_session


class FakeRecognizer:
    def __init__(self, vocabulary, listener):
        self._listener = listener
        self.vocabulary = vocabulary
        self.vendors = []
        self.pcm = b""
        self.finished_utterance_count = 0
        self.is_load_expected = False
        self.is_closing = False
        self.has_exited = False

    def add_audio(self, pcm):
        self.pcm += pcm

    def add_vendors(self, names):
        self.vendors = names

    def set_load_expected(self, is_expected):
        self.is_load_expected = is_expected

    def finish_utterance(self):
        self.finished_utterance_count += 1

    def close(self):
        self.is_closing = True

    def emit_result(self, kind, text=""):
        self.has_exited = kind == ResultKind.CLOSED
        with isolate_session(current_app):
            self._listener(RecognitionResult(kind, text))


@pytest.fixture
def recognizers(app, mock_platform):
    """Needs `mock_platform`, because each session requests the vendor names."""
    created_recognizers = []

    def create_recognizer(vocabulary, listener):
        created_recognizers.append(FakeRecognizer(vocabulary, listener))
        return created_recognizers[-1]

    stream_registry.init_app(app, create_recognizer)
    yield created_recognizers
    wait_for_vendors()
    for recognizer in created_recognizers:
        if not recognizer.has_exited:
            recognizer.emit_result(ResultKind.CLOSED)
    stream_registry.init_app(app)


class VoiceClient:
    def __init__(self, socket, conversation, session_id=None):
        self.socket = socket
        self.conversation = conversation
        self.session_id = session_id or uuid4().hex
        self.recognizer = None

    def emit_event(self, event_name, **fields):
        self.socket.emit_event(event_name, {"sessionId": self.session_id} | fields)

    def send_audio(self, pcm):
        self.emit_event("voice:audio", pcmBase64=b64encode(pcm).decode())

    def end_session(self):
        self.emit_event("voice:end")
        self.recognizer.emit_result(ResultKind.CLOSED)

    def get_session(self):
        states = self.socket.list_payloads("voice:state")
        return [state for state in states if state["id"] == self.session_id][-1]

    def get_outcome(self):
        session = self.get_session()
        return session["state"], session["endReason"]

    def list_error_codes(self):
        return [payload["error"]["code"] for payload in self.socket.list_payloads("event:error")]


def send_heartbeats():
    with isolate_session(current_app):
        stream_registry.send_heartbeats()


def wait_for_vendors():
    for thread in threading.enumerate():
        if thread.name == THREAD_NAME:
            thread.join()
