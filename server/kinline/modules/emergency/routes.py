from apiflask import APIBlueprint

from kinline.modules.accounts.auth import account_auth
from kinline.modules.emergency import service
from kinline.modules.emergency.schemas import EmergencyResponse, EmergencyUpdateRequest
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES

blueprint = APIBlueprint("emergency", __name__)


@blueprint.get("/phones/<uuid:phone_id>/emergency")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(EmergencyResponse)
def get_emergency_config(access: PhoneAccess) -> EmergencyResponse:
    return service.serialize_emergency_config(access.phone)


@blueprint.put("/phones/<uuid:phone_id>/emergency")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(EmergencyUpdateRequest, arg_name="body")
@blueprint.output(EmergencyResponse)
def update_emergency_config(access: PhoneAccess, body: EmergencyUpdateRequest) -> EmergencyResponse:
    service.update_emergency_config(access, body)
    return service.serialize_emergency_config(access.phone)
