"""The Google Cast web receiver: a public static page that holds no data until a phone sends it."""

from pathlib import Path

from fastapi.staticfiles import StaticFiles

RECEIVER_PATH = "/cast"
STATIC_DIRECTORY = Path(__file__).parent / "static"


def create_receiver_app() -> StaticFiles:
    return StaticFiles(directory=STATIC_DIRECTORY, html=True)
