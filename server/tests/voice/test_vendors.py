from threading import Event

import pytest
from werkzeug import Response

from tests.support.factories import create_user
from tests.support.operators import build_accounting
from tests.support.voice import wait_for_vendors


@pytest.fixture
def queue_bills_response(mock_platform, org):
    path = f"/v1/orgs/{org.id}/accounting/vendor-bills"
    return lambda response: mock_platform.queue_responses(path, response)


@pytest.fixture
def bills_response(app):
    return app.json.response(items=build_accounting()["vendorBills"], nextCursor=None)


def test_recognizer_gets_the_vendor_names(start_voice, user, queue_bills_response, bills_response):
    queue_bills_response(bills_response)

    voice = start_voice(user)

    wait_for_vendors()
    assert voice.recognizer.vendors == ["Tidewell Chassis"]


def test_drivers_recognizer_gets_no_vendor_names(
    start_voice, org, queue_bills_response, bills_response
):
    queue_bills_response(bills_response)

    voice = start_voice(create_user(org, role="driver"))

    wait_for_vendors()
    assert voice.recognizer.vendors == []


def test_session_is_live_before_the_platform_answers(
    start_voice, user, queue_bills_response, bills_response
):
    release_event = Event()

    def respond_after_release(environ, start_response):
        release_event.wait()
        return bills_response(environ, start_response)

    queue_bills_response(respond_after_release)

    voice = start_voice(user)
    assert voice.get_session()["state"] == "live"

    release_event.set()
    wait_for_vendors()
    assert voice.recognizer.vendors == ["Tidewell Chassis"]


def test_session_stays_live_when_the_platform_fails(start_voice, user, queue_bills_response):
    queue_bills_response(Response(status=503))

    voice = start_voice(user)

    wait_for_vendors()
    assert (voice.get_session()["state"], voice.list_error_codes()) == ("live", [])
