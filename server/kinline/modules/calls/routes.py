from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import account_auth
from kinline.modules.calls import history, service
from kinline.modules.calls.schemas import (
    CallDecisionResponse,
    CallListResponse,
    CallReportRequest,
    CallsQuery,
    CallStartRequest,
)
from kinline.modules.devices.auth import device_auth, get_device_phone
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import ALL_ROLES

blueprint = APIBlueprint("calls", __name__)


@blueprint.get("/phones/<uuid:phone_id>/calls")
@blueprint.auth_required(account_auth)
@require_role(ALL_ROLES)
@blueprint.input(CallsQuery, location="query", arg_name="query")
@blueprint.output(CallListResponse)
def list_calls(access: PhoneAccess, query: CallsQuery) -> CallListResponse:
    """List the phone's calls. A contact-role member gets only their own video calls."""
    return history.list_calls(access, query)


@blueprint.post("/device/calls")
@blueprint.auth_required(device_auth)
@blueprint.input(CallStartRequest, arg_name="body")
@blueprint.output(CallDecisionResponse)
def start_call(body: CallStartRequest) -> CallDecisionResponse:
    """Ask what to do with a call. Never rate-limited, since it may be an emergency dial."""
    return CallDecisionResponse.from_row(service.start_call(get_device_phone(), body))


@blueprint.put("/device/calls/<uuid:call_id>")
@blueprint.auth_required(device_auth)
@blueprint.input(CallReportRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def report_call(call_id: UUID, body: CallReportRequest) -> None:
    """Report a call that ended, or upload one late. Idempotent."""
    service.report_call(get_device_phone(), call_id, body)
