"""Bearer authentication of the app's requests."""

from apiflask import HTTPTokenAuth

from kinline.modules.accounts.models import Account, AuthSession
from kinline.modules.accounts.sessions import authenticate_account

account_auth = HTTPTokenAuth(name="AccountToken", description="The JWT that a sign-in returns.")
account_auth.verify_token(authenticate_account)


def get_current_auth_session() -> AuthSession:
    auth_session = account_auth.current_user
    if not isinstance(auth_session, AuthSession):
        raise TypeError("route does not declare account_auth")
    return auth_session


def get_current_account() -> Account:
    return get_current_auth_session().account


def get_account_rate_limit_key() -> str:
    return str(get_current_auth_session().account_id)
