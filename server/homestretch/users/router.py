from fastapi import APIRouter, Depends

from homestretch.auth.dependencies import CurrentUser
from homestretch.dependencies import DbSession, Now
from homestretch.leaderboards.dependencies import publish_board_changes
from homestretch.users import service
from homestretch.users.schemas import Profile, User

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
def get_user(db_session: DbSession, user: CurrentUser) -> User:
    return service.describe_user(db_session, user)


@router.put("", dependencies=[Depends(publish_board_changes)])
def save_profile(profile: Profile, db_session: DbSession, user: CurrentUser, now: Now) -> User:
    service.save_profile(db_session, user.id, profile, now)
    return service.describe_user(db_session, user)
