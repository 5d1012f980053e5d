from apiflask import APIBlueprint

from kinline.modules.devices import service
from kinline.modules.devices.auth import device_auth, get_current_device
from kinline.modules.devices.schemas import (
    DeviceRegistrationRequest,
    DeviceRegistrationResponse,
    PairingCodeResponse,
)
from kinline.rate_limits import IP_ADDRESS_LIMIT, limiter

blueprint = APIBlueprint("devices", __name__)


@blueprint.post("/device/register")
@blueprint.input(DeviceRegistrationRequest, arg_name="body")
@blueprint.output(DeviceRegistrationResponse, status_code=201)
@limiter.limit(IP_ADDRESS_LIMIT)
def register_device(body: DeviceRegistrationRequest) -> DeviceRegistrationResponse:
    return service.register_device(body)


@blueprint.post("/device/pairing-code")
@blueprint.auth_required(device_auth)
@blueprint.output(PairingCodeResponse, status_code=201)
@limiter.limit("10/minute", key_func=lambda: str(get_current_device().device_id))
def renew_pairing_code() -> PairingCodeResponse:
    return PairingCodeResponse.from_row(service.renew_pairing_code(get_current_device().device_id))
