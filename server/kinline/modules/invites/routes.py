from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import (
    account_auth,
    get_account_rate_limit_key,
    get_current_account,
)
from kinline.modules.invites import service
from kinline.modules.invites.schemas import InviteListResponse, InviteRequest
from kinline.modules.members.schemas import MemberResponse
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES
from kinline.rate_limits import limiter

blueprint = APIBlueprint("invites", __name__)
limit_invite_emails = limiter.shared_limit(
    "30/hour", scope="invites", key_func=get_account_rate_limit_key
)


@blueprint.post("/phones/<uuid:phone_id>/invites")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(InviteRequest, arg_name="body")
@blueprint.output(MemberResponse, status_code=201)
@limit_invite_emails
def create_invite(access: PhoneAccess, body: InviteRequest) -> MemberResponse:
    return MemberResponse.from_row(service.create_invite(access, body))


@blueprint.post("/phones/<uuid:phone_id>/invites/<uuid:invite_id>/resend")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(MemberResponse)
@limit_invite_emails
def resend_invite(access: PhoneAccess, invite_id: UUID) -> MemberResponse:
    return MemberResponse.from_row(service.resend_invite(access, invite_id))


@blueprint.delete("/phones/<uuid:phone_id>/invites/<uuid:invite_id>")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(EmptySchema, status_code=204)
def revoke_invite(access: PhoneAccess, invite_id: UUID) -> None:
    service.revoke_invite(access, invite_id)


@blueprint.get("/invites")
@blueprint.auth_required(account_auth)
@blueprint.output(InviteListResponse)
def list_invites() -> InviteListResponse:
    """List the open invites addressed to the signed-in account."""
    return InviteListResponse(items=service.list_received_invites(get_current_account()))


@blueprint.post("/invites/<uuid:invite_id>/accept")
@blueprint.auth_required(account_auth)
@blueprint.output(MemberResponse)
def accept_invite(invite_id: UUID) -> MemberResponse:
    return MemberResponse.from_row(service.accept_invite(get_current_account(), invite_id))


@blueprint.post("/invites/<uuid:invite_id>/decline")
@blueprint.auth_required(account_auth)
@blueprint.output(EmptySchema, status_code=204)
def decline_invite(invite_id: UUID) -> None:
    service.decline_invite(get_current_account(), invite_id)
