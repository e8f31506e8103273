"""Creates and lists an org's operators."""

from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from outgate.accounts.models import Role
from outgate.extensions import db
from outgate.operators.models import Operator, OperatorDomain
from outgate.operators.profiles import get_profile, is_available_to
from outgate.operators.schemas import OperatorSchema


def create_missing_operators(org_id: str) -> None:
    rows = [
        {"org_id": org_id, "domain": domain, "name": domain.capitalize()}
        for domain in OperatorDomain
    ]
    db.session.execute(insert(Operator).on_conflict_do_nothing(), rows)


def list_operators(org_id: str) -> Sequence[Operator]:
    statement = select(Operator).where(Operator.org_id == org_id).order_by(Operator.name)
    return db.session.scalars(statement).all()


def list_enabled_operators(org_id: str) -> list[Operator]:
    return [operator for operator in list_operators(org_id) if operator.enabled]


def serialize_operator(operator: Operator, role: Role) -> OperatorSchema:
    return OperatorSchema(
        id=operator.id,
        org_id=operator.org_id,
        name=operator.name,
        domain=operator.domain,
        enabled=operator.enabled,
        available=is_available_to(operator.domain, role),
        **get_profile(operator.domain, role)._asdict(),
    )
