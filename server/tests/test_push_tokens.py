from functools import partial

from sqlmodel import select

from homestretch.auth.service import decode_auth_session_id, sign_out
from homestretch.push.models import PushTokenRow
from tests.support import get_error, run_until_blocked


def save_push_token(member, token):
    return member.put("/me/push-token", json={"token": token, "platform": "ios"})


def list_push_tokens(db_session):
    return {(row.user_id, row.token) for row in db_session.exec(select(PushTokenRow))}


def test_new_token_replaces_the_previous_token_of_the_phone(member, db_session):
    save_push_token(member, "first")
    save_push_token(member, "second")

    assert list_push_tokens(db_session) == {(member.id, "second")}


def test_token_moves_to_the_account_that_now_uses_the_phone(member, other_member, db_session):
    save_push_token(member, "shared-phone")
    save_push_token(other_member, "shared-phone")

    assert list_push_tokens(db_session) == {(other_member.id, "shared-phone")}


def test_sign_out_drops_only_the_token_of_that_phone(member, create_member, db_session):
    save_push_token(member, "phone")
    save_push_token(create_member(member.email), "tablet")

    member.post("/auth/sign-out")

    assert list_push_tokens(db_session) == {(member.id, "tablet")}


def test_token_that_races_the_sign_out_is_refused(member, db_session, settings):
    sign_out(db_session, decode_auth_session_id(settings, member.token))

    with run_until_blocked(db_session, partial(save_push_token, member, "phone")) as request:
        pass

    assert get_error(request.result()) == (401, "unauthorized")


def test_token_that_two_accounts_save_at_once_goes_to_the_later_one(
    member, other_member, db_session, settings
):
    auth_session_id = decode_auth_session_id(settings, member.token)
    db_session.add(
        PushTokenRow(
            token="phone", platform="ios", user_id=member.id, auth_session_id=auth_session_id
        )
    )
    db_session.flush()

    with run_until_blocked(db_session, partial(save_push_token, other_member, "phone")):
        pass

    assert list_push_tokens(db_session) == {(other_member.id, "phone")}
