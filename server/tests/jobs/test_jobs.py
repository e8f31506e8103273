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
from outgate.jobs.service import enqueue_due_jobs, schedule_job
from outgate.transaction import commit_transaction
from tests.support.jobs import run_pending_jobs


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


def enqueue_jobs_due_after(delay):
    with time_machine.travel(get_utc_now() + delay):
        enqueue_due_jobs()
        commit_transaction()


def test_redelivered_job_runs_once(org):
    job_id = str(create_job(org).id)

    for _ in range(2):
        celery.tasks["test.append_to_org_name"](job_id)

    db.session.refresh(org)
    assert org.name == "Baymark Drayage!"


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
