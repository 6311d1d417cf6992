"""Schedules jobs in Redis. The request itself is a row in PostgreSQL, so a lost job is harmless."""

import logging
from dataclasses import replace
from enum import StrEnum
from uuid import UUID

from arq import ArqRedis, create_pool
from arq.connections import RedisSettings
from pydantic_core import to_json
from redis import RedisError

from homestretch.settings import Settings

logger = logging.getLogger(__name__)


class JobName(StrEnum):
    BUILD_EXPORT = "build_export"
    PURGE_USER = "purge_user"


def get_queue_name(settings: Settings) -> str:
    return settings.build_redis_key("jobs")


async def enqueue_job(redis: ArqRedis, settings: Settings, name: JobName, user_id: UUID) -> None:
    """Do nothing when the same job is already queued or running."""
    await redis.enqueue_job(
        name,
        str(user_id),
        _job_id=settings.build_redis_key(f"{name}:{user_id}"),
        _queue_name=get_queue_name(settings),
    )


async def try_enqueue_job(settings: Settings, name: JobName, user_id: UUID) -> None:
    """Start the job now if Redis answers. Otherwise the worker's next sweep starts it."""
    redis_settings = replace(RedisSettings.from_dsn(settings.redis_url), conn_retries=0)
    try:
        async with await create_pool(redis_settings, job_serializer=to_json) as redis:
            await enqueue_job(redis, settings, name, user_id)
    except (RedisError, OSError) as error:
        logger.warning("job %s was not enqueued: %s", name, error)
