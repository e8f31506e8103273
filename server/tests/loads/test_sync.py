from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from outgate.carrier_platform.records import LoadRecord
from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.loads.models import Load
from outgate.loads.sync import store_customers, store_loads
from outgate.transaction import commit_transaction
from tests.support.factories import create_org
from tests.support.mock_platform import build_load_record

EARLIER = "2025-02-27T00:00:00Z"
LATER = "2025-03-01T00:00:00Z"
FIELD_NAMES = [field.alias for field in LoadRecord.model_fields.values()]
JSON_SCALARS = st.one_of(
    st.none(),
    st.booleans(),
    st.integers(),
    st.floats(),
    st.text(st.characters()),
    st.datetimes().map(lambda value: f"{value.isoformat()}-23:00"),
)


def list_load_ids(org):
    return db.session.scalars(select(Load.id).where(Load.org_id == org.id)).all()


def test_nine_field_record_is_stored_as_a_new_load(org):
    [change] = store_loads(org.id, [build_load_record()])

    assert (change.load.reference, change.previous_status) == ("DR-1001", None)


def test_change_carries_the_previous_status_and_risk(org):
    store_loads(org.id, [build_load_record()])

    [change] = store_loads(
        org.id, [build_load_record(status="stuck", atRisk=True, updatedAt=LATER)]
    )

    assert (change.previous_status, change.previous_at_risk) == ("moving", False)
    assert (change.load.status, change.load.at_risk) == ("stuck", True)


@pytest.mark.parametrize("fields", [{}, {"status": "stuck", "updatedAt": EARLIER}])
def test_repeated_or_older_record_changes_nothing(org, fields):
    store_loads(org.id, [build_load_record()])

    assert store_loads(org.id, [build_load_record(**fields)]) == []


def test_different_record_with_the_same_timestamp_is_stored(org):
    store_loads(org.id, [build_load_record()])

    [change] = store_loads(org.id, [build_load_record(status="stuck")])

    assert change.load.status == "stuck"


def test_newest_duplicate_in_a_batch_is_stored(org):
    records = [build_load_record(status="delivered", updatedAt=LATER), build_load_record()]

    [change] = store_loads(org.id, records)

    assert change.load.status == "delivered"


def test_optional_fields_are_stored(org):
    record = build_load_record(
        needsUserIds=["U1", "U2"], lastFreeDay="2025-03-04", arrivedAt="2025-03-01T08:00:00-05:00"
    )

    [change] = store_loads(org.id, [record])

    assert change.load.needs_user_ids == ["U1", "U2"]
    assert change.load.last_free_day == date(2025, 3, 4)
    assert change.load.arrived_at == datetime(2025, 3, 1, 13, tzinfo=UTC)


def test_omitted_optional_field_is_cleared(org):
    store_loads(org.id, [build_load_record(stuckReason="Customs hold")])

    [change] = store_loads(org.id, [build_load_record(updatedAt=LATER)])

    assert change.load.stuck_reason is None


def test_numeric_id_and_null_user_list_are_accepted(org):
    [change] = store_loads(org.id, [build_load_record(id=4471, needsUserIds=None)])

    assert (change.load.id, change.load.needs_user_ids) == ("4471", [])


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("moving", datetime(2025, 2, 28, 9, 12, tzinfo=UTC)),
        ("delivered", datetime(2025, 3, 1, tzinfo=UTC)),
    ],
)
def test_status_changed_at_advances_only_with_the_status(org, status, expected):
    store_loads(org.id, [build_load_record()])

    [change] = store_loads(org.id, [build_load_record(status=status, updatedAt=LATER)])

    assert change.load.status_changed_at == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "lost"},
        {"lane": "Newark\x00"},
        {"lane": "\ud800"},
        {"needsUserIds": ["\x00"]},
        {"reference": None},
        {"eta": "9999-12-31T23:59:59-11:00"},
        {"updatedAt": "2025-03-01T14:00:00"},
    ],
)
def test_invalid_record_is_logged_and_the_rest_is_stored(org, caplog, fields):
    store_loads(org.id, [build_load_record(id="L0", **fields), build_load_record()])

    assert list_load_ids(org) == ["L1"]
    assert "id='L0'" in caplog.text


@settings(
    derandomize=True,
    deadline=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(name=st.sampled_from(FIELD_NAMES), value=JSON_SCALARS | st.lists(JSON_SCALARS, max_size=2))
def test_no_field_value_prevents_storing_the_rest_of_the_batch(org, name, value):
    valid_id = uuid4().hex

    store_loads(org.id, [value, build_load_record(**{name: value}), build_load_record(id=valid_id)])

    assert valid_id in list_load_ids(org)


@pytest.mark.parametrize("name", ["reference", "container", "lane", "stuckReason"])
@pytest.mark.parametrize("length", [200, 2000])
def test_long_text_does_not_prevent_storing_the_rest_of_the_batch(org, name, length):
    incompressible_text = "".join(chr(0x4E00 + index * 7919 % 20000) for index in range(length))
    record = build_load_record(id="L0", **{name: incompressible_text})

    store_loads(org.id, [record, build_load_record()])

    assert "L1" in list_load_ids(org)


def test_load_id_is_scoped_to_its_org(org):
    store_loads(org.id, [build_load_record()])

    store_loads(create_org().id, [build_load_record(status="stuck", updatedAt=LATER)])

    assert db.session.get(Load, (org.id, "L1")).status == "moving"


@pytest.mark.parametrize(("synced_at", "expected"), [(None, True), (get_utc_now(), False)])
def test_change_reports_whether_it_is_part_of_the_first_import(app_context, synced_at, expected):
    org = create_org(synced_at=synced_at)

    [change] = store_loads(org.id, [build_load_record()])

    assert change.is_first_import is expected


def test_only_changed_loads_are_published(org, user, connect_socket):
    store_loads(org.id, [build_load_record(), build_load_record(id="L2")])
    commit_transaction()
    socket = connect_socket(user)

    store_loads(org.id, [build_load_record(), build_load_record(id="L2", status="stuck")])
    commit_transaction()

    assert [load["id"] for load in socket.list_payloads("load:update")] == ["L2"]


def test_store_customers_returns_only_changed_customers(org):
    store_customers(org.id, [{"id": "C1", "name": "Bluefin"}, {"id": "C2", "name": "Alder"}])

    changed = store_customers(
        org.id, [{"id": "C1", "name": "Bluefin"}, {"id": "C2", "name": "Elm"}]
    )

    assert [customer.name for customer in changed] == ["Elm"]
