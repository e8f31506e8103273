from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from outgate.database import Model, OrgId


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


class Load(Model):
    """A copy of a platform load. `id` is the platform's and is unique within an org.

    Customer and user ids have no foreign key, because a load can arrive before those records.
    """

    __tablename__ = "loads"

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
