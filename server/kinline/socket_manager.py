"""Carries Socket.IO events and disconnections between processes, through Redis."""

import json
import time
from collections.abc import Iterator
from functools import partial

import structlog
from redis import RedisError
from socketio import Manager, PubSubManager

from kinline.config import Config
from kinline.redis_client import get_redis_client, submit_redis_write

RESUBSCRIBE_DELAY_SECONDS = 1

logger = structlog.get_logger()


class _DisconnectingManager(Manager):  # type: ignore[misc]
    def close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in list(self.get_participants(namespace, room)):
            self.server.disconnect(socket_id, namespace=namespace, ignore_queue=True)


class SocketManager(PubSubManager, _DisconnectingManager):  # type: ignore[misc]
    """`PubSubManager` relays `close_room` to every process, where it disconnects the sockets.

    The library's `RedisManager` blocks the publishing request while Redis hangs, and takes up to
    a minute to subscribe again after an outage.
    """

    def __init__(self, config: Config) -> None:
        super().__init__(channel=f"{config.redis_key_prefix}socketio")
        self._redis_client = get_redis_client(config.redis_url)

    def _publish(self, data: dict[str, object]) -> None:
        submit_redis_write(partial(self._redis_client.publish, self.channel, json.dumps(data)))

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                with self._redis_client.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():  # type: ignore[no-untyped-call]
                        yield message["data"]
            except RedisError:
                logger.warning("redis_subscription_lost")
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)
