import pytest

from tests.support.factories import create_channel, create_dm, get_operator
from tests.support.operators import get_date


def list_chip_labels(client, text):
    return [chip["label"] for chip in client.request_reply(text)["suggestions"]]


@pytest.fixture
def add_bill(ledger):
    """Add a copy of the open Tidewell bill TC-88213 on DR-1001, which was due two days ago."""

    def append_bill(number, due_day, **fields):
        bill = ledger.vendor_bills[0]
        fields |= {"id": number, "number": number, "dueOn": get_date(due_day)}
        ledger.vendor_bills.append(bill.model_validate(bill.model_dump(mode="json") | fields))

    return append_bill


@pytest.fixture
def driver_dm(open_conversation, org, driver):
    return open_conversation(driver, create_dm(driver, get_operator(org, "command")))


def test_which_bill_offers_the_open_bills_by_due_date(dm, add_bill):
    add_bill("BW-700", -9, vendorName="Bluewake Lines")
    add_bill("TC-500", -30, status="paid")

    assert list_chip_labels(dm, "approve a bill") == [
        "Bluewake Lines BW-700",
        "Tidewell Chassis TC-88213",
    ]


def test_bill_chip_tells_equal_numbers_apart(dm, add_bill):
    add_bill("TC-88213", -9, vendorName="Tri County Tires")
    chip = dm.request_reply("audit a bill")["suggestions"][0]

    assert "Tri County Tires bill TC-88213" in dm.request_action(chip["text"])["summary"]


def test_ordinal_selects_the_fourth_chip(dm, add_bill):
    for due_day in range(1, 6):
        add_bill(f"TC-50{due_day}", due_day)
    assert len(list_chip_labels(dm, "audit a bill")) == 4

    assert dm.request_action("the fourth one")["card"]["title"] == "Audit of TC-503"


def test_vendors_only_open_bill_is_preferred_to_its_paid_ones(dm, add_bill):
    add_bill("TC-500", -30, status="paid")

    assert dm.request_action("approve the Tidewell bill")["card"]["title"] == "Approve TC-88213"


def test_load_without_a_bill_is_reported(dm):
    body = dm.request_reply("audit the bill for 1002")["body"]

    assert body == "I can't find a bill for DR-1002. Which bill?"


@pytest.mark.parametrize("text", ["@payables audit a bill", "@collections send a payment reminder"])
def test_public_channel_is_offered_no_bills_or_debtors(open_conversation, user, text):
    reply = open_conversation(user, create_channel(user)).request_reply(text)

    assert (reply["body"].split()[0], reply["suggestions"]) == ("Which", [])


@pytest.mark.parametrize("text", ["audit a bill", "send a payment reminder", "send an invoice"])
def test_driver_is_offered_no_records_for_a_money_tool(driver_dm, text):
    assert list_chip_labels(driver_dm, text) == []


def test_which_customer_offers_those_with_an_overdue_invoice(dm):
    assert list_chip_labels(dm, "send a payment reminder") == ["Bluefin Foods"]


def test_which_vendor_offers_those_with_an_open_bill(dm):
    assert list_chip_labels(dm, "what do we owe Zenith?") == ["Tidewell Chassis"]


def test_which_load_offers_the_latest_deliveries_for_billing(dm):
    assert list_chip_labels(dm, "calculate detention") == ["DR-1003", "DR-1001"]


def test_which_load_to_invoice_omits_an_invoiced_load(dm):
    assert list_chip_labels(dm, "send an invoice") == ["DR-1001"]


def test_loads_offered_in_a_public_channel_do_not_reveal_invoices(open_conversation, user):
    dispatch = open_conversation(user, create_channel(user))

    assert list_chip_labels(dispatch, "@billing send an invoice") == ["DR-1003", "DR-1001"]


def test_which_load_to_escalate_offers_a_stuck_load_first(mock_platform, org, dm):
    mock_platform.put_load(org.id, "L1", status="moving")

    assert list_chip_labels(dm, "escalate a load") == ["DR-1002", "DR-1001"]


def test_driver_is_offered_only_their_own_loads(mock_platform, org, driver_dm):
    mock_platform.put_load(org.id, "L1", status="moving")

    assert list_chip_labels(driver_dm, "escalate a load") == ["DR-1001"]


def test_which_load_offers_only_the_named_drivers_loads(dm):
    assert list_chip_labels(dm, "ask Luis for the POD") == ["DR-1001"]


def test_which_load_offers_only_the_named_customers_loads(mock_platform, org, dm):
    mock_platform.put_load(org.id, "L1", status="moving", customerId="C7")

    assert list_chip_labels(dm, "send Bluefin a status update") == ["DR-1002"]


def test_load_chip_keeps_the_requests_reason(dm):
    [chip] = dm.request_reply("escalate this load because the seal is broken")["suggestions"]

    action = dm.request_action(chip["text"])

    assert (action["loadId"], action["card"]["text"]) == ("L2", "The seal is broken")


def test_message_to_dispatch_offers_the_dispatchers(driver_dm):
    [chip] = driver_dm.request_reply("tell dispatch I have a flat")["suggestions"]

    card = driver_dm.request_action(chip["text"])["card"]

    assert (card["recipient"], card["text"]) == (
        "Maria Chen",
        "Sent for Luis Ortega: I have a flat",
    )


def test_vendor_without_a_name_is_not_offered(dm, add_bill):
    add_bill("BW-700", -9, vendorName="")

    assert list_chip_labels(dm, "how much do we owe Zenith") == ["Tidewell Chassis"]


def test_load_without_a_reference_is_not_offered(dm, mock_platform, org):
    mock_platform.put_load(org.id, "L3", reference="")

    assert list_chip_labels(dm, "add detention") == ["DR-1001"]
