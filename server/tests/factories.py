"""Valid request bodies. Keyword arguments override fields by their JSON names."""

from datetime import timedelta
from uuid import uuid4

from tests.support import INITIAL_TIME


def format_time(time):
    return time.isoformat().replace("+00:00", "Z")


def build_profile(**overrides):
    return {
        "displayName": "Alex",
        "sex": "unspecified",
        "birthYear": 1990,
        "heightCm": 175,
        "weightUnit": "kg",
        "distanceUnit": "km",
        "heightUnit": "cm",
        "goal": "endurance",
        "leaderboardOptIn": True,
    } | overrides


def build_device(**overrides):
    return {
        "id": str(uuid4()),
        "kind": "bike",
        "protocol": "ftms",
        "name": "Garage bike",
        "model": "B94",
        "bleId": "C4:7C:8D:6A:12:0F",
        "lastSeenAt": format_time(INITIAL_TIME),
    } | overrides


def build_workout(started_at=INITIAL_TIME - timedelta(hours=2), duration_sec=600, **overrides):
    """A steady ride at 8 m/s and 150 W."""
    return {
        "id": str(uuid4()),
        "source": "free",
        "refId": None,
        "title": "Free ride",
        "equipment": "bike",
        "startedAt": format_time(started_at),
        "endedAt": format_time(started_at + timedelta(seconds=duration_sec)),
        "timeZone": "Europe/London",
        "utcOffsetMin": 0,
        "durationSec": duration_sec,
        "pauseIntervals": [],
        "distanceM": 8 * duration_sec,
        "kcal": 0.15 * duration_sec,
        "kcalSource": "power",
        "avgPowerW": 150,
        "best20MinPowerW": None,
        "avgHr": 135,
        "maxHr": 135,
        "reps": None,
        "sets": None,
        "strengthSets": [],
        "classId": None,
        "enrollmentId": None,
        "planDayNumber": None,
        "samples": [
            {"t": t, "speed": 8, "cadence": 85, "power": 150, "hr": 135, "resistance": 10}
            for t in range(duration_sec)
        ],
    } | overrides


def build_body_record(measured_at=INITIAL_TIME, **overrides):
    return {
        "id": str(uuid4()),
        "measuredAt": format_time(measured_at),
        "weightKg": 80.4,
        "bodyFatPct": 22.1,
        "muscleKg": 58.3,
        "waterPct": 55.2,
        "bmi": 26.3,
        "source": "scale",
    } | overrides


def build_enrollment(**overrides):
    free_ride = {"equipment": "bike", "kind": "time", "value": 900}
    return {
        "id": str(uuid4()),
        "planId": str(uuid4()),
        "planTitle": "Strong Start",
        "weeks": 2,
        "days": [
            {"week": 1, "day": 1, "classId": str(uuid4()), "freeTarget": None},
            {"week": 2, "day": 3, "classId": None, "freeTarget": free_ride},
        ],
        "startDate": "2026-03-12",
        "state": "active",
    } | overrides
