from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlmodel import Session, select

from homestretch.errors import NotFoundError
from homestretch.exports.models import DataExportRow
from homestretch.exports.schemas import DataExport, DataExportState
from homestretch.settings import Settings
from homestretch.users.ownership import get_owned_row
from homestretch.users.service import lock_user

UNFINISHED_STATES = (DataExportState.PENDING, DataExportState.RUNNING)


def get_archive_path(settings: Settings, user_id: UUID) -> Path:
    return settings.data_directory / "exports" / f"{user_id}.zip"


def find_export(db_session: Session, user_id: UUID) -> DataExportRow | None:
    return db_session.exec(select(DataExportRow).where(DataExportRow.user_id == user_id)).first()


def describe_export(row: DataExportRow, now: datetime) -> DataExport:
    """Report an export as expired from `expires_at` on, even before the worker deletes its file."""
    export = DataExport.model_validate(row)
    if export.expires_at is not None and export.expires_at <= now:
        export.state = DataExportState.EXPIRED
    return export


def request_export(db_session: Session, user_id: UUID, now: datetime) -> DataExportRow:
    """Return the unfinished export if there is one, else a new one that replaces the previous."""
    lock_user(db_session, user_id)
    previous_row = find_export(db_session, user_id)
    if previous_row is not None:
        if previous_row.state in UNFINISHED_STATES:
            return previous_row
        db_session.delete(previous_row)
        db_session.flush()
    row = DataExportRow(user_id=user_id, state=DataExportState.PENDING, created_at=now)
    db_session.add(row)
    return row


def get_ready_archive_path(
    db_session: Session, settings: Settings, user_id: UUID, export_id: UUID, now: datetime
) -> Path:
    export = describe_export(get_owned_row(db_session, DataExportRow, export_id, user_id), now)
    path = get_archive_path(settings, user_id)
    if export.state != DataExportState.READY or not path.is_file():
        raise NotFoundError("file of export", export_id)
    return path
