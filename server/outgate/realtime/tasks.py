from datetime import timedelta

from outgate.jobs.decorators import register_periodic_task
from outgate.realtime import presence


@register_periodic_task("realtime.delete_expired_leases", timedelta(hours=1))
def delete_expired_leases() -> None:
    presence.delete_expired_leases()
