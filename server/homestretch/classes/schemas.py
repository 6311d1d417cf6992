from uuid import UUID

from pydantic import Field

from homestretch.schemas import ApiModel
from homestretch.users.schemas import Goal
from homestretch.workouts.schemas import Equipment


class ClassSegment(ApiModel):
    """Lasts until the next segment starts. A dumbbell segment without an exercise is a rest."""

    start_sec: int
    title: str
    target_cadence: int | None = Field(description="Revolutions, strokes or steps per minute")
    target_resistance: int | None = Field(description="Percent of the machine's range")
    target_reps: int | None
    exercise: str | None


class ClassItem(ApiModel):
    id: UUID
    title: str
    description: str
    equipment: Equipment
    duration_sec: int
    level: int = Field(ge=1, le=3)
    video_url: str | None = Field(description="A path to append to the API's base URL")
    segments: list[ClassSegment]
    goals: list[Goal]
