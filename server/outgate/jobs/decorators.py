"""Registers functions as Celery tasks that run in one transaction."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from pydantic import validate_call
from sqlalchemy import bindparam, select

from outgate.database import get_utc_now
from outgate.extensions import celery, db
from outgate.jobs.models import Job
from outgate.jobs.service import MAX_JOB_ATTEMPTS
from outgate.logs import set_request_id
from outgate.transaction import commit_transaction

logger = logging.getLogger(__name__)

TaskFunction = TypeVar("TaskFunction", bound=Callable[..., None])

RETRY_BASE_DELAY = timedelta(seconds=2)
MAX_RETRY_DELAY = timedelta(minutes=15)

_LOCK_JOB = select(Job).where(Job.id == bindparam("job_id")).with_for_update(skip_locked=True)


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
        def run_task(job_id: str) -> None:
            with open_task_context(task_name=task_name, job_id=job_id):
                _run_job(UUID(job_id), validated_function)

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


def _run_job(job_id: UUID, function: Callable[..., None]) -> None:
    # The attempt commits first, so a job that crashes its worker also backs off.
    job = _lock_job(job_id)
    if job is None or job.attempt_count >= MAX_JOB_ATTEMPTS:
        return
    set_request_id(job.request_id)
    job.attempt_count += 1
    retry_delay = min(RETRY_BASE_DELAY * 2**job.attempt_count, MAX_RETRY_DELAY)
    job.next_enqueue_at = get_utc_now() + retry_delay
    commit_transaction()

    if not _lock_job(job_id):
        return
    function(**job.arguments)
    db.session.delete(job)
    commit_transaction()
    logger.info("Job finished", extra={"task_name": job.task_name, "job_id": job_id})


def _lock_job(job_id: UUID) -> Job | None:
    """Return None if the job has finished or another worker is running it."""
    return db.session.scalar(_LOCK_JOB, {"job_id": job_id})
