"""Creates, migrates and drops development and test databases.

Usage: python -m dev.database create|check
"""

import os
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from sqlalchemy import Connection, NullPool, create_engine, make_url, text

DEFAULT_DATABASE_URL = "postgresql://localhost/outgate"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"
SERVER_DIRECTORY = Path(__file__).parent.parent / "server"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL", DEFAULT_REDIS_URL)


def create_database(database_url: str) -> None:
    """Create the database if it does not exist, and migrate it."""
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        lookup = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(lookup, {"name": name}):
            connection.execute(
                text(f"CREATE DATABASE \"{name}\" ENCODING 'UTF8' TEMPLATE template0")
            )
    run_alembic(database_url, "upgrade", "head")


def drop_database(database_url: str) -> None:
    name = make_url(database_url).database
    with connect_to_server(database_url) as connection:
        connection.execute(text(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'))


@contextmanager
def open_temporary_database() -> Iterator[str]:
    """Yield the URL of a new migrated database on DATABASE_URL's server."""
    url = make_url(get_database_url()).set(database=f"outgate_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    try:
        create_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


def check_migrations() -> None:
    """Raise if the models differ from the schema that the migrations produce."""
    with open_temporary_database() as database_url:
        run_alembic(database_url, "check")


def connect_to_server(database_url: str) -> Connection:
    server_url = make_url(database_url).set(database="postgres")
    return create_engine(server_url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def run_alembic(database_url: str, *arguments: str) -> None:
    subprocess.run(
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


if __name__ == "__main__":
    match sys.argv[1:]:
        case ["create"]:
            create_database(get_database_url())
        case ["check"]:
            check_migrations()
        case _:
            sys.exit(__doc__)
