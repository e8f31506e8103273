"""Defines the text and tags that each kind of record is found by."""

import string
from dataclasses import dataclass
from datetime import datetime
from pathlib import PurePosixPath
from typing import Any
from uuid import UUID

from outgate.files.models import FileKind, FileRecord
from outgate.loads.schemas import LoadSchema
from outgate.messages.models import Message
from outgate.operators.models import OperatorAction
from outgate.search import lexemes
from outgate.search.folding import compact_text, fold_characters
from outgate.search.lexemes import Tag, build_tag
from outgate.search.models import SearchType
from outgate.search.periods import format_period_key
from outgate.search.tokenizer import tokenize_text


@dataclass(frozen=True, slots=True)
class Document:
    org_id: str
    type: SearchType
    source_id: str
    conversation_id: UUID | None
    load_id: str | None
    occurred_at: datetime
    texts: list[str]
    tags: list[str]


def build_document_row(document: Document) -> dict[str, Any]:
    """Return the columns of a SearchDocument, with `words` for the lexicon."""
    positions = lexemes.collect_positions(
        tokenize_text(fold_characters(text)) for text in document.texts
    )
    tags = [*document.tags, lexemes.ANY_DOCUMENT_TAG]
    if document.load_id:
        tags.append(build_tag(Tag.LOAD, document.load_id))
    period_key = format_period_key(document.type, document.occurred_at)
    words = [lexeme for lexeme in positions if lexeme.isalnum() and not lexeme.isdecimal()]
    return {
        "org_id": document.org_id,
        "type": document.type.value,
        "source_id": document.source_id,
        "conversation_id": document.conversation_id,
        "load_id": document.load_id,
        "occurred_at": document.occurred_at,
        "vector": lexemes.format_vector(document.org_id, period_key, tags, positions),
        "words": words,
    }


def build_message_document(org_id: str, message: Message) -> Document:
    tags = [*_list_location_tags(message), build_tag(Tag.AUTHOR, message.author_id)]
    for file in message.files:
        tags += _list_file_tags(file)
    return Document(
        org_id=org_id,
        type=SearchType.MESSAGES,
        source_id=str(message.id),
        conversation_id=message.conversation_id,
        load_id=message.load_id,
        occurred_at=message.created_at,
        texts=[message.email.subject, message.email.full_body] if message.email else [message.body],
        tags=tags,
    )


def build_file_document(message: Message, file: FileRecord) -> Document:
    kind_text = "" if file.kind == FileKind.OTHER else file.kind
    return Document(
        org_id=file.org_id,
        type=SearchType.FILES,
        source_id=str(file.id),
        conversation_id=message.conversation_id,
        load_id=file.load_id,
        occurred_at=file.created_at,
        texts=[file.name, kind_text, *(page.text for page in file.pages)],
        tags=[
            *_list_location_tags(message),
            *_list_file_tags(file),
            *_list_key_tags(file.name, PurePosixPath(file.name).stem),
            *_list_key_tags(*_list_identifiers(file.name)),
            build_tag(Tag.AUTHOR, file.uploaded_by),
        ],
    )


def build_action_document(org_id: str, message: Message, action: OperatorAction) -> Document:
    return Document(
        org_id=org_id,
        type=SearchType.ACTIONS,
        source_id=str(action.id),
        conversation_id=message.conversation_id,
        load_id=action.load_id,
        occurred_at=action.created_at,
        texts=[action.summary],
        tags=[
            *_list_location_tags(message),
            build_tag(Tag.AUTHOR, action.operator_id),
            build_tag(Tag.AUTHOR, action.requested_by),
            build_tag(Tag.STATUS, action.result),
        ],
    )


def build_load_document(org_id: str, load: LoadSchema) -> Document:
    reference_number = load.reference.lstrip(string.ascii_letters)
    user_ids = filter(None, [load.dispatcher_id, load.driver_id])
    tags = [
        *_list_key_tags(load.reference, reference_number, load.container),
        *(build_tag(Tag.AUTHOR, user_id) for user_id in user_ids),
        build_tag(Tag.STATUS, load.status),
    ]
    texts = [load.reference, *list_load_details(load), load.status]
    if load.at_risk:
        tags.append(lexemes.AT_RISK_TAG)
        texts.append("at risk")
    return Document(
        org_id=org_id,
        type=SearchType.LOADS,
        source_id=load.id,
        conversation_id=None,
        load_id=load.id,
        occurred_at=load.updated_at,
        texts=texts,
        tags=tags,
    )


def list_load_details(load: LoadSchema) -> list[str]:
    return list(filter(None, [load.container, load.lane, load.customer_name, load.stuck_reason]))


def _list_location_tags(message: Message) -> list[str]:
    tags = [build_tag(Tag.CONVERSATION, message.conversation_id)]
    if message.parent_id or message.reply_count:
        tags.append(lexemes.IS_THREAD_TAG)
    return tags


def _list_file_tags(file: FileRecord) -> list[str]:
    return [lexemes.HAS_FILE_TAG, build_tag(Tag.KIND, file.kind)]


def _list_identifiers(file_name: str) -> list[str]:
    """`RateCon_DR-1002.pdf` has `1002` and `dr1002`."""
    identifiers = []
    previous_text = ""
    for token in tokenize_text(fold_characters(file_name)):
        if token.is_number:
            identifiers += [token.text, previous_text + token.text]
        previous_text = token.text
    return identifiers


def _list_key_tags(*keys: str) -> list[str]:
    return [build_tag(Tag.KEY, compact_text(key)) for key in keys]
