from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlmodel import Session, col, select, update

from homestretch.enrollments.models import EnrollmentRow
from homestretch.enrollments.schemas import Enrollment, EnrollmentState, EnrollmentUpload
from homestretch.users.ownership import find_owned_row
from homestretch.users.service import lock_user
from homestretch.workouts.models import WorkoutSessionRow

# A state only moves forward in this order, so a repeated upload changes nothing. `COMPLETED` is
# last because a completion can arrive after the next enrollment has already abandoned this one.
STATE_ORDER = [EnrollmentState.ACTIVE, EnrollmentState.ABANDONED, EnrollmentState.COMPLETED]


def describe_enrollments(
    db_session: Session, user_id: UUID, rows: Sequence[EnrollmentRow]
) -> list[Enrollment]:
    linked_days = set(
        db_session.exec(
            select(WorkoutSessionRow.enrollment_id, WorkoutSessionRow.plan_day_number)
            .where(WorkoutSessionRow.user_id == user_id)
            .where(col(WorkoutSessionRow.enrollment_id).in_([str(row.id) for row in rows]))
        )
    )
    enrollments = []
    for row in rows:
        upload = EnrollmentUpload.model_validate(row)
        day_numbers = sorted({day.day_number for day in upload.days})
        done_days = [number for number in day_numbers if (str(row.id), number) in linked_days]
        enrollments.append(Enrollment(**dict(upload), done_days=done_days))
    return enrollments


def list_enrollments(db_session: Session, user_id: UUID) -> list[Enrollment]:
    rows = db_session.exec(
        select(EnrollmentRow)
        .where(EnrollmentRow.user_id == user_id)
        .order_by(col(EnrollmentRow.start_date).desc(), col(EnrollmentRow.created_at).desc())
    ).all()
    return describe_enrollments(db_session, user_id, rows)


def abandon_active_enrollment(db_session: Session, user_id: UUID) -> None:
    db_session.exec(
        update(EnrollmentRow)
        .where(col(EnrollmentRow.user_id) == user_id)
        .where(col(EnrollmentRow.state) == EnrollmentState.ACTIVE)
        .values(state=EnrollmentState.ABANDONED)
    )


def save_enrollment(
    db_session: Session, user_id: UUID, upload: EnrollmentUpload, now: datetime
) -> Enrollment:
    lock_user(db_session, user_id)
    row = find_owned_row(db_session, EnrollmentRow, upload.id, user_id)
    if row is None:
        if upload.state is EnrollmentState.ACTIVE:
            abandon_active_enrollment(db_session, user_id)
        days: list[JsonValue] = [day.model_dump(mode="json") for day in upload.days]
        values = upload.model_dump(by_alias=False, exclude={"days"})
        row = EnrollmentRow(user_id=user_id, days=days, created_at=now, **values)
        db_session.add(row)
    else:
        row.state = max(row.state, upload.state, key=STATE_ORDER.index)
    return describe_enrollments(db_session, user_id, [row])[0]
