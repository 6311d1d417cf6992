import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import partialmethod
from threading import Barrier
from time import sleep
from uuid import UUID, uuid4

from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.databases import DATABASE_URL, create_database, drop_database, replace_database_name
from dev.fakes import extract_code

# A Wednesday.
INITIAL_TIME = datetime(2026, 3, 11, 12, tzinfo=UTC)


@dataclass
class FakeClock:
    time: datetime = INITIAL_TIME

    def now(self):
        return self.time

    def advance(self, **duration):
        self.time += timedelta(**duration)


@dataclass
class Member:
    """Sends requests with one user's bearer token."""

    client: TestClient
    id: UUID
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def request(self, method, url, headers=None, **options):
        return self.client.request(method, url, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    delete = partialmethod(request, "DELETE")


def get_error(response):
    """Return the status and error code of `response`."""
    return response.status_code, response.json()["code"]


def post_code_request(client, email="alex@example.com", **options):
    return client.post("/auth/email/request", json={"email": email}, **options)


def request_code(client, mailer, email):
    """Request a sign-in code and return it."""
    post_code_request(client, email).raise_for_status()
    return extract_code(mailer.sent_mails[-1])


def verify_code(client, email, code):
    return client.post("/auth/email/verify", json={"email": email, "code": code})


def run_concurrently(*functions):
    """Call each function in its own thread, all at the same moment, and return their results."""
    barrier = Barrier(len(functions))

    def run(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run, functions))


@contextmanager
def run_until_blocked(db_session, function):
    """Yield the future of `function` once it waits for a lock of `db_session`, then commit."""
    query = text(
        "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(function)
        try:
            while not future.done() and db_session.scalar(query) == 0:
                sleep(0.01)
            yield future
            db_session.commit()
        finally:
            db_session.rollback()


@contextmanager
def create_temporary_database():
    url = replace_database_name(DATABASE_URL, f"homestretch_test_{uuid4().hex}")
    create_database(url)
    try:
        yield url
    finally:
        drop_database(url)


def find_free_port():
    with socket.socket() as server_socket:
        server_socket.bind(("127.0.0.1", 0))
        return server_socket.getsockname()[1]
