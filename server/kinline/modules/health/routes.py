from apiflask import APIBlueprint

from kinline.modules.health import service
from kinline.modules.health.schemas import HealthResponse, MetricsResponse

blueprint = APIBlueprint("health", __name__)


@blueprint.get("/health")
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    return HealthResponse(status="ok")


@blueprint.get("/health/ready")
@blueprint.output(HealthResponse)
def get_readiness() -> HealthResponse:
    """Answer 503 without PostgreSQL. Redis is not checked: emergency dials work without it."""
    service.check_database()
    return HealthResponse(status="ok")


@blueprint.get("/health/metrics")
@blueprint.output(MetricsResponse)
def get_metrics() -> MetricsResponse:
    """Report whether alerts are being raised and sent."""
    return service.collect_metrics()
