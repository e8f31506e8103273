from datetime import datetime
from uuid import UUID

from pydantic import Field

from outgate.alerts.message_schemas import EscalationSchema
from outgate.schemas import OutputSchema


class HomeEscalationSchema(OutputSchema):
    message_id: UUID
    conversation_id: UUID
    parent_id: UUID | None
    author_id: str
    reason: str
    location: str | None = Field(description="The load's reference, or else the channel's name")
    created_at: datetime
    escalation: EscalationSchema


class UnreadThreadSchema(OutputSchema):
    """A thread and its latest unread reply."""

    conversation_id: UUID
    conversation_name: str | None
    parent_id: UUID
    message_id: UUID
    sequence: int
    author_id: str
    body: str
    created_at: datetime
    unread_count: int = Field(description="At most 100")


class HomeSchema(OutputSchema):
    stuck_count: int
    at_risk_count: int
    needs_me_count: int
    escalations: list[HomeEscalationSchema] = Field(description="Unresolved; open ones first")
    unread_threads: list[UnreadThreadSchema] = Field(description="Latest reply first")
