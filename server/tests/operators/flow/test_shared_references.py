"""A platform may give one reference to several loads, such as the containers of one order."""

import pytest

from tests.support.mock_platform import build_load_record


@pytest.fixture
def add_second_load(mock_platform, org):
    def put_load(**fields):
        record = build_load_record(id="L9", updatedAt="2025-06-01T00:00:00Z", **fields)
        mock_platform.put_load(org.id, "L9", **record)

    return put_load


def test_request_in_a_load_channel_acts_on_that_channels_load(add_second_load, channel, ledger):
    add_second_load(reference="DR-1001")

    channel.approve_action(channel.request_action("@billing add $95 chassis split"))

    assert (ledger.charges[-1].type, ledger.charges[-1].load_id) == ("chassis_split", "L1")


def test_shared_reference_without_a_linked_load_is_refused(add_second_load, dm):
    add_second_load(reference="DR-1001")

    action = dm.request_action("add $95 chassis split to DR-1001")

    assert action["failureReason"] == "2 loads have the reference DR-1001."


def test_cancelled_load_does_not_make_a_reference_ambiguous(add_second_load, dm):
    add_second_load(reference="DR-1001", status="cancelled")

    assert dm.request_action("where is DR-1001")["loadId"] == "L1"


def test_other_loads_container_does_not_select_the_channels_load(add_second_load, channel):
    add_second_load(reference="DR-1001", container="TGHU7654321")

    reply = channel.request_reply("@billing add $95 chassis split to TGHU7654321")

    assert "L1" not in [action["loadId"] for action in reply["operatorActions"]]
