from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import account_auth
from kinline.modules.geofences import service
from kinline.modules.geofences.schemas import (
    GeofenceCreateRequest,
    GeofenceListResponse,
    GeofenceResponse,
    GeofenceUpdateRequest,
)
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES

blueprint = APIBlueprint("geofences", __name__)


@blueprint.get("/phones/<uuid:phone_id>/geofences")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(GeofenceListResponse)
def list_geofences(access: PhoneAccess) -> GeofenceListResponse:
    return GeofenceListResponse(
        items=[
            GeofenceResponse.from_row(geofence) for geofence in service.list_geofences(access.phone)
        ]
    )


@blueprint.post("/phones/<uuid:phone_id>/geofences")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(GeofenceCreateRequest, arg_name="body")
@blueprint.output(GeofenceResponse, status_code=201)
def create_geofence(access: PhoneAccess, body: GeofenceCreateRequest) -> GeofenceResponse:
    return GeofenceResponse.from_row(service.create_geofence(access, body))


@blueprint.put("/phones/<uuid:phone_id>/geofences/<uuid:geofence_id>")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(GeofenceUpdateRequest, arg_name="body")
@blueprint.output(GeofenceResponse)
def update_geofence(
    access: PhoneAccess, geofence_id: UUID, body: GeofenceUpdateRequest
) -> GeofenceResponse:
    return GeofenceResponse.from_row(service.update_geofence(access, geofence_id, body))


@blueprint.delete("/phones/<uuid:phone_id>/geofences/<uuid:geofence_id>")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(EmptySchema, status_code=204)
def delete_geofence(access: PhoneAccess, geofence_id: UUID) -> None:
    service.delete_geofence(access, geofence_id)
