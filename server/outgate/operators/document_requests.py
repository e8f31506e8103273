"""Asks a driver for a load's paperwork, and closes the request when it arrives."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from outgate.accounts.models import User
from outgate.conversations.models import Conversation
from outgate.conversations.service import get_or_create_load_channel
from outgate.extensions import db
from outgate.files.access import find_file_message
from outgate.files.models import FileKind, FileRecord
from outgate.loads.attention import add_attention_requests, clear_attention_requests
from outgate.loads.models import Load
from outgate.loads.service import get_load
from outgate.messages.models import Message
from outgate.operators.models import DocumentRequest
from outgate.operators.posting import post_operator_message
from outgate.operators.tools.context import ToolContext

DOCUMENT_NAMES = {
    FileKind.POD: "POD",
    FileKind.BOL: "bill of lading",
    FileKind.RATE_CON: "rate confirmation",
    FileKind.INVOICE: "invoice",
    FileKind.OTHER: "paperwork",
}


def open_document_request(
    context: ToolContext, load: Load, kind: FileKind, driver: User, text: str
) -> None:
    channel = get_or_create_load_channel(load)
    message = post_operator_message(context.operator.id, channel.id, text, mention_ids=[driver.id])
    request = DocumentRequest(
        message_id=message.id,
        org_id=load.org_id,
        load_id=load.id,
        kind=kind,
        requested_by=context.asker.id,
    )
    db.session.add(request)
    add_attention_requests(message, load.id, [driver.id])


def list_document_requests(
    org_id: str, load_id: str, kind: FileKind, *, lock: bool = False
) -> Sequence[DocumentRequest]:
    statement = select(DocumentRequest).filter_by(org_id=org_id, load_id=load_id, kind=kind)
    return db.session.scalars(statement.with_for_update() if lock else statement).all()


def close_document_requests(file_id: UUID) -> None:
    """Close the requests that the file satisfies. Only a public file is announced."""
    file, file_message = db.session.get(FileRecord, file_id), find_file_message(file_id)
    if not file or not file.load_id or not file_message:
        return
    is_public = db.session.get_one(Conversation, file_message.conversation_id).is_public
    reference = get_load(file.org_id, file.load_id).reference
    for request in list_document_requests(file.org_id, file.load_id, file.kind, lock=True):
        message = db.session.get_one(Message, request.message_id)
        clear_attention_requests(message)
        db.session.delete(request)
        if is_public:
            asker = db.session.get_one(User, request.requested_by)
            post_operator_message(
                message.author_id,
                message.conversation_id,
                f"@{asker.display_name} the {DOCUMENT_NAMES[file.kind]} for {reference} is in.",
                parent_id=message.id,
                mention_ids=[asker.id],
            )
