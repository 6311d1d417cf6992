"""The contents of an export: each table as JSON and CSV, and each workout's samples likewise."""

import gzip
from collections.abc import Iterator
from pathlib import Path
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import from_json
from sqlalchemy import Connection, Table, func, select
from sqlmodel import col

from homestretch.exports.formats import write_csv, write_json
from homestretch.tables import metadata
from homestretch.workouts.models import WorkoutSamplesRow, WorkoutSessionRow
from homestretch.workouts.schemas import Sample

FILE_NAME_BY_TABLE_NAME = {
    "user_account": "account",
    "profile": "profile",
    "device": "devices",
    "workout_session": "workouts",
    "body_record": "body-records",
    "enrollment": "enrollments",
    "leaderboard_score": "leaderboard-scores",
    "leaderboard_entry": "leaderboard-entries",
    "tombstone": "deleted-records",
    "auth_session": "sign-ins",
    "platform_identity": "linked-accounts",
    "push_token": "push-tokens",
    "data_export": "exports",
}
OMITTED_COLUMN_NAMES = {"user_id", "revision"}
SORT_COLUMN_NAMES = {"started_at", "measured_at", "created_at"}
ROW_BATCH_SIZE = 200
WORKOUT_BATCH_SIZE = 10


def write_archive(connection: Connection, user_id: UUID, path: Path) -> Iterator[float]:
    """Write the ZIP file, yielding the completed fraction as it goes."""
    with ZipFile(path, "w", ZIP_DEFLATED) as archive:
        for table_name, file_name in FILE_NAME_BY_TABLE_NAME.items():
            write_table(archive, file_name, connection, metadata.tables[table_name], user_id)
        yield from write_samples(archive, connection, user_id)


def write_table(
    archive: ZipFile, file_name: str, connection: Connection, table: Table, user_id: UUID
) -> None:
    columns = [column for column in table.c if column.name not in OMITTED_COLUMN_NAMES]
    field_names = [to_camel(column.name) for column in columns]
    owner_column = table.c.id if table.name == "user_account" else table.c.user_id
    query = (
        select(*columns)
        .where(owner_column == user_id)
        .order_by(*(column for column in columns if column.name in SORT_COLUMN_NAMES))
        .order_by(*table.primary_key)
        .execution_options(yield_per=ROW_BATCH_SIZE)
    )

    def read_records() -> Iterator[dict[str, object]]:
        for row in connection.execute(query):
            yield dict(zip(field_names, row, strict=True))

    write_json(archive, file_name, read_records())
    write_csv(archive, file_name, field_names, read_records())


def write_samples(archive: ZipFile, connection: Connection, user_id: UUID) -> Iterator[float]:
    is_owned = col(WorkoutSessionRow.user_id) == user_id
    workout_count = connection.execute(select(func.count()).where(is_owned)).scalar_one()
    rows = connection.execute(
        select(col(WorkoutSamplesRow.session_id), col(WorkoutSamplesRow.data))
        .join(WorkoutSessionRow)
        .where(is_owned)
        .execution_options(yield_per=WORKOUT_BATCH_SIZE)
    )
    for index, (session_id, data) in enumerate(rows):
        if index % WORKOUT_BATCH_SIZE == 0:
            yield index / workout_count
        samples_json = gzip.decompress(data)
        name = f"samples/{session_id}"
        archive.writestr(f"{name}.json", samples_json)
        write_csv(archive, name, list(Sample.__annotations__), from_json(samples_json))
