"""Ranks the stored entries of one board over a range of weeks."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, and_, func, select
from sqlmodel import Session, col

from homestretch.leaderboards.models import LeaderboardEntryRow
from homestretch.leaderboards.schemas import LeaderboardEntry, OwnLeaderboardEntry
from homestretch.users.models import ProfileRow

TOP_ENTRY_COUNT = 50

USER_ID = col(LeaderboardEntryRow.user_id)
VALUE = col(LeaderboardEntryRow.value)
IS_RANKED = col(LeaderboardEntryRow.is_ranked)


@dataclass(frozen=True)
class EntryRange:
    """The entries of `board_id` from `first_week_start` to `last_week_start`, inclusive."""

    board_id: str
    first_week_start: date
    last_week_start: date

    def build_condition(self) -> ColumnElement[bool]:
        period_start = col(LeaderboardEntryRow.period_start)
        return and_(
            col(LeaderboardEntryRow.board_id) == self.board_id,
            # Only an equality lets PostgreSQL read the index in order of value.
            period_start == self.first_week_start
            if self.is_single_week
            else period_start.between(self.first_week_start, self.last_week_start),
        )

    @property
    def is_single_week(self) -> bool:
        return self.first_week_start == self.last_week_start


def select_ranked_totals(entry_range: EntryRange) -> Subquery:
    """Return `user_id` and `value` of each ranked user."""
    totals = (
        select(USER_ID, VALUE)
        if entry_range.is_single_week
        else select(USER_ID, func.sum(VALUE).label("value")).group_by(USER_ID)
    )
    return totals.where(entry_range.build_condition(), IS_RANKED).subquery()


def list_top_entries(
    db_session: Session, entry_range: EntryRange, user_id: UUID
) -> list[LeaderboardEntry]:
    totals = select_ranked_totals(entry_range)
    top = (
        select(totals)
        .order_by(totals.c.value.desc(), totals.c.user_id)
        .limit(TOP_ENTRY_COUNT)
        .subquery()
    )
    rows = db_session.connection().execute(
        select(
            func.rank().over(order_by=top.c.value.desc()).label("rank"),
            col(ProfileRow.display_name),
            top.c.value,
            (top.c.user_id == user_id).label("is_own"),
        )
        .join_from(top, ProfileRow, col(ProfileRow.user_id) == top.c.user_id)
        .order_by(top.c.value.desc(), top.c.user_id)
    )
    return [LeaderboardEntry.model_validate(row) for row in rows]


def get_own_entry(
    db_session: Session, entry_range: EntryRange, user_id: UUID
) -> OwnLeaderboardEntry:
    connection = db_session.connection()
    value, is_ranked = connection.execute(
        select(func.coalesce(func.sum(VALUE), 0), func.bool_and(IS_RANKED)).where(
            entry_range.build_condition(), col(LeaderboardEntryRow.user_id) == user_id
        )
    ).one()
    if not is_ranked:
        return OwnLeaderboardEntry(rank=None, value=value, next_value=None)
    totals = select_ranked_totals(entry_range)
    # Counting is an index-only scan, several times faster than a window function over the board.
    higher_count, next_value = connection.execute(
        select(func.count(), func.min(totals.c.value)).where(totals.c.value > value)
    ).one()
    return OwnLeaderboardEntry(rank=higher_count + 1, value=value, next_value=next_value)
