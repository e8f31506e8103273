"""Sends load changes to the org's connected users."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import select

from outgate.accounts.models import User
from outgate.conversations.access import Identity
from outgate.extensions import db
from outgate.loads.models import AttentionRequest, Load
from outgate.loads.predicates import select_waiting_load_ids
from outgate.loads.schemas import LoadSchema, LoadsRefreshSchema
from outgate.loads.summaries import get_load_summary, select_load_summaries
from outgate.realtime.publish import get_org_room, get_user_room, publish_event

MAX_LOAD_EVENT_COUNT = 50


def publish_load_changes(org_id: str, load_ids: Collection[str]) -> None:
    """Publish each changed load, or one `loads:refresh` if there are too many."""
    if not load_ids:
        return
    if len(load_ids) > MAX_LOAD_EVENT_COUNT:
        refresh = LoadsRefreshSchema(changed_count=len(load_ids))
        publish_event("loads:refresh", refresh, [get_org_room(org_id)])
        return

    needed_ids_by_load_id = _group_needed_user_ids(org_id, load_ids)
    statement = select_load_summaries(org_id).where(Load.id.in_(load_ids))
    for row in db.session.execute(statement).all():
        load = LoadSchema.model_validate(row)
        needed_ids = needed_ids_by_load_id[load.id]
        publish_event("load:update", load, _list_rooms_excluding(org_id, needed_ids))
        for user_id in needed_ids:
            user_load = get_load_summary(Identity(user_id, org_id), load.id)
            publish_event("load:update", user_load, [get_user_room(user_id)])


def _group_needed_user_ids(org_id: str, load_ids: Collection[str]) -> defaultdict[str, set[str]]:
    statement = (
        select_waiting_load_ids(User)
        .join(User, User.id == AttentionRequest.user_id)
        .add_columns(User.id)
        .where(User.org_id == org_id, AttentionRequest.load_id.in_(load_ids))
    )
    user_ids_by_load_id = defaultdict(set)
    for load_id, user_id in db.session.execute(statement):
        user_ids_by_load_id[load_id].add(user_id)
    return user_ids_by_load_id


def _list_rooms_excluding(org_id: str, excluded_user_ids: set[str]) -> list[str]:
    if not excluded_user_ids:
        return [get_org_room(org_id)]
    statement = select(User.id).where(
        User.org_id == org_id, User.active, User.id.not_in(excluded_user_ids)
    )
    return [get_user_room(user_id) for user_id in db.session.scalars(statement)]
