"""A class's cover: one bar per segment, as wide as its duration and as high as its intensity."""

from dataclasses import dataclass

from homestretch.classes.schemas import ClassSegment

MIN_INTENSITY = 0.1
UNIFORM_INTENSITY = 0.5


@dataclass(frozen=True)
class ProfileBar:
    """`start`, `width` and `intensity` are fractions from 0 to 1."""

    segment: ClassSegment
    start: float
    width: float
    intensity: float


def estimate_effort(segment: ClassSegment) -> int:
    """Comparable only within one class. Matches src/features/classes/segments.ts in the app."""
    if segment.exercise:
        return 20 + (segment.target_reps or 10)
    if not segment.target_cadence and not segment.target_resistance:
        return 0
    resistance = 1 if segment.target_resistance is None else segment.target_resistance
    return (segment.target_cadence or 1) * resistance


def compute_intensities(segments: list[ClassSegment]) -> list[float]:
    """Scale from the easiest to the hardest segment."""
    efforts = [estimate_effort(segment) for segment in segments]
    min_effort = min(efforts)
    effort_range = max(efforts) - min_effort
    if effort_range == 0:
        return [UNIFORM_INTENSITY] * len(segments)
    return [
        MIN_INTENSITY + (1 - MIN_INTENSITY) * (effort - min_effort) / effort_range
        for effort in efforts
    ]


def compute_profile(segments: list[ClassSegment], duration_sec: int) -> list[ProfileBar]:
    """Leave out segments that are out of order or start too late, as they can be mid-edit."""
    ordered: list[ClassSegment] = []
    for segment in segments:
        previous_start_sec = ordered[-1].start_sec if ordered else -1
        if previous_start_sec < segment.start_sec < duration_sec:
            ordered.append(segment)
    if not ordered:
        return []
    end_times_sec = [segment.start_sec for segment in ordered[1:]] + [duration_sec]
    return [
        ProfileBar(
            segment,
            start=segment.start_sec / duration_sec,
            width=(end_sec - segment.start_sec) / duration_sec,
            intensity=intensity,
        )
        for segment, end_sec, intensity in zip(
            ordered, end_times_sec, compute_intensities(ordered), strict=True
        )
    ]
