from sqlalchemy import func, select

from outgate.extensions import db
from outgate.loads.models import Load
from outgate.operators.catalog import LoadFilter, ToolArguments, ToolName
from outgate.operators.formatting import format_count, format_date, join_phrases
from outgate.operators.schemas import ActionCardSchema, ActionRowSchema
from outgate.operators.tools.cards import build_table
from outgate.operators.tools.command import load_text
from outgate.operators.tools.command.load_filters import FILTER_PHRASES, build_load_condition
from outgate.operators.tools.context import ToolContext
from outgate.operators.tools.result import ToolResult, build_call

ROW_TITLES = {
    LoadFilter.MOVING: "Moving",
    LoadFilter.STUCK: "Stuck",
    LoadFilter.AT_RISK: "At risk",
    LoadFilter.NEEDS_ME: "Needs me",
    LoadFilter.LAST_FREE_DAY_TODAY: "Last free day today",
    LoadFilter.LAST_FREE_DAY_TOMORROW: "Last free day tomorrow",
}
ATTENTION_FILTERS = [LoadFilter.STUCK, LoadFilter.AT_RISK, LoadFilter.NEEDS_ME]


def get_daily_summary(context: ToolContext, _arguments: ToolArguments) -> ToolResult:
    columns = [func.count().filter(build_load_condition(context, item)) for item in ROW_TITLES]
    row = db.session.execute(select(*columns).where(Load.org_id == context.org_id)).one()
    counts: dict[LoadFilter, int] = dict(zip(ROW_TITLES, row, strict=True))

    phrases = [f"{format_count(counts[LoadFilter.MOVING], 'load')} moving"]
    phrases += [f"{counts[item]} {FILTER_PHRASES[item]}" for item in ATTENTION_FILTERS]
    body = f"{join_phrases(phrases)}."
    if expiring_count := counts[LoadFilter.LAST_FREE_DAY_TODAY]:
        body += f" Today is the last free day for {format_count(expiring_count, 'load')}."
    rows = [ActionRowSchema(cells=[ROW_TITLES[item], str(count)]) for item, count in counts.items()]
    return ToolResult(
        body=load_text.add_stale_data_notice(context, body),
        summary=f"Gave the daily summary for {format_date(context.today)}",
        card=ActionCardSchema(
            title=f"Summary for {format_date(context.today)}",
            steps=[load_text.build_data_age_step(context)],
            table=build_table(["Loads", "Count"], rows),
        ),
        next_calls=[build_call(ToolName.LIST_LOADS, filter=LoadFilter.NEEDS_ATTENTION.value)],
    )
