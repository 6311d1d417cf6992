"""Generates workouts and weigh-ins. The same id always gives the same values."""

from datetime import datetime, timedelta
from itertools import accumulate
from random import Random
from statistics import fmean
from uuid import UUID

from dev.content import SAMPLE_CLASS_ID
from dev.demo.samples import generate_cardio_samples, generate_strength_samples
from homestretch.admin.labels import FREE_WORKOUTS
from homestretch.body.schemas import BodyRecord, BodySource
from homestretch.workouts.schemas import (
    Equipment,
    KcalSource,
    StrengthSet,
    WorkoutSessionUpload,
    WorkoutSource,
)

DURATIONS_MIN = {
    Equipment.BIKE: [25, 30, 30, 40, 45],
    Equipment.ROWER: [20, 20, 25, 30],
    Equipment.SKI: [15, 20],
    Equipment.ELLIPTICAL: [25, 30],
    Equipment.DUMBBELL: [25, 30],
}
LOADS_KG = {
    "Goblet squat": 18,
    "Romanian deadlift": 20,
    "Floor press": 14,
    "Bent-over row": 16,
    "Shoulder press": 10,
    "Biceps curl": 9,
}
STRENGTH_KCAL_PER_SEC = 0.11
BEST_POWER_WINDOW_SEC = 20 * 60


def generate_strength_sets(random: Random, fitness: float) -> list[StrengthSet]:
    return [
        StrengthSet(exercise=exercise, reps=reps, load_kg=round(LOADS_KG[exercise] * fitness))
        for exercise in random.sample(list(LOADS_KG), 4)
        for reps in (12, 10, random.randint(7, 10))
    ]


def compute_best_power(powers: list[float]) -> float | None:
    totals = [0, *accumulate(powers)]
    window_totals = [
        totals[index] - totals[index - BEST_POWER_WINDOW_SEC]
        for index in range(BEST_POWER_WINDOW_SEC, len(totals))
    ]
    return round(max(window_totals) / BEST_POWER_WINDOW_SEC) if window_totals else None


def generate_workout(
    workout_id: UUID,
    started_at: datetime,
    equipment: Equipment,
    fitness: float,
    duration_sec: int | None = None,
) -> WorkoutSessionUpload:
    random = Random(workout_id.int)
    if duration_sec is None:
        duration_sec = random.choice(DURATIONS_MIN[equipment]) * 60 + random.randrange(50)
    if equipment == Equipment.DUMBBELL:
        strength_sets = generate_strength_sets(random, fitness)
        samples = generate_strength_samples(duration_sec, len(strength_sets))
    else:
        strength_sets = []
        daily_fitness = fitness * random.uniform(0.96, 1.04)
        samples = generate_cardio_samples(random, equipment, duration_sec, daily_fitness)
    powers = [sample["power"] for sample in samples if "power" in sample]
    heart_rates = [sample["hr"] for sample in samples]
    return WorkoutSessionUpload(
        id=workout_id,
        source=WorkoutSource.FREE,
        ref_id=None,
        title=FREE_WORKOUTS[equipment],
        equipment=equipment,
        started_at=started_at,
        ended_at=started_at + timedelta(seconds=duration_sec),
        time_zone="UTC",
        utc_offset_min=0,
        duration_sec=duration_sec,
        pause_intervals=[],
        distance_m=round(sum(sample.get("speed", 0) for sample in samples)),
        kcal=round(sum(powers) / 4184 / 0.24 if powers else duration_sec * STRENGTH_KCAL_PER_SEC),
        kcal_source=KcalSource.MACHINE if powers else KcalSource.MET,
        avg_power_w=round(fmean(powers)) if powers else None,
        best_20_min_power_w=compute_best_power(powers),
        avg_hr=round(fmean(heart_rates)),
        max_hr=max(heart_rates),
        reps=sum(strength_set.reps for strength_set in strength_sets) or None,
        sets=len(strength_sets) or None,
        strength_sets=strength_sets,
        class_id=None,
        enrollment_id=None,
        plan_day_number=None,
        samples=samples,
    )


def generate_class_ride(
    workout_id: UUID, started_at: datetime, fitness: float
) -> WorkoutSessionUpload:
    """A complete attempt at the class that has the sample season."""
    workout = generate_workout(workout_id, started_at, Equipment.BIKE, fitness, 20 * 60)
    workout.source = WorkoutSource.CLASS
    workout.title = "Power Intervals"
    workout.class_id = workout.ref_id = str(SAMPLE_CLASS_ID)
    return workout


def generate_body_record(
    record_id: UUID, measured_at: datetime, height_cm: float, progress: float
) -> BodyRecord:
    """`progress` runs from 0 on the first day of the history towards 1."""
    random = Random(record_id.int)
    weight_kg = round(84.5 - 7.5 * progress + random.gauss(0, 0.22), 1)
    return BodyRecord(
        id=record_id,
        measured_at=measured_at,
        weight_kg=weight_kg,
        body_fat_pct=round(26.5 - 6 * progress + random.gauss(0, 0.18), 1),
        muscle_kg=round(32.4 + 0.8 * progress + random.gauss(0, 0.08), 1),
        water_pct=round(52.6 + 4 * progress + random.gauss(0, 0.25), 1),
        bmi=round(weight_kg / (height_cm / 100) ** 2, 1),
        source=BodySource.SCALE,
    )
