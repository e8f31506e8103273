from concurrent.futures import ThreadPoolExecutor

import pytest
from flask import jsonify
from werkzeug import Response

from outgate.accounts.models import Org, User
from outgate.accounts.sync import replace_users
from outgate.carrier_platform.sync import sync_org
from outgate.database import get_utc_now
from outgate.extensions import celery, db
from outgate.loads.models import Customer, Load
from outgate.operators.directory import list_operators
from outgate.transaction import commit_transaction
from tests.support.factories import build_auth_headers
from tests.support.mock_platform import build_load_record, build_user_record


@pytest.fixture
def synced_org(mock_platform, org, user):
    mock_platform.put_org(
        org.id, users=[build_user_record(id=user.id)], loads=[build_load_record()]
    )
    return org


def run_periodic_sync():
    db.session.commit()
    celery.tasks["carrier_platform.sync_all_orgs"]()
    db.session.expire_all()


def test_periodic_sync_imports_a_new_org(mock_platform):
    account = build_user_record(role="driver")
    with mock_platform.drop_webhooks():
        org_id = mock_platform.put_org(
            timeZone="America/Chicago",
            users=[account],
            customers=[{"id": "C9", "name": "Bluefin Foods"}],
            loads=[build_load_record()],
        )

    run_periodic_sync()

    assert db.session.get(Org, org_id).time_zone == "America/Chicago"
    assert db.session.get(User, account["id"]).role == "driver"
    assert db.session.get(Customer, (org_id, "C9")).name == "Bluefin Foods"
    assert db.session.get(Load, (org_id, "L1")).reference == "DR-1001"


def test_org_has_four_operators_after_repeated_syncs(mock_platform):
    org_id = mock_platform.put_org()

    run_periodic_sync()

    assert len(list_operators(org_id)) == 4


def test_sync_without_changes_emits_no_event(synced_org, user, connect_socket):
    socket = connect_socket(user)

    run_periodic_sync()

    assert socket.list_event_names() == []


def test_sync_without_changes_advances_synced_at(synced_org):
    previous_synced_at = synced_org.synced_at

    run_periodic_sync()

    assert synced_org.synced_at > previous_synced_at


def test_failed_sync_keeps_synced_at(mock_platform, synced_org):
    previous_synced_at = synced_org.synced_at
    mock_platform.queue_responses(f"/v1/orgs/{synced_org.id}/loads", Response(status=403))

    run_periodic_sync()

    assert synced_org.synced_at == previous_synced_at


def test_failure_of_one_org_does_not_stop_the_next(mock_platform, synced_org):
    with mock_platform.drop_webhooks():
        next_org_id = mock_platform.put_org()
    mock_platform.queue_responses(f"/v1/orgs/{synced_org.id}/users", Response(status=403))

    run_periodic_sync()

    assert db.session.get(Org, next_org_id).synced_at


def test_failed_user_list_deactivates_nobody(mock_platform, synced_org, user):
    mock_platform.queue_responses(f"/v1/orgs/{synced_org.id}/users", Response(status=403))

    run_periodic_sync()

    assert user.active


def test_overlapping_syncs_publish_a_missed_change_once(
    app, mock_platform, synced_org, user, connect_socket
):
    socket = connect_socket(user)
    with mock_platform.drop_webhooks():
        mock_platform.put_load(synced_org.id, "L1", status="stuck")

    def run_sync(org_id):
        with app.app_context():
            sync_org(org_id)
            commit_transaction()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(run_sync, [synced_org.id] * 4))

    assert [load["status"] for load in socket.list_payloads("load:update")] == ["stuck"]


def test_user_missing_from_the_list_becomes_inactive(mock_platform, synced_org, user):
    mock_platform.put_org(synced_org.id, users=[build_user_record()])

    assert not user.active


def test_users_of_an_unlisted_org_become_inactive(mock_platform, user):
    run_periodic_sync()

    assert not user.active


@pytest.mark.parametrize("active", [True, False])
def test_invalid_user_record_still_determines_active(mock_platform, synced_org, user, active):
    record = build_user_record(id=user.id, role="mechanic", active=active)
    page = jsonify(items=[record], nextCursor=None)
    mock_platform.queue_responses(f"/v1/orgs/{synced_org.id}/users", page)

    run_periodic_sync()

    assert user.active is active


def test_list_read_before_a_deactivation_does_not_undo_it(mock_platform, synced_org, user):
    read_at = get_utc_now()
    mock_platform.put_user(synced_org.id, user.id, active=False)

    replace_users(synced_org.id, [build_user_record(id=user.id)], read_at)
    db.session.expire_all()

    assert not user.active


def test_list_read_before_a_user_was_added_does_not_deactivate_them(mock_platform, synced_org):
    read_at, account = get_utc_now(), build_user_record()
    mock_platform.put_user(synced_org.id, account["id"], **account)

    replace_users(synced_org.id, [], read_at)

    assert db.session.get(User, account["id"]).active


def test_reactivation_does_not_restore_an_earlier_token(client, mock_platform, synced_org, user):
    headers = build_auth_headers(user)

    mock_platform.put_user(synced_org.id, user.id, active=False)
    mock_platform.put_user(synced_org.id, user.id, active=True)

    assert client.get("/users", headers=headers).status_code == 401
