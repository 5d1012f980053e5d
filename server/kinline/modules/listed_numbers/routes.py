from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import account_auth
from kinline.modules.listed_numbers import service
from kinline.modules.listed_numbers.schemas import (
    ListedNumberListResponse,
    ListedNumberRequest,
    ListedNumberResponse,
)
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES

blueprint = APIBlueprint("listed_numbers", __name__, tag="Listed numbers")


@blueprint.get("/phones/<uuid:phone_id>/listed-numbers")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(ListedNumberListResponse)
def list_listed_numbers(access: PhoneAccess) -> ListedNumberListResponse:
    return ListedNumberListResponse(items=service.list_listed_numbers(access.phone))


@blueprint.post("/phones/<uuid:phone_id>/listed-numbers")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(ListedNumberRequest, arg_name="body")
@blueprint.output(ListedNumberResponse, status_code=201)
def save_listed_number(access: PhoneAccess, body: ListedNumberRequest) -> ListedNumberResponse:
    """Put a number on the allowlist or the blocklist, moving it if it is on the other."""
    return service.save_listed_number(access, body)


@blueprint.delete("/phones/<uuid:phone_id>/listed-numbers/<uuid:listed_number_id>")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(EmptySchema, status_code=204)
def delete_listed_number(access: PhoneAccess, listed_number_id: UUID) -> None:
    service.delete_listed_number(access, listed_number_id)
