"""Prints one line for each prerequisite of the server that is missing."""

import importlib
import shutil

from redis import Redis, RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError, OperationalError

from dev.database import connect_to_server, get_database_url, get_redis_url


def check_postgresql() -> str | None:
    try:
        connect_to_server(get_database_url()).close()
    except ArgumentError:
        return "DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST/DATABASE."
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        return (
            f"PostgreSQL is not available at {make_url(get_database_url())} ({reason}). "
            "Start it, or set DATABASE_URL."
        )
    return None


def check_redis() -> str | None:
    try:
        with Redis.from_url(get_redis_url(), socket_timeout=5) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        return f"Redis is not available ({error}). Start it, or set REDIS_URL."
    return None


def check_libmagic() -> str | None:
    try:
        # python-magic loads the shared library on import.
        importlib.import_module("magic")
    except ImportError:
        return "libmagic is missing. Install libmagic1 (apt) or libmagic (Homebrew)."
    return None


def check_tesseract() -> str | None:
    if shutil.which("tesseract"):
        return None
    return "Tesseract is missing. Install tesseract-ocr (apt) or tesseract (Homebrew)."


if __name__ == "__main__":
    for run_check in (check_postgresql, check_redis, check_libmagic, check_tesseract):
        if error_message := run_check():
            print(error_message)
