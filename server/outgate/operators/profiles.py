"""What each operator tells users about itself."""

from typing import NamedTuple

from outgate.accounts.models import Role
from outgate.operators.models import OperatorDomain


class OperatorProfile(NamedTuple):
    introduction: str
    example_requests: list[str]
    # Requests that take their load from the conversation.
    load_requests: list[str]


PROFILES = {
    OperatorDomain.COMMAND: OperatorProfile(
        "I check loads, sum up the day, search, raise escalations and message teammates or "
        "customers. For office staff I also handle billing, payables and collections.",
        ["What's stuck?", "What needs me?", "Give me today's summary"],
        ["Where is this load?", "Update the customer", "Escalate this load"],
    ),
    OperatorDomain.BILLING: OperatorProfile(
        "I check what's ready to bill, work out detention, add charges, ask drivers for paperwork "
        "and send invoices. Nothing changes until you approve it.",
        ["What's ready to bill?", "Send an invoice", "Calculate detention"],
        ["Invoice status", "Send invoice", "Calculate detention"],
    ),
    OperatorDomain.PAYABLES: OperatorProfile(
        "I track vendor bills, check chassis and per diem days against the gate times, and "
        "approve or dispute a bill when you say so.",
        ["Show open bills", "What bills are due this week?", "Audit a bill"],
        ["Calculate per diem and chassis", "Audit the bill"],
    ),
    OperatorDomain.COLLECTIONS: OperatorProfile(
        "I show who owes what and how late it is, check payments and send reminders. "
        "Nothing goes to a customer until you approve it.",
        ["Show the aging report", "Which invoices are overdue?", "Send a payment reminder"],
        ["Has this load been paid?", "Send a payment reminder"],
    ),
}

DRIVER_COMMAND_PROFILE = OperatorProfile(
    "I look up your loads, find messages and paperwork, and tell dispatch when something is wrong.",
    ["Show my loads", "What needs me?", "Which empties are due?"],
    ["What's the status?", "When is the last free day?", "Escalate this load"],
)


def is_available_to(domain: OperatorDomain, role: Role) -> bool:
    return domain == OperatorDomain.COMMAND or role != Role.DRIVER


def get_profile(domain: OperatorDomain, role: Role) -> OperatorProfile:
    if domain == OperatorDomain.COMMAND and role == Role.DRIVER:
        return DRIVER_COMMAND_PROFILE
    return PROFILES[domain]
