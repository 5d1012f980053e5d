"""Carries Socket.IO events and disconnections between processes, through Redis."""

import json
import time
from collections import deque
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor

import structlog
from redis import RedisError
from socketio import PubSubManager

from kinline.config import Config
from kinline.redis_client import get_redis_client
from kinline.socket_rooms import RoomManager

RESUBSCRIBE_DELAY_SECONDS = 1

Message = dict[str, object]

logger = structlog.get_logger()


class SocketManager(PubSubManager, RoomManager):  # type: ignore[misc]
    """`PubSubManager` relays `close_room` to every process, where it disconnects the sockets.

    The library's `RedisManager` blocks the publishing request while Redis hangs, and takes up to
    a minute to subscribe again after an outage.
    """

    def __init__(self, config: Config) -> None:
        PubSubManager.__init__(self, channel=f"{config.redis_key_prefix}socketio")
        self._redis_client = get_redis_client(config.redis_url)
        self._unsent_messages: deque[Message] = deque()
        # One thread keeps the messages in order, which video signalling needs.
        self._sender = ThreadPoolExecutor(max_workers=1, thread_name_prefix="event-sender")

    def _publish(self, data: Message) -> None:
        self._unsent_messages.append(data)
        self._sender.submit(self._send_batch)

    def _send_batch(self) -> None:
        """Send every unsent message in one JSON array. A failure drops them all."""
        batch = [self._unsent_messages.popleft() for _ in range(len(self._unsent_messages))]
        if not batch:
            return
        try:
            self._redis_client.publish(self.channel, json.dumps(batch))
        except RedisError:
            logger.exception("redis_write_failed")

    def _listen(self) -> Iterator[Message]:
        while True:
            try:
                with self._redis_client.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self.channel)
                    for batch in subscription.listen():  # type: ignore[no-untyped-call]
                        yield from json.loads(batch["data"])
            except RedisError:
                logger.warning("redis_subscription_lost")
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)
