import logging
from collections.abc import Sequence

from plusvalo.providers.push import PushMessage, PushResult

logger = logging.getLogger("plusvalo.dev.push")


class LoggingPushSender:
    """Logs each message. It issues no ticket ids, so there are no receipts."""

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushResult]:
        for message in messages:
            logger.info("Push notification: %s. %s", message.title, message.body)
        return [PushResult() for _ in messages]

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> dict[str, PushResult]:
        return {}
