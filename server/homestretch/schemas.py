"""The base class and field types of the JSON API."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

from homestretch.text import clean_line

# Wide enough for any wrong phone clock, and narrow enough that date arithmetic cannot overflow.
MIN_YEAR = 1900
MAX_YEAR = 9000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("must not contain a NUL character")
    return value


def clean_line_input(value: object) -> object:
    return clean_line(reject_nul(value)) if isinstance(value, str) else value


def convert_to_utc(value: datetime) -> datetime:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be from {MIN_YEAR} to {MAX_YEAR}")
    return value.astimezone(UTC)


# PostgreSQL cannot store NUL in text. List this after the length constraints of a field.
NoNul = AfterValidator(reject_nul)
# Runs before the length constraints, though it too is listed after them.
CleanLine = BeforeValidator(clean_line_input)
UtcDatetime = Annotated[AwareDatetime, AfterValidator(convert_to_utc)]
