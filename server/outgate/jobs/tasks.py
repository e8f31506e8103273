"""The periodic sweep that enqueues due jobs.

Each queue's sweep travels through that queue and considers only the jobs that were due when it was
sent. Their earlier messages were ahead of it, so no job in a backlog is enqueued a second time.
"""

from datetime import datetime

from celery.beat import BeatLazyFunc

from outgate.database import get_utc_now
from outgate.extensions import celery
from outgate.jobs import service
from outgate.jobs.decorators import open_task_context
from outgate.jobs.queues import QueueName
from outgate.transaction import commit_transaction

SWEEP_TASK_NAME = "jobs.enqueue_due_jobs"
SWEEP_INTERVAL_SECONDS = 5
SWEEP_EXPIRY_SECONDS = 3600


@celery.task(name=SWEEP_TASK_NAME)
def enqueue_due_jobs(queue_name: str, sent_at: datetime) -> None:
    with open_task_context(task_name=SWEEP_TASK_NAME):
        service.enqueue_due_jobs(QueueName(queue_name), due_at=sent_at)
        commit_transaction()


for queue in QueueName:
    celery.add_periodic_task(
        SWEEP_INTERVAL_SECONDS,
        enqueue_due_jobs.s(queue.value, BeatLazyFunc(get_utc_now)),
        name=f"{SWEEP_TASK_NAME}:{queue}",
        queue=queue.value,
        expires=SWEEP_EXPIRY_SECONDS,
    )
