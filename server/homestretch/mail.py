import asyncio
import logging
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal, Protocol

import aiosmtplib
from pydantic import EmailStr, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from homestretch.errors import ApiError, ErrorCode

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


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailStr


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send(self, mail: Mail) -> None:
        try:
            asyncio.run(asyncio.wait_for(self._deliver(mail), SEND_TIMEOUT_SEC))
        except (aiosmtplib.SMTPException, OSError) as error:
            # The text of an SMTP error can quote the recipient, so only its type is logged.
            logger.warning("SMTP delivery failed: %s", type(error).__name__)
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error

    async def _deliver(self, mail: Mail) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = f"Homestretch <{settings.sender}>"
        message["To"] = mail.recipient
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
