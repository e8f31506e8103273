from outgate.accounts.models import Role
from outgate.alerts.escalations import acknowledge_escalation, resolve_escalation
from tests.support.alerts import deliver_escalation, fetch_json
from tests.support.factories import create_channel, create_load, create_org, create_user


def list_reasons(client, user):
    return [item["reason"] for item in fetch_json(client, user, "/home")["escalations"]]


def test_counts_cover_the_loads_of_the_users_org(client, org, user):
    create_load(org, status="stuck", at_risk=True)
    create_load(org, at_risk=True, needs_user_ids=[user.id])
    create_load(org, at_risk=True, needs_user_ids=[user.id])
    create_load(create_org(), status="stuck")

    home = fetch_json(client, user, "/home")

    assert (home["stuckCount"], home["atRiskCount"], home["needsMeCount"]) == (1, 3, 2)


def test_open_escalations_come_first_and_resolved_ones_are_omitted(client, user):
    channel = create_channel(user)
    deliver_escalation(channel, user, "open")
    acknowledge_escalation(user, deliver_escalation(channel, user, "acknowledged").id)
    resolve_escalation(user, deliver_escalation(channel, user, "resolved").id)

    assert list_reasons(client, user) == ["open", "acknowledged"]


def test_private_escalation_is_hidden_from_a_non_member(client, org, user):
    deliver_escalation(create_channel(user, [create_user(org)], visibility="private"), user)

    assert list_reasons(client, create_user(org, role=Role.ADMIN)) == []


def test_driver_gets_only_escalations_that_involve_them(client, org, user):
    driver = create_user(org, role=Role.DRIVER)
    deliver_escalation(create_channel(user), user, "other channel")
    deliver_escalation(create_channel(user, [driver]), user, "own channel")

    assert list_reasons(client, driver) == ["own channel"]
