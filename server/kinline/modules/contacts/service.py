from uuid import UUID

from blinker import Signal
from sqlalchemy import bindparam, select

from kinline.clock import get_current_time
from kinline.db import db
from kinline.errors import ErrorCode, InvalidInputError, VersionConflictError, check_version
from kinline.modules.audit.models import AuditAction
from kinline.modules.audit.service import apply_changes, record_audit_event
from kinline.modules.commands.models import CommandKind, SyncState
from kinline.modules.commands.service import get_sync_state, queue_sync_command
from kinline.modules.contacts.models import MAX_CONTACT_COUNT, Contact
from kinline.modules.contacts.schemas import (
    ContactCreateRequest,
    ContactInput,
    ContactListResponse,
    ContactResponse,
    ContactUpdateRequest,
    ContactValues,
)
from kinline.modules.listed_numbers.models import ListType
from kinline.modules.listed_numbers.service import find_listed_number
from kinline.modules.media.models import MediaKind
from kinline.modules.media.service import check_media_url
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import check_row_limit, find_created_row, get_phone_row
from kinline.phone_numbers import format_number, parse_number

SELECT_CONTACTS = (
    select(Contact).where(Contact.phone_id == bindparam("phone_id")).order_by(Contact.position)
)
SELECT_CONTACTS_BY_NUMBER = select(Contact).where(
    Contact.phone_id.in_(bindparam("phone_ids")), Contact.number.in_(bindparam("numbers"))
)

video_access_revoked = Signal("Sent with a Contact that may no longer make video calls.")


def list_contacts(phone: ManagedPhone) -> ContactListResponse:
    sync_state = get_sync_state(phone, CommandKind.SYNC_CONTACTS)
    return ContactListResponse(
        items=[_build_response(contact, phone, sync_state) for contact in load_contacts(phone)],
        max_count=MAX_CONTACT_COUNT,
        sync_status=sync_state.overall_status,
    )


def load_contacts(phone: ManagedPhone) -> list[Contact]:
    return list(db.session.scalars(SELECT_CONTACTS, {"phone_id": phone.id}))


def find_contact_by_number(phone: ManagedPhone, number: str | None) -> Contact | None:
    return find_contacts_by_number([phone.id], [number]).get((phone.id, number))


def find_contacts_by_number(
    phone_ids: list[UUID], numbers: list[str | None]
) -> dict[tuple[UUID, str | None], Contact]:
    """The result's keys are (phone id, number)."""
    parameters = {"phone_ids": phone_ids, "numbers": numbers}
    contacts = db.session.scalars(SELECT_CONTACTS_BY_NUMBER, parameters)
    return {(contact.phone_id, contact.number): contact for contact in contacts}


def create_contact(access: PhoneAccess, body: ContactCreateRequest) -> Contact:
    phone = access.phone
    if created_contact := find_created_row(Contact, body.id, phone):
        return created_contact

    values = _validate_input(phone, body, contact_id=body.id)
    check_row_limit(Contact, phone, MAX_CONTACT_COUNT, ErrorCode.CONTACT_LIMIT_REACHED)
    contacts = load_contacts(phone)
    contact = Contact(
        id=body.id,
        phone_id=phone.id,
        position=contacts[-1].position + 1 if contacts else 0,
        sync_version=queue_sync_command(phone, CommandKind.SYNC_CONTACTS),
        **dict(values),
    )
    db.session.add(contact)
    record_audit_event(access, AuditAction.CONTACT_CREATED, contact.name)
    db.session.flush()
    return contact


def update_contact(access: PhoneAccess, contact_id: UUID, body: ContactUpdateRequest) -> Contact:
    contact = get_phone_row(Contact, contact_id, access.phone)
    check_version(expected=contact.version, received=body.version)
    values = _validate_input(access.phone, body, contact_id=contact_id)
    # `number` sent back as GET returned it has no extension, yet does not mean to remove it.
    if body.number == contact.number:
        values.extension = contact.extension

    changes = apply_changes(contact, values)
    contact.version += 1
    contact.updated_at = get_current_time()
    contact.sync_version = queue_sync_command(access.phone, CommandKind.SYNC_CONTACTS)
    record_audit_event(access, AuditAction.CONTACT_UPDATED, contact.name, changes)
    if not contact.can_video_call:
        video_access_revoked.send(contact)
    return contact


def delete_contact(access: PhoneAccess, contact_id: UUID) -> None:
    contact = get_phone_row(Contact, contact_id, access.phone)
    video_access_revoked.send(contact)
    db.session.delete(contact)
    queue_sync_command(access.phone, CommandKind.SYNC_CONTACTS)
    record_audit_event(access, AuditAction.CONTACT_DELETED, contact.name)


def reorder_contacts(access: PhoneAccess, contact_ids: list[UUID]) -> None:
    contacts = load_contacts(access.phone)
    if sorted(contact_ids) != sorted(contact.id for contact in contacts):
        raise VersionConflictError("contactIds are not exactly the phone's contacts")
    for contact in contacts:
        contact.position = contact_ids.index(contact.id)
    queue_sync_command(access.phone, CommandKind.SYNC_CONTACTS)
    record_audit_event(access, AuditAction.CONTACTS_REORDERED)


def serialize_contact(contact: Contact, phone: ManagedPhone) -> ContactResponse:
    return _build_response(contact, phone, get_sync_state(phone, CommandKind.SYNC_CONTACTS))


def _validate_input(phone: ManagedPhone, body: ContactInput, *, contact_id: UUID) -> ContactValues:
    number = parse_number(body.number, body.region_code or phone.region_code)
    _check_number_is_unused(phone, number.e164, except_contact_id=contact_id)
    listed_number = find_listed_number(phone, number.e164)
    if listed_number and listed_number.list_type == ListType.BLOCKLIST and not body.blocked:
        raise InvalidInputError(
            "number is on the blocklist", code=ErrorCode.NUMBER_BLOCKED, field="number"
        )
    check_media_url(body.photo_url, MediaKind.PHOTO, owner_id=phone.id)
    return ContactValues.from_row(body, number=number.e164, extension=number.extension)


def _check_number_is_unused(phone: ManagedPhone, number: str, *, except_contact_id: UUID) -> None:
    duplicate = find_contact_by_number(phone, number)
    if duplicate and duplicate.id != except_contact_id:
        raise InvalidInputError(
            f"number belongs to a contact: name={duplicate.name}",
            code=ErrorCode.NUMBER_DUPLICATE,
            field="number",
            params={"name": duplicate.name},
        )


def _build_response(
    contact: Contact, phone: ManagedPhone, sync_state: SyncState
) -> ContactResponse:
    return ContactResponse.from_row(
        contact,
        formatted_number=format_number(contact.number, phone.region_code, contact.extension),
        sync_status=sync_state.get_status(contact.sync_version),
    )
