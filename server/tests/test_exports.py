import csv
import errno
import io
import json
import tracemalloc
from unittest.mock import Mock
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from homestretch.exports.archive import FILE_NAME_BY_TABLE_NAME
from homestretch.exports.formats import escape_formula
from homestretch.exports.jobs import MAX_ATTEMPT_COUNT, build_export, expire_exports, update_export
from homestretch.jobs.locks import try_lock_user_files
from tests.factories import build_workout
from tests.member_data import MEMBER_TABLE_NAMES, list_files, populate_member
from tests.support import get_error


@pytest.fixture
def run_job(engine, settings, clock, member):
    return lambda: build_export(engine, settings, clock, member.id)


@pytest.fixture
def export(member):
    return member.post("/me/export").json()


def download_file(member, export):
    return member.get(f"/me/export/{export['id']}/file")


def open_archive(member, export):
    return ZipFile(io.BytesIO(download_file(member, export).raise_for_status().content))


def read_csv(archive, name):
    return list(csv.DictReader(io.StringIO(archive.read(name).decode("utf-8-sig"), newline="")))


def get_state(member):
    return member.get("/me/export").json()["state"]


def test_latest_export_is_null_before_the_first_request(member):
    assert member.get("/me/export").json() is None


def test_repeated_request_returns_the_unfinished_export(member, export):
    assert export["state"] == "pending"
    assert member.post("/me/export").json() == export


def test_unfinished_export_has_no_file(member, export):
    assert get_error(download_file(member, export)) == (404, "not_found")


def test_finished_export_is_ready_for_a_day(member, export, run_job):
    run_job()

    expected = {"state": "ready", "progress": 1, "expiresAt": "2026-03-12T12:00:00Z"}
    assert member.get("/me/export").json() == export | expected


def test_new_request_replaces_the_finished_export(member, export, run_job):
    run_job()

    assert member.post("/me/export").json()["state"] == "pending"
    assert get_error(download_file(member, export)) == (404, "not_found")


def test_every_member_table_is_exported():
    # Samples have their own files. A sign-in code is a hash that lasts ten minutes.
    covered_names = {*FILE_NAME_BY_TABLE_NAME, "workout_samples", "sign_in_code"}

    assert covered_names == MEMBER_TABLE_NAMES


def test_every_table_has_the_same_rows_in_json_and_csv(member, engine, settings, clock):
    archive = open_archive(member, populate_member(member, engine, settings, clock).export)

    for name in FILE_NAME_BY_TABLE_NAME.values():
        records = json.loads(archive.read(f"{name}.json"))
        assert records, name
        assert [list(row) for row in read_csv(archive, f"{name}.csv")] == list(map(list, records))


def test_archive_holds_records_as_they_were_uploaded(member, engine, settings, clock):
    data = populate_member(member, engine, settings, clock)

    archive = open_archive(member, data.export)

    (workout,) = json.loads(archive.read("workouts.json"))
    samples = json.loads(archive.read(f"samples/{workout['id']}.json"))
    assert workout | {"samples": samples} == data.workout
    assert json.loads(archive.read("body-records.json")) == [data.body_record]


def test_archive_holds_nothing_of_another_member(member, other_member, engine, settings, clock):
    other_data = populate_member(other_member, engine, settings, clock)

    archive = open_archive(member, populate_member(member, engine, settings, clock).export)

    text = "".join(name + archive.read(name).decode() for name in archive.namelist())
    markers = [other_member.email, "Robin", *(record["id"] for record in vars(other_data).values())]
    assert [marker for marker in markers if marker in text] == []


def test_entries_are_dated_and_compressed(member, export, run_job):
    run_job()

    entries = open_archive(member, export).infolist()

    assert {(entry.date_time[0] > 1980, entry.compress_type) for entry in entries} == {
        (True, ZIP_DEFLATED)
    }


def test_sample_csv_leaves_a_gap_empty(member, export, run_job):
    workout = build_workout(samples=[{"t": 0, "power": 0, "hr": 90}])
    member.post("/sessions", json=workout)
    run_job()

    assert read_csv(open_archive(member, export), f"samples/{workout['id']}.csv") == [
        {"t": "0", "speed": "", "cadence": "", "power": "0.0", "hr": "90", "resistance": ""}
    ]


def test_csv_keeps_text_as_text_and_numbers_as_numbers(member, export, run_job):
    title = '=SUM(1,2) "Zoë"\r\n'
    member.post("/sessions", json=build_workout(title=title, utcOffsetMin=-300))
    run_job()

    (row,) = read_csv(open_archive(member, export), "workouts.csv")

    assert (row["title"], row["utcOffsetMin"]) == (f"'{title}", "-300")


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@A1", " =1", "\t1", "\r1", "\uff1d1"])
def test_formula_is_escaped(text):
    assert escape_formula(text) == f"'{text}"


def test_memory_does_not_grow_with_the_samples_of_the_history(member, run_job):
    def measure_peak_bytes(added_workout_count):
        for _ in range(added_workout_count):
            member.post("/sessions", json=build_workout(duration_sec=400))
        member.post("/me/export")
        tracemalloc.start()
        run_job()
        _, peak_bytes = tracemalloc.get_traced_memory()
        tracemalloc.stop()
        return peak_bytes

    baseline_bytes = measure_peak_bytes(2)

    assert measure_peak_bytes(18) < 1.5 * baseline_bytes


def test_expired_export_cannot_be_downloaded(member, export, run_job, clock):
    run_job()
    clock.advance(hours=24)

    assert get_state(member) == "expired"
    assert get_error(download_file(member, export)) == (404, "not_found")


@pytest.mark.usefixtures("export")
@pytest.mark.parametrize(("age_hours", "expected_file_count"), [(23, 1), (24, 0)])
def test_file_is_deleted_on_expiry(
    run_job, engine, settings, clock, age_hours, expected_file_count
):
    run_job()
    clock.advance(hours=age_hours)

    expire_exports(engine, settings, clock.now())

    assert len(list_files(settings.data_directory)) == expected_file_count


def test_interrupted_export_is_finished_by_the_next_job(member, export, run_job, engine):
    update_export(engine, export["id"], state="running", attempt_count=1)

    run_job()

    assert open_archive(member, export).testzip() is None


def test_repeatedly_interrupted_export_fails(member, export, run_job, engine):
    update_export(engine, export["id"], state="running", attempt_count=MAX_ATTEMPT_COUNT)

    run_job()

    assert get_state(member) == "failed"


@pytest.mark.usefixtures("export")
def test_export_fails_and_leaves_no_file_when_the_disk_is_full(
    member, run_job, settings, monkeypatch
):
    monkeypatch.setattr(
        "homestretch.exports.archive.write_csv",
        Mock(side_effect=OSError(errno.ENOSPC, "disk full")),
    )

    run_job()

    assert get_state(member) == "failed"
    assert list_files(settings.data_directory) == set()


@pytest.mark.usefixtures("export")
def test_duplicate_job_leaves_the_export_to_the_running_one(member, run_job, engine):
    with try_lock_user_files(engine, member.id):
        run_job()

    assert get_state(member) == "pending"
