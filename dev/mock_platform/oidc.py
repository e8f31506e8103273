"""An OpenID provider for the platform's accounts: the authorization code flow with PKCE."""

import secrets
import time
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Literal
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Blueprint, abort, current_app, redirect, render_template, request
from flask.typing import ResponseReturnValue
from joserfc import jwt
from joserfc.jwk import RSAKey
from pydantic import BaseModel

from dev.mock_platform.config import get_mock_settings
from dev.mock_platform.store import JsonObject, MockUser, get_store

blueprint = Blueprint("oidc", __name__, url_prefix="/oidc")

TOKEN_LIFETIME_SECONDS = 300


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    client_id: str
    redirect_uri: str
    state: str
    nonce: str
    code_challenge: str
    code_challenge_method: Literal["S256"]


@dataclass(frozen=True)
class Grant:
    authorization: AuthorizationRequest
    user: MockUser


@dataclass
class ProviderState:
    signing_key: RSAKey = field(default_factory=lambda: RSAKey.generate_key(auto_kid=True))
    grants_by_code: dict[str, Grant] = field(default_factory=dict)


@blueprint.get("/.well-known/openid-configuration")
def get_metadata() -> JsonObject:
    issuer = _get_issuer()
    return {
        "issuer": issuer,
        "authorization_endpoint": f"{issuer}/authorize",
        "token_endpoint": f"{issuer}/token",
        "jwks_uri": f"{issuer}/jwks",
        "response_types_supported": ["code"],
        "subject_types_supported": ["public"],
        "id_token_signing_alg_values_supported": ["RS256"],
        "code_challenge_methods_supported": ["S256"],
    }


@blueprint.get("/jwks")
def get_key_set() -> JsonObject:
    return {"keys": [_get_provider_state().signing_key.as_dict(private=False)]}


@blueprint.get("/authorize")
def show_sign_in_page() -> str:
    _parse_authorization_request()
    return render_template("sign_in.html")


@blueprint.post("/authorize")
def submit_sign_in_page() -> ResponseReturnValue:
    authorization = _parse_authorization_request()
    if "cancel" in request.form:
        return _redirect_to_client(authorization, error="access_denied")
    account = get_store().verify_credentials(request.form["email"], request.form["password"])
    if not account:
        return render_template("sign_in.html", email=request.form["email"], has_failed=True)
    code = secrets.token_urlsafe()
    _get_provider_state().grants_by_code[code] = Grant(authorization, account.user)
    return _redirect_to_client(authorization, code=code)


@blueprint.post("/token")
def issue_token() -> ResponseReturnValue:
    settings, credentials = get_mock_settings(), request.authorization
    if not (
        credentials
        and credentials.username == settings.oidc_client_id
        and credentials.password == settings.oidc_client_secret
    ):
        return {"error": "invalid_client"}, HTTPStatus.UNAUTHORIZED
    grant = _get_provider_state().grants_by_code.pop(request.form["code"], None)
    code_challenge = create_s256_code_challenge(  # type: ignore[no-untyped-call]  # Untyped stub.
        request.form["code_verifier"]
    )
    if not (
        grant
        and grant.authorization.code_challenge == code_challenge
        and grant.authorization.redirect_uri == request.form["redirect_uri"]
    ):
        return {"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST
    return {
        "access_token": secrets.token_urlsafe(),
        "token_type": "Bearer",
        "expires_in": TOKEN_LIFETIME_SECONDS,
        "id_token": _create_id_token(grant),
    }


def _get_provider_state() -> ProviderState:
    state: ProviderState = current_app.extensions["oidc"]
    return state


def _get_issuer() -> str:
    return f"{get_mock_settings().platform_url}/oidc"


def _parse_authorization_request() -> AuthorizationRequest:
    settings = get_mock_settings()
    authorization = AuthorizationRequest.model_validate(request.args.to_dict())
    if (
        authorization.client_id != settings.oidc_client_id
        or authorization.redirect_uri != f"{settings.public_url}/auth/sso/callback"
    ):
        abort(HTTPStatus.BAD_REQUEST, "client_id or redirect_uri is not registered")
    return authorization


def _redirect_to_client(authorization: AuthorizationRequest, **result: str) -> ResponseReturnValue:
    query = urlencode(result | {"state": authorization.state})
    return redirect(f"{authorization.redirect_uri}?{query}")


def _create_id_token(grant: Grant) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": _get_issuer(),
        "aud": grant.authorization.client_id,
        "sub": grant.user.id,
        "iat": issued_at,
        "exp": issued_at + TOKEN_LIFETIME_SECONDS,
        "nonce": grant.authorization.nonce,
        "email": grant.user.email,
        "email_verified": grant.user.email_verified,
    }
    key = _get_provider_state().signing_key
    return jwt.encode({"alg": "RS256", "kid": key.kid}, claims, key)
