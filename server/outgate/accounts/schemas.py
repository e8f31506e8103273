from outgate.accounts.models import Role
from outgate.paging import Page
from outgate.schemas import OutputSchema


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
