"""Posts a customer's email in the load's or the customer's channel."""

from sqlalchemy import select

from outgate.accounts.models import Role, User
from outgate.alerts.models import CustomerEmail, EmailState
from outgate.carrier_platform.records import CustomerReplyRecord
from outgate.conversations.access import lock_conversation
from outgate.conversations.models import Conversation
from outgate.conversations.service import get_or_create_customer_channel, get_or_create_load_channel
from outgate.extensions import db
from outgate.loads.models import Customer, Load
from outgate.messages.models import AuthorKind, Message
from outgate.messages.schemas import MAX_BODY_LENGTH
from outgate.messages.send import post_message

MAX_SUBJECT_LENGTH = 300


def post_customer_reply(org_id: str, reply: CustomerReplyRecord) -> Message:
    """Post `reply` once. It has no `mention_ids`, so its text starts no operator or mention."""
    customer = db.session.get(Customer, (org_id, reply.customer_id))
    customer_name = customer.name if customer else reply.from_email
    channel = lock_conversation(_get_reply_channel(org_id, reply, customer_name).id)
    # A user's id cannot contain a slash, and a customer's id is unique only within its org.
    identity = {"author_id": f"customer/{org_id}/{reply.customer_id}", "client_id": reply.id}
    if stored_message := db.session.scalar(select(Message).filter_by(**identity)):
        return stored_message

    subject = " ".join(_normalize_text(reply.subject).split())[:MAX_SUBJECT_LENGTH]
    full_body = _normalize_text(reply.body) or subject or "(No text)"
    email = CustomerEmail(
        state=EmailState.RECEIVED,
        customer_id=reply.customer_id,
        customer_name=customer_name,
        address=reply.from_email,
        subject=subject,
        full_body=full_body,
        truncated=len(full_body) > MAX_BODY_LENGTH,
    )
    message = Message(
        **identity, author_kind=AuthorKind.CUSTOMER, body=full_body[:MAX_BODY_LENGTH], email=email
    )
    return post_message(channel, message)


def _normalize_text(text: str) -> str:
    """Remove NUL, which PostgreSQL cannot store, and convert line endings to LF."""
    return "\n".join(text.replace("\0", "").strip().splitlines())


def _get_reply_channel(org_id: str, reply: CustomerReplyRecord, customer_name: str) -> Conversation:
    if reply.load_id and (load := db.session.get(Load, (org_id, reply.load_id))):
        return get_or_create_load_channel(load)
    member_ids = db.session.scalars(
        select(User.id).where(
            User.org_id == org_id, User.active, User.role.in_([Role.CUSTOMER_SERVICE, Role.BILLING])
        )
    )
    return get_or_create_customer_channel(org_id, reply.customer_id, customer_name, set(member_ids))
