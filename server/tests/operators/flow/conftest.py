import pytest
from sqlalchemy import select

from outgate.accounts.models import Org, User
from outgate.conversations.service import get_or_create_load_channel
from outgate.extensions import db
from outgate.loads.service import get_load
from tests.support.factories import create_dm, get_operator, save_record
from tests.support.mock_platform import build_user_record
from tests.support.operators import OperatorClient, build_accounting, build_loads


@pytest.fixture
def org(mock_platform):
    driver = build_user_record(displayName="Luis Ortega", role="driver")
    teammate = build_user_record(displayName="Aisha Bello", role="billing")
    org_id = mock_platform.put_org(
        users=[build_user_record(), teammate, driver],
        customers=[{"id": "C9", "name": "Bluefin Foods", "email": "logistics@bluefin.example"}],
        loads=build_loads(driver["id"]),
        accounting=build_accounting(),
    )
    return db.session.get_one(Org, org_id)


def get_user(org, role):
    return db.session.scalar(select(User).filter_by(org_id=org.id, role=role))


@pytest.fixture
def user(org):
    return get_user(org, "dispatcher")


@pytest.fixture
def teammate(org):
    return get_user(org, "billing")


@pytest.fixture
def driver(org):
    return get_user(org, "driver")


@pytest.fixture
def platform_org(mock_platform, org):
    return mock_platform.app.extensions["store"].get_org(org.id)


@pytest.fixture
def ledger(platform_org):
    return platform_org.accounting


@pytest.fixture
def open_conversation(client, connect_socket):
    return lambda user, conversation: OperatorClient(
        client, connect_socket(user), user, conversation
    )


@pytest.fixture
def channel(open_conversation, org, user):
    """The dispatcher in the channel of the delivered load DR-1001."""
    return open_conversation(user, save_record(get_or_create_load_channel(get_load(org.id, "L1"))))


@pytest.fixture
def dm(open_conversation, org, user):
    """The dispatcher in their DM with the command operator."""
    return open_conversation(user, create_dm(user, get_operator(org, "command")))
