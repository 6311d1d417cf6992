from functools import partial

import pytest
from fastapi.testclient import TestClient

from tests.member_data import dump_tables
from tests.support import get_error, post_code_request, request_code, run_concurrently, verify_code

EMAIL = "alex@example.com"


@pytest.fixture
def code(client, mailer):
    return request_code(client, mailer, EMAIL)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_first_sign_in_creates_an_account_without_a_profile(client, code):
    result = verify_code(client, EMAIL, code).json()

    user = client.get("/me", headers={"Authorization": f"Bearer {result['token']}"}).json()
    assert user == result["user"]
    assert (user["email"], user["profile"]) == (EMAIL, None)


@pytest.mark.parametrize("typed_email", ["  Alex@Example.COM\n", f"\u202a{EMAIL}\u202c"])
def test_address_is_cleaned_and_case_insensitive(client, mailer, create_member, typed_email):
    member = create_member(EMAIL)
    code = request_code(client, mailer, typed_email)

    assert verify_code(client, "ALEX@example.com ", code).json()["user"]["id"] == str(member.id)


def test_response_does_not_reveal_whether_an_account_exists(client, member):
    responses = [post_code_request(client, email) for email in (member.email, EMAIL)]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


@pytest.mark.parametrize(
    "email", ["", "alex", "alex@", "a\x00@example.com", "a@example.com\r\nBcc: b@example.com"]
)
def test_malformed_address_is_refused(client, email):
    assert get_error(post_code_request(client, email)) == (422, "invalid_request")


@pytest.mark.parametrize("separator", [" ", "\u00a0", "\r\n", "\u200b"])
def test_pasted_code_may_contain_whitespace(client, code, separator):
    assert verify_code(client, EMAIL, f" {code[:3]}{separator}{code[3:]} ").status_code == 200


def test_code_is_not_stored_in_plain_text(engine, code):
    (row,) = dump_tables(engine)["sign_in_code"]

    assert f"'{code}'" not in row


def test_wrong_code_is_refused(client, wrong_code):
    assert get_error(verify_code(client, EMAIL, wrong_code)) == (400, "invalid_code")


def test_code_of_another_address_is_refused(client, code):
    assert get_error(verify_code(client, "robin@example.com", code)) == (400, "code_expired")


def test_code_works_once_even_when_sent_concurrently(client, code):
    responses = run_concurrently(*[partial(verify_code, client, EMAIL, code)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_sec", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(client, clock, code, age_sec, expected_status):
    clock.advance(seconds=age_sec)

    assert verify_code(client, EMAIL, code).status_code == expected_status


def test_fifth_attempt_can_succeed(client, code, wrong_code):
    for _ in range(4):
        verify_code(client, EMAIL, wrong_code)

    assert verify_code(client, EMAIL, code).status_code == 200


def test_sixth_attempt_is_refused_even_with_the_right_code(client, code, wrong_code):
    for _ in range(5):
        verify_code(client, EMAIL, wrong_code)

    assert get_error(verify_code(client, EMAIL, code)) == (400, "too_many_attempts")


def test_concurrent_attempts_are_all_counted(client, wrong_code):
    responses = run_concurrently(*[partial(verify_code, client, EMAIL, wrong_code)] * 8)

    assert [response.json()["code"] for response in responses].count("invalid_code") == 5


@pytest.mark.usefixtures("code")
def test_resend_within_30_seconds_reports_the_remaining_time(client, clock):
    clock.advance(seconds=18)

    response = post_code_request(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "12"


def test_resend_invalidates_the_previous_code(client, clock, monkeypatch, code, wrong_code):
    clock.advance(seconds=30)
    monkeypatch.setattr("secrets.randbelow", lambda _: int(wrong_code))
    post_code_request(client)

    assert get_error(verify_code(client, EMAIL, code)) == (400, "invalid_code")


def test_resend_resets_the_attempt_count(client, clock, mailer, wrong_code):
    for _ in range(5):
        verify_code(client, EMAIL, wrong_code)
    clock.advance(seconds=30)

    assert verify_code(client, EMAIL, request_code(client, mailer, EMAIL)).status_code == 200


def test_codes_are_limited_per_address(client, clock, settings):
    settings.sign_in_codes_per_email_per_hour = 2
    statuses = []
    for _ in range(3):
        statuses.append(post_code_request(client).status_code)
        clock.advance(seconds=30)

    assert statuses == [204, 204, 429]


def test_requests_are_limited_per_client_ip(app, client, settings):
    settings.sign_in_requests_per_ip_per_hour = 1
    post_code_request(client, "first@example.com")

    response = post_code_request(client, "second@example.com")

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600
    assert post_code_request(TestClient(app, client=("192.0.2.1", 1))).status_code == 204
