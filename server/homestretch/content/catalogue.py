"""Loads the starter catalogue. A file's name determines its record's id."""

import tomllib
from collections.abc import Iterator
from datetime import datetime
from pathlib import Path
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from homestretch.classes.models import ClassRow
from homestretch.classes.schemas import ClassSegment
from homestretch.content.durations import parse_duration
from homestretch.content.models import ContentRow
from homestretch.manuals.models import ManualRow
from homestretch.manuals.service import normalize_model
from homestretch.plans.models import PlanRow
from homestretch.plans.schemas import PlanDay
from homestretch.plans.service import find_unpublished_classes

CATALOGUE_DIRECTORY = Path(__file__).parent.parent.parent / "content"
ID_NAMESPACE = UUID("5d0c7a52-7f0b-4c53-9a86-3e1f6b2c8d41")
EMPTY_SEGMENT_TARGETS = dict.fromkeys(
    ["target_cadence", "target_resistance", "target_reps", "exercise"]
)

Document = dict[str, Any]


def derive_record_id(directory_name: str, slug: str) -> UUID:
    return uuid5(ID_NAMESPACE, f"{directory_name}/{slug}")


def read_documents(directory_name: str, now: datetime) -> Iterator[Document]:
    for path in sorted((CATALOGUE_DIRECTORY / directory_name).glob("*.toml")):
        record_id = derive_record_id(directory_name, path.stem)
        document = tomllib.loads(path.read_text(encoding="utf-8"))
        yield document | {"id": record_id, "published": True, "updated_at": now}


def parse_class(document: Document) -> ClassRow:
    segments = [
        ClassSegment.model_validate(
            EMPTY_SEGMENT_TARGETS | segment | {"start_sec": parse_duration(segment["start"])}
        ).model_dump(mode="json")
        for segment in document["segments"]
    ]
    duration_sec = parse_duration(document["duration"])
    return ClassRow.model_validate(document | {"duration_sec": duration_sec, "segments": segments})


def parse_plan(document: Document) -> PlanRow:
    days = [
        PlanDay(
            week=day["week"],
            day=day["day"],
            class_id=derive_record_id("classes", day["class"]) if "class" in day else None,
            free_target=day.get("free_target"),
        ).model_dump(mode="json")
        for day in document["days"]
    ]
    return PlanRow.model_validate(document | {"days": days})


def parse_manual(document: Document) -> ManualRow:
    return ManualRow.model_validate(document | {"model_key": normalize_model(document["model"])})


def insert_if_absent(db_session: Session, row: ContentRow) -> bool:
    table = type(row)
    statement = insert(table).values(row.model_dump()).on_conflict_do_nothing()
    return db_session.exec(statement.returning(col(table.id))).first() is not None


def load_catalogue(db_session: Session, now: datetime) -> int:
    """Insert the records that are missing, and return their count. Stored ones never change."""
    inserted_count = 0
    for document in read_documents("classes", now):
        inserted_count += insert_if_absent(db_session, parse_class(document))
    for document in read_documents("manuals", now):
        inserted_count += insert_if_absent(db_session, parse_manual(document))
    for document in read_documents("plans", now):
        plan = parse_plan(document)
        plan.published = not find_unpublished_classes(db_session, plan)
        inserted_count += insert_if_absent(db_session, plan)
    return inserted_count
