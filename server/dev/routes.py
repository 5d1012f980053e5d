from datetime import timedelta

from apiflask import APIBlueprint, EmptySchema
from flask import request
from pydantic import Field
from sqlalchemy import update

from dev.gateways import Outbox, OutboxMessage
from kinline.db import db
from kinline.errors import UnauthenticatedError
from kinline.modules.devices.auth import get_bearer_token
from kinline.modules.devices.models import Device
from kinline.modules.devices.service import hash_device_token
from kinline.modules.phones.models import ManagedPhone
from kinline.schemas import Schema


class OutboxResponse(Schema):
    items: list[OutboxMessage]


class BackdateRequest(Schema):
    minutes: float = Field(ge=0, le=1_000_000)


def create_dev_blueprint(outbox: Outbox) -> APIBlueprint:
    blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.get("/outbox")
    @blueprint.output(OutboxResponse)
    def list_outbox() -> OutboxResponse:
        return OutboxResponse(
            items=outbox.list_messages(request.args.get("to", "").lower() or None)
        )

    @blueprint.post("/backdate")
    @blueprint.input(BackdateRequest, arg_name="body")
    @blueprint.output(EmptySchema, status_code=204)
    def backdate_device(body: BackdateRequest) -> None:
        # Not `device_auth`, which would first move `last_seen_at` to the present.
        _move_timestamps_back(get_bearer_token(), timedelta(minutes=body.minutes))

    return blueprint


def _move_timestamps_back(device_token: str, offset: timedelta) -> None:
    device_id = db.session.scalar(
        update(Device)
        .where(Device.token_hash == hash_device_token(device_token))
        .values(pairing_expires_at=Device.pairing_expires_at - offset)
        .returning(Device.id)
    )
    if device_id is None:
        raise UnauthenticatedError("device token is missing or unknown")
    db.session.execute(
        update(ManagedPhone)
        .where(ManagedPhone.device_id == device_id)
        .values(
            last_seen_at=ManagedPhone.last_seen_at - offset,
            located_at=ManagedPhone.located_at - offset,
        )
    )
