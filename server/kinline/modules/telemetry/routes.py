from collections.abc import Callable
from functools import wraps
from typing import TypeVar

from apiflask import APIBlueprint, EmptySchema

from kinline.modules.devices.auth import device_auth, get_bearer_token
from kinline.modules.telemetry import service
from kinline.modules.telemetry.schemas import TelemetryRequest
from kinline.modules.telemetry.snapshots import PhoneSnapshot, load_snapshot

ResultT = TypeVar("ResultT")

blueprint = APIBlueprint("telemetry", __name__)


def _require_snapshot(view: Callable[..., ResultT]) -> Callable[[], ResultT]:
    """Authenticate before the body is validated, as `device_auth` does, but without the lock."""

    @wraps(view)
    def call_view() -> ResultT:
        return view(snapshot=load_snapshot(get_bearer_token()))

    return call_view


@blueprint.post("/device/telemetry")
@blueprint.doc(security=device_auth.name)
@_require_snapshot
@blueprint.input(TelemetryRequest, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def send_telemetry(snapshot: PhoneSnapshot, body: TelemetryRequest) -> None:
    service.record_telemetry(snapshot, body)
