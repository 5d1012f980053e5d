from datetime import datetime
from uuid import UUID

from pydantic import Field

from kinline.modules.geofences.schemas import NearestGeofence
from kinline.modules.phones.models import NetworkType
from kinline.realtime import ServerEvent
from kinline.schemas import Instant, Latitude, Longitude, Schema


class TelemetryRequest(Schema):
    phone_id: UUID | None = None
    battery_pct: int | None = Field(default=None, le=100, description="Null or negative: unknown.")
    charging: bool = False
    network_type: NetworkType | None = None
    signal_bars: int | None = Field(default=None, ge=0, le=4)
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: float | None = Field(default=None, ge=0, le=20_000_000)
    at: Instant
    located_at: Instant | None = Field(default=None, description="By default `at`.")


class PhoneStatus(Schema):
    """The newest state that the device has reported."""

    last_seen_at: datetime
    battery_pct: int | None
    charging: bool
    network_type: NetworkType | None
    signal_bars: int | None
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    located_at: datetime | None
    nearest_geofence: NearestGeofence | None


class TelemetryEvent(PhoneStatus, ServerEvent):
    event_name = "telemetry"

    phone_id: UUID
