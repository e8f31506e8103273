from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from outgate.database import CreatedAt, Model, OrgId, UuidPrimaryKey

HEIC_MIME = "image/heic"
JPEG_MIME = "image/jpeg"
PDF_MIME = "application/pdf"
PNG_MIME = "image/png"


class FileKind(StrEnum):
    POD = auto()
    INVOICE = auto()
    RATE_CON = auto()
    BOL = auto()
    OTHER = auto()


class PreviewState(StrEnum):
    """A file has a thumbnail only when it is `ready`."""

    PENDING = auto()
    READY = auto()
    PASSWORD_PROTECTED = auto()
    UNAVAILABLE = auto()


class Variant(StrEnum):
    """A stored form of a file. Only a HEIC photo has a `preview`, which is a JPEG."""

    ORIGINAL = auto()
    PREVIEW = auto()
    THUMBNAIL = auto()


class FilePage(Model):
    """The text of one page of a PDF, or of a photo. A page without text has no row."""

    __tablename__ = "file_pages"

    file_id: Mapped[UUID] = mapped_column(
        ForeignKey("files.id", ondelete="CASCADE"), primary_key=True
    )
    # The first page is 1.
    page_number: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str]


class FileRecord(Model):
    """An uploaded file. Until `message_id` is set, only its uploader can read it."""

    __tablename__ = "files"
    __table_args__ = (
        UniqueConstraint("uploaded_by", "client_id"),
        Index(None, "org_id", "load_id"),
    )

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[OrgId]
    load_id: Mapped[str | None]
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"), index=True)
    client_id: Mapped[str]
    kind: Mapped[FileKind]
    name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    storage_key: Mapped[str]
    # The id of a user or of an operator.
    uploaded_by: Mapped[str]
    created_at: Mapped[CreatedAt]

    preview_state: Mapped[PreviewState] = mapped_column(server_default=PreviewState.PENDING.value)
    # The upright size of an image in pixels, or of a PDF's first page in points.
    width: Mapped[int | None]
    height: Mapped[int | None]
    page_count: Mapped[int | None]
    # A load whose container number is in the text of a file that has no load.
    suggested_load_id: Mapped[str | None]
    # The private file that this one was copied from by "Share to load channel".
    source_file_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("files.id", ondelete="SET NULL"), index=True
    )

    pages: Mapped[list[FilePage]] = relationship(
        order_by=FilePage.page_number, cascade="all, delete-orphan", passive_deletes=True
    )

    def set_load(self, load_id: str | None) -> None:
        self.load_id = load_id
        self.suggested_load_id = None
