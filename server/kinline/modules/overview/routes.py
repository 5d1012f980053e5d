from apiflask import APIBlueprint

from kinline.modules.accounts.auth import account_auth, get_current_account
from kinline.modules.overview import service
from kinline.modules.overview.schemas import PhoneListResponse, PhoneResponse, PhoneSummaryResponse
from kinline.modules.overview.summary import summarize_phone
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import ALL_ROLES, CAREGIVER_ROLES

blueprint = APIBlueprint("phones", __name__)


@blueprint.get("/phones")
@blueprint.auth_required(account_auth)
@blueprint.output(PhoneListResponse)
def list_phones() -> PhoneListResponse:
    return PhoneListResponse(items=service.list_phones(get_current_account()))


@blueprint.get("/phones/<uuid:phone_id>")
@blueprint.auth_required(account_auth)
@require_role(ALL_ROLES)
@blueprint.output(PhoneResponse)
def get_phone(access: PhoneAccess) -> PhoneResponse:
    return service.serialize_phone(access.membership)


@blueprint.get("/phones/<uuid:phone_id>/summary")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(PhoneSummaryResponse)
def get_phone_summary(access: PhoneAccess) -> PhoneSummaryResponse:
    return summarize_phone(access.phone)
