import time
from unittest.mock import Mock

import pytest
from flask import jsonify
from werkzeug import Response

from outgate.carrier_platform.client import BACKGROUND_POLICY, PlatformError, open_platform_client
from outgate.database import get_utc_now
from tests.support.mock_platform import build_load_record


@pytest.fixture
def platform(mock_platform):
    with open_platform_client(BACKGROUND_POLICY) as platform:
        yield platform


@pytest.fixture
def retry_delays(monkeypatch):
    delays = []
    monkeypatch.setattr("urllib3.util.retry.time", Mock(wraps=time, sleep=delays.append))
    return delays


def test_list_reads_every_page(platform, mock_platform, monkeypatch):
    org_id = mock_platform.put_org(loads=[build_load_record(id=load_id) for load_id in "ABCDE"])
    monkeypatch.setattr("outgate.carrier_platform.client.PAGE_SIZE", 2)

    assert [load["id"] for load in platform.list_loads(org_id, None)] == list("ABCDE")


def test_list_loads_returns_only_loads_changed_since_the_time(platform, mock_platform):
    org_id = mock_platform.put_org(loads=[build_load_record(), build_load_record(id="L2")])
    changed_since = get_utc_now()
    mock_platform.put_load(org_id, "L2", status="stuck")

    assert [load["id"] for load in platform.list_loads(org_id, changed_since)] == ["L2"]


def test_org_id_is_escaped_in_the_path(platform, mock_platform):
    mock_platform.put_org("east%20%231%3F")

    assert platform.get_org("east #1?").id == "east #1?"


def test_server_errors_are_retried_with_increasing_delays(platform, mock_platform, retry_delays):
    mock_platform.queue_responses("/v1/orgs", *[Response(status=502)] * 3)

    assert platform.list_orgs() == []
    assert retry_delays[0] < retry_delays[1]


@pytest.mark.parametrize(("retry_after", "expected_delay"), [("7", 7), ("3600", 30)])
def test_retry_after_sets_a_bounded_delay(
    platform, mock_platform, retry_delays, retry_after, expected_delay
):
    response = Response(status=429, headers={"Retry-After": retry_after})
    mock_platform.queue_responses("/v1/orgs", response)

    platform.list_orgs()

    assert retry_delays == [expected_delay]


def test_persistent_server_error_fails_after_four_attempts(platform, mock_platform, retry_delays):
    mock_platform.queue_responses("/v1/orgs", *[Response(status=500)] * 4)

    with pytest.raises(PlatformError):
        platform.list_orgs()


@pytest.mark.parametrize("body", ["<html>Maintenance</html>", "{}", '{"items": []}'])
def test_response_outside_the_contract_is_a_platform_error(platform, mock_platform, body):
    mock_platform.queue_responses("/v1/orgs", Response(body))

    with pytest.raises(PlatformError):
        platform.list_orgs()


def test_repeated_cursor_ends_paging_with_an_error(platform, mock_platform):
    mock_platform.queue_responses("/v1/orgs", *[jsonify(items=[], nextCursor="1")] * 2)

    with pytest.raises(PlatformError, match="repeated nextCursor"):
        platform.list_orgs()


def test_password_is_not_sent_to_a_redirect_target(platform, mock_platform):
    redirect = Response(status=307, headers={"Location": "/v1/accounts/lookup"})
    mock_platform.queue_responses("/v1/accounts/verify", redirect)

    with pytest.raises(PlatformError):
        platform.verify_credentials("none@carrier.example", "incorrect")
