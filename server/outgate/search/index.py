"""Writes search documents in the transaction that changes their source records.

Read access is not indexed. Queries check it, so a membership change needs no write here.
"""

from collections.abc import Collection, Iterable

from pydantic_core import to_json
from sqlalchemy import ARRAY, SQLColumnExpression, Text, any_, delete, literal, text

from outgate.extensions import db
from outgate.loads.models import Load
from outgate.loads.schemas import LoadSchema
from outgate.loads.summaries import select_load_summaries
from outgate.messages.models import Message
from outgate.search.documents import (
    Document,
    build_action_document,
    build_document_row,
    build_file_document,
    build_load_document,
    build_message_document,
)
from outgate.search.models import SearchDocument, SearchType
from outgate.search.tokenizer import stem_word

INSERT_WORDS_SQL = """
    INSERT INTO search_words (org_id, word, stem)
    SELECT :org_id, word, stem
    FROM unnest(string_to_array(:words, ' '), string_to_array(:stems, ' ')) AS used(word, stem)
    WHERE (
        SELECT true FROM search_words WHERE org_id = :org_id AND word = used.word LIMIT 1
    ) IS NULL
"""
UPSERT_DOCUMENTS_SQL = """
    INSERT INTO search_documents
        (org_id, type, source_id, conversation_id, load_id, occurred_at, vector)
    SELECT org_id, type, source_id, conversation_id, load_id, occurred_at, vector
    FROM json_populate_recordset(NULL::search_documents, :documents)
    ON CONFLICT (source_id, org_id, type) DO UPDATE
    SET load_id = excluded.load_id, occurred_at = excluded.occurred_at, vector = excluded.vector
"""
# It locks only the documents' own rows.
_WRITE_DOCUMENTS = text(f"WITH new_words AS ({INSERT_WORDS_SQL}) {UPSERT_DOCUMENTS_SQL}")


def index_message(org_id: str, message: Message) -> None:
    """Index a flushed message with its files and operator actions."""
    write_documents(org_id, list_message_documents(org_id, message))


def index_actions(org_id: str, message: Message) -> None:
    """Index the operator actions of a flushed message, after one was added or changed."""
    if not message.deleted:
        actions = message.operator_actions
        write_documents(
            org_id, (build_action_document(org_id, message, action) for action in actions)
        )


def index_loads(org_id: str, load_ids: Collection[str]) -> None:
    if load_ids:
        _index_matching_loads(org_id, Load.id, load_ids)


def index_customer_loads(org_id: str, customer_ids: Collection[str]) -> None:
    """Index the loads of new or renamed customers, because a load is found by that name."""
    if customer_ids:
        _index_matching_loads(org_id, Load.customer_id, customer_ids)


def unindex_message(org_id: str, message: Message) -> None:
    """Remove a message with its files and actions. Call this before its files are detached."""
    source_ids = [message.id, *message.file_ids, *(item.id for item in message.operator_actions)]
    db.session.execute(
        delete(SearchDocument).where(
            SearchDocument.source_id.in_(map(str, source_ids)),
            SearchDocument.org_id == org_id,
            SearchDocument.type != SearchType.LOADS,
        )
    )


def list_message_documents(org_id: str, message: Message) -> list[Document]:
    if message.deleted:
        return []
    return [build_message_document(org_id, message), *list_related_documents(org_id, message)]


def list_related_documents(org_id: str, message: Message) -> list[Document]:
    return [
        *(build_file_document(message, file) for file in message.files),
        *(build_action_document(org_id, message, action) for action in message.operator_actions),
    ]


def write_documents(org_id: str, documents: Iterable[Document]) -> None:
    if document_list := list(documents):
        parameters = build_write_parameters(org_id, document_list)
        db.session.connection().execute(_WRITE_DOCUMENTS, parameters)


def build_write_parameters(org_id: str, documents: Iterable[Document]) -> dict[str, str]:
    """Return the parameters of INSERT_WORDS_SQL and UPSERT_DOCUMENTS_SQL."""
    rows = [build_document_row(document) for document in documents]
    words = {word for row in rows for word in row.pop("words")}
    return {
        "org_id": org_id,
        "documents": to_json(rows).decode(),
        "words": " ".join(words),
        "stems": " ".join(map(stem_word, words)),
    }


def _index_matching_loads(
    org_id: str, column: SQLColumnExpression[str], values: Collection[str]
) -> None:
    # One array parameter, because a statement takes at most 65,535 parameters.
    condition = column == any_(literal(list(values), ARRAY(Text)))
    rows = db.session.execute(select_load_summaries(org_id).where(condition).order_by(Load.id))
    loads = (LoadSchema.model_validate(row._asdict()) for row in rows)
    write_documents(org_id, (build_load_document(org_id, load) for load in loads))
