from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from outgate.database import CreatedAt, Model, OrgId, UuidPrimaryKey


class AlertKind(StrEnum):
    ESCALATION = auto()
    CUSTOMER_REPLY = auto()
    LOAD_AT_RISK = auto()
    MENTION = auto()


class PushKind(StrEnum):
    """The alert kinds, and the ordinary message, which has no Alert row."""

    ESCALATION = auto()
    CUSTOMER_REPLY = auto()
    LOAD_AT_RISK = auto()
    MENTION = auto()
    MESSAGE = auto()


class LoadAlertReason(StrEnum):
    STUCK = auto()
    AT_RISK = auto()
    LAST_FREE_DAY = auto()
    EMPTY_RETURN = auto()


class EscalationState(StrEnum):
    OPEN = auto()
    ACKNOWLEDGED = auto()
    RESOLVED = auto()


class EmailState(StrEnum):
    RECEIVED = auto()
    SENDING = auto()
    SENT = auto()
    FAILED = auto()
    # The worker stopped during the attempt, so the mail server may have accepted the email.
    UNCONFIRMED = auto()


class Alert(Model):
    __tablename__ = "alerts"
    __table_args__ = (
        UniqueConstraint("user_id", "event_key"),
        Index(None, "user_id", "created_at", "id"),
        Index("ix_alerts_unread", "user_id", postgresql_where=text("NOT read")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[AlertKind]
    # Identifies the cause, so that repeating it stores no second alert.
    event_key: Mapped[str]
    # None for a load alert. Any other alert takes its readers and its body from the message.
    message_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"), index=True)
    load_id: Mapped[str | None]
    title: Mapped[str]
    load_detail: Mapped[str | None]
    read: Mapped[bool]
    created_at: Mapped[CreatedAt]


class ThreadPosition(Model):
    """A user's read position in a thread. Without a row, the thread is read."""

    __tablename__ = "thread_positions"
    __table_args__ = (
        Index(
            "ix_thread_positions_unread",
            "user_id",
            "last_reply_at",
            postgresql_where=text("last_reply_sequence > last_read_sequence"),
        ),
    )

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    parent_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    last_read_sequence: Mapped[int]
    # The range of replies that the user was a recipient of. None until there is one.
    first_reply_sequence: Mapped[int | None]
    last_reply_sequence: Mapped[int | None]
    last_reply_at: Mapped[datetime | None]

    @property
    def has_unread(self) -> bool:
        return (self.last_reply_sequence or 0) > self.last_read_sequence


class SilencedKind(Model):
    """A global notification switch that a user has turned off."""

    __tablename__ = "silenced_kinds"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    kind: Mapped[PushKind] = mapped_column(primary_key=True)


class HandledDeadline(Model):
    """A load's deadline that needs no further alert."""

    __tablename__ = "handled_deadlines"

    org_id: Mapped[OrgId] = mapped_column(primary_key=True)
    load_id: Mapped[str] = mapped_column(primary_key=True)
    reason: Mapped[LoadAlertReason] = mapped_column(primary_key=True)
    due_date: Mapped[date] = mapped_column(primary_key=True)


class Escalation(Model):
    """The state of an escalation. Its message holds the reason."""

    __tablename__ = "escalations"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    state: Mapped[EscalationState] = mapped_column(default=EscalationState.OPEN, index=True)
    assignee_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    # The escalated message and its thread, in the same conversation.
    source_message_id: Mapped[UUID | None]
    source_parent_id: Mapped[UUID | None]
    acknowledged_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    acknowledged_at: Mapped[datetime | None]
    resolved_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    resolved_at: Mapped[datetime | None]


class CustomerEmail(Model):
    """The email that a message was received as, or is sent as."""

    __tablename__ = "customer_emails"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    state: Mapped[EmailState]
    customer_id: Mapped[str]
    customer_name: Mapped[str]
    # The customer's address: the sender of a reply, or the recipient of an answer.
    address: Mapped[str]
    subject: Mapped[str]
    full_body: Mapped[str] = mapped_column(deferred=True)
    # Whether the message's body holds only the start of `full_body`.
    truncated: Mapped[bool] = mapped_column(default=False)
    attempt_started: Mapped[bool] = mapped_column(default=False)


class EmailRequest(Model):
    """Records who had a customer emailed, so that the customer's reply alerts them."""

    __tablename__ = "email_requests"
    __table_args__ = (Index(None, "org_id", "customer_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[OrgId]
    customer_id: Mapped[str]
    load_id: Mapped[str | None]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]
