"""What a telemetry message changes."""

from dataclasses import dataclass, replace
from datetime import datetime

from kinline.modules.geofences.rules import Fix, GeofenceArea, build_fix, evaluate_geofences
from kinline.modules.phones.models import ONLINE_TIMEOUT, GeofenceState, NetworkType
from kinline.modules.telemetry.schemas import TelemetryRequest

REARM_MARGIN_PCT = 5


@dataclass
class PhoneState:
    """The columns of `ManagedPhone` that telemetry writes."""

    last_seen_at: datetime
    was_offline: bool
    telemetry_at: datetime | None
    battery_pct: int | None
    charging: bool
    network_type: NetworkType | None
    signal_bars: int | None
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    located_at: datetime | None
    geofence_state: GeofenceState | None

    @property
    def fix(self) -> Fix | None:
        return build_fix(self.lat, self.lng, self.accuracy_m)


@dataclass(frozen=True)
class TelemetryResult:
    state: PhoneState
    rearms_low_battery: bool


def apply_telemetry(
    previous: PhoneState,
    body: TelemetryRequest,
    *,
    areas: list[GeofenceArea],
    threshold_pct: int,
    now: datetime,
) -> TelemetryResult:
    """The reading and the fix have their own timestamps; neither replaces a newer one."""
    state = replace(previous, last_seen_at=now)
    measured_at = min(body.at, now)
    located_at = min(body.located_at or measured_at, now)
    rearms_low_battery = False

    if _is_newest(measured_at, previous.telemetry_at):
        state.telemetry_at = measured_at
        state.battery_pct, state.charging = body.battery_pct, bool(body.charging)
        state.network_type, state.signal_bars = body.network_type, body.signal_bars
        if body.battery_pct is not None:
            # `was_offline` covers a phone that was charged while it was switched off.
            is_charged = body.battery_pct > threshold_pct + REARM_MARGIN_PCT
            rearms_low_battery = is_charged and (state.charging or previous.was_offline)
            # A reading that was queued before the shutdown does not show whether it was.
            if now - measured_at <= ONLINE_TIMEOUT:
                state.was_offline = False

    if _is_valid_fix(body.lat, body.lng) and _is_newest(located_at, previous.located_at):
        state.located_at = located_at
        state.lat, state.lng, state.accuracy_m = body.lat, body.lng, body.accuracy_m
        state.geofence_state = evaluate_geofences(state.fix, areas, previous.geofence_state)

    return TelemetryResult(state, rearms_low_battery)


def is_battery_low(state: PhoneState, threshold_pct: int) -> bool:
    return state.battery_pct is not None and state.battery_pct <= threshold_pct


def _is_newest(instant: datetime, stored_instant: datetime | None) -> bool:
    return stored_instant is None or instant >= stored_instant


def _is_valid_fix(lat: float | None, lng: float | None) -> bool:
    """Receivers without a position report 0,0."""
    return lat is not None and lng is not None and (lat, lng) != (0, 0)
