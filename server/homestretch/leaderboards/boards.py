"""Board ids and the weeks that boards cover."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

WEEK = timedelta(weeks=1)

DISTANCE_BOARD_ID = "distance"
MINUTES_BOARD_ID = "minutes"
CLASS_BOARD_PREFIX = "class-"
SEASON_BOARD_PREFIX = "season-"


def build_class_board_id(class_id: UUID) -> str:
    return f"{CLASS_BOARD_PREFIX}{class_id}"


def build_season_board_id(class_id: UUID) -> str:
    return f"{SEASON_BOARD_PREFIX}{class_id}"


def list_dependent_board_ids(board_id: str) -> list[str]:
    """Return the boards that read the entries stored under `board_id`."""
    if board_id.startswith(CLASS_BOARD_PREFIX):
        return [board_id, SEASON_BOARD_PREFIX + board_id.removeprefix(CLASS_BOARD_PREFIX)]
    return [board_id]


def get_week_start(moment: datetime) -> date:
    """Return the Monday of the UTC week that contains `moment`."""
    day = moment.astimezone(UTC).date()
    return day - timedelta(days=day.weekday())


def get_utc_midnight(day: date) -> datetime:
    return datetime.combine(day, time.min, UTC)
