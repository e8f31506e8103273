"""Limits each user's messages in this process, so that an ack never waits for Redis."""

import time
from collections import Counter

from outgate.errors import ErrorCode, RateLimitError

MAX_MESSAGES_PER_MINUTE = 1200


class SendRateLimiter:
    """Replaces Flask-Limiter's memory storage, which scans every user's key each 10 ms."""

    def __init__(self) -> None:
        self._minute = 0
        self._counts_by_user_id: Counter[str] = Counter()

    def count_message(self, user_id: str) -> None:
        """Raise RateLimitError if the user exceeds the limit for the current minute."""
        minute = int(time.time() // 60)
        if minute != self._minute:
            self._minute = minute
            self._counts_by_user_id.clear()
        self._counts_by_user_id[user_id] += 1
        if self._counts_by_user_id[user_id] > MAX_MESSAGES_PER_MINUTE:
            raise RateLimitError(
                ErrorCode.RATE_LIMITED,
                f"user_id={user_id} exceeds MAX_MESSAGES_PER_MINUTE={MAX_MESSAGES_PER_MINUTE}",
            )
