from datetime import UTC, datetime

import pytest

from outgate.loads.sync import store_loads
from outgate.operators.models import OperatorAction
from tests.support.factories import (
    build_auth_headers,
    create_channel,
    create_load,
    create_message,
    create_org,
    create_user,
    get_operator,
    save_record,
)


def test_nine_field_record_is_served_unchanged(client, org, user):
    record = {
        "id": "L1",
        "reference": "DR-1001",
        "container": "MSKU1234567",
        "lane": "Newark-Port",
        "customerId": "C9",
        "status": "stuck",
        "atRisk": True,
        "eta": "2025-03-01T14:00:00Z",
        "updatedAt": "2025-02-28T09:12:00Z",
    }
    store_loads(org.id, [record])

    load = client.get("/loads/L1", headers=build_auth_headers(user)).json

    derived_fields = {"statusChangedAt": record["updatedAt"], "needsUserIds": [], "channelId": None}
    assert (record | derived_fields).items() <= load.items()


def test_list_reports_the_last_sync(client, org, user):
    org.synced_at = datetime(2025, 3, 1, 14, tzinfo=UTC)

    page = client.get("/loads", headers=build_auth_headers(user)).json

    assert page["syncedAt"] == "2025-03-01T14:00:00Z"


@pytest.mark.parametrize(("method", "path"), [("GET", "/loads/L1"), ("POST", "/loads/L1/channel")])
def test_load_of_another_org_is_not_found(client, user, method, path):
    create_load(create_org(), id="L1")

    assert client.open(path, method=method, headers=build_auth_headers(user)).status_code == 404


def test_load_has_one_channel(client, org, user):
    load, headers = create_load(org), build_auth_headers(user)

    channel_ids = {
        client.post(f"/loads/{load.id}/channel", headers=headers).json["id"] for _ in range(2)
    }

    assert channel_ids == {client.get(f"/loads/{load.id}", headers=headers).json["channelId"]}


def test_private_action_is_listed_for_members_only(client, org, user):
    load, operator = create_load(org), get_operator(org, "billing")
    channel = create_channel(user, visibility="private")
    action = OperatorAction(
        operator_id=operator.id,
        load_id=load.id,
        message_id=create_message(channel, operator).id,
        requested_by=user.id,
        summary="Sent the invoice",
        result="done",
    )
    save_record(action)

    member_actions, non_member_actions = (
        client.get(f"/loads/{load.id}", headers=build_auth_headers(reader)).json["operatorActions"]
        for reader in (user, create_user(org))
    )

    assert [action["conversationId"] for action in member_actions] == [str(channel.id)]
    assert non_member_actions == []
