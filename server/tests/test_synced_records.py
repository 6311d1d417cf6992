"""Behavior that workouts and body records share."""

from dataclasses import dataclass
from datetime import timedelta
from functools import partial

import pytest

from tests.factories import build_body_record, build_workout
from tests.support import INITIAL_TIME, Member, get_error, run_concurrently

BUILDER_BY_PATH = {
    "/sessions": partial(build_workout, duration_sec=60),
    "/body-records": build_body_record,
}


@dataclass
class Collection:
    member: Member
    path: str

    def build(self, days_ago=1):
        return BUILDER_BY_PATH[self.path](INITIAL_TIME - timedelta(days=days_ago))

    def upload(self, record):
        return self.member.post(self.path, json=record).raise_for_status().json()

    def create(self, days_ago=1):
        return self.upload(self.build(days_ago))["id"]

    def delete(self, record_id):
        self.member.delete(f"{self.path}/{record_id}").raise_for_status()

    def get_page(self, **params):
        return self.member.get(self.path, params=params).json()

    def get_changes(self, after_revision=0, limit=500):
        params = {"afterRevision": after_revision, "limit": limit}
        return self.member.get(f"{self.path}/changes", params=params).json()


def get_ids(response_body):
    return [item["id"] for item in response_body["items"]]


@pytest.fixture(params=BUILDER_BY_PATH)
def records(request, member):
    return Collection(member, request.param)


def test_repeated_upload_returns_the_first_version(records):
    stored_record = records.upload(records.build(days_ago=1))

    assert records.upload(records.build(days_ago=2) | {"id": stored_record["id"]}) == stored_record


def test_concurrent_repeats_store_one_record(records):
    record = records.build()

    run_concurrently(*[partial(records.upload, record)] * 6)

    changes = records.get_changes()
    assert (get_ids(changes), changes["revision"]) == ([record["id"]], 1)


def test_repeated_upload_does_not_restore_a_deleted_record(records):
    record = records.build()
    records.upload(record)
    records.delete(record["id"])

    records.upload(record)

    assert records.get_page()["items"] == []


def test_deletion_that_overtakes_its_upload_wins(records):
    record = records.build()
    records.delete(record["id"])

    records.upload(record)

    assert records.get_page()["items"] == []


def test_tombstone_does_not_block_another_member(records, other_member):
    record = records.build()
    Collection(other_member, records.path).delete(record["id"])

    records.upload(record)

    assert get_ids(records.get_page()) == [record["id"]]


def test_repeated_deletion_is_one_change(records):
    record_id = records.create()
    records.delete(record_id)
    changes = records.get_changes()

    records.delete(record_id)

    assert records.get_changes() == changes


def test_list_is_newest_first(records):
    middle_id, newest_id, oldest_id = (records.create(days_ago) for days_ago in (2, 1, 3))

    assert get_ids(records.get_page()) == [newest_id, middle_id, oldest_id]


def test_pages_cover_records_with_equal_times_once(records):
    record_ids = [records.create() for _ in range(4)]

    first_page = records.get_page(limit=2)
    records.create(days_ago=0)
    second_page = records.get_page(limit=2, cursor=first_page["nextCursor"])

    assert sorted(get_ids(first_page) + get_ids(second_page)) == sorted(record_ids)
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("params", [{"cursor": "é"}, {"cursor": "WzFd"}, {"limit": 201}])
def test_invalid_page_parameter_is_refused(records, params):
    assert get_error(records.member.get(records.path, params=params)) == (422, "invalid_request")


def test_changes_hold_only_what_followed_the_revision(records):
    records.create()
    deleted_id = records.create()
    revision = records.get_changes()["revision"]
    backdated_id = records.create(days_ago=400)
    records.delete(deleted_id)

    changes = records.get_changes(revision)

    assert (get_ids(changes), changes["deletedIds"]) == ([backdated_id], [deleted_id])


def test_limit_counts_creations_and_deletions_together(records):
    first_id, deleted_id = records.create(), records.create()
    records.delete(deleted_id)
    last_id = records.create()

    first = records.get_changes(limit=2)
    second = records.get_changes(first["revision"], limit=2)

    assert (get_ids(first), first["deletedIds"], first["hasMore"]) == (
        [first_id],
        [deleted_id],
        True,
    )
    assert (get_ids(second), second["deletedIds"], second["hasMore"]) == ([last_id], [], False)


def test_changes_omit_deletions_of_the_other_record_type(records):
    (other_path,) = BUILDER_BY_PATH.keys() - {records.path}
    other_records = Collection(records.member, other_path)
    other_records.delete(other_records.create())

    assert records.get_changes()["deletedIds"] == []


def test_client_ahead_of_a_restored_database_starts_over(records):
    record_id = records.create()

    changes = records.get_changes(after_revision=50)

    assert (get_ids(changes), changes["revision"]) == ([record_id], 1)


def test_reader_misses_no_change_during_concurrent_writes(records):
    replica_ids, revision = set(), 0

    def pull_changes():
        nonlocal revision
        changes = records.get_changes(revision, limit=3)
        replica_ids.update(get_ids(changes))
        replica_ids.difference_update(changes["deletedIds"])
        revision = changes["revision"]
        return changes["hasMore"]

    def write():
        kept_ids = [records.create() for _ in range(3)]
        records.delete(kept_ids.pop(0))
        return kept_ids

    _, *results = run_concurrently(lambda: [pull_changes() for _ in range(15)], *[write] * 4)
    while pull_changes():
        pass

    assert replica_ids == {record_id for kept_ids in results for record_id in kept_ids}
