"""The stored state of voice sessions. Except for a heartbeat, a change locks the conversation."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update

from outgate.conversations.access import Identity, get_readable_conversation, lock_conversation
from outgate.conversations.audience import list_member_user_ids
from outgate.conversations.models import ConversationKind
from outgate.database import get_utc_now
from outgate.errors import ErrorCode, InvalidRequestError, NotFoundError
from outgate.extensions import db
from outgate.messages.schemas import MessageSendRequest
from outgate.messages.send import send_user_message
from outgate.operators.directory import list_enabled_operators
from outgate.operators.models import OperatorDomain
from outgate.realtime.connections import Connection
from outgate.realtime.publish import get_user_room, publish_event
from outgate.voice.models import VoiceEndReason, VoiceSession, VoiceState
from outgate.voice.schemas import VoiceSessionSchema, VoiceStartRequest
from outgate.voice.transcript import append_entry, find_active_session
from outgate.voice.transcript_messages import save_transcript

HEARTBEAT_INTERVAL = timedelta(seconds=1)
# The last heartbeat precedes a drop by up to one interval.
RESUME_TIMEOUT = timedelta(seconds=10) + HEARTBEAT_INTERVAL
MAX_SESSION_DURATION = timedelta(minutes=30)
FAILURE_REASONS = {VoiceEndReason.CONNECTION_LOST, VoiceEndReason.RECOGNIZER_FAILED}


def open_session(connection: Connection, request: VoiceStartRequest) -> VoiceSession:
    """Start or resume a session on this socket. A session that cannot resume is returned ended."""
    _lock_command_dm(connection.user, request.conversation_id)
    session = db.session.get(VoiceSession, (connection.user.id, request.session_id))
    if active_session := find_active_session(request.conversation_id):
        if _has_timed_out(active_session):
            end_session(active_session, VoiceEndReason.CONNECTION_LOST)
        elif session is None:
            end_session(active_session, VoiceEndReason.REPLACED)

    session = session or VoiceSession(
        user_id=connection.user.id, id=request.session_id, conversation_id=request.conversation_id
    )
    if not session.ended_at and session.socket_id != connection.socket_id:
        session.state = VoiceState.CONNECTING
        session.socket_id = connection.socket_id
        session.last_activity_at = get_utc_now()
        db.session.add(session)
        db.session.flush()
    _publish_state(session)
    return session


def lock_session(user_id: str, session_id: str) -> VoiceSession:
    session = db.session.get(VoiceSession, (user_id, session_id))
    if session is None:
        raise NotFoundError(f"session_id={session_id} was not found")
    lock_conversation(session.conversation_id)
    db.session.refresh(session)
    return session


def set_muted(connection: Connection, session: VoiceSession, is_muted: bool) -> None:
    if not session.ended_at and session.socket_id == connection.socket_id:
        session.state = VoiceState.MUTED if is_muted else VoiceState.LIVE
        _publish_state(session)


def post_utterance(user: Identity, session: VoiceSession, text: str) -> None:
    """Send the text as the user's message, which the command operator answers like typed text."""
    request = MessageSendRequest(
        client_id=uuid4().hex, conversation_id=session.conversation_id, body=text
    )
    entry = append_entry(session, send_user_message(user, request))
    if session.ended_at:
        # A new session or a timeout ended this one while its recognizer was still decoding.
        save_transcript(session, [entry])


def record_heartbeat(
    connection: Connection, session_id: str, last_activity_at: datetime
) -> VoiceSession | None:
    """Return None if the session has ended or has resumed on another socket."""
    return db.session.scalar(
        update(VoiceSession)
        .filter_by(
            user_id=connection.user.id, id=session_id, socket_id=connection.socket_id, ended_at=None
        )
        .values(last_activity_at=last_activity_at)
        .returning(VoiceSession)
    )


def end_session(session: VoiceSession, reason: VoiceEndReason) -> None:
    if not session.ended_at:
        session.state = VoiceState.FAILED if reason in FAILURE_REASONS else VoiceState.ENDED
        session.end_reason = reason
        session.ended_at = get_utc_now()
        save_transcript(session, session.transcript)
        _publish_state(session)


def fail_timed_out_sessions() -> None:
    """Fail the sessions whose app or API process is gone."""
    statement = select(VoiceSession).filter_by(ended_at=None).order_by(VoiceSession.conversation_id)
    for session in filter(_has_timed_out, db.session.scalars(statement).all()):
        # The session may have resumed before the lock was acquired.
        if _has_timed_out(lock_session(session.user_id, session.id)):
            end_session(session, VoiceEndReason.CONNECTION_LOST)


def _has_timed_out(session: VoiceSession) -> bool:
    return get_utc_now() - session.last_activity_at > RESUME_TIMEOUT


def _lock_command_dm(user: Identity, conversation_id: UUID) -> None:
    conversation = get_readable_conversation(user, conversation_id, lock=True)
    has_only_command_operator = any(
        operator.domain == OperatorDomain.COMMAND and conversation.operator_ids == [operator.id]
        for operator in list_enabled_operators(user.org_id)
    )
    if not (
        conversation.kind == ConversationKind.DM
        and has_only_command_operator
        and list_member_user_ids(conversation.id) == [user.id]
    ):
        raise InvalidRequestError(
            ErrorCode.VOICE_UNAVAILABLE,
            f"conversation_id={conversation_id} is not a DM with the enabled command operator",
        )


def _publish_state(session: VoiceSession) -> None:
    payload = VoiceSessionSchema.model_validate(session)
    publish_event("voice:state", payload, [get_user_room(session.user_id)])
