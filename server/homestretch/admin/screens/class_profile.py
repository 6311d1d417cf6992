"""A class's cover: one bar per segment, as wide as its duration and as high as its intensity."""

from dataclasses import dataclass

from homestretch.classes.schemas import ClassSegment

EXERCISE_INTENSITY = 0.8


@dataclass(frozen=True)
class ProfileBar:
    """`start`, `width` and `intensity` are fractions from 0 to 1."""

    segment: ClassSegment
    start: float
    width: float
    intensity: float


def compute_intensities(segments: list[ClassSegment]) -> list[float]:
    max_resistance = max(segment.target_resistance or 1 for segment in segments)
    max_cadence = max(segment.target_cadence or 1 for segment in segments)

    def compute_intensity(segment: ClassSegment) -> float:
        if segment.exercise:
            return EXERCISE_INTENSITY
        if segment.target_resistance is not None:
            return segment.target_resistance / max_resistance
        return (segment.target_cadence or 0) / max_cadence

    return [compute_intensity(segment) for segment in segments]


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
