"""Celery's queues and its connection to them."""

from enum import StrEnum, auto
from typing import Any, Self

from kombu import Connection

from outgate.redis_access import RECONNECT_INTERVAL_SECONDS

FILE_TASK_PREFIX = "files."


class QueueName(StrEnum):
    DEFAULT = auto()
    # File processing is slow, so it has its own queue and cannot delay replies or alerts.
    FILES = auto()


class BrokerConnection(Connection):
    """Reconnects at a fixed interval. Celery has no setting for Kombu's backoff of up to 30 s."""

    def ensure_connection(self, *args: Any, **kwargs: Any) -> Self:  # noqa: ANN401  # Forwarded unchanged.
        intervals = {"interval_start": RECONNECT_INTERVAL_SECONDS, "interval_step": 0}
        super().ensure_connection(*args, **intervals | kwargs)
        return self
