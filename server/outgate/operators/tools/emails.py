"""Email that an operator sends for the asker."""

import logging
from collections.abc import Sequence

from sqlalchemy import Delete, Insert, Update, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from outgate.alerts.customer_emails import record_email_request
from outgate.carrier_platform.accounting_records import (
    CustomerTerms,
    EmailKind,
    Invoice,
    InvoiceEmail,
)
from outgate.carrier_platform.client import PlatformError
from outgate.extensions import db
from outgate.mail import Attachment, Email, MailError, send_email
from outgate.operators.models import EmailAttempt
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import ToolError

logger = logging.getLogger(__name__)


def find_billing_email(
    context: ToolContext, customer_id: str, terms: CustomerTerms | None
) -> str | None:
    if terms and terms.billing_email:
        return terms.billing_email
    customer = context.customers_by_id.get(customer_id)
    return customer.email if customer else None


def compose_email(context: ToolContext, *paragraphs: str | None) -> str:
    signature = f"Sent for {context.asker.display_name}, {context.asker.org.name}"
    return "\n\n".join(["Hello,", *filter(None, paragraphs), signature])


def send_email_for_asker(
    context: ToolContext,
    recipient: str,
    subject: str,
    text: str,
    attachments: Sequence[Attachment] = (),
    *,
    completed_work: str = "",
) -> None:
    """Send once for each action. On failure, `completed_work` says what already happened."""
    email = Email(
        recipient=recipient,
        subject=subject,
        body=text,
        sender_name=context.asker.org.name,
        reply_to=context.asker.email,
        attachments=attachments,
        idempotency_key=context.idempotency_key,
    )
    if is_email_sent(context):
        return
    is_own_attempt = EmailAttempt.action_id == context.action_id
    attempt = insert(EmailAttempt).values(action_id=context.action_id).on_conflict_do_nothing()
    problem = f"I was interrupted, so the email to {recipient} may or may not have gone out."
    if _commit_separately(attempt):
        try:
            send_email(email)
        except MailError:
            problem = f"The mail server didn't accept the email to {recipient}."
        else:
            _commit_separately(update(EmailAttempt).where(is_own_attempt).values(is_accepted=True))
            return
    # Only the asker's retry sends it again.
    _commit_separately(delete(EmailAttempt).where(is_own_attempt))
    raise ToolError(f"{completed_work} {problem}".strip())


def is_email_sent(context: ToolContext) -> bool:
    """Whether an interrupted run of the action has sent its email already."""
    statement = select(EmailAttempt.is_accepted).filter_by(action_id=context.action_id)
    return bool(db.session.scalar(statement))


def record_invoice_email(context: ToolContext, invoices: list[Invoice], kind: EmailKind) -> None:
    for invoice in invoices:
        record_email_request(context.asker, invoice.customer_id, invoice.load_id)
    email = InvoiceEmail(invoice_ids=[invoice.id for invoice in invoices], kind=kind)
    try:
        context.accounting.record_invoice_email(email, context.idempotency_key)
    except PlatformError:
        # Failing the action would invite a retry, which would email the customer again.
        logger.warning("The email of action_id=%s was sent but not recorded", context.action_id)


def _commit_separately(statement: Insert | Update | Delete) -> bool:
    """Return whether `statement` changed a row."""
    with db.engine.begin() as connection:
        return connection.scalar(statement.returning(EmailAttempt.action_id)) is not None
