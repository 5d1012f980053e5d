from apiflask import APIBlueprint, EmptySchema

from kinline.modules.devices.auth import device_auth, get_device_phone
from kinline.modules.telemetry import service
from kinline.modules.telemetry.schemas import TelemetryRequest

blueprint = APIBlueprint("telemetry", __name__)


@blueprint.post("/device/telemetry")
@blueprint.auth_required(device_auth)
@blueprint.input(TelemetryRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def send_telemetry(body: TelemetryRequest) -> None:
    service.record_telemetry(get_device_phone(), body)
