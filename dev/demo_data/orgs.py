"""Creates the orgs on the mock platform, whose webhook makes the server sync them."""

from collections.abc import Mapping
from http import HTTPStatus

import requests
from pydantic_core import to_jsonable_python

from dev.demo_data.accounting import build_ledger
from dev.demo_data.clock import TIME_ZONE
from dev.demo_data.customers import CUSTOMERS
from dev.demo_data.loads import build_load_records
from dev.demo_data.people import BAYMARK_ACCOUNTS, EMPTY_ORG_ACCOUNTS
from outgate.config import get_settings

ORG_ID = "baymark"
EMPTY_ORG_ID = "kearny-point"
REQUEST_TIMEOUT_SECONDS = 60


def create_orgs() -> None:
    baymark = {
        "name": "Baymark Drayage",
        "timeZone": TIME_ZONE.key,
        "users": BAYMARK_ACCOUNTS,
        "customers": CUSTOMERS,
        "loads": build_load_records(),
        "accounting": build_ledger(),
    }
    put_platform_record(EMPTY_ORG_ID, {"name": "Kearny Point Cartage", "users": EMPTY_ORG_ACCOUNTS})
    put_platform_record(ORG_ID, baymark)


def put_platform_record(path: str, record: Mapping[str, object]) -> None:
    """Store `record` at /dev/orgs/`path`. The server has synced it when this returns."""
    response = requests.put(
        f"{get_settings().platform_url}/dev/orgs/{path}",
        json=to_jsonable_python(record, by_alias=True),
        timeout=REQUEST_TIMEOUT_SECONDS,
    )
    if response.status_code != HTTPStatus.OK:
        raise RuntimeError(f"PUT {response.url} answered {response.status_code}: {response.text}")


def is_org_on_platform() -> bool:
    settings = get_settings()
    return requests.get(
        f"{settings.platform_url}/v1/orgs/{ORG_ID}",
        headers={"Authorization": f"Bearer {settings.platform_api_key.get_secret_value()}"},
        timeout=REQUEST_TIMEOUT_SECONDS,
    ).ok
