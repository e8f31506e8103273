from datetime import datetime
from uuid import UUID

from outgate.operators.models import ActionResult, OperatorDomain
from outgate.paging import Page
from outgate.schemas import OutputSchema


class OperatorSchema(OutputSchema):
    id: str
    org_id: str
    name: str
    domain: OperatorDomain
    enabled: bool


class OperatorPageSchema(Page[OperatorSchema]):
    pass


class OperatorActionSchema(OutputSchema):
    id: UUID
    operator_id: str
    load_id: str | None
    message_id: UUID
    requested_by: str
    summary: str
    result: ActionResult
    created_at: datetime
