"""Access to Redis. It holds nothing durable, so no request waits for a write to it."""

from functools import cache

from redis import Redis

REDIS_TIMEOUT_SECONDS = 1


@cache
def get_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_keepalive=True,
    )
