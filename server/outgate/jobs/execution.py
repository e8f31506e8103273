"""Runs one attempt at a job."""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, update

from outgate.database import CURRENT_TIME
from outgate.extensions import db
from outgate.jobs.models import Job
from outgate.jobs.service import MAX_JOB_ATTEMPTS
from outgate.logs import set_request_id
from outgate.transaction import commit_transaction

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=4)
MAX_RETRY_DELAY = timedelta(minutes=15)

# NULL if the job has finished or another worker is running it.
_AVAILABLE_JOB_ID = (
    select(Job.id)
    .where(Job.id == bindparam("job_id"))
    .with_for_update(skip_locked=True)
    .correlate(None)
    .scalar_subquery()
)
_RETRY_DELAY = func.least(func.power(2, Job.attempt_count) * FIRST_RETRY_DELAY, MAX_RETRY_DELAY)
_COUNT_ATTEMPT = (
    update(Job)
    .where(Job.id == _AVAILABLE_JOB_ID, Job.attempt_count < MAX_JOB_ATTEMPTS)
    .values(
        attempt_count=Job.attempt_count + 1,
        next_enqueue_at=CURRENT_TIME + _RETRY_DELAY,
    )
    .returning(Job.task_name, Job.arguments, Job.request_id)
)
_DELETE_JOB = delete(Job).where(Job.id == _AVAILABLE_JOB_ID)


def run_job(job_id: UUID, function: Callable[..., None]) -> None:
    job = db.session.connection().execute(_COUNT_ATTEMPT, {"job_id": job_id}).one_or_none()
    # The attempt commits first, so a job that crashes its worker also backs off.
    commit_transaction()
    if job is None:
        return

    set_request_id(job.request_id)
    # The deletion locks the row while the function runs, and rolls back if the function fails.
    if db.session.connection().execute(_DELETE_JOB, {"job_id": job_id}).rowcount:
        function(**job.arguments)
        commit_transaction()
        logger.info("Job finished", extra={"task_name": job.task_name, "job_id": job_id})
