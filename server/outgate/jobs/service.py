"""Schedules jobs. The row is the durable record; the Celery message only prompts a worker."""

import logging
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID, uuid4

from pydantic import JsonValue
from pydantic_core import to_json
from sqlalchemy import case, select, text

from outgate.database import get_utc_now
from outgate.extensions import celery, db
from outgate.jobs.models import Job
from outgate.jobs.queues import NOTIFY_MESSAGE_TASK_NAME, QUEUES_BY_TASK_NAME, QueueName
from outgate.logs import get_request_id
from outgate.redis_access import RedisWriter
from outgate.transaction import run_after_commit

logger = logging.getLogger(__name__)

MAX_JOB_ATTEMPTS = 30
REENQUEUE_DELAY = timedelta(seconds=10)
ENQUEUE_BATCH_SIZE = 1000

INSERT_JOB_SQL = "INSERT INTO jobs SELECT * FROM json_populate_record(NULL::jobs, :job)"


def send_tasks(tasks: list[tuple[str, UUID]]) -> None:
    send_task = partial(celery.send_task, retry=False, ignore_result=True)
    notification_ids = []
    for task_name, job_id in tasks:
        if task_name == NOTIFY_MESSAGE_TASK_NAME:
            notification_ids.append(str(job_id))
        else:
            send_task(task_name, args=[str(job_id)])
    if notification_ids:
        send_task(NOTIFY_MESSAGE_TASK_NAME, args=notification_ids)


task_writer = RedisWriter(send_tasks)


def schedule_job(task_name: str, *, delay: timedelta | None = None, **arguments: JsonValue) -> None:
    """Run the function registered as `task_name` once the current transaction has committed."""
    db.session.connection().execute(text(INSERT_JOB_SQL), prepare_job(task_name, arguments, delay))


def prepare_job(
    task_name: str, arguments: Mapping[str, JsonValue], delay: timedelta | None = None
) -> dict[str, str]:
    """Register the job's Celery message, and return the parameters of INSERT_JOB_SQL."""
    job_id, now = uuid4(), get_utc_now()
    row = {
        "id": job_id,
        "task_name": task_name,
        "arguments": arguments,
        "request_id": get_request_id(),
        "attempt_count": 0,
        "next_enqueue_at": now + (delay or REENQUEUE_DELAY),
        "created_at": now,
    }
    if not delay:
        _send_task_after_commit(task_name, job_id)
    return {"job": to_json(row).decode()}


def enqueue_due_jobs(queue_name: QueueName, due_at: datetime) -> None:
    """Enqueue delayed jobs, failed jobs, and jobs whose Celery message was lost."""
    job_queue = case(QUEUES_BY_TASK_NAME, value=Job.task_name, else_=QueueName.DEFAULT.value)
    due_jobs = db.session.scalars(
        select(Job)
        .where(Job.next_enqueue_at <= due_at)
        .where(job_queue == queue_name)
        .order_by(Job.next_enqueue_at)
        .limit(ENQUEUE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    for job in due_jobs:
        if job.attempt_count < MAX_JOB_ATTEMPTS:
            _enqueue_job(job)
        else:
            job.next_enqueue_at = None
            fields = {"task_name": job.task_name, "job_id": job.id}
            logger.error("Job exhausted its attempts", extra=fields)


def list_exhausted_jobs() -> Sequence[Job]:
    statement = select(Job).where(Job.next_enqueue_at.is_(None)).order_by(Job.created_at)
    return db.session.scalars(statement).all()


def retry_job(job: Job) -> None:
    job.attempt_count = 0
    _enqueue_job(job)


def _enqueue_job(job: Job) -> None:
    job.next_enqueue_at = get_utc_now() + REENQUEUE_DELAY
    _send_task_after_commit(job.task_name, job.id)


def _send_task_after_commit(task_name: str, job_id: UUID) -> None:
    run_after_commit(partial(task_writer.submit_item, (task_name, job_id)))
