from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from outgate.alerts.models import CustomerEmail, Escalation
from outgate.database import CreatedAt, Model, UuidPrimaryKey
from outgate.files.models import FileRecord
from outgate.operators.models import OperatorAction


class AuthorKind(StrEnum):
    USER = auto()
    OPERATOR = auto()
    CUSTOMER = auto()


class ReactionKind(StrEnum):
    THUMBS_UP = auto()
    CHECK_MARK = auto()
    EYES = auto()
    THANKS = auto()
    HEART = auto()
    LAUGH = auto()


class Reaction(Model):
    __tablename__ = "reactions"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    kind: Mapped[ReactionKind] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]


class Message(Model):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        UniqueConstraint("conversation_id", "revision"),
        Index(None, "conversation_id", "sequence", postgresql_where=text("parent_id IS NULL")),
        Index(None, "parent_id", "sequence", postgresql_where=text("parent_id IS NOT NULL")),
        Index(
            "ix_messages_with_files",
            "conversation_id",
            "sequence",
            postgresql_where=text("has_files"),
        ),
        Index(
            "ix_messages_pending_requests",
            "conversation_id",
            postgresql_where=text("pending_operator_ids <> '{}'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"))
    author_id: Mapped[str]
    author_kind: Mapped[AuthorKind]
    # Chosen by the sender, so that a retry does not store a second message.
    client_id: Mapped[str]
    body: Mapped[str]
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"))
    mention_ids: Mapped[list[str]] = mapped_column(default=list)
    load_id: Mapped[str | None]
    # The conversation's revision at creation, which orders messages.
    sequence: Mapped[int]
    # The conversation's revision at the last change to this message.
    revision: Mapped[int]
    reply_count: Mapped[int] = mapped_column(default=0)
    last_reply_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]
    deleted: Mapped[bool] = mapped_column(default=False)
    # Whether the message was posted with files, which lets a file list skip the others.
    has_files: Mapped[bool] = mapped_column(default=False, server_default="false", deferred=True)
    # The operators that have not answered this message yet.
    pending_operator_ids: Mapped[list[str]] = mapped_column(default=list, server_default="{}")
    # The chips of an operator's reply.
    suggestions: Mapped[list[dict[str, str]]] = mapped_column(JSONB, server_default="[]")

    files: Mapped[list[FileRecord]] = relationship(lazy="selectin", order_by=FileRecord.created_at)
    operator_actions: Mapped[list[OperatorAction]] = relationship(
        lazy="selectin", order_by=OperatorAction.created_at
    )
    reactions: Mapped[list[Reaction]] = relationship(
        lazy="selectin", order_by=Reaction.created_at, cascade="all, delete-orphan"
    )
    escalation: Mapped[Escalation | None] = relationship(
        lazy="joined", cascade="all, delete-orphan"
    )
    email: Mapped[CustomerEmail | None] = relationship(lazy="joined", cascade="all, delete-orphan")

    @property
    def file_ids(self) -> list[UUID]:
        return [file.id for file in self.files]
