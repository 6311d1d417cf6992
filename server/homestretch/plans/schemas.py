from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from homestretch.schemas import ApiModel
from homestretch.users.schemas import Goal
from homestretch.workouts.schemas import Equipment

DAYS_PER_WEEK = 7
MAX_WEEK_COUNT = 16


class FreeTargetKind(StrEnum):
    TIME = "time"
    DISTANCE = "distance"
    KCAL = "kcal"


class FreeTarget(ApiModel):
    equipment: Equipment
    kind: FreeTargetKind
    value: int = Field(ge=1, le=1_000_000, description="Seconds, metres or kcal, by kind")


class PlanDay(ApiModel):
    """Has either a class or a free target. A day without an entry is a rest day."""

    week: int = Field(ge=1, le=MAX_WEEK_COUNT)
    day: int = Field(ge=1, le=DAYS_PER_WEEK)
    class_id: UUID | None
    free_target: FreeTarget | None

    @property
    def day_number(self) -> int:
        return (self.week - 1) * DAYS_PER_WEEK + self.day

    @model_validator(mode="after")
    def require_one_workout(self) -> Self:
        if (self.class_id is None) == (self.free_target is None):
            raise ValueError("exactly one of classId and freeTarget must be set")
        return self


class Plan(ApiModel):
    id: UUID
    title: str
    description: str
    goal: Goal
    weeks: int
    days: list[PlanDay]
