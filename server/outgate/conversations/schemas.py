from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from outgate.conversations.models import ConversationKind, LinkType, NotifyLevel, Visibility
from outgate.messages.models import AuthorKind
from outgate.paging import Page, PageSizeQuery
from outgate.schemas import Identifier, InputSchema, OutputSchema, Revision

MAX_CHANNEL_NAME_LENGTH = 60
MAX_MEMBER_IDS_PER_REQUEST = 2000


def normalize_channel_name(name: str) -> str:
    normalized_name = " ".join(name.strip().removeprefix("#").split())
    if not normalized_name:
        raise ValueError("name must not be blank")
    return normalized_name


ChannelName = Annotated[
    str,
    Field(min_length=1, max_length=MAX_CHANNEL_NAME_LENGTH),
    AfterValidator(normalize_channel_name),
]
MemberIds = Annotated[list[Identifier], Field(max_length=MAX_MEMBER_IDS_PER_REQUEST)]


class ConversationCreateRequest(InputSchema):
    kind: ConversationKind
    visibility: Visibility = Visibility.PUBLIC
    name: ChannelName | None = None
    link_type: LinkType = LinkType.NONE
    link_id: Identifier | None = None
    member_ids: MemberIds = Field(default_factory=list)


class ChannelUpdateRequest(InputSchema):
    name: ChannelName | None = None
    archived: bool | None = None


class MembersAddRequest(InputSchema):
    member_ids: MemberIds


class NotifyPrefRequest(InputSchema):
    level: NotifyLevel


class ReadMarkRequest(InputSchema):
    conversation_id: UUID
    sequence: Revision


class ConversationListQuery(PageSizeQuery):
    scope: Literal["readable", "joined", "public"] = "readable"
    name: str = Field(default="", max_length=200, description="Part of a channel's name")
    cursor: UUID | None = None


class MessagePreviewSchema(OutputSchema):
    id: UUID
    author_id: str
    author_kind: AuthorKind
    body: str
    file_name: str | None
    sequence: int
    created_at: datetime


class ConversationSchema(OutputSchema):
    """A conversation as one user sees it. The counts and preview are exact at `revision`."""

    id: UUID
    org_id: str
    kind: ConversationKind
    visibility: Visibility
    name: str | None
    link_type: LinkType
    link_id: str | None
    member_ids: list[str]
    archived: bool
    created_by: str | None
    created_at: datetime
    revision: int
    last_read_sequence: int
    unread_count: int
    mention_count: int
    notify_level: NotifyLevel
    last_message: MessagePreviewSchema | None


class ConversationPageSchema(Page[ConversationSchema]):
    pass


class ConversationVersionSchema(OutputSchema):
    """The fields that show whether a cached Conversation is outdated."""

    id: UUID
    revision: int
    last_read_sequence: int
    notify_level: NotifyLevel


class ConversationVersionPageSchema(Page[ConversationVersionSchema]):
    pass


class ConversationChangeSchema(OutputSchema):
    """Tells the app to refetch a conversation. A 404 then means that access was removed."""

    conversation_id: UUID
    member_user_ids: list[str] = Field(description="Lets a non-member skip the refetch")


class ReadPositionSchema(OutputSchema):
    conversation_id: UUID
    user_id: str
    last_read_sequence: int


class ReadPositionPageSchema(Page[ReadPositionSchema]):
    pass


class NotifyPrefSchema(OutputSchema):
    user_id: str
    conversation_id: UUID
    level: NotifyLevel
