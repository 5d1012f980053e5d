from sqlalchemy import select

from kinline.db import commit_transaction, db
from kinline.errors import ErrorCode, InvalidInputError
from kinline.modules.accounts.email_codes import consume_email_code
from kinline.modules.accounts.models import Account, AuthSession
from kinline.modules.accounts.passwords import hash_password, verify_password
from kinline.modules.accounts.schemas import (
    AccountResponse,
    LoginRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    RegisterRequest,
    SessionResponse,
)
from kinline.modules.accounts.sessions import (
    create_auth_session,
    encode_token,
    revoke_account_sessions,
)
from kinline.phone_numbers import format_number


def register_account(body: RegisterRequest) -> AuthSession:
    consume_email_code(body.email, body.code)
    if find_account(body.email):
        raise InvalidInputError(
            "email already has an account", code=ErrorCode.ACCOUNT_EXISTS, field="email"
        )
    account = Account(
        email=body.email,
        display_name=body.display_name,
        language=body.language,
        password_hash=hash_password(body.password) if body.password else None,
    )
    return create_auth_session(account)


def log_in(body: LoginRequest) -> AuthSession:
    if body.code is not None:
        return create_auth_session(_get_account_by_code(body.email, body.code))
    return create_auth_session(_get_account_by_password(body.email, body.password or ""))


def reset_password(body: PasswordResetRequest) -> AuthSession:
    account = _get_account_by_code(body.email, body.code)
    account.password_hash = hash_password(body.password)
    revoke_account_sessions(account.id)
    return create_auth_session(account)


def change_password(auth_session: AuthSession, body: PasswordChangeRequest) -> None:
    account = auth_session.account
    current_password = body.current_password or ""
    if account.password_hash and not verify_password(current_password, account.password_hash):
        raise InvalidInputError(
            "currentPassword does not match",
            code=ErrorCode.PASSWORD_INCORRECT,
            field="currentPassword",
        )
    account.password_hash = hash_password(body.new_password)
    revoke_account_sessions(account.id, except_id=auth_session.id)


def find_account(email: str) -> Account | None:
    return db.session.scalar(select(Account).where(Account.email == email))


def serialize_account(account: Account) -> AccountResponse:
    return AccountResponse.from_row(
        account,
        formatted_phone_number=account.phone_number and format_number(account.phone_number, None),
        has_password=account.password_hash is not None,
    )


def serialize_auth_session(auth_session: AuthSession) -> SessionResponse:
    return SessionResponse(
        token=encode_token(auth_session), account=serialize_account(auth_session.account)
    )


def _get_account_by_code(email: str, code: str) -> Account:
    consume_email_code(email, code)
    account = find_account(email)
    if account is None:
        raise InvalidInputError(
            "email has no account", code=ErrorCode.ACCOUNT_NOT_FOUND, field="email"
        )
    return account


def _get_account_by_password(email: str, password: str) -> Account:
    account = find_account(email)
    # Releases the connection: a burst of sign-ins waiting to be hashed must not drain the pool.
    commit_transaction()
    is_match = verify_password(password, account.password_hash if account else None)
    if account is None or not is_match or not _lock_unchanged_password(account):
        raise InvalidInputError(
            "email and password do not match", code=ErrorCode.CREDENTIALS_INVALID, field="password"
        )
    return account


def _lock_unchanged_password(account: Account) -> bool:
    """Return whether `account.password_hash` is still current, and keep it so until commit.

    Otherwise a sign-in that overlaps a password reset creates a session that the reset misses.
    """
    statement = select(Account.id).filter_by(id=account.id, password_hash=account.password_hash)
    return db.session.scalar(statement.with_for_update(read=True)) is not None
