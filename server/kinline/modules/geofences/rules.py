from collections.abc import Sequence
from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

from kinline.modules.phones.models import GeofenceState

EARTH_RADIUS_M = 6_371_008.8


class Circle(NamedTuple):
    lat: float
    lng: float
    radius_m: float


def compute_distance_m(first: Circle, second: Circle) -> float:
    """Return the great-circle distance between the centres, by the haversine formula."""
    lat_term = sin(radians(second.lat - first.lat) / 2) ** 2
    lng_term = sin(radians(second.lng - first.lng) / 2) ** 2
    haversine = lat_term + cos(radians(first.lat)) * cos(radians(second.lat)) * lng_term
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def evaluate_geofences(
    fix: Circle, geofences: Sequence[Circle], previous_state: GeofenceState
) -> GeofenceState:
    """A fix whose accuracy circle overlaps a boundary keeps `previous_state`."""
    margins_m = [geofence.radius_m - compute_distance_m(fix, geofence) for geofence in geofences]
    if any(margin_m >= fix.radius_m for margin_m in margins_m):
        return GeofenceState.INSIDE
    if all(-margin_m > fix.radius_m for margin_m in margins_m):
        return GeofenceState.OUTSIDE
    return previous_state
