from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from anyio import CancelScope
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from homestretch.database import open_db_session
from homestretch.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def get_now(resources: AppResources) -> datetime:
    return resources.clock.now()


async def get_client_ip(connection: HTTPConnection) -> str:
    """Uvicorn takes this address from X-Forwarded-For when the peer is in FORWARDED_ALLOW_IPS."""
    return connection.client.host if connection.client else "unknown"


async def limit_outbound_calls(resources: AppResources) -> AsyncIterator[None]:
    """Keep a stalled SMTP server or identity provider from occupying every database connection."""
    async with resources.outbound_call_semaphore:
        yield


async def get_db_session(resources: AppResources) -> AsyncIterator[Session]:
    """Wait for a connection on the event loop, not in the thread pool.

    Otherwise waiting requests can occupy every thread, and deadlock with the requests that hold a
    connection and need a thread for their next step.
    """
    async with resources.database_semaphore:
        db_session = open_db_session(resources.engine)
        try:
            yield db_session
            if db_session.in_transaction():
                await run_in_threadpool(db_session.commit)
        except BaseException:
            with CancelScope(shield=True):
                await run_in_threadpool(db_session.close)
            raise


Now = Annotated[datetime, Depends(get_now)]
ClientIp = Annotated[str, Depends(get_client_ip)]
# The function scope commits before the response is sent and before background tasks run.
DbSession = Annotated[Session, Depends(get_db_session, scope="function")]
