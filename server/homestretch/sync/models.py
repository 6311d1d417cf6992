from enum import StrEnum
from typing import ClassVar
from uuid import UUID

from sqlmodel import Field, Index, SQLModel

from homestretch.database import enum_field


class RecordType(StrEnum):
    WORKOUT_SESSION = "workoutSession"
    BODY_RECORD = "bodyRecord"


class SyncedRow(SQLModel):
    """An immutable record whose id the phone generates."""

    record_type: ClassVar[RecordType]

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    revision: int = 0


class TombstoneRow(SQLModel, table=True):
    """Marks a deleted record, so that a repeated upload cannot restore it."""

    __tablename__ = "tombstone"
    __table_args__ = (Index("ix_tombstone_revision", "user_id", "record_type", "revision"),)

    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    record_type: RecordType = enum_field(RecordType, primary_key=True)
    record_id: UUID = Field(primary_key=True)
    revision: int
