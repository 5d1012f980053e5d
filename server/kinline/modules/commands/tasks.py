from datetime import timedelta

from kinline.jobs import schedule_task
from kinline.modules.commands import lifecycle


@schedule_task(timedelta(seconds=15))
def fail_timed_out_commands() -> None:
    lifecycle.fail_timed_out_commands()
