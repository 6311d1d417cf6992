from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from homestretch.classes.models import ClassRow
from homestretch.plans.models import PlanRow
from homestretch.plans.schemas import Plan, PlanDay


def list_published_plans(db_session: Session) -> list[Plan]:
    rows = db_session.exec(
        select(PlanRow)
        .where(PlanRow.published)
        .order_by(col(PlanRow.weeks), col(PlanRow.title), col(PlanRow.id))
    )
    return [Plan.model_validate(row) for row in rows]


def find_unpublished_classes(db_session: Session, plan: PlanRow) -> list[ClassRow]:
    """Also locks all classes of `plan`, so that none is unpublished before this commit."""
    class_ids = {PlanDay.model_validate(day).class_id for day in plan.days}
    rows = db_session.exec(
        select(ClassRow)
        .where(col(ClassRow.id).in_(class_ids))
        .order_by(col(ClassRow.title))
        .with_for_update(read=True)
        .execution_options(populate_existing=True)
    )
    return [row for row in rows if not row.published]


def find_published_plans_with_class(db_session: Session, class_id: UUID) -> Sequence[PlanRow]:
    return db_session.exec(
        select(PlanRow)
        .where(PlanRow.published, col(PlanRow.days).contains([{"classId": str(class_id)}]))
        .order_by(col(PlanRow.title))
    ).all()
