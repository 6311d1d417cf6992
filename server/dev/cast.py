"""The real Cast receiver with a stand-in for Google's framework, for a second browser window."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from homestretch.cast.receiver import STATIC_DIRECTORY

FRAMEWORK_URL = "https://www.gstatic.com/cast/sdk/libs/caf_receiver/v3/cast_receiver_framework.js"

router = APIRouter(prefix="/dev/cast", include_in_schema=False)


@router.get("")
def get_receiver_page() -> HTMLResponse:
    page = (STATIC_DIRECTORY / "index.html").read_text(encoding="utf-8")
    return HTMLResponse(page.replace(FRAMEWORK_URL, "/dev/cast/framework.js"))


@router.get("/framework.js")
def get_framework_script() -> FileResponse:
    return FileResponse(Path(__file__).with_name("cast_framework.js"))
