from apiflask import APIBlueprint, EmptySchema
from flask import request

from kinline.modules.accounts import service, sessions
from kinline.modules.accounts.auth import (
    account_auth,
    get_account_rate_limit_key,
    get_current_auth_session,
)
from kinline.modules.accounts.email_codes import send_email_code
from kinline.modules.accounts.schemas import (
    CodeRequest,
    EmailRequest,
    LoginRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    RegisterRequest,
    SessionResponse,
)
from kinline.rate_limits import IP_ADDRESS_LIMIT, is_failure, limiter

WRONG_GUESS_LIMIT = "10/15 minutes;50/day"

blueprint = APIBlueprint("auth", __name__)


def _get_email_key() -> str:
    return EmailRequest.model_validate(request.get_json(force=True)).email


def _get_credential_key() -> str:
    """Passwords and codes count separately, so guessing one does not lock out the other."""
    has_code = request.get_json(force=True).get("code") is not None
    return f"{'code' if has_code else 'password'}:{_get_email_key()}"


limit_wrong_credentials = limiter.shared_limit(
    WRONG_GUESS_LIMIT, scope="credentials", key_func=_get_credential_key, deduct_when=is_failure
)


@blueprint.post("/auth/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=202)
@limiter.limit(IP_ADDRESS_LIMIT)
@limiter.limit("5/10 minutes;30/day", key_func=_get_email_key)
def request_code(body: CodeRequest) -> None:
    """E-mail a one-time code. The response is the same whether or not the account exists."""
    send_email_code(body.email, body.language)


@blueprint.post("/auth/register")
@blueprint.input(RegisterRequest, arg_name="body")
@blueprint.output(SessionResponse, status_code=201)
@limiter.limit(IP_ADDRESS_LIMIT)
@limit_wrong_credentials
def register_account(body: RegisterRequest) -> SessionResponse:
    return service.serialize_auth_session(service.register_account(body))


@blueprint.post("/auth/login")
@blueprint.input(LoginRequest, arg_name="body")
@blueprint.output(SessionResponse)
@limiter.limit(IP_ADDRESS_LIMIT)
# Wrong guesses are counted after they fail; this bounds how many run in parallel before that.
@limiter.limit("30/minute", key_func=_get_credential_key)
@limit_wrong_credentials
def log_in(body: LoginRequest) -> SessionResponse:
    return service.serialize_auth_session(service.log_in(body))


@blueprint.post("/auth/password-reset")
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output(SessionResponse)
@limiter.limit(IP_ADDRESS_LIMIT)
@limit_wrong_credentials
def reset_password(body: PasswordResetRequest) -> SessionResponse:
    """Set a new password, revoke the account's other sessions and sign in."""
    return service.serialize_auth_session(service.reset_password(body))


@blueprint.post("/auth/refresh")
@blueprint.auth_required(account_auth)
@blueprint.output(SessionResponse)
def refresh_session() -> SessionResponse:
    auth_session = get_current_auth_session()
    sessions.renew_auth_session(auth_session)
    return service.serialize_auth_session(auth_session)


@blueprint.post("/auth/logout")
@blueprint.auth_required(account_auth)
@blueprint.output(EmptySchema, status_code=204)
def log_out() -> None:
    sessions.revoke_auth_session(get_current_auth_session())


@blueprint.post("/auth/logout-all")
@blueprint.auth_required(account_auth)
@blueprint.output(EmptySchema, status_code=204)
def log_out_everywhere() -> None:
    sessions.revoke_account_sessions(get_current_auth_session().account_id)


@blueprint.put("/account/password")
@blueprint.auth_required(account_auth)
@blueprint.input(PasswordChangeRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
@limiter.limit(WRONG_GUESS_LIMIT, key_func=get_account_rate_limit_key)
def change_password(body: PasswordChangeRequest) -> None:
    service.change_password(get_current_auth_session(), body)
