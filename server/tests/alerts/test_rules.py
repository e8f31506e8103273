import pytest

from outgate.accounts.models import Role
from outgate.alerts.models import PushKind
from outgate.alerts.rules import AlertEvent, Candidate, is_push_allowed, select_recipients
from outgate.conversations.models import NotifyLevel

MEMBERS = [
    Candidate(id="office member", role=Role.DISPATCHER, is_member=True),
    Candidate(id="driver member", role=Role.DRIVER, is_member=True),
]
NON_MEMBERS = [Candidate(id=role.value, role=role) for role in Role]
MEMBER_IDS = {member.id for member in MEMBERS}


def select_recipient_ids(candidates, **event_fields):
    return {user.id for user in select_recipients(AlertEvent(**event_fields), candidates)}


@pytest.mark.parametrize(
    ("kind", "event_fields", "expected_ids"),
    [
        ("message", {}, MEMBER_IDS),
        ("message", {"is_reply": True, "addressed_ids": ["billing"]}, {"billing"}),
        ("mention", {"addressed_ids": ["driver"]}, {"driver"}),
        ("customer_reply", {}, {"office member"}),
        ("customer_reply", {"addressed_ids": ["billing"]}, {"office member", "billing"}),
        ("load_at_risk", {"addressed_ids": ["dispatcher"]}, {*MEMBER_IDS, "dispatcher"}),
        ("escalation", {"addressed_ids": ["billing"]}, {*MEMBER_IDS, "billing"}),
        ("escalation", {}, {*MEMBER_IDS, "dispatcher"}),
        ("escalation", {"is_public": False}, MEMBER_IDS),
    ],
)
def test_event_goes_to_its_recipients(kind, event_fields, expected_ids):
    assert select_recipient_ids(MEMBERS + NON_MEMBERS, kind=kind, **event_fields) == expected_ids


@pytest.mark.parametrize(
    ("kind", "roles", "expected_ids"),
    [
        ("customer_reply", list(Role), {"customer_service", "billing"}),
        ("customer_reply", [Role.DISPATCHER, Role.ADMIN], {"admin"}),
        ("load_at_risk", list(Role), {"dispatcher"}),
        ("load_at_risk", [Role.DRIVER, Role.ADMIN], {"admin"}),
        ("message", list(Role), set()),
    ],
)
def test_event_without_direct_recipients_falls_back_to_roles(kind, roles, expected_ids):
    candidates = [candidate for candidate in NON_MEMBERS if candidate.role in roles]

    assert select_recipient_ids(candidates, kind=kind) == expected_ids


@pytest.mark.parametrize("kind", PushKind)
def test_author_is_never_a_recipient(kind):
    recipient_ids = select_recipient_ids(
        MEMBERS, kind=kind, author_id="office member", addressed_ids=["office member"]
    )

    assert "office member" not in recipient_ids


@pytest.mark.parametrize(
    ("kind", "expected_levels"),
    [
        ("message", {"all"}),
        ("mention", {"all", "mentions"}),
        ("customer_reply", {"all"}),
        ("load_at_risk", {"all"}),
        ("escalation", {"all", "mentions", "muted"}),
    ],
)
def test_push_follows_the_conversation_level(kind, expected_levels):
    candidates = [Candidate(id="user", role=Role.DRIVER, level=level) for level in NotifyLevel]

    assert {user.level for user in candidates if is_push_allowed(kind, user)} == expected_levels


def test_global_switches_silence_every_kind_but_escalations():
    candidate = Candidate(id="user", role=Role.DRIVER, silenced_kinds=list(PushKind))

    assert [kind for kind in PushKind if is_push_allowed(kind, candidate)] == ["escalation"]
