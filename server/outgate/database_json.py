"""Lets PostgreSQL serialize a long list, which would otherwise pause the process's sockets."""

from collections.abc import Sequence
from typing import Any

from flask import Response, json
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Select, Subquery, Text, func, select

UTC_TIME_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def select_row_json(statement: Select[*tuple[Any, ...]]) -> Select[str]:
    """PostgreSQL keeps a subquery's order when the outer query only projects its rows."""
    rows = statement.subquery()
    return select(build_row_json(rows).cast(Text)).select_from(rows)


def build_row_json(rows: Subquery) -> ColumnElement[Any]:
    """Build one row's JSON as an OutputSchema writes it: camelCase keys and times that end in Z."""
    fields = [_format_value(column).label(to_camel(name)) for name, column in rows.c.items()]
    record = select(*fields).correlate(rows).subquery()
    return select(func.to_json(record.table_valued())).scalar_subquery()


def build_page_response(json_items: Sequence[str], limit: int, **fields: object) -> Response:
    """An item beyond `limit` shows that another page follows. The cursor is an item's `id`."""
    has_more = len(json_items) > limit
    fields["next_cursor"] = json.loads(json_items[limit - 1])["id"] if has_more else None
    members = [f'"items":[{",".join(json_items[:limit])}]']
    members += [f'"{to_camel(name)}":{json.dumps(value)}' for name, value in fields.items()]
    return Response(f"{{{','.join(members)}}}", mimetype="application/json")


def _format_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    if not isinstance(column.type, DateTime):
        return column
    # Every connection's time zone is UTC.
    return func.replace(func.to_char(column, UTC_TIME_FORMAT), ".000000", "")
