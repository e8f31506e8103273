"""Decides who is told of an event, and who also gets a push. See docs/alerts.md."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass

from outgate.accounts.models import Role
from outgate.alerts.models import PushKind
from outgate.conversations.models import NotifyLevel

PUSH_LEVELS = {
    PushKind.MESSAGE: {NotifyLevel.ALL},
    PushKind.MENTION: {NotifyLevel.ALL, NotifyLevel.MENTIONS},
    PushKind.CUSTOMER_REPLY: {NotifyLevel.ALL},
    PushKind.LOAD_AT_RISK: {NotifyLevel.ALL},
}

# When an event has no direct recipient, it goes to the first of these groups that has a user.
FALLBACK_ROLES = {
    PushKind.CUSTOMER_REPLY: [{Role.CUSTOMER_SERVICE, Role.BILLING}, {Role.ADMIN}],
    PushKind.LOAD_AT_RISK: [{Role.DISPATCHER}, {Role.ADMIN}],
}


@dataclass(frozen=True, slots=True, kw_only=True)
class Candidate:
    """An active user who can read the event's source, with their state in its conversation."""

    id: str
    role: Role
    is_member: bool = False
    is_connected: bool = False
    last_read_sequence: int = 0
    level: NotifyLevel = NotifyLevel.ALL
    silenced_kinds: Collection[str] = ()


@dataclass(frozen=True, slots=True, kw_only=True)
class AlertEvent:
    kind: PushKind
    # By kind: the thread's participants, the mentioned users, whoever asked for the email, the
    # load's dispatcher, or the assignee.
    addressed_ids: Collection[str] = ()
    author_id: str | None = None
    is_reply: bool = False
    is_public: bool = True


def select_recipients(event: AlertEvent, candidates: Sequence[Candidate]) -> list[Candidate]:
    others = [candidate for candidate in candidates if candidate.id != event.author_id]
    recipients = [candidate for candidate in others if _is_direct_recipient(event, candidate)]
    for roles in FALLBACK_ROLES.get(event.kind, []):
        recipients = recipients or [candidate for candidate in others if candidate.role in roles]
    return recipients


def is_push_allowed(kind: PushKind, recipient: Candidate) -> bool:
    if kind == PushKind.ESCALATION:
        return True
    return recipient.level in PUSH_LEVELS[kind] and kind not in recipient.silenced_kinds


def _is_direct_recipient(event: AlertEvent, candidate: Candidate) -> bool:
    if candidate.id in event.addressed_ids:
        return True
    match event.kind:
        case PushKind.MESSAGE:
            return candidate.is_member and not event.is_reply
        case PushKind.MENTION:
            return False
        case PushKind.CUSTOMER_REPLY:
            return candidate.is_member and candidate.role != Role.DRIVER
        case PushKind.LOAD_AT_RISK:
            return candidate.is_member
        case PushKind.ESCALATION:
            needs_dispatcher = event.is_public and not event.addressed_ids
            return candidate.is_member or (needs_dispatcher and candidate.role == Role.DISPATCHER)
