from dataclasses import dataclass
from typing import Protocol

from homestretch.auth.schemas import IdentityProvider


@dataclass(frozen=True)
class PlatformIdentity:
    provider: IdentityProvider
    subject: str
    verified_email: str | None


class IdentityVerifier(Protocol):
    def is_configured(self, provider: IdentityProvider) -> bool: ...

    def verify(
        self, provider: IdentityProvider, identity_token: str, nonce: str
    ) -> PlatformIdentity:
        """Return the token's identity, or raise `ApiError` with `INVALID_IDENTITY_TOKEN`."""
