"""Offers the likely records as choices when a question has none of its own."""

from sqlalchemy import Select, select

from outgate.accounts.models import Role
from outgate.carrier_platform.accounting_records import BillStatus, VendorBill
from outgate.extensions import db
from outgate.loads import predicates
from outgate.loads.models import Load, LoadStatus
from outgate.operators.catalog import TOOLS, LoadFilter, ToolName
from outgate.operators.interpreter.entities import EntityKind
from outgate.operators.interpreter.interface import Choice, InterpreterRequest, Question, ToolCall
from outgate.operators.interpreter.parser import parse_text
from outgate.operators.interpreter.sentences import (
    MAX_QUESTION_CHOICES,
    build_choice,
    format_sentence,
)
from outgate.operators.models import OperatorDomain
from outgate.operators.rules.aging import filter_collectible
from outgate.operators.tools.billing.list_unbilled_loads import DELIVERED_AT
from outgate.operators.tools.command.load_filters import build_load_condition
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.permissions import can_report_money, is_money_tool


def list_likely_choices(
    context: ToolContext, request: InterpreterRequest, question: Question
) -> list[Choice]:
    call, argument = question.call, question.argument
    is_collections_tool = TOOLS[call.tool].operator == OperatorDomain.COLLECTIONS
    match argument:
        case "bill_number" if can_report_money(context):
            return _list_bill_choices(context, call)
        case "vendor" if can_report_money(context):
            values = [bill.vendor_name for bill in _list_open_bills(context)]
        case "customer" if is_collections_tool and can_report_money(context):
            values = _list_overdue_customers(context)
        case "load_reference":
            values = _list_load_references(context, request, call.tool)
        case "recipient" | "assignee":
            values = _list_people(context, call)
        case _:
            values = []
    # The platform can send an empty name or reference.
    unique_values = list(dict.fromkeys(filter(None, values)))
    return [build_choice(call, argument, value) for value in unique_values[:MAX_QUESTION_CHOICES]]


def _list_open_bills(context: ToolContext) -> list[VendorBill]:
    bills = [bill for bill in context.accounting.current_bills if bill.status == BillStatus.OPEN]
    return sorted(bills, key=lambda bill: bill.due_on)


def _list_bill_choices(context: ToolContext, partial_call: ToolCall) -> list[Choice]:
    vendor = partial_call.arguments.get("vendor")
    bills = [bill for bill in _list_open_bills(context) if vendor in (None, bill.vendor_name)]
    choices = []
    for bill in bills[:MAX_QUESTION_CHOICES]:
        arguments = partial_call.arguments | {
            "bill_number": bill.number,
            "vendor": bill.vendor_name,
        }
        call = ToolCall(tool=partial_call.tool, arguments=arguments)
        label = f"{bill.vendor_name} {bill.number}"
        choices.append(Choice(label=label, text=format_sentence(call), call=call))
    return choices


def _list_overdue_customers(context: ToolContext) -> list[str]:
    names_by_id = {customer.id: name for name, customer in context.customers_by_name.items()}
    invoices = filter_collectible(context.accounting.current_invoices, context.today)
    return [names_by_id[item.customer_id] for item in invoices if item.customer_id in names_by_id]


def _list_load_references(
    context: ToolContext, request: InterpreterRequest, tool: ToolName
) -> list[str]:
    statement = _select_named_loads(context, request)
    if tool == ToolName.SEND_INVOICE and can_report_money(context):
        invoiced_ids = {invoice.load_id for invoice in context.accounting.current_invoices}
        statement = statement.where(Load.id.not_in(invoiced_ids))
    if is_money_tool(tool):
        statement = statement.where(Load.status == LoadStatus.DELIVERED)
        statement = statement.order_by(DELIVERED_AT.desc())
    else:
        is_own = build_load_condition(context, LoadFilter.MINE).is_(True)
        is_driver = context.asker.role == Role.DRIVER
        statement = statement.where(is_own if is_driver else predicates.is_open())
        statement = statement.order_by(
            is_own.desc(), predicates.is_stuck().desc(), predicates.is_at_risk().desc()
        )
    return list(db.session.scalars(statement.order_by(Load.reference).limit(MAX_QUESTION_CHOICES)))


def _select_named_loads(context: ToolContext, request: InterpreterRequest) -> Select[str]:
    """Select the org's references, limited to any customers and drivers that `request` names."""
    parsed = parse_text(request.text, request.entities, request.today)
    customers = map(context.get_customer, parsed.list_values(EntityKind.CUSTOMER))
    users = map(context.get_user, parsed.list_values(EntityKind.PERSON))
    statement = select(Load.reference).where(Load.org_id == context.org_id)
    if customer_ids := [customer.id for customer in customers]:
        statement = statement.where(Load.customer_id.in_(customer_ids))
    if driver_ids := [user.id for user in users if user.role == Role.DRIVER]:
        statement = statement.where(Load.driver_id.in_(driver_ids))
    return statement


def _list_people(context: ToolContext, call: ToolCall) -> list[str]:
    """Those who work on the call's load come first, then the other dispatchers."""
    load = context.find_load(str(call.arguments.get("load_reference", "")))
    load_user_ids = (load.driver_id, load.dispatcher_id) if load else ()
    people = sorted(
        (user.id not in load_user_ids, name)
        for name, user in context.users_by_name.items()
        if user.id != context.asker.id
        and (user.id in load_user_ids or user.role == Role.DISPATCHER)
    )
    return [name for _, name in people]
