import pytest
from typer.testing import CliRunner

from homestretch.cli import cli
from homestretch.users.service import find_user_by_email
from tests.support import create_temporary_database


@pytest.fixture
def run_command(settings):
    def run(*args, database_url=settings.database_url):
        return CliRunner().invoke(cli, args, env={"DATABASE_URL": database_url})

    return run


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


def test_revoke_editor_keeps_the_account(run_command, member, db_session):
    run_command("grant-editor", member.email)

    run_command("revoke-editor", member.email)

    assert not find_user_by_email(db_session, member.email).is_editor


def test_revoke_editor_fails_for_an_address_without_the_role(run_command):
    assert run_command("revoke-editor", "misspelt@example.com").exit_code == 1


@pytest.mark.parametrize("command", ["migrate", "load-catalogue"])
def test_unreachable_database_is_reported_without_a_traceback(run_command, closed_port, command):
    result = run_command(command, database_url=f"postgresql://127.0.0.1:{closed_port}/absent")

    assert result.output.startswith("PostgreSQL at DATABASE_URL: connection failed")


def test_command_on_an_empty_database_names_the_migration(run_command):
    with create_temporary_database() as database_url:
        result = run_command("load-catalogue", database_url=database_url)

    assert "python -m homestretch migrate" in result.output
