from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from outgate.files.schemas import PostedFileSchema
from outgate.loads.models import LoadStatus
from outgate.operators.schemas import PostedActionSchema
from outgate.paging import Page, PageQuery
from outgate.schemas import OutputSchema

MAX_FILTER_LENGTH = 200


class LoadListQuery(PageQuery):
    status: LoadStatus | None = None
    scope: Literal["all", "current"] = Field(
        default="all", description="`current`: open, in need of attention, or recently closed"
    )
    text: str = Field(
        default="",
        max_length=MAX_FILTER_LENGTH,
        description="Part of a reference, container number, lane or customer name",
    )


class NameListQuery(PageQuery):
    name: str = Field(default="", max_length=MAX_FILTER_LENGTH, description="Part of a name")


class LoadSchema(OutputSchema):
    """A load as one user sees it: `needsUserIds` has their id while a message waits for them."""

    id: str
    reference: str
    container: str
    lane: str
    customer_id: str
    customer_name: str | None
    status: LoadStatus
    status_changed_at: datetime
    at_risk: bool
    needs_user_ids: list[str]
    eta: datetime | None
    updated_at: datetime
    stuck_reason: str | None
    last_free_day: date | None
    empty_return_deadline: date | None
    dispatcher_id: str | None
    driver_id: str | None
    appointment_at: datetime | None
    arrived_at: datetime | None
    departed_at: datetime | None
    out_gate_at: datetime | None
    in_gate_at: datetime | None


class LoadPageSchema(Page[LoadSchema]):
    synced_at: datetime | None = Field(
        default=None, description="The org's last successful sync with the platform"
    )


class LoadDetailSchema(LoadSchema):
    """Files and actions are those that the user can read, newest first."""

    channel_id: UUID | None
    files: list[PostedFileSchema]
    operator_actions: list[PostedActionSchema]


class LoadsRefreshSchema(OutputSchema):
    """Tells the app to refetch its loads, because too many changed to send each one."""

    changed_count: int


class CustomerSchema(OutputSchema):
    id: str
    name: str


class CustomerPageSchema(Page[CustomerSchema]):
    pass


class LaneSchema(OutputSchema):
    name: str


class LanePageSchema(Page[LaneSchema]):
    pass
