from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from homestretch.plans.schemas import DAYS_PER_WEEK, MAX_WEEK_COUNT, PlanDay
from homestretch.schemas import ApiModel, NoNul


class EnrollmentState(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    ABANDONED = "abandoned"


class EnrollmentUpload(ApiModel):
    """`planTitle`, `weeks` and `days` are a snapshot of the plan at the time of joining."""

    id: UUID
    plan_id: UUID
    plan_title: Annotated[str, Field(min_length=1, max_length=100), NoNul]
    weeks: int = Field(ge=1, le=MAX_WEEK_COUNT)
    days: list[PlanDay] = Field(min_length=1, max_length=MAX_WEEK_COUNT * DAYS_PER_WEEK)
    start_date: date
    state: EnrollmentState


class Enrollment(EnrollmentUpload):
    done_days: list[int] = Field(description="The planDayNumber of each linked saved workout")
