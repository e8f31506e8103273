import pytest

from outgate.loads.labels import describe_load, format_container_number, format_lane
from outgate.loads.models import Load


@pytest.mark.parametrize(
    ("container", "expected"),
    [("MSKU1234565", "MSKU 123456 5"), ("msku 123456-5", "MSKU 123456 5"), ("TBD", "TBD")],
)
def test_only_iso_container_numbers_are_grouped(container, expected):
    assert format_container_number(container) == expected


@pytest.mark.parametrize(
    ("lane", "expected"),
    [
        ("Newark-Port", "Newark → Port"),
        ("Wilkes-Barre to Newark", "Wilkes-Barre → Newark"),
        ("Wilkes-Barre-Newark", "Wilkes-Barre-Newark"),
    ],
)
def test_only_unambiguous_lane_separators_become_arrows(lane, expected):
    assert format_lane(lane) == expected


def test_load_description_has_container_and_lane():
    load = Load(container="MSKU1234565", lane="Newark-Edison")

    assert describe_load(load) == "MSKU 123456 5 · Newark → Edison"
