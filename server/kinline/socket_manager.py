"""Carries Socket.IO events and disconnections between processes, through Redis."""

import json
import time
from collections import deque
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import structlog
from redis import RedisError
from socketio import PubSubManager

from kinline.config import Config
from kinline.redis_client import get_redis_client
from kinline.socket_rooms import RoomManager

RECONNECT_DELAY_SECONDS = 1
MAX_OUTAGE_WAIT_SECONDS = 5

logger = structlog.get_logger()


class SocketManager(PubSubManager, RoomManager):  # type: ignore[misc]
    """`PubSubManager` relays `close_room` to every process, where it disconnects the sockets.

    The library's `RedisManager` blocks the publishing request while Redis hangs, and takes up to
    a minute to subscribe again after an outage.
    """

    def __init__(self, config: Config) -> None:
        PubSubManager.__init__(self, channel=f"{config.redis_key_prefix}socketio")
        self._redis_client = get_redis_client(config.redis_url)
        self._unsent_messages: deque[str] = deque()
        # One thread keeps the messages in order, which video signalling needs.
        self._sender = ThreadPoolExecutor(max_workers=1, thread_name_prefix="event-sender")

    def _publish(self, data: dict[str, object]) -> None:
        self._unsent_messages.append(json.dumps(data))
        self._sender.submit(self._send_batch)

    def _send_batch(self) -> None:
        """Send every unsent message in one round trip. None is sent twice, even after a timeout."""
        batch = [self._unsent_messages.popleft() for _ in range(len(self._unsent_messages))]
        if not batch:
            return
        pipeline = self._redis_client.pipeline(transaction=False)
        for message in batch:
            pipeline.publish(self.channel, message)
        try:
            pipeline.execute()
        except RedisError:
            logger.exception("redis_write_failed")
            self._wait_for_redis()

    def _wait_for_redis(self) -> None:
        """Hold back the next batch, so that a short outage does not lose it too."""
        deadline = time.monotonic() + MAX_OUTAGE_WAIT_SECONDS
        while time.monotonic() < deadline:
            with suppress(RedisError):
                self._redis_client.ping()
                return
            time.sleep(RECONNECT_DELAY_SECONDS)

    def _listen(self) -> Iterator[bytes]:
        while True:
            try:
                with self._redis_client.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():  # type: ignore[no-untyped-call]
                        yield message["data"]
            except RedisError:
                logger.warning("redis_subscription_lost")
                time.sleep(RECONNECT_DELAY_SECONDS)
