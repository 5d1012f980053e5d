from collections.abc import Sequence

from sqlalchemy import select

from kinline.db import db
from kinline.modules.audit.models import AuditAction, AuditEvent
from kinline.modules.audit.schemas import AuditEventListResponse, AuditEventResponse, FieldChange
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import ManagedPhone
from kinline.pagination import fetch_page
from kinline.schemas import Schema


def record_audit_event(
    access: PhoneAccess,
    action: AuditAction,
    subject: str | None = None,
    changes: Sequence[FieldChange] = (),
) -> None:
    db.session.add(
        AuditEvent(
            phone_id=access.phone.id,
            actor_id=access.account.id,
            action=action,
            subject=subject,
            changes=[change.model_dump() for change in changes],
        )
    )


def apply_changes(row: object, values: Schema) -> list[FieldChange]:
    """Copy every field of `values` to `row`, and return the fields that differed."""
    before = type(values).from_row(row).model_dump(mode="json", by_alias=True)
    after = values.model_dump(mode="json", by_alias=True)
    for name, value in values:
        setattr(row, name, value)
    return [
        FieldChange(field=field, before=before[field], after=after[field])
        for field in after
        if before[field] != after[field]
    ]


def list_audit_events(phone: ManagedPhone, cursor: str | None) -> AuditEventListResponse:
    statement = select(AuditEvent).where(AuditEvent.phone_id == phone.id)
    page = fetch_page(statement, AuditEvent.created_at, AuditEvent.id, cursor)
    return AuditEventListResponse(
        items=[AuditEventResponse.from_row(event) for event in page.rows],
        next_cursor=page.next_cursor,
    )
