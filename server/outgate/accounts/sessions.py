"""Issues, renews and revokes session tokens."""

from collections.abc import Collection
from datetime import timedelta
from typing import Any
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import ARRAY, Uuid, and_, any_, bindparam, delete, exists, func, select

from outgate.accounts.models import AuthSession, User
from outgate.database import CURRENT_TIME, bind_text_array, get_utc_now
from outgate.extensions import db

TOKEN_LIFETIME = timedelta(days=30)
SESSION_ID_CLAIM = "sid"

TokenClaims = dict[str, Any]

_IS_SESSION_VALID = and_(User.active, ~AuthSession.revoked, AuthSession.expires_at > CURRENT_TIME)
_SELECT_SESSION_USER = (
    select(User)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("session_id"), _IS_SESSION_VALID)
)


def start_session(user: User) -> str:
    """Create a session and return its first token."""
    session = AuthSession(user_id=user.id, expires_at=get_utc_now() + TOKEN_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return _create_token(session)


def renew_session(session_id: UUID) -> str:
    """Extend a session and return a new token for it."""
    session = db.session.get_one(AuthSession, session_id)
    session.expires_at = get_utc_now() + TOKEN_LIFETIME
    return _create_token(session)


def revoke_session(session_id: UUID) -> None:
    db.session.get_one(AuthSession, session_id).revoked = True


def get_session_id(claims: TokenClaims) -> UUID:
    return UUID(claims[SESSION_ID_CLAIM])


def find_session_user(session_id: UUID) -> User | None:
    """Return the session's user, or None if the session has ended."""
    return db.session.scalar(_SELECT_SESSION_USER, {"session_id": session_id})


def load_token_user(_header: object, claims: TokenClaims) -> User | None:
    return find_session_user(get_session_id(claims))


def find_ended_session_ids(session_ids: Collection[UUID]) -> set[UUID]:
    listed_ids = bind_text_array(session_ids).cast(ARRAY(Uuid))
    valid_ids = (
        select(AuthSession.id)
        .join(User)
        .where(AuthSession.id == any_(listed_ids), _IS_SESSION_VALID)
    )
    return set(db.session.scalars(select(func.unnest(listed_ids)).except_(valid_ids)))


def delete_ended_sessions() -> None:
    is_valid = exists().where(User.id == AuthSession.user_id, _IS_SESSION_VALID)
    db.session.execute(delete(AuthSession).where(~is_valid))


def _create_token(session: AuthSession) -> str:
    token: str = create_access_token(
        identity=session.user_id,
        expires_delta=TOKEN_LIFETIME,
        additional_claims={SESSION_ID_CLAIM: str(session.id)},
    )
    return token
