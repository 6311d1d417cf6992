"""A write must repeat the token of its cookie, and its browser must report the same origin."""

import secrets
from typing import Annotated

from fastapi import Depends, HTTPException, Request
from starlette.datastructures import FormData

from homestretch.middleware import MAX_BODY_SIZE_BYTES

CSRF_COOKIE_NAME = "admin_csrf"
# Above the field count of the largest class that the form accepts.
MAX_FORM_FIELD_COUNT = 2000


def get_or_create_csrf_token(request: Request) -> str:
    return request.cookies.get(CSRF_COOKIE_NAME) or secrets.token_urlsafe()


def verify_csrf_token(request: Request, token: str) -> None:
    expected_token = request.cookies.get(CSRF_COOKIE_NAME, "")
    if not token or not secrets.compare_digest(token.encode(), expected_token.encode()):
        raise HTTPException(403, f"the CSRF token does not match the {CSRF_COOKIE_NAME} cookie")
    # A sibling subdomain can overwrite the cookie, but cannot forge this header.
    if request.headers.get("Sec-Fetch-Site", "same-origin") != "same-origin":
        raise HTTPException(403, "Sec-Fetch-Site must be same-origin")


async def read_verified_form(request: Request) -> FormData:
    form_data = await request.form(
        max_files=0, max_fields=MAX_FORM_FIELD_COUNT, max_part_size=MAX_BODY_SIZE_BYTES
    )
    verify_csrf_token(request, str(form_data.get("csrf_token", "")))
    return form_data


async def verify_csrf_header(request: Request) -> None:
    verify_csrf_token(request, request.headers.get("X-CSRF-Token", ""))


VerifiedForm = Annotated[FormData, Depends(read_verified_form)]
