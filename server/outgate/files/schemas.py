from datetime import datetime
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from outgate.files.models import FileKind, PreviewState, Variant
from outgate.paging import Page, PageSizeQuery
from outgate.schemas import Identifier, InputSchema, OutputSchema


class FileUploadRequest(InputSchema):
    file: UploadFile
    client_id: Identifier
    kind: FileKind | None = Field(default=None, description="Guessed from the name when absent")


class FileLoadRequest(InputSchema):
    load_id: Identifier | None = Field(description="null dismisses a suggestion or undoes a link")


class FileKindRequest(InputSchema):
    kind: FileKind


class FileListQuery(PageSizeQuery):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,9}_[0-9a-f]{32}$")


class SignedUrlQuery(InputSchema):
    variant: Variant
    token: str


class FileRecordSchema(OutputSchema):
    id: UUID
    org_id: str
    load_id: str | None
    message_id: UUID | None
    client_id: str
    kind: FileKind
    name: str
    mime: str
    size_bytes: int
    storage_key: str
    uploaded_by: str
    created_at: datetime
    preview_state: PreviewState
    width: int | None
    height: int | None
    page_count: int | None
    suggested_load_id: str | None


class PostedFileSchema(FileRecordSchema):
    """A file with the location of its message."""

    message_id: UUID
    conversation_id: UUID
    parent_id: UUID | None
    sequence: int
    is_private: bool


class PostedFilePageSchema(Page[PostedFileSchema]):
    pass


class FileDetailSchema(FileRecordSchema):
    conversation_id: UUID | None
    parent_id: UUID | None
    can_change_load: bool = Field(description="The file is in a message that has no load")
    can_share: bool = Field(description="The file is private and not yet in its load's channel")
    url: str = Field(description="Signed URL of the original")
    view_url: str | None = Field(
        description="`url`, or for a HEIC its JPEG preview, which is null until it is ready"
    )
    view_mime: str
    expires_in_seconds: int


class ThumbnailAccessSchema(OutputSchema):
    url_template: str = Field(description="Signed URL in which the app replaces `{fileId}`")
    expires_in_seconds: int
