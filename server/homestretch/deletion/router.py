from fastapi import APIRouter, BackgroundTasks, Depends

from homestretch.auth.dependencies import CurrentUser
from homestretch.deletion import service
from homestretch.dependencies import AppResources, DbSession, Now
from homestretch.jobs.queue import JobName, try_enqueue_job
from homestretch.leaderboards.dependencies import publish_board_changes

router = APIRouter(prefix="/me", tags=["users"])


@router.delete("", status_code=204, dependencies=[Depends(publish_board_changes)])
def delete_user(
    db_session: DbSession,
    user: CurrentUser,
    resources: AppResources,
    now: Now,
    background_tasks: BackgroundTasks,
) -> None:
    """Revokes all tokens at once. A job then purges every row and file."""
    service.request_deletion(db_session, user, now)
    background_tasks.add_task(try_enqueue_job, resources.settings, JobName.PURGE_USER, user.id)
