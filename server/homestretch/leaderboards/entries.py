"""Maintains `leaderboard_entry`. Every caller must hold the user's lock (see `lock_user`)."""

from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select, update

from homestretch.classes.models import ClassRow
from homestretch.leaderboards.boards import (
    WEEK,
    get_utc_midnight,
    get_week_start,
    list_dependent_board_ids,
)
from homestretch.leaderboards.models import LeaderboardEntryRow, LeaderboardScoreRow
from homestretch.leaderboards.scoring import MAX_WORKOUT_SPAN, compute_week_values, score_workout
from homestretch.users.models import ProfileRow
from homestretch.workouts.schemas import WorkoutSessionUpload


def get_changed_board_ids(db_session: Session) -> set[str]:
    """Return the mutable set of the boards that `db_session` has changed."""
    board_ids: set[str] = db_session.info.setdefault("changed_board_ids", set())
    return board_ids


def mark_boards_changed(db_session: Session, board_ids: Iterable[str]) -> None:
    for board_id in board_ids:
        get_changed_board_ids(db_session).update(list_dependent_board_ids(board_id))


def find_class(db_session: Session, class_id: str | None) -> ClassRow | None:
    """`class_id` comes from an upload, so it can be any text."""
    try:
        return db_session.get(ClassRow, UUID(class_id)) if class_id else None
    except ValueError:
        return None


def rank_workout(
    db_session: Session, user_id: UUID, workout: WorkoutSessionUpload, now: datetime
) -> None:
    score = score_workout(user_id, workout, find_class(db_session, workout.class_id), now)
    if score is not None:
        db_session.add(score)
        recompute_affected_weeks(db_session, user_id, workout.started_at)


def recompute_affected_weeks(db_session: Session, user_id: UUID, started_at: datetime) -> None:
    """A workout that starts late on Sunday can also overlap one of the next week."""
    for week_start in {get_week_start(started_at), get_week_start(started_at + MAX_WORKOUT_SPAN)}:
        recompute_week(db_session, user_id, week_start)


def recompute_week(db_session: Session, user_id: UUID, week_start: date) -> None:
    starts_at = get_utc_midnight(week_start)
    scores = db_session.exec(
        select(LeaderboardScoreRow).where(
            LeaderboardScoreRow.user_id == user_id,
            LeaderboardScoreRow.started_at >= starts_at - MAX_WORKOUT_SPAN,
            LeaderboardScoreRow.started_at < starts_at + WEEK,
        )
    )
    values = compute_week_values(scores, week_start)
    entries = db_session.exec(
        select(LeaderboardEntryRow).where(
            LeaderboardEntryRow.user_id == user_id, LeaderboardEntryRow.period_start == week_start
        )
    ).all()

    for entry in entries:
        value = values.pop(entry.board_id, None)
        if value != entry.value:
            mark_boards_changed(db_session, [entry.board_id])
        if value is None:
            db_session.delete(entry)
        else:
            entry.value = value

    if values:
        profile = db_session.get(ProfileRow, user_id)
        db_session.add_all(
            LeaderboardEntryRow(
                user_id=user_id,
                period_start=week_start,
                board_id=board_id,
                value=value,
                is_ranked=profile is not None and profile.leaderboard_opt_in,
            )
            for board_id, value in values.items()
        )
        mark_boards_changed(db_session, values)


def apply_profile_change(db_session: Session, user_id: UUID, is_opted_in: bool) -> None:
    """Call when the user's opt-in or display name has changed."""
    board_ids = db_session.scalars(
        update(LeaderboardEntryRow)
        .where(col(LeaderboardEntryRow.user_id) == user_id)
        .values(is_ranked=is_opted_in)
        .returning(col(LeaderboardEntryRow.board_id))
    )
    mark_boards_changed(db_session, board_ids)


def delete_user_entries(db_session: Session, user_id: UUID) -> None:
    board_ids = db_session.scalars(
        delete(LeaderboardEntryRow)
        .where(col(LeaderboardEntryRow.user_id) == user_id)
        .returning(col(LeaderboardEntryRow.board_id))
    )
    mark_boards_changed(db_session, board_ids)
