import pytest
import time_machine

from outgate.database import get_utc_now
from outgate.messages.events import send_limiter
from outgate.messages.rate_limit import MAX_MESSAGES_PER_MINUTE
from tests.support.factories import create_channel, create_user


@pytest.fixture(autouse=True)
def clock(user):
    """Stop the time in a minute in which `user` has reached the limit."""
    with time_machine.travel(get_utc_now(), tick=False) as traveller:
        for _ in range(MAX_MESSAGES_PER_MINUTE):
            send_limiter.count_message(user.id)
        yield traveller


def test_message_over_the_limit_is_refused(connect_socket, user):
    ack = connect_socket(user).send_message(create_channel(user))

    assert ack["error"]["code"] == "rate_limited"


def test_limit_does_not_affect_another_user(connect_socket, org, user):
    ack = connect_socket(create_user(org)).send_message(create_channel(user))

    assert "message" in ack


def test_limit_ends_with_the_minute(connect_socket, clock, user):
    clock.shift(60)

    assert "message" in connect_socket(user).send_message(create_channel(user))
