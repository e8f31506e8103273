from http import HTTPStatus

from apiflask import APIBlueprint
from flask import request

from outgate.accounts.authentication import allow_anonymous
from outgate.carrier_platform import webhook
from outgate.schemas import NO_CONTENT

# The app does not call the webhook; docs/platform.md specifies it.
blueprint = APIBlueprint("carrier_platform", __name__, enable_openapi=False)


@blueprint.post("/webhooks/platform")
@allow_anonymous
def receive_platform_event() -> tuple[str, HTTPStatus]:
    """Apply a signed event. The change is committed before the response is sent."""
    body = request.get_data()
    webhook.verify_signature(
        body,
        timestamp=request.headers.get("X-Platform-Timestamp", ""),
        signature=request.headers.get("X-Platform-Signature", ""),
    )
    webhook.apply_event(webhook.parse_event(body))
    return NO_CONTENT, HTTPStatus.NO_CONTENT
