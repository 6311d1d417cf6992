from fastapi import APIRouter

from homestretch.auth.dependencies import CurrentAuthSession
from homestretch.dependencies import DbSession
from homestretch.push import service
from homestretch.push.schemas import PushToken

router = APIRouter(prefix="/me/push-token", tags=["push"])


@router.put("", status_code=204)
def save_push_token(
    push_token: PushToken, db_session: DbSession, auth_session: CurrentAuthSession
) -> None:
    """Stores this phone's token until it signs out."""
    service.save_push_token(db_session, auth_session, push_token)
