from typing import Annotated

from pydantic import AfterValidator, Field

from outgate.accounts.models import Role
from outgate.config import APP_SSO_REDIRECT_URI
from outgate.paging import Page
from outgate.schemas import InputSchema, OutputSchema


def normalize_email(email: str) -> str:
    return email.strip().lower()


class LoginRequest(InputSchema):
    email: Annotated[str, Field(min_length=1, max_length=320), AfterValidator(normalize_email)]
    password: str = Field(min_length=1, max_length=1024, repr=False)


class SsoStartQuery(InputSchema):
    code_challenge: Annotated[str, Field(pattern=r"^[0-9a-fA-F]{64}$"), AfterValidator(str.lower)]
    redirect_uri: str = APP_SSO_REDIRECT_URI


class SsoExchangeRequest(InputSchema):
    code: str = Field(min_length=1, max_length=256)
    code_verifier: str = Field(min_length=32, max_length=256)


class OrgSchema(OutputSchema):
    id: str
    name: str
    time_zone: str


class UserSchema(OutputSchema):
    id: str
    org_id: str
    email: str
    display_name: str
    role: Role
    active: bool


class UserPageSchema(Page[UserSchema]):
    pass


class SessionSchema(OutputSchema):
    token: str
    user: UserSchema
    org: OrgSchema
