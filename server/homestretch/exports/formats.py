"""Writes a stream of records to a ZIP entry without holding them all in memory."""

import csv
import io
import unicodedata
from collections.abc import Iterable, Mapping, Sequence
from zipfile import ZipFile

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


def write_json(archive: ZipFile, name: str, records: Records) -> None:
    with archive.open(f"{name}.json", "w") as entry:
        entry.write(b"[")
        for index, record in enumerate(records):
            entry.write((b",\n" if index else b"\n") + to_json(record))
        entry.write(b"\n]\n")


def write_csv(archive: ZipFile, name: str, field_names: Sequence[str], records: Records) -> None:
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    with io.TextIOWrapper(archive.open(f"{name}.csv", "w"), "utf-8-sig", newline="") as entry:
        writer = csv.writer(entry, quoting=csv.QUOTE_NONNUMERIC)
        writer.writerow(field_names)
        for record in records:
            writer.writerow([format_cell(record.get(field_name)) for field_name in field_names])
