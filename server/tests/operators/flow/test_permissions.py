import pytest

from tests.support.factories import create_channel, create_dm, create_message
from tests.support.jobs import run_pending_jobs


@pytest.mark.parametrize(
    "text",
    [
        "@billing invoice status",
        "@payables audit TC-88213",
        "@collections what does Bluefin owe?",
        "@command add $200 detention",
    ],
)
def test_drivers_money_request_is_refused(open_conversation, channel, driver, text):
    reply = open_conversation(driver, channel.conversation).request_reply(text)

    [action] = reply["operatorActions"]
    assert (action["result"], action["card"]["amountCents"]) == ("failed", None)
    assert "office staff" in reply["body"]


def test_driver_cannot_email_a_customer(open_conversation, channel, driver):
    driver_channel = open_conversation(driver, channel.conversation)

    action = driver_channel.request_action("@command send a customer update")

    assert "office staff" in action["failureReason"]


def test_driver_is_offered_no_chip_that_would_be_refused(open_conversation, channel, driver):
    reply = open_conversation(driver, channel.conversation).request_reply("@command load status")

    assert reply["suggestions"] == []


def test_role_is_checked_again_at_approval(mock_platform, org, channel, user):
    action = channel.request_action("@billing add detention")
    mock_platform.put_user(org.id, user.id, role="driver")

    assert "office staff" in channel.approve_action(action)["failureReason"]


@pytest.mark.parametrize(
    "text",
    ["show the aging report", "list overdue invoices", "list vendor bills", "list unbilled loads"],
)
def test_org_wide_report_is_refused_in_a_public_channel(channel, text):
    action = channel.request_action(f"@command {text}")

    assert "private channel" in action["failureReason"]


def test_only_the_asker_decides(open_conversation, channel, teammate):
    action = channel.request_action("@billing add detention")

    response = open_conversation(teammate, channel.conversation).post_decision(action)

    assert response.json["error"]["code"] == "requester_required"


def test_unreadable_action_is_not_found(open_conversation, dm, teammate):
    action = dm.request_action("add detention to 1001")

    assert open_conversation(teammate, dm.conversation).post_decision(action).status_code == 404


def test_private_pod_is_not_attached_in_a_public_channel(open_conversation, channel, user, driver):
    open_conversation(user, create_dm(user, driver)).send_file(loadId="L1")

    assert "has no POD" in channel.request_action("@billing send invoice")["failureReason"]


def test_private_pod_is_attached_in_the_askers_operator_dm(open_conversation, dm, user, driver):
    pod = open_conversation(user, create_dm(user, driver)).send_file(loadId="L1")

    card = dm.request_action("send the invoice for 1001")["card"]

    assert card["attachments"][1]["fileId"] == pod["id"]


@pytest.fixture
def search_in(open_conversation, user, teammate):
    create_message(create_channel(user), user, "gate code is public")
    private_channel = create_channel(user, [teammate], visibility="private")
    create_message(private_channel, user, "gate code is private")
    create_message(create_channel(teammate, visibility="private"), teammate, "gate code is hidden")

    def list_last_words(conversation):
        action = open_conversation(user, conversation).request_action("@command search gate code")
        return {row["detail"].split()[-1] for row in action["card"]["table"]["rows"]}

    return list_last_words


def test_search_in_a_public_channel_quotes_only_public_messages(search_in, user):
    assert search_in(create_channel(user)) == {"public"}


def test_search_omits_what_another_member_cannot_read(search_in, user, driver):
    assert search_in(create_dm(user, driver)) == {"public"}


def test_search_quotes_what_every_member_can_read(search_in, user, teammate):
    assert search_in(create_dm(user, teammate)) == {"public", "private"}


def test_deleted_message_leaves_the_search_card_that_quoted_it(dm, user):
    message = create_message(create_channel(user), user, "gate code is 4471")
    action = dm.request_action("search gate code")

    dm.send_http_request("DELETE", f"/messages/{message.id}")
    run_pending_jobs()

    [stored_action] = dm.get_json(f"/messages/{action['messageId']}")["operatorActions"]
    [row] = stored_action["card"]["table"]["rows"]
    assert (row["cells"][0], row["detail"]) == ("Message deleted", None)


@pytest.fixture
def private_approval(dm):
    """DR-1003 waits for the dispatcher only because of a message in their DM."""
    return dm.request_action("add $95 chassis split to 1003")


@pytest.mark.usefixtures("private_approval")
@pytest.mark.parametrize("text", ["what needs me", "which loads need attention"])
def test_shared_load_list_omits_a_load_that_waits_in_private(channel, text):
    assert "DR-1003" not in channel.request_reply(f"@command {text}")["body"]


@pytest.mark.usefixtures("private_approval")
def test_load_list_in_the_operator_dm_has_a_load_that_waits_in_private(dm):
    assert "DR-1003" in dm.request_reply("what needs me")["body"]
