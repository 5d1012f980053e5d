from uuid import UUID

from sqlalchemy import bindparam, select

from kinline.db import db
from kinline.modules.audit.models import AuditAction
from kinline.modules.audit.service import record_audit_event
from kinline.modules.commands.models import CommandKind, SyncState
from kinline.modules.commands.service import get_sync_state, queue_sync_command
from kinline.modules.listed_numbers.models import ListedNumber, ListType
from kinline.modules.listed_numbers.schemas import ListedNumberRequest, ListedNumberResponse
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import check_row_limit, get_phone_row
from kinline.phone_numbers import (
    format_number,
    is_emergency_number,
    normalize_call_number,
    parse_number,
)

MAX_LISTED_NUMBER_COUNT = 500
AUDIT_ACTION_BY_LIST_TYPE = {
    ListType.ALLOWLIST: AuditAction.NUMBER_ALLOWED,
    ListType.BLOCKLIST: AuditAction.NUMBER_BLOCKED,
}
SELECT_LISTED_NUMBERS = (
    select(ListedNumber)
    .where(ListedNumber.phone_id == bindparam("phone_id"))
    .order_by(ListedNumber.created_at.desc())
)
SELECT_BY_NUMBER = SELECT_LISTED_NUMBERS.where(ListedNumber.number == bindparam("number"))


def load_listed_numbers(phone: ManagedPhone) -> list[ListedNumber]:
    return list(db.session.scalars(SELECT_LISTED_NUMBERS, {"phone_id": phone.id}))


def list_listed_numbers(phone: ManagedPhone) -> list[ListedNumberResponse]:
    sync_state = get_sync_state(phone, CommandKind.SYNC_CONTACTS)
    return [_build_response(row, phone, sync_state) for row in load_listed_numbers(phone)]


def find_listed_number(phone: ManagedPhone, number: str | None) -> ListedNumber | None:
    return db.session.scalar(SELECT_BY_NUMBER, {"phone_id": phone.id, "number": number})


def save_listed_number(access: PhoneAccess, body: ListedNumberRequest) -> ListedNumberResponse:
    """A number is on one list at most: saving it again moves it."""
    phone = access.phone
    number = _parse_listed_number(body, phone.region_code)
    sync_version = queue_sync_command(phone, CommandKind.SYNC_CONTACTS)
    listed_number = find_listed_number(phone, number)
    if listed_number is None:
        check_row_limit(ListedNumber, phone, MAX_LISTED_NUMBER_COUNT)
        listed_number = ListedNumber(phone_id=phone.id, number=number)
    listed_number.list_type = body.list_type
    listed_number.label = body.label or listed_number.label
    listed_number.sync_version = sync_version
    db.session.add(listed_number)
    db.session.flush()

    response = _build_response(
        listed_number, phone, get_sync_state(phone, CommandKind.SYNC_CONTACTS)
    )
    record_audit_event(access, AUDIT_ACTION_BY_LIST_TYPE[body.list_type], response.formatted_number)
    return response


def delete_listed_number(access: PhoneAccess, listed_number_id: UUID) -> None:
    listed_number = get_phone_row(ListedNumber, listed_number_id, access.phone)
    db.session.delete(listed_number)
    queue_sync_command(access.phone, CommandKind.SYNC_CONTACTS)
    subject = format_number(listed_number.number, access.phone.region_code)
    record_audit_event(access, AuditAction.NUMBER_UNLISTED, subject)


def _parse_listed_number(body: ListedNumberRequest, region_code: str) -> str:
    call_number = normalize_call_number(body.number, region_code)
    if body.from_call_record and call_number and not is_emergency_number(call_number, region_code):
        return call_number
    return parse_number(body.number, region_code).e164


def _build_response(
    listed_number: ListedNumber, phone: ManagedPhone, sync_state: SyncState
) -> ListedNumberResponse:
    return ListedNumberResponse.from_row(
        listed_number,
        formatted_number=format_number(listed_number.number, phone.region_code),
        sync_status=sync_state.get_status(listed_number.sync_version),
    )
