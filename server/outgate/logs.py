"""JSON logs that carry a request id and no text from a client."""

import logging
import logging.config
import re
import time
import traceback
from types import TracebackType
from typing import Any
from uuid import uuid4

import kombu.exceptions
import psycopg
from flask import Response, g, has_app_context, request
from pythonjsonlogger.json import JsonFormatter
from redis import exceptions as redis_exceptions

logger = logging.getLogger(__name__)

# A query string holds a search query or the signature of a file URL.
QUERY_STRING = re.compile(r"\?\S+")
# The message of any other exception can quote its input, so only its type and stack are logged.
INFRASTRUCTURE_ERRORS = (
    OSError,
    kombu.exceptions.OperationalError,
    psycopg.OperationalError,
    redis_exceptions.ConnectionError,
    redis_exceptions.TimeoutError,
)

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


def get_request_id() -> str:
    """Return the id of the current HTTP request, socket event or task."""
    if "request_id" not in g:
        set_request_id(uuid4().hex)
    request_id: str = g.request_id
    return request_id


def set_request_id(request_id: str) -> None:
    g.request_id = request_id


class RedactingFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger", "exc_info": "exception"},
            timestamp=True,
        )

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        log_data["message"] = QUERY_STRING.sub("?[redacted]", log_data["message"])
        if has_app_context():
            log_data["request_id"] = get_request_id()
        return log_data

    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802  # Formatter's hook name.
        errors: list[BaseException] = []
        error = ei[1]
        while error is not None and error not in errors:
            errors.append(error)
            error = error.__cause__ or error.__context__
        return "Caused by ".join(map(_describe_exception, errors))


def _describe_exception(error: BaseException) -> str:
    summary = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, INFRASTRUCTURE_ERRORS):
        # PostgreSQL quotes row values in the lines after the first.
        summary += ": " + QUERY_STRING.sub("?[redacted]", str(error).partition("\n")[0])
    return f"{summary}\n{''.join(traceback.format_tb(error.__traceback__))}"


def configure_logging(level: str) -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": RedactingFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            # Below this level, libraries log payloads.
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                "outgate": {"level": level},
                "gunicorn.error": {"propagate": True},
                # It quotes a failed task's exception, which jobs/decorators.py has already logged.
                "celery.app.trace": {"level": "CRITICAL"},
                # It warns about every event for a socket that has just closed.
                "engineio": {"level": "ERROR"},
            },
        }
    )
    logging.captureWarnings(capture=True)


def start_request_timer() -> None:
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers["X-Request-ID"] = get_request_id()
    fields = {
        "method": request.method,
        "route": request.url_rule and request.url_rule.rule,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("Request finished", extra=fields)
    return response
