"""Single-use codes that carry a completed single sign-on from the browser to the app.

A code travels in a URL that another app could intercept. It is redeemable only with the verifier
whose SHA-256 hash started the flow.
"""

import hashlib
import secrets
from datetime import timedelta

from sqlalchemy import delete

from outgate.accounts.models import SsoCode, User
from outgate.accounts.sign_in import InactiveAccountError
from outgate.database import get_utc_now
from outgate.errors import ErrorCode, UnauthorizedError
from outgate.extensions import db

CODE_LIFETIME = timedelta(minutes=2)


def issue_code(user: User, code_challenge: str) -> str:
    now = get_utc_now()
    db.session.execute(delete(SsoCode).where(SsoCode.expires_at <= now))
    code = secrets.token_urlsafe(32)
    db.session.add(
        SsoCode(
            code_hash=_hash_text(code),
            code_challenge=code_challenge,
            user_id=user.id,
            expires_at=now + CODE_LIFETIME,
        )
    )
    return code


def redeem_code(code: str, code_verifier: str) -> User:
    user_id = db.session.scalar(
        delete(SsoCode)
        .where(
            SsoCode.code_hash == _hash_text(code),
            SsoCode.code_challenge == _hash_text(code_verifier),
            SsoCode.expires_at > get_utc_now(),
        )
        .returning(SsoCode.user_id)
    )
    if not user_id:
        raise UnauthorizedError(
            ErrorCode.SSO_FAILED, "code is unknown, used or expired, or does not match codeVerifier"
        )
    user = db.session.get_one(User, user_id)
    if not user.active:
        raise InactiveAccountError(user.id)
    return user


def _hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
