from datetime import date
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from homestretch.content.models import ContentRow
from homestretch.database import enum_field
from homestretch.users.schemas import Goal
from homestretch.workouts.schemas import Equipment


class ClassRow(ContentRow, table=True):
    __tablename__ = "class_item"

    description: str
    equipment: Equipment = enum_field(Equipment)
    duration_sec: int
    level: int
    video_file_name: str | None = None
    # Serialized `ClassSegment` values, in order of `startSec`.
    segments: list[JsonValue] = Field(sa_type=JSONB)
    goals: list[Goal] = Field(sa_type=JSONB)

    @property
    def video_url(self) -> str | None:
        return f"/videos/{self.video_file_name}" if self.video_file_name else None


class ClassSeasonRow(SQLModel, table=True):
    """A range of whole leaderboard weeks. The seasons of one class never overlap."""

    __tablename__ = "class_season"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    class_id: UUID = Field(foreign_key="class_item.id", ondelete="CASCADE", index=True)
    title: str
    # Mondays. The season includes the whole week that begins on `last_week_start`.
    first_week_start: date
    last_week_start: date
    published: bool
