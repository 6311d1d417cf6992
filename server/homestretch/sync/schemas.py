from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import Field

from homestretch.schemas import ApiModel

MAX_CHANGE_COUNT = 500
MAX_REVISION = 2**31 - 1

ItemT = TypeVar("ItemT", bound=ApiModel)

AfterRevision = Annotated[int, Query(alias="afterRevision", ge=0, le=MAX_REVISION)]
ChangeLimit = Annotated[int, Query(ge=1, le=MAX_CHANGE_COUNT)]


class Changes(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    deleted_ids: list[UUID]
    revision: int = Field(description="The afterRevision of the next request.")
    has_more: bool
