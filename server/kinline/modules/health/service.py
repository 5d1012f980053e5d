from datetime import timedelta

from redis import RedisError
from sqlalchemy import func, select

from kinline.clock import get_current_time
from kinline.context import get_config
from kinline.db import db
from kinline.modules.health.schemas import MetricsResponse
from kinline.modules.notifications.models import Delivery, DeliveryStatus
from kinline.redis_client import get_redis_client

SWEEP_HEARTBEAT_LIFETIME = timedelta(minutes=1)


def check_database() -> None:
    db.session.execute(select(1))


def record_sweep_heartbeat() -> None:
    redis_client = get_redis_client(get_config().redis_url)
    redis_client.set(_get_heartbeat_key(), 1, ex=SWEEP_HEARTBEAT_LIFETIME)


def collect_metrics() -> MetricsResponse:
    # Redis comes first, so that no database connection is held while it times out.
    try:
        sweeps_running = bool(get_redis_client(get_config().redis_url).exists(_get_heartbeat_key()))
        redis_available = True
    except RedisError:
        sweeps_running = redis_available = False
    return MetricsResponse(
        oldest_unsent_delivery_age_sec=_get_oldest_unsent_age() // timedelta(seconds=1),
        redis_available=redis_available,
        sweeps_running=sweeps_running,
    )


def _get_oldest_unsent_age() -> timedelta:
    created_at = db.session.scalar(
        select(func.min(Delivery.created_at)).where(Delivery.status == DeliveryStatus.PENDING)
    )
    return get_current_time() - created_at if created_at else timedelta()


def _get_heartbeat_key() -> str:
    return f"{get_config().redis_key_prefix}sweep-heartbeat"
