from datetime import timedelta

import pytest
from sqlalchemy import literal, select

from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.realtime.models import SocketLease
from outgate.realtime.presence import delete_expired_leases, has_open_socket, renew_leases
from tests.support.factories import save_record


@pytest.fixture
def expired_socket_id(user):
    expires_at = get_utc_now() - timedelta(days=2)
    return save_record(
        SocketLease(socket_id=user.id, user_id=user.id, expires_at=expires_at)
    ).socket_id


def is_connected(user):
    return db.session.scalar(select(has_open_socket(literal(user.id))))


def test_user_stays_connected_while_a_second_device_is(connect_socket, user):
    connect_socket(user)

    connect_socket(user).close_connection()

    assert is_connected(user)


def test_renewal_extends_a_lease(user, expired_socket_id):
    renew_leases([expired_socket_id])

    assert is_connected(user)


def test_cleanup_deletes_only_expired_leases(connect_socket, user, expired_socket_id):
    connect_socket(user)

    delete_expired_leases()

    assert db.session.get(SocketLease, expired_socket_id) is None
    assert is_connected(user)
