from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from kinline.db import db
from kinline.errors import ErrorCode, InvalidInputError, NotFoundError
from kinline.modules.accounts.models import Account
from kinline.modules.phones.models import (
    IS_ACTIVE_CAREGIVER,
    IS_ACTIVE_MEMBER,
    ManagedPhone,
    Membership,
)


class _PhoneRow(Protocol):
    @property
    def phone_id(self) -> UUID: ...


RowT = TypeVar("RowT", bound=_PhoneRow)


def lock_phone(phone_id: UUID) -> ManagedPhone:
    phone = db.session.get(
        ManagedPhone, phone_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if phone is None:
        raise NotFoundError(f"phone not found: id={phone_id}")
    return phone


def lock_account_phones(account: Account) -> None:
    """Lock every phone of `account`, in id order so that two callers cannot deadlock."""
    db.session.execute(
        select(ManagedPhone.id)
        .join(Membership)
        .where(Membership.account_id == account.id, IS_ACTIVE_MEMBER)
        .order_by(ManagedPhone.id)
        .with_for_update(of=ManagedPhone, key_share=True)
    )


def list_account_memberships(account: Account) -> list[Membership]:
    statement = (
        select(Membership)
        .where(Membership.account_id == account.id, IS_ACTIVE_MEMBER)
        .options(joinedload(Membership.phone, innerjoin=True))
        .order_by(Membership.created_at)
    )
    return list(db.session.scalars(statement))


def get_phone_row(model: type[RowT], row_id: UUID, phone: ManagedPhone) -> RowT:
    """Return the row of `model`; one that belongs to another phone counts as missing."""
    row = db.session.get(model, row_id)
    if row is None or row.phone_id != phone.id:
        raise NotFoundError(f"{model.__name__} not found: id={row_id}")
    return row


def find_created_row(model: type[RowT], row_id: UUID, phone: ManagedPhone) -> RowT | None:
    """Return the row that an earlier create request with the same `row_id` made, if any."""
    row = db.session.get(model, row_id)
    if row is not None and row.phone_id != phone.id:
        raise InvalidInputError(f"id is already in use: id={row_id}", field="id")
    return row


def check_row_limit(
    model: type[RowT],
    phone: ManagedPhone,
    limit: int,
    code: ErrorCode = ErrorCode.ITEM_LIMIT_REACHED,
) -> None:
    """Raise unless `phone` has room for another row of `model`."""
    statement = select(func.count()).select_from(model).filter_by(phone_id=phone.id)
    if db.session.execute(statement).scalar_one() >= limit:
        raise InvalidInputError(
            f"{model.__name__} limit reached: limit={limit}",
            code=code,
            params={"limit": str(limit)},
        )


def list_caregivers(phone_id: UUID) -> list[Account]:
    statement = (
        select(Account)
        .join(Membership, Membership.account_id == Account.id)
        .where(Membership.phone_id == phone_id, IS_ACTIVE_CAREGIVER)
        .order_by(Membership.created_at)
    )
    return list(db.session.scalars(statement))
