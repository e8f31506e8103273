"""Resolves a query's filters to a Scope. Values of one filter are alternatives."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select

from outgate.accounts.models import Org
from outgate.conversations.access import Identity, Reader
from outgate.conversations.models import Conversation, LinkType
from outgate.database import get_utc_now
from outgate.errors import ErrorCode, InvalidRequestError
from outgate.extensions import db
from outgate.files.models import FileKind
from outgate.loads.models import Load, LoadStatus
from outgate.operators.models import ActionResult
from outgate.search import lexemes, names, people
from outgate.search.dates import parse_date
from outgate.search.folding import compact_text
from outgate.search.lexemes import Tag, build_tag, format_any_lexeme
from outgate.search.parser import Filter, FilterName
from outgate.search.scope import Scope

MAX_CUSTOMER_TAG_COUNT = 100
NAME_LOOKUPS: dict[FilterName, tuple[Tag, Callable[[Reader, str], Sequence[object]]]] = {
    FilterName.FROM: (Tag.AUTHOR, people.find_person_ids),
    FilterName.IN: (Tag.CONVERSATION, names.find_conversation_ids),
    FilterName.LOAD: (Tag.LOAD, names.find_load_ids),
}
# The spellings that select each tag, without spaces or punctuation. A prefix of one is enough.
SPELLINGS_BY_TAG = {
    FilterName.KIND: {
        build_tag(Tag.KIND, FileKind.POD): ["pods", "proofofdelivery"],
        build_tag(Tag.KIND, FileKind.BOL): ["bols", "bl", "billoflading"],
        build_tag(Tag.KIND, FileKind.RATE_CON): ["ratecons", "rc", "rateconfirmations"],
        build_tag(Tag.KIND, FileKind.INVOICE): ["invoices"],
        build_tag(Tag.KIND, FileKind.OTHER): ["other"],
    },
    FilterName.STATUS: {
        build_tag(Tag.STATUS, LoadStatus.MOVING): ["moving"],
        build_tag(Tag.STATUS, LoadStatus.STUCK): ["stuck"],
        build_tag(Tag.STATUS, LoadStatus.DELIVERED): ["delivered"],
        build_tag(Tag.STATUS, LoadStatus.CANCELLED): ["cancelled", "canceled"],
        lexemes.AT_RISK_TAG: ["atrisk", "risk"],
        build_tag(Tag.STATUS, ActionResult.DONE): ["done"],
        build_tag(Tag.STATUS, ActionResult.FAILED): ["failed"],
        build_tag(Tag.STATUS, ActionResult.NEEDS_APPROVAL): ["needsapproval", "pending"],
    },
    FilterName.HAS: {lexemes.HAS_FILE_TAG: ["files", "attachments"]},
    FilterName.IS: {lexemes.IS_THREAD_TAG: ["threads"]},
}


def build_scope(reader: Reader, filters: list[Filter]) -> Scope:
    """Raise InvalidRequestError for the first filter whose value matches nothing readable."""
    scope = Scope(Identity(reader.id, reader.org_id))
    tag_groups: dict[tuple[FilterName, bool], list[str]] = defaultdict(list)
    date_filters = []
    for item in dict.fromkeys(filters):
        if item.name in NAME_LOOKUPS or item.name in SPELLINGS_BY_TAG:
            tag_groups[item.name, item.is_negated] += _find_tags(scope.reader, item)
        elif item.is_negated:
            raise _build_filter_error(item)
        elif item.name == FilterName.CUSTOMER:
            _add_customers(scope, item)
        else:
            date_filters.append(item)
    if date_filters:
        _narrow_time_range(scope, date_filters)
    if scope.customer_ids and (customer_tags := _list_customer_tags(scope)):
        tag_groups[FilterName.CUSTOMER, False] = customer_tags
    for (_, is_negated), tags in tag_groups.items():
        tsquery = format_any_lexeme(reader.org_id, tags)
        scope.tag_tsqueries.append(f"!{tsquery}" if is_negated else tsquery)
    return scope


def _find_tags(reader: Reader, item: Filter) -> list[str]:
    if item.name in NAME_LOOKUPS:
        tag_name, find_ids = NAME_LOOKUPS[item.name]
        tags = [build_tag(tag_name, record_id) for record_id in find_ids(reader, item.value)]
    else:
        prefix = compact_text(item.value)
        tags = [
            tag
            for tag, spellings in SPELLINGS_BY_TAG[item.name].items()
            if prefix and any(spelling.startswith(prefix) for spelling in spellings)
        ]
    if not tags:
        raise _build_filter_error(item)
    return tags


def _add_customers(scope: Scope, item: Filter) -> None:
    customer_ids = names.find_customer_ids(scope.reader, item.value)
    if not customer_ids:
        raise _build_filter_error(item)
    scope.customer_ids += customer_ids


def _list_customer_tags(scope: Scope) -> list[str]:
    """List tags that spare a scan for a small customer's records. A large one needs none."""
    org_id = scope.reader.org_id
    loads = select(Load.id).where(Load.org_id == org_id, Load.customer_id.in_(scope.customer_ids))
    load_ids = db.session.scalars(loads.limit(MAX_CUSTOMER_TAG_COUNT + 1)).all()
    if len(load_ids) > MAX_CUSTOMER_TAG_COUNT:
        return []
    channels = select(Conversation.id).where(
        Conversation.org_id == org_id,
        Conversation.link_type == LinkType.CUSTOMER,
        Conversation.link_id.in_(scope.customer_ids),
    )
    tags = [build_tag(Tag.LOAD, load_id) for load_id in load_ids]
    tags += [build_tag(Tag.CONVERSATION, item) for item in db.session.scalars(channels)]
    return tags or [lexemes.NO_DOCUMENT_TAG]


def _narrow_time_range(scope: Scope, date_filters: list[Filter]) -> None:
    """`before:` and `after:` exclude the day that they name."""
    zone = ZoneInfo(db.session.get_one(Org, scope.reader.org_id).time_zone)
    today = get_utc_now().astimezone(zone).date()
    after_filters = [item for item in date_filters if item.name == FilterName.AFTER]
    range_start = _parse_day(after_filters[0], today) if after_filters else date.min
    for item in date_filters:
        day = _parse_day(item, today, range_start if item.name == FilterName.BEFORE else date.min)
        day_start = datetime.combine(day, time.min, zone)
        day_end = day_start + timedelta(days=1)
        start_time, end_time = {
            FilterName.BEFORE: (scope.start_time, day_start),
            FilterName.AFTER: (day_end, scope.end_time),
            FilterName.ON: (day_start, day_end),
        }[item.name]
        scope.start_time = max(scope.start_time, start_time)
        scope.end_time = min(scope.end_time, end_time)


def _parse_day(item: Filter, today: date, range_start: date = date.min) -> date:
    day = parse_date(item.value, today, range_start)
    if day is None:
        raise _build_filter_error(item)
    return day


def _build_filter_error(item: Filter) -> InvalidRequestError:
    return InvalidRequestError(
        ErrorCode[f"SEARCH_{item.name.upper()}_INVALID"],
        f"The value of the {item.name}: filter is not recognized",
    )
