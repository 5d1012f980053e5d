"""Bearer authentication of a managed phone's requests."""

from dataclasses import dataclass
from uuid import UUID

from apiflask import HTTPTokenAuth
from flask import request
from sqlalchemy import bindparam, select, update

from kinline.clock import get_current_time
from kinline.db import db
from kinline.errors import ErrorCode, ForbiddenError, UnauthenticatedError
from kinline.modules.accounts.models import AuthSession
from kinline.modules.accounts.sessions import authenticate_account
from kinline.modules.alerts.models import AlertKind
from kinline.modules.alerts.service import resolve_alert_kind
from kinline.modules.devices.models import Device
from kinline.modules.devices.service import hash_device_token
from kinline.modules.phones.events import publish_phone_change
from kinline.modules.phones.models import ONLINE_TIMEOUT, ManagedPhone
from kinline.statements import CURRENT_TIME

SELECT_DEVICE_ID = select(Device.id).where(Device.token_hash == bindparam("token_hash"))
IS_DEVICE_PHONE = ManagedPhone.device_id == SELECT_DEVICE_ID.scalar_subquery()
MARK_ONLINE_PHONE_SEEN = (
    update(ManagedPhone)
    .where(ManagedPhone.last_seen_at >= CURRENT_TIME - ONLINE_TIMEOUT)
    .values(last_seen_at=CURRENT_TIME)
)
# Locks, updates and loads the phone in one statement.
UPDATE_ONLINE_PHONE = select(ManagedPhone).from_statement(
    MARK_ONLINE_PHONE_SEEN.where(IS_DEVICE_PHONE).returning(ManagedPhone)
)
LOCK_DEVICE_PHONE = select(ManagedPhone).where(IS_DEVICE_PHONE).with_for_update(key_share=True)


@dataclass(frozen=True)
class DeviceIdentity:
    """`phone` is None until the device is paired."""

    device_id: UUID
    phone: ManagedPhone | None


Principal = AuthSession | DeviceIdentity


def authenticate_device(token: str) -> DeviceIdentity:
    """Identify the device. For a paired one, also lock the phone and set `last_seen_at`."""
    parameters = {"token_hash": hash_device_token(token)}
    if phone := db.session.scalar(UPDATE_ONLINE_PHONE, parameters):
        return DeviceIdentity(phone.device_id, phone)
    if phone := db.session.scalar(LOCK_DEVICE_PHONE, parameters):
        mark_phone_seen(phone)
        return DeviceIdentity(phone.device_id, phone)
    if device_id := db.session.scalar(SELECT_DEVICE_ID, parameters):
        return DeviceIdentity(device_id, None)
    raise UnauthenticatedError("device token is missing, unknown or revoked")


def mark_phone_seen(phone: ManagedPhone) -> None:
    is_reconnecting = not phone.online
    phone.last_seen_at = get_current_time()
    if is_reconnecting:
        phone.was_offline = True
        resolve_alert_kind(phone, AlertKind.OFFLINE)
        publish_phone_change(phone.id)


def authenticate_principal(token: str) -> Principal:
    return authenticate_device(token) if is_device_token(token) else authenticate_account(token)


def is_device_token(token: str) -> bool:
    """An account's JWT always contains dots; a device token never does."""
    return "." not in token


device_auth = HTTPTokenAuth(name="DeviceToken", description="The token from /device/register.")
device_auth.verify_token(authenticate_device)


def get_bearer_token() -> str:
    """Return the request's token, or an empty one, which authentication refuses."""
    token = request.authorization.token if request.authorization else None
    return token or ""


def get_current_device() -> DeviceIdentity:
    identity = device_auth.current_user
    if not isinstance(identity, DeviceIdentity):
        raise TypeError("route does not declare device_auth")
    return identity


def get_device_phone() -> ManagedPhone:
    return require_phone(get_current_device())


def require_phone(identity: DeviceIdentity) -> ManagedPhone:
    if identity.phone is None:
        raise ForbiddenError("device is not paired", code=ErrorCode.DEVICE_NOT_PAIRED)
    return identity.phone
