"""Errors that reach a client as `{error: {code, message}}`."""

from enum import StrEnum, auto
from http import HTTPStatus
from typing import Any

from apiflask import HTTPError
from pydantic import BaseModel


class ErrorCode(StrEnum):
    """The app maps each code to a sentence for the user."""

    INTERNAL_ERROR = auto()
    INVALID_CHARACTER = auto()
    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    REQUEST_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()

    ACCOUNT_INACTIVE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_TOKEN = auto()
    PLATFORM_UNAVAILABLE = auto()
    SSO_ACCOUNT_NOT_FOUND = auto()
    SSO_CANCELLED = auto()
    SSO_EMAIL_UNVERIFIED = auto()
    SSO_FAILED = auto()
    SSO_NOT_CONFIGURED = auto()

    CHANNEL_ARCHIVED = auto()
    CHANNEL_MANAGER_REQUIRED = auto()
    CHANNEL_NAME_TAKEN = auto()
    DM_SIZE_INVALID = auto()
    LOAD_CHANNEL_EXISTS = auto()
    OFFICE_ROLE_REQUIRED = auto()
    UNKNOWN_LINK = auto()
    UNKNOWN_MEMBER = auto()

    AUTHOR_REQUIRED = auto()
    BODY_EMPTY = auto()
    BODY_TOO_LONG = auto()
    MESSAGE_DELETED = auto()
    NESTED_REPLY = auto()

    ASSIGNEE_INVALID = auto()
    EMAIL_NOT_EDITABLE = auto()
    ESCALATION_RECIPIENT_REQUIRED = auto()

    FILE_ALREADY_ATTACHED = auto()
    FILE_EMPTY = auto()
    FILE_EXPIRED = auto()
    FILE_TOO_LARGE = auto()
    FILE_TYPE_UNSUPPORTED = auto()
    FILE_URL_EXPIRED = auto()
    IMAGE_DAMAGED = auto()
    IMAGE_TOO_LARGE = auto()
    STORAGE_FULL = auto()

    ACTION_ALREADY_DECIDED = auto()
    ACTION_NOT_RETRYABLE = auto()
    REQUESTER_REQUIRED = auto()

    SEARCH_AFTER_INVALID = auto()
    SEARCH_BEFORE_INVALID = auto()
    SEARCH_CUSTOMER_INVALID = auto()
    SEARCH_FROM_INVALID = auto()
    SEARCH_HAS_INVALID = auto()
    SEARCH_IN_INVALID = auto()
    SEARCH_IS_INVALID = auto()
    SEARCH_KIND_INVALID = auto()
    SEARCH_LOAD_INVALID = auto()
    SEARCH_ON_INVALID = auto()
    SEARCH_QUERY_TOO_LONG = auto()
    SEARCH_STATUS_INVALID = auto()

    VOICE_BUSY = auto()
    VOICE_UNAVAILABLE = auto()


class ErrorDetailSchema(BaseModel):
    code: ErrorCode
    message: str


class ErrorResponseSchema(BaseModel):
    error: ErrorDetailSchema


class ApiError(Exception):
    status: HTTPStatus

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.detail = ErrorDetailSchema(code=code, message=message)


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """Also raised for a record that the user cannot read, so that its existence stays hidden."""

    status = HTTPStatus.NOT_FOUND

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.NOT_FOUND, message)


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE


ErrorResponse = tuple[dict[str, Any], int]

CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.REQUEST_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


def handle_api_error(error: ApiError) -> ErrorResponse:
    return ErrorResponseSchema(error=error.detail).model_dump(), error.status


def handle_http_error(error: HTTPError) -> tuple[dict[str, Any], int, Any]:
    """Format an error raised by Flask, Werkzeug or request validation."""
    code = CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    message = f"{error.message}: {error.detail}" if error.detail else str(error.message)
    body = ErrorResponseSchema(error=ErrorDetailSchema(code=code, message=message))
    return body.model_dump(), error.status_code, error.headers


def handle_invalid_token(*_token_details: object) -> ErrorResponse:
    message = "The bearer token is missing, invalid, expired or revoked"
    return handle_api_error(UnauthorizedError(ErrorCode.INVALID_TOKEN, message))
