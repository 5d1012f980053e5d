"""Production entry of the API: `gunicorn kinline.wsgi:app`."""

from kinline.modules.monitoring.uptime import start_uptime_reporter
from kinline.production import create_production_app

app = create_production_app()
start_uptime_reporter(app)
