"""One record of each kind, all owned by `user` and inside a private channel."""

from io import BytesIO

import pytest

from outgate.accounts.models import Role
from outgate.alerts.models import CustomerEmail, EmailState
from outgate.files.uploads import store_file
from outgate.operators.models import ActionResult, OperatorDomain
from tests.support.alerts import deliver_message
from tests.support.documents import build_pdf
from tests.support.factories import (
    create_channel,
    create_customer,
    create_dm,
    create_load,
    create_message,
    create_user,
    get_operator,
)
from tests.support.search import create_indexed_action


@pytest.fixture
def driver(org):
    return create_user(org, role=Role.DRIVER)


@pytest.fixture
def record_ids(org, user, driver):
    """Return ids by path parameter name. Every private text contains "confidential"."""
    customer, load = create_customer(org), create_load(org)
    channel = create_channel(user, [driver], name="confidential", visibility="private")
    file = store_file(user, BytesIO(build_pdf()), client_id="file", name="confidential.pdf")
    message = deliver_message(
        channel, user, "confidential", file_ids=[file.id], load_id=load.id, escalation={}
    )
    email = CustomerEmail(
        state=EmailState.RECEIVED,
        customer_id=customer.id,
        customer_name=customer.name,
        address=customer.email,
        subject="confidential",
        full_body="confidential",
    )
    action = create_indexed_action(
        channel, user, "confidential", ActionResult.NEEDS_APPROVAL, load_id=load.id
    )
    records = {
        "action_id": action,
        "assistant_dm_id": create_dm(user, get_operator(org, OperatorDomain.COMMAND)),
        "conversation_id": channel,
        "email_id": create_message(channel, user, "confidential", email=email),
        "file_id": file,
        "load_id": load,
        "member_id": user,
        "message_id": message,
    }
    return {name: str(record.id) for name, record in records.items()}
