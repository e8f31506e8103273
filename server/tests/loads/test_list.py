from datetime import timedelta

import pytest

from outgate.database import get_utc_now
from tests.support.alerts import fetch_json
from tests.support.factories import build_auth_headers, create_customer, create_load, create_org


@pytest.fixture
def list_values(client, user):
    """Return one field of every item of a list, requesting one item a page."""

    def request_all_pages(path, field, **query):
        values = []
        query["limit"] = 1
        while True:
            page = client.get(path, query_string=query, headers=build_auth_headers(user)).json
            values += [item[field] for item in page["items"]]
            if page["nextCursor"] is None:
                return values
            query["cursor"] = page["nextCursor"]

    return request_all_pages


def test_paging_returns_each_load_once_when_references_repeat(org, list_values):
    for load_id, reference in [("L1", "DR-1001"), ("L2", "DR-1002"), ("L3", "DR-1002")]:
        create_load(org, id=load_id, reference=reference)

    assert list_values("/loads", "id") == ["L3", "L2", "L1"]


@pytest.mark.parametrize("path", ["/loads", "/customers", "/lanes"])
def test_list_excludes_other_orgs(client, user, path):
    other_org = create_org()
    create_customer(other_org)
    create_load(other_org)

    assert client.get(path, headers=build_auth_headers(user)).json["items"] == []


def test_status_filters_the_list(org, list_values):
    create_load(org, status="moving")
    stuck_load = create_load(org, status="stuck")

    assert list_values("/loads", "id", status="stuck") == [stuck_load.id]


def test_load_carries_the_customer_name_when_known(org, list_values):
    create_customer(org, id="C9", name="Bluefin Foods")
    create_load(org, reference="DR-2", customer_id="C9")
    create_load(org, reference="DR-1", customer_id="C10")

    assert list_values("/loads", "customerName") == ["Bluefin Foods", None]


@pytest.mark.parametrize(
    ("fields", "age_days", "expected_count"),
    [
        ({"status": "moving"}, 30, 1),
        ({"status": "stuck"}, 30, 1),
        ({"status": "delivered"}, 6, 1),
        ({"status": "delivered"}, 8, 0),
        ({"status": "cancelled"}, 8, 0),
        ({"status": "delivered", "at_risk": True}, 30, 1),
    ],
)
def test_current_scope_depends_on_status_and_age(
    org, list_values, fields, age_days, expected_count
):
    create_load(org, status_changed_at=get_utc_now() - timedelta(days=age_days), **fields)

    assert len(list_values("/loads", "id", scope="current")) == expected_count


def test_current_scope_includes_an_old_load_that_needs_the_user(org, user, list_values):
    closed_at = get_utc_now() - timedelta(days=30)
    load = create_load(
        org, status="delivered", status_changed_at=closed_at, needs_user_ids=[user.id]
    )

    assert list_values("/loads", "id", scope="current") == [load.id]


@pytest.mark.parametrize(
    "text", ["dr2044", " DR–2044 ", "cmau 504471-0", "4471", "bayonne cranbury", "PENA", "peña"]
)
def test_text_matches_however_it_is_typed(org, list_values, text):
    create_customer(org, id="C1", name="Peña Imports")
    create_load(org)
    load = create_load(
        org,
        reference="DR-2044",
        container="CMAU5044710",
        lane="Bayonne → Cranbury",
        customer_id="C1",
    )

    assert list_values("/loads", "id", text=text) == [load.id]


@pytest.mark.parametrize("text", ["D%1", "DR1_01", "X\\"])
def test_text_has_no_wildcards(org, list_values, text):
    create_load(org, reference="DR-1001")

    assert list_values("/loads", "id", text=text) == []


def test_text_ranks_the_exact_match_and_then_open_loads_first(org, list_values):
    create_load(org, reference="DR-100", status="delivered")
    create_load(org, reference="DR-1001", status="moving")
    create_load(org, reference="DR-1002", status="delivered")

    assert list_values("/loads", "reference", text="dr100") == ["DR-100", "DR-1001", "DR-1002"]


def test_text_pages_through_more_closed_loads_than_a_page_holds(org, list_values):
    references = [f"DR-{number}" for number in range(1005, 1000, -1)]
    for reference in references:
        create_load(org, reference=reference, status="delivered")

    assert list_values("/loads", "reference", text="dr") == references


def test_text_without_a_letter_or_digit_filters_nothing(org, list_values):
    create_load(org, id="L1")

    assert list_values("/loads", "id", text=" - ") == ["L1"]


def test_customers_are_ordered_by_name(org, list_values):
    for index, name in enumerate(["Marlow Tile", "acme", "Bluefin Foods"]):
        create_customer(org, id=f"C{index}", name=name)

    assert list_values("/customers", "name") == ["acme", "Bluefin Foods", "Marlow Tile"]


def test_name_filters_customers(org, list_values):
    create_customer(org, id="C1", name="Peña Imports")
    create_customer(org, id="C2", name="Marlow Tile")

    assert list_values("/customers", "id", name="pena") == ["C1"]


def test_lanes_are_distinct(org, list_values):
    for lane in ["Newark-Port", "Bayonne-Edison", "Newark-Port"]:
        create_load(org, lane=lane)

    assert list_values("/lanes", "name") == ["Bayonne-Edison", "Newark-Port"]


def test_name_filters_lanes(org, list_values):
    create_load(org, lane="Newark-Port")
    create_load(org, lane="Bayonne-Edison")

    assert list_values("/lanes", "name", name="newark p") == ["Newark-Port"]


def test_empty_status_and_cursor_are_ignored(org, list_values):
    create_load(org, id="L1")

    assert list_values("/loads", "id", status="", cursor="") == ["L1"]


@pytest.mark.parametrize("microsecond", [0, 120_000, 7])
def test_listed_load_has_the_values_of_its_detail(client, org, user, microsecond):
    eta = get_utc_now().replace(microsecond=microsecond)
    load = create_load(org, eta=eta, last_free_day=eta.date(), lane='Port "A" → Montréal')

    [item] = fetch_json(client, user, "/loads")["items"]

    detail_fields = {"channelId": None, "files": [], "operatorActions": []}
    assert item | detail_fields == fetch_json(client, user, f"/loads/{load.id}")
