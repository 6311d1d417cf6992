"""Which workouts count, and what they add up to. Nothing here reads the database."""

from collections.abc import Iterable, Iterator
from datetime import date, datetime, timedelta
from uuid import UUID

from homestretch.classes.models import ClassRow
from homestretch.leaderboards.boards import (
    DISTANCE_BOARD_ID,
    MINUTES_BOARD_ID,
    build_class_board_id,
    get_week_start,
)
from homestretch.leaderboards.models import LeaderboardScoreRow
from homestretch.workouts.schemas import MAX_DURATION_SEC, Equipment, Sample, WorkoutSessionUpload

MAX_CLOCK_SKEW = timedelta(minutes=10)
MAX_WORKOUT_SPAN = timedelta(seconds=MAX_DURATION_SEC)
# Covers rounding and a correction of the phone's clock during the workout.
DURATION_TOLERANCE_SEC = 60
MIN_CLASS_COMPLETION_PCT = 90
# The finest step that the app displays.
DISTANCE_STEP_M = 10

# The limits lie above elite performances, so that no real effort is refused.
MAX_AVG_SPEED_M_PER_SEC = {
    Equipment.BIKE: 25,
    Equipment.ROWER: 8,
    Equipment.SKI: 8,
    Equipment.ELLIPTICAL: 15,
    Equipment.DUMBBELL: 0,
}
# The critical power model: work is at most a sustainable power plus a finite reserve.
MAX_SUSTAINED_POWER_W = 550
MAX_WORK_RESERVE_J = 50_000


def compute_work_j(samples: Iterable[Sample], duration_sec: int) -> float:
    """Return the work of the first `duration_sec` seconds. A repeated `t` counts once."""
    power_by_second = {
        sample["t"]: sample.get("power", 0) for sample in samples if sample["t"] < duration_sec
    }
    return sum(power_by_second.values())


def is_plausible(workout: WorkoutSessionUpload) -> bool:
    duration_sec = workout.duration_sec
    elapsed_sec = (workout.ended_at - workout.started_at).total_seconds()
    max_work_j = MAX_SUSTAINED_POWER_W * duration_sec + MAX_WORK_RESERVE_J
    return (
        duration_sec <= elapsed_sec + DURATION_TOLERANCE_SEC
        and workout.distance_m <= MAX_AVG_SPEED_M_PER_SEC[workout.equipment] * duration_sec
        and compute_work_j(workout.samples, duration_sec) <= max_work_j
    )


def qualifies_for_class_board(workout: WorkoutSessionUpload, class_row: ClassRow) -> bool:
    return (
        class_row.equipment != Equipment.DUMBBELL
        and workout.equipment == class_row.equipment
        and workout.duration_sec * 100 >= class_row.duration_sec * MIN_CLASS_COMPLETION_PCT
    )


def score_workout(
    user_id: UUID, workout: WorkoutSessionUpload, class_row: ClassRow | None, now: datetime
) -> LeaderboardScoreRow | None:
    """Return None for an implausible or future `workout`."""
    if workout.started_at > now + MAX_CLOCK_SKEW or not is_plausible(workout):
        return None
    span = max(workout.ended_at - workout.started_at, timedelta(seconds=workout.duration_sec))
    score = LeaderboardScoreRow(
        session_id=workout.id,
        user_id=user_id,
        started_at=workout.started_at,
        ended_at=workout.started_at + min(span, MAX_WORKOUT_SPAN),
        duration_sec=workout.duration_sec,
        distance_m=workout.distance_m,
    )
    if class_row is not None and qualifies_for_class_board(workout, class_row):
        # Recording continues after the class ends; that work does not count.
        class_duration_sec = min(workout.duration_sec, class_row.duration_sec)
        score.class_id = class_row.id
        score.class_output_kj = round(compute_work_j(workout.samples, class_duration_sec) / 1000)
    return score


def exclude_overlapping(scores: Iterable[LeaderboardScoreRow]) -> Iterator[LeaderboardScoreRow]:
    """Drop each score that starts before an earlier one ends, whatever the order of upload."""
    latest_end: datetime | None = None
    for score in sorted(scores, key=lambda score: (score.started_at, score.session_id)):
        if latest_end is None or score.started_at >= latest_end:
            yield score
        latest_end = max(latest_end or score.ended_at, score.ended_at)


def compute_week_values(scores: Iterable[LeaderboardScoreRow], week_start: date) -> dict[str, int]:
    """Return one user's positive values by board id.

    `scores` must include those of the previous week that can overlap this one.
    """
    week_scores = [
        score
        for score in exclude_overlapping(scores)
        if get_week_start(score.started_at) == week_start
    ]
    distance_m = sum(score.distance_m for score in week_scores)
    values = {
        DISTANCE_BOARD_ID: round(distance_m / DISTANCE_STEP_M) * DISTANCE_STEP_M,
        MINUTES_BOARD_ID: sum(score.duration_sec for score in week_scores) // 60,
    }
    for score in week_scores:
        if score.class_id is not None:
            board_id = build_class_board_id(score.class_id)
            values[board_id] = max(values.get(board_id, 0), score.class_output_kj)
    return {board_id: value for board_id, value in values.items() if value > 0}
