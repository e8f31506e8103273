import json
import time

import pytest

from dev.mock_platform.webhook import build_signed_headers
from outgate.extensions import db
from outgate.loads.models import Customer, Load
from tests.support.factories import build_auth_headers
from tests.support.mock_platform import build_load_record, build_user_record


@pytest.fixture
def post_event(client, settings):
    def post_signed_event(event, *, secret=None, age_seconds=0, headers=None):
        body = json.dumps(event).encode()
        secret = secret or settings.platform_webhook_secret.get_secret_value()
        signed_headers = build_signed_headers(secret, body, int(time.time()) - age_seconds)
        return client.post(
            "/webhooks/platform", data=body, headers=signed_headers | (headers or {})
        )

    return post_signed_event


@pytest.fixture
def load_event(org):
    return {"type": "load.changed", "orgId": org.id, "load": build_load_record(status="stuck")}


def test_load_is_readable_when_the_webhook_answers(client, user, post_event, load_event):
    post_event(load_event)

    assert client.get("/loads/L1", headers=build_auth_headers(user)).json["status"] == "stuck"


def test_deactivation_ends_access_when_the_webhook_answers(client, org, user, post_event):
    headers = build_auth_headers(user)
    record = build_user_record(id=user.id, active=False)

    post_event({"type": "user.changed", "orgId": org.id, "user": record})

    assert client.get("/users", headers=headers).status_code == 401


def test_customer_event_stores_the_customer(org, post_event):
    record = {"id": "C9", "name": "Bluefin Foods"}

    post_event({"type": "customer.changed", "orgId": org.id, "customer": record})

    assert db.session.get(Customer, (org.id, "C9")).name == "Bluefin Foods"


def test_event_for_an_unknown_org_imports_the_org(mock_platform):
    with mock_platform.drop_webhooks():
        org_id = mock_platform.put_org(loads=[build_load_record(), build_load_record(id="L2")])

    mock_platform.put_load(org_id, "L1", status="stuck")

    assert db.session.get(Load, (org_id, "L2"))


@pytest.mark.parametrize(
    "options",
    [
        {"secret": "incorrect"},
        {"age_seconds": 600},
        {"age_seconds": -600},
        {"headers": {"X-Platform-Signature": ""}},
        {"headers": {"X-Platform-Signature": "é"}},
        {"headers": {"X-Platform-Timestamp": "now"}},
    ],
)
def test_event_without_a_valid_signature_changes_nothing(org, post_event, load_event, options):
    response = post_event(load_event, **options)

    assert response.status_code == 401
    assert db.session.get(Load, (org.id, "L1")) is None


def test_signature_covers_the_timestamp(post_event, load_event):
    headers = {"X-Platform-Timestamp": str(int(time.time()))}

    assert post_event(load_event, age_seconds=600, headers=headers).status_code == 401


def test_invalid_record_is_acknowledged_and_skipped(org, post_event, load_event):
    response = post_event(load_event | {"load": build_load_record(status="lost")})

    assert response.status_code == 204
    assert db.session.get(Load, (org.id, "L1")) is None


@pytest.mark.parametrize("event", [[], {"type": "truck.washed"}, {"type": "load.changed"}])
def test_malformed_event_is_refused(post_event, event):
    assert post_event(event).status_code == 422
