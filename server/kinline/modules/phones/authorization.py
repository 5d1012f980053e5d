"""The one check between an account and a phone's data."""

from collections.abc import Callable, Collection
from dataclasses import dataclass
from functools import wraps
from typing import Any, TypeVar
from uuid import UUID

from flask import request
from sqlalchemy import and_, bindparam, select, update
from sqlalchemy.orm import joinedload

from kinline.db import db
from kinline.errors import ForbiddenError, NotFoundError
from kinline.modules.accounts.auth import get_current_account
from kinline.modules.accounts.models import Account
from kinline.modules.phones.models import IS_ACTIVE_MEMBER, ManagedPhone, Membership, Role

# One message for both causes, so that an outsider cannot tell them apart.
NOT_FOUND_MESSAGE = "resource is missing, or the account is not a member of its phone"

_IS_MEMBER = and_(
    Membership.phone_id == bindparam("phone_id"),
    Membership.account_id == bindparam("account_id"),
    IS_ACTIVE_MEMBER,
)
# Locking by an update also tells concurrent telemetry that its geofences or settings may be stale.
LOCK_MEMBER_PHONE = (
    update(ManagedPhone)
    .where(ManagedPhone.id == Membership.phone_id, _IS_MEMBER)
    .values(version=ManagedPhone.version)
    .execution_options(synchronize_session=False)
)
SELECT_MEMBERSHIP = (
    select(Membership).where(_IS_MEMBER).options(joinedload(Membership.phone, innerjoin=True))
)

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class PhoneAccess:
    """Proof that `account` may act on `phone`."""

    phone: ManagedPhone
    account: Account
    membership: Membership


def authorize_phone(
    account: Account, phone_id: UUID, roles: Collection[Role], *, lock: bool
) -> PhoneAccess:
    """Raise 404 unless `account` is a member of the phone, and 403 unless it has one of `roles`.

    With `lock`, the membership is read after the phone's row lock is acquired, so a request
    that waited for a concurrent removal is refused.
    """
    parameters = {"phone_id": phone_id, "account_id": account.id}
    if lock:
        db.session.execute(LOCK_MEMBER_PHONE, parameters)
    membership = db.session.scalar(SELECT_MEMBERSHIP, parameters)
    if membership is None:
        raise NotFoundError(NOT_FOUND_MESSAGE)
    if membership.role not in roles:
        raise ForbiddenError(f"role={membership.role} is not in [{', '.join(roles)}]")
    return PhoneAccess(membership.phone, account, membership)


def require_role(
    roles: Collection[Role],
) -> Callable[[Callable[..., ResultT]], Callable[..., ResultT]]:
    """Replace a view's `phone_id` argument with `access`. Requests that write lock the phone."""

    def decorate_view(view: Callable[..., ResultT]) -> Callable[..., ResultT]:
        @wraps(view)
        def call_view(phone_id: UUID, **view_arguments: Any) -> ResultT:
            is_write = request.method not in ("GET", "HEAD")
            access = authorize_phone(get_current_account(), phone_id, roles, lock=is_write)
            return view(access=access, **view_arguments)

        return call_view

    return decorate_view
