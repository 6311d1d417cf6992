import pytest
from fastapi.testclient import TestClient

from homestretch.middleware import MAX_BODY_SIZE_BYTES
from tests.factories import build_body_record, build_workout
from tests.support import get_error

JSON_HEADERS = {"Content-Type": "application/json"}


def test_unknown_path_is_an_error_response(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unknown_method_is_an_error_response(client):
    assert get_error(client.patch("/me")) == (405, "method_not_allowed")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_the_limit_is_refused(member, is_chunked):
    content = b" " * (MAX_BODY_SIZE_BYTES + 1)

    response = member.post(
        "/sessions", JSON_HEADERS, content=iter([content]) if is_chunked else content
    )

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"[]", b"\xff\xfe{", b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "array", "not UTF-8", "deeply nested", "huge number"],
)
def test_malformed_json_is_an_invalid_request(member, content):
    assert (
        member.post("/sessions", JSON_HEADERS, content=content).json()["code"] == "invalid_request"
    )


def test_message_stays_short_for_thousands_of_errors(member):
    upload = build_workout(samples=[{"t": -1}] * 3000, strengthSets=[{}] * 1000)

    assert len(member.post("/sessions", json=upload).content) < 600


@pytest.mark.parametrize("field_name", ["samples", "pauseIntervals"])
def test_long_list_is_checked_only_up_to_its_first_invalid_item(member, field_name):
    response = member.post("/sessions", json=build_workout(**{field_name: [{}] * 1000}))

    assert "more errors" not in response.json()["message"]


def test_message_names_the_limit_but_not_the_health_value(member):
    response = member.post("/body-records", json=build_body_record(weightKg=263.7))

    assert response.json()["message"] == "body.weightKg: Input should be less than or equal to 250"


def test_unexpected_exception_is_an_error_response(app):
    app.add_api_route("/failure", lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert get_error(response) == (500, "internal_error")
