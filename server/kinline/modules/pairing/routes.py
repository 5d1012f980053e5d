from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import (
    account_auth,
    get_account_rate_limit_key,
    get_current_account,
)
from kinline.modules.overview.schemas import PhoneResponse
from kinline.modules.overview.service import serialize_phone
from kinline.modules.pairing import service, time_zones
from kinline.modules.pairing.schemas import (
    PairingCodeRequest,
    PairRequest,
    PhoneUpdateRequest,
    TimeZoneListResponse,
)
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES, OWNER_ROLES
from kinline.rate_limits import IP_ADDRESS_LIMIT, is_failure, limiter

blueprint = APIBlueprint("pairing", __name__)
limit_wrong_codes = limiter.shared_limit(
    "10/15 minutes", scope="pairing", key_func=get_account_rate_limit_key, deduct_when=is_failure
)


@blueprint.post("/phones/pair")
@blueprint.auth_required(account_auth)
@blueprint.input(PairRequest, arg_name="body")
@blueprint.output(PhoneResponse, status_code=201)
@limiter.limit(IP_ADDRESS_LIMIT)
@limit_wrong_codes
def pair_phone(body: PairRequest) -> PhoneResponse:
    return serialize_phone(service.pair_phone(get_current_account(), body).membership)


@blueprint.put("/phones/<uuid:phone_id>")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(PhoneUpdateRequest, arg_name="body")
@blueprint.output(PhoneResponse)
def update_phone(access: PhoneAccess, body: PhoneUpdateRequest) -> PhoneResponse:
    service.update_phone(access, body)
    return serialize_phone(access.membership)


@blueprint.post("/phones/<uuid:phone_id>/replace")
@blueprint.auth_required(account_auth)
@require_role(OWNER_ROLES)
@blueprint.input(PairingCodeRequest, arg_name="body")
@blueprint.output(PhoneResponse)
@limiter.limit(IP_ADDRESS_LIMIT)
@limit_wrong_codes
def replace_device(access: PhoneAccess, body: PairingCodeRequest) -> PhoneResponse:
    """Pair a new device to this phone's data, and revoke the old device's token."""
    service.replace_device(access, body.code)
    return serialize_phone(access.membership)


@blueprint.delete("/phones/<uuid:phone_id>")
@blueprint.auth_required(account_auth)
@require_role(OWNER_ROLES)
@blueprint.output(EmptySchema, status_code=204)
def delete_phone(access: PhoneAccess) -> None:
    """Delete the phone with its data and media, and revoke its device's token."""
    service.delete_phone(access.phone)


@blueprint.get("/time-zones")
@blueprint.auth_required(account_auth)
@blueprint.output(TimeZoneListResponse)
def list_time_zones() -> TimeZoneListResponse:
    return TimeZoneListResponse(items=time_zones.list_time_zones(get_current_account().language))
