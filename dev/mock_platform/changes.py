"""Changes the platform's data. Each function returns whether the server accepted its webhook."""

from collections.abc import Collection
from datetime import UTC, datetime
from http import HTTPStatus

from flask import abort

from dev.mock_platform.store import JsonObject, MockLoad, MockOrg, MockUser, get_store
from dev.mock_platform.webhook import send_event
from outgate.carrier_platform.schemas import LoadChangedEvent, OrgChangedEvent, UserChangedEvent


def add_default_updated_at(fields: JsonObject) -> JsonObject:
    return {"updatedAt": datetime.now(UTC).isoformat()} | fields


def replace_org(org: MockOrg) -> bool:
    with get_store().edit_state() as state:
        _require_unique_users(org.id, org.users.values())
        state.orgs[org.id] = org
    return send_event(OrgChangedEvent(org_id=org.id))


def update_load(org_id: str, load_id: str, fields: JsonObject) -> bool:
    with get_store().edit_state():
        loads = get_store().get_org(org_id).loads
        previous = loads[load_id].record if load_id in loads else {}
        record = previous | add_default_updated_at(fields) | {"id": load_id}
        loads[load_id] = MockLoad(record=record)
    return send_event(LoadChangedEvent(org_id=org_id, load=record))


def update_user(org_id: str, user_id: str, fields: JsonObject) -> bool:
    with get_store().edit_state():
        users = get_store().get_org(org_id).users
        previous = users[user_id].model_dump() if user_id in users else {}
        user = MockUser.model_validate(previous | fields | {"id": user_id})
        _require_unique_users(org_id, [user])
        users[user_id] = user
    return send_event(UserChangedEvent(org_id=org_id, user=user.serialize_record()))


def _require_unique_users(org_id: str, users: Collection[MockUser]) -> None:
    user_ids = {user.id for user in users}
    emails = {user.email.lower() for user in users}
    for org, user in get_store().list_accounts():
        if org.id != org_id and (user.id in user_ids or user.email.lower() in emails):
            abort(HTTPStatus.CONFLICT, f"id={user.id} or email={user.email} is in org {org.id}")
