from fastapi import APIRouter

from homestretch.auth.dependencies import CurrentUser
from homestretch.dependencies import DbSession, Now
from homestretch.users import service
from homestretch.users.schemas import Profile, User

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
def get_user(db_session: DbSession, user: CurrentUser) -> User:
    return service.describe_user(db_session, user)


@router.put("")
def save_profile(profile: Profile, db_session: DbSession, user: CurrentUser, now: Now) -> User:
    service.save_profile(db_session, user.id, profile, now)
    return service.describe_user(db_session, user)
