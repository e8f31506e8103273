"""Authentication and paging, which all contract routes share."""

from collections.abc import Sequence
from http import HTTPStatus

from flask import abort, request
from pydantic import NonNegativeInt, PositiveInt

from dev.mock_platform.config import get_mock_settings
from dev.mock_platform.store import JsonObject
from outgate.carrier_platform.records import Record

CONTRACT_PREFIX = "/v1"


class PageQuery(Record):
    cursor: NonNegativeInt = 0
    limit: PositiveInt = 100


def require_api_key() -> None:
    expected = f"Bearer {get_mock_settings().platform_api_key}"
    is_contract_route = request.path.startswith(f"{CONTRACT_PREFIX}/")
    if is_contract_route and request.headers.get("Authorization") != expected:
        abort(HTTPStatus.UNAUTHORIZED, "The bearer token is not PLATFORM_API_KEY")


def build_page(records: Sequence[JsonObject]) -> JsonObject:
    """Return the requested page. Records keep their insertion order, so the cursor is an index."""
    query = PageQuery.model_validate(request.args.to_dict())
    end_index = query.cursor + query.limit
    return {
        "items": records[query.cursor : end_index],
        "nextCursor": str(end_index) if end_index < len(records) else None,
    }
