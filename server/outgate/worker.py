"""Entry point of the Celery worker and scheduler: `celery --app outgate.worker`."""

from outgate.app import create_app
from outgate.extensions import celery

__all__ = ["celery"]

create_app()
