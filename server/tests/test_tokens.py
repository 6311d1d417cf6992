import jwt
import pytest

from homestretch.auth.service import TOKEN_AUDIENCE
from tests.support import get_error


def test_token_expires_after_90_days_without_use(member, clock):
    clock.advance(days=90)

    assert get_error(member.get("/me")) == (401, "unauthorized")


def test_use_extends_the_same_token(member, clock):
    for _ in range(3):
        clock.advance(days=89)
        assert member.get("/me").status_code == 200


def test_sign_out_revokes_the_token(member):
    assert member.post("/auth/sign-out").status_code == 204

    assert get_error(member.get("/me")) == (401, "unauthorized")


def test_sign_out_keeps_other_phones_signed_in(member, create_member):
    second_phone = create_member(member.email)

    member.post("/auth/sign-out")

    assert second_phone.get("/me").status_code == 200


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Basic YTpi"])
def test_malformed_authorization_header_is_refused(client, header):
    assert get_error(client.get("/me", headers={"Authorization": header})) == (401, "unauthorized")


def test_token_signed_with_another_key_is_refused(member):
    claims = jwt.decode(member.token, options={"verify_signature": False}, audience=TOKEN_AUDIENCE)
    member.token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    assert get_error(member.get("/me")) == (401, "unauthorized")
