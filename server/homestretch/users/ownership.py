from typing import Protocol, TypeVar
from uuid import UUID

from sqlmodel import Session

from homestretch.errors import NotFoundError


class OwnedRow(Protocol):
    user_id: UUID


OwnedRowT = TypeVar("OwnedRowT", bound=OwnedRow)


def find_owned_row(
    db_session: Session, row_class: type[OwnedRowT], row_id: UUID, user_id: UUID
) -> OwnedRowT | None:
    """Return None when `row_id` is unused; raise `NotFoundError` when another user owns it."""
    row = db_session.get(row_class, row_id)
    if row is not None and row.user_id != user_id:
        raise NotFoundError("record", row_id)
    return row


def get_owned_row(
    db_session: Session, row_class: type[OwnedRowT], row_id: UUID, user_id: UUID
) -> OwnedRowT:
    row = find_owned_row(db_session, row_class, row_id, user_id)
    if row is None:
        raise NotFoundError("record", row_id)
    return row
