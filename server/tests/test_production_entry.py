"""Runs `homestretch.main` in a real Uvicorn process."""

import os
import re
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import httpx2
import pytest
from sqlalchemy.exc import DBAPIError
from sqlmodel import literal, select
from uvicorn.config import STARTUP_FAILURE

from tests.factories import build_body_record
from tests.support import post_code_request, verify_code

SERVER_DIRECTORY = Path(__file__).parent.parent
UVICORN_COMMAND = [sys.executable, "-m", "uvicorn", "homestretch.main:app"]


@pytest.fixture
def environment(settings, smtp_server):
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "DATA_DIRECTORY": str(settings.data_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "codes@example.com",
    }


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


@contextmanager
def run_server(environment, log_path):
    """Yield a client. The socket listens before the process starts, so requests wait for it."""
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [*UVICORN_COMMAND, "--fd", str(listener.fileno())],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    try:
        with httpx2.Client(base_url=base_url, timeout=60, trust_env=False) as client:
            yield client
    finally:
        process.terminate()
        process.wait()


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", "too-short"), ("DATA_DIRECTORY", __file__)],
    ids=["short secret", "file as directory"],
)
def test_invalid_setting_is_named_and_stops_uvicorn(environment, name, value):
    result = subprocess.run(
        [sys.executable, "-m", "homestretch.main"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment | {name: value},
        capture_output=True,
        text=True,
    )

    assert result.returncode == STARTUP_FAILURE
    assert result.stderr.startswith(f"Environment variable {name}:")


def test_server_has_no_dev_route(client):
    assert client.get("/dev/sign-in-code").json()["message"] == "Not Found"
    assert client.post("/dev/sign-in", json={"email": "demo@homestretch.test"}).status_code == 404


def test_log_holds_no_code_token_address_or_health_value(environment, log_path, smtp_server):
    email = "alex@example.com"
    with run_server(environment, log_path) as client:
        post_code_request(client, email)
        (code,) = re.findall(r"\d{6}", smtp_server.handler.messages[0].get_content())
        token = verify_code(client, email, code).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        client.post("/body-records", json=build_body_record(weightKg=83.217)).raise_for_status()
        client.post("/body-records", json=build_body_record(weightKg=283.217))
        smtp_server.handler.reply = f"550 {email} is unknown"
        post_code_request(client, email)

    log = log_path.read_text()
    assert "POST /body-records" in log
    assert "SMTP delivery failed" in log
    assert [secret for secret in (code, token, email, "83.217") if secret in log] == []


def test_database_error_text_holds_no_parameter(db_session):
    with pytest.raises(DBAPIError) as error:
        db_session.exec(select(literal(83.217) / 0))

    assert "83.217" not in str(error.value)


@pytest.mark.parametrize(
    ("trusted_proxy", "expected_statuses"),
    [
        pytest.param("127.0.0.1", [204, 204, 429], id="trusted proxy"),
        pytest.param("192.0.2.200", [204, 429, 429], id="untrusted peer"),
    ],
)
def test_rate_limit_uses_the_address_that_a_trusted_proxy_appended(
    environment, log_path, trusted_proxy, expected_statuses
):
    environment |= {"FORWARDED_ALLOW_IPS": trusted_proxy, "SIGN_IN_REQUESTS_PER_IP_PER_HOUR": "1"}
    headers = ["192.0.2.1", "192.0.2.2", "192.0.2.3, 192.0.2.1"]

    with run_server(environment, log_path) as client:
        statuses = [
            post_code_request(
                client, f"{index}@example.com", headers={"X-Forwarded-For": forwarded_for}
            ).status_code
            for index, forwarded_for in enumerate(headers)
        ]

    assert statuses == expected_statuses
