"""Test logins and sample members. Ids derive from the date, so a rerun adds only the new days."""

import math
from calendar import MONDAY, SATURDAY, SUNDAY, THURSDAY, TUESDAY
from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid5

from sqlmodel import Session, select

from dev.demo.records import generate_body_record, generate_class_ride, generate_workout
from homestretch.body.models import BodyRecordRow
from homestretch.body.service import create_body_record
from homestretch.devices.schemas import Device, DeviceKind, DeviceProtocol
from homestretch.devices.service import save_device
from homestretch.sync.models import SyncedRow
from homestretch.users.models import ProfileRow, UserRow
from homestretch.users.schemas import DistanceUnit, Goal, HeightUnit, Profile, Sex, WeightUnit
from homestretch.users.service import find_user_by_email, get_or_create_user, save_profile
from homestretch.workouts.models import WorkoutSessionRow
from homestretch.workouts.schemas import Equipment
from homestretch.workouts.service import create_workout

HISTORY_DAY_COUNT = 183
HEIGHT_CM = 178
# Monday is the sample class. Rest days are never consecutive, so the last workout is always recent.
DEMO_SCHEDULE = {
    TUESDAY: [Equipment.DUMBBELL],
    THURSDAY: [Equipment.ROWER],
    SATURDAY: [Equipment.BIKE],
    SUNDAY: [Equipment.SKI, Equipment.ELLIPTICAL, Equipment.DUMBBELL],
}
# Pairing adopts a restored device of the same model, so these are the models of the simulators.
DEMO_DEVICES = [
    (DeviceKind.BIKE, DeviceProtocol.FTMS, "Garage bike", "HS Bike 1"),
    (DeviceKind.ROWER, DeviceProtocol.FTMS, "Rower", "HS Row 1"),
    (DeviceKind.HRM, DeviceProtocol.HRS, "Chest strap", "HS Pulse 1"),
    (DeviceKind.SCALE, DeviceProtocol.VENDOR, "Bathroom scale", "HS Scale 1"),
]
MEMBER_NAMES = [
    "Priya N",
    "Marcus",
    "Ingrid",
    "Tomás R",
    "Keiko",
    "Dele",
    "Hannah B",
    "Luca",
    "Noor",
    "Wojtek",
    "Amara",
    "Finn",
    "Yusuf K",
    "Chloé",
    "Mateo",
    "Sunita",
    "Oskar",
    "Mei Lin",
    "Callum",
    "Zainab",
    "Erik J",
    "Rosa",
    "Kwame",
    "Tess",
    "Ravi",
]


def seed_database(db_session: Session, now: datetime) -> None:
    get_or_create_user(db_session, "new@homestretch.test", now)
    get_or_create_user(db_session, "editor@homestretch.test", now).is_editor = True
    seed_demo_login(db_session, now)
    for index, display_name in enumerate(MEMBER_NAMES, start=1):
        user = seed_user(db_session, f"member{index}@homestretch.test", display_name, now)
        seed_member_workouts(db_session, user, Random(index), now)


def seed_user(db_session: Session, email: str, display_name: str, created_at: datetime) -> UserRow:
    user = get_or_create_user(db_session, email, created_at)
    if db_session.get(ProfileRow, user.id) is None:
        profile = Profile(
            display_name=display_name,
            sex=Sex.UNSPECIFIED,
            birth_year=1988,
            height_cm=HEIGHT_CM,
            weight_unit=WeightUnit.KG,
            distance_unit=DistanceUnit.KM,
            height_unit=HeightUnit.CM,
            goal=Goal.ENDURANCE,
            leaderboard_opt_in=True,
        )
        save_profile(db_session, user.id, profile, created_at)
    return user


def seed_demo_login(db_session: Session, now: datetime) -> None:
    email = "demo@homestretch.test"
    is_new = find_user_by_email(db_session, email) is None
    user = seed_user(db_session, email, "Sam", now - timedelta(days=HISTORY_DAY_COUNT))
    if is_new:
        seed_devices(db_session, user, now)
    seed_body_records(db_session, user, now)
    seed_demo_workouts(db_session, user, now)


def compute_progress(user: UserRow, day: datetime) -> float:
    """Rise from 0 ever more slowly, and never pass 1, however old the database gets."""
    return 1 - math.pow(0.5, (day - user.created_at).days / 90)


