"""Creates committed records with defaults that a test overrides by keyword."""

from uuid import uuid4

from outgate.accounts.models import Org, Role, User
from outgate.accounts.sessions import start_session
from outgate.conversations.access import lock_conversation
from outgate.conversations.schemas import ConversationCreateRequest
from outgate.conversations.service import create_conversation, get_or_create_dm
from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.loads.models import Customer, Load, LoadStatus
from outgate.messages.models import AuthorKind, Message
from outgate.messages.send import post_message
from outgate.operators.directory import create_missing_operators, list_operators
from outgate.search.index import index_loads
from outgate.transaction import commit_transaction


def save_record(record):
    db.session.add(record)
    commit_transaction()
    return record


def create_org(**fields):
    defaults = {"id": uuid4().hex, "name": "Baymark Drayage", "time_zone": "America/New_York"}
    org = save_record(Org(**defaults | fields))
    create_missing_operators(org.id)
    commit_transaction()
    return org


def create_user(org, **fields):
    user_id = uuid4().hex
    defaults = {
        "id": user_id,
        "email": f"{user_id}@carrier.example",
        "display_name": "Sam Rivera",
        "role": Role.DISPATCHER,
        "active": True,
    }
    return save_record(User(org_id=org.id, **defaults | fields))


def get_operator(org, domain):
    return next(operator for operator in list_operators(org.id) if operator.domain == domain)


def create_customer(org, **fields):
    defaults = {"id": "C9", "name": "Bluefin Foods", "email": "ap@bluefin.example"}
    return save_record(Customer(org_id=org.id, **defaults | fields))


def create_load(org, **fields):
    defaults = {
        "id": uuid4().hex,
        "reference": "DR-1001",
        "container": "MSKU1234567",
        "lane": "Newark-Port",
        "customer_id": "C9",
        "status": LoadStatus.MOVING,
        "at_risk": False,
        "updated_at": get_utc_now(),
    }
    load = save_record(Load(org_id=org.id, **defaults | fields))
    index_loads(org.id, [load.id])
    return save_record(load)


def create_channel(creator, members=(), **fields):
    defaults = {"kind": "channel", "name": uuid4().hex}
    member_ids = [member.id for member in members]
    request = ConversationCreateRequest(member_ids=member_ids, **defaults | fields)
    return save_record(create_conversation(creator, request))


def create_dm(creator, *members):
    return save_record(get_or_create_dm(creator, {member.id for member in members}))


def create_message(conversation, author, body="Empty is in", **fields):
    message = Message(
        author_id=author.id,
        author_kind=AuthorKind.USER if isinstance(author, User) else AuthorKind.OPERATOR,
        client_id=uuid4().hex,
        body=body,
        **fields,
    )
    return save_record(post_message(lock_conversation(conversation.id), message))


def create_token(user):
    token = start_session(user)
    commit_transaction()
    return token


def build_bearer_headers(token):
    return {"Authorization": f"Bearer {token}"}


def build_auth_headers(user):
    return build_bearer_headers(create_token(user))
