"""Authenticates sockets and runs their events as transactions."""

from collections.abc import Callable
from typing import Any, TypeVar

from flask import session as socket_session
from flask_socketio import join_room
from pydantic import Field, ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from kinline.db import commit_transaction
from kinline.error_handlers import describe_error
from kinline.errors import ErrorCode
from kinline.modules.accounts.models import AuthSession
from kinline.modules.accounts.sessions import get_session_room
from kinline.modules.devices.admission import acquire_routine_slot
from kinline.modules.devices.auth import Principal, authenticate_principal, is_device_token
from kinline.modules.phones.events import get_device_room
from kinline.realtime import ClientEvent, socketio
from kinline.schemas import Schema

EventT = TypeVar("EventT", bound=ClientEvent)


class _HandshakeAuth(Schema):
    token: str = Field(max_length=1024)


def register_connection_handler() -> None:
    socketio.on_event("connect", _handle_connect)


def register_event_handler(
    event_class: type[EventT], handler: Callable[[Principal, EventT], None]
) -> None:
    """The event's acknowledgement is empty on success, and otherwise an `ErrorResponse`."""

    def handle_event(payload: object = None, *_extra_arguments: object) -> dict[str, Any] | None:
        try:
            # The token may have been revoked since the handshake.
            principal = authenticate_principal(socket_session["token"])
            handler(principal, event_class.model_validate(payload))
            commit_transaction()
        except Exception as error:
            _, body = describe_error(error)
            return body.model_dump(mode="json", by_alias=True, exclude_none=True)
        return None

    socketio.on_event(event_class.event_name, handle_event)


def _handle_connect(auth: object = None) -> None:
    """A refusal's message is an `ErrorCode`. Only `unauthenticated` is permanent."""
    try:
        token = _HandshakeAuth.model_validate(auth).token
        if is_device_token(token):
            acquire_routine_slot()
        principal = authenticate_principal(token)
        commit_transaction()
    except ValidationError as error:
        raise SocketRefusedError(ErrorCode.UNAUTHENTICATED.value) from error
    except Exception as error:
        _, body = describe_error(error)
        raise SocketRefusedError(body.code.value) from error

    socket_session["token"] = token
    if isinstance(principal, AuthSession):
        join_room(get_session_room(principal.id))
    else:
        join_room(get_device_room(principal.device_id))
