from datetime import datetime
from typing import ClassVar
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index, SQLModel

from homestretch.database import enum_field
from homestretch.sync.models import RecordType, SyncedRow
from homestretch.workouts.schemas import Equipment, KcalSource, WorkoutSource


class WorkoutSessionRow(SyncedRow, table=True):
    __tablename__ = "workout_session"
    __table_args__ = (
        Index("ix_workout_session_started_at", "user_id", "started_at", "id"),
        Index("ix_workout_session_revision", "user_id", "revision"),
    )
    record_type: ClassVar[RecordType] = RecordType.WORKOUT_SESSION

    source: WorkoutSource = enum_field(WorkoutSource)
    ref_id: str | None
    title: str
    equipment: Equipment = enum_field(Equipment)
    started_at: datetime
    ended_at: datetime
    time_zone: str
    utc_offset_min: int
    duration_sec: int
    pause_intervals: list[JsonValue] = Field(sa_type=JSONB)
    distance_m: float
    kcal: float | None
    kcal_source: KcalSource | None = enum_field(KcalSource)
    avg_power_w: float | None
    best_20_min_power_w: float | None
    avg_hr: int | None
    max_hr: int | None
    reps: int | None
    sets: int | None
    strength_sets: list[JsonValue] = Field(sa_type=JSONB)
    # No foreign keys: an upload must succeed even when its class or enrollment is unknown.
    class_id: str | None
    enrollment_id: str | None
    plan_day_number: int | None


class WorkoutSamplesRow(SQLModel, table=True):
    """All samples of one workout, in the format of `homestretch.workouts.samples`."""

    __tablename__ = "workout_samples"

    session_id: UUID = Field(primary_key=True, foreign_key="workout_session.id", ondelete="CASCADE")
    format_version: int
    data: bytes
