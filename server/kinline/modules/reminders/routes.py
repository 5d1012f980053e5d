from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import account_auth
from kinline.modules.devices.admission import use_routine_slot
from kinline.modules.devices.auth import device_auth, get_device_phone
from kinline.modules.phones.authorization import PhoneAccess, require_role
from kinline.modules.phones.models import CAREGIVER_ROLES
from kinline.modules.reminders import occurrences, service
from kinline.modules.reminders.schemas import (
    OccurrenceReportRequest,
    ReminderCreateRequest,
    ReminderListResponse,
    ReminderResponse,
    ReminderUpdateRequest,
)

blueprint = APIBlueprint("reminders", __name__)


@blueprint.get("/phones/<uuid:phone_id>/reminders")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(ReminderListResponse)
def list_reminders(access: PhoneAccess) -> ReminderListResponse:
    return service.list_reminders(access.phone)


@blueprint.post("/phones/<uuid:phone_id>/reminders")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(ReminderCreateRequest, arg_name="body")
@blueprint.output(ReminderResponse, status_code=201)
def create_reminder(access: PhoneAccess, body: ReminderCreateRequest) -> ReminderResponse:
    return service.serialize_reminder(service.create_reminder(access, body), access.phone)


@blueprint.put("/phones/<uuid:phone_id>/reminders/<uuid:reminder_id>")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.input(ReminderUpdateRequest, arg_name="body")
@blueprint.output(ReminderResponse)
def update_reminder(
    access: PhoneAccess, reminder_id: UUID, body: ReminderUpdateRequest
) -> ReminderResponse:
    reminder = service.update_reminder(access, reminder_id, body)
    return service.serialize_reminder(reminder, access.phone)


@blueprint.delete("/phones/<uuid:phone_id>/reminders/<uuid:reminder_id>")
@blueprint.auth_required(account_auth)
@require_role(CAREGIVER_ROLES)
@blueprint.output(EmptySchema, status_code=204)
def delete_reminder(access: PhoneAccess, reminder_id: UUID) -> None:
    service.delete_reminder(access, reminder_id)


@blueprint.post("/device/reminders/<uuid:reminder_id>/occurrences")
@use_routine_slot
@blueprint.auth_required(device_auth)
@blueprint.input(OccurrenceReportRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def report_occurrence(reminder_id: UUID, body: OccurrenceReportRequest) -> None:
    """Report that an occurrence was shown or acknowledged. Idempotent."""
    occurrences.report_occurrence(get_device_phone(), reminder_id, body)
