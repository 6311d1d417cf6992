"""Each run has its own database, and each test its own rows, Redis key prefix and data directory.

Requests really commit, so that tests can exercise locks and concurrent transactions.
"""

import gc
import socket
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.databases import (
    DATABASE_URL,
    REDIS_URL,
    delete_redis_keys,
)
from dev.diagnostics import find_service_problem
from dev.fakes import FakeIdentityVerifier, FakeMailer
from homestretch.app import create_app
from homestretch.auth.service import sign_in
from homestretch.classes.models import ClassRow
from homestretch.content.catalogue import load_catalogue
from homestretch.database import create_database_engine, migrate_database, open_db_session
from homestretch.manuals.models import ManualRow
from homestretch.plans.models import PlanRow
from homestretch.settings import Settings
from homestretch.tables import metadata
from homestretch.users.service import get_or_create_user
from tests.factories import build_profile
from tests.smtp_server import run_smtp_server
from tests.support import INITIAL_TIME, FakeClock, Member, create_temporary_database


def pytest_sessionstart():
    if problem := find_service_problem(DATABASE_URL, REDIS_URL):
        raise pytest.UsageError(problem)


def pytest_collection_finish():
    # Otherwise each full garbage collection traverses every imported module again.
    gc.freeze()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url, pool_size=10)
    migrate_database(engine)
    yield engine
    engine.dispose()


@pytest.fixture
def settings(engine, database_url, tmp_path):
    settings = Settings(
        database_url=database_url,
        redis_url=REDIS_URL,
        redis_key_prefix=f"homestretch-test-{uuid4().hex}",
        secret_key="a-secret-key-that-only-tests-use",
        data_directory=tmp_path / "data",
    )
    yield settings
    with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    delete_redis_keys(settings)


@pytest.fixture
def db_session(engine, settings):
    with open_db_session(engine) as db_session:
        yield db_session


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def identity_verifier():
    return FakeIdentityVerifier()


@pytest.fixture
def app(settings, clock, mailer, identity_verifier, engine):
    app = create_app(settings, clock, mailer, identity_verifier)
    # A new engine would compile every SQL statement again in each test.
    app.state.resources.engine = engine
    return app


@pytest.fixture
def client(app):
    """Sends no token."""
    with TestClient(app) as client:
        yield client


@pytest.fixture
def create_member(client, engine, settings, clock):
    """Return a function that signs a user in. Keyword arguments override profile fields."""

    def create(email=None, *, has_profile=True, **profile_overrides):
        email = email or f"{uuid4().hex}@example.com"
        with open_db_session(engine) as db_session:
            user = get_or_create_user(db_session, email, clock.now())
            token = sign_in(db_session, settings, user, clock.now()).token
            db_session.commit()
        member = Member(client, user.id, email, token)
        if has_profile:
            member.put("/me", json=build_profile(**profile_overrides)).raise_for_status()
        return member

    return create


@pytest.fixture
def member(create_member):
    return create_member()


@pytest.fixture
def other_member(create_member):
    return create_member(displayName="Robin")


@pytest.fixture(scope="session")
def catalogue_rows(engine):
    """The starter catalogue's rows by table. The transaction that loads them is rolled back."""
    with open_db_session(engine) as db_session:
        load_catalogue(db_session, INITIAL_TIME)
        return {
            table: [row._asdict() for row in db_session.exec(table.select())]
            for table in (ClassRow.__table__, ManualRow.__table__, PlanRow.__table__)
        }


@pytest.fixture
def catalogue(db_session, catalogue_rows):
    for table, rows in catalogue_rows.items():
        db_session.exec(table.insert(), params=rows)
    db_session.commit()


@pytest.fixture
def closed_port():
    """A loopback port that this test holds without listening, so connections are refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def smtp_server():
    with run_smtp_server() as smtp_server:
        yield smtp_server
