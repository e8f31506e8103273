from apiflask import APIBlueprint, EmptySchema
from flask_jwt_extended import get_jwt

from outgate.accounts import service, sessions
from outgate.accounts.authentication import current_user
from outgate.accounts.schemas import SessionSchema, UserPageSchema, UserSchema
from outgate.paging import PageQuery
from outgate.schemas import NO_CONTENT

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/renew")
@blueprint.output(SessionSchema)
def renew_session() -> SessionSchema:
    """Exchange a valid token for one that lasts another 30 days."""
    token = sessions.renew_session(sessions.get_session_id(get_jwt()))
    return SessionSchema(token=token, user=current_user, org=current_user.org)


@blueprint.post("/auth/logout")
@blueprint.output(EmptySchema, status_code=204)
def revoke_session() -> str:
    """Revoke the current token and every other token of its session."""
    sessions.revoke_session(sessions.get_session_id(get_jwt()))
    return NO_CONTENT


@blueprint.get("/users")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(UserPageSchema)
def list_users(query: PageQuery) -> UserPageSchema:
    """List the users of the current user's org."""
    users = service.list_users(current_user.org_id, query)
    items = [UserSchema.model_validate(user) for user in users]
    return UserPageSchema.from_items(items, query, lambda user: user.id)
