"""Sockets connect to a real Uvicorn server. Members write through a second application instance."""

import asyncio
import json
import socket
from contextlib import ExitStack, contextmanager
from threading import Thread
from uuid import uuid4

import pytest
import uvicorn
from fastapi.testclient import TestClient
from redis import Redis
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

from homestretch.app import create_app
from homestretch.leaderboards import broadcaster, live_updates
from tests.factories import build_profile
from tests.leaderboard_support import (
    CLASS_BOARD_ID,
    SEASON_BOARD_ID,
    get_own_value,
    upload_class_workout,
    upload_workout,
)
from tests.support import Member

RECEIVE_TIMEOUT_SEC = 20
WEEKLY_BOARDS_CHANGED = {"type": "changed", "boardIds": ["distance", "minutes"]}


@pytest.fixture(autouse=True)
def shorten_delays(monkeypatch):
    monkeypatch.setattr(live_updates, "MIN_MESSAGE_INTERVAL_SEC", 0)
    monkeypatch.setattr(broadcaster, "RESUBSCRIBE_DELAY_SEC", 0.05)


@pytest.fixture
def create_instance(settings, clock, mailer, identity_verifier):
    def create(**setting_overrides):
        instance_settings = settings.model_copy(update=setting_overrides)
        return create_app(instance_settings, clock, mailer, identity_verifier)

    return create


@contextmanager
def serve(app):
    """Yield the socket URL of `app`. Connections queue until the server has started."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None))
        thread = Thread(target=server.run, args=([listener],))
        url = f"ws://127.0.0.1:{listener.getsockname()[1]}/leaderboards/updates"
        thread.start()
        try:
            yield url
        finally:
            server.should_exit = True
            thread.join()


@pytest.fixture
def redis_client_name():
    return f"homestretch-test-{uuid4().hex}"


@pytest.fixture
def socket_url(create_instance, settings, redis_client_name):
    redis_url = f"{settings.redis_url}?client_name={redis_client_name}"
    with serve(create_instance(redis_url=redis_url)) as url:
        yield url


def receive_message(websocket):
    return json.loads(websocket.recv(RECEIVE_TIMEOUT_SEC))


def receive_close_code(websocket):
    with pytest.raises(ConnectionClosedError) as error:
        receive_message(websocket)
    return error.value.rcvd.code


@pytest.fixture
def subscribe(socket_url, other_member):
    with ExitStack() as exit_stack:

        def open_socket():
            websocket = exit_stack.enter_context(connect(socket_url, proxy=None))
            websocket.send(json.dumps({"token": other_member.token}))
            assert receive_message(websocket) == {"type": "subscribed"}
            return websocket

        yield open_socket


def test_an_upload_to_one_instance_reaches_every_socket_of_another(subscribe, member):
    websockets = [subscribe(), subscribe()]

    upload_workout(member)

    assert [receive_message(websocket) for websocket in websockets] == [WEEKLY_BOARDS_CHANGED] * 2


@pytest.mark.usefixtures("catalogue")
def test_a_class_workout_also_changes_its_class_and_season_boards(subscribe, member):
    websocket = subscribe()

    upload_class_workout(member)

    expected_board_ids = [CLASS_BOARD_ID, "distance", "minutes", SEASON_BOARD_ID]
    assert receive_message(websocket)["boardIds"] == expected_board_ids


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        pytest.param("DELETE", "/sessions/{id}", None, id="workout deletion"),
        pytest.param("PUT", "/me", build_profile(leaderboardOptIn=False), id="opt-out"),
        pytest.param("PUT", "/me", build_profile(displayName="Lexi"), id="rename"),
        pytest.param("DELETE", "/me", None, id="account deletion"),
    ],
)
def test_reports_other_changes_to_entries(subscribe, member, method, path, body):
    websocket = subscribe()
    workout = upload_workout(member)
    receive_message(websocket)

    member.request(method, path.format(id=workout["id"]), json=body).raise_for_status()

    assert receive_message(websocket) == WEEKLY_BOARDS_CHANGED


def test_does_not_report_writes_that_change_no_board(subscribe, member):
    websocket = subscribe()
    workout = upload_workout(member)
    receive_message(websocket)

    member.post("/sessions", json=workout)
    member.put("/me", json=build_profile(weightUnit="st"))
    upload_workout(member, hour=1, distanceM=0)

    assert receive_message(websocket) == {"type": "changed", "boardIds": ["minutes"]}


def test_coalesces_changes_that_arrive_between_two_messages():
    subscription = broadcaster.Subscription()
    subscription.notify_changed(["minutes"])
    subscription.notify_changed(["distance", "minutes"])

    assert asyncio.run(subscription.take_message()).model_dump() == WEEKLY_BOARDS_CHANGED


def test_resubscribes_after_losing_the_redis_connection(
    subscribe, member, settings, redis_client_name
):
    websocket = subscribe()
    with Redis.from_url(settings.redis_url) as redis:
        [client] = [item for item in redis.client_list() if item["name"] == redis_client_name]
        redis.client_kill_filter(client["id"])

    assert receive_message(websocket) == {"type": "subscribed"}
    upload_workout(member)
    assert receive_message(websocket) == WEEKLY_BOARDS_CHANGED


def test_an_upload_is_ranked_while_redis_is_down(create_instance, member, closed_port):
    with TestClient(create_instance(redis_url=f"redis://127.0.0.1:{closed_port}")) as client:
        upload_workout(Member(client, member.id, member.email, member.token))

    assert get_own_value(member) == 4800


@pytest.mark.parametrize("message", ['{"token": "invalid"}', "{}", "text", b"\x00"])
def test_closes_the_socket_after_an_invalid_first_message(socket_url, message):
    with connect(socket_url, proxy=None) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == 1008


def test_closes_the_socket_when_no_token_arrives(socket_url, monkeypatch):
    monkeypatch.setattr(live_updates, "AUTHENTICATION_TIMEOUT_SEC", 0.01)

    with connect(socket_url, proxy=None) as websocket:
        assert receive_close_code(websocket) == 1008


def test_open_sockets_hold_no_database_connection(create_instance, member):
    with serve(create_instance(database_pool_size=2)) as url, ExitStack() as exit_stack:
        for _ in range(3):
            websocket = exit_stack.enter_context(connect(url, proxy=None))
            websocket.send(json.dumps({"token": member.token}))

            assert receive_message(websocket) == {"type": "subscribed"}
