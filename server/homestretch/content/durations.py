import re

DURATION_PATTERN = re.compile(r"(\d{1,5})|(\d{1,3}):([0-5]\d)|(\d):([0-5]\d):([0-5]\d)")


def parse_duration(text: str) -> int:
    """Return the seconds in "90", "1:30", "01:30" or "0:01:30", or raise `ValueError`."""
    match = DURATION_PATTERN.fullmatch(":".join(part.strip() for part in text.split(":")))
    if match is None:
        raise ValueError(f"duration {text[:20]!r} is not seconds, m:ss or h:mm:ss")
    duration_sec = 0
    for part in filter(None, match.groups()):
        duration_sec = duration_sec * 60 + int(part)
    return duration_sec


def format_duration(duration_sec: int) -> str:
    minutes, seconds = divmod(duration_sec, 60)
    return f"{minutes}:{seconds:02}"
