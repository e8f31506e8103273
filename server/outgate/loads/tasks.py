from uuid import UUID

from outgate.jobs.decorators import register_job
from outgate.loads import assignments


@register_job("loads.add_assignees")
def add_assignees(conversation_id: UUID, user_ids: list[str]) -> None:
    assignments.add_assignees(conversation_id, user_ids)
