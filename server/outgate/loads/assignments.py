"""Keeps a load's dispatcher and driver in its channel when the platform reassigns it."""

from collections.abc import Iterable

from outgate.accounts.service import filter_active_user_ids
from outgate.conversations.access import lock_conversation
from outgate.conversations.audience import record_conversation_change
from outgate.conversations.lookups import get_channel_ids_by_load_id
from outgate.conversations.members import insert_memberships
from outgate.loads.changes import LoadChange


def add_assignees_to_channels(org_id: str, changes: Iterable[LoadChange]) -> None:
    """A previous assignee stays a member, because they may still have the load's paperwork."""
    user_ids_by_load_id = {
        change.load.id: new_ids
        for change in changes
        if (new_ids := change.load.assignee_ids - change.previous_assignee_ids)
    }
    if not user_ids_by_load_id:
        return
    for load_id, channel_id in get_channel_ids_by_load_id(org_id, user_ids_by_load_id).items():
        channel = lock_conversation(channel_id)
        insert_memberships(channel, filter_active_user_ids(org_id, user_ids_by_load_id[load_id]))
        record_conversation_change(channel)
