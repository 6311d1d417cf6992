from fastapi import APIRouter, Depends

from homestretch.auth.dependencies import get_current_user
from homestretch.dependencies import DbSession
from homestretch.plans import service
from homestretch.plans.schemas import Plan

router = APIRouter(prefix="/plans", tags=["content"], dependencies=[Depends(get_current_user)])


@router.get("")
def list_plans(db_session: DbSession) -> list[Plan]:
    """Returns the published plans, shortest first. Their classes are all published."""
    return service.list_published_plans(db_session)
