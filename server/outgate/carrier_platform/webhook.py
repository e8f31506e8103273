"""Authenticates and applies the events that the platform sends."""

import hmac
import re
import time
from typing import assert_never

from pydantic import TypeAdapter, ValidationError

from outgate.accounts.models import Org
from outgate.accounts.sync import store_users
from outgate.alerts.customer_replies import post_customer_reply
from outgate.carrier_platform.records import UserRecord, parse_records
from outgate.carrier_platform.schemas import (
    CustomerChangedEvent,
    CustomerRepliedEvent,
    LoadChangedEvent,
    OrgChangedEvent,
    PlatformEvent,
    UserChangedEvent,
)
from outgate.carrier_platform.sync import sync_org
from outgate.config import get_settings
from outgate.database import get_utc_now
from outgate.errors import ErrorCode, InvalidRequestError, UnauthorizedError
from outgate.extensions import db
from outgate.loads.sync import store_customers, store_loads

TIMESTAMP_TOLERANCE_SECONDS = 300
UNIX_TIMESTAMP = re.compile(r"[0-9]{1,12}")

EVENT_ADAPTER: TypeAdapter[PlatformEvent] = TypeAdapter(PlatformEvent)


def verify_signature(body: bytes, timestamp: str, signature: str) -> None:
    """The signature covers `timestamp`, which limits the replay of a captured request."""
    if (
        not UNIX_TIMESTAMP.fullmatch(timestamp)
        or abs(time.time() - int(timestamp)) > TIMESTAMP_TOLERANCE_SECONDS
    ):
        raise UnauthorizedError(
            ErrorCode.INVALID_CREDENTIALS,
            f"X-Platform-Timestamp must be a Unix time within {TIMESTAMP_TOLERANCE_SECONDS} s",
        )
    secret = get_settings().platform_webhook_secret.get_secret_value()
    expected = hmac.new(secret.encode(), f"{timestamp}.".encode() + body, "sha256").hexdigest()
    if not hmac.compare_digest(expected.encode(), signature.lower().encode()):
        raise UnauthorizedError(
            ErrorCode.INVALID_CREDENTIALS, "X-Platform-Signature does not match the request"
        )


def parse_event(body: bytes) -> PlatformEvent:
    try:
        return EVENT_ADAPTER.validate_json(body)
    except ValidationError as error:
        raise InvalidRequestError(ErrorCode.INVALID_REQUEST, str(error)) from error


def apply_event(event: PlatformEvent) -> None:
    if isinstance(event, OrgChangedEvent) or not db.session.get(Org, event.org_id):
        sync_org(event.org_id)

    match event:
        case OrgChangedEvent():
            pass
        case UserChangedEvent():
            store_users(event.org_id, parse_records(UserRecord, [event.user]), get_utc_now())
        case CustomerChangedEvent():
            store_customers(event.org_id, [event.customer])
        case LoadChangedEvent():
            store_loads(event.org_id, [event.load])
        case CustomerRepliedEvent():
            post_customer_reply(event.org_id, event.reply)
        case _:
            assert_never(event)
