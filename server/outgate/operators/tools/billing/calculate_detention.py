from outgate.carrier_platform.accounting_records import DetentionTerms
from outgate.loads.models import Load
from outgate.operators.catalog import ChargeType, LoadArguments, ToolName
from outgate.operators.formatting import format_duration, format_money, format_time
from outgate.operators.rules import detention as rules
from outgate.operators.schemas import ActionCardSchema, ActionStepSchema
from outgate.operators.tools.cards import build_step
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import ToolError, ToolResult, build_call


def calculate_detention(context: ToolContext, arguments: LoadArguments) -> ToolResult:
    load = context.get_load(arguments.load_reference)
    terms = get_detention_terms(context, load)
    detention, waiting_step = measure_detention(context, load, terms)
    add_call = build_call(
        ToolName.ADD_CHARGE, load_reference=load.reference, charge_type=ChargeType.DETENTION.value
    )
    return ToolResult(
        body=describe_detention(load, detention),
        summary=f"Calculated {format_money(detention.amount_cents)} detention on {load.reference}",
        card=ActionCardSchema(
            title="Detention",
            amount_cents=detention.amount_cents,
            steps=[waiting_step, build_terms_step(context, load, terms)],
        ),
        load_id=load.id,
        next_calls=[add_call] if detention.amount_cents else [],
    )


def get_detention_terms(context: ToolContext, load: Load) -> DetentionTerms:
    terms = context.accounting.find_customer_terms(load.customer_id)
    if not terms or not terms.detention:
        customer_name = context.get_customer_name(load.customer_id)
        raise ToolError(
            f"I can't price detention on {load.reference}: {customer_name} has no detention terms."
        )
    return terms.detention


def measure_detention(
    context: ToolContext, load: Load, terms: DetentionTerms
) -> tuple[rules.Detention, ActionStepSchema]:
    """Return the detention by the load's recorded times, and the step that shows them."""
    appointment_at, arrived_at, departed_at = load.appointment_at, load.arrived_at, load.departed_at
    if not (appointment_at and arrived_at and departed_at):
        times = {"appointment": appointment_at, "arrival": arrived_at, "departure": departed_at}
        missing = " or ".join(name for name, value in times.items() if not value)
        raise ToolError(f"I can't work out detention: {load.reference} has no {missing} time.")
    detention = rules.calculate_detention(terms, appointment_at, arrived_at, departed_at)
    start_label = "Arrived" if arrived_at >= appointment_at else "Appointment"
    start_time = format_time(max(arrived_at, appointment_at), context.zone)
    detail = f"{start_label} {start_time}\nLeft {format_time(departed_at, context.zone)}"
    return detention, build_step(f"Waited {format_duration(detention.waiting_minutes)}", detail)


def build_terms_step(context: ToolContext, load: Load, terms: DetentionTerms) -> ActionStepSchema:
    rate = format_money(terms.hourly_rate_cents)
    customer_name = context.get_customer_name(load.customer_id)
    return build_step(
        f"{format_duration(terms.free_minutes)} free, then {rate} an hour",
        f"{customer_name} terms, rounded up to {format_duration(terms.increment_minutes)}",
    )


def describe_detention(load: Load, detention: rules.Detention) -> str:
    wait = f"The driver waited {format_duration(detention.waiting_minutes)} on {load.reference}"
    if not detention.amount_cents:
        return f"{wait}, which is within the free time."
    billable_time = format_duration(detention.billable_minutes)
    return f"{wait}. That makes {billable_time} billable, {format_money(detention.amount_cents)}."
