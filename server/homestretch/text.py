"""Removes what typing and pasting add to text without showing it."""

import re

# Control characters other than whitespace, the soft hyphen, zero-width spaces, direction marks
# and overrides, and the byte order mark. The joiners U+200C and U+200D stay: emoji and Persian
# need them.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x84\x86-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]"
)


def clean_line(text: str | None) -> str:
    """Also trims `text`, and replaces each run of whitespace with one space."""
    return " ".join(INVISIBLE_CHARACTERS.sub("", text or "").split())


def clean_paragraphs(text: str | None) -> str:
    """Also trims `text` and the end of each line, and converts line ends to LF."""
    lines = INVISIBLE_CHARACTERS.sub("", text or "").strip().splitlines()
    return "\n".join(line.rstrip() for line in lines)
