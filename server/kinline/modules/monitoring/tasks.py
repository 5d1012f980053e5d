from datetime import timedelta
from uuid import UUID

from kinline.jobs import celery_app, schedule_task
from kinline.modules.monitoring import checks


@celery_app.task
def check_low_battery(phone_id: UUID) -> None:
    checks.raise_low_battery_alerts(phone_id)


@schedule_task(timedelta(seconds=30))
def check_all_batteries() -> None:
    """Covers checks that were lost with the broker, and raised thresholds."""
    checks.raise_low_battery_alerts()


@schedule_task(timedelta(seconds=30))
def check_offline_phones() -> None:
    checks.raise_offline_alerts()


@schedule_task(timedelta(minutes=10))
def check_call_inactivity() -> None:
    checks.raise_no_calls_alerts()
    checks.resolve_no_calls_alerts()
