from datetime import timedelta

import pytest

from tests.factories import build_profile, format_time
from tests.leaderboard_support import (
    WEEK_START,
    build_power_samples,
    get_board,
    get_own_value,
    list_ranking,
    upload_workout,
)
from tests.support import get_error


class TestRanking:
    def test_ranks_the_total_distance_of_the_week(self, member, other_member):
        upload_workout(member, hour=0, distanceM=3000)
        upload_workout(member, hour=1, distanceM=2500)
        upload_workout(other_member, distanceM=6000)

        assert get_board(member) == {
            "id": "distance",
            "unit": "m",
            "startsAt": "2026-03-09T00:00:00Z",
            "endsAt": "2026-03-16T00:00:00Z",
            "entries": [
                {"rank": 1, "displayName": "Robin", "value": 6000, "isOwn": False},
                {"rank": 2, "displayName": "Alex", "value": 5500, "isOwn": True},
            ],
            "ownEntry": {"rank": 2, "value": 5500, "nextValue": 6000},
        }

    def test_sums_distances_before_rounding_to_ten_metres(self, member):
        upload_workout(member, hour=0, distanceM=1003.5)
        upload_workout(member, hour=1, distanceM=1003.5)

        assert get_own_value(member) == 2010

    def test_sums_active_seconds_before_rounding_down_to_minutes(self, member):
        upload_workout(member, hour=0, duration_sec=100)
        upload_workout(member, hour=1, duration_sec=100)

        assert list_ranking(member, "minutes") == [(1, "Alex", 3)]

    def test_a_dumbbell_workout_adds_minutes_but_no_distance_entry(self, member):
        upload_workout(member, equipment="dumbbell", distanceM=0, samples=[])

        assert list_ranking(member, "minutes") == [(1, "Alex", 10)]
        assert list_ranking(member, "distance") == []

    def test_equal_values_share_a_rank(self, create_member):
        members = [create_member() for _ in range(4)]
        for member, distance_m in zip(members, [5000, 4000, 4000, 3000], strict=True):
            upload_workout(member, distanceM=distance_m)

        assert [rank for rank, _, _ in list_ranking(members[0])] == [1, 2, 2, 4]
        assert [get_board(member)["ownEntry"]["rank"] for member in members] == [1, 2, 2, 4]

    def test_reports_the_own_rank_below_the_top_entries(self, create_member, monkeypatch):
        monkeypatch.setattr("homestretch.leaderboards.ranking.TOP_ENTRY_COUNT", 2)
        members = [create_member() for _ in range(4)]
        for member, distance_m in zip(members, [5000, 4000, 3000, 2000], strict=True):
            upload_workout(member, distanceM=distance_m)

        board = get_board(members[3])

        assert [entry["value"] for entry in board["entries"]] == [5000, 4000]
        assert board["ownEntry"] == {"rank": 4, "value": 2000, "nextValue": 3000}

    def test_a_member_without_workouts_has_no_rank(self, member):
        assert get_board(member)["ownEntry"] == {"rank": None, "value": 0, "nextValue": None}

    @pytest.mark.parametrize("board_id", ["speed", "class-1", "season-", "%00"])
    def test_an_unknown_board_is_not_found(self, member, board_id):
        assert get_error(member.get(f"/leaderboards/{board_id}")) == (404, "not_found")


class TestWeeks:
    def test_resets_on_monday_at_midnight_utc(self, member, clock):
        upload_workout(member)

        clock.time = WEEK_START + timedelta(weeks=1, seconds=-1)
        assert get_own_value(member) == 4800
        clock.advance(seconds=1)
        assert list_ranking(member) == []

    def test_a_late_upload_counts_in_the_week_of_its_start(self, member, clock):
        upload_workout(member, hour=-0.1)

        assert get_own_value(member) == 0
        clock.time = WEEK_START - timedelta(seconds=1)
        assert get_own_value(member) == 4800

    def test_the_week_ignores_the_time_zone_of_the_phone(self, member):
        upload_workout(
            member, startedAt="2026-03-08T17:00:00-07:00", endedAt="2026-03-08T17:10:00-07:00"
        )

        assert get_own_value(member) == 4800


