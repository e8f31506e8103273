"""Prices a requested charge from the given amount or the customer's terms."""

from typing import NamedTuple

from outgate.loads.models import Load
from outgate.operators.catalog import ChargeArguments, ChargeType
from outgate.operators.formatting import format_count, format_duration, format_money
from outgate.operators.rules.detention import price_waiting_time
from outgate.operators.rules.pricing import calculate_amount_cents
from outgate.operators.schemas import ActionStepSchema
from outgate.operators.tools.billing.calculate_detention import (
    build_terms_step,
    describe_detention,
    get_detention_terms,
    measure_detention,
)
from outgate.operators.tools.cards import build_step, build_warning
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import MissingArgumentError, ToolError

DAILY_CHARGES = {ChargeType.CHASSIS, ChargeType.DEMURRAGE, ChargeType.PER_DIEM, ChargeType.STORAGE}
CHARGE_NAMES = {ChargeType.PREPULL: "pre-pull", ChargeType.OTHER: "accessorial"}
# A stated wait this close to the recorded one is a rounding of it.
WAIT_TOLERANCE_MINUTES = 30


class Price(NamedTuple):
    amount_cents: int
    steps: list[ActionStepSchema]
    # For the invoice line, such as "2 hours".
    quantity_text: str | None = None


def get_charge_name(charge_type: ChargeType) -> str:
    return CHARGE_NAMES.get(charge_type, charge_type.replace("_", " "))


def price_charge(context: ToolContext, load: Load, arguments: ChargeArguments) -> Price:
    if arguments.amount_cents:
        step = build_step(f"Amount given by {context.asker.display_name}")
        return Price(arguments.amount_cents, [step])
    if arguments.charge_type == ChargeType.DETENTION:
        return _price_detention(context, load, arguments)
    return _price_from_rate(context, load, arguments)


def _price_detention(context: ToolContext, load: Load, arguments: ChargeArguments) -> Price:
    terms = get_detention_terms(context, load)
    steps = [build_terms_step(context, load, terms)]
    stated_minutes = round((arguments.quantity or 0) * 60)
    waiting_minutes = stated_minutes + (0 if arguments.is_whole_wait else terms.free_minutes)
    detention = price_waiting_time(terms, waiting_minutes)

    if stated_minutes and not (load.appointment_at and load.arrived_at and load.departed_at):
        steps.append(build_warning("The load has no recorded times to check against"))
    else:
        recorded, waiting_step = measure_detention(context, load, terms)
        steps.insert(0, waiting_step)
        is_close = abs(waiting_minutes - recorded.waiting_minutes) <= WAIT_TOLERANCE_MINUTES
        if not stated_minutes or (arguments.is_whole_wait and is_close):
            detention = recorded
        elif detention.amount_cents != recorded.amount_cents:
            amount = format_money(recorded.amount_cents)
            steps.append(build_warning(f"The recorded times come to {amount}"))

    if not detention.amount_cents:
        raise ToolError(describe_detention(load, detention), can_retry=False)
    return Price(detention.amount_cents, steps, format_duration(detention.billable_minutes))


def _price_from_rate(context: ToolContext, load: Load, arguments: ChargeArguments) -> Price:
    name = get_charge_name(arguments.charge_type)
    customer_name = context.get_customer_name(load.customer_id)
    terms = context.accounting.find_customer_terms(load.customer_id)
    rate_cents = terms.rates_cents.get(arguments.charge_type) if terms else None
    if not rate_cents:
        prompt = f"{customer_name} has no {name} rate. What is the amount for {load.reference}?"
        raise MissingArgumentError("amount_cents", prompt)
    is_daily = arguments.charge_type in DAILY_CHARGES
    if is_daily and not arguments.quantity:
        raise MissingArgumentError("quantity", f"How many days of {name} on {load.reference}?")
    quantity = arguments.quantity or 1
    units = format_count(quantity, "day") if is_daily else f"{quantity:g}"
    quantity_text = f"{units} at {format_money(rate_cents)}"
    return Price(
        calculate_amount_cents(rate_cents, quantity),
        [
            build_step(
                quantity_text if arguments.quantity else "Flat rate", f"{customer_name} terms"
            )
        ],
        quantity_text if arguments.quantity else None,
    )
