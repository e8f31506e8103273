from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from outgate.accounts.models import Role
from outgate.conversations.models import ConversationKind, LinkType, Visibility
from outgate.errors import ErrorCode, InvalidRequestError
from outgate.files.schemas import FileRecordSchema
from outgate.loads.schemas import LoadSchema
from outgate.messages.models import AuthorKind
from outgate.operators.schemas import OperatorActionSchema
from outgate.paging import Page, PageSizeQuery
from outgate.schemas import InputSchema, OutputSchema
from outgate.search.models import SearchType
from outgate.search.ranking import CURSOR_PATTERN

MAX_QUERY_LENGTH = 200
MAX_FILTERS_LENGTH = 1000


def validate_query_length(query_text: str) -> str:
    if len(query_text) > MAX_QUERY_LENGTH:
        raise InvalidRequestError(
            ErrorCode.SEARCH_QUERY_TOO_LONG,
            f"q length={len(query_text)} exceeds MAX_QUERY_LENGTH={MAX_QUERY_LENGTH}",
        )
    return query_text


class SearchTextQuery(InputSchema):
    q: Annotated[
        str,
        AfterValidator(validate_query_length),
        Field(json_schema_extra={"maxLength": MAX_QUERY_LENGTH}),
    ]


class SearchCountsQuery(SearchTextQuery):
    filters: str = Field(
        default="",
        max_length=MAX_FILTERS_LENGTH,
        description="Filters picked from chips, in the syntax of `q`. Other text is ignored",
    )


class SearchQuery(SearchCountsQuery, PageSizeQuery):
    type: SearchType = SearchType.MESSAGES
    limit: int = Field(default=20, ge=1, le=100)
    cursor: str | None = Field(default=None, pattern=CURSOR_PATTERN)


class HighlightSchema(OutputSchema):
    """Offsets in UTF-16 code units, as JavaScript's `slice` takes them."""

    start: int
    end: int


class HighlightedTextSchema(OutputSchema):
    text: str
    highlights: list[HighlightSchema] = Field(description="Sorted, and never overlapping")


class SearchSourceSchema(OutputSchema):
    """The message that is, or that holds, a result."""

    message_id: UUID
    sequence: int
    parent_id: UUID | None
    reply_count: int
    author_id: str
    author_kind: AuthorKind
    author_name: str
    conversation_id: UUID
    conversation_kind: ConversationKind
    conversation_visibility: Visibility
    conversation_name: str = Field(description="For a DM, the other participants' names")


class SearchResultSchema(OutputSchema):
    id: str = Field(description="The id of the message, file, load or operator action")
    type: SearchType
    title: HighlightedTextSchema = Field(
        description="A message's author, a file's name, a load's reference or an action's summary"
    )
    snippet: HighlightedTextSchema | None = Field(
        default=None, description="Part of a message or of a file's text, or a load's details"
    )
    page_number: int | None = Field(default=None, description="The file's page with the snippet")
    occurred_at: datetime
    load_id: str | None
    load_reference: str | None
    source: SearchSourceSchema | None = Field(default=None, description="Null for a load")
    file: FileRecordSchema | None = None
    load: LoadSchema | None = None
    action: OperatorActionSchema | None = None


class SearchPageSchema(Page[SearchResultSchema]):
    corrected_query: str | None = Field(
        default=None, description="`q` corrected or shortened, if the items match only that way"
    )


class SearchCountsSchema(OutputSchema):
    """The number of results of each type. `maxCount` stands for that many or more."""

    messages: int
    files: int
    loads: int
    actions: int
    max_count: int


class SearchChannelSchema(OutputSchema):
    id: UUID
    name: str
    visibility: Visibility
    link_type: LinkType
    archived: bool


class SearchPersonSchema(OutputSchema):
    id: str
    kind: AuthorKind
    name: str
    role: Role | None = Field(description="Null for an operator")
    active: bool


class SearchSuggestionsSchema(OutputSchema):
    channels: list[SearchChannelSchema]
    people: list[SearchPersonSchema]
