from uuid import UUID

from sqlalchemy import select

from kinline.db import db
from kinline.errors import check_version
from kinline.modules.audit.models import AuditAction
from kinline.modules.audit.service import apply_changes, record_audit_event
from kinline.modules.geofences.models import Geofence
from kinline.modules.geofences.rules import build_fix, evaluate_geofences
from kinline.modules.geofences.schemas import (
    GeofenceCreateRequest,
    GeofenceUpdateRequest,
    GeofenceValues,
)
from kinline.modules.geofences.tracking import load_areas_by_phone, update_geofence_alert
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.events import ChangedResource, ChangeEvent, publish_to_caregivers
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import check_row_limit, find_created_row, get_phone_row

MAX_GEOFENCE_COUNT = 20


def list_geofences(phone: ManagedPhone) -> list[Geofence]:
    statement = select(Geofence).where(Geofence.phone_id == phone.id).order_by(Geofence.created_at)
    return list(db.session.scalars(statement))


def create_geofence(access: PhoneAccess, body: GeofenceCreateRequest) -> Geofence:
    if created_geofence := find_created_row(Geofence, body.id, access.phone):
        return created_geofence
    check_row_limit(Geofence, access.phone, MAX_GEOFENCE_COUNT)
    geofence = Geofence(phone_id=access.phone.id, **dict(body))
    db.session.add(geofence)
    _complete_edit(access, AuditAction.GEOFENCE_CREATED, geofence)
    return geofence


def update_geofence(
    access: PhoneAccess, geofence_id: UUID, body: GeofenceUpdateRequest
) -> Geofence:
    geofence = get_phone_row(Geofence, geofence_id, access.phone)
    check_version(expected=geofence.version, received=body.version)
    apply_changes(geofence, GeofenceValues.from_row(body))
    geofence.version += 1
    _complete_edit(access, AuditAction.GEOFENCE_UPDATED, geofence)
    return geofence


def delete_geofence(access: PhoneAccess, geofence_id: UUID) -> None:
    geofence = get_phone_row(Geofence, geofence_id, access.phone)
    db.session.delete(geofence)
    _complete_edit(access, AuditAction.GEOFENCE_DELETED, geofence)


def _complete_edit(access: PhoneAccess, action: AuditAction, geofence: Geofence) -> None:
    phone = access.phone
    # The audit event omits the changed values, so that it keeps no coordinates.
    record_audit_event(access, action, geofence.name)
    previous_state = phone.geofence_state
    fix = build_fix(phone.lat, phone.lng, phone.accuracy_m)
    areas = load_areas_by_phone([phone.id])[phone.id]
    phone.geofence_state = evaluate_geofences(fix, areas, previous_state)
    update_geofence_alert(phone, previous_state, has_moved=False)
    publish_to_caregivers(
        phone.id, ChangeEvent(phone_id=phone.id, resource=ChangedResource.GEOFENCES)
    )
