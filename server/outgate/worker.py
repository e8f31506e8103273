"""Entry point of the Celery worker and scheduler: `celery --app outgate.worker`."""

from celery.signals import setup_logging

from outgate.app import create_app
from outgate.config import Settings, load_settings
from outgate.extensions import celery
from outgate.logs import configure_logging

__all__ = ["celery"]

settings = load_settings(Settings)
create_app(settings)


@setup_logging.connect
def replace_celery_logging(**_arguments: object) -> None:
    configure_logging(settings.log_level)
