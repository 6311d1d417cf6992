"""Writes a stream of records to a ZIP entry without holding them all in memory."""

import csv
import io
import unicodedata
from collections.abc import Iterable, Mapping, Sequence
from datetime import UTC, datetime
from typing import IO
from zipfile import ZipFile, ZipInfo

from pydantic_core import to_json, to_jsonable_python

FORMULA_PREFIXES = ("=", "+", "-", "@")

Records = Iterable[Mapping[str, object]]


def escape_formula(text: str) -> str:
    """Prefix an apostrophe to `text` if a spreadsheet could evaluate it as a formula."""
    is_formula = unicodedata.normalize("NFKC", text).lstrip().startswith(FORMULA_PREFIXES)
    return f"'{text}" if is_formula or text.startswith(("\t", "\r", "\n")) else text


def format_cell(value: object) -> object:
    if value is None or isinstance(value, int | float):
        return value
    if isinstance(value, list | dict):
        return to_json(value).decode()
    return escape_formula(str(to_jsonable_python(value)))


def open_entry(archive: ZipFile, file_name: str) -> IO[bytes]:
    """`ZipFile.open` alone would date the entry 1980."""
    info = ZipInfo(file_name, datetime.now(UTC).timetuple()[:6])
    info.compress_type = archive.compression
    return archive.open(info, "w")


def write_json(archive: ZipFile, name: str, records: Records) -> None:
    with open_entry(archive, f"{name}.json") as entry:
        entry.write(b"[")
        for index, record in enumerate(records):
            entry.write((b",\n" if index else b"\n") + to_json(record))
        entry.write(b"\n]\n")


def write_csv(archive: ZipFile, name: str, field_names: Sequence[str], records: Records) -> None:
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    with io.TextIOWrapper(open_entry(archive, f"{name}.csv"), "utf-8-sig", newline="") as entry:
        writer = csv.writer(entry, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerow(field_names)
        for record in records:
            writer.writerow([format_cell(record.get(field_name)) for field_name in field_names])
