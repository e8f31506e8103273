import logging
from datetime import timedelta

from outgate.accounts.sync import deactivate_unlisted_orgs
from outgate.carrier_platform import sync
from outgate.carrier_platform.client import BACKGROUND_POLICY, open_platform_client
from outgate.carrier_platform.records import RecordReference, parse_records
from outgate.database import get_utc_now
from outgate.jobs.decorators import register_job, register_periodic_task
from outgate.transaction import commit_transaction, roll_back_transaction

logger = logging.getLogger(__name__)


@register_job("carrier_platform.sync_org")
def sync_org(org_id: str) -> None:
    sync.sync_org(org_id)


@register_periodic_task("carrier_platform.sync_all_orgs", timedelta(minutes=1))
def sync_all_orgs() -> None:
    """Sync each org in its own transaction, so that a failure affects only that org."""
    started_at = get_utc_now()
    with open_platform_client(BACKGROUND_POLICY) as platform:
        org_ids = [org.id for org in parse_records(RecordReference, platform.list_orgs())]
    for org_id in org_ids:
        try:
            sync.sync_org(org_id)
            commit_transaction()
        except Exception:
            roll_back_transaction()
            logger.exception("Sync of org_id=%r failed", org_id)
    deactivate_unlisted_orgs(org_ids, started_at)
