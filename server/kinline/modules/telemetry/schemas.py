from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from kinline.modules.geofences.schemas import NearestGeofence
from kinline.modules.phones.models import NetworkType
from kinline.realtime import ServerEvent
from kinline.schemas import Instant, Latitude, Longitude, Schema


class TelemetryRequest(Schema):
    """A reading that is null or negative is unknown."""

    phone_id: UUID | None = None
    battery_pct: int | None = Field(default=None, le=100)
    charging: bool | None = None
    network_type: NetworkType | None = None
    signal_bars: int | None = Field(default=None, le=4)
    lat: Latitude | None = None
    lng: Longitude | None = None
    accuracy_m: float | None = Field(default=None, le=20_000_000)
    at: Instant
    located_at: Instant | None = Field(default=None, description="By default `at`.")

    @field_validator("battery_pct", "signal_bars", "accuracy_m")
    @classmethod
    def drop_negative_reading(cls, reading: float | None) -> float | None:
        return None if reading is None or reading < 0 else reading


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
