import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

import aiosmtplib
from email_validator import validate_email
from pydantic import EmailStr, SecretStr
from pydantic_settings import SettingsConfigDict

from homestretch.errors import ApiError, ErrorCode
from homestretch.settings import EnvironmentSettings

logger = logging.getLogger(__name__)

# Below the app's 10 s request timeout, so that the member sees the real cause.
SEND_TIMEOUT_SEC = 8


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    def send(self, mail: Mail) -> None:
        """Block until `mail` is accepted, or raise `ApiError` with `MAIL_UNAVAILABLE`."""


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    # aiosmtplib's default is the standard port of `security`: 587, 465 or 25.
    port: int | None = None
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailStr


def describe_smtp_error(error: Exception) -> str:
    """Omit the text of the server's reply, which can quote the recipient."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        error = error.recipients[0]
    detail = error.code if isinstance(error, aiosmtplib.SMTPResponseException) else error
    return f"{type(error).__name__} {detail}"


def encode_domain(email: str) -> str:
    """Write an international domain in ASCII, so that the server need not support SMTPUTF8."""
    address = validate_email(email, test_environment=True)
    return f"{address.local_part}@{address.ascii_domain}"


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send(self, mail: Mail) -> None:
        try:
            asyncio.run(asyncio.wait_for(self._deliver(mail), SEND_TIMEOUT_SEC))
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("SMTP delivery failed: %s", describe_smtp_error(error))
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error

    async def _deliver(self, mail: Mail) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = f"Homestretch <{settings.sender}>"
        message["To"] = encode_domain(mail.recipient)
        message["Subject"] = mail.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.sender.rpartition("@")[2])
        message.set_content(mail.body)
        await aiosmtplib.send(
            message,
            hostname=settings.host,
            port=settings.port,
            username=settings.username,
            password=settings.password.get_secret_value() if settings.password else None,
            use_tls=settings.security == "tls",
            start_tls=settings.security == "starttls",
        )
