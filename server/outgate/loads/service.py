"""Reads a load with its related records."""

from datetime import datetime

from sqlalchemy import select

from outgate.accounts.models import Org
from outgate.conversations.access import Reader
from outgate.conversations.lookups import find_load_channel
from outgate.errors import NotFoundError
from outgate.extensions import db
from outgate.files.listing import list_load_files
from outgate.loads.models import Load
from outgate.loads.schemas import LoadDetailSchema
from outgate.loads.summaries import get_load_summary
from outgate.operators.listing import list_load_actions


def get_load(org_id: str, load_id: str) -> Load:
    load = db.session.get(Load, (org_id, load_id))
    if load is None:
        raise NotFoundError(f"load_id={load_id} was not found")
    return load


def get_synced_at(org_id: str) -> datetime | None:
    return db.session.scalar(select(Org.synced_at).where(Org.id == org_id))


def get_load_detail(reader: Reader, load_id: str) -> LoadDetailSchema:
    summary = get_load_summary(reader, load_id)
    channel = find_load_channel(reader.org_id, load_id)
    return LoadDetailSchema(
        **dict(summary),
        channel_id=channel.id if channel else None,
        files=list_load_files(reader, load_id),
        operator_actions=list_load_actions(reader, load_id),
    )
