from sqlmodel import select

from homestretch.push.models import PushTokenRow


def save_push_token(member, token):
    member.put("/me/push-token", json={"token": token, "platform": "ios"}).raise_for_status()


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
