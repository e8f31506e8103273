"""Stores the platform's orgs and users."""

from collections.abc import Collection, Iterable
from datetime import datetime

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert

from outgate.accounts.models import AuthSession, Org, User
from outgate.carrier_platform.records import (
    OrgRecord,
    RawRecord,
    UserRecord,
    UserStatusRecord,
    parse_records,
)
from outgate.extensions import db
from outgate.operators.directory import create_missing_operators

USER_UPDATE_COLUMNS = ["email", "display_name", "role", "active", "synced_at"]


def lock_org(org_id: str) -> Org:
    """Serialize the writers of an org's platform data. Foreign key checks are not blocked."""
    statement = select(Org).where(Org.id == org_id).with_for_update(key_share=True)
    return db.session.scalars(statement.execution_options(populate_existing=True)).one()


def store_org(record: OrgRecord) -> Org:
    """Create or update an org with its operators, and lock it."""
    values = {"name": record.name, "time_zone": record.time_zone.key}
    statement = insert(Org).values(id=record.id, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=[Org.id], set_=values))
    create_missing_operators(record.id)
    return lock_org(record.id)


def store_users(org_id: str, records: Iterable[UserRecord], synced_at: datetime) -> None:
    """Store users as the platform reported them at `synced_at`, unless newer data is stored."""
    rows_by_id = {
        record.id: record.model_dump(by_alias=False) | {"org_id": org_id, "synced_at": synced_at}
        for record in records
    }
    if not rows_by_id:
        return
    statement = insert(User)
    upsert = statement.on_conflict_do_update(
        index_elements=[User.id],
        set_={name: statement.excluded[name] for name in USER_UPDATE_COLUMNS},
        # A user never moves to another org, because their memberships would move too.
        where=(User.org_id == statement.excluded.org_id)
        & (User.synced_at <= statement.excluded.synced_at),
    )
    db.session.execute(upsert, list(rows_by_id.values()))
    _revoke_inactive_sessions(User.id.in_(rows_by_id))


def replace_users(org_id: str, raw_records: list[RawRecord], synced_at: datetime) -> None:
    """Store an org's complete user list. A user who is missing from it becomes inactive."""
    store_users(org_id, parse_records(UserRecord, raw_records), synced_at)
    # `active` is read separately, so an invalid name or role neither ends nor extends access.
    active_ids = [user.id for user in parse_records(UserStatusRecord, raw_records) if user.active]
    _deactivate_users((User.org_id == org_id) & User.id.not_in(active_ids), synced_at)


def deactivate_unlisted_orgs(listed_org_ids: Collection[str], synced_at: datetime) -> None:
    """Deactivate the users of every org that the platform no longer lists."""
    _deactivate_users(User.org_id.not_in(listed_org_ids), synced_at)


def _deactivate_users(user_filter: ColumnElement[bool], synced_at: datetime) -> None:
    db.session.execute(
        update(User)
        .where(user_filter, User.active, User.synced_at <= synced_at)
        .values(active=False, synced_at=synced_at)
    )
    _revoke_inactive_sessions(user_filter)


def _revoke_inactive_sessions(user_filter: ColumnElement[bool]) -> None:
    """Reactivating an account must not restore the token on a lost phone."""
    inactive_user_ids = select(User.id).where(user_filter, ~User.active)
    db.session.execute(
        update(AuthSession)
        .where(AuthSession.user_id.in_(inactive_user_ids), ~AuthSession.revoked)
        .values(revoked=True)
    )
