"""Form fields that accept input as people type it. Their messages are shown to editors."""

import re
from collections.abc import Callable, Mapping
from datetime import date, timedelta
from typing import Any, TypeVar

from wtforms import Field, SelectChoice, StringField
from wtforms.form import BaseForm
from wtforms.validators import DataRequired, Length
from wtforms.widgets import DateInput, TextArea

from homestretch.content.durations import format_duration, parse_duration
from homestretch.text import clean_line, clean_paragraphs

MIN_SEASON_YEAR = 2000
MAX_SEASON_YEAR = 2100

KeyT = TypeVar("KeyT")
FieldError = tuple[Field, str]


def create_text_field(
    label: str, max_length: int, required_message: str | None = None, *, is_multiline: bool = False
) -> StringField:
    length = Length(max=max_length, message=f"Use at most {max_length:,} characters.")
    return StringField(
        label,
        [DataRequired(required_message), length] if required_message else [length],
        filters=[clean_paragraphs if is_multiline else clean_line],
        widget=TextArea() if is_multiline else None,
        # With `maxlength`, a browser silently truncates pasted text.
        render_kw={"maxlength": False},
    )


def create_choices(labels: Mapping[KeyT, str]) -> list[SelectChoice]:
    return [SelectChoice(str(value), label) for value, label in labels.items()]


class ParsedField(StringField):
    """Shows the typed text again. `data` is its parsed value, or None when blank or invalid."""

    data: Any

    def __init__(
        self,
        label: str,
        parse_text: Callable[[str], object],
        format_value: Callable[[Any], str] = str,
        required_message: str | None = None,
        **options: Any,
    ) -> None:
        super().__init__(label, **options)
        self._parse_text = parse_text
        self._format_value = format_value
        self._required_message = required_message

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = None
        text = clean_line(valuelist[0]) if valuelist else ""
        if text:
            self.data = self._parse_text(text)

    def pre_validate(self, form: BaseForm) -> None:
        if self.data is None and not self.process_errors and self._required_message:
            add_error(self, self._required_message)

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else self._format_value(self.data)


def add_error(field: Field, message: str) -> None:
    field.errors = [*field.errors, message]


def parse_time(text: str) -> int:
    try:
        return parse_duration(text)
    except ValueError as error:
        raise ValueError("Enter a time such as 1:30, or seconds such as 90.") from error


def create_time_field(label: str, required_message: str) -> ParsedField:
    return ParsedField(label, parse_time, format_duration, required_message)


def create_integer_field(label: str, minimum: int, maximum: int, suffix: str = "") -> ParsedField:
    def parse_integer(text: str) -> int:
        digits = text.removesuffix(suffix).strip()
        if not re.fullmatch(r"\d{1,9}", digits) or not minimum <= int(digits) <= maximum:
            raise ValueError(f"{label} is a whole number from {minimum} to {maximum}.")
        return int(digits)

    return ParsedField(label, parse_integer, render_kw={"inputmode": "numeric"})


def parse_week_start(text: str) -> date:
    """Return the Monday of the week that contains the ISO date `text`."""
    message = f"Pick a date from {MIN_SEASON_YEAR} to {MAX_SEASON_YEAR}."
    try:
        day = date.fromisoformat(text)
    except ValueError as error:
        raise ValueError(message) from error
    if not MIN_SEASON_YEAR <= day.year <= MAX_SEASON_YEAR:
        raise ValueError(message)
    return day - timedelta(days=day.weekday())


def create_week_field(label: str) -> ParsedField:
    return ParsedField(label, parse_week_start, required_message="Pick a week.", widget=DateInput())
