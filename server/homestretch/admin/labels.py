"""The words that editors see for stored values."""

from collections.abc import Iterable

from homestretch.content.models import ContentRow
from homestretch.plans.schemas import FreeTargetKind
from homestretch.users.schemas import Goal
from homestretch.workouts.schemas import Equipment

EQUIPMENT = {
    Equipment.BIKE: "Bike",
    Equipment.ROWER: "Rower",
    Equipment.SKI: "Ski trainer",
    Equipment.ELLIPTICAL: "Elliptical",
    Equipment.DUMBBELL: "Dumbbells",
}
FREE_WORKOUTS = {
    Equipment.BIKE: "Free ride",
    Equipment.ROWER: "Free row",
    Equipment.SKI: "Free ski",
    Equipment.ELLIPTICAL: "Free stride",
    Equipment.DUMBBELL: "Free lift",
}
FREE_TARGET_UNITS = {
    FreeTargetKind.TIME: "min",
    FreeTargetKind.DISTANCE: "km",
    FreeTargetKind.KCAL: "kcal",
}
GOALS = {
    Goal.LOSE_FAT: "Lose fat",
    Goal.BUILD_STRENGTH: "Build strength",
    Goal.ENDURANCE: "Endurance",
    Goal.GENERAL: "General fitness",
}
LEVELS = {1: "Beginner", 2: "Intermediate", 3: "Advanced"}


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def format_minutes(duration_sec: int) -> str:
    return f"{round(duration_sec / 60)} min"


def join_titles(rows: Iterable[ContentRow]) -> str:
    return ", ".join(f"“{row.title}”" for row in rows)