class TestChanges:
    def test_a_repeated_upload_counts_once(self, member):
        workout = upload_workout(member)
        member.post("/sessions", json=workout).raise_for_status()

        assert get_own_value(member) == 4800

    def test_deleting_a_workout_subtracts_it(self, member):
        workout = upload_workout(member, hour=0, distanceM=1000)
        upload_workout(member, hour=1, distanceM=2000)
        member.delete(f"/sessions/{workout['id']}")

        assert get_own_value(member) == 2000

    def test_deleting_the_only_workout_removes_the_entry(self, member):
        member.delete(f"/sessions/{upload_workout(member)['id']}")

        assert list_ranking(member) == []

    def test_an_opted_out_member_sees_own_totals_but_is_absent_for_others(
        self, create_member, other_member
    ):
        member = create_member(leaderboardOptIn=False)
        upload_workout(member, distanceM=9000)
        upload_workout(other_member, distanceM=1000)

        assert get_board(member)["ownEntry"] == {"rank": None, "value": 9000, "nextValue": None}
        assert list_ranking(other_member) == [(1, "Robin", 1000)]
        assert get_board(other_member)["ownEntry"]["rank"] == 1

    def test_opting_out_removes_existing_entries(self, member, other_member):
        upload_workout(member)
        member.put("/me", json=build_profile(leaderboardOptIn=False))

        assert list_ranking(other_member) == []

    def test_opting_in_ranks_workouts_uploaded_before_onboarding(self, create_member):
        member = create_member(has_profile=False)
        upload_workout(member)
        assert list_ranking(member) == []

        member.put("/me", json=build_profile())

        assert list_ranking(member) == [(1, "Alex", 4800)]

    def test_shows_a_new_display_name(self, member, other_member):
        upload_workout(member)
        member.put("/me", json=build_profile(displayName="Lexi"))

        assert list_ranking(other_member) == [(1, "Lexi", 4800)]

    def test_deleting_the_account_removes_entries_before_the_purge(self, member, other_member):
        upload_workout(member)
        member.delete("/me").raise_for_status()

        assert list_ranking(other_member) == []


class TestUnrankedWorkouts:
    @pytest.mark.parametrize(
        "overrides",
        [
            pytest.param({"distanceM": 15_001}, id="bike above 90 km/h"),
            pytest.param({"equipment": "rower", "distanceM": 4801}, id="rower above 8 m/s"),
            pytest.param({"equipment": "dumbbell", "distanceM": 1}, id="dumbbell with distance"),
            pytest.param({"samples": build_power_samples(700)}, id="700 W for 10 minutes"),
            pytest.param({"endedAt": format_time(WEEK_START)}, id="active longer than elapsed"),
        ],
    )
    def test_an_implausible_workout_is_stored_but_not_ranked(self, member, overrides):
        workout = upload_workout(member, **overrides)

        assert member.get(f"/sessions/{workout['id']}").status_code == 200
        assert get_own_value(member, "minutes") == 0

    def test_an_elite_sprint_is_ranked(self, member):
        upload_workout(member, duration_sec=60, samples=build_power_samples(1100, 60))

        assert get_own_value(member, "minutes") == 1

    @pytest.mark.parametrize(("lead_sec", "expected_value"), [(600, 4800), (601, 0)])
    def test_a_start_over_ten_minutes_ahead_is_not_ranked(
        self, member, clock, lead_sec, expected_value
    ):
        clock.time = WEEK_START + timedelta(hours=1, seconds=-lead_sec)
        upload_workout(member, hour=1)

        assert get_own_value(member) == expected_value

    @pytest.mark.parametrize("hours", [(0, 0.1), (0.1, 0)])
    def test_the_earlier_of_overlapping_workouts_counts_in_any_upload_order(self, member, hours):
        for hour in hours:
            upload_workout(member, hour, distanceM=1000 if hour == 0 else 2000)

        assert get_own_value(member) == 1000

    def test_adjacent_workouts_both_count(self, member):
        upload_workout(member, hour=0, duration_sec=900, distanceM=1000)
        upload_workout(member, hour=0.25, distanceM=2000)

        assert get_own_value(member) == 3000

    def test_an_implausible_workout_does_not_exclude_an_overlapping_one(self, member):
        upload_workout(member, hour=0, distanceM=100_000)
        upload_workout(member, hour=0.1, distanceM=2000)

        assert get_own_value(member) == 2000

    def test_an_overlap_across_the_reset_lasts_until_the_earlier_workout_is_deleted(self, member):
        upload_workout(member, hour=0)
        sunday_workout = upload_workout(member, hour=-0.1)
        assert get_own_value(member) == 0

        member.delete(f"/sessions/{sunday_workout['id']}")

        assert get_own_value(member) == 4800
