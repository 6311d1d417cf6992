from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, select

from homestretch.errors import NotFoundError
from homestretch.leaderboards.entries import rank_workout, recompute_affected_weeks
from homestretch.sync.service import create_record, delete_record
from homestretch.workouts.models import WorkoutSamplesRow, WorkoutSessionRow
from homestretch.workouts.samples import FORMAT_VERSION, compress_samples
from homestretch.workouts.schemas import WorkoutSessionUpload

JSON_FIELDS = {"pause_intervals", "strength_sets"}
SAMPLES_QUERY = (
    select(WorkoutSamplesRow.data)
    .join(WorkoutSessionRow)
    .where(WorkoutSessionRow.id == bindparam("session_id"))
    .where(WorkoutSessionRow.user_id == bindparam("user_id"))
)


def create_workout(
    db_session: Session, user_id: UUID, upload: WorkoutSessionUpload, now: datetime
) -> WorkoutSessionRow:
    """Store and rank `upload` unless its id is already stored or deleted."""
    compressed_samples = compress_samples(upload.samples)
    row, is_created = create_record(
        db_session,
        WorkoutSessionRow(
            user_id=user_id,
            **upload.model_dump(by_alias=False, exclude={"samples", *JSON_FIELDS}),
            pause_intervals=[pause.model_dump(mode="json") for pause in upload.pause_intervals],
            strength_sets=[strength_set.model_dump() for strength_set in upload.strength_sets],
        ),
    )
    if is_created:
        db_session.add(
            WorkoutSamplesRow(
                session_id=row.id, format_version=FORMAT_VERSION, data=compressed_samples
            )
        )
        rank_workout(db_session, user_id, upload, now)
    return row


def delete_workout(db_session: Session, user_id: UUID, session_id: UUID) -> None:
    row = delete_record(db_session, WorkoutSessionRow, user_id, session_id)
    if row is not None:
        recompute_affected_weeks(db_session, user_id, row.started_at)


def get_compressed_samples(db_session: Session, user_id: UUID, session_id: UUID) -> bytes:
    parameters = {"session_id": session_id, "user_id": user_id}
    data: bytes | None = db_session.connection().scalar(SAMPLES_QUERY, parameters)
    if data is None:
        raise NotFoundError("record", session_id)
    return data
