from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from homestretch.database import enum_field
from homestretch.devices.schemas import DeviceKind, DeviceProtocol


class DeviceRow(SQLModel, table=True):
    __tablename__ = "device"

    id: UUID = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    kind: DeviceKind = enum_field(DeviceKind)
    protocol: DeviceProtocol = enum_field(DeviceProtocol)
    name: str
    model: str | None
    ble_id: str | None
    last_seen_at: datetime | None
