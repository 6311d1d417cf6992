from fastapi import APIRouter, Depends

from homestretch.auth.dependencies import get_current_user
from homestretch.classes import service
from homestretch.classes.schemas import ClassItem
from homestretch.dependencies import DbSession

router = APIRouter(prefix="/classes", tags=["content"], dependencies=[Depends(get_current_user)])


@router.get("")
def list_classes(db_session: DbSession) -> list[ClassItem]:
    """Returns the published classes by level, then title."""
    return service.list_published_classes(db_session)
