import math
import time

from limits import RateLimitItemPerHour
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import Redis

from homestretch.errors import RateLimitedError
from homestretch.settings import Settings


class RateLimiter:
    """Hourly limits, counted in Redis so that they hold across server instances."""

    def __init__(self, redis: Redis, settings: Settings) -> None:
        storage = RedisStorage(
            settings.redis_url,
            connection_pool=redis.connection_pool,
            key_prefix=settings.build_redis_key("limits"),
        )
        self._strategy = MovingWindowRateLimiter(storage)

    def consume(self, limit_name: str, key: str, count_per_hour: int) -> None:
        """Count one request for `key`, or raise `RateLimitedError`."""
        limit = RateLimitItemPerHour(count_per_hour)
        if not self._strategy.hit(limit, limit_name, key):
            reset_time = self._strategy.get_window_stats(limit, limit_name, key).reset_time
            raise RateLimitedError(limit_name, max(1, math.ceil(reset_time - time.time())))
