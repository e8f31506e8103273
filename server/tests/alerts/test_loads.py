from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
import time_machine

from outgate.alerts.load_alerts import notify_due_deadlines
from outgate.conversations.service import get_or_create_load_channel
from outgate.conversations.user_state import set_notify_level
from outgate.database import get_utc_now
from outgate.loads.sync import store_loads
from outgate.transaction import commit_transaction
from tests.support.alerts import list_alert_titles, list_alerts, list_push_kinds
from tests.support.jobs import run_pending_jobs
from tests.support.mock_platform import build_load_record

LATER = "2025-02-28T10:00:00Z"
NEW_YORK = ZoneInfo("America/New_York")
# The UTC date is already March 4.
MARCH_3_EVENING = datetime(2027, 3, 3, 22, tzinfo=NEW_YORK).timestamp()
MARCH_3_MIDNIGHT = datetime(2027, 3, 3, 0, 5, tzinfo=NEW_YORK).timestamp()


def sync_loads(org, *records):
    changes = store_loads(org.id, records)
    org.synced_at = get_utc_now()
    commit_transaction()
    run_pending_jobs()
    return [change.load for change in changes]


@pytest.fixture
def load(org):
    return sync_loads(org, build_load_record())[0]


def check_deadlines_at(timestamp):
    with time_machine.travel(timestamp):
        notify_due_deadlines()


@pytest.mark.usefixtures("load")
@pytest.mark.parametrize(
    ("fields", "expected_titles"),
    [
        ({"atRisk": True}, ["DR-1001 is at risk"]),
        ({"status": "stuck"}, ["DR-1001 is stuck"]),
        ({"status": "stuck", "atRisk": True}, ["DR-1001 is stuck"]),
        ({"status": "cancelled", "atRisk": True}, []),
        ({"lane": "Newark-Edison"}, []),
    ],
)
def test_load_change_alerts_dispatchers(client, org, user, fields, expected_titles):
    sync_loads(org, build_load_record(**fields))

    assert list_alert_titles(client, user) == expected_titles


@pytest.mark.usefixtures("load")
def test_load_that_stays_at_risk_alerts_once(client, org, user):
    sync_loads(org, build_load_record(atRisk=True))

    sync_loads(org, build_load_record(atRisk=True))
    sync_loads(org, build_load_record(atRisk=True, updatedAt=LATER))

    assert len(list_alerts(client, user)) == 1


def test_muted_load_channel_silences_the_push(connect_socket, org, load, user):
    set_notify_level(user, get_or_create_load_channel(load).id, "muted")
    socket = connect_socket(user)

    sync_loads(org, build_load_record(atRisk=True, dispatcherId=user.id))

    assert len(socket.list_payloads("alert:new")) == 1
    assert list_push_kinds(socket) == []


def test_first_import_of_1000_at_risk_loads_creates_no_alert(client, org, user):
    records = [
        build_load_record(id=f"L{number}", atRisk=True, lastFreeDay="2027-03-04")
        for number in range(1000)
    ]

    with time_machine.travel(MARCH_3_EVENING):
        sync_loads(org, *records)
    check_deadlines_at(MARCH_3_EVENING)

    assert list_alerts(client, user) == []


@pytest.mark.usefixtures("load")
@pytest.mark.parametrize(
    ("fields", "expected_titles"),
    [
        ({"lastFreeDay": "2027-03-04"}, ["DR-1001: last free day tomorrow"]),
        ({"emptyReturnDeadline": "2027-03-04"}, ["DR-1001: empty due back tomorrow"]),
        ({"lastFreeDay": "2027-03-05"}, []),
        ({"lastFreeDay": "2027-03-04", "outGateAt": LATER}, []),
        ({"emptyReturnDeadline": "2027-03-04", "inGateAt": LATER}, []),
    ],
)
def test_unmet_deadline_alerts_once_on_the_local_day_before(
    client, org, user, fields, expected_titles
):
    sync_loads(org, build_load_record(**fields))

    check_deadlines_at(MARCH_3_EVENING)
    check_deadlines_at(MARCH_3_EVENING)

    assert list_alert_titles(client, user) == expected_titles


@pytest.mark.usefixtures("load")
def test_deadline_alert_waits_for_the_morning(client, org, user):
    sync_loads(org, build_load_record(lastFreeDay="2027-03-04"))

    check_deadlines_at(MARCH_3_MIDNIGHT)

    assert list_alerts(client, user) == []
