from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import account_auth, get_current_account
from kinline.modules.accounts.schemas import AccountResponse
from kinline.modules.accounts.service import serialize_account
from kinline.modules.profile import service
from kinline.modules.profile.schemas import AccountUpdateRequest

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account")
@blueprint.auth_required(account_auth)
@blueprint.output(AccountResponse)
def get_account() -> AccountResponse:
    return serialize_account(get_current_account())


@blueprint.put("/account")
@blueprint.auth_required(account_auth)
@blueprint.input(AccountUpdateRequest, arg_name="body")
@blueprint.output(AccountResponse)
def update_account(body: AccountUpdateRequest) -> AccountResponse:
    account = get_current_account()
    service.update_account(account, body)
    return serialize_account(account)


@blueprint.delete("/account")
@blueprint.auth_required(account_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_account() -> None:
    """Delete the account. Refused with `lastOwner` while it is the only owner of a phone."""
    service.delete_account(get_current_account())
