from uuid import UUID

from apiflask import APIBlueprint

from kinline.modules.accounts.auth import account_auth
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES
from kinline.modules.settings import service
from kinline.modules.settings.schemas import SettingsResponse, SettingsUpdateRequest

blueprint = APIBlueprint("settings", __name__)


@blueprint.get("/phones/<uuid:phone_id>/settings")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(SettingsResponse)
def get_settings(access: PhoneAccess) -> SettingsResponse:
    return service.serialize_settings(access.phone)


@blueprint.put("/phones/<uuid:phone_id>/settings")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(SettingsUpdateRequest, arg_name="body")
@blueprint.output(SettingsResponse)
def update_settings(access: PhoneAccess, body: SettingsUpdateRequest) -> SettingsResponse:
    service.update_settings(access, body)
    return service.serialize_settings(access.phone)


@blueprint.post("/phones/<uuid:phone_id>/audit-events/<uuid:audit_event_id>/undo")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(SettingsResponse)
def undo_settings_change(access: PhoneAccess, audit_event_id: UUID) -> SettingsResponse:
    service.undo_settings_change(access, audit_event_id)
    return service.serialize_settings(access.phone)


@blueprint.put("/phones/<uuid:phone_id>/screening-suspension")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(SettingsResponse)
def suspend_screening(access: PhoneAccess) -> SettingsResponse:
    """Connect every call except from blocked numbers, for the next 2 hours."""
    service.suspend_screening(access)
    return service.serialize_settings(access.phone)


@blueprint.delete("/phones/<uuid:phone_id>/screening-suspension")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(SettingsResponse)
def resume_screening(access: PhoneAccess) -> SettingsResponse:
    service.resume_screening(access)
    return service.serialize_settings(access.phone)
