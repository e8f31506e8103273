"""Schemathesis sends valid and invalid requests to every operation in openapi.json."""

import schemathesis
from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from outgate.openapi import OUTPUT_PATH
from tests.support.clients import isolate_session
from tests.support.factories import build_auth_headers

CHECKS = [
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
]

schema = schemathesis.openapi.from_path(OUTPUT_PATH)


@schema.parametrize()
@schema.given(uses_stored_ids=st.booleans())
@settings(max_examples=10, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_response_conforms_to_the_schema(
    app, mock_platform, user, record_ids, case, uses_stored_ids
):
    # With generated ids alone, no request would get past a 404.
    if uses_stored_ids:
        case.path_parameters = {name: record_ids[name] for name in case.path_parameters}
    headers = build_auth_headers(user)

    with isolate_session(app):
        response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
