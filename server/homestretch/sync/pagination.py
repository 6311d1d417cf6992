"""Keyset pagination, newest first. A cursor encodes the last row's timestamp and id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import TypeAdapter
from sqlalchemy.orm import Mapped
from sqlmodel import Session, col, select, tuple_

from homestretch.errors import ApiError, ErrorCode
from homestretch.schemas import ApiModel, UtcDatetime
from homestretch.sync.models import SyncedRow

DEFAULT_PAGE_SIZE = 50

RowT = TypeVar("RowT", bound=SyncedRow)
ItemT = TypeVar("ItemT", bound=ApiModel)

Cursor = Annotated[str | None, Query(max_length=200)]
PageLimit = Annotated[int, Query(ge=1, le=200)]

cursor_adapter = TypeAdapter(tuple[UtcDatetime, UUID])


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class RowPage(Generic[RowT]):
    items: Sequence[RowT]
    next_cursor: str | None


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(cursor_adapter.dump_json((timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return cursor_adapter.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "cursor is not a nextCursor value") from error


def list_page(
    db_session: Session,
    row_class: type[RowT],
    timestamp_column: Mapped[datetime],
    user_id: UUID,
    cursor: str | None,
    limit: int,
) -> RowPage[RowT]:
    query = (
        select(row_class, timestamp_column)
        .where(row_class.user_id == user_id)
        .order_by(timestamp_column.desc(), col(row_class.id).desc())
        .limit(limit + 1)
    )
    if cursor is not None:
        query = query.where(tuple_(timestamp_column, col(row_class.id)) < decode_cursor(cursor))
    results = db_session.exec(query).all()
    items = [row for row, _ in results[:limit]]
    if len(results) <= limit:
        return RowPage(items, next_cursor=None)
    last_row, last_timestamp = results[limit - 1]
    return RowPage(items, encode_cursor(last_timestamp, last_row.id))
