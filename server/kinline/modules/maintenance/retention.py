"""Deletes history that is past its retention period."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, inspect, select, tuple_

from kinline.clock import get_current_time
from kinline.db import Base, commit_transaction, db
from kinline.jobs import schedule_task
from kinline.modules.alerts.models import Alert
from kinline.modules.audit.models import AuditEvent
from kinline.modules.calls.models import CallRecord
from kinline.modules.commands.models import UNACKNOWLEDGED_STATUSES, Command
from kinline.modules.notifications.models import Delivery, DeliveryStatus

SWEEP_INTERVAL = timedelta(hours=6)
FINISHED_WORK_RETENTION = timedelta(days=90)
HISTORY_RETENTION = timedelta(days=730)
BATCH_SIZE = 5000


@schedule_task(SWEEP_INTERVAL)
def delete_old_commands() -> None:
    _delete_in_batches(
        Command,
        Command.created_at < get_current_time() - FINISHED_WORK_RETENTION,
        Command.status.not_in(UNACKNOWLEDGED_STATUSES),
    )


@schedule_task(SWEEP_INTERVAL)
def delete_old_deliveries() -> None:
    _delete_in_batches(
        Delivery,
        Delivery.created_at < get_current_time() - FINISHED_WORK_RETENTION,
        Delivery.status != DeliveryStatus.PENDING,
    )


@schedule_task(SWEEP_INTERVAL)
def delete_old_alerts() -> None:
    cutoff = get_current_time() - HISTORY_RETENTION
    _delete_in_batches(Alert, Alert.created_at < cutoff, Alert.resolved_at < cutoff)


@schedule_task(SWEEP_INTERVAL)
def delete_old_audit_events() -> None:
    cutoff = get_current_time() - HISTORY_RETENTION
    _delete_in_batches(AuditEvent, AuditEvent.created_at < cutoff)


@schedule_task(SWEEP_INTERVAL)
def delete_old_call_records() -> None:
    cutoff = get_current_time() - HISTORY_RETENTION
    _delete_in_batches(CallRecord, CallRecord.started_at < cutoff)


def _delete_in_batches(model: type[Base], *conditions: ColumnElement[bool]) -> None:
    """Delete the matching rows of `model`, in one transaction for each `BATCH_SIZE` rows."""
    key_columns = inspect(model).primary_key
    batch_keys = select(*key_columns).where(*conditions).limit(BATCH_SIZE)
    statement = delete(model).where(tuple_(*key_columns).in_(batch_keys))
    while db.session.connection().execute(statement).rowcount:
        commit_transaction()
