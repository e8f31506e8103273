"""Writes openapi.json, from which the app's types are generated."""

import json
import re
from pathlib import Path
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from outgate.accounts.authentication import is_anonymous_view
from outgate.app import create_api
from outgate.errors import ErrorResponseSchema
from outgate.realtime.event_types import ClientEventsSchema, ServerEventsSchema

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"
REFERENCE_PREFIX = "#/components/schemas/"
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": f"{REFERENCE_PREFIX}ErrorResponse"}}},
}

Document = dict[str, Any]


def shorten_schema_name(name: str) -> str:
    """Convert APIFlask's name for a nested model, `PageSchema.MessageSchema`, to `Message`."""
    return name.rpartition(".")[2].removesuffix("Schema")


def build_component_schemas(document: Document) -> Document:
    _, event_definitions = models_json_schema(
        [
            (ClientEventsSchema, "validation"),
            (ServerEventsSchema, "serialization"),
            (ErrorResponseSchema, "serialization"),
        ],
        ref_template=REFERENCE_PREFIX + "{model}",
    )
    schemas = document["components"]["schemas"] | event_definitions["$defs"]
    for name, schema in schemas.items():
        schema["title"] = shorten_schema_name(name)
    return {schema["title"]: schema for schema in schemas.values()}


def annotate_operation(app: APIFlask, operation: Document) -> None:
    """Edits the document, because `app.doc` would discard the route's own `doc` arguments."""
    # APIFlask's operation id is METHOD_BLUEPRINT_FUNCTION.
    views = {name.replace(".", "_"): view for name, view in app.view_functions.items()}
    view = views[operation["operationId"].partition("_")[2]]
    operation["operationId"] = to_camel(view.__name__)
    operation["responses"] |= {"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE}
    if not is_anonymous_view(view):
        operation["security"] = [{"BearerToken": []}]


def render_document() -> str:
    app = create_api()
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_OPERATION_ID=True,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"BearerToken": {"type": "http", "scheme": "bearer"}},
    )
    document: Document = json.loads(json.dumps(app.spec))
    document["components"]["schemas"] = build_component_schemas(document)
    for path_item in document["paths"].values():
        for operation in path_item.values():
            annotate_operation(app, operation)

    return re.sub(
        rf"(?<={REFERENCE_PREFIX})[\w.]+",
        lambda match: shorten_schema_name(match[0]),
        json.dumps(document, indent=2, sort_keys=True) + "\n",
    )


if __name__ == "__main__":
    OUTPUT_PATH.write_text(render_document())
