"""Carries socket events between processes through a Redis channel."""

import json
import logging
import time
from collections.abc import Iterator
from typing import Any

from redis import exceptions as redis_exceptions
from redis.client import PubSub
from socketio import PubSubManager

from outgate.config import Settings
from outgate.realtime.fan_out import FanOutManager
from outgate.redis_access import RECONNECT_INTERVAL_SECONDS, RedisWriter, create_redis_client

logger = logging.getLogger(__name__)

READ_TIMEOUT_SECONDS = 5


class RedisEventManager(PubSubManager, FanOutManager):  # type: ignore[misc]  # python-socketio has no types.
    """Replaces RedisManager, whose `emit` waits for Redis and whose backoff reaches 60 s.

    `_publish` and `_listen` are the two methods that PubSubManager requires of a backend. It
    leaves delivery in this process to the next base class.
    """

    def __init__(self, settings: Settings, *, write_only: bool) -> None:
        channel = f"{settings.redis_key_prefix}:events"
        PubSubManager.__init__(self, channel=channel, write_only=write_only)
        self._redis = create_redis_client(settings)
        self.writer = RedisWriter(self._publish_messages)

    def _publish(self, data: object) -> None:
        self.writer.submit_item(json.dumps(data))

    def _publish_messages(self, messages: list[str]) -> None:
        with self._redis.pipeline(transaction=False) as pipeline:
            for message in messages:
                pipeline.publish(self.channel, message)
            pipeline.execute()

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                yield from self._read_channel()
            except redis_exceptions.RedisError as error:
                logger.warning("Event subscription failed: %s", error)
                time.sleep(RECONNECT_INTERVAL_SECONDS)

    def _read_channel(self) -> Iterator[bytes]:
        with PubSub(self._redis.connection_pool) as subscription:
            subscription.subscribe(self.channel)
            while True:
                message = _read_message(subscription)
                if message["type"] == "message":
                    yield message["data"]


def _read_message(subscription: PubSub) -> dict[str, Any]:
    message: dict[str, Any] | None = subscription.get_message(timeout=READ_TIMEOUT_SECONDS)
    if message is None:
        # Only a PING distinguishes an idle channel from a half-open connection.
        subscription.ping()
        message = subscription.get_message(timeout=READ_TIMEOUT_SECONDS)
    if message is None:
        raise redis_exceptions.TimeoutError(f"No reply to PING within {READ_TIMEOUT_SECONDS} s")
    return message
