"""A failure of the platform, the mail server or the file disk delays work and loses none."""

import errno
import shutil
import socket
import time
from dataclasses import replace
from io import BytesIO
from unittest.mock import patch

import pytest
from sqlalchemy import select
from werkzeug import Response

from outgate import mail
from outgate.carrier_platform import sync
from outgate.carrier_platform.client import BACKGROUND_POLICY, PlatformError
from outgate.extensions import db
from outgate.jobs.models import Job
from outgate.jobs.service import schedule_job
from outgate.mail import MailError
from tests.support.alerts import deliver_escalation, fetch_json
from tests.support.documents import build_pdf
from tests.support.factories import build_auth_headers, create_channel, create_user
from tests.support.jobs import run_job, run_pending_jobs
from tests.support.mock_platform import build_load_record, build_user_record


def respond_after_timeout(environ, start_response):
    time.sleep(2)
    return Response(status=504)(environ, start_response)


@pytest.mark.parametrize(
    "response",
    [respond_after_timeout, Response(status=500), Response(status=429)],
    ids=["slow", "failing", "rate-limiting"],
)
def test_import_completes_after_a_platform_failure(client, mock_platform, org, user, response):
    with mock_platform.drop_webhooks():
        users = [build_user_record(id=user.id)]
        mock_platform.put_org(org.id, users=users, loads=[build_load_record()])
    mock_platform.queue_responses(f"/v1/orgs/{org.id}/loads", response)
    schedule_job("carrier_platform.sync_org", org_id=org.id)
    with pytest.MonkeyPatch.context() as monkeypatch:
        policy = replace(BACKGROUND_POLICY, read_timeout_seconds=1, retry=0)
        monkeypatch.setattr(sync, "BACKGROUND_POLICY", policy)
        with pytest.raises(PlatformError):
            run_job(db.session.scalars(select(Job)).one())

    run_pending_jobs()

    assert fetch_json(client, user, "/loads/L1")["reference"] == "DR-1001"


def test_sign_in_reports_a_rate_limiting_platform_and_then_succeeds(client, mock_platform):
    account = build_user_record()
    mock_platform.put_org(users=[account])
    mock_platform.queue_responses("/v1/accounts/verify", Response(status=429))

    refused, accepted = (client.post("/auth/login", json=account) for _ in range(2))

    assert (refused.json["error"]["code"], accepted.status_code) == ("platform_unavailable", 200)


def test_escalation_email_arrives_once_after_a_temporary_refusal(mail_sink, org, user):
    driver = create_user(org, role="driver")
    mail_sink.is_rejecting = True
    with pytest.raises(MailError):
        deliver_escalation(create_channel(user, [driver]), driver)
    mail_sink.is_rejecting = False

    run_pending_jobs()

    assert [email["To"] for email in mail_sink.messages] == [user.email]


def test_escalation_email_arrives_once_after_a_timeout(mail_sink, settings, org, user):
    driver = create_user(org, role="driver")
    with (
        socket.create_server(("127.0.0.1", 0)) as silent_server,
        patch.object(settings, "mail_port", silent_server.getsockname()[1]),
        patch.object(mail, "SMTP_TIMEOUT_SECONDS", 0.05),
        pytest.raises(MailError),
    ):
        deliver_escalation(create_channel(user, [driver]), driver)

    run_pending_jobs()

    assert [email["To"] for email in mail_sink.messages] == [user.email]


def test_repeated_upload_succeeds_once_the_disk_has_space(client, user):
    def upload_file():
        data = {"file": (BytesIO(build_pdf()), "POD.pdf"), "clientId": "1"}
        return client.post("/files", data=data, headers=build_auth_headers(user))

    with patch.object(shutil, "copyfileobj", side_effect=OSError(errno.ENOSPC, "No space left")):
        refused = upload_file()

    assert (refused.status_code, upload_file().status_code) == (503, 200)
