from uuid import UUID

from sqlmodel import Session

from homestretch.body.models import BodyRecordRow
from homestretch.body.schemas import BodyRecord
from homestretch.sync.service import create_record


def create_body_record(db_session: Session, user_id: UUID, record: BodyRecord) -> BodyRecordRow:
    """Store `record` unless its id is already stored or deleted."""
    row, _ = create_record(
        db_session, BodyRecordRow(user_id=user_id, **record.model_dump(by_alias=False))
    )
    return row
