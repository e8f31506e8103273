from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, ForeignKey, UniqueConstraint, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from outgate.database import CreatedAt, Model, OrgId, UuidPrimaryKey
from outgate.files.models import FileKind


class OperatorDomain(StrEnum):
    COMMAND = auto()
    BILLING = auto()
    PAYABLES = auto()
    COLLECTIONS = auto()


class ActionResult(StrEnum):
    DONE = auto()
    FAILED = auto()
    NEEDS_APPROVAL = auto()


class Decision(StrEnum):
    APPROVED = auto()
    REJECTED = auto()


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
    requested_by: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    summary: Mapped[str]
    result: Mapped[ActionResult]
    created_at: Mapped[CreatedAt]

    # The interpreter's ToolCall, which runs again at approval and at a retry.
    call: Mapped[dict[str, Any]] = mapped_column(server_default="{}")
    # The fields of ActionCardSchema.
    card_fields: Mapped[dict[str, Any]] = mapped_column(server_default="{}")
    decision: Mapped[Decision | None]
    decided_at: Mapped[datetime | None]
    is_running: Mapped[bool] = mapped_column(default=False, server_default="false")
    failure_reason: Mapped[str | None]
    can_retry: Mapped[bool] = mapped_column(default=False, server_default="false")

    @hybrid_property
    def card(self) -> dict[str, Any]:
        return {"title": self.summary} | self.card_fields

    @card.inplace.expression
    @classmethod
    def _build_card_sql(cls) -> ColumnElement[dict[str, Any]]:
        return func.jsonb_build_object("title", cls.summary, type_=JSONB).op("||")(cls.card_fields)

    def set_result(
        self, result: ActionResult, failure_reason: str | None = None, *, can_retry: bool = False
    ) -> None:
        self.result = result
        self.failure_reason = failure_reason
        self.can_retry = can_retry
        self.is_running = False


class EmailAttempt(Model):
    """An action's email, committed apart from its job so that it survives a crash of the job."""

    __tablename__ = "operator_email_attempts"

    action_id: Mapped[UUID] = mapped_column(ForeignKey("operator_actions.id"), primary_key=True)
    is_accepted: Mapped[bool] = mapped_column(default=False)


class OperatorTurn(Model):
    """The context that an operator's reply, `message_id`, gives the next request in its thread."""

    __tablename__ = "operator_turns"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    # An approved action's outcome has the request of its proposal. Version 1.0.0 stored None.
    request_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id"), index=True)
    requested_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
    # Empty if the next request has nothing to continue.
    interpretation: Mapped[dict[str, Any]]


class DocumentRequest(Model):
    """An open request for a load's paperwork. `message_id` is the message that asks the driver."""

    __tablename__ = "document_requests"

    message_id: Mapped[UUID] = mapped_column(ForeignKey("messages.id"), primary_key=True)
    org_id: Mapped[OrgId]
    load_id: Mapped[str] = mapped_column(index=True)
    kind: Mapped[FileKind]
    requested_by: Mapped[str] = mapped_column(ForeignKey("users.id"))
