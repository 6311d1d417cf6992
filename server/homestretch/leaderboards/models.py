from datetime import date, datetime
from uuid import UUID

from sqlalchemy import text
from sqlmodel import Field, Index, SQLModel


class LeaderboardScoreRow(SQLModel, table=True):
    """What one workout can contribute. Implausible and future workouts have no score."""

    __tablename__ = "leaderboard_score"
    __table_args__ = (Index("ix_leaderboard_score_started_at", "user_id", "started_at"),)

    session_id: UUID = Field(primary_key=True, foreign_key="workout_session.id", ondelete="CASCADE")
    user_id: UUID = Field(foreign_key="user_account.id", ondelete="CASCADE")
    started_at: datetime
    ended_at: datetime
    duration_sec: int
    distance_m: float
    # Set only when the workout qualifies for the board of that class.
    class_id: UUID | None = None
    class_output_kj: int = 0


class LeaderboardEntryRow(SQLModel, table=True):
    """One user's positive total on one board in one week, derived from that user's scores."""

    __tablename__ = "leaderboard_entry"
    __table_args__ = (
        Index(
            "ix_leaderboard_entry_ranking",
            "board_id",
            "period_start",
            text("value DESC"),
            "user_id",
            postgresql_where=text("is_ranked"),
        ),
        # Without `user_id`, PostgreSQL stores equal values once, and counts them twice as fast.
        Index(
            "ix_leaderboard_entry_value",
            "board_id",
            "period_start",
            "value",
            postgresql_where=text("is_ranked"),
        ),
    )

    user_id: UUID = Field(primary_key=True, foreign_key="user_account.id", ondelete="CASCADE")
    period_start: date = Field(primary_key=True)
    board_id: str = Field(primary_key=True)
    value: int
    # A copy of the profile's opt-in, so that ranking reads only the index.
    is_ranked: bool
