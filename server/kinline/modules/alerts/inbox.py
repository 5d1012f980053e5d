"""What a caregiver does with alerts: list, read, acknowledge and resolve."""

from uuid import UUID

from sqlalchemy import Select, func, select, true, update
from sqlalchemy.orm import joinedload

from kinline.clock import MAX_CLOCK_SKEW, get_current_time
from kinline.db import db
from kinline.errors import InvalidInputError, NotFoundError
from kinline.modules.accounts.models import Account
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert, AlertKind
from kinline.modules.alerts.schemas import AlertListResponse, AlertsQuery
from kinline.modules.alerts.service import publish_alert, resolve_alert, serialize_alert
from kinline.modules.phones.authorization import NOT_FOUND_MESSAGE, authorize_phone
from kinline.modules.phones.models import CAREGIVER_ROLES, IS_ACTIVE_CAREGIVER, Membership
from kinline.modules.phones.service import lock_account_phones
from kinline.pagination import fetch_page, limit_to_page


def list_alerts(account: Account, query: AlertsQuery) -> AlertListResponse:
    # One page per phone is read from the index and merged, so old alerts are never scanned.
    phone_ids = (
        _select_caregiver_memberships(account).with_only_columns(Membership.phone_id).subquery()
    )
    phone_alert_ids = select(Alert.id).where(Alert.phone_id == phone_ids.c.phone_id)
    if query.resolved is not None:
        phone_alert_ids = phone_alert_ids.where(~IS_UNRESOLVED if query.resolved else IS_UNRESOLVED)
    phone_page = (
        limit_to_page(phone_alert_ids, Alert.created_at, Alert.id, query.cursor)
        .correlate(phone_ids)
        .lateral()
    )
    statement = (
        select(Alert)
        .select_from(phone_ids)
        .join(phone_page, true())
        .join(Alert, Alert.id == phone_page.c.id)
        .options(joinedload(Alert.phone), joinedload(Alert.acknowledged_by_account))
    )
    page = fetch_page(statement, Alert.created_at, Alert.id, query.cursor)
    return AlertListResponse(
        items=[serialize_alert(alert) for alert in page.rows], next_cursor=page.next_cursor
    )


def get_authorized_alert(account: Account, alert_id: UUID) -> Alert:
    phone_id = db.session.scalar(select(Alert.phone_id).where(Alert.id == alert_id))
    if phone_id is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    authorize_phone(account, phone_id, CAREGIVER_ROLES, lock=True)
    return db.session.get_one(Alert, alert_id, with_for_update={"key_share": True})


def mark_alert_read(account: Account, alert: Alert) -> None:
    if account.id not in alert.read_by:
        alert.read_by = [*alert.read_by, account.id]


def mark_all_alerts_read(account: Account) -> None:
    # Without these locks, the update can deadlock a device request that resolves two alerts.
    lock_account_phones(account)
    for membership in db.session.scalars(_select_caregiver_memberships(account)).all():
        statement = (
            update(Alert)
            .where(Alert.phone_id == membership.phone_id, ~Alert.read_by.contains([account.id]))
            .values(read_by=func.array_append(Alert.read_by, account.id))
            .execution_options(synchronize_session=False)
        )
        if membership.alerts_read_at:
            # The host that raised an alert since then may have a slower clock.
            statement = statement.where(
                Alert.created_at >= membership.alerts_read_at - MAX_CLOCK_SKEW
            )
        db.session.execute(statement)
        membership.alerts_read_at = get_current_time()


def acknowledge_alert(account: Account, alert: Alert) -> None:
    """The first caregiver to acknowledge stays recorded."""
    mark_alert_read(account, alert)
    if alert.acknowledged_at is None:
        alert.acknowledged_by_account = account
        alert.acknowledged_at = get_current_time()
        db.session.flush()
        publish_alert(alert)


def resolve_emergency_alert(account: Account, alert: Alert) -> None:
    if alert.kind != AlertKind.EMERGENCY:
        raise InvalidInputError(f"an alert of kind={alert.kind} resolves when its cause ends")
    mark_alert_read(account, alert)
    if alert.resolved_at is None:
        resolve_alert(alert)


def _select_caregiver_memberships(account: Account) -> Select[Membership]:
    return select(Membership).where(Membership.account_id == account.id, IS_ACTIVE_CAREGIVER)
