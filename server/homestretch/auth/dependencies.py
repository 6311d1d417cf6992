from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from homestretch.auth.models import AuthSessionRow
from homestretch.auth.service import authenticate_token
from homestretch.dependencies import AppResources, DbSession
from homestretch.users.models import UserRow

Bearer = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def get_current_auth_session(
    bearer: Bearer, db_session: DbSession, resources: AppResources
) -> AuthSessionRow:
    auth_session, _ = authenticate_token(db_session, resources, bearer.credentials)
    return auth_session


def get_current_user(bearer: Bearer, db_session: DbSession, resources: AppResources) -> UserRow:
    _, user = authenticate_token(db_session, resources, bearer.credentials)
    return user


CurrentAuthSession = Annotated[AuthSessionRow, Depends(get_current_auth_session)]
CurrentUser = Annotated[UserRow, Depends(get_current_user)]
