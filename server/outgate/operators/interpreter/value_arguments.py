"""Extracts the arguments that are values: keywords, amounts, quantities and dates."""

import re
from datetime import date

from outgate.operators.catalog import BillFilter, ChargeType, LoadFilter, ToolDefinition
from outgate.operators.interpreter.entities import EntityKind, Mention
from outgate.operators.interpreter.interface import Arguments
from outgate.operators.interpreter.keywords import KEYWORD_PATTERNS, find_keyword
from outgate.operators.interpreter.parser import ParsedText
from outgate.operators.interpreter.values import parse_cents
from outgate.operators.rules.pricing import calculate_amount_cents

# In a charge, a number without a unit is a quantity up to this value and dollars above it.
MAX_UNITLESS_QUANTITY = 12
LAST_FREE_DAY_FILTERS = {0: LoadFilter.LAST_FREE_DAY_TODAY, 1: LoadFilter.LAST_FREE_DAY_TOMORROW}
PLAIN_NUMBER = re.compile(r"[\d,.]{1,12}")
WHOLE_WAIT = re.compile(
    r"\b(?:sat|sitting|waited|on ?site|(?:was|been) (?:there|waiting|stuck|held))\b"
)
# "3 days storage at $50" gives the price of one unit.
UNIT_PRICE = re.compile(r"(?:\bat|\bx|@) ?\{(?:amount|number)\}(?! (?:total|flat|in all))")


def extract_values(tool: ToolDefinition, command: ParsedText, today: date) -> Arguments:
    arguments: Arguments = {}
    for name in filter(tool.accepts_argument, KEYWORD_PATTERNS):
        if keyword := find_keyword(name, _remove_names(command)):
            arguments[name] = keyword
    containers = command.list_values(EntityKind.CONTAINER)
    if tool.accepts_argument("container") and len(containers) == 1:
        arguments["container"] = containers[0]
    if tool.accepts_argument("amount_cents"):
        arguments |= _extract_charge_values(command, arguments)
    amounts = _list_numbers(command, EntityKind.AMOUNT)
    if tool.accepts_argument("stated_cents") and len(amounts) == 1:
        arguments["stated_cents"] = int(amounts[0])
    if tool.accepts_argument("overdue_days") and (
        days := _list_numbers(command, EntityKind.DAYS, EntityKind.NUMBER)
    ):
        arguments["overdue_days"] = int(days[0])
    if tool.accepts_argument("due_by") and (dates := command.list_values(EntityKind.DATE)):
        arguments |= _extract_deadline(tool, arguments, date.fromisoformat(max(dates)), today)
    return arguments


def has_unresolved_amount(command: ParsedText, arguments: Arguments) -> bool:
    """Whether `command` has an invalid amount, several amounts, or a rate without a quantity."""
    mentions = command.list_mentions(EntityKind.AMOUNT, EntityKind.RATE)
    return bool(mentions) and "amount_cents" not in arguments


def _extract_charge_values(command: ParsedText, keywords: Arguments) -> Arguments:
    # A customer's detention rate is hourly and no other rate is, so another unit is no quantity.
    if "charge_type" not in keywords:
        quantities = _list_quantities(command, EntityKind.HOURS, EntityKind.DAYS)
    elif keywords["charge_type"] == ChargeType.DETENTION:
        quantities = _list_quantities(command, EntityKind.HOURS)
    else:
        command = ParsedText(command.text, list(map(_classify_fraction, command.mentions)))
        quantities = _list_quantities(command, EntityKind.DAYS)
    arguments: Arguments = {"quantity": quantities[0]} if quantities else {}
    if quantities and WHOLE_WAIT.search(command.template):
        arguments["is_whole_wait"] = True
    totals = _list_totals(command)
    if len(totals) == 1 and totals[0] > 0:
        arguments["amount_cents"] = totals[0]
    return arguments


def _classify_fraction(mention: Mention) -> Mention:
    """Only hours are billed in fractions, so the number in "tolls 8.50" is an amount."""
    number = "".join(mention.values)
    if mention.kind is EntityKind.NUMBER and "." in number:
        return mention._replace(kind=EntityKind.AMOUNT, values=(str(parse_cents(number)),))
    return mention


def _list_quantities(command: ParsedText, *units: EntityKind) -> list[float]:
    numbers = _list_numbers(command, EntityKind.NUMBER)
    counts = [number for number in numbers if number <= MAX_UNITLESS_QUANTITY]
    return _list_numbers(command, *units) + counts


def _list_totals(command: ParsedText) -> list[int]:
    """Return the total, in cents, that each price in `command` gives."""
    amounts = [int(cents) for cents in _list_numbers(command, EntityKind.AMOUNT)]
    rates = [int(cents) for cents in _list_numbers(command, EntityKind.RATE)]
    if not amounts and not rates:
        numbers = _list_numbers(command, EntityKind.NUMBER)
        amounts = [parse_cents(str(number)) for number in numbers if number > MAX_UNITLESS_QUANTITY]
    quantities = _list_quantities(command, EntityKind.HOURS, EntityKind.DAYS)
    if not quantities or (amounts and not UNIT_PRICE.search(command.template)):
        return amounts
    return [calculate_amount_cents(rate, quantities[0]) for rate in amounts or rates]


def _extract_deadline(
    tool: ToolDefinition, arguments: Arguments, due_by: date, today: date
) -> Arguments:
    load_filter = arguments.get("filter")
    day_filter = LAST_FREE_DAY_FILTERS.get((due_by - today).days)
    if load_filter == LoadFilter.LAST_FREE_DAY and day_filter:
        return {"filter": day_filter.value}
    is_load_deadline = load_filter in (LoadFilter.LAST_FREE_DAY, LoadFilter.EMPTY_RETURN)
    is_bill_deadline = (
        tool.accepts_argument("status")
        and arguments.get("status", BillFilter.OPEN) == BillFilter.OPEN
    )
    return {"due_by": due_by.isoformat()} if is_load_deadline or is_bill_deadline else {}


def _list_numbers(command: ParsedText, *kinds: EntityKind) -> list[float]:
    values = filter(PLAIN_NUMBER.fullmatch, command.list_values(*kinds))
    return [number for value in values if (number := float(value.replace(",", ""))) > 0]


def _remove_names(command: ParsedText) -> str:
    """A name such as "Tidewell Chassis" may contain a keyword."""
    names = command.list_mentions(EntityKind.CUSTOMER, EntityKind.VENDOR, EntityKind.PERSON)
    return ParsedText(command.text, names).template
