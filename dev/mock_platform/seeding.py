"""Routes with which tests and demo data create records. They are not part of the contract."""

from http import HTTPStatus
from zoneinfo import ZoneInfo

from flask import Blueprint, request
from pydantic import Field, TypeAdapter

from dev.mock_platform import changes
from dev.mock_platform.ledger import Ledger
from dev.mock_platform.store import JsonObject, MockLoad, MockOrg, MockUser
from outgate.carrier_platform.records import CustomerRecord, Record

blueprint = Blueprint("seeding", __name__, url_prefix="/dev/orgs/<org_id>")

FIELDS_ADAPTER = TypeAdapter(JsonObject)

DeliveryResponse = tuple[dict[str, bool], HTTPStatus]


class OrgRequest(Record):
    name: str
    time_zone: ZoneInfo = ZoneInfo("America/New_York")
    users: list[MockUser] = Field(default_factory=list)
    customers: list[CustomerRecord] = Field(default_factory=list)
    loads: list[JsonObject] = Field(default_factory=list)
    accounting: Ledger | None = Ledger(has_default_records=True)


@blueprint.put("")
def put_org(org_id: str) -> DeliveryResponse:
    """Create an org or replace all of its records."""
    body = OrgRequest.model_validate_json(request.get_data())
    org = MockOrg(
        id=org_id,
        name=body.name,
        time_zone=body.time_zone,
        users={user.id: user for user in body.users},
        customers={customer.id: customer for customer in body.customers},
        loads={
            str(load.get("id")): MockLoad(record=changes.add_default_updated_at(load))
            for load in body.loads
        },
        accounting=body.accounting,
    )
    return build_delivery_response(changes.replace_org(org))


@blueprint.put("/loads/<load_id>")
def put_load(org_id: str, load_id: str) -> DeliveryResponse:
    """Create or update a load. Omitted fields keep their values; `updatedAt` defaults to now."""
    fields = FIELDS_ADAPTER.validate_json(request.get_data())
    return build_delivery_response(changes.update_load(org_id, load_id, fields))


@blueprint.put("/users/<user_id>")
def put_user(org_id: str, user_id: str) -> DeliveryResponse:
    """Create or update a user. Omitted fields keep their values."""
    fields = FIELDS_ADAPTER.validate_json(request.get_data())
    return build_delivery_response(changes.update_user(org_id, user_id, fields))


def build_delivery_response(is_delivered: bool) -> DeliveryResponse:
    return {"delivered": is_delivered}, HTTPStatus.OK if is_delivered else HTTPStatus.ACCEPTED
