from functools import partial
from uuid import uuid4

import pytest

from homestretch.content.catalogue import derive_record_id
from tests.admin.support import build_rows, find_published
from tests.support import run_concurrently

SKI_SPRINTS_ID = str(derive_record_id("classes", "ski-sprints"))
FIRST_DAY = "weeks-0-days-0"

pytestmark = pytest.mark.usefixtures("catalogue")


@pytest.fixture
def form(editor):
    return editor.open("/plans/new")


def build_plan(**first_day):
    days = build_rows("weeks-0-days", {"workout": SKI_SPRINTS_ID} | first_day)
    return {"title": "Snow Ready", "description": "Ski and lift."} | days


def unpublish_ski_sprints(editor):
    return editor.open_record("classes", "ski-sprints").save_draft()


def test_the_grid_becomes_days_without_the_rest_days(form, member):
    free_day = {"workout": "dumbbell", "amount": "20", "kind": "time"}

    form.publish(build_plan() | build_rows("weeks-1-days", {"workout": ""}, free_day))

    plan = find_published(member, "plans", "Snow Ready")
    free_target = {"equipment": "dumbbell", "kind": "time", "value": 1200}
    assert plan["weeks"] == 2
    assert plan["days"] == [
        {"week": 1, "day": 1, "classId": SKI_SPRINTS_ID, "freeTarget": None},
        {"week": 2, "day": 2, "classId": None, "freeTarget": free_target},
    ]


@pytest.mark.parametrize(
    ("amount", "kind", "expected_value"),
    [
        (" 2,5 ", "distance", 2500),
        ("2.5", "distance", 2500),
        ("1:30", "time", 90),
        ("250", "kcal", 250),
        ("1,200", "kcal", 1200),
        ("20 Min", "time", 1200),
        ("5km", "distance", 5000),
    ],
)
def test_a_free_target_is_stored_in_base_units_and_reopens(
    form, member, amount, kind, expected_value
):
    form.publish(build_plan(workout="rower", amount=amount, kind=kind)).publish()

    [day] = find_published(member, "plans", "Snow Ready")["days"]
    assert day["freeTarget"]["value"] == expected_value


@pytest.mark.parametrize(
    ("changes", "field_name", "expected_text"),
    [
        (build_plan(workout=""), f"{FIRST_DAY}-workout", "starts with a workout"),
        (build_plan(workout=str(uuid4())), f"{FIRST_DAY}-workout", "from the list"),
        (build_plan(workout="bike", amount=""), f"{FIRST_DAY}-amount", "1 to 180 min"),
        (build_plan(workout="bike", amount="nan"), f"{FIRST_DAY}-amount", "1 to 180 min"),
        (
            build_plan(workout="ski", amount="5000", kind="distance"),
            f"{FIRST_DAY}-amount",
            "100 km",
        ),
        (
            build_plan(workout="dumbbell", amount="5", kind="distance"),
            f"{FIRST_DAY}-amount",
            "minutes",
        ),
        (build_plan() | {"weeks-1-days-0-workout": ""}, "weeks-1-days-0-workout", "this week"),
        (
            build_plan() | build_rows("weeks", *[{"days-0-workout": SKI_SPRINTS_ID}] * 17),
            "weeks",
            "at most 16",
        ),
    ],
)
def test_an_error_appears_beside_its_field(form, changes, field_name, expected_text):
    page = form.save_draft(changes)

    assert (page.status_code, list(page.errors)) == (422, [field_name])
    assert expected_text in page.errors[field_name]


def test_the_preview_counts_cardio_and_strength(editor):
    page = editor.open_record("plans", "strong-start").preview({f"{FIRST_DAY}-workout": "dumbbell"})

    assert page.get_texts(".metrics div") == ["Cardio7", "Strength9", "Workouts16"]


def test_the_form_does_not_publish_a_plan_with_a_draft_class(editor, form):
    unpublish_ski_sprints(editor)

    assert "Publish this class first" in form.publish(build_plan()).errors[f"{FIRST_DAY}-workout"]


def test_the_list_does_not_publish_a_plan_with_a_draft_class(editor, form, member):
    unpublish_ski_sprints(editor)
    form.save_draft(build_plan())

    page = editor.open("/plans").press_list_button("Publish Snow Ready")

    assert "First publish “Ski Sprints”" in page.banner
    assert find_published(member, "plans", "Snow Ready") is None


def test_a_class_in_a_published_plan_cannot_be_unpublished(editor, member):
    from_list = editor.open("/classes").press_list_button("Unpublish First Ride")
    from_form = editor.open_record("classes", "first-ride").save_draft({"title": "Renamed"})

    assert "“Strong Start”" in from_list.banner
    assert "“Strong Start”" in from_form.banner
    assert from_form.read_values()["title"] == "Renamed"
    assert find_published(member, "classes", "First Ride")


def test_a_class_in_a_draft_plan_can_be_unpublished(editor, form, member):
    form.save_draft(build_plan())

    unpublish_ski_sprints(editor)

    assert find_published(member, "classes", "Ski Sprints") is None


def test_publishing_a_plan_and_unpublishing_its_class_never_both_succeed(editor, form):
    plan_path = form.save_draft(build_plan()).path.removeprefix("/admin")
    for _ in range(5):
        editor.open(plan_path).save_draft()
        editor.open_record("classes", "ski-sprints").publish()

        pages = run_concurrently(
            partial(editor.open("/plans?query=snow").press_list_button, "Publish Snow Ready"),
            partial(editor.open("/classes?query=ski").press_list_button, "Unpublish Ski Sprints"),
        )

        assert sorted(page.status_code for page in pages) == [200, 409]
