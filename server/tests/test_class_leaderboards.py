from datetime import timedelta
from uuid import uuid4

import pytest

from homestretch.classes.models import ClassRow, ClassSeasonRow
from homestretch.content.catalogue import derive_record_id
from tests.factories import build_profile
from tests.leaderboard_support import (
    CLASS_BOARD_ID,
    CLASS_ID,
    SEASON_BOARD_ID,
    WEEK_START,
    build_power_samples,
    get_board,
    get_own_value,
    list_ranking,
    upload_class_workout,
)
from tests.support import get_error

pytestmark = pytest.mark.usefixtures("catalogue")

HOURS_PER_WEEK = 7 * 24


@pytest.fixture
def add_season(db_session):
    """Return a function that adds a season. Weeks are offsets from the current one."""

    def add(first_week, last_week, title="Spring Series", published=True):
        db_session.add(
            ClassSeasonRow(
                class_id=CLASS_ID,
                title=title,
                first_week_start=WEEK_START.date() + timedelta(weeks=first_week),
                last_week_start=WEEK_START.date() + timedelta(weeks=last_week),
                published=published,
            )
        )
        db_session.commit()

    return add


class TestClassBoard:
    def test_ranks_the_best_attempt_of_the_week_in_kilojoules(self, member, other_member):
        upload_class_workout(member, hour=0, power_w=200)
        upload_class_workout(member, hour=1, power_w=100)
        upload_class_workout(other_member, power_w=150)

        assert list_ranking(member, CLASS_BOARD_ID) == [(1, "Alex", 120), (2, "Robin", 90)]
        assert get_board(member, CLASS_BOARD_ID)["unit"] == "kJ"

    def test_deleting_the_best_attempt_restores_the_second_best(self, member):
        best_workout = upload_class_workout(member, hour=0, power_w=200)
        upload_class_workout(member, hour=1, power_w=100)
        member.delete(f"/sessions/{best_workout['id']}")

        assert get_own_value(member, CLASS_BOARD_ID) == 60

    @pytest.mark.parametrize(("duration_sec", "expected_kj"), [(539, 0), (540, 54), (900, 60)])
    def test_counts_from_90_percent_of_the_class_up_to_its_end(
        self, member, duration_sec, expected_kj
    ):
        upload_class_workout(member, power_w=100, duration_sec=duration_sec)

        assert get_own_value(member, CLASS_BOARD_ID) == expected_kj

    def test_ignores_the_uploaded_average_power(self, member):
        upload_class_workout(member, power_w=100, avgPowerW=400)

        assert get_own_value(member, CLASS_BOARD_ID) == 60

    def test_counts_a_repeated_second_once(self, member):
        upload_class_workout(member, samples=build_power_samples(100) * 2)

        assert get_own_value(member, CLASS_BOARD_ID) == 60

    @pytest.mark.parametrize(
        "overrides", [{"equipment": "rower"}, {"classId": "unknown"}, {"classId": str(uuid4())}]
    )
    def test_another_machine_or_an_unknown_class_counts_only_for_the_week(self, member, overrides):
        upload_class_workout(member, **overrides)

        assert get_own_value(member, CLASS_BOARD_ID) == 0
        assert get_own_value(member, "minutes") == 10

    def test_a_dumbbell_class_has_no_board(self, member):
        class_id = derive_record_id("classes", "dumbbell-basics")

        assert get_error(member.get(f"/leaderboards/class-{class_id}")) == (404, "not_found")

    def test_an_unpublished_class_has_no_board(self, member, db_session):
        db_session.get(ClassRow, CLASS_ID).published = False
        db_session.commit()

        assert get_error(member.get(f"/leaderboards/{CLASS_BOARD_ID}")) == (404, "not_found")


class TestSeasonBoard:
    def test_sums_the_weekly_bests_within_the_season(self, member, other_member, add_season):
        add_season(-1, 2)
        upload_class_workout(member, hour=-2 * HOURS_PER_WEEK, power_w=300)
        upload_class_workout(member, hour=-HOURS_PER_WEEK, power_w=100)
        upload_class_workout(member, hour=0, power_w=50)
        upload_class_workout(member, hour=1, power_w=150)
        upload_class_workout(other_member, power_w=200)

        board = get_board(other_member, SEASON_BOARD_ID)

        assert list_ranking(member, SEASON_BOARD_ID) == [(1, "Alex", 150), (2, "Robin", 120)]
        assert board["ownEntry"] == {"rank": 2, "value": 120, "nextValue": 150}

    def test_reports_the_range_of_the_season(self, member, add_season):
        add_season(-1, 2)

        board = get_board(member, SEASON_BOARD_ID)

        assert board["startsAt"] == "2026-03-02T00:00:00Z"
        assert board["endsAt"] == "2026-03-30T00:00:00Z"

    def test_opting_out_also_hides_earlier_weeks(self, member, other_member, add_season):
        add_season(-1, 2)
        upload_class_workout(member, hour=-HOURS_PER_WEEK)
        member.put("/me", json=build_profile(leaderboardOptIn=False))

        assert list_ranking(other_member, SEASON_BOARD_ID) == []
        assert get_own_value(member, SEASON_BOARD_ID) == 90

    def test_keeps_the_final_standing_until_the_next_season_starts(self, member, add_season):
        add_season(-4, -3)
        add_season(-2, -1)
        add_season(1, 2)
        upload_class_workout(member, hour=-HOURS_PER_WEEK)

        assert list_ranking(member, SEASON_BOARD_ID) == [(1, "Alex", 90)]

    def test_an_unpublished_season_has_no_board(self, member, add_season):
        add_season(0, 1, published=False)

        assert get_error(member.get(f"/leaderboards/{SEASON_BOARD_ID}")) == (404, "not_found")


class TestClassBoardList:
    def test_lists_every_published_machine_class(self, member):
        classes = member.get("/classes").json()

        summaries = member.get("/leaderboards").json()

        assert {summary["classId"] for summary in summaries} == {
            item["id"] for item in classes if item["equipment"] != "dumbbell"
        }

    def test_lists_a_class_with_a_season_first(self, member, create_member, add_season):
        add_season(0, 3)
        upload_class_workout(member)
        upload_class_workout(create_member(leaderboardOptIn=False))

        assert member.get("/leaderboards").json()[0] == {
            "boardId": CLASS_BOARD_ID,
            "classId": str(CLASS_ID),
            "title": "First Ride",
            "equipment": "bike",
            "durationSec": 600,
            "rankedCount": 1,
            "season": {"boardId": SEASON_BOARD_ID, "title": "Spring Series"},
        }
