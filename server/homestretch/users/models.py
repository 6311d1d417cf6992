from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from homestretch.database import enum_field
from homestretch.users.schemas import DistanceUnit, Goal, HeightUnit, Sex, WeightUnit


class UserRow(SQLModel, table=True):
    __tablename__ = "user_account"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str | None = Field(unique=True)
    created_at: datetime
    is_editor: bool = False
    # Counts this user's changes to synchronized records; written only under `lock_user`.
    revision: int = 0
    deletion_requested_at: datetime | None = Field(default=None, index=True)


class ProfileRow(SQLModel, table=True):
    """Exists once the user has finished onboarding."""

    __tablename__ = "profile"

    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    display_name: str
    sex: Sex = enum_field(Sex)
    birth_year: int
    height_cm: float
    weight_unit: WeightUnit = enum_field(WeightUnit)
    distance_unit: DistanceUnit = enum_field(DistanceUnit)
    height_unit: HeightUnit = enum_field(HeightUnit)
    goal: Goal = enum_field(Goal)
    leaderboard_opt_in: bool
