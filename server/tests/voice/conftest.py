import pytest
from sqlalchemy import select

from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.messages.models import Message
from outgate.operators.models import OperatorDomain
from outgate.voice.recognition.interface import ResultKind
from tests.support.factories import create_dm, get_operator
from tests.support.voice import VoiceClient


@pytest.fixture
def start_voice(org, connect_socket, recognizers, time_machine):
    """Start or resume a session on a new socket. Time passes only through `time_machine`."""
    time_machine.move_to(get_utc_now(), tick=False)

    def start_session(user, conversation=None, session_id=None, **fields):
        conversation = conversation or create_dm(user, get_operator(org, OperatorDomain.COMMAND))
        client = VoiceClient(connect_socket(user), conversation, session_id)
        recognizer_count = len(recognizers)
        client.emit_event("voice:start", conversationId=str(conversation.id), **fields)
        if len(recognizers) > recognizer_count:
            client.recognizer = recognizers[-1]
            client.recognizer.emit_result(ResultKind.READY)
        return client

    return start_session


@pytest.fixture
def voice(start_voice, user):
    return start_voice(user)


@pytest.fixture
def list_transcripts(user):
    def list_bodies():
        statement = select(Message.body).where(
            Message.author_id == user.id, Message.body.startswith("Voice transcript")
        )
        return db.session.scalars(statement.order_by(Message.sequence)).all()

    return list_bodies
