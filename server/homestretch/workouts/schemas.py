"""Fields are checked one by one: a workout is never refused for an inconsistency between them."""

from enum import StrEnum
from typing import Annotated, NotRequired
from uuid import UUID

from pydantic import Field
from typing_extensions import TypedDict

from homestretch.schemas import ApiModel, NoNul, UtcDatetime
from homestretch.sync.pagination import Page
from homestretch.sync.schemas import Changes

MAX_DURATION_SEC = 12 * 60 * 60
MAX_SET_COUNT = 1000
MAX_REPS_PER_SET = 999

PowerW = Annotated[float, Field(ge=0, le=3000)]
HeartRate = Annotated[int, Field(ge=25, le=250)]
ReferenceId = Annotated[str, Field(max_length=100), NoNul]


class WorkoutSource(StrEnum):
    CLASS = "class"
    FREE = "free"
    PLAN = "plan"
    RECOMMENDATION = "recommendation"


class Equipment(StrEnum):
    BIKE = "bike"
    ROWER = "rower"
    SKI = "ski"
    ELLIPTICAL = "elliptical"
    DUMBBELL = "dumbbell"


class KcalSource(StrEnum):
    MACHINE = "machine"
    POWER = "power"
    MET = "met"


# A TypedDict validates several times faster than a model, and an upload has thousands.
class Sample(TypedDict):
    """One active second. Speed is in m/s, cadence per minute and power in watts."""

    t: Annotated[int, Field(ge=0, le=MAX_DURATION_SEC - 1)]
    speed: NotRequired[Annotated[float, Field(ge=0, le=50)]]
    cadence: NotRequired[Annotated[float, Field(ge=0, le=400)]]
    power: NotRequired[PowerW]
    hr: NotRequired[HeartRate]
    resistance: NotRequired[Annotated[int, Field(ge=0, le=1000)]]


class PauseInterval(ApiModel):
    started_at: UtcDatetime
    ended_at: UtcDatetime


class StrengthSet(ApiModel):
    exercise: Annotated[str, Field(min_length=1, max_length=60), NoNul]
    reps: int = Field(ge=1, le=MAX_REPS_PER_SET)
    load_kg: float = Field(ge=0, le=500)


class WorkoutSession(ApiModel):
    id: UUID
    source: WorkoutSource
    ref_id: ReferenceId | None
    title: Annotated[str, Field(min_length=1, max_length=100), NoNul]
    equipment: Equipment
    started_at: UtcDatetime
    ended_at: UtcDatetime
    # Not looked up, because a phone can know zones that this server's database does not.
    time_zone: str = Field(min_length=1, max_length=64, pattern=r"^[A-Za-z0-9_+:/-]+$")
    utc_offset_min: int = Field(ge=-18 * 60, le=18 * 60)
    duration_sec: int = Field(ge=1, le=MAX_DURATION_SEC)
    pause_intervals: list[PauseInterval] = Field(max_length=MAX_DURATION_SEC, fail_fast=True)
    distance_m: float = Field(ge=0, le=2_000_000)
    kcal: Annotated[float, Field(ge=0, le=50_000)] | None
    kcal_source: KcalSource | None
    avg_power_w: PowerW | None
    best_20_min_power_w: PowerW | None
    avg_hr: HeartRate | None
    max_hr: HeartRate | None
    reps: Annotated[int, Field(ge=0, le=MAX_SET_COUNT * MAX_REPS_PER_SET)] | None
    sets: Annotated[int, Field(ge=0, le=MAX_SET_COUNT)] | None
    strength_sets: list[StrengthSet] = Field(max_length=MAX_SET_COUNT)
    class_id: ReferenceId | None
    enrollment_id: ReferenceId | None
    plan_day_number: Annotated[int, Field(ge=1, le=10_000)] | None


class WorkoutSessionUpload(WorkoutSession):
    samples: list[Sample] = Field(max_length=MAX_DURATION_SEC, fail_fast=True)


class WorkoutSessionPage(Page[WorkoutSession]):
    pass


class WorkoutSessionChanges(Changes[WorkoutSession]):
    pass
