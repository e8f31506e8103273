from datetime import timedelta

from outgate.carrier_platform.accounting_records import EmailKind, Invoice
from outgate.loads.models import Customer, Load
from outgate.operators.catalog import PaymentReminderArguments
from outgate.operators.formatting import (
    format_count,
    format_date,
    format_money,
    format_time,
    join_phrases,
)
from outgate.operators.rules.aging import filter_collectible, filter_overdue, sum_balances
from outgate.operators.schemas import ActionCardSchema, ActionStepSchema
from outgate.operators.tools import emails
from outgate.operators.tools.cards import build_pending_step, build_step, build_warning
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.invoices import list_unpaid_invoices
from outgate.operators.tools.result import Confirmation, ToolError, ToolResult

RECENT_REMINDER_PERIOD = timedelta(days=7)


def send_payment_reminder(context: ToolContext, arguments: PaymentReminderArguments) -> ToolResult:
    customer = context.get_customer(arguments.customer)
    load = context.get_load(arguments.load_reference) if arguments.load_reference else None
    overdue_invoices = _list_overdue_invoices(context, arguments.customer, load)
    invoices = filter_collectible(overdue_invoices, context.today)
    disputed_numbers = join_phrases([item.number for item in overdue_invoices if item.disputed])
    scope = f" for {load.reference}" if load else ""
    if not invoices:
        exception = f", apart from disputed {disputed_numbers}" if disputed_numbers else ""
        return ToolResult(
            body=f"{customer.name} has nothing overdue{scope}{exception}.",
            summary=f"Found nothing to remind {customer.name} about",
            card=ActionCardSchema(title="No reminder needed"),
        )
    recipient = _get_recipient(context, customer)

    amount = format_money(sum_balances(invoices))
    subject = f"{customer.name} about {amount} on {format_count(len(invoices), 'invoice')}{scope}"
    text = emails.compose_email(
        context,
        f"Our records show {amount} past due:",
        "\n".join(map(_format_invoice_line, invoices)),
        "Please let us know when to expect payment. If it is already on its way, thank you.",
    )
    steps = [_build_last_reminder_step(context, invoices)]
    if disputed_numbers:
        steps.append(build_step(f"Left out {disputed_numbers}", "Disputed by the customer"))

    def email_reminder() -> Confirmation:
        emails.send_email_for_asker(
            context, recipient, f"Payment reminder: {amount} past due", text
        )
        emails.record_invoice_email(context, invoices, EmailKind.REMINDER)
        return Confirmation(f"Reminded {subject}")

    return ToolResult(
        body=f"{steps[0].title}. Remind {subject}?",
        summary=f"Remind {subject}",
        card=ActionCardSchema(
            title="Payment reminder",
            amount_cents=sum_balances(invoices),
            steps=[*steps, build_pending_step("Email the reminder")],
            recipient=recipient,
            text=text,
        ),
        load_id=load.id if load else None,
        execute=email_reminder,
    )


def _list_overdue_invoices(
    context: ToolContext, customer_name: str, load: Load | None
) -> list[Invoice]:
    invoices = filter_overdue(list_unpaid_invoices(context, customer_name), context.today)
    return [invoice for invoice in invoices if not load or invoice.load_id == load.id]


def _get_recipient(context: ToolContext, customer: Customer) -> str:
    terms = context.accounting.find_customer_terms(customer.id)
    if recipient := emails.find_billing_email(context, customer.id, terms):
        return recipient
    raise ToolError(f"{customer.name} has no email address on the platform.")


def _format_invoice_line(invoice: Invoice) -> str:
    balance = format_money(invoice.balance_cents)
    return (
        f"- {invoice.number}: {balance}, due {format_date(invoice.due_on)}, {invoice.due_on.year}"
    )


def _build_last_reminder_step(context: ToolContext, invoices: list[Invoice]) -> ActionStepSchema:
    sent_times = [invoice.last_reminder_at for invoice in invoices if invoice.last_reminder_at]
    if not sent_times:
        return build_step("No reminder has gone out yet")
    title = f"The last reminder went {format_time(max(sent_times), context.zone)}"
    is_recent = context.now - max(sent_times) < RECENT_REMINDER_PERIOD
    is_repeat = is_recent and not emails.is_email_sent(context)
    return build_warning(title) if is_repeat else build_step(title)
