"""Registers functions as Celery tasks that run in one transaction."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from pydantic import validate_call

from outgate.extensions import celery
from outgate.jobs.execution import run_job
from outgate.transaction import commit_transaction

logger = logging.getLogger(__name__)

TaskFunction = TypeVar("TaskFunction", bound=Callable[..., None])


@contextmanager
def open_task_context(**log_fields: str) -> Iterator[None]:
    """Push an application context, and log an exception while its request id is still set."""
    with celery.conf.flask_app.app_context():
        try:
            yield
        except Exception:
            logger.exception("Task failed", extra=log_fields)
            raise


def register_job(task_name: str) -> Callable[[TaskFunction], TaskFunction]:
    """Register the function that `schedule_job(task_name, **arguments)` runs.

    Its database changes commit together with the deletion of the job row, so they happen once
    however often the task is delivered. Its effects on other systems must be idempotent.
    Arguments are converted to their annotated types.
    """

    def decorate_function(function: TaskFunction) -> TaskFunction:
        validated_function = validate_call(function)

        @celery.task(name=task_name)
        def run_task(*job_ids: str) -> None:
            # After a failure, the sweep enqueues each remaining job in its own message.
            for job_id in job_ids:
                with open_task_context(task_name=task_name, job_id=job_id):
                    run_job(UUID(job_id), validated_function)

        return function

    return decorate_function


def register_periodic_task(
    task_name: str, interval: timedelta
) -> Callable[[TaskFunction], TaskFunction]:
    """Register a function that Celery's scheduler runs every `interval`."""

    def decorate_function(function: TaskFunction) -> TaskFunction:
        @celery.task(name=task_name)
        def run_task() -> None:
            with open_task_context(task_name=task_name):
                function()
                commit_transaction()

        seconds = interval.total_seconds()
        celery.add_periodic_task(seconds, run_task.s(), name=task_name, expires=seconds)
        return function

    return decorate_function
