from functools import partial
from io import BytesIO

from outgate.carrier_platform.accounting_records import EmailKind, Invoice, InvoiceRequest
from outgate.errors import ApiError
from outgate.files.models import FileKind, FileRecord, Variant
from outgate.files.storage import get_variant_path
from outgate.files.uploads import store_file
from outgate.files.validation import validate_content
from outgate.mail import Attachment
from outgate.operators.catalog import LoadArguments, ToolName
from outgate.operators.formatting import format_money, format_time, join_phrases
from outgate.operators.schemas import ActionAttachmentSchema, ActionCardSchema
from outgate.operators.tools.billing.readiness import BillingState, fetch_billing_state
from outgate.operators.tools.cards import build_pending_step, build_step, build_warning
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.emails import (
    compose_email,
    is_email_sent,
    record_invoice_email,
    send_email_for_asker,
)
from outgate.operators.tools.result import Confirmation, ToolError, ToolResult

# Given whether or not a private POD exists, so that it reveals nothing.
POD_HINT = "Upload the POD here, or share it to the load channel."


def send_invoice(context: ToolContext, arguments: LoadArguments) -> ToolResult:
    load = context.get_load(arguments.load_reference)
    state = fetch_billing_state(context, load)
    if (blockers := state.list_blockers()) or not state.recipient:
        raise ToolError(
            f"I can't send the invoice: {load.reference} {join_phrases(blockers)}.",
            hint="" if state.pods else POD_HINT,
            next_calls=state.list_next_calls(),
        )

    amount = format_money(state.amount_cents)
    invoice = state.issued_invoice
    command = f"Resend invoice {invoice.number}" if invoice else f"Send the {amount} invoice"
    summary = f"{command} for {load.reference} to {context.get_customer_name(load.customer_id)}"
    text = compose_email(
        context,
        f"Attached are our invoice for {amount} and the proof of delivery for load "
        f"{load.reference}, container {load.container}.",
    )
    return ToolResult(
        body=". ".join([*state.list_warnings(), f"{summary}?"]),
        summary=summary,
        card=_build_card(context, state, text),
        load_id=load.id,
        next_calls=[call for call in state.list_next_calls() if call.tool != ToolName.SEND_INVOICE],
        execute=partial(_issue_and_email_invoice, context, state, state.recipient, text),
    )


def _build_card(context: ToolContext, state: BillingState, text: str) -> ActionCardSchema:
    invoice = state.issued_invoice
    steps = [
        build_step("Delivered, with a POD on file"),
        *map(build_warning, state.list_warnings()),
    ]
    if invoice and invoice.last_sent_at and not is_email_sent(context):
        sent_at = format_time(invoice.last_sent_at, context.zone)
        steps.append(build_warning(f"Already sent {sent_at}", "The same invoice goes out again"))
    steps.append(build_pending_step(f"{'Email' if invoice else 'Issue and email'} the invoice"))
    return ActionCardSchema(
        title="Resend invoice" if invoice else "Send invoice",
        amount_cents=state.amount_cents,
        steps=steps,
        table=state.build_charge_table(),
        recipient=state.recipient,
        attachments=[
            ActionAttachmentSchema(name=f"{invoice.number if invoice else 'Invoice'}.pdf"),
            *(ActionAttachmentSchema(name=pod.name, file_id=pod.id) for pod in state.pods),
        ],
        text=text,
    )


def _issue_and_email_invoice(
    context: ToolContext, state: BillingState, recipient: str, text: str
) -> Confirmation:
    load = state.load
    pod_attachments = [_read_attachment(pod) for pod in state.pods]
    request = InvoiceRequest(
        load_id=load.id,
        charge_ids=[charge.id for charge in state.invoice_charges],
        amount_cents=state.amount_cents,
    )
    accounting = context.accounting
    invoice = state.issued_invoice or accounting.issue_invoice(request, context.idempotency_key)
    completed_work = f"Invoice {invoice.number} for {load.reference} is issued."
    try:
        pdf = _download_invoice(context, invoice)
    except ApiError as error:
        raise ToolError(
            f"{completed_work} I couldn't get its PDF, so I didn't email it."
        ) from error
    send_email_for_asker(
        context,
        recipient,
        f"Invoice {invoice.number} for load {load.reference}",
        text,
        [pdf, *pod_attachments],
        completed_work=completed_work,
    )
    record_invoice_email(context, [invoice], EmailKind.INVOICE)

    client_id = f"invoice:{invoice.id}:{context.conversation.id}"
    file = store_file(
        context.operator,
        BytesIO(pdf.content),
        client_id=client_id,
        name=pdf.name,
        kind=FileKind.INVOICE,
    )
    return Confirmation(
        f"Sent invoice {invoice.number} for {load.reference} to "
        f"{context.get_customer_name(load.customer_id)}, {format_money(invoice.amount_cents)}",
        files=[] if file.message_id else [file],
    )


def _download_invoice(context: ToolContext, invoice: Invoice) -> Attachment:
    content = context.accounting.download_invoice_pdf(invoice.id)
    return Attachment(f"{invoice.number}.pdf", validate_content(BytesIO(content)).mime, content)


def _read_attachment(file: FileRecord) -> Attachment:
    content = get_variant_path(file.storage_key, Variant.ORIGINAL).read_bytes()
    return Attachment(file.name, file.mime, content)
