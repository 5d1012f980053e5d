from datetime import datetime
from uuid import UUID

from kinline.modules.accounts.schemas import AccountSummary
from kinline.modules.audit.models import AuditAction
from kinline.schemas import Schema

FieldValue = bool | int | float | str | list[int] | list[str] | None


class FieldChange(Schema):
    """`field` and both values are as they appear in the resource's JSON."""

    field: str
    before: FieldValue
    after: FieldValue


class AuditEventResponse(Schema):
    """`actor` is null once that account is deleted."""

    id: UUID
    actor: AccountSummary | None
    action: AuditAction
    subject: str | None
    changes: list[FieldChange]
    created_at: datetime


class AuditEventListResponse(Schema):
    items: list[AuditEventResponse]
    next_cursor: str | None
