"""Records in PostgreSQL who has an open socket, so that every process can tell."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import Exists, SQLColumnExpression, any_, delete, exists, func, insert, update

from outgate.database import bind_text_array
from outgate.extensions import db
from outgate.realtime.models import SocketLease

LEASE_DURATION = timedelta(seconds=30)
RENEWAL_INTERVAL = timedelta(seconds=10)
# Until then, a process that was only cut off from PostgreSQL can still renew an expired lease.
EXPIRED_LEASE_RETENTION = timedelta(days=1)


def has_open_socket(user_id: SQLColumnExpression[str]) -> Exists:
    return exists().where(SocketLease.user_id == user_id, SocketLease.expires_at > func.now())


def create_lease(socket_id: str, user_id: str) -> None:
    db.session.execute(
        insert(SocketLease).values(
            socket_id=socket_id, user_id=user_id, expires_at=func.now() + LEASE_DURATION
        )
    )


def delete_lease(socket_id: str) -> None:
    db.session.execute(delete(SocketLease).where(SocketLease.socket_id == socket_id))


def renew_leases(socket_ids: Collection[str]) -> None:
    expires_at = func.now() + LEASE_DURATION
    is_due = SocketLease.expires_at < expires_at - RENEWAL_INTERVAL
    db.session.execute(
        update(SocketLease)
        .where(SocketLease.socket_id == any_(bind_text_array(socket_ids)), is_due)
        .values(expires_at=expires_at)
    )


def delete_expired_leases() -> None:
    is_expired = SocketLease.expires_at < func.now() - EXPIRED_LEASE_RETENTION
    db.session.execute(delete(SocketLease).where(is_expired))
