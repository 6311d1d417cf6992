import asyncio
from dataclasses import replace
from typing import Any
from uuid import UUID

from arq import Worker, cron, func
from arq.connections import RedisSettings
from pydantic_core import from_json, to_json
from redis import exceptions as redis_errors
from redis.asyncio.retry import Retry
from redis.backoff import ConstantBackoff
from sqlalchemy import Engine

from homestretch.auth.codes import delete_expired_codes
from homestretch.auth.service import delete_expired_auth_sessions
from homestretch.clock import Clock
from homestretch.database import open_db_session
from homestretch.deletion.service import list_deleted_user_ids, purge_user
from homestretch.exports.jobs import build_export, expire_exports, list_exporting_user_ids
from homestretch.jobs.queue import JobName, enqueue_job, get_queue_name
from homestretch.settings import Settings

# An export holds three database connections, and the engine's pool has fifteen.
MAX_CONCURRENT_JOB_COUNT = 4


def sweep_database(engine: Engine, settings: Settings, clock: Clock) -> list[tuple[JobName, UUID]]:
    """Delete what has expired, and return the jobs that are requested but not finished."""
    expire_exports(engine, settings, clock.now())
    with open_db_session(engine) as db_session, db_session.begin():
        delete_expired_codes(db_session, clock.now())
        delete_expired_auth_sessions(db_session, clock.now())
        return [
            *((JobName.BUILD_EXPORT, user_id) for user_id in list_exporting_user_ids(db_session)),
            *((JobName.PURGE_USER, user_id) for user_id in list_deleted_user_ids(db_session)),
        ]


def create_worker(engine: Engine, settings: Settings, clock: Clock, **options: Any) -> Worker:
    """`options` are passed to arq's `Worker`."""

    async def run_export(ctx: dict[Any, Any], user_id: str) -> None:
        await asyncio.to_thread(build_export, engine, settings, clock, UUID(user_id))

    async def run_purge(ctx: dict[Any, Any], user_id: str) -> None:
        await asyncio.to_thread(purge_user, engine, settings, UUID(user_id))

    async def run_sweep(ctx: dict[Any, Any], *args: Any, **kwargs: Any) -> None:
        for name, user_id in await asyncio.to_thread(sweep_database, engine, settings, clock):
            await enqueue_job(ctx["redis"], settings, name, user_id)

    return Worker(
        functions=[
            func(run_export, name=JobName.BUILD_EXPORT),
            func(run_purge, name=JobName.PURGE_USER),
        ],
        # The name is part of the job's Redis key. It runs at startup and then once a minute.
        cron_jobs=[cron(run_sweep, name=settings.build_redis_key("sweep"), run_at_startup=True)],
        queue_name=get_queue_name(settings),
        redis_settings=replace(
            RedisSettings.from_dsn(settings.redis_url),
            # Without unlimited retries, arq exits when Redis restarts.
            retry=Retry(ConstantBackoff(1), retries=-1),
            # A refused connection reaches the retry policy as a plain OSError.
            retry_on_error=[redis_errors.ConnectionError, redis_errors.TimeoutError, OSError],
        ),
        max_jobs=MAX_CONCURRENT_JOB_COUNT,
        # A kept result would block the next job with the same id.
        keep_result=0,
        job_serializer=to_json,
        job_deserializer=from_json,
        **options,
    )
