from datetime import date, datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from homestretch.database import enum_field
from homestretch.enrollments.schemas import EnrollmentState


class EnrollmentRow(SQLModel, table=True):
    __tablename__ = "enrollment"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    # No foreign key: the snapshot below is complete without the plan.
    plan_id: UUID
    plan_title: str
    weeks: int
    days: list[JsonValue] = Field(sa_type=JSONB)
    start_date: date
    state: EnrollmentState = enum_field(EnrollmentState)
    created_at: datetime
