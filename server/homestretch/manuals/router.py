from fastapi import APIRouter, Depends

from homestretch.auth.dependencies import get_current_user
from homestretch.dependencies import DbSession
from homestretch.manuals import service
from homestretch.manuals.schemas import Manual

router = APIRouter(prefix="/manuals", tags=["content"], dependencies=[Depends(get_current_user)])


@router.get("/{model:path}")
def get_manual(model: str, db_session: DbSession) -> Manual:
    """`model` is case-insensitive, and may contain spaces and slashes."""
    return service.get_published_manual(db_session, model)
