"""The webhook's events. A new event joins `PlatformEvent` and gets a case in `apply_event`."""

from typing import Annotated, Literal

from pydantic import Field

from outgate.carrier_platform.records import CustomerReplyRecord, RawRecord, Record, RecordId


class OrgEvent(Record):
    org_id: RecordId


class OrgChangedEvent(OrgEvent):
    type: Literal["org.changed"] = "org.changed"


class UserChangedEvent(OrgEvent):
    type: Literal["user.changed"] = "user.changed"
    user: RawRecord


class CustomerChangedEvent(OrgEvent):
    type: Literal["customer.changed"] = "customer.changed"
    customer: RawRecord


class LoadChangedEvent(OrgEvent):
    type: Literal["load.changed"] = "load.changed"
    load: RawRecord


class CustomerRepliedEvent(OrgEvent):
    type: Literal["customer.replied"] = "customer.replied"
    reply: CustomerReplyRecord


PlatformEvent = Annotated[
    OrgChangedEvent
    | UserChangedEvent
    | CustomerChangedEvent
    | LoadChangedEvent
    | CustomerRepliedEvent,
    Field(discriminator="type"),
]
