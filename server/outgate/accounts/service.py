"""Queries and checks on an org's users."""

from collections.abc import Collection, Sequence

from sqlalchemy import ARRAY, Text, any_, bindparam, select

from outgate.accounts.models import Role, User
from outgate.errors import ErrorCode, ForbiddenError
from outgate.extensions import db
from outgate.paging import PageQuery

_SELECT_ACTIVE_USER_IDS = select(User.id).where(
    User.org_id == bindparam("org_id"),
    User.id == any_(bindparam("user_ids", type_=ARRAY(Text))),
    User.active,
)


def list_users(org_id: str, query: PageQuery) -> Sequence[User]:
    """Inactive users are included, because their messages still show their names."""
    statement = select(User).where(User.org_id == org_id).order_by(User.id).limit(query.row_limit)
    if query.cursor:
        statement = statement.where(User.id > query.cursor)
    return db.session.scalars(statement).all()


def filter_active_user_ids(org_id: str, candidate_ids: Collection[str]) -> set[str]:
    parameters = {"org_id": org_id, "user_ids": list(candidate_ids)}
    return set(db.session.scalars(_SELECT_ACTIVE_USER_IDS, parameters))


def require_office_role(user: User) -> None:
    if user.role == Role.DRIVER:
        raise ForbiddenError(ErrorCode.OFFICE_ROLE_REQUIRED, f"user_id={user.id} has role=driver")
