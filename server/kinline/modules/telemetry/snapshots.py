"""Reads all that a telemetry message needs in one statement, and writes its result in another."""

from collections.abc import Sequence
from dataclasses import dataclass, fields
from typing import Any
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, literal_column, select, update

from kinline.db import db
from kinline.engines import try_autocommit
from kinline.modules.accounts.models import AuthSession
from kinline.modules.alerts.models import AlertKind, build_unresolved_alert_condition
from kinline.modules.devices.auth import IS_DEVICE_PHONE, authenticate_device, require_phone
from kinline.modules.devices.service import hash_device_token
from kinline.modules.geofences.models import Geofence
from kinline.modules.geofences.rules import GeofenceArea
from kinline.modules.geofences.tracking import AREA_COLUMNS
from kinline.modules.phones.events import IS_CAREGIVER_SESSION
from kinline.modules.phones.models import ManagedPhone, Membership, build_lockable_condition
from kinline.modules.settings.models import PhoneSettings
from kinline.modules.telemetry.rules import PhoneState

STATE_NAMES = [field.name for field in fields(PhoneState)]
# PostgreSQL changes `xmin` at each update of the row, which every caregiver's write makes.
ROW_VERSION = cast(literal_column("phones.xmin"), Text)

_SELECT_AREAS = select(func.json_agg(func.json_build_array(*AREA_COLUMNS))).where(
    Geofence.phone_id == ManagedPhone.id
)
SELECT_SNAPSHOT = (
    select(
        ManagedPhone.id,
        ROW_VERSION,
        PhoneSettings.low_battery_pct,
        build_unresolved_alert_condition(AlertKind.LOW_BATTERY),
        _SELECT_AREAS.scalar_subquery(),
        *(getattr(ManagedPhone, name) for name in STATE_NAMES),
    )
    .join(PhoneSettings)
    .where(IS_DEVICE_PHONE)
)

_IS_UNCHANGED_PHONE = build_lockable_condition(
    ManagedPhone.id == bindparam("phone_id"), bindparam("row_version") == ROW_VERSION
)
_SELECT_RECIPIENTS = select(AuthSession.id).where(
    Membership.phone_id == bindparam("phone_id"), IS_CAREGIVER_SESSION
)
UPDATE_UNCHANGED_PHONE = (
    update(ManagedPhone)
    .where(_IS_UNCHANGED_PHONE)
    .returning(func.array(_SELECT_RECIPIENTS.scalar_subquery()))
)


@dataclass(frozen=True, repr=False)
class PhoneSnapshot:
    device_token: str
    phone_id: UUID
    row_version: str
    threshold_pct: int
    has_low_battery_alert: bool
    areas: list[GeofenceArea]
    state: PhoneState


def load_snapshot(device_token: str) -> PhoneSnapshot:
    """Authenticate a paired device without locking its phone."""
    row = try_autocommit(SELECT_SNAPSHOT, {"token_hash": hash_device_token(device_token)})
    # The full authentication tells an unknown token from an unpaired device.
    return _parse_snapshot(device_token, row) if row else lock_snapshot(device_token)[1]


def lock_snapshot(device_token: str) -> tuple[ManagedPhone, PhoneSnapshot]:
    phone = require_phone(authenticate_device(device_token))
    row = db.session.execute(SELECT_SNAPSHOT, {"token_hash": hash_device_token(device_token)}).one()
    return phone, _parse_snapshot(device_token, row)


def try_store_state(snapshot: PhoneSnapshot, state: PhoneState) -> list[UUID] | None:
    """Commit `state`, and return the ids of the sign-ins that may see it at that moment.

    Return None if another transaction has updated the phone since `snapshot`, or holds its lock.
    """
    parameters = {"phone_id": snapshot.phone_id, "row_version": snapshot.row_version}
    row = try_autocommit(UPDATE_UNCHANGED_PHONE, parameters | vars(state))
    return list(row[0]) if row else None


def _parse_snapshot(device_token: str, row: Sequence[Any]) -> PhoneSnapshot:
    phone_id, row_version, threshold_pct, has_low_battery_alert, area_rows, *state_values = row
    return PhoneSnapshot(
        device_token=device_token,
        phone_id=phone_id,
        row_version=row_version,
        threshold_pct=threshold_pct,
        has_low_battery_alert=has_low_battery_alert,
        areas=[GeofenceArea(*values) for values in area_rows or []],
        state=PhoneState(*state_values),
    )
