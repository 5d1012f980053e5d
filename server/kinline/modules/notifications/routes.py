from apiflask import APIBlueprint, EmptySchema

from kinline.modules.accounts.auth import (
    account_auth,
    get_account_rate_limit_key,
    get_current_account,
    get_current_auth_session,
)
from kinline.modules.notifications import service
from kinline.modules.notifications.models import Channel
from kinline.modules.notifications.schemas import ChannelsResponse, PushTokenRequest
from kinline.rate_limits import limiter

blueprint = APIBlueprint("notifications", __name__)


@blueprint.post("/account/push-tokens")
@blueprint.auth_required(account_auth)
@blueprint.input(PushTokenRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def register_push_token(body: PushTokenRequest) -> None:
    service.register_push_token(get_current_auth_session(), body)


@blueprint.get("/account/channels")
@blueprint.auth_required(account_auth)
@blueprint.output(ChannelsResponse)
def get_channels() -> ChannelsResponse:
    """Report whether each channel can reach the signed-in account."""
    account = get_current_account()
    return ChannelsResponse(
        push=service.get_channel_status(account, Channel.PUSH),
        sms=service.get_channel_status(account, Channel.SMS),
        email=service.get_channel_status(account, Channel.EMAIL),
    )


@blueprint.post("/account/test-alert")
@blueprint.auth_required(account_auth)
@blueprint.output(EmptySchema, status_code=202)
@limiter.limit("5/hour", key_func=get_account_rate_limit_key)
def send_test_alert() -> None:
    service.send_test_alert(get_current_account())
