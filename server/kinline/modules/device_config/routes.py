from apiflask import APIBlueprint

from kinline.modules.device_config.schemas import DeviceConfigResponse
from kinline.modules.device_config.service import build_device_config
from kinline.modules.devices.admission import use_routine_slot
from kinline.modules.devices.auth import device_auth, get_device_phone

blueprint = APIBlueprint("device_config", __name__, tag="Device config")


@blueprint.get("/device/config")
@use_routine_slot
@blueprint.auth_required(device_auth)
@blueprint.output(DeviceConfigResponse)
def get_device_config() -> DeviceConfigResponse:
    return build_device_config(get_device_phone())
