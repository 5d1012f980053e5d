from collections import defaultdict
from collections.abc import Iterator, Sequence
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import joinedload

from kinline.db import commit_transaction, db
from kinline.errors import ErrorCode, InvalidInputError, NotFoundError
from kinline.modules.accounts.models import Account
from kinline.modules.phones.models import (
    IS_ACTIVE_CAREGIVER,
    IS_ACTIVE_MEMBER,
    ManagedPhone,
    Membership,
)

# A request for a phone in a sweep's batch waits until the whole batch commits.
LOCK_BATCH_SIZE = 50
SELECT_ACCOUNT_MEMBERSHIPS = (
    select(Membership)
    .where(Membership.account_id == bindparam("account_id"), IS_ACTIVE_MEMBER)
    .options(joinedload(Membership.phone, innerjoin=True))
    .order_by(Membership.created_at)
)
SELECT_CAREGIVERS = (
    select(Membership.phone_id, Account)
    .join(Membership.account)
    .where(Membership.phone_id.in_(bindparam("phone_ids")), IS_ACTIVE_CAREGIVER)
    .order_by(Membership.created_at)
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


def lock_phones_in_batches(phone_ids: Sequence[UUID]) -> Iterator[Sequence[UUID]]:
    """Yield the ids of a batch of locked phones, and commit after each batch.

    A phone that is already locked comes last and alone, so that no lock is held during a wait.
    """
    skipped_ids: list[UUID] = []
    for index in range(0, len(phone_ids), LOCK_BATCH_SIZE):
        batch_ids = phone_ids[index : index + LOCK_BATCH_SIZE]
        locked_ids = _lock_phones(batch_ids, skip_locked=True)
        skipped_ids += [phone_id for phone_id in batch_ids if phone_id not in locked_ids]
        yield locked_ids
        commit_transaction()
    for phone_id in skipped_ids:
        yield _lock_phones([phone_id], skip_locked=False)
        commit_transaction()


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
    return list(db.session.scalars(SELECT_ACCOUNT_MEMBERSHIPS, {"account_id": account.id}))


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
    return load_caregivers_by_phone([phone_id])[phone_id]


def load_caregivers_by_phone(phone_ids: list[UUID]) -> defaultdict[UUID, list[Account]]:
    caregivers_by_phone = defaultdict(list)
    for phone_id, account in db.session.execute(SELECT_CAREGIVERS, {"phone_ids": phone_ids}):
        caregivers_by_phone[phone_id].append(account)
    return caregivers_by_phone


def _lock_phones(phone_ids: Sequence[UUID], *, skip_locked: bool) -> Sequence[UUID]:
    statement = select(ManagedPhone.id).where(ManagedPhone.id.in_(phone_ids))
    return db.session.scalars(
        statement.with_for_update(key_share=True, skip_locked=skip_locked)
    ).all()
