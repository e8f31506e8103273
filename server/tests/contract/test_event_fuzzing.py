"""Hypothesis replaces a valid socket payload, or some of its fields, with arbitrary JSON."""

import json
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from jsonschema_rs import Draft202012Validator

from outgate.openapi import OUTPUT_PATH
from outgate.realtime.event_types import ClientEventsSchema
from tests.support.access_rules import EVENT_RULES, substitute_ids

PAYLOAD_TYPES = {
    field.alias: field.annotation for field in ClientEventsSchema.model_fields.values()
}
COMPONENTS = json.loads(OUTPUT_PATH.read_text())["components"]
SERVER_EVENT_VALIDATOR = Draft202012Validator(
    {
        "properties": COMPONENTS["schemas"]["ServerEvents"]["properties"],
        "additionalProperties": False,
        "components": COMPONENTS,
    }
)

TEXT = st.text() | st.text("\x00\ud800@ ", min_size=1)
SCALARS = st.none() | st.booleans() | st.integers() | st.floats() | st.binary() | TEXT


def generate_payloads(event_name, record_ids):
    values = st.recursive(
        SCALARS | st.sampled_from(list(record_ids.values())),
        lambda items: st.lists(items) | st.dictionaries(st.just("assigneeId") | TEXT, items),
        max_leaves=4,
    )
    field_names = [field.alias for field in PAYLOAD_TYPES[event_name].model_fields.values()]
    overrides = st.dictionaries(st.sampled_from(field_names), values, min_size=1, max_size=2)
    # A repeated clientId would return the stored message without reading the other fields.
    payload = substitute_ids(EVENT_RULES[event_name].body, record_ids) | {"clientId": uuid4().hex}
    return overrides.map(lambda fields: payload | fields) | values


@pytest.mark.parametrize("event_name", PAYLOAD_TYPES)
@given(data=st.data())
@settings(max_examples=40, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_answer_conforms_to_the_schema(
    connect_socket, recognizers, user, record_ids, event_name, data
):
    payload = data.draw(generate_payloads(event_name, record_ids))
    socket = connect_socket(user)

    socket.emit_event(event_name, payload)

    assert "internal_error" not in socket.list_error_codes()
    for name in socket.list_event_names():
        for answer in socket.list_payloads(name):
            SERVER_EVENT_VALIDATOR.validate({name: answer})
    socket.close_connection()
