from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, Computed, ForeignKey, Index, Text, column, func, text
from sqlalchemy.orm import Mapped, mapped_column

from outgate.database import CreatedAt, Model, OrgId

MATCH_KEY_NAMES = ("reference_key", "container_key", "lane_key")


def build_match_key(value: ColumnElement[str] | str) -> ColumnElement[str]:
    """Build the SQL that removes differences in letter case, accents, spacing and punctuation."""
    folded_value = func.lower(func.normalize(value, text("NFKD")))
    return func.regexp_replace(folded_value, "[^[:alnum:]]", "", "g", type_=Text)


def _build_computed_key(column_name: str) -> Computed:
    return Computed(build_match_key(column(column_name)), persisted=True)


class LoadStatus(StrEnum):
    MOVING = auto()
    STUCK = auto()
    DELIVERED = auto()
    CANCELLED = auto()


class Customer(Model):
    """A copy of a platform customer. `id` is the platform's and is unique within an org."""

    __tablename__ = "customers"

    org_id: Mapped[OrgId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    email: Mapped[str | None]

    name_key: Mapped[str] = mapped_column(_build_computed_key("name"))


class Load(Model):
    """A copy of a platform load. `id` is the platform's and is unique within an org.

    Customer and user ids have no foreign key, because a load can arrive before those records.
    """

    __tablename__ = "loads"
    __table_args__ = (
        Index(None, "org_id", "reference", "id"),
        Index(None, "org_id", "lane_name"),
        # One index for each alternative of `is_current`, so that it reads no closed history.
        Index(None, "org_id", "status"),
        Index(None, "org_id", "status_changed_at"),
        Index(None, "org_id", "at_risk"),
        Index(None, "needs_user_ids", postgresql_using="gin"),
        # These two serve the text filter.
        Index(None, "org_id", "customer_id"),
        Index(
            "ix_loads_match_keys",
            *MATCH_KEY_NAMES,
            postgresql_using="gin",
            postgresql_ops=dict.fromkeys(MATCH_KEY_NAMES, "gin_trgm_ops"),
            # In kB. A short pending list batches a sync's writes, and a lookup reads it quickly.
            postgresql_with={"gin_pending_list_limit": 64},
        ),
    )

    org_id: Mapped[OrgId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    reference: Mapped[str]
    container: Mapped[str]
    lane: Mapped[str]
    customer_id: Mapped[str]
    status: Mapped[LoadStatus]
    at_risk: Mapped[bool]
    eta: Mapped[datetime | None]
    updated_at: Mapped[datetime]

    needs_user_ids: Mapped[list[str]] = mapped_column(default=list)
    stuck_reason: Mapped[str | None]
    last_free_day: Mapped[date | None]
    empty_return_deadline: Mapped[date | None]
    dispatcher_id: Mapped[str | None]
    driver_id: Mapped[str | None]
    appointment_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    departed_at: Mapped[datetime | None]
    out_gate_at: Mapped[datetime | None]
    in_gate_at: Mapped[datetime | None]

    status_changed_at: Mapped[CreatedAt]
    reference_key: Mapped[str] = mapped_column(_build_computed_key("reference"))
    container_key: Mapped[str] = mapped_column(_build_computed_key("container"))
    lane_key: Mapped[str] = mapped_column(_build_computed_key("lane"))
    # Short enough for an index entry, a page cursor and a channel's `link_id`.
    lane_name: Mapped[str] = mapped_column(Computed(func.left(column("lane"), 200), persisted=True))

    @property
    def assignee_ids(self) -> set[str]:
        return {user_id for user_id in (self.dispatcher_id, self.driver_id) if user_id}


class AttentionRequest(Model):
    """A message about a load, such as an escalation or an approval, that waits for a user."""

    __tablename__ = "attention_requests"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    load_id: Mapped[str] = mapped_column(primary_key=True, index=True)
