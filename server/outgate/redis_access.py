"""Keeps a stopped or frozen Redis from delaying requests and socket events."""

import logging
import time
from collections.abc import Callable
from contextlib import suppress
from queue import Empty, Full, Queue
from threading import Thread
from typing import Any, Generic, TypeVar

from redis import Redis

from outgate.config import Settings

logger = logging.getLogger(__name__)

Item = TypeVar("Item")

REDIS_TIMEOUTS: dict[str, Any] = {"socket_timeout": 2, "socket_connect_timeout": 2}
RECONNECT_INTERVAL_SECONDS = 1
MAX_QUEUED_ITEMS = 5000


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(settings.redis_url, **REDIS_TIMEOUTS)


class RedisWriter(Generic[Item]):
    """Passes items to `write_items`: directly, or in the background after `start_thread`.

    In the background, an item is dropped if its write fails or the queue is full. Revision sync
    recovers a dropped event, and the job row a dropped Celery message.
    """

    def __init__(self, write_items: Callable[[list[Item]], None]) -> None:
        self._write_items = write_items
        self._queue: Queue[Item] = Queue(MAX_QUEUED_ITEMS)
        self._has_thread = False
        self._is_dropping = False

    def start_thread(self, pause_seconds: float = 0) -> None:
        """The thread pauses after each write, so that items in a busy period share the next."""
        self._has_thread = True
        Thread(target=self._write_batches, args=[pause_seconds], daemon=True).start()

    def submit_item(self, item: Item) -> None:
        if not self._has_thread:
            self._write_items([item])
            return
        try:
            self._queue.put_nowait(item)
        except Full as error:
            self._report_drop(error)

    def _write_batches(self, pause_seconds: float) -> None:
        while True:
            try:
                self._write_items(self._take_batch())
                self._is_dropping = False
            except Exception as error:
                self._report_drop(error)
            time.sleep(pause_seconds)

    def _take_batch(self) -> list[Item]:
        items = [self._queue.get()]
        with suppress(Empty):
            while True:
                items.append(self._queue.get_nowait())
        return items

    def _report_drop(self, error: Exception) -> None:
        if not self._is_dropping:
            logger.error("Writes to Redis are dropped until it answers", exc_info=error)
        self._is_dropping = True
