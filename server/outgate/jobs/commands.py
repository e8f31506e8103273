from uuid import UUID

import click
from flask.cli import AppGroup

from outgate.jobs import service
from outgate.transaction import commit_transaction

command_group = AppGroup("jobs", help="Manage jobs that have exhausted their attempts.")


@command_group.command("list")
def list_jobs() -> None:
    """Print each exhausted job's id, creation time, request id and task name."""
    for job in service.list_exhausted_jobs():
        created_at = job.created_at.isoformat(timespec="seconds")
        click.echo(f"{job.id}  {created_at}  {job.request_id}  {job.task_name}")


@command_group.command("retry")
@click.argument("job_ids", nargs=-1, type=click.UUID)
def retry_jobs(job_ids: tuple[UUID, ...]) -> None:
    """Run the exhausted jobs with JOB_IDS again, or all of them if no id is given."""
    jobs_by_id = {job.id: job for job in service.list_exhausted_jobs()}
    selected_ids = set(job_ids or jobs_by_id)
    for job_id in selected_ids:
        if job_id not in jobs_by_id:
            raise click.BadParameter(f"job_id={job_id} is not an exhausted job")
        service.retry_job(jobs_by_id[job_id])
    commit_transaction()
    click.echo(f"Jobs enqueued: {len(selected_ids)}")
