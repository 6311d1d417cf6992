import asyncio

import pytest
from arq import create_pool
from sqlalchemy import make_url

from dev.databases import delete_redis_keys
from homestretch.jobs.queue import JobName
from homestretch.jobs.worker import create_worker, sweep_database
from tests.member_data import dump_tables
from tests.support import request_code
from tests.tcp_proxy import TcpProxy


@pytest.fixture
def run_worker(engine, settings, clock):
    """Return a function that runs a real worker until its queue is empty."""

    async def run(has_sweep):
        worker = create_worker(
            engine, settings, clock, burst=True, poll_delay=0.01, handle_signals=False
        )
        if not has_sweep:
            worker.cron_jobs.clear()
        await worker.async_run()
        await worker.pool.aclose()

    return lambda *, has_sweep: asyncio.run(run(has_sweep))


def test_each_export_request_enqueues_its_job(member, run_worker):
    for _ in range(2):
        member.post("/me/export")

        run_worker(has_sweep=False)

        assert member.get("/me/export").json()["state"] == "ready"


def test_deletion_request_enqueues_its_job(member, run_worker, engine):
    member.delete("/me")

    run_worker(has_sweep=False)

    assert dump_tables(engine)["user_account"] == set()


def test_sweep_restarts_jobs_that_redis_lost(member, other_member, run_worker, engine, settings):
    member.post("/me/export")
    other_member.delete("/me")
    delete_redis_keys(settings)

    run_worker(has_sweep=True)

    assert member.get("/me/export").json()["state"] == "ready"
    assert len(dump_tables(engine)["user_account"]) == 1


def test_idle_worker_reconnects_after_redis_refused_connections(engine, settings, clock):
    async def ping_across_outage():
        redis_url = make_url(settings.redis_url)
        proxy = TcpProxy(redis_url.host, redis_url.port or 6379)
        await proxy.start()
        proxy_url = redis_url.set(host="127.0.0.1", port=proxy.port).render_as_string(False)
        proxy_settings = settings.model_copy(update={"redis_url": proxy_url})
        worker = create_worker(engine, proxy_settings, clock, handle_signals=False)
        async with await create_pool(worker.redis_settings) as redis:
            proxy.stop()
            await asyncio.sleep(0.1)
            ping = asyncio.create_task(redis.ping())
            await asyncio.sleep(0.1)
            await proxy.start()
            result = await ping
        proxy.stop()
        return result

    assert asyncio.run(ping_across_outage())


def test_sweep_lists_only_unfinished_jobs(
    member, other_member, run_worker, engine, settings, clock
):
    other_member.post("/me/export")
    run_worker(has_sweep=False)
    member.post("/me/export")

    assert sweep_database(engine, settings, clock) == [(JobName.BUILD_EXPORT, member.id)]


def test_sweep_deletes_only_expired_codes(client, mailer, engine, settings, clock):
    request_code(client, mailer, "expired@example.com")
    clock.advance(minutes=10)
    request_code(client, mailer, "current@example.com")

    sweep_database(engine, settings, clock)

    (row,) = dump_tables(engine)["sign_in_code"]
    assert "current@example.com" in row


def test_sweep_deletes_only_expired_auth_sessions(create_member, engine, settings, clock):
    create_member()
    clock.advance(days=90)
    current_member = create_member()

    sweep_database(engine, settings, clock)

    (row,) = dump_tables(engine)["auth_session"]
    assert str(current_member.id) in row
