from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from outgate.alerts.message_schemas import CustomerEmailSchema, EscalationRequest, EscalationSchema
from outgate.errors import ErrorCode, InvalidRequestError
from outgate.files.schemas import FileRecordSchema
from outgate.messages.models import AuthorKind, ReactionKind
from outgate.operators.schemas import OperatorActionSchema, SuggestionSchema
from outgate.paging import Page, PageSizeQuery
from outgate.schemas import Identifier, InputSchema, OutputSchema, Revision

MAX_BODY_LENGTH = 4000
MAX_MENTION_COUNT = 100
MAX_FILE_COUNT = 10


def normalize_body(body: str) -> str:
    stripped_body = body.strip()
    if len(stripped_body) > MAX_BODY_LENGTH:
        raise InvalidRequestError(
            ErrorCode.BODY_TOO_LONG,
            f"body length={len(stripped_body)} exceeds MAX_BODY_LENGTH={MAX_BODY_LENGTH}",
        )
    return stripped_body


MessageBody = Annotated[
    str, AfterValidator(normalize_body), Field(json_schema_extra={"maxLength": MAX_BODY_LENGTH})
]


class MessageEditRequest(InputSchema):
    body: MessageBody
    mention_ids: list[Identifier] = Field(default_factory=list, max_length=MAX_MENTION_COUNT)


class MessageSendRequest(MessageEditRequest):
    client_id: Identifier
    conversation_id: UUID
    file_ids: list[UUID] = Field(default_factory=list, max_length=MAX_FILE_COUNT)
    load_id: Identifier | None = None
    escalation: EscalationRequest | None = None


class ThreadReplyRequest(MessageSendRequest):
    parent_id: UUID


class ReactionRequest(InputSchema):
    kind: ReactionKind
    selected: bool


class MessageListQuery(PageSizeQuery):
    limit: int = Field(default=50, ge=1, le=200)
    cursor: Revision | None = Field(default=None, description="A message's sequence, exclusive")
    direction: Literal["older", "newer"] = "older"


class MessageChangesQuery(PageSizeQuery):
    after_revision: Revision


class ReactionSchema(OutputSchema):
    user_id: str
    kind: ReactionKind


class MessageSchema(OutputSchema):
    id: UUID
    client_id: str
    conversation_id: UUID
    author_id: str
    author_kind: AuthorKind
    body: str
    parent_id: UUID | None
    mention_ids: list[str]
    load_id: str | None
    file_ids: list[UUID]
    files: list[FileRecordSchema]
    operator_actions: list[OperatorActionSchema]
    pending_operator_ids: list[str] = Field(description="Operators still working on this message")
    suggestions: list[SuggestionSchema]
    reactions: list[ReactionSchema]
    escalation: EscalationSchema | None
    email: CustomerEmailSchema | None
    sequence: int
    revision: int
    reply_count: int
    last_reply_at: datetime | None
    created_at: datetime
    edited_at: datetime | None
    deleted: bool


class MessagePageSchema(Page[MessageSchema]):
    """Items are ordered away from the cursor: newest first for `older`."""

    revision: int = Field(default=0, description="The items reflect every change up to this one")


class MessageChangesSchema(OutputSchema):
    items: list[MessageSchema]
    revision: int
    has_more: bool


class MessageAckSchema(OutputSchema):
    client_id: str
    message: MessageSchema
