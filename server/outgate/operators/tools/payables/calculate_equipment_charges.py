from outgate.carrier_platform.accounting_records import EquipmentTerms
from outgate.loads.models import Load
from outgate.operators.catalog import LoadArguments
from outgate.operators.formatting import format_count, format_money, format_time, join_phrases
from outgate.operators.rules.equipment import EquipmentCharge, calculate_equipment_charge
from outgate.operators.schemas import ActionCardSchema, ActionRowSchema
from outgate.operators.tools.cards import build_step, build_table
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import ToolError, ToolResult


def calculate_equipment_charges(context: ToolContext, arguments: LoadArguments) -> ToolResult:
    load = context.get_load(arguments.load_reference)
    all_terms = context.accounting.list_equipment_terms(load.id)
    end_time = load.in_gate_at or context.now
    if not load.out_gate_at:
        raise ToolError(f"{load.reference} has no out-gate time, so there are no days to count.")
    if end_time < load.out_gate_at:
        raise ToolError(f"The gate times of {load.reference} are out of order on the platform.")
    if not all_terms:
        raise ToolError(f"The platform has no chassis or per diem rates for {load.reference}.")

    charges = [
        (terms, calculate_equipment_charge(terms, load.out_gate_at, end_time, context.zone))
        for terms in all_terms
    ]
    total_cents = sum(charge.amount_cents for _, charge in charges)
    costs = [f"{format_money(item.amount_cents)} {_format_kind(terms)}" for terms, item in charges]
    days_out = format_count(charges[0][1].days_out, "day")
    period = f"was out {days_out}" if load.in_gate_at else f"has been out {days_out} so far"
    return ToolResult(
        body=f"{load.reference} {period}: {join_phrases(costs)}.",
        summary=f"Calculated {format_money(total_cents)} chassis and per diem on {load.reference}",
        card=ActionCardSchema(
            title="Chassis and per diem",
            amount_cents=total_cents,
            steps=[build_step(f"Out {days_out}", describe_gate_times(context, load))],
            table=build_table(["Cost", "Days", "Amount"], [_build_row(*pair) for pair in charges]),
        ),
        load_id=load.id,
    )


def describe_gate_times(context: ToolContext, load: Load) -> str:
    out_gate, in_gate = (
        format_time(gate_time, context.zone) if gate_time else "still to come"
        for gate_time in (load.out_gate_at, load.in_gate_at)
    )
    return f"Out-gate {out_gate}, in-gate {in_gate}"


def _format_kind(terms: EquipmentTerms) -> str:
    return terms.kind.replace("_", " ")


def _build_row(terms: EquipmentTerms, charge: EquipmentCharge) -> ActionRowSchema:
    name = _format_kind(terms).capitalize()
    free_time = f" after {format_count(terms.free_days, 'free day')}" if terms.free_days else ""
    return ActionRowSchema(
        cells=[name, str(charge.billable_days), format_money(charge.amount_cents)],
        detail=f"{terms.vendor_name} · {format_money(terms.daily_rate_cents)} a day{free_time}",
    )
