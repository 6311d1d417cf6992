from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from homestretch.auth.models import AuthSessionRow
from homestretch.auth.service import authenticate_token
from homestretch.dependencies import AppResources, DbSession, Now
from homestretch.users.models import UserRow


def authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    db_session: DbSession,
    resources: AppResources,
    now: Now,
) -> tuple[AuthSessionRow, UserRow]:
    return authenticate_token(db_session, resources.settings, credentials.credentials, now)


Authentication = Annotated[tuple[AuthSessionRow, UserRow], Depends(authenticate_request)]


async def get_current_auth_session(authentication: Authentication) -> AuthSessionRow:
    return authentication[0]


async def get_current_user(authentication: Authentication) -> UserRow:
    return authentication[1]


CurrentAuthSession = Annotated[AuthSessionRow, Depends(get_current_auth_session)]
CurrentUser = Annotated[UserRow, Depends(get_current_user)]
