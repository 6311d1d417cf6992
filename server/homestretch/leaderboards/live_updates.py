"""One client's WebSocket. The protocol is described in docs/leaderboards.md."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from homestretch.auth.service import authenticate_token
from homestretch.database import open_db_session
from homestretch.errors import UnauthorizedError
from homestretch.leaderboards.broadcaster import Subscription
from homestretch.leaderboards.schemas import AuthenticationMessage
from homestretch.resources import Resources

AUTHENTICATION_TIMEOUT_SEC = 10
MIN_MESSAGE_INTERVAL_SEC = 2


def verify_token(resources: Resources, token: str) -> None:
    with open_db_session(resources.engine) as db_session, db_session.begin():
        authenticate_token(db_session, resources, token)


async def receive_token(websocket: WebSocket) -> str:
    """The token is the first message, because a URL would put it in access logs."""
    try:
        event = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SEC)
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(event["code"])
        return AuthenticationMessage.model_validate_json(event.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        reason = f'expected {{"token": …}} within {AUTHENTICATION_TIMEOUT_SEC} s'
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason) from error


async def authenticate_socket(websocket: WebSocket, resources: Resources) -> None:
    """Uses a database connection only briefly, unlike `DbSession`, which the socket would hold."""
    token = await receive_token(websocket)
    try:
        async with resources.database_semaphore:
            await run_in_threadpool(verify_token, resources, token)
    except UnauthorizedError as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, error.message) from error
    except OperationalError as error:
        reason = "PostgreSQL is unavailable"
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, reason) from error


async def send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            message = await subscription.take_message()
            await websocket.send_text(message.model_dump_json())
            await asyncio.sleep(MIN_MESSAGE_INTERVAL_SEC)


async def stream_until_disconnected(websocket: WebSocket, subscription: Subscription) -> None:
    async with asyncio.TaskGroup() as task_group:
        send_task = task_group.create_task(send_messages(websocket, subscription))
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        send_task.cancel()
