from datetime import date

import pytest
from sqlmodel import select

from homestretch.classes.models import ClassSeasonRow
from tests.admin.support import build_class, build_rows, find_published

SEASON = {"title": "Spring", "first_week_start": "2026-03-11", "last_week_start": "2026-04-05"}


@pytest.fixture
def form(editor):
    return editor.open("/classes/new")


def build_segments(*start_times):
    return build_rows("segments", *({"start_sec": time, "title": "Part"} for time in start_times))


def publish_class(form, member, changes):
    assert form.publish(build_class() | changes).errors == {}
    return find_published(member, "classes", "Hill Repeats")


def list_seasons(db_session):
    db_session.expire_all()
    return db_session.exec(select(ClassSeasonRow)).all()


def test_a_draft_reaches_members_once_it_is_published(form, member):
    page = form.save_draft(build_class())
    assert member.get("/classes").json() == []

    page.publish()
    assert find_published(member, "classes", "Hill Repeats")["durationSec"] == 600


@pytest.mark.parametrize("text", ["90", "1:30", "01:30", " 1 : 30 ", "0:01:30"])
def test_accepted_time_formats(form, member, text):
    item = publish_class(form, member, build_segments("0", text))

    assert item["segments"][1]["startSec"] == 90


@pytest.mark.parametrize("text", ["1:75", "1.30", "-5", "1:3", "1 30", "soon", "9" * 5000])
def test_an_invalid_time_is_reported_and_kept(form, text):
    page = form.publish(build_class() | build_segments("0", text))

    assert page.errors == {
        "segments-1-start_sec": "Enter a time such as 1:30, or seconds such as 90."
    }
    assert page.read_values()["segments-1-start_sec"] == text


@pytest.mark.parametrize(
    ("changes", "field_name", "expected_text"),
    [
        ({"title": "  "}, "title", "Give the class a title"),
        ({"title": "x" * 61}, "title", "at most 60"),
        ({"goals": None}, "goals", "at least one"),
        ({"equipment": "treadmill"}, "equipment", "valid choice"),
        ({"duration_sec": ""}, "duration_sec", "Enter the length"),
        ({"duration_sec": "20"}, "duration_sec", "type 20:00"),
        ({"duration_sec": "180:01"}, "duration_sec", "180:00"),
        (build_segments("0:05"), "segments-0-start_sec", "starts at 0:00"),
        (build_segments("0", "2:00", "2:00"), "segments-2-start_sec", "above, at 2:00"),
        (build_segments("0", "10:00"), "segments-1-start_sec", "ends at 10:00"),
        (build_segments(*range(121)), "segments", "at most 120"),
        ({"segments-0-target_resistance": "101"}, "segments-0-target_resistance", "0 to 100"),
        ({"segments-0-target_cadence": "80,5"}, "segments-0-target_cadence", "whole number"),
        (
            {"equipment": "dumbbell", "segments-0-target_reps": "8"},
            "segments-0-exercise",
            "Name the exercise",
        ),
        (
            build_rows("seasons", SEASON | {"last_week_start": "2026-03-08"}),
            "seasons-0-last_week_start",
            "first week or later",
        ),
        (
            build_rows("seasons", SEASON | {"last_week_start": "9999-12-31"}),
            "seasons-0-last_week_start",
            "2000 to 2100",
        ),
        (
            build_rows("seasons", SEASON, SEASON | {"first_week_start": "2026-03-30"}),
            "seasons-1-first_week_start",
            "overlap “Spring”",
        ),
        (build_rows("seasons", SEASON) | {"equipment": "dumbbell"}, "seasons", "no leaderboard"),
    ],
)
def test_an_error_appears_beside_its_field(form, member, changes, field_name, expected_text):
    page = form.publish(build_class() | changes)

    assert (page.status_code, list(page.errors)) == (422, [field_name])
    assert expected_text in page.errors[field_name]
    assert member.get("/classes").json() == []


def test_whitespace_and_invisible_characters_are_removed(form, member):
    changes = {"title": "\ufeff Hill \t Repeats\x00", "description": "Up. \r\nDown.\r\n"}

    assert publish_class(form, member, changes)["description"] == "Up.\nDown."


@pytest.mark.parametrize(
    ("equipment", "expected_targets"),
    [("rower", [24, 0, None, None]), ("dumbbell", [None, None, 8, "Goblet squat"])],
)
def test_a_segment_keeps_the_targets_of_its_equipment(form, member, equipment, expected_targets):
    targets = {
        "target_cadence": " 24",
        "target_resistance": "0 %",
        "target_reps": "8",
        "exercise": "goblet squat",
    }

    item = publish_class(form, member, build_rows("segments", targets) | {"equipment": equipment})

    names = ["targetCadence", "targetResistance", "targetReps", "exercise"]
    assert [item["segments"][0][name] for name in names] == expected_targets


def test_a_season_covers_the_whole_weeks_of_its_dates(form, db_session):
    form.publish(build_class() | build_rows("seasons", SEASON))

    [season] = list_seasons(db_session)
    assert (season.first_week_start, season.last_week_start) == (
        date(2026, 3, 9),
        date(2026, 3, 30),
    )


def test_publishing_a_season_keeps_its_id(form, db_session):
    page = form.publish(build_class() | build_rows("seasons", SEASON))
    [(season_id, was_published)] = [(row.id, row.published) for row in list_seasons(db_session)]

    page.publish({"seasons-0-published": "y"})

    assert not was_published
    assert [(row.id, row.published) for row in list_seasons(db_session)] == [(season_id, True)]


def test_a_removed_season_is_deleted(form, db_session):
    page = form.publish(build_class() | build_rows("seasons", SEASON))

    page.publish({name: None for name in page.read_values() if name.startswith("seasons")})

    assert list_seasons(db_session) == []


def test_the_preview_draws_only_the_segments_that_fit(form):
    page = form.preview(build_class() | build_segments("0", "2:30", "1:", "1:00", "5:00", "11:00"))

    assert [bar["x"] for bar in page.html.select("rect")] == ["0.0%", "25.0%", "50.0%"]


@pytest.mark.parametrize(
    ("equipment", "low_targets", "high_targets"),
    [
        ("bike", {"target_resistance": 20}, {"target_resistance": 60}),
        ("rower", {"target_cadence": 18}, {"target_cadence": 30}),
        ("dumbbell", {}, {"exercise": "Thruster"}),
    ],
)
def test_a_harder_segment_has_a_taller_bar(form, equipment, low_targets, high_targets):
    targets = build_rows("segments", low_targets, high_targets)

    page = form.preview(build_class(equipment=equipment) | build_segments(0, 60) | targets)

    low_height, high_height = (float(bar["height"][:-1]) for bar in page.html.select("rect"))
    assert low_height < high_height
