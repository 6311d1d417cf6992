import pytest

from tests.factories import build_enrollment, build_workout
from tests.support import get_error, run_concurrently


def save_enrollment(member, enrollment):
    return member.post("/enrollments", json=enrollment).raise_for_status().json()


def get_states(member):
    return {item["id"]: item["state"] for item in member.get("/enrollments").json()}


def upload_plan_workout(member, enrollment, day_number):
    workout = build_workout(
        duration_sec=60, enrollmentId=enrollment["id"], planDayNumber=day_number
    )
    member.post("/sessions", json=workout).raise_for_status()
    return workout


def get_done_days(member):
    return member.get("/enrollments").json()[0]["doneDays"]


def test_joining_stores_the_snapshot_even_when_the_plan_is_not_published(member):
    enrollment = build_enrollment()
    save_enrollment(member, enrollment)

    assert member.get("/enrollments").json() == [enrollment | {"doneDays": []}]


def test_a_repeat_keeps_the_first_snapshot(member):
    enrollment = build_enrollment()
    stored = save_enrollment(member, enrollment)

    save_enrollment(member, enrollment | {"planTitle": "Renamed"})

    assert member.get("/enrollments").json() == [stored]


@pytest.mark.parametrize(
    ("states", "expected_state"),
    [
        (["active", "abandoned"], "abandoned"),
        (["active", "completed"], "completed"),
        (["abandoned", "active"], "abandoned"),
        (["completed", "active"], "completed"),
        (["completed", "abandoned"], "completed"),
        (["abandoned", "completed"], "completed"),
    ],
)
def test_the_state_only_moves_forward(member, states, expected_state):
    enrollment = build_enrollment()
    for state in states:
        save_enrollment(member, enrollment | {"state": state})

    assert get_states(member) == {enrollment["id"]: expected_state}


def test_a_new_enrollment_abandons_the_active_one_despite_its_repeat(member):
    first, second = build_enrollment(), build_enrollment()
    for enrollment in (first, second, first):
        save_enrollment(member, enrollment)

    assert get_states(member) == {first["id"]: "abandoned", second["id"]: "active"}


def test_a_late_upload_of_an_ended_enrollment_keeps_the_active_one(member):
    active = save_enrollment(member, build_enrollment())
    save_enrollment(member, build_enrollment(state="abandoned"))

    assert get_states(member)[active["id"]] == "active"


def test_concurrent_joins_leave_one_active_enrollment(member):
    run_concurrently(*[lambda: save_enrollment(member, build_enrollment())] * 6)

    assert sorted(get_states(member).values()) == ["abandoned"] * 5 + ["active"]


def test_done_days_are_the_plan_days_with_a_linked_workout(member):
    enrollment = save_enrollment(member, build_enrollment())
    rest_day_number = 2
    for day_number in (10, 1, 1, rest_day_number):
        upload_plan_workout(member, enrollment, day_number)

    assert get_done_days(member) == [1, 10]


def test_deleting_the_workout_reopens_its_day(member):
    workout = upload_plan_workout(member, save_enrollment(member, build_enrollment()), 1)

    member.delete(f"/sessions/{workout['id']}").raise_for_status()

    assert get_done_days(member) == []


def test_another_members_workout_does_not_count(member, other_member):
    upload_plan_workout(other_member, save_enrollment(member, build_enrollment()), 1)

    assert get_done_days(member) == []


def test_another_member_cannot_change_an_enrollment(member, other_member):
    enrollment = save_enrollment(member, build_enrollment())

    response = other_member.post("/enrollments", json=enrollment | {"state": "abandoned"})

    assert get_error(response) == (404, "not_found")
    assert get_states(member) == {enrollment["id"]: "active"}


def test_members_enroll_independently(member, other_member):
    enrollment = save_enrollment(member, build_enrollment())
    save_enrollment(other_member, build_enrollment())

    assert get_states(member) == {enrollment["id"]: "active"}


def test_a_day_without_a_workout_is_refused(member):
    days = [{"week": 1, "day": 1, "classId": None, "freeTarget": None}]

    response = member.post("/enrollments", json=build_enrollment(days=days))

    assert get_error(response) == (422, "invalid_request")
