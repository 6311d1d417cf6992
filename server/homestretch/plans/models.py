from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from homestretch.content.models import ContentRow
from homestretch.database import enum_field
from homestretch.users.schemas import Goal


class PlanRow(ContentRow, table=True):
    __tablename__ = "plan"

    description: str
    goal: Goal = enum_field(Goal)
    weeks: int
    # Serialized `PlanDay` values, in calendar order.
    days: list[JsonValue] = Field(sa_type=JSONB)
