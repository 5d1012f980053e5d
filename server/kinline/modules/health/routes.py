from typing import Literal

from apiflask import APIBlueprint

from kinline.schemas import Schema

blueprint = APIBlueprint("health", __name__)


class HealthResponse(Schema):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    return HealthResponse(status="ok")
