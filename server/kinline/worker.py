"""Production entry of the worker and of beat: `celery --app kinline.worker:celery_app`."""

from celery.signals import setup_logging

from kinline.jobs import celery_app
from kinline.production import create_production_app

__all__ = ["celery_app"]

flask_app = create_production_app()


@setup_logging.connect
def keep_logging_config(**_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""
