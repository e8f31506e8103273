"""Keeps a load's dispatcher and driver in its channel when the platform reassigns it."""

from collections.abc import Iterable
from uuid import UUID

from outgate.accounts.service import filter_active_user_ids
from outgate.conversations.access import lock_conversation
from outgate.conversations.audience import record_conversation_change
from outgate.conversations.lookups import get_channel_ids_by_load_id
from outgate.conversations.members import insert_memberships
from outgate.jobs.service import schedule_job
from outgate.loads.changes import LoadChange


def schedule_assignee_joins(org_id: str, changes: Iterable[LoadChange]) -> None:
    """Each channel has its own job, because a sync that locked several could deadlock."""
    user_ids_by_load_id = {
        change.load.id: change.new_assignee_ids for change in changes if change.new_assignee_ids
    }
    if not user_ids_by_load_id:
        return
    for load_id, channel_id in get_channel_ids_by_load_id(org_id, user_ids_by_load_id).items():
        schedule_job(
            "loads.add_assignees",
            conversation_id=str(channel_id),
            user_ids=list(user_ids_by_load_id[load_id]),
        )


def add_assignees(conversation_id: UUID, user_ids: list[str]) -> None:
    """A previous assignee stays a member, because they may still have the load's paperwork."""
    channel = lock_conversation(conversation_id)
    insert_memberships(channel, filter_active_user_ids(channel.org_id, user_ids))
    record_conversation_change(channel)
