"""The parts of a message that make it an escalation or a customer email."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from outgate.alerts.models import EmailState, EscalationState
from outgate.schemas import Identifier, InputSchema, OutputSchema


class EscalationRequest(InputSchema):
    assignee_id: Identifier | None = None
    source_message_id: UUID | None = Field(default=None, description="The escalated message")


class EscalationSchema(OutputSchema):
    state: EscalationState
    assignee_id: str | None
    source_message_id: UUID | None
    source_parent_id: UUID | None
    acknowledged_by: str | None
    acknowledged_at: datetime | None
    resolved_by: str | None
    resolved_at: datetime | None


class CustomerEmailSchema(OutputSchema):
    state: EmailState
    customer_name: str
    address: str
    subject: str
    truncated: bool = Field(description="The message's body is only the start of the email")
