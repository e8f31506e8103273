from datetime import UTC, datetime

from dev.mock_platform.app import create_mock_app
from outgate.accounts.models import User
from outgate.extensions import db
from outgate.loads.models import Load
from tests.support.mock_platform import build_load_record, build_user_record


def test_contract_requires_the_api_key(mock_platform):
    assert mock_platform.client.get("/v1/orgs").status_code == 401


def test_user_id_cannot_repeat_across_orgs(mock_platform):
    account = build_user_record()
    mock_platform.put_org(users=[account])
    body = {"name": "Other", "users": [build_user_record(id=account["id"])]}

    assert mock_platform.client.put("/dev/orgs/other", json=body).status_code == 409


def test_undelivered_webhook_is_reported(mock_platform, org):
    with mock_platform.drop_webhooks():
        response = mock_platform.client.put(f"/dev/orgs/{org.id}", json={"name": "Baymark"})

    assert (response.status_code, response.json) == (202, {"delivered": False})


def test_state_file_keeps_records_across_a_restart(mock_platform, org, tmp_path):
    overrides = {"mock_platform_state_file": tmp_path / "state.json"}
    mock_settings = mock_platform.app.config["SETTINGS"].model_copy(update=overrides)
    body = {"name": "Baymark", "users": [build_user_record()], "loads": [build_load_record()]}
    create_mock_app(mock_settings).test_client().put(f"/dev/orgs/{org.id}", json=body)

    restarted_client = create_mock_app(mock_settings).test_client()

    assert "DR-1001" in restarted_client.get(f"/control/{org.id}").text


def test_control_page_changes_a_load_in_the_org_time_zone(mock_platform):
    org_id = mock_platform.put_org(timeZone="America/Chicago", loads=[build_load_record()])
    form = {"status": "stuck", "atRisk": "on", "eta": "2025-03-02T08:00", "stuckReason": ""}

    mock_platform.client.post(f"/control/{org_id}/loads/L1", data=form)

    load = db.session.get(Load, (org_id, "L1"))
    assert (load.status, load.at_risk) == ("stuck", True)
    assert load.eta == datetime(2025, 3, 2, 14, tzinfo=UTC)


def test_control_page_deactivates_an_account(mock_platform):
    account = build_user_record()
    org_id = mock_platform.put_org(users=[account])

    mock_platform.client.post(f"/control/{org_id}/users/{account['id']}", data={"active": "False"})

    assert not db.session.get(User, account["id"]).active


def test_control_page_escapes_record_text(mock_platform):
    org_id = mock_platform.put_org(loads=[build_load_record(lane="<b>Newark</b>")])

    assert "&lt;b&gt;Newark" in mock_platform.client.get(f"/control/{org_id}").text
