"""Signs download URLs and serves them.

A URL names its session, so sign-out, deactivation or removal from a conversation ends it at once.
"""

from contextlib import suppress
from uuid import UUID

from flask import Response, send_file
from flask_jwt_extended import get_jwt
from itsdangerous import BadData, URLSafeTimedSerializer

from outgate.accounts.models import User
from outgate.accounts.sessions import find_session_user, get_session_id
from outgate.config import get_settings
from outgate.errors import ErrorCode, ForbiddenError, NotFoundError
from outgate.files.access import get_readable_file
from outgate.files.models import JPEG_MIME, PreviewState, Variant
from outgate.files.schemas import ThumbnailAccessSchema
from outgate.files.storage import get_variant_path

FILE_URL_LIFETIME_SECONDS = 5 * 60
THUMBNAIL_URL_LIFETIME_SECONDS = 60 * 60
FILE_ID_PLACEHOLDER = "{fileId}"


def create_file_url(file_id: UUID | str, variant: Variant) -> str:
    """Sign a URL for the current request's session."""
    token = _create_serializer(file_id, variant).dumps(get_session_id(get_jwt()).hex)
    base_url = get_settings().public_url
    return f"{base_url}/files/{file_id}/content?variant={variant}&token={token}"


def create_thumbnail_access() -> ThumbnailAccessSchema:
    return ThumbnailAccessSchema(
        url_template=create_file_url(FILE_ID_PLACEHOLDER, Variant.THUMBNAIL),
        expires_in_seconds=THUMBNAIL_URL_LIFETIME_SECONDS,
    )


def send_variant(file_id: UUID, variant: Variant, token: str) -> Response:
    file = get_readable_file(_verify_token(file_id, variant, token), file_id)
    path = get_variant_path(file.storage_key, variant)
    if variant == Variant.ORIGINAL:
        response = send_file(path, mimetype=file.mime, download_name=file.name)
    elif file.preview_state == PreviewState.READY and path.exists():
        response = send_file(path, mimetype=JPEG_MIME, download_name=f"{file.name}.jpg")
    else:
        raise NotFoundError(f"file_id={file_id} has no variant={variant}")
    # With send_file's `no-cache`, iOS keeps a copy in its HTTP cache after sign-out.
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def _verify_token(file_id: UUID, variant: Variant, token: str) -> User:
    is_thumbnail = variant == Variant.THUMBNAIL
    max_age = THUMBNAIL_URL_LIFETIME_SECONDS if is_thumbnail else FILE_URL_LIFETIME_SECONDS
    with suppress(BadData):
        session_id = UUID(_create_serializer(file_id, variant).loads(token, max_age=max_age))
        if user := find_session_user(session_id):
            return user
    # Not 401, which would sign the user out.
    raise ForbiddenError(ErrorCode.FILE_URL_EXPIRED, "token is invalid, expired or revoked")


def _create_serializer(file_id: UUID | str, variant: Variant) -> URLSafeTimedSerializer:
    """A thumbnail token is valid for every file, so that a list needs only one."""
    salt = f"files:{variant}" if variant == Variant.THUMBNAIL else f"files:{variant}:{file_id}"
    return URLSafeTimedSerializer(get_settings().secret_key.get_secret_value(), salt=salt)
