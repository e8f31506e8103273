"""Sends signed events to the server."""

import hmac
import logging
import time

import requests

from dev.mock_platform.config import get_mock_settings
from outgate.carrier_platform.schemas import PlatformEvent

logger = logging.getLogger(__name__)

DELIVERY_TIMEOUT_SECONDS = 60


def build_signed_headers(secret: str, body: bytes, timestamp: int) -> dict[str, str]:
    signature = hmac.digest(secret.encode(), b"%d.%b" % (timestamp, body), "sha256")
    return {
        "Content-Type": "application/json",
        "X-Platform-Timestamp": str(timestamp),
        "X-Platform-Signature": signature.hex(),
    }


def send_event(event: PlatformEvent) -> bool:
    """Return whether the server accepted the event. If not, its next sync reads the change."""
    settings = get_mock_settings()
    body = event.model_dump_json().encode()
    try:
        requests.post(
            f"{settings.public_url}/webhooks/platform",
            data=body,
            headers=build_signed_headers(settings.platform_webhook_secret, body, int(time.time())),
            timeout=DELIVERY_TIMEOUT_SECONDS,
        ).raise_for_status()
    except requests.RequestException as error:
        logger.warning("Delivery of %s failed: %s", event.type, error)
        return False
    return True
