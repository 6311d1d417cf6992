import re

from homestretch.auth.identity import PlatformIdentity
from homestretch.auth.schemas import IdentityProvider, normalize_email
from homestretch.errors import ApiError, ErrorCode
from homestretch.mail import Mail


class FakeMailer:
    """Keeps mail in memory."""

    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    def send(self, mail: Mail) -> None:
        self.sent_mails.append(mail)

    def find_latest_mail(self, email: str | None = None) -> Mail | None:
        mails = (mail for mail in reversed(self.sent_mails) if email in (None, mail.recipient))
        return next(mails, None)


def extract_code(mail: Mail) -> str:
    code: str = re.findall(r"\b\d{6}\b", mail.body)[0]
    return code


class FakeIdentityVerifier:
    """Accepts an email address as the identity token, and treats that address as verified."""

    def is_configured(self, provider: IdentityProvider) -> bool:
        return True

    def verify(
        self, provider: IdentityProvider, identity_token: str, nonce: str
    ) -> PlatformIdentity:
        try:
            email = normalize_email(identity_token)
        except ValueError as error:
            message = "identityToken must be an email address in development"
            raise ApiError(ErrorCode.INVALID_IDENTITY_TOKEN, message) from error
        return PlatformIdentity(provider, subject=email, verified_email=email)
