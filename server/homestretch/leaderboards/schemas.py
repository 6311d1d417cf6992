from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import Field

from homestretch.schemas import ApiModel, UtcDatetime
from homestretch.workouts.schemas import Equipment


class LeaderboardUnit(StrEnum):
    METRES = "m"
    MINUTES = "min"
    KILOJOULES = "kJ"


class LeaderboardEntry(ApiModel):
    rank: int
    display_name: str
    value: int
    is_own: bool


class OwnLeaderboardEntry(ApiModel):
    rank: int | None = Field(description="Null when the caller has opted out or `value` is 0.")
    value: int
    next_value: int | None = Field(description="The lowest value that ranks above the caller.")


class Leaderboard(ApiModel):
    id: str
    unit: LeaderboardUnit
    starts_at: UtcDatetime
    ends_at: UtcDatetime
    entries: list[LeaderboardEntry]
    own_entry: OwnLeaderboardEntry


class SeasonLeaderboardSummary(ApiModel):
    board_id: str
    title: str


class ClassLeaderboardSummary(ApiModel):
    board_id: str
    class_id: UUID
    title: str
    equipment: Equipment
    duration_sec: int
    ranked_count: int = Field(description="The number of users ranked this week.")
    season: SeasonLeaderboardSummary | None = Field(description="The latest that has started.")


class AuthenticationMessage(ApiModel):
    token: str = Field(max_length=1000)


class SubscribedMessage(ApiModel):
    """Every later change will be reported. Earlier ones may have been missed."""

    type: Literal["subscribed"] = "subscribed"


class ChangedMessage(ApiModel):
    type: Literal["changed"] = "changed"
    board_ids: list[str]
