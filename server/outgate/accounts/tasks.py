from datetime import timedelta

from outgate.accounts import sessions
from outgate.jobs.decorators import register_periodic_task


@register_periodic_task("accounts.delete_ended_sessions", timedelta(hours=1))
def delete_ended_sessions() -> None:
    sessions.delete_ended_sessions()
