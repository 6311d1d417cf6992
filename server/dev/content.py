"""Loads the starter catalogue, and gives one class a video and a running season."""

import shutil
from datetime import datetime, timedelta
from pathlib import Path

from sqlmodel import Session

from homestretch.classes.models import ClassRow, ClassSeasonRow
from homestretch.classes.videos import create_video_directory
from homestretch.content.catalogue import derive_record_id, load_catalogue
from homestretch.settings import Settings

SAMPLE_CLASS_ID = derive_record_id("classes", "power-intervals")
SAMPLE_VIDEO_PATH = Path(__file__).parent / "sample-class.mp4"
SAMPLE_VIDEO_FILE_NAME = "3f8a1c5e9b7d4e20a6c2f1d08b5e7a94.mp4"


def seed_content(db_session: Session, settings: Settings, now: datetime) -> None:
    load_catalogue(db_session, now)
    shutil.copyfile(SAMPLE_VIDEO_PATH, create_video_directory(settings) / SAMPLE_VIDEO_FILE_NAME)

    sample_class = db_session.get_one(ClassRow, SAMPLE_CLASS_ID)
    is_edited = sample_class.revision > 1
    if is_edited:
        return
    sample_class.video_file_name = SAMPLE_VIDEO_FILE_NAME
    week_start = now.date() - timedelta(days=now.weekday())
    db_session.merge(
        ClassSeasonRow(
            id=derive_record_id("seasons", "sprint-series"),
            class_id=SAMPLE_CLASS_ID,
            title="Sprint Series",
            first_week_start=week_start - timedelta(weeks=2),
            last_week_start=week_start + timedelta(weeks=5),
            published=True,
        )
    )
