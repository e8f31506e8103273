"""The HTTP client for the platform contract; see docs/platform.md."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from urllib.parse import quote

import requests
from pydantic import JsonValue, ValidationError
from requests.adapters import HTTPAdapter
from urllib3 import Retry

from outgate.carrier_platform.records import (
    AccountRecord,
    AccountResult,
    OrgRecord,
    RawRecord,
    RecordPage,
    RecordType,
)
from outgate.config import get_settings
from outgate.errors import ErrorCode, UnavailableError

logger = logging.getLogger(__name__)

PAGE_SIZE = 1000


@dataclass(frozen=True)
class RequestPolicy:
    connect_timeout_seconds: float
    read_timeout_seconds: float
    retry: Retry


# At most 10 s in total, because the app abandons a request after 15 s.
INTERACTIVE_POLICY = RequestPolicy(
    connect_timeout_seconds=2,
    read_timeout_seconds=6,
    retry=Retry(total=1, read=0, other=0, respect_retry_after_header=False),
)
# Retry repeats a POST only if the connection was never established.
BACKGROUND_POLICY = RequestPolicy(
    connect_timeout_seconds=5,
    read_timeout_seconds=20,
    retry=Retry(
        total=3,
        status_forcelist=(429, 500, 502, 503, 504),
        backoff_factor=0.5,
        backoff_jitter=0.25,
        retry_after_max=30,
    ),
)


class PlatformError(UnavailableError):
    """The platform did not answer, or its answer violates the contract."""

    def __init__(self, message: str, response_status: int | None = None) -> None:
        super().__init__(ErrorCode.PLATFORM_UNAVAILABLE, message)
        self.response_status = response_status


def build_org_path(org_id: str, *segments: str) -> str:
    return "/".join(quote(segment, safe="") for segment in ("orgs", org_id, *segments))


class PlatformClient:
    """Lists return raw records, so that the caller can skip an invalid one."""

    def __init__(self, session: requests.Session, base_url: str, policy: RequestPolicy) -> None:
        self._session = session
        self._base_url = base_url
        self._timeout = (policy.connect_timeout_seconds, policy.read_timeout_seconds)

    def verify_credentials(self, email: str, password: str) -> AccountRecord | None:
        body: JsonValue = {"email": email, "password": password}
        return self.send_request(AccountResult, "POST", "accounts/verify", body=body).account

    def find_account(self, email: str) -> AccountRecord | None:
        body: JsonValue = {"email": email}
        return self.send_request(AccountResult, "POST", "accounts/lookup", body=body).account

    def list_orgs(self) -> list[RawRecord]:
        return self.list_records("orgs")

    def get_org(self, org_id: str) -> OrgRecord:
        return self.send_request(OrgRecord, "GET", build_org_path(org_id))

    def list_users(self, org_id: str) -> list[RawRecord]:
        return self.list_records(build_org_path(org_id, "users"))

    def list_customers(self, org_id: str) -> list[RawRecord]:
        return self.list_records(build_org_path(org_id, "customers"))

    def list_loads(self, org_id: str, changed_since: datetime | None) -> list[RawRecord]:
        filters = {"changedSince": changed_since.isoformat()} if changed_since else {}
        return self.list_records(build_org_path(org_id, "loads"), **filters)

    def list_records(self, path: str, **filters: str) -> list[RawRecord]:
        """Return the items of every page."""
        query = {"limit": str(PAGE_SIZE), **filters}
        records: list[RawRecord] = []
        visited_cursors: set[str] = set()
        while True:
            page = self.send_request(RecordPage, "GET", path, query=query)
            records += page.items
            if not page.next_cursor:
                return records
            if page.next_cursor in visited_cursors:
                raise PlatformError(f"GET {path} repeated nextCursor={page.next_cursor!r}")
            visited_cursors.add(page.next_cursor)
            query["cursor"] = page.next_cursor

    def send_request(
        self,
        response_type: type[RecordType],
        method: str,
        path: str,
        *,
        query: dict[str, str] | None = None,
        body: JsonValue = None,
        headers: dict[str, str] | None = None,
    ) -> RecordType:
        with _convert_failure(method, path):
            response = self._fetch_response(method, path, query, body, headers)
            # Pydantic's JSON parser would reject a whole page for one unpaired surrogate.
            return response_type.model_validate(response.json())

    def download_content(self, path: str) -> bytes:
        with _convert_failure("GET", path):
            return self._fetch_response("GET", path).content

    def _fetch_response(
        self,
        method: str,
        path: str,
        query: dict[str, str] | None = None,
        body: JsonValue = None,
        headers: dict[str, str] | None = None,
    ) -> requests.Response:
        url = f"{self._base_url}/v1/{path}"
        # A redirect could forward a password to another host.
        response = self._session.request(
            method,
            url,
            params=query,
            json=body,
            headers=headers,
            timeout=self._timeout,
            allow_redirects=False,
        )
        response.raise_for_status()
        return response


@contextmanager
def _convert_failure(method: str, path: str) -> Iterator[None]:
    try:
        yield
    except (requests.RequestException, ValidationError) as error:
        logger.warning("Platform request %s %s failed: %s", method, path, error)
        status = error.response.status_code if isinstance(error, requests.HTTPError) else None
        raise PlatformError(f"Platform request {method} {path} failed", status) from error


@contextmanager
def open_platform_client(policy: RequestPolicy) -> Iterator[PlatformClient]:
    settings = get_settings()
    with requests.Session() as session:
        session.headers["Authorization"] = f"Bearer {settings.platform_api_key.get_secret_value()}"
        for scheme in ("http://", "https://"):
            session.mount(scheme, HTTPAdapter(max_retries=policy.retry))
        yield PlatformClient(session, settings.platform_url, policy)
