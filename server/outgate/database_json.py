"""Lets PostgreSQL serialize a long list, which would otherwise pause the process's sockets."""

from collections.abc import Sequence
from typing import Any

from flask import Response, json
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Subquery, func, select

UTC_TIME_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def build_row_json(rows: Subquery) -> ColumnElement[Any]:
    """Build one row's JSON as an OutputSchema writes it: camelCase keys and times that end in Z."""
    fields = [_format_value(column).label(to_camel(name)) for name, column in rows.c.items()]
    record = select(*fields).correlate(rows).subquery()
    return select(func.to_json(record.table_valued())).scalar_subquery()


def build_page_response(json_items: Sequence[str], limit: int) -> Response:
    """An item beyond `limit` shows that another page follows. The cursor is an item's `id`."""
    next_cursor = json.loads(json_items[limit - 1])["id"] if len(json_items) > limit else None
    body = f'{{"items":[{",".join(json_items[:limit])}],"nextCursor":{json.dumps(next_cursor)}}}'
    return Response(body, mimetype="application/json")


def _format_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    # Every connection's time zone is UTC.
    return func.to_char(column, UTC_TIME_FORMAT) if isinstance(column.type, DateTime) else column
