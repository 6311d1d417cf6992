from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from homestretch.schemas import MAX_YEAR, MIN_YEAR, ApiModel, CleanLine, UtcDatetime


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"
    UNSPECIFIED = "unspecified"


class WeightUnit(StrEnum):
    KG = "kg"
    LB = "lb"
    ST = "st"


class DistanceUnit(StrEnum):
    KM = "km"
    MI = "mi"


class HeightUnit(StrEnum):
    CM = "cm"
    FT_IN = "ftIn"


class Goal(StrEnum):
    LOSE_FAT = "loseFat"
    BUILD_STRENGTH = "buildStrength"
    ENDURANCE = "endurance"
    GENERAL = "general"


class Profile(ApiModel):
    display_name: Annotated[str, Field(min_length=2, max_length=30), CleanLine]
    sex: Sex
    birth_year: int = Field(ge=MIN_YEAR, le=MAX_YEAR)
    height_cm: float = Field(ge=100, le=250)
    weight_unit: WeightUnit
    distance_unit: DistanceUnit
    height_unit: HeightUnit
    goal: Goal
    leaderboard_opt_in: bool


class User(ApiModel):
    id: UUID
    email: str | None
    created_at: UtcDatetime
    profile: Profile | None
