from uuid import UUID

from fastapi import APIRouter
from sqlmodel import col

from homestretch.auth.dependencies import CurrentUser
from homestretch.body import service
from homestretch.body.models import BodyRecordRow
from homestretch.body.schemas import BodyRecord, BodyRecordChanges, BodyRecordPage
from homestretch.dependencies import DbSession
from homestretch.sync.pagination import DEFAULT_PAGE_SIZE, Cursor, PageLimit, list_page
from homestretch.sync.schemas import MAX_CHANGE_COUNT, AfterRevision, ChangeLimit
from homestretch.sync.service import delete_record, list_changes

router = APIRouter(prefix="/body-records", tags=["body"])


@router.post("")
def create_body_record(record: BodyRecord, db_session: DbSession, user: CurrentUser) -> BodyRecord:
    """Idempotent by id. A repeat of a deleted record succeeds and stores nothing."""
    return BodyRecord.model_validate(service.create_body_record(db_session, user.id, record))


@router.get("")
def list_body_records(
    db_session: DbSession,
    user: CurrentUser,
    cursor: Cursor = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
) -> BodyRecordPage:
    """Newest first."""
    measured_at = col(BodyRecordRow.measured_at)
    page = list_page(db_session, BodyRecordRow, measured_at, user.id, cursor, limit)
    return BodyRecordPage.model_validate(page)


@router.get("/changes")
def list_body_record_changes(
    db_session: DbSession,
    user: CurrentUser,
    after_revision: AfterRevision = 0,
    limit: ChangeLimit = MAX_CHANGE_COUNT,
) -> BodyRecordChanges:
    """Creations and deletions after a revision, oldest first."""
    changes = list_changes(db_session, BodyRecordRow, user, after_revision, limit)
    return BodyRecordChanges.model_validate(changes)


@router.delete("/{record_id}", status_code=204)
def delete_body_record(record_id: UUID, db_session: DbSession, user: CurrentUser) -> None:
    """Also succeeds for an id that was never uploaded, and blocks its later upload."""
    delete_record(db_session, BodyRecordRow, user.id, record_id)
