"""Each request runs in its own thread and its own PostgreSQL transaction."""

from datetime import timedelta
from functools import partial

from tests.factories import build_profile, build_workout
from tests.leaderboard_support import WEEK_START, get_own_value, list_ranking, upload_workout
from tests.support import run_concurrently

TRIAL_COUNT = 8


def send_concurrently(*requests):
    return [response.status_code for response in run_concurrently(*requests)]


def prepare_upload(member, hour, distance_m):
    workout = build_workout(WEEK_START + timedelta(hours=hour), distanceM=distance_m, samples=[])
    return partial(member.post, "/sessions", json=workout)


def test_concurrent_uploads_duplicates_and_deletions_leave_the_exact_total(create_member):
    for _ in range(TRIAL_COUNT):
        member = create_member()
        stored_workout = upload_workout(member, hour=0, distanceM=10_000, samples=[])
        delete = partial(member.delete, f"/sessions/{stored_workout['id']}")
        repeated_upload = prepare_upload(member, 1, 10)

        statuses = send_concurrently(
            repeated_upload,
            repeated_upload,
            prepare_upload(member, 2, 100),
            prepare_upload(member, 3, 1000),
            partial(member.post, "/sessions", json=stored_workout),
            delete,
            delete,
        )

        assert statuses == [200, 200, 200, 200, 200, 204, 204]
        assert get_own_value(member) == 1110


def test_concurrent_overlapping_uploads_count_only_the_earlier(create_member):
    for _ in range(TRIAL_COUNT):
        member = create_member()

        send_concurrently(prepare_upload(member, 0, 10), prepare_upload(member, 0.1, 100))

        assert get_own_value(member) == 10


def test_a_first_upload_that_races_an_opt_out_is_never_ranked(create_member):
    for _ in range(TRIAL_COUNT):
        member = create_member()
        opt_out = partial(member.put, "/me", json=build_profile(leaderboardOptIn=False))

        assert send_concurrently(prepare_upload(member, 0, 10), opt_out) == [200, 200]
        assert list_ranking(member) == []
        assert get_own_value(member) == 10


def test_an_upload_that_races_account_deletion_is_never_ranked(create_member, other_member):
    for _ in range(TRIAL_COUNT):
        member = create_member()

        statuses = send_concurrently(prepare_upload(member, 0, 10), partial(member.delete, "/me"))

        assert statuses in ([200, 204], [401, 204])
        assert list_ranking(other_member) == []
