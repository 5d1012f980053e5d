"""Production entry of the worker and of beat: `celery --app kinline.worker:celery_app`."""

from kinline.jobs import celery_app
from kinline.production import create_production_app

__all__ = ["celery_app"]

flask_app = create_production_app()
