import asyncio
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Literal, Protocol

import aiosmtplib
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from plusvalo.providers.errors import ProviderError


@dataclass(frozen=True)
class Email:
    to: str
    subject: str
    body: str


class EmailSender(Protocol):
    async def send_email(self, email: Email) -> None:
        """Deliver `email` or raise ProviderError."""


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    sender: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    # Shorter than the app's 15 s timeout, so that the user gets the server's refusal.
    timeout_seconds: float = 10


class SmtpEmailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_email(self, email: Email) -> None:
        settings = self._settings
        try:
            async with asyncio.timeout(settings.timeout_seconds):
                await aiosmtplib.send(
                    self._build_message(email),
                    hostname=settings.host,
                    port=settings.port,
                    username=settings.username,
                    password=settings.password.get_secret_value() if settings.password else None,
                    start_tls=settings.security == "starttls",
                    use_tls=settings.security == "tls",
                    timeout=settings.timeout_seconds,
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The error's text can contain the recipient's address.
            raise ProviderError(f"SMTP delivery failed with {type(error).__name__}") from None

    def _build_message(self, email: Email) -> EmailMessage:
        sender_domain = parseaddr(self._settings.sender)[1].rpartition("@")[2]
        message = EmailMessage()
        message["From"] = self._settings.sender
        message["To"] = email.to
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender_domain)
        message.set_content(email.body)
        return message
