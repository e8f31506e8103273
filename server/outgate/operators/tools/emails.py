"""Email that an operator sends for the asker."""

import logging
from collections.abc import Sequence

from outgate.alerts.customer_emails import record_email_request
from outgate.carrier_platform.accounting_records import (
    CustomerTerms,
    EmailKind,
    Invoice,
    InvoiceEmail,
)
from outgate.carrier_platform.client import PlatformError
from outgate.mail import Attachment, Email, MailError, send_email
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
    """If the email fails, the sentence `completed_work` tells the user what already happened."""
    email = Email(
        recipient=recipient,
        subject=subject,
        body=text,
        sender_name=context.asker.org.name,
        reply_to=context.asker.email,
        attachments=attachments,
        idempotency_key=context.idempotency_key,
    )
    try:
        send_email(email)
    except MailError as error:
        reason = f"{completed_work} The mail server didn't accept the email to {recipient}."
        raise ToolError(reason.strip()) from error


def is_emailed_by_action(context: ToolContext, invoice: Invoice) -> bool:
    """An interrupted run of the action may have sent its email already."""
    return invoice.last_email_key == context.idempotency_key


def record_invoice_email(context: ToolContext, invoices: list[Invoice], kind: EmailKind) -> None:
    record_email_request(context.asker, invoices[0].customer_id)
    email = InvoiceEmail(invoice_ids=[invoice.id for invoice in invoices], kind=kind)
    try:
        context.accounting.record_invoice_email(email, context.idempotency_key)
    except PlatformError:
        # Failing the action would invite a retry, which would email the customer again.
        logger.warning("The email of action_id=%s was sent but not recorded", context.action_id)
