"""Loads the demo data into a running stack, unless it is already there."""

from sqlalchemy import exists, select

from dev.demo_data.alerts import create_alerts
from dev.demo_data.check_calls import create_check_calls
from dev.demo_data.conversations import create_conversations
from dev.demo_data.operator_requests import create_operator_requests
from dev.demo_data.orgs import ORG_ID, create_orgs, is_org_on_platform
from outgate.app import create_app
from outgate.conversations.models import Conversation
from outgate.extensions import db
from outgate.transaction import commit_transaction


def load_server_records() -> None:
    """Uses one transaction, so that an interrupted run leaves no partial data."""
    create_conversations()
    create_check_calls()
    create_operator_requests()
    create_alerts()
    commit_transaction()


with create_app().app_context():
    if not db.session.scalar(select(exists().where(Conversation.org_id == ORG_ID))):
        create_orgs()
        load_server_records()
    elif not is_org_on_platform():
        # The database has outlived the data directory, as it does with a second clone.
        create_orgs()
