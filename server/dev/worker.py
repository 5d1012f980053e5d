from dev.app import create_dev_app
from dev.config import get_data_directory, load_dev_config
from kinline.jobs import celery_app

flask_app = create_dev_app()
celery_app.conf.beat_schedule_filename = str(
    get_data_directory(load_dev_config().database_url) / "beat-schedule"
)
