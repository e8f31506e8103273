"""Answers a customer by email, and remembers who is waiting for a customer's reply."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import or_, select, update

from outgate.accounts.models import User
from outgate.accounts.service import require_office_role
from outgate.alerts.models import CustomerEmail, EmailRequest, EmailState
from outgate.alerts.schemas import EmailAnswerRequest
from outgate.conversations.access import Reader
from outgate.database import get_utc_now
from outgate.errors import NotFoundError
from outgate.extensions import db
from outgate.jobs.service import schedule_job
from outgate.mail import Email, MailError, send_email
from outgate.messages.access import get_readable_message, lock_message
from outgate.messages.models import Message
from outgate.messages.schemas import MessageSendRequest
from outgate.messages.send import send_user_message
from outgate.messages.service import get_own_message, record_message_change

REPLY_WINDOW = timedelta(days=14)


def record_email_request(user: Reader, customer_id: str, load_id: str | None = None) -> None:
    """Make `user` a recipient of the customer's replies for REPLY_WINDOW."""
    db.session.add(
        EmailRequest(org_id=user.org_id, customer_id=customer_id, load_id=load_id, user_id=user.id)
    )


def list_email_requester_ids(org_id: str, customer_id: str, load_id: str | None) -> Sequence[str]:
    statement = select(EmailRequest.user_id).where(
        EmailRequest.org_id == org_id,
        EmailRequest.customer_id == customer_id,
        EmailRequest.created_at > get_utc_now() - REPLY_WINDOW,
    )
    if load_id:
        statement = statement.where(
            or_(EmailRequest.load_id == load_id, EmailRequest.load_id.is_(None))
        )
    return db.session.scalars(statement).all()


def get_full_body(reader: Reader, message_id: UUID) -> str:
    return _get_email(get_readable_message(reader, message_id)).full_body


def answer_customer(user: User, reply_id: UUID, request: EmailAnswerRequest) -> Message:
    """Post an answer in a customer reply's thread and email it, once for each `client_id`."""
    reply = get_readable_message(user, reply_id)
    received_email = _get_email(reply)
    require_office_role(user)
    subject = received_email.subject or "Your message"
    email = CustomerEmail(
        state=EmailState.SENDING,
        customer_id=received_email.customer_id,
        customer_name=received_email.customer_name,
        address=received_email.address,
        subject=subject if subject.lower().startswith("re:") else f"Re: {subject}",
        full_body=request.body,
    )
    send_request = MessageSendRequest(
        client_id=request.client_id, conversation_id=reply.conversation_id, body=request.body
    )
    answer = send_user_message(user, send_request, reply.id, email=email)
    if answer.email is email:
        record_email_request(user, email.customer_id, reply.load_id)
        schedule_job("alerts.email_answer", message_id=str(answer.id))
    return answer


def retry_answer(user: User, message_id: UUID) -> Message:
    """Send an answer again, unless it is being sent or was sent."""
    answer = get_own_message(user, message_id)
    require_office_role(user)
    conversation = lock_message(answer)
    email = _get_email(answer)
    if email.state in (EmailState.FAILED, EmailState.UNCONFIRMED):
        email.state = EmailState.SENDING
        email.attempt_started = False
        record_message_change(conversation, answer)
        schedule_job("alerts.email_answer", message_id=str(answer.id))
    return answer


def email_answer(message_id: UUID) -> None:
    answer = db.session.get_one(Message, message_id)
    if answer.email is None:
        return
    is_first_attempt = _start_attempt(message_id)
    state = _send_answer(answer, answer.email) if is_first_attempt else EmailState.UNCONFIRMED
    # Locked only now, so that a slow mail server does not block the conversation.
    conversation = lock_message(answer)
    if not answer.deleted:
        answer.email.state = state
        record_message_change(conversation, answer)


def _start_attempt(message_id: UUID) -> bool:
    """Commit on a second connection, so that the mark survives a crash of the job."""
    with db.engine.begin() as connection:
        result = connection.execute(
            update(CustomerEmail)
            .where(CustomerEmail.message_id == message_id, ~CustomerEmail.attempt_started)
            .values(attempt_started=True)
        )
    return result.rowcount == 1


def _send_answer(answer: Message, email: CustomerEmail) -> EmailState:
    author = db.session.get_one(User, answer.author_id)
    try:
        send_email(
            Email(
                recipient=email.address,
                subject=email.subject,
                body=f"{email.full_body}\n\n{author.display_name}\n{author.org.name}",
                sender_name=author.org.name,
                idempotency_key=str(answer.id),
            )
        )
    except MailError:
        return EmailState.FAILED
    return EmailState.SENT


def _get_email(message: Message) -> CustomerEmail:
    if message.email is None:
        raise NotFoundError(f"message_id={message.id} is not a customer email")
    return message.email
