from sqlalchemy import select

from outgate.database import get_utc_now
from outgate.extensions import celery, db
from outgate.jobs.models import Job
from outgate.jobs.service import REENQUEUE_DELAY


def run_job(job):
    """Run one job as a worker would."""
    task, job_id = celery.tasks[job.task_name], str(job.id)
    db.session.commit()
    try:
        task(job_id)
    finally:
        db.session.expire_all()


def run_pending_jobs():
    """Run every job that is not delayed, including those that the jobs schedule."""
    while job := _find_pending_job():
        run_job(job)


def _find_pending_job():
    is_pending = Job.next_enqueue_at <= get_utc_now() + REENQUEUE_DELAY
    return db.session.scalar(select(Job).where(is_pending).order_by(Job.created_at).limit(1))
