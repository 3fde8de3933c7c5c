from collections import deque
from ipaddress import ip_address

from fastapi import APIRouter

from plusvalo.core.errors import ForbiddenError
from plusvalo.features.auth.dependencies import ClientAddressDependency
from plusvalo.providers.email import Email

_MAX_EMAIL_COUNT = 1000


class InMemoryEmailSender:
    """Prints each email and keeps the latest ones, newest first."""

    def __init__(self) -> None:
        self.emails: deque[Email] = deque(maxlen=_MAX_EMAIL_COUNT)

    async def send_email(self, email: Email) -> None:
        self.emails.appendleft(email)
        print(f"Email to {email.to}: {' '.join(email.body.split())}", flush=True)


def create_email_router(sender: InMemoryEmailSender) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/emails")
    async def list_emails(to: str, client_address: ClientAddressDependency) -> list[Email]:
        if not ip_address(client_address).is_loopback:
            raise ForbiddenError("forbidden", "/dev/emails answers loopback clients only")
        return [email for email in sender.emails if email.to == to.strip().lower()]

    return router
