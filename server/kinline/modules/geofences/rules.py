"""Relates a phone's last fix to its geofences."""

from collections.abc import Sequence
from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

from kinline.modules.geofences.schemas import NearestGeofence
from kinline.modules.phones.models import GeofenceState

EARTH_RADIUS_M = 6_371_008.8


class Fix(NamedTuple):
    lat: float
    lng: float
    accuracy_m: float


class GeofenceArea(NamedTuple):
    name: str
    lat: float
    lng: float
    radius_m: int


def build_fix(lat: float | None, lng: float | None, accuracy_m: float | None) -> Fix | None:
    return None if lat is None or lng is None else Fix(lat, lng, accuracy_m or 0)


def compute_distance_m(fix: Fix, area: GeofenceArea) -> float:
    """Return the great-circle distance between the centres, by the haversine formula."""
    lat_term = sin(radians(area.lat - fix.lat) / 2) ** 2
    lng_term = sin(radians(area.lng - fix.lng) / 2) ** 2
    haversine = lat_term + cos(radians(fix.lat)) * cos(radians(area.lat)) * lng_term
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))


def evaluate_geofences(
    fix: Fix | None, areas: Sequence[GeofenceArea], previous_state: GeofenceState | None
) -> GeofenceState | None:
    """A fix whose accuracy circle overlaps a boundary keeps `previous_state`."""
    if not areas:
        return None
    if fix is None:
        return GeofenceState.UNKNOWN
    margins_m = [area.radius_m - compute_distance_m(fix, area) for area in areas]
    if any(margin_m >= fix.accuracy_m for margin_m in margins_m):
        return GeofenceState.INSIDE
    if all(-margin_m > fix.accuracy_m for margin_m in margins_m):
        return GeofenceState.OUTSIDE
    return previous_state or GeofenceState.UNKNOWN


def find_nearest_geofence(
    fix: Fix | None, areas: Sequence[GeofenceArea], state: GeofenceState | None
) -> NearestGeofence | None:
    """Prefer a geofence that contains the fix, then the closest centre, then the smallest."""
    if fix is None:
        return None
    candidates = []
    for area in sorted(areas, key=lambda area: (area.radius_m, area.name)):
        distance_m = compute_distance_m(fix, area)
        # A coarser fix supports neither "at this place" nor a distance from it.
        if fix.accuracy_m > max(area.radius_m, distance_m - area.radius_m):
            continue
        inside = distance_m <= area.radius_m and state != GeofenceState.OUTSIDE
        candidates.append(
            NearestGeofence(name=area.name, distance_m=round(distance_m), inside=inside)
        )
    nearest = min(candidates, key=lambda item: (not item.inside, item.distance_m), default=None)
    # The senior may be inside a geofence that was skipped, however far the others are.
    return nearest if nearest and (nearest.inside or len(candidates) == len(areas)) else None
