from datetime import timedelta

from outgate.jobs import service
from outgate.jobs.decorators import register_periodic_task


@register_periodic_task("jobs.enqueue_due_jobs", timedelta(seconds=5))
def enqueue_due_jobs() -> None:
    service.enqueue_due_jobs()
