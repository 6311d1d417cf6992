from uuid import UUID

from sqlmodel import Field, SQLModel

from homestretch.database import enum_field
from homestretch.push.schemas import PushPlatform


class PushTokenRow(SQLModel, table=True):
    """Belongs to the phone's `AuthSessionRow`, so that signing out drops it."""

    __tablename__ = "push_token"

    token: str = Field(primary_key=True)
    platform: PushPlatform = enum_field(PushPlatform)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    auth_session_id: UUID = Field(foreign_key="auth_session.id", ondelete="CASCADE", unique=True)
