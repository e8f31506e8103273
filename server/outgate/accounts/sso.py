"""The browser's part of single sign-on: the OpenID Connect authorization code flow."""

import logging
import secrets

from authlib.common.errors import AuthlibBaseError
from authlib.common.urls import add_params_to_uri
from authlib.integrations.flask_client import FlaskOAuth2App, OAuth
from flask import Flask, current_app, redirect
from itsdangerous import BadData, URLSafeSerializer
from joserfc.errors import JoseError
from requests import RequestException
from werkzeug import Response

from outgate.accounts.schemas import SsoStartQuery
from outgate.accounts.sign_in import authenticate_verified_email
from outgate.accounts.sso_codes import issue_code
from outgate.config import Settings, get_settings
from outgate.errors import (
    ApiError,
    ErrorCode,
    InvalidRequestError,
    UnauthorizedError,
    UnavailableError,
)

logger = logging.getLogger(__name__)

CALLBACK_PATH = "/auth/sso/callback"
PROVIDER_EXTENSION_KEY = "oidc_provider"
PROVIDER_TIMEOUT_SECONDS = 10
FLOW_ERRORS = (ApiError, AuthlibBaseError, JoseError, RequestException)


def configure_sso(app: Flask, settings: Settings) -> None:
    if not (settings.oidc_issuer and settings.oidc_client_secret):
        return
    # Authlib keeps each flow's state, nonce and PKCE verifier in Flask's session cookie.
    app.config.update(
        SESSION_COOKIE_NAME="outgate_sso",
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.public_url.startswith("https:"),
    )
    provider = OAuth(app).register(  # type: ignore[no-untyped-call]  # Untyped stub.
        "oidc",
        client_id=settings.oidc_client_id,
        client_secret=settings.oidc_client_secret.get_secret_value(),
        server_metadata_url=f"{settings.oidc_issuer.rstrip('/')}/.well-known/openid-configuration",
        client_kwargs={
            "scope": "openid email",
            "code_challenge_method": "S256",
            "default_timeout": PROVIDER_TIMEOUT_SECONDS,
        },
    )
    app.extensions[PROVIDER_EXTENSION_KEY] = provider


def start_flow(query: SsoStartQuery) -> Response:
    settings = get_settings()
    if query.redirect_uri not in settings.sso_redirect_uris:
        raise InvalidRequestError(
            ErrorCode.INVALID_REQUEST, "redirectUri is not listed in SSO_REDIRECT_URIS"
        )
    # The app's parameters travel in `state`, so concurrent flows in one browser stay separate.
    state = _create_state_serializer().dumps(query.model_dump() | {"id": secrets.token_urlsafe()})
    callback_url = settings.public_url + CALLBACK_PATH
    try:
        # On a shared phone, the browser may still hold the previous user's provider session.
        response: Response = _get_provider().authorize_redirect(
            callback_url, state=state, prompt="login"
        )
    except FLOW_ERRORS as error:
        return _redirect_with_error(query, error)
    return response


def complete_flow(state: str) -> Response:
    query = _parse_state(state)
    try:
        user = authenticate_verified_email(_fetch_verified_email())
    except FLOW_ERRORS as error:
        return _redirect_with_error(query, error)
    return _redirect_to_app(query, "code", issue_code(user, query.code_challenge))


def _get_provider() -> FlaskOAuth2App:
    provider: FlaskOAuth2App | None = current_app.extensions.get(PROVIDER_EXTENSION_KEY)
    if not provider:
        raise UnavailableError(ErrorCode.SSO_NOT_CONFIGURED, "OIDC_ISSUER is not set")
    return provider


def _create_state_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt="sso-state")


def _parse_state(state: str) -> SsoStartQuery:
    try:
        return SsoStartQuery.model_validate(_create_state_serializer().loads(state))
    except BadData as error:
        raise InvalidRequestError(ErrorCode.SSO_FAILED, "state is missing or invalid") from error


def _fetch_verified_email() -> str:
    # `userinfo` holds the claims of the ID token, which Authlib has validated.
    claims = _get_provider().authorize_access_token().get("userinfo", {})
    if not claims.get("email") or claims.get("email_verified") is not True:
        raise UnauthorizedError(
            ErrorCode.SSO_EMAIL_UNVERIFIED, "The ID token lacks email or email_verified=true"
        )
    return str(claims["email"])


def _redirect_with_error(query: SsoStartQuery, error: Exception) -> Response:
    logger.warning("Single sign-on did not complete: %r", error)
    if isinstance(error, ApiError):
        code = error.detail.code
    elif isinstance(error, AuthlibBaseError) and error.error == "access_denied":
        code = ErrorCode.SSO_CANCELLED
    else:
        code = ErrorCode.SSO_FAILED
    return _redirect_to_app(query, "error", code)


def _redirect_to_app(query: SsoStartQuery, name: str, value: str) -> Response:
    return redirect(add_params_to_uri(query.redirect_uri, [(name, value)]))