def seed_body_records(db_session: Session, user: UserRow, now: datetime) -> None:
    record_ids = list_record_ids(db_session, BodyRecordRow, user)
    for day in iterate_days(user.created_at, now):
        random = Random(day.toordinal())
        record_id = uuid5(user.id, f"body-record:{day.date()}")
        measured_at = day + timedelta(hours=6, minutes=random.randrange(40))
        if random.random() < 0.88 and measured_at <= now and record_id not in record_ids:
            progress = compute_progress(user, day)
            record = generate_body_record(record_id, measured_at, HEIGHT_CM, progress)
            create_body_record(db_session, user.id, record)


def iterate_demo_start_times(user: UserRow, now: datetime) -> Iterator[datetime]:
    latest_start = now - timedelta(hours=1)
    for day in iterate_days(user.created_at, now):
        random = Random(day.toordinal())
        started_at = day + timedelta(hours=random.choice([7, 17, 18]), minutes=random.randrange(60))
        if day.weekday() == MONDAY:
            # Earlier than usual if necessary, so that the demo login always has a rank.
            yield max(day, min(started_at, latest_start))
        elif day.weekday() in DEMO_SCHEDULE and started_at <= latest_start:
            yield started_at


def seed_demo_workouts(db_session: Session, user: UserRow, now: datetime) -> None:
    """The latest workout is a ride, because Free mode preselects the equipment last used."""
    workout_ids = list_record_ids(db_session, WorkoutSessionRow, user)
    start_times = list(iterate_demo_start_times(user, now))
    for started_at in start_times:
        workout_id = uuid5(user.id, f"workout:{started_at.date()}")
        if workout_id in workout_ids:
            continue
        fitness = 0.8 + 0.4 * compute_progress(user, started_at)
        if started_at.weekday() == MONDAY:
            workout = generate_class_ride(workout_id, started_at, fitness)
        elif started_at == start_times[-1]:
            workout = generate_workout(workout_id, started_at, Equipment.BIKE, fitness)
        else:
            options = DEMO_SCHEDULE[started_at.weekday()]
            equipment = options[started_at.toordinal() // 7 % len(options)]
            workout = generate_workout(workout_id, started_at, equipment, fitness)
        create_workout(db_session, user.id, workout, now)


def seed_devices(db_session: Session, user: UserRow, now: datetime) -> None:
    for kind, protocol, name, model in DEMO_DEVICES:
        device = Device(
            id=uuid5(user.id, kind),
            kind=kind,
            protocol=protocol,
            name=name,
            model=model,
            ble_id=None,
            last_seen_at=now - timedelta(days=1),
        )
        save_device(db_session, user.id, device)


def seed_member_workouts(db_session: Session, user: UserRow, random: Random, now: datetime) -> None:
    """Add the Monday class of each week of the sample season, and this week's other workouts."""
    fitness = random.uniform(0.7, 1.4)
    weekdays = random.sample(range(1, 7), random.randint(0, 2))
    equipment = random.choice(list(Equipment))
    week_start = now - timedelta(days=now.weekday())
    season_week_count = random.choice([0, 1, 2, 2])
    workout_ids = list_record_ids(db_session, WorkoutSessionRow, user)
    for day in iterate_days(week_start - timedelta(weeks=season_week_count), now):
        workout_id = uuid5(user.id, f"workout:{day.date()}")
        if workout_id in workout_ids:
            continue
        if day.weekday() == MONDAY:
            create_workout(db_session, user.id, generate_class_ride(workout_id, day, fitness), now)
        elif day.weekday() in weekdays and day.date() >= week_start.date():
            workout = generate_workout(workout_id, day, equipment, fitness)
            create_workout(db_session, user.id, workout, now)


def list_record_ids(db_session: Session, row_class: type[SyncedRow], user: UserRow) -> set[UUID]:
    return set(db_session.exec(select(row_class.id).where(row_class.user_id == user.id)))


def iterate_days(start: datetime, end: datetime) -> Iterator[datetime]:
    """Yield 00:00 UTC of each day from that of `start` to that of `end`."""
    day = start.replace(hour=0, minute=0, second=0, microsecond=0)
    while day <= end:
        yield day
        day += timedelta(days=1)
