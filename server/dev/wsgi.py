from dev.app import create_dev_app
from kinline.modules.monitoring.uptime import start_uptime_reporter

app = create_dev_app()
start_uptime_reporter(app)
