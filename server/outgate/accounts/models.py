from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column, relationship

from outgate.database import CreatedAt, Model, OrgId, UuidPrimaryKey, get_utc_now


class Role(StrEnum):
    DISPATCHER = auto()
    DRIVER = auto()
    BILLING = auto()
    CUSTOMER_SERVICE = auto()
    ADMIN = auto()


class Org(Model):
    """A carrier. `id` is the platform's."""

    __tablename__ = "orgs"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    # The start of the last successful sync. None until the first import has finished.
    synced_at: Mapped[datetime | None]


class User(Model):
    """A copy of a platform account. `id` is the platform's and is unique across orgs."""

    __tablename__ = "users"

    id: Mapped[str] = mapped_column(primary_key=True)
    org_id: Mapped[OrgId] = mapped_column(index=True)
    email: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool]
    # When the platform reported these values. Data that was read earlier cannot overwrite them.
    synced_at: Mapped[datetime] = mapped_column(default=get_utc_now, server_default=func.now())

    org: Mapped[Org] = relationship()


class AuthSession(Model):
    """One sign-in on one device. Every token renewed from it carries its id."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]
    revoked: Mapped[bool] = mapped_column(default=False)


class SsoCode(Model):
    """A single-use code that the app exchanges for a session after single sign-on."""

    __tablename__ = "sso_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str]
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"))
    expires_at: Mapped[datetime]
