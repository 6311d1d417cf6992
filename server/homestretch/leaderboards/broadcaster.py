"""Relays the ids of changed boards between server instances through one Redis channel."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress

from redis import RedisError
from redis.asyncio import Redis

from homestretch.leaderboards.schemas import ChangedMessage, SubscribedMessage
from homestretch.resources import REDIS_TIMEOUT_SEC
from homestretch.settings import Settings

logger = logging.getLogger(__name__)

RESUBSCRIBE_DELAY_SEC = 1
HEALTH_CHECK_INTERVAL_SEC = 15


class Subscription:
    """Merges everything that one socket has not sent yet into a single message."""

    def __init__(self) -> None:
        self._has_message = asyncio.Event()
        self._is_newly_subscribed = False
        self._board_ids: set[str] = set()

    def notify_subscribed(self) -> None:
        self._is_newly_subscribed = True
        self._has_message.set()

    def notify_changed(self, board_ids: Iterable[str]) -> None:
        self._board_ids.update(board_ids)
        self._has_message.set()

    async def take_message(self) -> SubscribedMessage | ChangedMessage:
        await self._has_message.wait()
        message = (
            SubscribedMessage()
            if self._is_newly_subscribed
            else ChangedMessage(board_ids=sorted(self._board_ids))
        )
        self._has_message.clear()
        self._is_newly_subscribed = False
        self._board_ids.clear()
        return message


class Broadcaster:
    """Holds one Redis subscription for all the sockets of this process."""

    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._subscriptions: set[Subscription] = set()
        self._is_subscribed = False

    async def publish(self, board_ids: set[str]) -> None:
        """Log a failure instead of raising it: the change is already committed."""
        if not board_ids:
            return
        message = ChangedMessage(board_ids=sorted(board_ids))
        try:
            await self._redis.publish(self._channel, message.model_dump_json())
        except RedisError as error:
            logger.warning("leaderboard change was not published: %s", error)

    @contextmanager
    def subscribe(self) -> Iterator[Subscription]:
        subscription = Subscription()
        if self._is_subscribed:
            subscription.notify_subscribed()
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def relay_forever(self) -> None:
        while True:
            try:
                await self._relay_until_disconnected()
            except RedisError as error:
                if self._is_subscribed:
                    logger.warning("leaderboard subscription was lost: %s", error)
                self._is_subscribed = False
            await asyncio.sleep(RESUBSCRIBE_DELAY_SEC)

    async def _relay_until_disconnected(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                event = await pubsub.get_message(timeout=HEALTH_CHECK_INTERVAL_SEC)
                if event is not None and event["type"] == "subscribe":
                    self._is_subscribed = True
                    for subscription in self._subscriptions:
                        subscription.notify_subscribed()
                elif event is not None and event["type"] == "message":
                    board_ids = ChangedMessage.model_validate_json(event["data"]).board_ids
                    for subscription in self._subscriptions:
                        subscription.notify_changed(board_ids)


@asynccontextmanager
async def run_broadcaster(settings: Settings) -> AsyncIterator[Broadcaster]:
    async with Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SEC,
        socket_connect_timeout=REDIS_TIMEOUT_SEC,
        health_check_interval=HEALTH_CHECK_INTERVAL_SEC,
    ) as redis:
        broadcaster = Broadcaster(redis, settings.build_redis_key("leaderboards"))
        relay_task = asyncio.create_task(broadcaster.relay_forever())
        try:
            yield broadcaster
        finally:
            relay_task.cancel()
            with suppress(asyncio.CancelledError):
                await relay_task
