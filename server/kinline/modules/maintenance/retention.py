"""Deletes history that is past its retention period."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import InstrumentedAttribute

from kinline.clock import get_current_time
from kinline.db import commit_transaction, db
from kinline.jobs import schedule_task
from kinline.modules.alerts.models import Alert
from kinline.modules.audit.models import AuditEvent
from kinline.modules.calls.models import CallRecord
from kinline.modules.commands.models import UNACKNOWLEDGED_STATUSES, Command
from kinline.modules.notifications.models import Delivery, DeliveryStatus

SWEEP_INTERVAL = timedelta(hours=6)
FINISHED_WORK_RETENTION = timedelta(days=90)
HISTORY_RETENTION = timedelta(days=730)
PARENT_BATCH_SIZE = 500


@schedule_task(SWEEP_INTERVAL)
def delete_old_commands() -> None:
    _delete_in_batches(
        Command.phone_id,
        Command.created_at < get_current_time() - FINISHED_WORK_RETENTION,
        Command.status.not_in(UNACKNOWLEDGED_STATUSES),
    )


@schedule_task(SWEEP_INTERVAL)
def delete_old_deliveries() -> None:
    _delete_in_batches(
        Delivery.account_id,
        Delivery.created_at < get_current_time() - FINISHED_WORK_RETENTION,
        Delivery.status != DeliveryStatus.PENDING,
    )


@schedule_task(SWEEP_INTERVAL)
def delete_old_alerts() -> None:
    cutoff = get_current_time() - HISTORY_RETENTION
    _delete_in_batches(Alert.phone_id, Alert.created_at < cutoff, Alert.resolved_at < cutoff)


@schedule_task(SWEEP_INTERVAL)
def delete_old_audit_events() -> None:
    cutoff = get_current_time() - HISTORY_RETENTION
    _delete_in_batches(AuditEvent.phone_id, AuditEvent.created_at < cutoff)


@schedule_task(SWEEP_INTERVAL)
def delete_old_call_records() -> None:
    cutoff = get_current_time() - HISTORY_RETENTION
    _delete_in_batches(CallRecord.phone_id, CallRecord.started_at < cutoff)


def _delete_in_batches(
    parent_column: InstrumentedAttribute[UUID], *conditions: ColumnElement[bool]
) -> None:
    """Delete the matching rows, in one transaction for each `PARENT_BATCH_SIZE` parents.

    `parent_column` is the foreign key that leads the table's index by time, so no batch scans
    the table.
    """
    (foreign_key,) = parent_column.foreign_keys
    parent_ids = db.session.scalars(select(foreign_key.column)).all()
    for index in range(0, len(parent_ids), PARENT_BATCH_SIZE):
        is_in_batch = parent_column.in_(parent_ids[index : index + PARENT_BATCH_SIZE])
        db.session.execute(delete(parent_column.table).where(is_in_batch, *conditions))
        commit_transaction()
