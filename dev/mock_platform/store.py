"""The mock platform's data, in memory and optionally in a JSON file."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from http import HTTPStatus
from pathlib import Path
from threading import Lock
from typing import Any, NamedTuple

from flask import abort, current_app
from pydantic import Field

from dev.mock_platform.ledger import Ledger
from outgate.carrier_platform.records import CustomerRecord, OrgRecord, Record, UserRecord

JsonObject = dict[str, Any]


class MockUser(UserRecord):
    active: bool = True
    password: str
    email_verified: bool = True

    def serialize_record(self) -> JsonObject:
        return self.model_dump(mode="json", include=set(UserRecord.model_fields))


class MockLoad(Record):
    """`record` is not validated, so that a test can send the server an invalid one."""

    record: JsonObject
    changed_at: datetime = Field(default_factory=lambda: datetime.now(UTC))


class MockOrg(OrgRecord):
    users: dict[str, MockUser]
    customers: dict[str, CustomerRecord]
    loads: dict[str, MockLoad]
    # None if the org does not provide the contract's accounting part.
    accounting: Ledger | None = None

    def serialize_record(self) -> JsonObject:
        return self.model_dump(mode="json", include=set(OrgRecord.model_fields))


class MockAccount(NamedTuple):
    org: MockOrg
    user: MockUser


class State(Record):
    orgs: dict[str, MockOrg] = Field(default_factory=dict)


class Store:
    def __init__(self, state_file: Path | None) -> None:
        self._state_file = state_file
        self._write_lock = Lock()
        self._state = State()
        if state_file and state_file.exists():
            self._state = State.model_validate_json(state_file.read_bytes())

    @contextmanager
    def edit_state(self) -> Iterator[State]:
        """Every change runs inside this block, which then replaces the state file atomically."""
        with self._write_lock:
            yield self._state
            if self._state_file:
                self._state_file.parent.mkdir(parents=True, exist_ok=True)
                temporary_file = self._state_file.with_suffix(".tmp")
                temporary_file.write_text(self._state.model_dump_json(), encoding="utf-8")
                temporary_file.replace(self._state_file)

    def list_orgs(self) -> list[MockOrg]:
        return list(self._state.orgs.values())

    def get_org(self, org_id: str) -> MockOrg:
        return self._state.orgs.get(org_id) or abort(HTTPStatus.NOT_FOUND, "Unknown org")

    def list_accounts(self) -> list[MockAccount]:
        return [
            MockAccount(org, user) for org in self.list_orgs() for user in list(org.users.values())
        ]

    def find_account(self, email: str) -> MockAccount | None:
        for account in self.list_accounts():
            if account.user.email.strip().lower() == email.strip().lower():
                return account
        return None

    def verify_credentials(self, email: str, password: str) -> MockAccount | None:
        account = self.find_account(email)
        return account if account and account.user.password == password else None


def get_store() -> Store:
    store: Store = current_app.extensions["store"]
    return store
