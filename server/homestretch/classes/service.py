from sqlmodel import Session, col, select

from homestretch.classes.models import ClassRow
from homestretch.classes.schemas import ClassItem


def list_published_classes(db_session: Session) -> list[ClassItem]:
    rows = db_session.exec(
        select(ClassRow)
        .where(ClassRow.published)
        .order_by(col(ClassRow.level), col(ClassRow.title), col(ClassRow.id))
    )
    return [ClassItem.model_validate(row) for row in rows]
