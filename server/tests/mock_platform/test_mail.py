from outgate.accounts.models import User
from outgate.extensions import db
from tests.support.alerts import list_alerts
from tests.support.jobs import run_pending_jobs
from tests.support.mock_platform import build_user_record


def test_control_page_sends_a_customer_reply(client, mock_platform):
    account = build_user_record(role="billing")
    org_id = mock_platform.put_org(users=[account], customers=[{"id": "C9", "name": "Bluefin"}])
    form = {"customerId": "C9", "loadId": "", "subject": "", "body": "Any update?"}

    response = mock_platform.client.post(
        f"/control/{org_id}/customer-replies", data=form, follow_redirects=True
    )
    run_pending_jobs()

    assert "Outgate has the change" in response.text
    [alert] = list_alerts(client, db.session.get(User, account["id"]))
    assert alert["body"] == "Any update?"
