from fastapi import Request, Response

from homestretch.auth.service import AUTH_SESSION_LIFETIME

ADMIN_PATH = "/admin"


def set_admin_cookie(request: Request, response: Response, name: str, value: str) -> None:
    response.set_cookie(
        name,
        value,
        max_age=int(AUTH_SESSION_LIFETIME.total_seconds()),
        path=ADMIN_PATH,
        secure=request.url.scheme == "https",
        httponly=True,
        samesite="lax",
    )
