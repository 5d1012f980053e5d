from datetime import timedelta

from kinline.jobs import schedule_task
from kinline.modules.health import service


@schedule_task(timedelta(seconds=5))
def record_sweep_heartbeat() -> None:
    service.record_sweep_heartbeat()
