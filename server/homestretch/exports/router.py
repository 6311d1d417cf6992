from uuid import UUID

from fastapi import APIRouter, BackgroundTasks
from fastapi.responses import FileResponse

from homestretch.auth.dependencies import CurrentUser
from homestretch.dependencies import AppResources, DbSession, Now
from homestretch.exports import service
from homestretch.exports.schemas import DataExport
from homestretch.jobs.queue import JobName, try_enqueue_job

router = APIRouter(prefix="/me/export", tags=["exports"])


@router.post("")
def request_export(
    db_session: DbSession,
    user: CurrentUser,
    resources: AppResources,
    now: Now,
    background_tasks: BackgroundTasks,
) -> DataExport:
    """Starts an export, or returns the one that is in progress."""
    row = service.request_export(db_session, user.id, now)
    background_tasks.add_task(try_enqueue_job, resources.settings, JobName.BUILD_EXPORT, user.id)
    return service.describe_export(row, now)


@router.get("")
def get_latest_export(db_session: DbSession, user: CurrentUser, now: Now) -> DataExport | None:
    row = service.find_export(db_session, user.id)
    return service.describe_export(row, now) if row else None


@router.get(
    "/{export_id}/file",
    response_class=FileResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
def download_export(
    export_id: UUID, db_session: DbSession, user: CurrentUser, resources: AppResources, now: Now
) -> FileResponse:
    """Answers 404 unless the export's state is `ready`."""
    return FileResponse(
        service.get_ready_archive_path(db_session, resources.settings, user.id, export_id, now),
        media_type="application/zip",
        filename="homestretch-export.zip",
        headers={"Cache-Control": "no-store"},
    )
