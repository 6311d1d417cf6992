import asyncio

from redis import Redis

from homestretch.auth.identity import IdentityVerifier
from homestretch.clock import Clock
from homestretch.database import create_database_engine
from homestretch.mail import Mailer
from homestretch.rate_limiter import RateLimiter
from homestretch.settings import Settings

REDIS_TIMEOUT_SEC = 2


class Resources:
    """The collaborators and connection pools of one API process. Pools connect on first use."""

    def __init__(
        self, settings: Settings, clock: Clock, mailer: Mailer, identity_verifier: IdentityVerifier
    ) -> None:
        self.settings = settings
        self.clock = clock
        self.mailer = mailer
        self.identity_verifier = identity_verifier
        self.engine = create_database_engine(settings.database_url, settings.database_pool_size)
        self.database_semaphore = asyncio.Semaphore(settings.database_pool_size)
        self.outbound_call_semaphore = asyncio.Semaphore(settings.database_pool_size // 2)
        self.redis = Redis.from_url(
            settings.redis_url,
            socket_timeout=REDIS_TIMEOUT_SEC,
            socket_connect_timeout=REDIS_TIMEOUT_SEC,
        )
        self.rate_limiter = RateLimiter(self.redis, settings)

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()
