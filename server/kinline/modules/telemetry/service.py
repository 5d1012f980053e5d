"""Records telemetry. Only a message that affects an alert needs the phone's lock."""

from functools import partial

from kinline.clock import get_current_time
from kinline.db import run_after_commit
from kinline.errors import ForbiddenError
from kinline.modules.accounts.sessions import publish_to_sessions
from kinline.modules.alerts.models import AlertKind
from kinline.modules.alerts.service import resolve_alert_kind
from kinline.modules.geofences.rules import find_nearest_geofence
from kinline.modules.geofences.tracking import update_geofence_alert
from kinline.modules.monitoring.tasks import check_low_battery
from kinline.modules.phones.events import publish_to_caregivers
from kinline.modules.phones.models import is_online
from kinline.modules.telemetry.rules import (
    PhoneState,
    TelemetryResult,
    apply_telemetry,
    is_battery_low,
)
from kinline.modules.telemetry.schemas import TelemetryEvent, TelemetryRequest
from kinline.modules.telemetry.snapshots import (
    PhoneSnapshot,
    lock_snapshot,
    try_store_state,
)


def record_telemetry(snapshot: PhoneSnapshot, body: TelemetryRequest) -> None:
    if body.phone_id not in (None, snapshot.phone_id):
        raise ForbiddenError(f"phoneId does not belong to the token: phoneId={body.phone_id}")
    result = _evaluate_message(snapshot, body)
    if not _may_affect_alerts(snapshot, result):
        auth_session_ids = try_store_state(snapshot, result.state)
        if auth_session_ids is not None:
            publish_to_sessions(auth_session_ids, _build_event(snapshot, result.state))
            return
    record_telemetry_under_lock(snapshot.device_token, body)


def record_telemetry_under_lock(device_token: str, body: TelemetryRequest) -> None:
    phone, snapshot = lock_snapshot(device_token)
    result = _evaluate_message(snapshot, body)
    for name, value in vars(result.state).items():
        setattr(phone, name, value)

    update_geofence_alert(phone, snapshot.state.geofence_state, has_moved=True)
    # Re-arming depends on this very reading, which the next may replace before a task runs.
    if result.rearms_low_battery:
        resolve_alert_kind(phone, AlertKind.LOW_BATTERY)
    elif is_battery_low(result.state, snapshot.threshold_pct):
        run_after_commit(partial(check_low_battery.delay, phone.id))
    publish_to_caregivers(phone.id, _build_event(snapshot, result.state))


def _evaluate_message(snapshot: PhoneSnapshot, body: TelemetryRequest) -> TelemetryResult:
    return apply_telemetry(
        snapshot.state,
        body,
        areas=snapshot.areas,
        threshold_pct=snapshot.threshold_pct,
        now=get_current_time(),
    )


def _may_affect_alerts(snapshot: PhoneSnapshot, result: TelemetryResult) -> bool:
    previous, current = snapshot.state, result.state
    if not is_online(previous.last_seen_at) or current.geofence_state != previous.geofence_state:
        return True
    if snapshot.has_low_battery_alert:
        return result.rearms_low_battery
    # A task may be raising the alert for the previous reading at this moment.
    return any(is_battery_low(state, snapshot.threshold_pct) for state in (previous, current))


def _build_event(snapshot: PhoneSnapshot, state: PhoneState) -> TelemetryEvent:
    return TelemetryEvent.from_row(
        state,
        phone_id=snapshot.phone_id,
        nearest_geofence=find_nearest_geofence(state.fix, snapshot.areas, state.geofence_state),
    )
