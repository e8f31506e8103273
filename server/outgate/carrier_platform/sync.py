"""Copies one org's records from the platform."""

from datetime import timedelta

from sqlalchemy import select

from outgate.accounts.models import Org
from outgate.accounts.sync import replace_users, store_org
from outgate.carrier_platform.client import BACKGROUND_POLICY, open_platform_client
from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.loads.sync import store_customers, store_loads

# Covers clock skew, and platform transactions that commit after a sync has read their table.
SYNC_OVERLAP = timedelta(minutes=5)


def sync_org(org_id: str) -> None:
    """Fetch before storing, so that no row is locked while the platform answers."""
    started_at = get_utc_now()
    synced_at = db.session.scalar(select(Org.synced_at).where(Org.id == org_id))
    with open_platform_client(BACKGROUND_POLICY) as platform:
        org_record = platform.get_org(org_id)
        users = platform.list_users(org_id)
        customers = platform.list_customers(org_id)
        loads = platform.list_loads(org_id, synced_at - SYNC_OVERLAP if synced_at else None)

    org = store_org(org_record)
    store_customers(org_id, customers)
    store_loads(org_id, loads)
    # Users are stored last, because their row locks block sign-in until the commit.
    replace_users(org_id, users, started_at)
    org.synced_at = max(started_at, org.synced_at or started_at)
