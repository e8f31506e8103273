from datetime import timedelta
from unittest.mock import Mock

import pytest
import time_machine
from sqlalchemy import select

from outgate.accounts.models import Org
from outgate.database import get_utc_now
from outgate.extensions import celery, db
from outgate.jobs.decorators import register_job
from outgate.jobs.models import Job
from outgate.jobs.queues import NOTIFY_MESSAGE_TASK_NAME, QueueName
from outgate.jobs.service import MAX_JOB_ATTEMPTS, enqueue_due_jobs, schedule_job, send_tasks
from outgate.transaction import commit_transaction
from tests.support.jobs import run_job, run_pending_jobs


@register_job("test.append_to_org_name")
def append_to_org_name(org_id, should_fail=False):
    db.session.get_one(Org, org_id).name += "!"
    db.session.flush()
    if should_fail:
        raise RuntimeError("should_fail=True")


@pytest.fixture
def send_task(monkeypatch):
    monkeypatch.setattr(celery, "send_task", Mock())
    return celery.send_task


def create_job(org, **options):
    schedule_job("test.append_to_org_name", org_id=org.id, **options)
    commit_transaction()
    return db.session.scalars(select(Job)).one()


def enqueue_jobs_due_after(delay, queue_name=QueueName.DEFAULT, sweep_latency=timedelta()):
    sent_at = get_utc_now() + delay
    with time_machine.travel(sent_at + sweep_latency):
        enqueue_due_jobs(queue_name, due_at=sent_at)
        commit_transaction()


def create_exhausted_job(org):
    job = create_job(org)
    job.attempt_count = MAX_JOB_ATTEMPTS
    enqueue_jobs_due_after(timedelta(hours=1))
    return job


def test_redelivered_job_runs_once(org):
    job_id = str(create_job(org).id)

    for _ in range(2):
        celery.tasks["test.append_to_org_name"](job_id)

    db.session.refresh(org)
    assert org.name == "Baymark Drayage!"


def test_one_task_runs_each_of_its_jobs(org):
    for _ in range(2):
        schedule_job("test.append_to_org_name", org_id=org.id)
    commit_transaction()

    celery.tasks["test.append_to_org_name"](*map(str, db.session.scalars(select(Job.id))))

    db.session.refresh(org)
    assert org.name == "Baymark Drayage!!"


def test_only_notification_jobs_share_a_celery_message(send_task):
    task_names = [NOTIFY_MESSAGE_TASK_NAME, "operators.answer_request"] * 2

    send_tasks([(name, index) for index, name in enumerate(task_names)])

    assert [call.kwargs["args"] for call in send_task.call_args_list] == [["1"], ["3"], ["0", "2"]]


def test_job_that_another_worker_holds_is_skipped(org):
    job = create_job(org)
    db.session.refresh(job, with_for_update=True)

    celery.tasks["test.append_to_org_name"](str(job.id))

    db.session.refresh(org)
    assert org.name == "Baymark Drayage"


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(0, 4), (3, 32), (29, 900)])
def test_retry_delay_doubles_up_to_its_maximum(org, attempt_count, expected_seconds):
    job = create_job(org, should_fail=True)
    job.attempt_count = attempt_count
    now = get_utc_now().replace(microsecond=0)

    with time_machine.travel(now, tick=False), pytest.raises(RuntimeError):
        run_job(job)

    assert job.next_enqueue_at == now + timedelta(seconds=expected_seconds)


def test_failed_job_rolls_back_its_changes(org):
    create_job(org, should_fail=True)

    with pytest.raises(RuntimeError):
        run_pending_jobs()

    assert org.name == "Baymark Drayage"


def test_failed_job_is_enqueued_again(org, send_task):
    create_job(org, should_fail=True)
    with pytest.raises(RuntimeError):
        run_pending_jobs()

    enqueue_jobs_due_after(timedelta(seconds=5))

    assert send_task.call_count == 2


def test_job_is_enqueued_again_after_a_broker_failure(org, send_task):
    send_task.side_effect = [ConnectionError(), None]
    create_job(org)

    enqueue_jobs_due_after(timedelta(seconds=11))

    assert send_task.call_count == 2


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(14, 0), (16, 1)])
def test_delayed_job_is_enqueued_when_due(org, send_task, elapsed_minutes, expected_count):
    create_job(org, delay=timedelta(minutes=15))

    enqueue_jobs_due_after(timedelta(minutes=elapsed_minutes))

    assert send_task.call_count == expected_count


def test_sweeps_that_waited_in_a_backlog_enqueue_a_lost_job_once(org, send_task):
    create_job(org)
    send_task.reset_mock()

    for seconds in range(15, 60, 5):
        enqueue_jobs_due_after(timedelta(seconds=seconds), sweep_latency=timedelta(minutes=1))

    assert send_task.call_count == 1


@pytest.mark.parametrize(
    ("queue_name", "expected_count"), [("default", 0), ("previews", 0), ("text", 1)]
)
def test_text_job_is_swept_only_through_its_queue(org, send_task, queue_name, expected_count):
    schedule_job("files.extract_text", delay=timedelta(seconds=1), file_id="unused")

    enqueue_jobs_due_after(timedelta(minutes=1), queue_name)

    assert send_task.call_count == expected_count


def test_alerts_previews_and_text_recognition_use_separate_queues(app):
    task_names = ["alerts.notify_message", "files.create_previews", "files.extract_text"]

    queue_names = [celery.amqp.router.route({}, name)["queue"].name for name in task_names]

    assert queue_names == ["default", "previews", "text"]


def test_exhausted_job_is_logged_once(org, caplog):
    job = create_exhausted_job(org)

    enqueue_jobs_due_after(timedelta(days=1))

    assert [record.job_id for record in caplog.records] == [job.id]


def test_redelivery_does_not_run_an_exhausted_job(org):
    run_job(create_exhausted_job(org))

    assert org.name == "Baymark Drayage"


def test_list_command_prints_an_exhausted_job(app, org):
    job = create_exhausted_job(org)

    result = app.test_cli_runner().invoke(args=["jobs", "list"])

    assert result.output.startswith(str(job.id))


def test_retry_command_runs_an_exhausted_job(app, org):
    job = create_exhausted_job(org)

    app.test_cli_runner().invoke(args=["jobs", "retry", str(job.id)])
    run_pending_jobs()

    assert org.name == "Baymark Drayage!"
