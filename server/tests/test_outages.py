from contextlib import ExitStack
from dataclasses import replace
from functools import partial
from threading import Event

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event, text
from sqlalchemy.exc import OperationalError

from homestretch.app import create_app
from tests.admin.support import Browser
from tests.factories import build_body_record, build_workout
from tests.support import get_error, post_code_request, run_concurrently


@pytest.fixture
def connect(member, settings, clock, mailer, identity_verifier):
    """Return a function that connects `member` to a second instance with other settings."""
    with ExitStack() as stack:

        def connect(**overrides):
            app = create_app(
                settings.model_copy(update=overrides), clock, mailer, identity_verifier
            )
            return replace(member, client=stack.enter_context(TestClient(app)))

        yield connect


@pytest.fixture
def member_without_redis(connect, closed_port):
    return connect(redis_url=f"redis://127.0.0.1:{closed_port}")


@pytest.fixture
def member_without_postgresql(connect, closed_port):
    return connect(database_url=f"postgresql://postgres@127.0.0.1:{closed_port}/absent")


def test_health_check_passes_when_both_services_answer(client):
    assert client.get("/health").json() == {"status": "ok"}


@pytest.mark.parametrize("fixture_name", ["member_without_redis", "member_without_postgresql"])
def test_health_check_fails_without_either_service(request, fixture_name):
    response = request.getfixturevalue(fixture_name).get("/health")

    assert get_error(response) == (503, "service_unavailable")


def test_upload_without_postgresql_is_retryable(member_without_postgresql):
    response = member_without_postgresql.post("/sessions", json=build_workout())

    assert get_error(response) == (503, "service_unavailable")


def test_admin_without_postgresql_shows_an_error_page(member_without_postgresql):
    page = post_admin_code_request(member_without_postgresql.client, "editor@example.com")

    assert (page.status_code, len(page.get_texts("h1"))) == (503, 1)


def test_upload_does_not_need_redis(member_without_redis, member):
    workout = build_workout()

    assert member_without_redis.post("/sessions", json=workout).status_code == 200
    assert member.get(f"/sessions/{workout['id']}").status_code == 200


def test_export_request_does_not_need_redis(member_without_redis):
    assert member_without_redis.post("/me/export").json()["state"] == "pending"


def test_account_deletion_does_not_need_redis(member_without_redis):
    assert member_without_redis.delete("/me").status_code == 204


def test_sign_in_is_refused_when_it_cannot_be_rate_limited(member_without_redis):
    response = post_code_request(member_without_redis)

    assert get_error(response) == (503, "service_unavailable")


def test_failed_commit_is_not_reported_as_success(connect):
    def fail_commit(_):
        raise OperationalError("COMMIT", None, Exception("connection lost"))

    member = connect()
    event.listen(member.client.app.state.resources.engine, "commit", fail_commit, once=True)

    assert get_error(member.post("/sessions", json=build_workout())) == (503, "service_unavailable")


def test_upload_succeeds_after_pooled_connections_were_closed(connect, engine):
    member = connect()
    with member.client.app.state.resources.engine.connect() as pooled_connection:
        process_id = pooled_connection.scalar(text("SELECT pg_backend_pid()"))
    with engine.connect() as connection:
        connection.execute(text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": process_id})

    assert member.post("/sessions", json=build_workout()).status_code == 200


def test_more_requests_than_threads_and_connections_all_finish(connect):
    member = connect(database_pool_size=2)
    uploads = [partial(member.post, "/body-records", json=build_body_record()) for _ in range(70)]

    assert {response.status_code for response in run_concurrently(*uploads)} == {200}


def post_admin_code_request(client, email):
    return Browser(client).request_code(email)


@pytest.mark.parametrize("send_code_request", [post_code_request, post_admin_code_request])
def test_stalled_smtp_server_does_not_block_uploads(connect, mailer, send_code_request):
    member = connect(database_pool_size=2)
    member.client.get("/admin/sign-in")  # Sets the CSRF cookie, which the threads share.
    is_sending, is_uploaded = Event(), Event()
    wait_results = []

    def send_after_upload(_):
        is_sending.set()
        wait_results.append(is_uploaded.wait(timeout=10))

    def upload():
        is_sending.wait()
        member.post("/sessions", json=build_workout()).raise_for_status()
        is_uploaded.set()

    mailer.send = send_after_upload
    code_requests = [
        partial(send_code_request, member.client, f"{index}@example.com") for index in range(4)
    ]

    run_concurrently(upload, *code_requests)

    assert wait_results == [True] * 4
