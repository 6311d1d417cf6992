import gzip
from uuid import UUID

from fastapi import APIRouter, Depends, Request, Response
from sqlmodel import col

from homestretch.auth.dependencies import CurrentUser
from homestretch.dependencies import DbSession, Now
from homestretch.leaderboards.dependencies import publish_board_changes
from homestretch.sync.pagination import DEFAULT_PAGE_SIZE, Cursor, PageLimit, list_page
from homestretch.sync.schemas import MAX_CHANGE_COUNT, AfterRevision, ChangeLimit
from homestretch.sync.service import list_changes
from homestretch.users.ownership import get_owned_row
from homestretch.workouts import service
from homestretch.workouts.models import WorkoutSessionRow
from homestretch.workouts.schemas import (
    Sample,
    WorkoutSession,
    WorkoutSessionChanges,
    WorkoutSessionPage,
    WorkoutSessionUpload,
)

router = APIRouter(prefix="/sessions", tags=["workouts"])


@router.post("", dependencies=[Depends(publish_board_changes)])
def create_workout(
    upload: WorkoutSessionUpload, db_session: DbSession, user: CurrentUser, now: Now
) -> WorkoutSession:
    """Idempotent by id. A repeat of a deleted workout succeeds and stores nothing."""
    return WorkoutSession.model_validate(service.create_workout(db_session, user.id, upload, now))


@router.get("")
def list_workouts(
    db_session: DbSession,
    user: CurrentUser,
    cursor: Cursor = None,
    limit: PageLimit = DEFAULT_PAGE_SIZE,
) -> WorkoutSessionPage:
    """Newest first."""
    started_at = col(WorkoutSessionRow.started_at)
    page = list_page(db_session, WorkoutSessionRow, started_at, user.id, cursor, limit)
    return WorkoutSessionPage.model_validate(page)


@router.get("/changes")
def list_workout_changes(
    db_session: DbSession,
    user: CurrentUser,
    after_revision: AfterRevision = 0,
    limit: ChangeLimit = MAX_CHANGE_COUNT,
) -> WorkoutSessionChanges:
    """Creations and deletions after a revision, oldest first."""
    changes = list_changes(db_session, WorkoutSessionRow, user, after_revision, limit)
    return WorkoutSessionChanges.model_validate(changes)


@router.get("/{session_id}")
def get_workout(session_id: UUID, db_session: DbSession, user: CurrentUser) -> WorkoutSession:
    row = get_owned_row(db_session, WorkoutSessionRow, session_id, user.id)
    return WorkoutSession.model_validate(row)


@router.get("/{session_id}/samples", response_model=list[Sample])
def get_workout_samples(
    session_id: UUID, request: Request, db_session: DbSession, user: CurrentUser
) -> Response:
    data = service.get_compressed_samples(db_session, user.id, session_id)
    # Saves `get_db_session` a thread switch, which is a tenth of this short request.
    db_session.commit()
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
        return Response(data, headers=headers, media_type="application/json")
    return Response(gzip.decompress(data), media_type="application/json")


@router.delete("/{session_id}", status_code=204, dependencies=[Depends(publish_board_changes)])
def delete_workout(session_id: UUID, db_session: DbSession, user: CurrentUser) -> None:
    """Also succeeds for an id that was never uploaded, and blocks its later upload."""
    service.delete_workout(db_session, user.id, session_id)
