import json
from uuid import uuid4

import pytest

from tests.factories import build_workout
from tests.support import get_error


def omit_samples(upload):
    return {name: value for name, value in upload.items() if name != "samples"}


def test_upload_is_read_back_unchanged(member):
    upload = build_workout(
        pauseIntervals=[{"startedAt": "2026-03-11T10:01:00Z", "endedAt": "2026-03-11T10:02:00Z"}],
        strengthSets=[{"exercise": "Curl", "reps": 10, "loadKg": 12.5}],
        best20MinPowerW=180.5,
    )

    assert member.post("/sessions", json=upload).json() == omit_samples(upload)
    assert member.get(f"/sessions/{upload['id']}").json() == omit_samples(upload)
    assert member.get("/sessions").json()["items"] == [omit_samples(upload)]
    assert member.get("/sessions/changes").json()["items"] == [omit_samples(upload)]
    assert member.get(f"/sessions/{upload['id']}/samples").json() == upload["samples"]


def test_samples_keep_their_gaps(member):
    upload = build_workout(samples=[{"t": 0, "power": 0}, {"t": 1}, {"t": 9, "hr": 120}])
    member.post("/sessions", json=upload)

    assert member.get(f"/sessions/{upload['id']}/samples").json() == upload["samples"]


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_samples_are_compressed_only_for_a_client_that_accepts_gzip(member, accepted, expected):
    upload = build_workout()
    member.post("/sessions", json=upload)

    response = member.get(f"/sessions/{upload['id']}/samples", {"Accept-Encoding": accepted})

    assert response.headers.get("Content-Encoding") == expected
    assert response.json() == upload["samples"]


def test_deleted_workout_and_its_samples_are_not_found(member):
    upload = build_workout()
    member.post("/sessions", json=upload)

    member.delete(f"/sessions/{upload['id']}")

    assert get_error(member.get(f"/sessions/{upload['id']}")) == (404, "not_found")
    assert get_error(member.get(f"/sessions/{upload['id']}/samples")) == (404, "not_found")


def test_longest_workout_with_unrounded_values_fits_the_body_limit(member):
    sample = {"speed": 100 / 3, "cadence": 1000 / 3, "power": 4000 / 3, "hr": 150, "resistance": 99}
    upload = build_workout(duration_sec=43_200, samples=[sample | {"t": t} for t in range(43_200)])

    assert member.post("/sessions", json=upload).status_code == 200


def test_time_with_an_offset_is_returned_in_utc(member):
    upload = build_workout(startedAt="2026-03-11T23:50:00-08:00")

    assert member.post("/sessions", json=upload).json()["startedAt"] == "2026-03-12T07:50:00Z"


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"classId": str(uuid4()), "source": "class"}, id="unknown class"),
        pytest.param({"classId": "not-a-uuid"}, id="malformed class id"),
        pytest.param({"enrollmentId": str(uuid4()), "planDayNumber": 3}, id="unknown enrollment"),
        pytest.param({"startedAt": "1970-01-01T00:00:00Z"}, id="clock in the past"),
        pytest.param({"startedAt": "2099-01-01T00:00:00Z"}, id="ends before it starts"),
        pytest.param({"timeZone": "America/Future_City"}, id="unknown time zone"),
        pytest.param({"timeZone": "GMT+05:30"}, id="offset as time zone"),
        pytest.param({"durationSec": 60}, id="samples beyond the duration"),
        pytest.param({"samples": []}, id="no samples"),
        pytest.param({"samples": [{"t": 5}, {"t": 5}, {"t": 1}]}, id="unordered samples"),
        pytest.param({"addedInALaterRelease": 1}, id="unknown field"),
    ],
)
def test_inconsistent_workout_is_stored(member, overrides):
    upload = build_workout(**overrides)

    member.post("/sessions", json=upload)

    assert member.get(f"/sessions/{upload['id']}").status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("durationSec", 0),
        ("durationSec", 43_201),
        ("distanceM", -1),
        ("distanceM", float("nan")),
        ("kcal", float("inf")),
        ("title", "Ride\x00"),
        ("title", "Ride\ud83d"),
        ("refId", "\ud83d"),
        ("timeZone", "Europe/London\n"),
        ("startedAt", "2026-03-11T10:00:00"),
        ("startedAt", "0001-01-01T00:00:00+14:00"),
        ("samples", [{"t": 0, "power": 3001}]),
        ("samples", [{"t": 0, "speed": float("nan")}]),
        ("samples", [{"t": 0, "hr": 24}]),
        ("samples", [{"t": 43_200}]),
        ("strengthSets", [{"exercise": "Curl\x00", "reps": 1, "loadKg": 1}]),
        ("strengthSets", [{"exercise": "Curl", "reps": 0, "loadKg": 1}]),
    ],
    ids=ascii,
)
def test_invalid_field_is_named(member, field_name, value):
    content = json.dumps(build_workout(duration_sec=60) | {field_name: value})

    response = member.post("/sessions", {"Content-Type": "application/json"}, content=content)

    assert get_error(response) == (422, "invalid_request")
    assert field_name in response.json()["message"]
