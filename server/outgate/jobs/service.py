"""Schedules jobs. The row is the durable record; the Celery message only prompts a worker."""

from datetime import timedelta
from functools import partial
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import select

from outgate.database import get_utc_now
from outgate.extensions import celery, db
from outgate.jobs.models import Job
from outgate.transaction import run_after_commit

MAX_JOB_ATTEMPTS = 15
REENQUEUE_DELAY = timedelta(seconds=10)
ENQUEUE_BATCH_SIZE = 1000


def schedule_job(task_name: str, *, delay: timedelta | None = None, **arguments: JsonValue) -> None:
    """Run the function registered as `task_name` once the current transaction has committed."""
    job = Job(
        id=uuid4(),
        task_name=task_name,
        arguments=arguments,
        next_enqueue_at=get_utc_now() + (delay or REENQUEUE_DELAY),
    )
    db.session.add(job)
    if not delay:
        run_after_commit(partial(_enqueue_job, task_name, job.id))


def enqueue_due_jobs() -> None:
    """Enqueue delayed jobs, failed jobs, and jobs whose Celery message was lost."""
    now = get_utc_now()
    due_jobs = db.session.scalars(
        select(Job)
        .where(Job.next_enqueue_at <= now, Job.attempt_count < MAX_JOB_ATTEMPTS)
        .order_by(Job.next_enqueue_at)
        .limit(ENQUEUE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for job in due_jobs:
        job.next_enqueue_at = now + REENQUEUE_DELAY
        run_after_commit(partial(_enqueue_job, job.task_name, job.id))


def _enqueue_job(task_name: str, job_id: UUID) -> None:
    celery.send_task(task_name, args=[str(job_id)], retry=False, ignore_result=True)
