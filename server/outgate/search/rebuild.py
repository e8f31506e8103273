"""Rewrites an org's search documents from their source records, one batch at a time.

Each batch locks its records against edits, so the caller commits after every batch.
"""

from collections.abc import Iterator, Sequence
from itertools import chain
from uuid import UUID

from sqlalchemy import Select, Text, cast, delete, func, select
from sqlalchemy.orm import selectinload

from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.files.models import FileRecord
from outgate.loads.models import Load
from outgate.messages.models import Message
from outgate.operators.models import OperatorAction
from outgate.search.index import index_loads, list_message_documents, write_documents
from outgate.search.models import SearchDocument, SearchType

BATCH_SIZE = 500


def count_source_records(org_id: str) -> int:
    counts = (
        db.session.scalars(select(func.count()).select_from(ids.order_by(None).subquery())).one()
        for ids in (_select_message_ids(org_id), _select_load_ids(org_id))
    )
    return sum(counts)


def reindex_in_batches(org_id: str) -> Iterator[int]:
    """Index the org's loads and messages, and yield the size of each batch."""
    # The ids stream over their own connection, whose cursor outlives the caller's commits.
    with db.engine.connect().execution_options(yield_per=BATCH_SIZE) as connection:
        for load_ids in connection.scalars(_select_load_ids(org_id)).partitions():
            is_listed = Load.id.in_(load_ids)
            db.session.execute(_select_load_ids(org_id).where(is_listed).with_for_update(read=True))
            index_loads(org_id, load_ids)
            yield len(load_ids)
        for message_ids in connection.scalars(_select_message_ids(org_id)).partitions():
            _reindex_messages(org_id, message_ids)
            yield len(message_ids)


def delete_orphaned_documents(org_id: str) -> None:
    messages = select(Message.id).where(~Message.deleted)
    sources = {
        SearchType.MESSAGES: (messages, Message.id),
        SearchType.FILES: (messages.join(Message.files), FileRecord.id),
        SearchType.ACTIONS: (messages.join(Message.operator_actions), OperatorAction.id),
        SearchType.LOADS: (select(Load.id).where(Load.org_id == org_id), Load.id),
    }
    for search_type, (records, record_id) in sources.items():
        has_source = records.where(cast(record_id, Text) == SearchDocument.source_id).exists()
        db.session.execute(
            delete(SearchDocument).where(
                SearchDocument.org_id == org_id, SearchDocument.type == search_type, ~has_source
            )
        )


def _reindex_messages(org_id: str, message_ids: Sequence[UUID]) -> None:
    messages = db.session.scalars(
        select(Message)
        .where(Message.id.in_(message_ids))
        .order_by(Message.created_at)
        .options(selectinload(Message.files).selectinload(FileRecord.pages))
        .with_for_update(read=True, of=Message)
    )
    write_documents(org_id, chain(*(list_message_documents(org_id, item) for item in messages)))


def _select_message_ids(org_id: str) -> Select[UUID]:
    """Select oldest first, so that the documents of one week are stored together."""
    statement = select(Message.id).join(Conversation).order_by(Message.created_at)
    return statement.where(Conversation.org_id == org_id, ~Message.deleted)


def _select_load_ids(org_id: str) -> Select[str]:
    return select(Load.id).where(Load.org_id == org_id).order_by(Load.id)
