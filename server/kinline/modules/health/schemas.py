from typing import Literal

from pydantic import Field

from kinline.schemas import Schema


class HealthResponse(Schema):
    status: Literal["ok"]


class MetricsResponse(Schema):
    oldest_unsent_delivery_age_sec: int = Field(description="0 if no delivery is pending.")
    redis_available: bool
    sweeps_running: bool = Field(description="A worker ran a task from beat in the last minute.")
