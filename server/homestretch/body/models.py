from datetime import datetime
from typing import ClassVar

from sqlmodel import Index

from homestretch.body.schemas import BodySource
from homestretch.database import enum_field
from homestretch.sync.models import RecordType, SyncedRow


class BodyRecordRow(SyncedRow, table=True):
    __tablename__ = "body_record"
    __table_args__ = (
        Index("ix_body_record_measured_at", "user_id", "measured_at", "id"),
        Index("ix_body_record_revision", "user_id", "revision"),
    )
    record_type: ClassVar[RecordType] = RecordType.BODY_RECORD

    measured_at: datetime
    weight_kg: float
    body_fat_pct: float | None
    muscle_kg: float | None
    water_pct: float | None
    bmi: float
    source: BodySource = enum_field(BodySource)
