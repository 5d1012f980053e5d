from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import account_auth, get_account_rate_limit_key
from kinline.modules.commands import lifecycle, service
from kinline.modules.commands.heartbeat import record_heartbeat
from kinline.modules.commands.schemas import (
    CommandAcknowledgement,
    CommandListResponse,
    CommandRequest,
    CommandResponse,
    CommandsQuery,
    HeartbeatResponse,
)
from kinline.modules.devices.admission import use_routine_slot
from kinline.modules.devices.auth import (
    device_auth,
    get_bearer_token,
    get_current_device,
    get_device_phone,
)
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES
from kinline.rate_limits import limiter

blueprint = APIBlueprint("commands", __name__)


@blueprint.get("/phones/<uuid:phone_id>/commands")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(CommandsQuery, location="query", arg_name="query")
@blueprint.output(CommandListResponse)
def list_commands(access: PhoneAccess, query: CommandsQuery) -> CommandListResponse:
    return service.list_commands(access.phone, query)


@blueprint.post("/phones/<uuid:phone_id>/commands")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(CommandRequest, arg_name="body")
@blueprint.output(CommandResponse, status_code=201)
@limiter.limit("30/minute", key_func=get_account_rate_limit_key)
def create_command(access: PhoneAccess, body: CommandRequest) -> CommandResponse:
    return service.create_command(access, body.kind)


@blueprint.post("/phones/<uuid:phone_id>/sync-retry")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(EmptySchema, status_code=204)
def retry_sync(access: PhoneAccess) -> None:
    """Queue again every kind of sync whose newest command failed."""
    service.retry_failed_syncs(access.phone)


@blueprint.post("/device/heartbeat")
@blueprint.doc(security=device_auth.name)
@blueprint.output(HeartbeatResponse)
def send_heartbeat() -> HeartbeatResponse:
    return record_heartbeat(get_bearer_token())


@blueprint.get("/device/commands")
@use_routine_slot
@blueprint.auth_required(device_auth)
@blueprint.output(CommandListResponse)
def list_device_commands() -> CommandListResponse:
    """List the unacknowledged commands, oldest first, and mark them delivered."""
    phone = get_current_device().phone
    commands = lifecycle.deliver_commands(phone) if phone else []
    return CommandListResponse(items=commands, next_cursor=None)


@blueprint.put("/device/commands/<uuid:command_id>")
@use_routine_slot
@blueprint.auth_required(device_auth)
@blueprint.input(CommandAcknowledgement, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def acknowledge_command(command_id: UUID, body: CommandAcknowledgement) -> None:
    lifecycle.acknowledge_command(get_device_phone(), command_id, body.status)
