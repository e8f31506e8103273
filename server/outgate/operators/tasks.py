from datetime import timedelta
from uuid import UUID

from celery.signals import celeryd_after_setup

from outgate.extensions import celery
from outgate.jobs.decorators import register_job
from outgate.jobs.service import schedule_job
from outgate.operators import answering, document_requests, erasure, execution
from outgate.operators.interpretation import load_interpreter

ERASURE_RETRY_DELAY = timedelta(seconds=15)


@celeryd_after_setup.connect
def train_interpreter(**_arguments: object) -> None:
    """Runs before the worker forks, so its processes share the trained classifier."""
    if celery.conf.task_default_queue in celery.amqp.queues.consume_from:
        load_interpreter()


@register_job("operators.answer_request")
def answer_request(conversation_id: UUID, operator_id: str) -> None:
    answering.answer_oldest_request(conversation_id, operator_id)


@register_job("operators.run_action")
def run_action(action_id: UUID) -> None:
    execution.run_action(action_id)


@register_job("operators.close_document_requests")
def close_document_requests(file_id: UUID) -> None:
    document_requests.close_document_requests(file_id)


@register_job("operators.remove_quotes")
def remove_quotes(message_id: UUID) -> None:
    try:
        erasure.erase_copies(message_id)
    except erasure.ActionRunningError:
        schedule_job(
            "operators.remove_quotes", delay=ERASURE_RETRY_DELAY, message_id=str(message_id)
        )
