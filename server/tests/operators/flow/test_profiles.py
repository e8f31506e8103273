import pytest

from outgate.loads.service import get_load
from outgate.operators.profiles import DRIVER_COMMAND_PROFILE
from tests.support.factories import build_auth_headers, create_dm, get_operator


def list_available_operators(client, user):
    response = client.get("/operators", headers=build_auth_headers(user))
    return [operator for operator in response.json["items"] if operator["available"]]


def test_every_operator_is_available_to_office_staff(client, user):
    assert len(list_available_operators(client, user)) == 4


def test_driver_gets_only_command_with_examples_for_drivers(client, driver):
    [operator] = list_available_operators(client, driver)

    assert operator["domain"] == "command"
    assert operator["exampleRequests"] == DRIVER_COMMAND_PROFILE.example_requests


@pytest.mark.parametrize("text", DRIVER_COMMAND_PROFILE.example_requests)
def test_driver_example_succeeds(open_conversation, org, driver, text):
    dm = open_conversation(driver, create_dm(driver, get_operator(org, "command")))

    [action] = dm.request_reply(text)["operatorActions"]

    assert action["result"] == "done"


@pytest.mark.parametrize("text", DRIVER_COMMAND_PROFILE.load_requests)
def test_driver_load_example_is_not_refused(open_conversation, channel, driver, text):
    driver_channel = open_conversation(driver, channel.conversation)

    [action] = driver_channel.request_reply(f"@Command {text}")["operatorActions"]

    assert action["result"] != "failed"


def test_my_loads_lists_the_open_loads_of_the_asker(dm, org, user):
    get_load(org.id, "L2").dispatcher_id = user.id

    assert "1 load assigned to you: DR-1002." in dm.request_reply("Show my loads")["body"]
