from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import account_auth
from kinline.modules.members import service
from kinline.modules.members.schemas import MemberListResponse, MemberResponse, MemberUpdateRequest
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import ALL_ROLES, CAREGIVER_ROLES, OWNER_ROLES

blueprint = APIBlueprint("members", __name__)


@blueprint.get("/phones/<uuid:phone_id>/members")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(MemberListResponse)
def list_members(access: PhoneAccess) -> MemberListResponse:
    memberships = service.list_memberships(access.phone.id)
    return MemberListResponse(items=[MemberResponse.from_row(row) for row in memberships])


@blueprint.put("/phones/<uuid:phone_id>/members/<uuid:account_id>")
@blueprint.auth_required(account_auth)
@require_role(OWNER_ROLES)
@blueprint.input(MemberUpdateRequest, arg_name="body")
@blueprint.output(MemberResponse)
def update_member(
    access: PhoneAccess, account_id: UUID, body: MemberUpdateRequest
) -> MemberResponse:
    return MemberResponse.from_row(service.change_member_role(access, account_id, body.role))


@blueprint.delete("/phones/<uuid:phone_id>/members/<uuid:account_id>")
@blueprint.auth_required(account_auth)
@require_role(ALL_ROLES)
@blueprint.output(EmptySchema, status_code=204)
def remove_member(access: PhoneAccess, account_id: UUID) -> None:
    """Remove a member (owners only), or leave the phone (anyone but the last owner)."""
    service.remove_member(access, account_id)
