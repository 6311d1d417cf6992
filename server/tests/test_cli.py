import pytest
from typer.testing import CliRunner

from homestretch.cli import cli
from homestretch.users.service import find_user_by_email


@pytest.fixture
def run_command(settings):
    return lambda *args: CliRunner().invoke(cli, args, env={"DATABASE_URL": settings.database_url})


def test_migrate_can_be_repeated(run_command):
    assert run_command("migrate").exit_code == 0


def test_grant_editor_promotes_an_existing_account(run_command, member, db_session):
    run_command("grant-editor", member.email.upper())

    user = find_user_by_email(db_session, member.email)
    assert (user.id, user.is_editor) == (member.id, True)


def test_grant_editor_creates_a_missing_account(run_command, db_session):
    run_command("grant-editor", "editor@example.com")

    assert find_user_by_email(db_session, "editor@example.com").is_editor


def test_grant_editor_refuses_a_malformed_address(run_command):
    assert run_command("grant-editor", "editor").exit_code == 2
