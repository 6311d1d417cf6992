from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import BackgroundTasks, Depends, FastAPI
from fastapi.requests import HTTPConnection

from homestretch.dependencies import DbSession
from homestretch.leaderboards.broadcaster import Broadcaster, run_broadcaster
from homestretch.leaderboards.entries import get_changed_board_ids


@asynccontextmanager
async def manage_broadcaster(app: FastAPI) -> AsyncIterator[None]:
    async with run_broadcaster(app.state.resources.settings) as broadcaster:
        app.state.broadcaster = broadcaster
        yield


async def get_broadcaster(connection: HTTPConnection) -> Broadcaster:
    broadcaster: Broadcaster = connection.app.state.broadcaster
    return broadcaster


AppBroadcaster = Annotated[Broadcaster, Depends(get_broadcaster)]


async def publish_board_changes(
    db_session: DbSession, broadcaster: AppBroadcaster, background_tasks: BackgroundTasks
) -> None:
    """After the commit and the response, publish the boards that the request has changed."""
    background_tasks.add_task(broadcaster.publish, get_changed_board_ids(db_session))
