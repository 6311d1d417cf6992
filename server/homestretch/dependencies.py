from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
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


async def reserve_database_connection(resources: AppResources) -> AsyncIterator[None]:
    """Queue on the event loop, not in the thread pool.

    Otherwise requests that wait for a connection can occupy every thread, and deadlock with the
    requests that hold a connection and need a thread for their next step.
    """
    async with resources.database_semaphore:
        yield


async def limit_outbound_calls(resources: AppResources) -> AsyncIterator[None]:
    """Keep a stalled SMTP server or identity provider from occupying every database connection."""
    async with resources.outbound_call_semaphore:
        yield


def get_db_session(
    resources: AppResources,
    _: Annotated[None, Depends(reserve_database_connection, scope="function")],
) -> Iterator[Session]:
    with open_db_session(resources.engine) as db_session:
        yield db_session
        db_session.commit()


Now = Annotated[datetime, Depends(get_now)]
ClientIp = Annotated[str, Depends(get_client_ip)]
# The function scope commits before the response is sent and before background tasks run.
DbSession = Annotated[Session, Depends(get_db_session, scope="function")]
