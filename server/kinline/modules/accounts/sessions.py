"""Revocable sign-ins, the JWTs that name them and the socket rooms that belong to them."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, Select, bindparam, delete, select

from kinline.clock import get_current_time
from kinline.context import get_config
from kinline.db import db
from kinline.errors import UnauthenticatedError
from kinline.modules.accounts.models import Account, AuthSession
from kinline.realtime import ServerEvent, disconnect_room, publish_event
from kinline.statements import CURRENT_TIME

SESSION_LIFETIME = timedelta(days=180)
JWT_ALGORITHM = "HS256"
IS_LIVE_SESSION = AuthSession.expires_at > CURRENT_TIME
SELECT_AUTH_SESSION = select(AuthSession).where(AuthSession.id == bindparam("id"))


def create_auth_session(account: Account) -> AuthSession:
    auth_session = AuthSession(account=account, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(auth_session)
    db.session.flush()
    return auth_session


def renew_auth_session(auth_session: AuthSession) -> None:
    auth_session.expires_at = get_current_time() + SESSION_LIFETIME


def encode_token(auth_session: AuthSession) -> str:
    claims = {
        "sub": str(auth_session.account_id),
        "sid": str(auth_session.id),
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, _load_signing_key(), JWT_ALGORITHM)


def authenticate_account(token: str) -> AuthSession:
    try:
        claims = jwt.decode(token, _load_signing_key(), [JWT_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError("bearer token is missing, malformed or expired") from error
    auth_session = db.session.scalar(SELECT_AUTH_SESSION, {"id": UUID(claims["sid"])})
    if auth_session is None:
        raise UnauthenticatedError("bearer token names a revoked session")
    return auth_session


def revoke_auth_session(auth_session: AuthSession) -> None:
    _revoke_auth_sessions(AuthSession.id == auth_session.id)


def revoke_account_sessions(account_id: UUID, *, except_id: UUID | None = None) -> None:
    _revoke_auth_sessions(AuthSession.account_id == account_id, AuthSession.id != except_id)


def get_session_room(auth_session_id: UUID) -> str:
    return f"session:{auth_session_id}"


def publish_to_session(auth_session_id: UUID, event: ServerEvent) -> None:
    publish_to_sessions([auth_session_id], event)


def publish_to_sessions(auth_session_ids: Iterable[UUID], event: ServerEvent) -> None:
    publish_event(map(get_session_room, auth_session_ids), event)


def publish_to_accounts(account_ids: list[UUID] | Select[UUID | None], event: ServerEvent) -> None:
    """Address each live session, so a revoked one gets nothing even if its socket stayed open."""
    auth_session_ids = db.session.scalars(
        select(AuthSession.id).where(AuthSession.account_id.in_(account_ids), IS_LIVE_SESSION)
    )
    publish_to_sessions(auth_session_ids, event)


def _load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_config().secret_key.get_secret_value(), JWT_ALGORITHM)


def _revoke_auth_sessions(*conditions: ColumnElement[bool]) -> None:
    statement = delete(AuthSession).where(*conditions).returning(AuthSession.id)
    for auth_session_id in db.session.scalars(statement):
        disconnect_room(get_session_room(auth_session_id))
