"""Who is asking and where, and the records that a call's names and references identify."""

from collections import Counter
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date, datetime
from functools import cached_property
from typing import TypeVar
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select

from outgate.accounts.models import User
from outgate.carrier_platform.accounting import AccountingClient
from outgate.conversations.models import Conversation
from outgate.database import get_utc_now
from outgate.extensions import db
from outgate.loads.models import Customer, Load, LoadStatus
from outgate.operators.models import Operator
from outgate.operators.tools.result import ToolError

Item = TypeVar("Item")


@dataclass(frozen=True)
class ToolContext:
    asker: User
    operator: Operator
    conversation: Conversation
    accounting: AccountingClient
    # The load that the request or its conversation links to.
    linked_load_id: str | None
    action_id: UUID = field(default_factory=uuid4)
    now: datetime = field(default_factory=get_utc_now)

    @property
    def idempotency_key(self) -> str:
        return str(self.action_id)

    @property
    def org_id(self) -> str:
        return self.asker.org_id

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.asker.org.time_zone)

    @property
    def today(self) -> date:
        return self.now.astimezone(self.zone).date()

    @cached_property
    def users_by_name(self) -> dict[str, User]:
        users = db.session.scalars(select(User).where(User.org_id == self.org_id, User.active))
        return _index_by_unique_name([(user.display_name, user.email, user) for user in users])

    @cached_property
    def customers_by_id(self) -> dict[str, Customer]:
        customers = db.session.scalars(select(Customer).where(Customer.org_id == self.org_id))
        return {customer.id: customer for customer in customers}

    @cached_property
    def customers_by_name(self) -> dict[str, Customer]:
        customers = self.customers_by_id.values()
        return _index_by_unique_name([(item.name, item.id, item) for item in customers])

    def get_user(self, name: str) -> User:
        return _require_record(self.users_by_name.get(name), name)

    def find_driver(self, load: Load) -> User | None:
        users = self.users_by_name.values()
        return next((user for user in users if user.id == load.driver_id), None)

    def get_customer(self, name: str) -> Customer:
        return _require_record(self.customers_by_name.get(name), name)

    def get_customer_name(self, customer_id: str) -> str:
        customer = self.customers_by_id.get(customer_id)
        return customer.name if customer else f"Customer {customer_id}"

    def find_load(self, reference: str) -> Load | None:
        loads = self._list_referenced_loads(reference)
        return loads[0] if len(loads) == 1 else None

    def get_load(self, reference: str) -> Load:
        loads = self._list_referenced_loads(reference)
        if len(loads) > 1:
            raise ToolError(
                f"{len(loads)} loads have the reference {reference}.",
                hint="Link the load to your message, or ask in its channel.",
                can_retry=False,
            )
        return _require_record(next(iter(loads), None), reference)

    def find_load_by_id(self, load_id: str | None) -> Load | None:
        return db.session.get(Load, (self.org_id, load_id)) if load_id else None

    def get_references_by_id(self, load_ids: Collection[str]) -> dict[str, str]:
        statement = select(Load.id, Load.reference).where(
            Load.org_id == self.org_id, Load.id.in_(load_ids)
        )
        return {load.id: load.reference for load in db.session.execute(statement)}

    def _list_referenced_loads(self, reference: str) -> list[Load]:
        """Of several loads with one reference, prefer the linked one, then those not cancelled."""
        statement = select(Load).filter_by(org_id=self.org_id, reference=reference)
        loads = list(db.session.scalars(statement))
        return (
            [load for load in loads if load.id == self.linked_load_id]
            or [load for load in loads if load.status != LoadStatus.CANCELLED]
            or loads
        )


def _index_by_unique_name(rows: list[tuple[str, str, Item]]) -> dict[str, Item]:
    """Each row is a name, the qualifier that tells equal names apart, and the record."""
    name_counts = Counter(name for name, _, _ in rows)
    return {
        name if name_counts[name] == 1 else f"{name} {qualifier}": record
        for name, qualifier, record in rows
    }


def _require_record(record: Item | None, name: str) -> Item:
    if record is None:
        raise ToolError(f"I can't find {name}.", can_retry=False)
    return record
