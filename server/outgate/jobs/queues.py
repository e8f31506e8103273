"""Celery's queues and its connection to them."""

from enum import StrEnum, auto
from typing import Any, Self

from kombu import Connection

from outgate.redis_access import RECONNECT_INTERVAL_SECONDS


class QueueName(StrEnum):
    """Previews must not delay replies or alerts, and text recognition must not delay previews."""

    DEFAULT = auto()
    PREVIEWS = auto()
    TEXT = auto()


# It runs for every message and calls no other system, so its jobs can share a Celery message.
NOTIFY_MESSAGE_TASK_NAME = "alerts.notify_message"

# Every other task uses the default queue.
QUEUES_BY_TASK_NAME = {
    "files.create_previews": QueueName.PREVIEWS.value,
    "files.extract_text": QueueName.TEXT.value,
}


class BrokerConnection(Connection):
    """Reconnects at a fixed interval. Celery has no setting for Kombu's backoff of up to 30 s."""

    def ensure_connection(self, *args: Any, **kwargs: Any) -> Self:  # noqa: ANN401  # Forwarded unchanged.
        kwargs.update(interval_start=RECONNECT_INTERVAL_SECONDS, interval_step=0)
        super().ensure_connection(*args, **kwargs)
        return self
