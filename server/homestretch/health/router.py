from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from homestretch.dependencies import AppResources, DbSession
from homestretch.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthStatus(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(db_session: DbSession, resources: AppResources) -> HealthStatus:
    """Succeeds when PostgreSQL and Redis both answer."""
    db_session.exec(select(1))
    resources.redis.ping()
    return HealthStatus(status="ok")
