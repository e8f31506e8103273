from http import HTTPStatus
from typing import Any

from apiflask import APIBlueprint, EmptySchema
from flask import request
from flask_jwt_extended import get_jwt
from werkzeug import Response

from outgate.accounts import service, sessions, sign_in, sso, sso_codes
from outgate.accounts.authentication import allow_anonymous, current_user
from outgate.accounts.schemas import (
    LoginRequest,
    SessionSchema,
    SsoExchangeRequest,
    SsoStartQuery,
    UserPageSchema,
    UserSchema,
)
from outgate.extensions import limiter
from outgate.paging import PageQuery
from outgate.schemas import NO_CONTENT

REDIRECT_RESPONSES: dict[int | str, dict[str, Any]] = {302: {"description": "Redirect"}}

blueprint = APIBlueprint("accounts", __name__)


def is_unauthorized(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNAUTHORIZED


def get_login_email() -> str:
    return LoginRequest.model_validate(request.get_json()).email


# Only failures count, so any number of users behind one address can sign in.
limit_failures_by_address = limiter.limit("200/minute", deduct_when=is_unauthorized)
limit_failures_by_email = limiter.limit(
    "10/minute", key_func=get_login_email, deduct_when=is_unauthorized
)


@blueprint.post("/auth/login")
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(SessionSchema)
@limit_failures_by_address
@limit_failures_by_email
@allow_anonymous
def create_session(body: LoginRequest) -> SessionSchema:
    """Sign in with the email and password of a platform account."""
    user = sign_in.authenticate_password(body.email, body.password)
    return SessionSchema(token=sessions.start_session(user), user=user, org=user.org)


@blueprint.get("/auth/sso/start")
@blueprint.input(SsoStartQuery, location="query", arg_name="query")
@blueprint.doc(responses=REDIRECT_RESPONSES)
@allow_anonymous
def start_sso(query: SsoStartQuery) -> Response:
    """Redirect the system browser to the OpenID provider."""
    return sso.start_flow(query)


@blueprint.get(sso.CALLBACK_PATH)
@blueprint.doc(responses=REDIRECT_RESPONSES)
@allow_anonymous
def complete_sso() -> Response:
    """Redirect the system browser to the app, with a single-use `code` or an `error`."""
    return sso.complete_flow(request.args.get("state", ""))


@blueprint.post("/auth/sso/exchange")
@blueprint.input(SsoExchangeRequest, arg_name="body")
@blueprint.output(SessionSchema)
@limit_failures_by_address
@allow_anonymous
def exchange_sso_code(body: SsoExchangeRequest) -> SessionSchema:
    """Exchange the code from single sign-on for a session."""
    user = sso_codes.redeem_code(body.code, body.code_verifier)
    return SessionSchema(token=sessions.start_session(user), user=user, org=user.org)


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
