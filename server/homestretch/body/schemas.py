from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from homestretch.schemas import ApiModel, UtcDatetime
from homestretch.sync.pagination import Page
from homestretch.sync.schemas import Changes

Percentage = Annotated[float, Field(ge=0, le=100)]


class BodySource(StrEnum):
    SCALE = "scale"
    MANUAL = "manual"


class BodyRecord(ApiModel):
    id: UUID
    measured_at: UtcDatetime
    weight_kg: float = Field(ge=10, le=250)
    body_fat_pct: Percentage | None
    muscle_kg: Annotated[float, Field(ge=0, le=250)] | None
    water_pct: Percentage | None
    bmi: float = Field(ge=1, le=250)
    source: BodySource


class BodyRecordPage(Page[BodyRecord]):
    pass


class BodyRecordChanges(Changes[BodyRecord]):
    pass
