from fastapi import APIRouter

from homestretch.auth.dependencies import CurrentUser
from homestretch.dependencies import DbSession, Now
from homestretch.enrollments import service
from homestretch.enrollments.schemas import Enrollment, EnrollmentUpload

router = APIRouter(prefix="/enrollments", tags=["enrollments"])


@router.get("")
def list_enrollments(db_session: DbSession, user: CurrentUser) -> list[Enrollment]:
    """Returns the latest start date first. At most one enrollment is active."""
    return service.list_enrollments(db_session, user.id)


@router.post("")
def save_enrollment(
    upload: EnrollmentUpload, db_session: DbSession, user: CurrentUser, now: Now
) -> Enrollment:
    """Joins, leaves or completes a plan, and returns the stored enrollment.

    A new active enrollment abandons the previous one. For a stored id only `state` changes, and
    never back to active.
    """
    return service.save_enrollment(db_session, user.id, upload, now)
