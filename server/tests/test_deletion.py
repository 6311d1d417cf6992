from functools import partial

import pytest

from homestretch.auth.models import SignInCodeRow
from homestretch.deletion.service import purge_user
from homestretch.jobs.locks import try_lock_user_files
from homestretch.users.service import lock_user
from tests.factories import build_workout
from tests.member_data import MEMBER_TABLE_NAMES, dump_tables, list_files, populate_member
from tests.support import get_error, request_code, run_concurrently, run_until_blocked, verify_code


@pytest.fixture
def populate(engine, settings, clock):
    return lambda member: populate_member(member, engine, settings, clock)


def test_populated_member_has_a_row_in_every_member_table(member, populate, engine):
    """Fails until `populate_member` fills a new table, so that the purge test covers it too."""
    populate(member)

    assert {name for name, rows in dump_tables(engine).items() if rows} >= MEMBER_TABLE_NAMES


def test_purge_removes_every_row_and_file_of_that_member_only(
    other_member, create_member, populate, engine, settings
):
    populate(other_member)
    expected_rows, expected_files = dump_tables(engine), list_files(settings.data_directory)
    member = create_member()
    populate(member)

    assert member.delete("/me").status_code == 204
    purge_user(engine, settings, member.id)

    assert dump_tables(engine) == expected_rows
    assert list_files(settings.data_directory) == expected_files


def test_tokens_of_every_phone_are_revoked_before_the_purge(member, create_member):
    second_phone = create_member(member.email)

    member.delete("/me")

    assert get_error(member.get("/me")) == (401, "unauthorized")
    assert get_error(second_phone.get("/me")) == (401, "unauthorized")


def test_email_address_starts_a_new_account_before_the_purge(member, client, mailer):
    member.delete("/me")

    response = verify_code(client, member.email, request_code(client, mailer, member.email))

    assert response.json()["user"]["id"] != str(member.id)


def test_platform_identity_starts_a_new_account_before_the_purge(member, client):
    identity = {"provider": "google", "identityToken": member.email, "nonce": "nonce"}
    client.post("/auth/platform", json=identity)
    member.delete("/me")

    assert client.post("/auth/platform", json=identity).json()["user"]["id"] != str(member.id)


def test_purge_ignores_a_member_who_did_not_request_it(member, engine, settings):
    purge_user(engine, settings, member.id)

    assert member.get("/me").status_code == 200


def test_purge_is_deferred_while_an_export_is_being_written(member, engine, settings):
    member.delete("/me")

    with try_lock_user_files(engine, member.id):
        purge_user(engine, settings, member.id)

    assert len(dump_tables(engine)["user_account"]) == 1


def test_uploads_that_race_the_deletion_leave_nothing(member, engine, settings):
    def delete_and_purge():
        response = member.delete("/me")
        purge_user(engine, settings, member.id)
        return response

    uploads = [partial(member.post, "/sessions", json=build_workout()) for _ in range(6)]

    responses = run_concurrently(delete_and_purge, *uploads)

    assert {response.status_code for response in responses} <= {200, 204, 401}
    assert [name for name in MEMBER_TABLE_NAMES if dump_tables(engine)[name]] == []


def test_deletion_does_not_deadlock_with_a_sign_in(member, client, mailer, db_session):
    request_code(client, mailer, member.email)
    db_session.get(SignInCodeRow, member.email, with_for_update=True)

    with run_until_blocked(db_session, partial(member.delete, "/me")) as deletion:
        lock_user(db_session, member.id)

    assert deletion.result().status_code == 204
