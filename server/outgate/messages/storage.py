"""Writes a new message with one statement, because round trips dominate the cost of a send."""

from uuid import uuid4

from pydantic_core import to_json
from sqlalchemy import inspect, text
from sqlalchemy.orm import make_transient_to_detached
from sqlalchemy.orm.attributes import set_committed_value

from outgate.conversations.models import Conversation
from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.jobs.queues import NOTIFY_MESSAGE_TASK_NAME
from outgate.jobs.service import INSERT_JOB_SQL, prepare_job
from outgate.messages.models import Message
from outgate.search import index
from outgate.search.documents import build_message_document

_COLUMN_NAMES = Message.__table__.columns.keys()

_STORE_MESSAGE = text(f"""
    WITH new_revision AS (
        UPDATE conversations SET revision = :revision WHERE id = :conversation_id
    ), new_message AS (
        INSERT INTO messages SELECT * FROM json_populate_record(NULL::messages, :message)
    ),
    new_words AS ({index.INSERT_WORDS_SQL}),
    new_documents AS ({index.UPSERT_DOCUMENTS_SQL}),
    new_job AS ({INSERT_JOB_SQL})
    SELECT ARRAY(
        SELECT user_id FROM memberships WHERE conversation_id = :conversation_id AND NOT :is_public
    )
""")


def store_message(conversation: Conversation, message: Message) -> list[str]:
    """Store `message` as a locked conversation's next revision, with its search documents and job.

    Returns the ids of a private conversation's members, and an empty list for a public one.
    """
    _set_defaults(message)
    message.conversation_id = conversation.id
    message.sequence = message.revision = conversation.revision + 1
    message.has_files = bool(message.files)
    document = build_message_document(conversation.org_id, message)
    parameters = {
        "conversation_id": conversation.id,
        "is_public": conversation.is_public,
        "revision": message.revision,
        "message": to_json({name: getattr(message, name) for name in _COLUMN_NAMES}).decode(),
        **index.build_write_parameters(conversation.org_id, [document]),
        **prepare_job(NOTIFY_MESSAGE_TASK_NAME, {"message_id": str(message.id)}),
    }
    db.session.flush()
    member_ids: list[str] = db.session.connection().execute(_STORE_MESSAGE, parameters).scalar_one()

    # The session now treats both objects as if it had written them.
    set_committed_value(conversation, "revision", message.revision)
    make_transient_to_detached(message)
    db.session.add(message)
    _store_related_records(conversation.org_id, message)
    return member_ids


def _set_defaults(message: Message) -> None:
    """Set every unset attribute, because no flush will and reading one would run a query."""
    defaults: dict[str, object] = {
        "id": uuid4(),
        "created_at": get_utc_now(),
        "deleted": False,
        "reply_count": 0,
        "mention_ids": [],
        "pending_operator_ids": [],
        "suggestions": [],
        "files": [],
        "operator_actions": [],
        "reactions": [],
    }
    for name in inspect(message).unloaded:
        set_committed_value(message, name, defaults.get(name))


def _store_related_records(org_id: str, message: Message) -> None:
    for record in (*message.files, *message.operator_actions, message.escalation, message.email):
        if record:
            record.message_id = message.id
    if message.load_id:
        for file in message.files:
            file.set_load(message.load_id)
    db.session.flush()
    index.write_documents(org_id, index.list_related_documents(org_id, message))
