import pytest

from tests.support.operators import list_detention_amounts


@pytest.fixture
def action(channel):
    return channel.request_action("@billing add detention")


def test_write_waits_for_approval(action, ledger):
    assert (action["result"], list_detention_amounts(ledger)) == ("needs_approval", [])


def test_approved_action_is_running_until_the_platform_confirms(channel, action):
    response = channel.post_decision(action).json

    assert (response["result"], response["isRunning"]) == ("needs_approval", True)
    assert channel.get_updated_action(action)["result"] == "done"


def test_rejected_action_fails_without_running(channel, action, ledger):
    channel.post_decision(action, "rejected")

    rejected = channel.get_updated_action(action)
    assert (rejected["result"], rejected["decision"]) == ("failed", "rejected")
    assert list_detention_amounts(ledger) == []


def test_rejected_action_cannot_be_approved(channel, action):
    channel.post_decision(action, "rejected")

    assert channel.post_decision(action).json["error"]["code"] == "action_already_decided"


def test_rejected_action_cannot_be_retried(channel, action):
    channel.post_decision(action, "rejected")

    response = channel.send_http_request("POST", f"/operator-actions/{action['id']}/retry")

    assert response.json["error"]["code"] == "action_not_retryable"


def test_typed_yes_does_not_approve(dm, ledger):
    dm.request_action("add detention to 1001")

    assert "tap Approve" in dm.request_reply("yes")["body"]
    assert list_detention_amounts(ledger) == []


def test_changed_amount_is_proposed_again_instead_of_executed(
    mock_platform, org, channel, action, ledger
):
    mock_platform.put_load(org.id, "L1", departedAt="2025-03-04T11:10:00-05:00")

    stopped = channel.approve_action(action)

    [proposal] = channel.list_replies()[-1]["operatorActions"]
    assert "from $170.00 to $255.00" in stopped["failureReason"]
    assert (proposal["result"], proposal["card"]["amountCents"]) == ("needs_approval", 25500)
    assert list_detention_amounts(ledger) == []


def test_duplicate_that_appears_before_approval_stops_the_action(channel, action, ledger):
    channel.approve_action(channel.request_action("@billing add detention"))

    assert channel.approve_action(action)["result"] == "failed"
    assert list_detention_amounts(ledger) == [17000]


def test_waiting_approval_is_listed_with_its_location(channel, action):
    [waiting] = channel.get_json("/operator-actions/waiting")["items"]

    assert (waiting["id"], waiting["loadReference"]) == (action["id"], "DR-1001")
    assert waiting["parentId"] == channel.list_replies()[0]["parentId"]


def test_decided_action_is_no_longer_waiting(channel, action):
    channel.post_decision(action)

    assert channel.get_json("/operator-actions/waiting")["items"] == []


def test_load_needs_the_asker_until_they_decide(channel, action, user):
    assert channel.get_json("/loads/L1")["needsUserIds"] == [user.id]

    channel.post_decision(action, "rejected")

    assert channel.get_json("/loads/L1")["needsUserIds"] == []


def test_search_follows_the_result_of_an_action(channel, action):
    def search_actions(query):
        return [item["id"] for item in channel.get_json(f"/search?type=actions&q={query}")["items"]]

    assert search_actions("detention status:pending") == [action["id"]]

    channel.approve_action(action)

    assert search_actions("detention status:done") == [action["id"]]
