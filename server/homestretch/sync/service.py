"""Idempotent creation, deletion and the change feed, shared by all synchronized records.

Each write takes its revision under the user's row lock, so revisions commit in increasing order
and a reader that has seen revision N can never miss a change below N.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlmodel import Session, col, select

from homestretch.sync.models import RecordType, SyncedRow, TombstoneRow
from homestretch.users.models import UserRow
from homestretch.users.ownership import find_owned_row
from homestretch.users.service import lock_user

RowT = TypeVar("RowT", bound=SyncedRow)


@dataclass(frozen=True)
class RowChanges(Generic[RowT]):
    items: Sequence[RowT]
    deleted_ids: Sequence[UUID]
    revision: int
    has_more: bool


def has_tombstone(
    db_session: Session, user_id: UUID, record_type: RecordType, record_id: UUID
) -> bool:
    return db_session.get(TombstoneRow, (user_id, record_type, record_id)) is not None


def create_record(db_session: Session, row: RowT) -> tuple[RowT, bool]:
    """Lock the user and insert `row` unless its id is stored or deleted.

    Returns the stored row (`row` itself for a deleted id) and whether this call inserted it.
    """
    user = lock_user(db_session, row.user_id)
    stored_row = find_owned_row(db_session, type(row), row.id, user.id)
    if stored_row is not None:
        return stored_row, False
    if has_tombstone(db_session, user.id, row.record_type, row.id):
        return row, False
    user.revision += 1
    row.revision = user.revision
    db_session.add(row)
    db_session.flush()
    return row, True


def delete_record(
    db_session: Session, row_class: type[RowT], user_id: UUID, record_id: UUID
) -> RowT | None:
    """Lock the user, write a tombstone for `record_id`, and return the deleted row if any."""
    user = lock_user(db_session, user_id)
    row = find_owned_row(db_session, row_class, record_id, user_id)
    if has_tombstone(db_session, user_id, row_class.record_type, record_id):
        return None
    user.revision += 1
    db_session.add(
        TombstoneRow(
            user_id=user_id,
            record_type=row_class.record_type,
            record_id=record_id,
            revision=user.revision,
        )
    )
    if row is not None:
        db_session.delete(row)
    db_session.flush()
    return row


def list_changes(
    db_session: Session, row_class: type[RowT], user: UserRow, after_revision: int, limit: int
) -> RowChanges[RowT]:
    """Return the oldest `limit` creations and deletions after `after_revision`."""
    # A client is ahead only after the database was restored from a backup; it then starts over.
    first_revision = after_revision + 1 if after_revision <= user.revision else 1
    # `user.revision` was read first, so it bounds both queries to one consistent range.
    rows = db_session.exec(
        select(row_class)
        .where(row_class.user_id == user.id)
        .where(col(row_class.revision).between(first_revision, user.revision))
        .order_by(col(row_class.revision))
        .limit(limit + 1)
    ).all()
    tombstones = db_session.exec(
        select(TombstoneRow)
        .where(TombstoneRow.user_id == user.id, TombstoneRow.record_type == row_class.record_type)
        .where(col(TombstoneRow.revision).between(first_revision, user.revision))
        .order_by(col(TombstoneRow.revision))
        .limit(limit + 1)
    ).all()
    revisions = sorted([row.revision for row in rows] + [row.revision for row in tombstones])
    has_more = len(revisions) > limit
    last_revision = revisions[limit - 1] if has_more else user.revision
    return RowChanges(
        items=[row for row in rows if row.revision <= last_revision],
        deleted_ids=[row.record_id for row in tombstones if row.revision <= last_revision],
        revision=last_revision,
        has_more=has_more,
    )
