"""Selects and describes invoices for the billing and collections tools."""

from collections.abc import Sequence
from datetime import date

from outgate.carrier_platform.accounting_records import Invoice
from outgate.operators.formatting import format_count, format_date, format_money, format_time
from outgate.operators.rules.aging import count_days_overdue
from outgate.operators.schemas import ActionRowSchema, ActionStepSchema, ActionTableSchema
from outgate.operators.tools.cards import build_step, build_table
from outgate.operators.tools.context import ToolContext


def list_unpaid_invoices(context: ToolContext, customer_name: str | None) -> list[Invoice]:
    """Order by due date. Without `customer_name`, list those of every customer."""
    invoices = [item for item in context.accounting.current_invoices if item.balance_cents > 0]
    if customer_name:
        customer_id = context.get_customer(customer_name).id
        invoices = [invoice for invoice in invoices if invoice.customer_id == customer_id]
    return sorted(invoices, key=lambda invoice: invoice.due_on)


def describe_due_date(invoice: Invoice, today: date) -> str:
    days = count_days_overdue(invoice, today)
    text = f"{format_count(days, 'day')} overdue" if days else f"due {format_date(invoice.due_on)}"
    return f"{text} and disputed" if invoice.disputed else text


def describe_invoice(invoice: Invoice, load_reference: str, today: date) -> str:
    subject = f"Invoice {invoice.number} for {load_reference}"
    amount = format_money(invoice.amount_cents)
    if invoice.balance_cents <= 0:
        return f"{subject} is paid in full, {amount}."
    due_date = describe_due_date(invoice, today)
    if invoice.payments:
        balance = format_money(invoice.balance_cents)
        return f"{subject} is short-paid: {balance} of {amount} is left, {due_date}."
    return f"{subject} is unpaid: {amount}, {due_date}."


def build_history_steps(context: ToolContext, invoices: list[Invoice]) -> list[ActionStepSchema]:
    steps = []
    for invoice in invoices:
        terms = f"{format_money(invoice.amount_cents)}, due {format_date(invoice.due_on)}"
        steps.append(build_step(f"{invoice.number} issued {format_date(invoice.issued_on)}", terms))
        emails = {"Emailed": invoice.last_sent_at, "Last reminder": invoice.last_reminder_at}
        for title, sent_at in emails.items():
            if sent_at:
                steps.append(build_step(title, format_time(sent_at, context.zone)))
        for payment in invoice.payments:
            title = f"Received {format_money(payment.amount_cents)}"
            steps.append(build_step(title, format_date(payment.received_on)))
    return steps


def build_invoice_table(
    context: ToolContext, invoices: Sequence[Invoice]
) -> ActionTableSchema | None:
    references = context.get_references_by_id([invoice.load_id for invoice in invoices])

    def build_row(invoice: Invoice) -> ActionRowSchema:
        customer_name = context.get_customer_name(invoice.customer_id)
        reference = references.get(invoice.load_id, "")
        return ActionRowSchema(
            cells=[invoice.number, reference, format_money(invoice.balance_cents)],
            detail=f"{customer_name} · {describe_due_date(invoice, context.today)}",
            load_id=invoice.load_id if reference else None,
        )

    return build_table(["Invoice", "Load", "Balance"], [build_row(item) for item in invoices])
