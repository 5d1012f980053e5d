from datetime import timedelta

from sqlalchemy import select

from kinline.db import db
from kinline.jobs import celery_app, schedule_task
from kinline.modules.notifications.dispatcher import (
    IS_DUE,
    MAX_SENDERS_PER_CHANNEL,
    send_due_deliveries,
)
from kinline.modules.notifications.models import Channel, Delivery


@celery_app.task
def send_deliveries(channel: str) -> None:
    send_due_deliveries(Channel(channel))


@schedule_task(timedelta(seconds=5))
def queue_due_deliveries() -> None:
    """Start senders for retries, and for rows whose task was lost with the broker or a worker."""
    for channel in Channel:
        due_ids = db.session.scalars(
            select(Delivery.id)
            .where(Delivery.channel == channel, IS_DUE)
            .limit(MAX_SENDERS_PER_CHANNEL)
        ).all()
        for _ in due_ids:
            send_deliveries.delay(channel.value)
