import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError
from sqlmodel import Session, col, select, update

from homestretch.clock import Clock
from homestretch.database import open_db_session
from homestretch.exports.archive import write_archive
from homestretch.exports.models import DataExportRow
from homestretch.exports.schemas import DataExportState
from homestretch.exports.service import UNFINISHED_STATES, find_export, get_archive_path
from homestretch.jobs.locks import try_lock_user_files
from homestretch.settings import Settings

logger = logging.getLogger(__name__)

EXPORT_LIFETIME = timedelta(hours=24)
MAX_ATTEMPT_COUNT = 3


def list_exporting_user_ids(db_session: Session) -> Sequence[UUID]:
    query = select(DataExportRow.user_id).where(col(DataExportRow.state).in_(UNFINISHED_STATES))
    return db_session.exec(query).all()


def update_export(engine: Engine, export_id: UUID, **values: object) -> bool:
    """Commit `values` at once, and return whether the export still exists."""
    statement = update(DataExportRow).where(col(DataExportRow.id) == export_id).values(values)
    with engine.begin() as connection:
        return connection.execute(statement).rowcount > 0


def build_export(engine: Engine, settings: Settings, clock: Clock, user_id: UUID) -> None:
    """Finish the unfinished export of `user_id`, if any. Safe to repeat after an interruption."""
    with try_lock_user_files(engine, user_id) as is_locked:
        with open_db_session(engine) as db_session:
            export = find_export(db_session, user_id)
        if not is_locked or export is None or export.state not in UNFINISHED_STATES:
            return
        if export.attempt_count < MAX_ATTEMPT_COUNT and try_write_archive(engine, settings, export):
            expires_at = clock.now() + EXPORT_LIFETIME
            update_export(
                engine, export.id, state=DataExportState.READY, progress=1, expires_at=expires_at
            )
        else:
            update_export(engine, export.id, state=DataExportState.FAILED)
            get_archive_path(settings, user_id).unlink(missing_ok=True)


def try_write_archive(engine: Engine, settings: Settings, export: DataExportRow) -> bool:
    """Return whether the file was written. A database outage propagates and is retried."""
    update_export(
        engine, export.id, state=DataExportState.RUNNING, attempt_count=export.attempt_count + 1
    )
    path = get_archive_path(settings, export.user_id)
    try:
        path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
        # One snapshot, so that the files of the archive agree with each other.
        with engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection:
            for progress in write_archive(connection, export.user_id, path):
                update_export(engine, export.id, progress=progress)
    except OperationalError:
        raise
    except Exception:
        logger.exception("export %s failed", export.id)
        return False
    return True


def expire_exports(engine: Engine, settings: Settings, now: datetime) -> None:
    with open_db_session(engine) as db_session:
        exports = db_session.exec(
            select(DataExportRow).where(
                DataExportRow.state == DataExportState.READY, col(DataExportRow.expires_at) <= now
            )
        ).all()
    for export in exports:
        with try_lock_user_files(engine, export.user_id) as is_locked:
            if is_locked and update_export(engine, export.id, state=DataExportState.EXPIRED):
                get_archive_path(settings, export.user_id).unlink(missing_ok=True)
