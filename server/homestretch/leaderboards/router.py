from contextlib import suppress
from typing import Annotated

from fastapi import APIRouter, Depends, Path, WebSocket, WebSocketDisconnect

from homestretch.auth.dependencies import CurrentUser, get_current_user
from homestretch.dependencies import AppResources, DbSession, Now
from homestretch.leaderboards import service
from homestretch.leaderboards.dependencies import AppBroadcaster, manage_broadcaster
from homestretch.leaderboards.live_updates import authenticate_socket, stream_until_disconnected
from homestretch.leaderboards.schemas import ClassLeaderboardSummary, Leaderboard

router = APIRouter(prefix="/leaderboards", tags=["leaderboards"], lifespan=manage_broadcaster)


@router.get("", dependencies=[Depends(get_current_user)])
def list_class_leaderboards(db_session: DbSession, now: Now) -> list[ClassLeaderboardSummary]:
    """One per published machine class: those with a season first, then by title."""
    return service.list_class_leaderboards(db_session, now)


@router.get("/{board_id}")
def get_leaderboard(
    board_id: Annotated[str, Path(max_length=100)],
    db_session: DbSession,
    user: CurrentUser,
    now: Now,
) -> Leaderboard:
    """The top 50 and the caller's entry of `distance`, `minutes`, or a class or season board."""
    return service.get_leaderboard(db_session, board_id, user.id, now)


@router.websocket("/updates")
async def stream_leaderboard_updates(
    websocket: WebSocket, resources: AppResources, broadcaster: AppBroadcaster
) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        await authenticate_socket(websocket, resources)
        with broadcaster.subscribe() as subscription:
            await stream_until_disconnected(websocket, subscription)
