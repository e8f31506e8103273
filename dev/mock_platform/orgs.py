"""Contract routes that the sync reads."""

from flask import Blueprint, request
from pydantic import AwareDatetime

from dev.mock_platform.contract import CONTRACT_PREFIX, build_page
from dev.mock_platform.store import JsonObject, get_store
from outgate.carrier_platform.records import Record

blueprint = Blueprint("orgs", __name__, url_prefix=f"{CONTRACT_PREFIX}/orgs")


class LoadQuery(Record):
    changed_since: AwareDatetime | None = None


@blueprint.get("")
def list_orgs() -> JsonObject:
    return build_page([org.serialize_record() for org in get_store().list_orgs()])


@blueprint.get("/<org_id>")
def get_org(org_id: str) -> JsonObject:
    return get_store().get_org(org_id).serialize_record()


@blueprint.get("/<org_id>/users")
def list_users(org_id: str) -> JsonObject:
    users = list(get_store().get_org(org_id).users.values())
    return build_page([user.serialize_record() for user in users])


@blueprint.get("/<org_id>/customers")
def list_customers(org_id: str) -> JsonObject:
    customers = list(get_store().get_org(org_id).customers.values())
    return build_page([customer.model_dump(mode="json") for customer in customers])


@blueprint.get("/<org_id>/loads")
def list_loads(org_id: str) -> JsonObject:
    changed_since = LoadQuery.model_validate(request.args.to_dict()).changed_since
    loads = list(get_store().get_org(org_id).loads.values())
    if changed_since:
        loads = [load for load in loads if load.changed_at >= changed_since]
    return build_page([load.record for load in loads])
