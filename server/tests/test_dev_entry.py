from datetime import timedelta

import pytest
from sqlalchemy import make_url
from sqlmodel import col, select

from dev.app import create_dev_app
from dev.demo import seed
from dev.diagnostics import find_postgresql_problem, find_redis_problem, find_service_problem
from homestretch.workouts.models import WorkoutSessionRow
from tests.factories import build_profile
from tests.member_data import dump_tables
from tests.support import INITIAL_TIME, verify_code


@pytest.fixture
def app(settings):
    return create_dev_app(settings)


@pytest.fixture
def seed_at(db_session, monkeypatch):
    """Return a function that seeds a shortened history."""
    monkeypatch.setattr(seed, "HISTORY_DAY_COUNT", 4)
    monkeypatch.setattr(seed, "MEMBER_NAMES", seed.MEMBER_NAMES[:2])

    def seed_at(now):
        seed.seed_database(db_session, now)
        db_session.commit()

    return seed_at


def test_latest_code_of_an_address_signs_in(client):
    for email in ("first@homestretch.test", "second@homestretch.test"):
        client.post("/auth/email/request", json={"email": email})

    latest = client.get("/dev/sign-in-code", params={"email": "First@homestretch.test"}).json()

    assert verify_code(client, "first@homestretch.test", latest["code"]).status_code == 200


def test_dev_sign_in_creates_the_account_with_its_profile(client):
    login = {"email": "rider@homestretch.test", "profile": build_profile()}

    assert client.post("/dev/sign-in", json=login).json()["user"]["profile"] == login["profile"]


def test_repeated_seed_changes_nothing(seed_at, engine):
    seed_at(INITIAL_TIME)
    expected_rows = dump_tables(engine)

    seed_at(INITIAL_TIME)

    assert dump_tables(engine) == expected_rows


def test_seed_at_the_start_of_a_week_gives_each_member_and_the_demo_login_a_workout(
    seed_at, db_session
):
    seed_at(INITIAL_TIME)
    week_start = INITIAL_TIME + timedelta(days=4, hours=12)

    seed_at(week_start + timedelta(minutes=1))

    query = select(WorkoutSessionRow.user_id).where(WorkoutSessionRow.started_at >= week_start)
    assert len(set(db_session.exec(query))) == len(seed.MEMBER_NAMES) + 1


@pytest.mark.parametrize("day_offset", range(7))
def test_latest_demo_workout_is_a_ride_on_every_weekday(
    seed_at, db_session, monkeypatch, day_offset
):
    monkeypatch.setattr(seed, "MEMBER_NAMES", [])

    seed_at(INITIAL_TIME + timedelta(days=day_offset))

    query = select(WorkoutSessionRow.equipment).order_by(col(WorkoutSessionRow.started_at).desc())
    assert db_session.exec(query).first() == "bike"


@pytest.mark.usefixtures("catalogue")
def test_demo_devices_have_a_manual_except_the_strap(seed_at, client):
    seed_at(INITIAL_TIME)
    token = client.post("/dev/sign-in", json={"email": "demo@homestretch.test"}).json()["token"]
    client.headers["Authorization"] = f"Bearer {token}"

    statuses = {
        device["kind"]: client.get(f"/manuals/{device['model']}").status_code
        for device in client.get("/devices").json()
    }

    assert statuses == {"bike": 200, "rower": 200, "scale": 200, "hrm": 404}


def test_working_services_have_no_problem(settings):
    assert find_service_problem(settings.database_url, settings.redis_url) is None


def test_refused_login_is_not_reported_as_an_outage(database_url):
    url = make_url(database_url).set(username="absent_role").render_as_string(False)

    assert find_postgresql_problem(url).startswith("PostgreSQL refused the login")


def test_stopped_postgresql_is_reported(closed_port):
    problem = find_postgresql_problem(f"postgresql://postgres@127.0.0.1:{closed_port}/absent")

    assert problem.startswith("PostgreSQL is unreachable (Connection refused)")


def test_stopped_redis_is_reported(closed_port):
    assert "set REDIS_URL" in find_redis_problem(f"redis://127.0.0.1:{closed_port}")
