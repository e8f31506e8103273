from unittest.mock import patch

import pytest
from flask_jwt_extended import decode_token

from outgate.accounts.models import Role
from outgate.conversations.models import Conversation
from outgate.extensions import db, get_socket_server
from outgate.files import downloads
from outgate.files.models import Variant
from tests.support.access_rules import (
    CALLER_NAMES,
    EVENT_RULES,
    ROUTE_RULES,
    SAME_ORG,
    SIGNED_IN,
    substitute_ids,
)
from tests.support.clients import SocketClient
from tests.support.factories import build_bearer_headers, create_org, create_token, create_user

ORG_WIDE_ROUTE_NAMES = [
    name for name, rule in ROUTE_RULES.items() if rule.expected in (SAME_ORG, SIGNED_IN)
]


def emit_event(socket, event_name, record_ids):
    """Return "refused", "accepted" or the error code."""
    if not socket.is_connected:
        return "refused"
    socket.emit_event(event_name, substitute_ids(EVENT_RULES[event_name].body, record_ids))
    return next(iter(socket.list_error_codes()), "accepted")


@pytest.fixture
def tokens(org, user, driver):
    users = {
        "deactivated": create_user(org, active=False),
        "other_org": create_user(create_org(), role=Role.ADMIN),
        "non_member": create_user(org, role=Role.ADMIN),
        "driver": driver,
        "owner": user,
    }
    return {"anonymous": None} | {name: create_token(caller) for name, caller in users.items()}


@pytest.fixture
def call_route(app, client, record_ids, tokens):
    def send_request(route_name, caller_name):
        [url_rule] = [
            item for item in app.url_map.iter_rules() if item.endpoint.endswith(f".{route_name}")
        ]
        [method] = url_rule.methods - {"HEAD", "OPTIONS"}
        rule, token = ROUTE_RULES[route_name], tokens[caller_name]
        path_values = record_ids | substitute_ids(rule.path_values, record_ids)
        return client.open(
            app.url_map.bind("").build(url_rule.endpoint, path_values, append_unknown=False),
            method=method,
            query_string=rule.query,
            json=substitute_ids(rule.body, record_ids),
            headers=token and build_bearer_headers(token),
        )

    return send_request


@pytest.fixture
def sockets(app, tokens):
    clients = {name: SocketClient(app, {"token": token}) for name, token in tokens.items()}
    yield clients
    for socket in clients.values():
        socket.close_connection()


def test_every_route_has_a_rule(app):
    route_names = [rule.endpoint.rpartition(".")[2] for rule in app.url_map.iter_rules()]

    assert sorted(route_names) == sorted(ROUTE_RULES)


def test_every_event_has_a_rule(app):
    assert set(get_socket_server().handlers["/"]) == {"connect", "disconnect", *EVENT_RULES}


@pytest.mark.parametrize("route_name", ROUTE_RULES)
def test_route_answers_each_caller_by_its_rule(call_route, route_name):
    statuses = tuple(call_route(route_name, name).status_code for name in CALLER_NAMES)

    assert statuses == ROUTE_RULES[route_name].expected


def test_signed_url_answers_by_the_access_of_its_session(client, record_ids, tokens):
    def download_file(caller_name):
        with patch.object(downloads, "get_jwt", return_value=decode_token(tokens[caller_name])):
            url = downloads.create_file_url(record_ids["file_id"], Variant.ORIGINAL)
        with client.get(url) as response:
            return response.status_code

    statuses = {name: download_file(name) for name in CALLER_NAMES if name != "anonymous"}

    assert statuses == {
        "deactivated": 403,
        "other_org": 404,
        "non_member": 404,
        "driver": 200,
        "owner": 200,
    }


def test_public_channel_is_hidden_from_another_org(call_route, record_ids):
    db.session.get_one(Conversation, record_ids["conversation_id"]).visibility = "public"
    route_names = [name for name, rule in ROUTE_RULES.items() if 404 in rule.expected]

    statuses = {name: call_route(name, "other_org").status_code for name in route_names}

    assert statuses == dict.fromkeys(route_names, 404)


@pytest.mark.parametrize("event_name", EVENT_RULES)
def test_event_answers_each_caller_by_its_rule(sockets, recognizers, record_ids, event_name):
    emit_event(sockets["owner"], "voice:start", record_ids)

    outcomes = tuple(emit_event(sockets[name], event_name, record_ids) for name in CALLER_NAMES)

    assert outcomes == EVENT_RULES[event_name].expected


@pytest.mark.parametrize(
    ("caller_name", "hidden_texts"),
    [
        ("non_member", ["confidential"]),
        ("other_org", ["confidential", "Bluefin", "DR-1001", "Maria Chen", "Newark"]),
    ],
)
def test_org_wide_routes_omit_unreadable_records(call_route, caller_name, hidden_texts):
    bodies = {name: call_route(name, caller_name).text for name in ORG_WIDE_ROUTE_NAMES}

    assert [(name, text) for name in bodies for text in hidden_texts if text in bodies[name]] == []
