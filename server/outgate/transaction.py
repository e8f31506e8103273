"""One transaction per HTTP request, socket event or task.

Services do not commit. They register side effects with `run_after_commit`, so that no client or
worker learns of a change that is then rolled back.
"""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from flask import Response, current_app
from sqlalchemy import text
from sqlalchemy.exc import SQLAlchemyError

from outgate.database_errors import handle_database_error
from outgate.extensions import db

logger = logging.getLogger(__name__)

CALLBACKS_KEY = "after_commit_callbacks"

_ACQUIRE_LOCK = text("SELECT pg_advisory_xact_lock(hashtext(:lock_name))")


def run_after_commit(callback: Callable[[], object], *, prepend: bool = False) -> None:
    callbacks = db.session.info.setdefault(CALLBACKS_KEY, [])
    callbacks.insert(0 if prepend else len(callbacks), callback)


def acquire_advisory_lock(lock_name: str) -> None:
    """Wait for the lock, and hold it until the transaction ends."""
    db.session.execute(_ACQUIRE_LOCK, {"lock_name": lock_name})


def commit_transaction() -> None:
    db.session.commit()
    for callback in db.session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            # The data is durable. Revision sync and job rows recover a lost event or task.
            logger.exception("After-commit callback failed")


def roll_back_transaction() -> None:
    db.session.rollback()
    db.session.info.pop(CALLBACKS_KEY, None)


@contextmanager
def open_savepoint() -> Iterator[None]:
    """If the block raises, undo its changes and drop its after-commit callbacks."""
    callbacks = list(db.session.info.get(CALLBACKS_KEY, []))
    try:
        with db.session.begin_nested():
            yield
    except Exception:
        db.session.info[CALLBACKS_KEY] = callbacks
        raise


def commit_successful_request(response: Response) -> Response:
    try:
        if response.status_code < 400:
            commit_transaction()
    except SQLAlchemyError as error:
        # Flask applies no error handler to an exception from an after-request hook.
        return current_app.make_response(handle_database_error(error))
    return response
