"""Contract routes for sign-in."""

from flask import Blueprint, request

from dev.mock_platform.contract import CONTRACT_PREFIX
from dev.mock_platform.store import JsonObject, MockAccount, get_store
from outgate.carrier_platform.records import Record

blueprint = Blueprint("accounts", __name__, url_prefix=f"{CONTRACT_PREFIX}/accounts")


class LookupRequest(Record):
    email: str


class VerifyRequest(LookupRequest):
    password: str


@blueprint.post("/verify")
def verify_credentials() -> JsonObject:
    body = VerifyRequest.model_validate(request.get_json())
    return _serialize_result(get_store().verify_credentials(body.email, body.password))


@blueprint.post("/lookup")
def find_account() -> JsonObject:
    body = LookupRequest.model_validate(request.get_json())
    return _serialize_result(get_store().find_account(body.email))


def _serialize_result(account: MockAccount | None) -> JsonObject:
    if not account:
        return {"account": None}
    org, user = account
    return {"account": {"org": org.serialize_record(), "user": user.serialize_record()}}
