"""The records of the platform contract; see docs/platform.md."""

import logging
from collections.abc import Iterable
from datetime import UTC, date, datetime
from typing import Annotated, Any, TypeVar
from zoneinfo import ZoneInfo

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    ValidationError,
)
from pydantic.alias_generators import to_camel

from outgate.accounts.models import Role
from outgate.loads.models import LoadStatus

logger = logging.getLogger(__name__)

# PostgreSQL text cannot hold NUL. Pydantic itself rejects an unpaired surrogate.
Text = Annotated[str, Field(max_length=2000, pattern=r"^[^\x00]*$")]
# For indexed columns: a B-tree entry holds at most 2,704 bytes.
ShortText = Annotated[Text, Field(max_length=200)]
# An id is also a segment of a URL path.
RecordId = Annotated[str, Field(max_length=200, pattern=r"^[^\x00/]+$")]
# The bounds keep a conversion to any time zone inside the range of `datetime`.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda value: value.astimezone(UTC)),
]
OptionalText = Annotated[str, BeforeValidator(lambda text: text or "")]
# Decoded JSON that `parse_records` has not validated yet.
RawRecord = Any


class Record(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        coerce_numbers_to_str=True,
        hide_input_in_errors=True,
    )


class RecordReference(Record):
    id: RecordId


class OrgRecord(RecordReference):
    name: Text
    time_zone: ZoneInfo


class UserStatusRecord(RecordReference):
    active: bool


class UserRecord(UserStatusRecord):
    email: Text
    display_name: Text
    role: Role


class AccountRecord(Record):
    org: OrgRecord
    user: UserRecord


class AccountResult(Record):
    account: AccountRecord | None


class CustomerRecord(RecordReference):
    name: Text
    email: Text | None = None


class CustomerReplyRecord(RecordReference):
    """`subject` and `body` are bounded only by the size of the webhook's request."""

    customer_id: RecordId
    load_id: RecordId | None = None
    from_email: Annotated[ShortText, Field(min_length=1)]
    subject: OptionalText = ""
    body: OptionalText = ""


class LoadRecord(RecordReference):
    reference: ShortText
    container: ShortText
    lane: Text
    customer_id: RecordId
    status: LoadStatus
    at_risk: bool
    eta: Timestamp | None = None
    updated_at: Timestamp

    needs_user_ids: Annotated[list[RecordId], BeforeValidator(lambda ids: ids or [])] = Field(
        default_factory=list
    )
    stuck_reason: Text | None = None
    last_free_day: date | None = None
    empty_return_deadline: date | None = None
    dispatcher_id: RecordId | None = None
    driver_id: RecordId | None = None
    appointment_at: Timestamp | None = None
    arrived_at: Timestamp | None = None
    departed_at: Timestamp | None = None
    out_gate_at: Timestamp | None = None
    in_gate_at: Timestamp | None = None


class RecordPage(Record):
    items: list[RawRecord]
    next_cursor: str | None


RecordType = TypeVar("RecordType", bound=Record)


def parse_records(
    record_type: type[RecordType], raw_records: Iterable[RawRecord]
) -> list[RecordType]:
    """Return the valid records. Each invalid record is logged and skipped."""
    records = []
    for raw_record in raw_records:
        try:
            records.append(record_type.model_validate(raw_record))
        except ValidationError as error:
            record_id = raw_record.get("id") if isinstance(raw_record, dict) else None
            logger.warning("Skipped invalid record id=%.200r: %s", record_id, error)
    return records
