from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from outgate.operators.models import ActionResult, Decision, OperatorDomain
from outgate.paging import Page
from outgate.schemas import InputSchema, OutputSchema


class OperatorSchema(OutputSchema):
    id: str
    org_id: str
    name: str
    domain: OperatorDomain
    enabled: bool
    available: bool = Field(description="Whether it accepts requests from the current user's role")
    introduction: str
    example_requests: list[str]
    load_requests: list[str] = Field(description="Examples for a conversation that has a load")


class OperatorPageSchema(Page[OperatorSchema]):
    pass


class SuggestionSchema(OutputSchema):
    """A chip under an operator's reply."""

    label: str
    text: str = Field(description="The message to send, with any mention that it needs")


class StepState(StrEnum):
    DONE = auto()
    WARNING = auto()
    # Runs on approval.
    PENDING = auto()
    FAILED = auto()


class ActionStepSchema(OutputSchema):
    title: str
    detail: str | None = None
    state: StepState = StepState.DONE


class MessageLocationSchema(OutputSchema):
    conversation_id: UUID
    message_id: UUID
    parent_id: UUID | None
    sequence: int


class ActionColumnSchema(OutputSchema):
    title: str
    is_numeric: bool = False


class ActionRowSchema(OutputSchema):
    cells: list[str]
    detail: str | None = Field(default=None, description="A second line under the cells")
    load_id: str | None = Field(default=None, description="The load that the row opens")
    message: MessageLocationSchema | None = Field(
        default=None, description="The message that the row opens"
    )


class ActionTableSchema(OutputSchema):
    """At most three columns."""

    columns: list[ActionColumnSchema]
    rows: list[ActionRowSchema]
    omitted_row_count: int = 0


class ActionAttachmentSchema(OutputSchema):
    name: str
    file_id: UUID | None = Field(default=None, description="Null until the file exists")


class ActionCardSchema(OutputSchema):
    title: str
    amount_cents: int | None = None
    steps: list[ActionStepSchema] = Field(default_factory=list)
    table: ActionTableSchema | None = None
    recipient: str | None = None
    attachments: list[ActionAttachmentSchema] = Field(default_factory=list)
    text: str | None = Field(default=None, description="The exact text that the action sends")


class OperatorActionSchema(OutputSchema):
    id: UUID
    operator_id: str
    load_id: str | None
    message_id: UUID
    requested_by: str
    summary: str
    result: ActionResult
    card: ActionCardSchema
    decision: Decision | None
    decided_at: datetime | None
    is_running: bool = Field(description="Approved or retried; `result` changes when it finishes")
    failure_reason: str | None
    can_retry: bool = Field(description="Whether `requestedBy` can try the action again")
    created_at: datetime


class PostedActionSchema(OperatorActionSchema, MessageLocationSchema):
    """An operator action outside its conversation, with the location of its message."""

    load_reference: str | None


class PostedActionPageSchema(Page[PostedActionSchema]):
    pass


class DecisionRequest(InputSchema):
    decision: Decision
