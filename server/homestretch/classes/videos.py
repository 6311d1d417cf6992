"""Class videos, stored under random names in the only public part of the data directory."""

from pathlib import Path

from homestretch.settings import Settings


def create_video_directory(settings: Settings) -> Path:
    video_directory = settings.data_directory / "videos"
    video_directory.mkdir(parents=True, exist_ok=True)
    return video_directory
