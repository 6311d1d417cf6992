from datetime import date, datetime
from uuid import UUID

from sqlmodel import Session, col, func, select

from homestretch.classes.models import ClassRow, ClassSeasonRow
from homestretch.errors import NotFoundError
from homestretch.leaderboards.boards import (
    DISTANCE_BOARD_ID,
    MINUTES_BOARD_ID,
    WEEK,
    build_class_board_id,
    build_season_board_id,
    get_utc_midnight,
    get_week_start,
)
from homestretch.leaderboards.models import LeaderboardEntryRow
from homestretch.leaderboards.ranking import EntryRange, get_own_entry, list_top_entries
from homestretch.leaderboards.schemas import (
    ClassLeaderboardSummary,
    Leaderboard,
    LeaderboardUnit,
    SeasonLeaderboardSummary,
)
from homestretch.workouts.schemas import Equipment

UNIT_BY_WEEKLY_BOARD_ID = {
    DISTANCE_BOARD_ID: LeaderboardUnit.METRES,
    MINUTES_BOARD_ID: LeaderboardUnit.MINUTES,
}
HAS_BOARD = col(ClassRow.published) & (col(ClassRow.equipment) != Equipment.DUMBBELL)


def get_latest_seasons(db_session: Session, week_start: date) -> dict[UUID, ClassSeasonRow]:
    """Return, by class id, the published season that is running or ended last."""
    seasons = db_session.exec(
        select(ClassSeasonRow)
        .where(ClassSeasonRow.published, ClassSeasonRow.first_week_start <= week_start)
        .order_by(col(ClassSeasonRow.first_week_start))
    )
    return {season.class_id: season for season in seasons}


def resolve_board(db_session: Session, board_id: str, week_start: date) -> EntryRange:
    if board_id in UNIT_BY_WEEKLY_BOARD_ID:
        return EntryRange(board_id, week_start, week_start)
    for class_id in db_session.exec(select(ClassRow.id).where(HAS_BOARD)).all():
        class_board_id = build_class_board_id(class_id)
        if board_id == class_board_id:
            return EntryRange(class_board_id, week_start, week_start)
        if board_id == build_season_board_id(class_id):
            season = get_latest_seasons(db_session, week_start).get(class_id)
            if season is not None:
                return EntryRange(class_board_id, season.first_week_start, season.last_week_start)
    raise NotFoundError("leaderboard", board_id)


def get_leaderboard(
    db_session: Session, board_id: str, user_id: UUID, now: datetime
) -> Leaderboard:
    entry_range = resolve_board(db_session, board_id, get_week_start(now))
    return Leaderboard(
        id=board_id,
        unit=UNIT_BY_WEEKLY_BOARD_ID.get(board_id, LeaderboardUnit.KILOJOULES),
        starts_at=get_utc_midnight(entry_range.first_week_start),
        ends_at=get_utc_midnight(entry_range.last_week_start + WEEK),
        entries=list_top_entries(db_session, entry_range, user_id),
        own_entry=get_own_entry(db_session, entry_range, user_id),
    )


def count_ranked_users(
    db_session: Session, board_ids: list[str], week_start: date
) -> dict[str, int]:
    rows = db_session.exec(
        select(LeaderboardEntryRow.board_id, func.count())
        .where(col(LeaderboardEntryRow.board_id).in_(board_ids))
        .where(LeaderboardEntryRow.period_start == week_start, LeaderboardEntryRow.is_ranked)
        .group_by(LeaderboardEntryRow.board_id)
    )
    return dict(rows.all())


def list_class_leaderboards(db_session: Session, now: datetime) -> list[ClassLeaderboardSummary]:
    week_start = get_week_start(now)
    classes = db_session.connection().execute(
        select(ClassRow.id, ClassRow.title, ClassRow.equipment, ClassRow.duration_sec)
        .where(HAS_BOARD)
        .order_by(ClassRow.title, col(ClassRow.id))
    )
    classes_by_board_id = {build_class_board_id(row.id): row for row in classes}
    ranked_counts = count_ranked_users(db_session, list(classes_by_board_id), week_start)
    seasons = {
        class_id: SeasonLeaderboardSummary(
            board_id=build_season_board_id(class_id), title=season.title
        )
        for class_id, season in get_latest_seasons(db_session, week_start).items()
    }
    summaries = [
        ClassLeaderboardSummary(
            board_id=board_id,
            class_id=row.id,
            title=row.title,
            equipment=row.equipment,
            duration_sec=row.duration_sec,
            ranked_count=ranked_counts.get(board_id, 0),
            season=seasons.get(row.id),
        )
        for board_id, row in classes_by_board_id.items()
    ]
    return sorted(summaries, key=lambda summary: summary.season is None)
