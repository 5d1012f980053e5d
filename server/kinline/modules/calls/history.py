"""Reads call records for the app."""

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from kinline.modules.calls.models import REJECTED_OUTCOME_BY_REASON, REJECTED_OUTCOMES, CallRecord
from kinline.modules.calls.schemas import CallListResponse, CallResponse, CallsQuery
from kinline.modules.contacts.models import Contact
from kinline.modules.contacts.service import load_contacts
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import ManagedPhone, Role
from kinline.pagination import fetch_page
from kinline.phone_numbers import format_number


def list_calls(access: PhoneAccess, query: CallsQuery) -> CallListResponse:
    phone = access.phone
    is_contact_role = access.membership.role == Role.CONTACT
    statement = (
        select(CallRecord)
        .where(CallRecord.phone_id == phone.id)
        .options(joinedload(CallRecord.account))
    )
    if query.outcome:
        statement = statement.where(CallRecord.outcome == query.outcome)
    if is_contact_role:
        statement = statement.where(CallRecord.account_id == access.account.id)
    page = fetch_page(statement, CallRecord.started_at, CallRecord.id, query.cursor)

    if is_contact_role:
        items = [_serialize_own_call(phone, call) for call in page.rows]
    else:
        contacts = load_contacts(phone)
        items = [serialize_call(phone, call, _match_contact(call, contacts)) for call in page.rows]
    return CallListResponse(items=items, next_cursor=page.next_cursor)


def serialize_call(phone: ManagedPhone, call: CallRecord, contact: Contact | None) -> CallResponse:
    name = photo_url = None
    if contact:
        name, photo_url = contact.name, contact.photo_url
    elif call.account:
        name, photo_url = call.account.display_name, call.account.photo_url
    # A device that got the server's rejection too late has connected the call instead.
    is_reason_obsolete = (
        call.screening_reason in REJECTED_OUTCOME_BY_REASON
        and call.outcome not in REJECTED_OUTCOMES
    )
    return CallResponse.from_row(
        call,
        formatted_number=call.number and format_number(call.number, phone.region_code),
        contact_id=contact.id if contact else None,
        name=name,
        photo_url=photo_url,
        started_at=phone.to_local_time(call.started_at),
        screening_reason=None if is_reason_obsolete else call.screening_reason,
    )


def _match_contact(call: CallRecord, contacts: list[Contact]) -> Contact | None:
    """Matching by number too names the earlier calls of someone who became a contact later."""
    id_matches = [contact for contact in contacts if contact.id == call.contact_id]
    number_matches = [contact for contact in contacts if contact.number == call.number]
    return next(iter(id_matches or number_matches), None)


def _serialize_own_call(phone: ManagedPhone, call: CallRecord) -> CallResponse:
    """A video caller learns why a call was held, but not why one connected."""
    response = serialize_call(phone, call, None)
    if call.outcome not in REJECTED_OUTCOMES:
        response.screening_reason = None
    return response
