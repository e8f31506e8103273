from datetime import timedelta

from outgate.jobs.decorators import register_periodic_task
from outgate.voice import service


@register_periodic_task("voice.fail_timed_out_sessions", timedelta(seconds=3))
def fail_timed_out_sessions() -> None:
    service.fail_timed_out_sessions()
