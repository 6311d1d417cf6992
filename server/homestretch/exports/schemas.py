from enum import StrEnum
from uuid import UUID

from pydantic import Field

from homestretch.schemas import ApiModel, UtcDatetime


class DataExportState(StrEnum):
    PENDING = "pending"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"
    EXPIRED = "expired"


class DataExport(ApiModel):
    id: UUID
    state: DataExportState
    progress: float = Field(ge=0, le=1)
    expires_at: UtcDatetime | None
