"""Loads geofences for the rules, and keeps the alert in step with a phone's state."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import bindparam, select

from kinline.db import db
from kinline.modules.alerts.models import Alert, AlertKind
from kinline.modules.alerts.service import notify_caregivers, resolve_alert_kind
from kinline.modules.geofences.models import Geofence
from kinline.modules.geofences.rules import GeofenceArea
from kinline.modules.phones.models import GeofenceState, ManagedPhone

# In the order of `GeofenceArea`'s fields.
AREA_COLUMNS = (Geofence.name, Geofence.lat, Geofence.lng, Geofence.radius_m)
SELECT_AREAS = select(Geofence.phone_id, *AREA_COLUMNS).where(
    Geofence.phone_id.in_(bindparam("phone_ids"))
)


def load_areas_by_phone(phone_ids: list[UUID]) -> defaultdict[UUID, list[GeofenceArea]]:
    areas_by_phone = defaultdict(list)
    for phone_id, *values in db.session.execute(SELECT_AREAS, {"phone_ids": phone_ids}):
        areas_by_phone[phone_id].append(GeofenceArea._make(values))
    return areas_by_phone


def update_geofence_alert(
    phone: ManagedPhone, previous_state: GeofenceState | None, *, has_moved: bool
) -> None:
    """Without `has_moved`, an edit of a geofence changed the state, which raises no alert."""
    was_outside = previous_state == GeofenceState.OUTSIDE
    is_outside = phone.geofence_state == GeofenceState.OUTSIDE
    if was_outside and not is_outside:
        resolve_alert_kind(phone, AlertKind.GEOFENCE_EXIT)
    elif is_outside and not was_outside and has_moved:
        alert = Alert(phone=phone, kind=AlertKind.GEOFENCE_EXIT, occurred_at=phone.located_at)
        notify_caregivers([alert])
