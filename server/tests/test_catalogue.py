from collections import Counter

import pytest
from sqlmodel import select

from dev.content import SAMPLE_VIDEO_PATH, seed_content
from homestretch.classes.models import ClassRow, ClassSeasonRow
from homestretch.content.catalogue import derive_record_id, load_catalogue
from homestretch.manuals.models import ManualRow
from homestretch.plans.models import PlanRow
from homestretch.users.schemas import Goal
from homestretch.workouts.schemas import Equipment

FIRST_RIDE_ID = derive_record_id("classes", "first-ride")
STRONG_START_ID = derive_record_id("plans", "strong-start")
# Slow paces, to estimate the duration of a free target.
SECONDS_PER_UNIT = {"time": 1, "distance": 0.3, "kcal": 8}

pytestmark = pytest.mark.usefixtures("catalogue")


@pytest.fixture
def classes(member):
    return {item["id"]: item for item in member.get("/classes").json()}


@pytest.fixture
def plans(member):
    return member.get("/plans").json()


def test_a_second_load_inserts_nothing(db_session, clock):
    assert load_catalogue(db_session, clock.now()) == 0


def test_a_load_keeps_an_editors_changes(db_session, clock):
    row = db_session.get(ClassRow, FIRST_RIDE_ID)
    row.sqlmodel_update({"title": "Renamed", "published": False})
    db_session.commit()

    load_catalogue(db_session, clock.now())

    db_session.refresh(row)
    assert (row.title, row.published) == ("Renamed", False)


def test_a_new_plan_is_a_draft_when_one_of_its_classes_is_unpublished(db_session, clock):
    db_session.delete(db_session.get(PlanRow, STRONG_START_ID))
    db_session.get(ClassRow, FIRST_RIDE_ID).published = False
    db_session.commit()

    load_catalogue(db_session, clock.now())

    assert not db_session.get(PlanRow, STRONG_START_ID).published


def test_every_equipment_has_a_class_at_every_level(classes):
    combinations = {(item["equipment"], item["level"]) for item in classes.values()}
    assert combinations == {(equipment, level) for equipment in Equipment for level in (1, 2, 3)}


def test_classes_last_10_to_45_minutes_with_a_warm_up_and_a_cool_down(classes):
    assert len(classes) >= 20
    for item in classes.values():
        assert 600 <= item["durationSec"] <= 2700
        assert item["segments"][0]["title"] == "Warm-up"
        assert item["segments"][-1]["title"] == "Cool-down"


def test_each_goal_has_one_plan(plans):
    assert sorted(plan["goal"] for plan in plans) == sorted(Goal)


def test_every_plan_week_mixes_cardio_and_strength(plans, classes):
    for plan in plans:
        week_kinds = {
            (day["week"], (day["freeTarget"] or classes[day["classId"]])["equipment"] == "dumbbell")
            for day in plan["days"]
        }
        assert len(week_kinds) == 2 * plan["weeks"]


def test_every_plan_ends_with_at_least_half_more_training_than_it_starts(plans, classes):
    for plan in plans:
        duration_by_week = Counter()
        for day in plan["days"]:
            target = day["freeTarget"]
            duration_by_week[day["week"]] += (
                target["value"] * SECONDS_PER_UNIT[target["kind"]]
                if target
                else classes[day["classId"]]["durationSec"]
            )
        assert duration_by_week[plan["weeks"]] >= 1.5 * duration_by_week[1]


def test_every_model_except_the_strap_has_a_manual(db_session):
    assert set(db_session.exec(select(ManualRow.model))) == {
        f"HS {name} 1" for name in ["Bike", "Row", "Ski", "Stride", "Dumbbell", "Scale"]
    }


def test_dev_data_serves_one_video_with_range_support(db_session, settings, clock, member, client):
    seed_content(db_session, settings, clock.now())
    db_session.commit()
    [video_url] = [item["videoUrl"] for item in member.get("/classes").json() if item["videoUrl"]]

    response = client.get(video_url, headers={"Range": "bytes=100-1099"})

    assert response.status_code == 206
    assert response.content == SAMPLE_VIDEO_PATH.read_bytes()[100:1100]


def test_dev_data_keeps_one_running_season(db_session, settings, clock):
    seed_content(db_session, settings, clock.now())
    clock.advance(weeks=20)
    seed_content(db_session, settings, clock.now())

    season = db_session.exec(select(ClassSeasonRow)).one()
    assert season.first_week_start <= clock.now().date() <= season.last_week_start
