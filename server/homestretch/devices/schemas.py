from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from homestretch.schemas import ApiModel, NoNul, UtcDatetime


class DeviceKind(StrEnum):
    BIKE = "bike"
    ROWER = "rower"
    SKI = "ski"
    ELLIPTICAL = "elliptical"
    DUMBBELL = "dumbbell"
    SCALE = "scale"
    HRM = "hrm"
    WATCH = "watch"


class DeviceProtocol(StrEnum):
    FTMS = "ftms"
    VENDOR = "vendor"
    HRS = "hrs"


class Device(ApiModel):
    id: UUID
    kind: DeviceKind
    protocol: DeviceProtocol
    name: Annotated[str, Field(min_length=1, max_length=60), NoNul]
    model: Annotated[str, Field(max_length=100), NoNul] | None
    ble_id: Annotated[str, Field(max_length=100), NoNul] | None
    last_seen_at: UtcDatetime | None
