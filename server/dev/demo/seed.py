"""Test logins and sample members. Ids derive from the date, so a rerun adds only the new days."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid5

from sqlmodel import Session, select

from dev.demo.records import generate_body_record, generate_workout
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
# Monday first. Rest days are never consecutive, so the last workout is always recent.
DEMO_SCHEDULE = [
    [Equipment.BIKE],
    [Equipment.DUMBBELL],
    [],
    [Equipment.ROWER],
    [],
    [Equipment.BIKE],
    [Equipment.SKI, Equipment.ELLIPTICAL, Equipment.DUMBBELL],
]
DEMO_DEVICES = [
    (DeviceKind.BIKE, DeviceProtocol.FTMS, "Garage bike"),
    (DeviceKind.ROWER, DeviceProtocol.FTMS, "Rower"),
    (DeviceKind.HRM, DeviceProtocol.HRS, "Chest strap"),
    (DeviceKind.SCALE, DeviceProtocol.VENDOR, "Bathroom scale"),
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
        seed_current_week(db_session, user, Random(index), now)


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
    workout_ids = list_record_ids(db_session, WorkoutSessionRow, user)
    body_record_ids = list_record_ids(db_session, BodyRecordRow, user)
    for day in iterate_days(user.created_at, now):
        random = Random(day.toordinal())
        record_id = uuid5(user.id, f"body-record:{day.date()}")
        workout_id = uuid5(user.id, f"workout:{day.date()}")
        # Improvement slows down and never passes 1, however old the database gets.
        progress = 1 - 0.5 ** ((day - user.created_at).days / 90)
        measured_at = day + timedelta(hours=6, minutes=random.randrange(40))
        if random.random() < 0.88 and measured_at <= now and record_id not in body_record_ids:
            record = generate_body_record(record_id, measured_at, HEIGHT_CM, progress)
            create_body_record(db_session, user.id, record)
        started_at = day + timedelta(hours=random.choice([7, 17, 18]), minutes=random.randrange(60))
        options = DEMO_SCHEDULE[day.weekday()]
        if options and started_at + timedelta(hours=1) <= now and workout_id not in workout_ids:
            equipment = options[day.toordinal() // 7 % len(options)]
            workout = generate_workout(workout_id, started_at, equipment, 0.8 + 0.4 * progress)
            create_workout(db_session, user.id, workout)


def seed_devices(db_session: Session, user: UserRow, now: datetime) -> None:
    for kind, protocol, name in DEMO_DEVICES:
        device = Device(
            id=uuid5(user.id, kind),
            kind=kind,
            protocol=protocol,
            name=name,
            model=None,
            ble_id=None,
            last_seen_at=now - timedelta(days=1),
        )
        save_device(db_session, user.id, device)


def seed_current_week(db_session: Session, user: UserRow, random: Random, now: datetime) -> None:
    """Every member trains at 00:00 UTC on Monday, so that the boards are never empty."""
    fitness = random.uniform(0.7, 1.4)
    weekdays = {0, *random.sample(range(1, 7), random.randint(0, 3))}
    favorite_equipment = random.sample(list(Equipment), 2)
    workout_ids = list_record_ids(db_session, WorkoutSessionRow, user)
    for day in iterate_days(now - timedelta(days=now.weekday()), now):
        workout_id = uuid5(user.id, f"workout:{day.date()}")
        equipment = random.choice([Equipment.BIKE, *favorite_equipment])
        if day.weekday() in weekdays and workout_id not in workout_ids:
            workout = generate_workout(workout_id, day, equipment, fitness)
            create_workout(db_session, user.id, workout)


def list_record_ids(db_session: Session, row_class: type[SyncedRow], user: UserRow) -> set[UUID]:
    return set(db_session.exec(select(row_class.id).where(row_class.user_id == user.id)))


def iterate_days(start: datetime, end: datetime) -> Iterator[datetime]:
    """Yield 00:00 UTC of each day from that of `start` to that of `end`."""
    day = start.replace(hour=0, minute=0, second=0, microsecond=0)
    while day <= end:
        yield day
        day += timedelta(days=1)
