"""Periodic work of every API process, which needs neither the broker nor a worker."""

from functools import partial

from flask import Flask

from kinline.modules.alerts.tasks import escalate_emergency_alerts
from kinline.modules.monitoring.uptime import record_api_uptime
from kinline.modules.notifications.dispatcher import send_due_deliveries
from kinline.modules.notifications.models import Channel
from kinline.threads import start_periodic_thread


def start_api_loops(app: Flask) -> None:
    start_periodic_thread(app, record_api_uptime, interval_seconds=30)
    # The worker escalates and retries emergencies too; row locks let one of the two act.
    start_periodic_thread(app, escalate_emergency_alerts, interval_seconds=15)
    for channel in Channel:
        send_urgent = partial(send_due_deliveries, channel, urgent_only=True)
        start_periodic_thread(app, send_urgent, interval_seconds=5)
