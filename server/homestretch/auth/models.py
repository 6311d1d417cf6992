from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from homestretch.auth.schemas import IdentityProvider
from homestretch.database import enum_field


class SignInCodeRow(SQLModel, table=True):
    """The one outstanding code of an email address, which need not have an account."""

    __tablename__ = "sign_in_code"

    email: str = Field(primary_key=True)
    code_hash: str
    created_at: datetime
    attempt_count: int = 0


class AuthSessionRow(SQLModel, table=True):
    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
    created_at: datetime
    expires_at: datetime


class PlatformIdentityRow(SQLModel, table=True):
    __tablename__ = "platform_identity"

    provider: IdentityProvider = enum_field(IdentityProvider, primary_key=True)
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE", index=True)
