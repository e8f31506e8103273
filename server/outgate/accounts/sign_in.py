"""Resolves a sign-in to a user. The platform verifies passwords; the server stores none."""

from datetime import datetime

from outgate.accounts.models import Org, User
from outgate.accounts.schemas import normalize_email
from outgate.accounts.sync import store_org, store_users
from outgate.carrier_platform.client import INTERACTIVE_POLICY, open_platform_client
from outgate.carrier_platform.records import AccountRecord
from outgate.database import get_utc_now
from outgate.errors import ErrorCode, ForbiddenError, UnauthorizedError
from outgate.extensions import db
from outgate.jobs.service import schedule_job


class InactiveAccountError(ForbiddenError):
    def __init__(self, user_id: str) -> None:
        super().__init__(ErrorCode.ACCOUNT_INACTIVE, f"user_id={user_id!r} is not active")


def authenticate_password(email: str, password: str) -> User:
    requested_at = get_utc_now()
    with open_platform_client(INTERACTIVE_POLICY) as platform:
        account = platform.verify_credentials(email, password)
    if not account:
        raise UnauthorizedError(
            ErrorCode.INVALID_CREDENTIALS, "email and password match no platform account"
        )
    return _store_active_account(account, requested_at)


def authenticate_verified_email(email: str) -> User:
    requested_at = get_utc_now()
    with open_platform_client(INTERACTIVE_POLICY) as platform:
        account = platform.find_account(normalize_email(email))
    if not account:
        raise UnauthorizedError(
            ErrorCode.SSO_ACCOUNT_NOT_FOUND, "The email claim matches no platform account"
        )
    return _store_active_account(account, requested_at)


def _store_active_account(account: AccountRecord, synced_at: datetime) -> User:
    """Store the account, so that signing in does not depend on an earlier sync."""
    org = db.session.get(Org, account.org.id) or store_org(account.org)
    store_users(org.id, [account.user], synced_at)
    user = db.session.get_one(User, account.user.id)
    if not (account.user.active and user.active and user.org_id == org.id):
        raise InactiveAccountError(user.id)
    if not org.synced_at:
        schedule_job("carrier_platform.sync_org", org_id=org.id)
    return user
