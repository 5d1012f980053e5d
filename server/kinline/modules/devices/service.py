import hashlib
import re
import secrets
import unicodedata
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, update

from kinline.clock import get_current_time
from kinline.db import db
from kinline.errors import ErrorCode, ForbiddenError, InvalidInputError
from kinline.modules.devices.models import Device
from kinline.modules.devices.schemas import DeviceRegistrationRequest, DeviceRegistrationResponse
from kinline.modules.phones.events import get_device_room
from kinline.phone_numbers import parse_number
from kinline.realtime import disconnect_room

# Omits 0, O, 1, I and L, and the letters B, S, U and Z, which resemble 8, 5, V and 2.
PAIRING_CODE_ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY"
PAIRING_CODE_LENGTH = 8
PAIRING_CODE_LIFETIME = timedelta(minutes=15)


def hash_device_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def register_device(body: DeviceRegistrationRequest) -> DeviceRegistrationResponse:
    token = secrets.token_urlsafe(32)
    device = Device(
        token_hash=hash_device_token(token),
        time_zone=body.time_zone,
        region_code=body.region_code,
        number=parse_number(body.number, body.region_code).e164 if body.number else None,
    )
    _assign_pairing_code(device)
    db.session.add(device)
    return DeviceRegistrationResponse.from_row(device, device_token=token)


def renew_pairing_code(device_id: UUID) -> Device:
    # The lock orders this against a concurrent claim of the current code.
    device = db.session.get_one(Device, device_id, with_for_update=True)
    if device.pairing_code is None:
        raise ForbiddenError("device is already paired", code=ErrorCode.DEVICE_ALREADY_PAIRED)
    _assign_pairing_code(device)
    return device


def claim_device(typed_code: str) -> Device:
    """Consume a pairing code. Of two concurrent claims, only one matches the row."""
    code = re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", typed_code)).upper()
    device = db.session.scalar(
        update(Device)
        .where(Device.pairing_code == code, Device.pairing_expires_at > get_current_time())
        .values(pairing_code=None)
        .returning(Device)
    )
    if device is None:
        raise InvalidInputError(
            "code is unknown, used or expired", code=ErrorCode.PAIRING_CODE_INVALID, field="code"
        )
    return device


def revoke_device(device_id: UUID) -> None:
    db.session.execute(delete(Device).where(Device.id == device_id))
    disconnect_room(get_device_room(device_id))


def _assign_pairing_code(device: Device) -> None:
    characters = (secrets.choice(PAIRING_CODE_ALPHABET) for _ in range(PAIRING_CODE_LENGTH))
    device.pairing_code = "".join(characters)
    device.pairing_expires_at = get_current_time() + PAIRING_CODE_LIFETIME
