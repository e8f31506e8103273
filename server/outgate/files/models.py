from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from outgate.database import CreatedAt, Model, OrgId, UuidPrimaryKey


class FileKind(StrEnum):
    POD = auto()
    INVOICE = auto()
    RATE_CON = auto()
    BOL = auto()
    OTHER = auto()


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
