from plusvalo.providers.errors import ProviderError
from plusvalo.providers.push import PushResult


class FakePushSender:
    """Records `messages`. Ticket ids are `ticket-0`, `ticket-1` and so on."""

    def __init__(self):
        self.messages = []
        self.unregistered_tokens = set()
        self.receipts = {}
        self.is_failing = False

    def send_messages(self, messages):
        if self.is_failing:
            raise ProviderError("is_failing is set")
        tickets = [
            PushResult(is_device_unregistered=True)
            if message.token in self.unregistered_tokens
            else PushResult(ticket_id=f"ticket-{index}")
            for index, message in enumerate(messages, len(self.messages))
        ]
        self.messages += messages
        return tickets

    def fetch_receipts(self, ticket_ids):
        return {key: receipt for key, receipt in self.receipts.items() if key in ticket_ids}
