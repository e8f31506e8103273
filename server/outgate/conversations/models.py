from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from outgate.database import CreatedAt, Model, OrgId, UuidPrimaryKey


class ConversationKind(StrEnum):
    CHANNEL = auto()
    DM = auto()


class Visibility(StrEnum):
    PUBLIC = auto()
    PRIVATE = auto()


class LinkType(StrEnum):
    NONE = auto()
    TEAM = auto()
    CUSTOMER = auto()
    LANE = auto()
    LOAD = auto()


class NotifyLevel(StrEnum):
    ALL = auto()
    MENTIONS = auto()
    MUTED = auto()


class Conversation(Model):
    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("org_id", "participant_hash"),
        Index(
            "uq_conversations_public_name",
            "org_id",
            "folded_name",
            unique=True,
            postgresql_where=text("visibility = 'public'"),
        ),
        Index(
            "uq_conversations_load_channel",
            "org_id",
            "link_id",
            unique=True,
            postgresql_where=text("visibility = 'public' AND link_type = 'load'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    org_id: Mapped[OrgId]
    kind: Mapped[ConversationKind]
    visibility: Mapped[Visibility]
    name: Mapped[str | None]
    folded_name: Mapped[str | None]
    link_type: Mapped[LinkType] = mapped_column(default=LinkType.NONE)
    # A customer's or load's id, or a team's or lane's name.
    link_id: Mapped[str | None]
    # Identifies a DM by its participants. None for a channel.
    participant_hash: Mapped[str | None]
    operator_ids: Mapped[list[str]] = mapped_column(default=list)
    # Incremented under a row lock by every change to the conversation or one of its messages.
    revision: Mapped[int] = mapped_column(default=0)
    archived: Mapped[bool] = mapped_column(default=False)
    # None for a load channel, which is created on first use.
    created_by: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[CreatedAt]

    @property
    def is_public(self) -> bool:
        return self.visibility == Visibility.PUBLIC

    @property
    def load_id(self) -> str | None:
        return self.link_id if self.link_type == LinkType.LOAD else None

    @property
    def is_load_channel(self) -> bool:
        return self.is_public and self.load_id is not None


class Membership(Model):
    __tablename__ = "memberships"
    __table_args__ = (Index(None, "user_id", "conversation_id"),)

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    last_read_sequence: Mapped[int] = mapped_column(default=0)


class NotifyPref(Model):
    """A user's notification level for one conversation. Without a row the level is `all`."""

    __tablename__ = "notify_prefs"

    conversation_id: Mapped[UUID] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True)
    level: Mapped[NotifyLevel]
