import unicodedata
from enum import StrEnum
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, Field

from homestretch.schemas import ApiModel, NoNul
from homestretch.text import clean_line
from homestretch.users.schemas import User


def normalize_email(email: str) -> str:
    """Return `email` trimmed and in lower case, or raise `ValueError`."""
    # `test_environment` skips DNS lookups and admits the reserved .test domain.
    return validate_email(clean_line(email), test_environment=True).normalized.lower()


def normalize_code(code: str) -> str:
    """Return `code` without whitespace and with full-width digits converted to ASCII."""
    return clean_line(unicodedata.normalize("NFKC", code)).replace(" ", "")


Email = Annotated[str, Field(max_length=320), NoNul, AfterValidator(normalize_email)]


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class EmailCodeRequest(ApiModel):
    email: Email


class EmailCodeVerification(ApiModel):
    email: Email
    code: str = Field(max_length=32)


class PlatformSignIn(ApiModel):
    provider: IdentityProvider
    identity_token: str = Field(min_length=1, max_length=8192)
    nonce: str = Field(
        min_length=1,
        max_length=256,
        description="The value whose SHA-256 hex digest was given to the provider.",
    )


class AuthProviders(ApiModel):
    apple: bool
    google: bool


class AuthResult(ApiModel):
    token: str
    user: User
