"""Tells a PostgreSQL outage, which a client waits out, from a defect."""

import logging

from sqlalchemy import exc as sqlalchemy_errors

from outgate.errors import ErrorCode, ErrorResponse, UnavailableError, handle_api_error

logger = logging.getLogger(__name__)

# Connection failure, deadlock, insufficient resources such as a full disk, and shutdown.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")


def is_database_unavailable(error: Exception) -> bool:
    if isinstance(error, sqlalchemy_errors.OperationalError):
        # A refused or broken connection has no SQLSTATE.
        sqlstate: str | None = getattr(error.orig, "sqlstate", None)
        return sqlstate is None or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    # The connection pool raises this when it is exhausted.
    return isinstance(error, sqlalchemy_errors.TimeoutError)


def report_database_outage(error: Exception) -> UnavailableError:
    """Log `error` without its stack, and return the error for the client."""
    logger.error("PostgreSQL is unavailable: %s", str(error).partition("\n")[0])
    return UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "PostgreSQL is unavailable")


def handle_database_error(error: sqlalchemy_errors.SQLAlchemyError) -> ErrorResponse:
    if not is_database_unavailable(error):
        raise error
    return handle_api_error(report_database_outage(error))
