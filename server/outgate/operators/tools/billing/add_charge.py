from outgate.carrier_platform.accounting_records import ChargeRequest
from outgate.operators.catalog import ChargeArguments, ToolName
from outgate.operators.formatting import capitalize_first, format_money
from outgate.operators.schemas import ActionCardSchema
from outgate.operators.tools.billing.charge_pricing import get_charge_name, price_charge
from outgate.operators.tools.cards import build_pending_step, build_warning, list_warning_titles
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import Confirmation, ToolResult, build_call


def add_charge(context: ToolContext, arguments: ChargeArguments) -> ToolResult:
    load = context.get_load(arguments.load_reference)
    price = price_charge(context, load, arguments)
    name = get_charge_name(arguments.charge_type)
    subject = f"{format_money(price.amount_cents)} {name} to {load.reference}"
    steps = list(price.steps)

    # An interrupted run of this action may have added its charge already.
    other_charges = [
        charge
        for charge in context.accounting.list_load_charges(load.id)
        if charge.idempotency_key != context.idempotency_key
    ]
    if duplicates := [charge for charge in other_charges if charge.type == arguments.charge_type]:
        charged = format_money(sum(charge.amount_cents for charge in duplicates))
        steps.append(
            build_warning(f"The load already has {charged} {name}", "This may be a duplicate")
        )
    if any(charge.invoice_id for charge in other_charges):
        steps.append(build_warning("The load is already invoiced", "This needs a second invoice"))

    sentences = [f"I can bill {price.quantity_text}"] if price.quantity_text else []
    sentences += list_warning_titles(steps)
    status_call = build_call(ToolName.GET_INVOICE_STATUS, load_reference=load.reference)
    invoice_call = build_call(ToolName.SEND_INVOICE, load_reference=load.reference)

    def create_charge() -> Confirmation:
        request = ChargeRequest(
            load_id=load.id,
            type=arguments.charge_type,
            description=", ".join(filter(None, [capitalize_first(name), price.quantity_text])),
            amount_cents=price.amount_cents,
        )
        context.accounting.add_charge(request, context.idempotency_key)
        return Confirmation(f"Added {subject}", next_calls=[status_call, invoice_call])

    return ToolResult(
        body=". ".join([*sentences, f"Add {subject}?"]),
        summary=f"Add {subject}",
        card=ActionCardSchema(
            title=f"Add {name}",
            amount_cents=price.amount_cents,
            steps=[*steps, build_pending_step("Add the charge to the load")],
        ),
        load_id=load.id,
        next_calls=[status_call],
        execute=create_charge,
    )
