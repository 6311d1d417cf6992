"""Class videos, stored under random names in the only public part of the data directory."""

import re
from collections.abc import AsyncIterator
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

import anyio
from sqlmodel import Session, select

from homestretch.classes.models import ClassRow
from homestretch.settings import Settings

FILE_NAME_PATTERN = re.compile(r"[0-9a-f]{32}\.mp4")
# The `ftyp` box and its major brand. HEIC photos, M4A audio and QuickTime have other brands.
MP4_HEADER_PATTERN = re.compile(rb"....ftyp(iso[m2-9]|mp4[12]|avc1|M4V )", re.DOTALL)
MP4_HEADER_SIZE_BYTES = 12
# How long an upload may wait for its class form to be saved.
UNUSED_VIDEO_RETENTION = timedelta(days=1)


class UnsupportedVideoError(Exception):
    pass


def create_video_directory(settings: Settings) -> Path:
    video_directory = settings.data_directory / "videos"
    video_directory.mkdir(parents=True, exist_ok=True)
    return video_directory


def has_video(settings: Settings, file_name: str) -> bool:
    is_valid_name = FILE_NAME_PATTERN.fullmatch(file_name) is not None
    return is_valid_name and (create_video_directory(settings) / file_name).is_file()


async def read_mp4_header(chunks: AsyncIterator[bytes]) -> bytes:
    """Consume and return the first chunks, or raise `UnsupportedVideoError`."""
    header = b""
    async for chunk in chunks:
        header += chunk
        if len(header) >= MP4_HEADER_SIZE_BYTES:
            break
    if not MP4_HEADER_PATTERN.match(header):
        raise UnsupportedVideoError("the file does not start with an MP4 ftyp box")
    return header


async def store_video(settings: Settings, chunks: AsyncIterator[bytes]) -> str:
    """Write `chunks` to a new file and return its name. A failed upload leaves no file."""
    header = await read_mp4_header(chunks)
    path = create_video_directory(settings) / f"{uuid4().hex}.mp4"
    try:
        async with await anyio.open_file(path, "xb") as file:
            await file.write(header)
            async for chunk in chunks:
                await file.write(chunk)
    except BaseException:
        path.unlink(missing_ok=True)
        raise
    return path.name


def delete_unused_videos(db_session: Session, settings: Settings, now: datetime) -> None:
    used_file_names = set(db_session.exec(select(ClassRow.video_file_name)))
    cutoff_timestamp = (now - UNUSED_VIDEO_RETENTION).timestamp()
    for path in create_video_directory(settings).glob("*.mp4"):
        if path.name not in used_file_names and path.stat().st_mtime < cutoff_timestamp:
            path.unlink(missing_ok=True)
