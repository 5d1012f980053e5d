from datetime import datetime
from functools import partial

from kinline.clock import get_current_time
from kinline.db import db, run_after_commit
from kinline.errors import ForbiddenError
from kinline.modules.alerts.models import AlertKind
from kinline.modules.alerts.service import resolve_alert_kind
from kinline.modules.geofences.tracking import find_nearest_geofence, handle_new_fix, load_geofences
from kinline.modules.monitoring.tasks import check_low_battery
from kinline.modules.phones.events import publish_to_caregivers
from kinline.modules.phones.models import ONLINE_TIMEOUT, ManagedPhone
from kinline.modules.settings.models import MAX_LOW_BATTERY_PCT
from kinline.modules.settings.service import get_settings
from kinline.modules.telemetry.rules import REARM_MARGIN_PCT, is_valid_fix, should_rearm_low_battery
from kinline.modules.telemetry.schemas import TelemetryEvent, TelemetryRequest


def record_telemetry(phone: ManagedPhone, body: TelemetryRequest) -> None:
    if body.phone_id not in (None, phone.id):
        raise ForbiddenError(f"phoneId does not belong to the token: phoneId={body.phone_id}")
    # No query here reads the phone's row, and autoflush would update it before each one.
    with db.session.no_autoflush:
        _apply_telemetry(phone, body)


def _apply_telemetry(phone: ManagedPhone, body: TelemetryRequest) -> None:
    """The reading and the fix have their own timestamps; neither replaces a newer one."""
    now = get_current_time()
    measured_at = min(body.at, now)
    located_at = min(body.located_at or measured_at, now)
    geofences = load_geofences(phone) if phone.geofence_state else []

    if _is_newest(measured_at, phone.telemetry_at):
        _store_reading(phone, body, measured_at)
    if is_valid_fix(body.lat, body.lng) and _is_newest(located_at, phone.located_at):
        phone.lat, phone.lng, phone.accuracy_m = body.lat, body.lng, body.accuracy_m
        phone.located_at = located_at
        handle_new_fix(phone, geofences)

    event = TelemetryEvent.from_row(
        phone, phone_id=phone.id, nearest_geofence=find_nearest_geofence(phone, geofences)
    )
    publish_to_caregivers(phone.id, event)


def _is_newest(instant: datetime, stored_instant: datetime | None) -> bool:
    return stored_instant is None or instant >= stored_instant


def _store_reading(phone: ManagedPhone, body: TelemetryRequest, measured_at: datetime) -> None:
    if body.battery_pct is not None:
        _check_battery(phone, body.battery_pct, charging=body.charging)
        # A reading that was queued before a shutdown does not show whether the phone was charged.
        if get_current_time() - measured_at <= ONLINE_TIMEOUT:
            phone.was_offline = False
    phone.telemetry_at = measured_at
    phone.battery_pct = body.battery_pct
    phone.charging = body.charging
    phone.network_type = body.network_type
    phone.signal_bars = body.signal_bars


def _check_battery(phone: ManagedPhone, battery_pct: int, *, charging: bool) -> None:
    # Every allowed threshold treats a reading this high alike, so the settings need no query.
    is_above_every_threshold = battery_pct > MAX_LOW_BATTERY_PCT + REARM_MARGIN_PCT
    threshold_pct = (
        MAX_LOW_BATTERY_PCT if is_above_every_threshold else get_settings(phone).low_battery_pct
    )
    if battery_pct <= threshold_pct:
        run_after_commit(partial(check_low_battery.delay, phone.id))
    # Re-arming depends on this very reading, which the next may replace before a task runs.
    elif should_rearm_low_battery(
        battery_pct=battery_pct,
        threshold_pct=threshold_pct,
        charging=charging,
        was_offline=phone.was_offline,
    ):
        resolve_alert_kind(phone, AlertKind.LOW_BATTERY)
