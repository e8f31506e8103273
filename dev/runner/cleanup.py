"""Drops the database of DATABASE_URL and deletes the Redis keys under REDIS_KEY_PREFIX."""

import os

from redis import Redis

from dev.database import drop_database, get_database_url, get_redis_url


def delete_redis_keys(key_prefix: str) -> None:
    with Redis.from_url(get_redis_url()) as redis:
        for key in redis.scan_iter(f"{key_prefix}:*"):
            redis.delete(key)


if __name__ == "__main__":
    delete_redis_keys(os.environ["REDIS_KEY_PREFIX"])
    drop_database(get_database_url())
