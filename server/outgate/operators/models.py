from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from outgate.database import CreatedAt, Model, OrgId, UuidPrimaryKey


class OperatorDomain(StrEnum):
    COMMAND = auto()
    BILLING = auto()
    PAYABLES = auto()
    COLLECTIONS = auto()


class ActionResult(StrEnum):
    DONE = auto()
    FAILED = auto()
    NEEDS_APPROVAL = auto()


class Operator(Model):
    __tablename__ = "operators"
    __table_args__ = (UniqueConstraint("org_id", "domain"),)

    # Text, because author, member and mention ids hold either a user's id or an operator's.
    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    org_id: Mapped[OrgId]
    name: Mapped[str]
    domain: Mapped[OperatorDomain]
    enabled: Mapped[bool] = mapped_column(default=True)


class OperatorAction(Model):
    """One tool call, shown under the operator's reply, which is `message_id`."""

    __tablename__ = "operator_actions"

    id: Mapped[UuidPrimaryKey]
    operator_id: Mapped[str] = mapped_column(ForeignKey("operators.id"))
    load_id: Mapped[str | None] = mapped_column(index=True)
    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), index=True)
    requested_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    summary: Mapped[str]
    result: Mapped[ActionResult]
    created_at: Mapped[CreatedAt]
