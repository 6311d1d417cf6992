from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from homestretch.auth.service import authenticate_token
from homestretch.database import open_db_session
from homestretch.dependencies import AppResources
from homestretch.errors import UnauthorizedError

TOKEN_COOKIE_NAME = "admin_token"


class SignInRequiredError(Exception):
    pass


def require_editor(request: Request, resources: AppResources) -> UUID:
    """Return the editor's auth session id, and store the editor on `request.state` for pages.

    Uses a transaction of its own, so that a video upload holds no database connection.
    """
    token = request.cookies.get(TOKEN_COOKIE_NAME, "")
    with open_db_session(resources.engine) as db_session:
        try:
            auth_session, user = authenticate_token(db_session, resources, token)
        except UnauthorizedError as error:
            raise SignInRequiredError(error.message) from error
        db_session.commit()
    if not user.is_editor:
        raise SignInRequiredError(f"user {user.id} is not an editor")
    request.state.editor = user
    return auth_session.id


EditorAuthSessionId = Annotated[UUID, Depends(require_editor)]
