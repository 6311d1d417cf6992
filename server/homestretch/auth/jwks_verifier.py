"""Verifies Apple and Google identity tokens against each provider's published keys."""

import hashlib
from dataclasses import dataclass
from typing import Any

import jwt

from homestretch.auth.identity import PlatformIdentity
from homestretch.auth.schemas import IdentityProvider, normalize_email
from homestretch.errors import ApiError, ErrorCode
from homestretch.settings import EnvironmentSettings

KEY_SET_TIMEOUT_SEC = 5
CLOCK_SKEW_SEC = 60


@dataclass(frozen=True)
class ProviderConfig:
    key_set_url: str
    issuers: list[str]
    client_ids: list[str]


class IdentitySettings(EnvironmentSettings):
    """Each value is a comma-separated list. An empty one disables that provider."""

    apple_client_ids: str = ""
    google_client_ids: str = ""

    def build_provider_configs(self) -> dict[IdentityProvider, ProviderConfig]:
        return {
            IdentityProvider.APPLE: ProviderConfig(
                key_set_url="https://appleid.apple.com/auth/keys",
                issuers=["https://appleid.apple.com"],
                client_ids=self.apple_client_ids.replace(",", " ").split(),
            ),
            IdentityProvider.GOOGLE: ProviderConfig(
                key_set_url="https://www.googleapis.com/oauth2/v3/certs",
                issuers=["https://accounts.google.com", "accounts.google.com"],
                client_ids=self.google_client_ids.replace(",", " ").split(),
            ),
        }


class JwksIdentityVerifier:
    def __init__(self, configs: dict[IdentityProvider, ProviderConfig]) -> None:
        self._configs = configs
        self._key_clients = {
            provider: jwt.PyJWKClient(config.key_set_url, timeout=KEY_SET_TIMEOUT_SEC)
            for provider, config in configs.items()
            if config.client_ids
        }

    def is_configured(self, provider: IdentityProvider) -> bool:
        return provider in self._key_clients

    def verify(
        self, provider: IdentityProvider, identity_token: str, nonce: str
    ) -> PlatformIdentity:
        if not self.is_configured(provider):
            message = f"provider {provider} is not configured"
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, message)
        claims = self._decode_claims(provider, identity_token)
        # The provider sees only the hash, so a leaked token is useless without the nonce.
        if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, "nonce does not match identityToken")
        return PlatformIdentity(provider, claims["sub"], extract_verified_email(claims))

    def _decode_claims(self, provider: IdentityProvider, identity_token: str) -> dict[str, Any]:
        config = self._configs[provider]
        try:
            return jwt.decode(
                identity_token,
                self._key_clients[provider].get_signing_key_from_jwt(identity_token),
                algorithms=["RS256"],
                issuer=config.issuers,
                audience=config.client_ids,
                leeway=CLOCK_SKEW_SEC,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            message = f"the key set of provider {provider} is unavailable"
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message) from error
        except jwt.PyJWTError as error:
            message = f"identityToken was rejected: {type(error).__name__}"
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, message) from error


def extract_verified_email(claims: dict[str, Any]) -> str | None:
    # Apple sends `email_verified` as either a boolean or a string.
    if claims.get("email_verified") not in (True, "true"):
        return None
    try:
        return normalize_email(claims.get("email", ""))
    except ValueError:
        return None
