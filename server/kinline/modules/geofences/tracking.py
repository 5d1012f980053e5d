"""Relates a phone's last fix to its geofences."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import bindparam, select

from kinline.db import db
from kinline.modules.alerts.models import Alert, AlertKind
from kinline.modules.alerts.service import raise_alert, resolve_alert_kind
from kinline.modules.geofences.models import Geofence
from kinline.modules.geofences.rules import Circle, compute_distance_m, evaluate_geofences
from kinline.modules.geofences.schemas import NearestGeofence
from kinline.modules.phones.models import GeofenceState, ManagedPhone
from kinline.modules.phones.service import list_caregivers

SELECT_GEOFENCES = (
    select(Geofence)
    .where(Geofence.phone_id.in_(bindparam("phone_ids")))
    .order_by(Geofence.created_at)
)


def load_geofences(phone: ManagedPhone) -> list[Geofence]:
    return load_geofences_by_phone([phone.id])[phone.id]


def load_geofences_by_phone(phone_ids: list[UUID]) -> defaultdict[UUID, list[Geofence]]:
    geofences_by_phone = defaultdict(list)
    for geofence in db.session.scalars(SELECT_GEOFENCES, {"phone_ids": phone_ids}):
        geofences_by_phone[geofence.phone_id].append(geofence)
    return geofences_by_phone


def handle_new_fix(phone: ManagedPhone, geofences: list[Geofence]) -> None:
    previous_state = phone.geofence_state
    update_geofence_state(phone, geofences)
    if phone.geofence_state == GeofenceState.OUTSIDE and previous_state != GeofenceState.OUTSIDE:
        alert = Alert(phone=phone, kind=AlertKind.GEOFENCE_EXIT, occurred_at=phone.located_at)
        raise_alert(alert, list_caregivers(phone.id))


def update_geofence_state(phone: ManagedPhone, geofences: list[Geofence]) -> None:
    """Raises no alert: editing a geofence does not mean that the senior has moved."""
    previous_state = phone.geofence_state or GeofenceState.UNKNOWN
    fix = _get_fix(phone)
    if not geofences:
        phone.geofence_state = None
    elif fix is None:
        phone.geofence_state = GeofenceState.UNKNOWN
    else:
        circles = [_get_circle(geofence) for geofence in geofences]
        phone.geofence_state = evaluate_geofences(fix, circles, previous_state)
    if previous_state == GeofenceState.OUTSIDE and phone.geofence_state != GeofenceState.OUTSIDE:
        resolve_alert_kind(phone, AlertKind.GEOFENCE_EXIT)


def find_nearest_geofence(phone: ManagedPhone, geofences: list[Geofence]) -> NearestGeofence | None:
    """Prefer a geofence that contains the fix, then the one with the closest centre."""
    fix = _get_fix(phone)
    if fix is None or not geofences:
        return None
    candidates = []
    for geofence in geofences:
        distance_m = compute_distance_m(fix, _get_circle(geofence))
        # A coarser fix supports neither "at this place" nor a distance from it.
        if fix.radius_m > max(geofence.radius_m, distance_m - geofence.radius_m):
            continue
        inside = distance_m <= geofence.radius_m and phone.geofence_state != GeofenceState.OUTSIDE
        candidates.append(
            NearestGeofence(name=geofence.name, distance_m=round(distance_m), inside=inside)
        )
    nearest = min(candidates, key=lambda item: (not item.inside, item.distance_m), default=None)
    # The senior may be inside a geofence that was skipped, however far the others are.
    return nearest if nearest and (nearest.inside or len(candidates) == len(geofences)) else None


def _get_fix(phone: ManagedPhone) -> Circle | None:
    if phone.lat is None or phone.lng is None:
        return None
    return Circle(phone.lat, phone.lng, phone.accuracy_m or 0)


def _get_circle(geofence: Geofence) -> Circle:
    return Circle(geofence.lat, geofence.lng, geofence.radius_m)
