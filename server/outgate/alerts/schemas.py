from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from outgate.alerts.models import AlertKind, EscalationState, PushKind
from outgate.messages.schemas import MessageBody
from outgate.paging import Page, PageSizeQuery
from outgate.schemas import Identifier, InputSchema, OutputSchema, Revision

MAX_READ_COUNT = 500
MAX_SOURCE_COUNT = 50


class AlertListQuery(PageSizeQuery):
    limit: int = Field(default=50, ge=1, le=200)
    cursor: UUID | None = None
    kind: AlertKind | None = None
    unread_only: bool = False


class SourceReadRequest(InputSchema):
    source_id: Identifier = Field(description="A conversation's, thread parent's or load's id")
    created_until: AwareDatetime = Field(description="Later alerts stay unread")


class AlertReadRequest(InputSchema):
    alert_ids: list[UUID] = Field(max_length=MAX_READ_COUNT)
    sources: list[SourceReadRequest] = Field(default=[], max_length=MAX_SOURCE_COUNT)


class ThreadReadRequest(InputSchema):
    sequence: Revision


class NotificationSwitchRequest(InputSchema):
    kind: Literal["message", "mention", "customer_reply", "load_at_risk"]
    enabled: bool


class EmailAnswerRequest(InputSchema):
    client_id: Identifier
    body: MessageBody


class AlertSchema(OutputSchema):
    id: UUID
    user_id: str
    kind: AlertKind
    ref_id: str = Field(description="The load's id for `load_at_risk`, otherwise the message's")
    read: bool
    created_at: datetime
    title: str
    body: str
    conversation_id: UUID | None
    parent_id: UUID | None
    escalation_state: EscalationState | None
    deep_link_url: str = Field(description="The same as in the alert's push")


class AlertPageSchema(Page[AlertSchema]):
    unread_count: int = Field(default=0, description="Of every kind, whatever the filter")


class AlertsReadSchema(OutputSchema):
    """The alerts that have just become read."""

    alert_ids: list[UUID]


class ThreadChangeSchema(OutputSchema):
    """The user's unread replies in a thread have changed."""

    conversation_id: UUID
    parent_id: UUID
    has_unread: bool


class PushMessageSchema(OutputSchema):
    title: str
    body: str
    deep_link_url: str
    kind: PushKind
    conversation_id: UUID | None
    is_operator_answer: bool = Field(
        description="Whether it is a reply by an operator that the thread's parent mentions"
    )


class NotificationSwitchesSchema(OutputSchema):
    silenced_kinds: list[PushKind]


class EmailBodySchema(OutputSchema):
    body: str
