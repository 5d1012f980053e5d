from datetime import timedelta

from sqlalchemy import select

from kinline.clock import get_current_time
from kinline.db import commit_transaction, db
from kinline.jobs import schedule_task
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.reminders.models import Reminder
from kinline.modules.reminders.occurrences import check_occurrences, publish_reminders_change

REPORT_TIMEOUT = timedelta(minutes=30)
BATCH_SIZE = 200


@schedule_task(timedelta(minutes=1))
def check_reminder_occurrences() -> None:
    cutoff = get_current_time() - REPORT_TIMEOUT
    statement = (
        select(Reminder, ManagedPhone)
        .join(ManagedPhone)
        .where(Reminder.unchecked_occurrence_at <= cutoff)
        .limit(BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while rows := db.session.execute(statement).all():
        for reminder, phone in rows:
            check_occurrences(reminder, phone, cutoff)
        publish_reminders_change(*{phone.id for _, phone in rows})
        commit_transaction()
