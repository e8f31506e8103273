"""Finds and counts the documents that match each rank's tsquery and that a reader can read."""

from pydantic_core import to_json

from outgate.extensions import db
from outgate.search.lexemes import PERIOD_PLACEHOLDER
from outgate.search.models import SearchType
from outgate.search.ranking import Hit, Rank
from outgate.search.scope import LATEST_TIME, Scope
from outgate.search.statements import select_hits, select_match_count

START_CURSOR = Hit(Rank.IDENTIFIER, LATEST_TIME, "")


def find_hits(
    scope: Scope,
    search_type: SearchType,
    tsqueries: dict[Rank, str],
    limit: int,
    cursor: Hit = START_CURSOR,
) -> list[Hit]:
    """Return the first `limit` readable hits after `cursor`, in result order."""
    ranks = _list_rank_rows(scope, tsqueries, cursor)
    if not ranks:
        return []
    statement = select_hits(search_type, has_customers=bool(scope.customer_ids))
    parameters = _build_parameters(scope, ranks, limit)
    return [Hit(*row) for row in db.session.connection().execute(statement, parameters).all()]


def count_matches(scope: Scope, search_type: SearchType, tsquery: str, limit: int) -> int:
    """Count readable matches up to `limit`."""
    ranks = _list_rank_rows(scope, {Rank.WORD: tsquery}, START_CURSOR)
    statement = select_match_count(search_type, has_customers=bool(scope.customer_ids))
    return db.session.connection().scalars(statement, _build_parameters(scope, ranks, limit)).one()


def _build_parameters(scope: Scope, ranks: list[object], limit: int) -> dict[str, object]:
    return {
        "ranks": to_json(ranks).decode(),
        "placeholder": PERIOD_PLACEHOLDER,
        "org_id": scope.reader.org_id,
        "reader_id": scope.reader.id,
        "customer_ids": scope.customer_ids,
        "start_time": scope.start_time,
        "limit": limit,
    }


def _list_rank_rows(scope: Scope, tsqueries: dict[Rank, str], cursor: Hit) -> list[object]:
    """Describe each rank from the cursor on. A rank omits the matches of the one before it."""
    rows: list[object] = []
    better_tsquery = ""
    for rank, tsquery in sorted(tsqueries.items()):
        if rank >= cursor.rank and tsquery != better_tsquery:
            omitted = [f"!({better_tsquery})"] if better_tsquery else []
            template = " & ".join([tsquery, *omitted, *scope.tag_tsqueries])
            end = (scope.end_time, "")
            if rank == cursor.rank:
                end = min(end, (cursor.occurred_at, cursor.source_id))
            rows.append({"rank": rank, "template": template, "end_time": end[0], "end_id": end[1]})
        better_tsquery = tsquery
    return rows
