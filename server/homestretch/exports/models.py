from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from homestretch.database import enum_field
from homestretch.exports.schemas import DataExportState


class DataExportRow(SQLModel, table=True):
    """A user's latest export request. The row is the durable job; Redis only schedules it."""

    __tablename__ = "data_export"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", unique=True)
    state: DataExportState = enum_field(DataExportState)
    progress: float = 0
    attempt_count: int = 0
    created_at: datetime
    expires_at: datetime | None = None
