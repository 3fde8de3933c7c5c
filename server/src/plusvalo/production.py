"""Builds the production context from environment variables."""

import httpx2

from plusvalo.context import AppContext, Providers, create_context
from plusvalo.core.clock import Clock
from plusvalo.core.logging_setup import configure_logging
from plusvalo.core.settings import Settings
from plusvalo.features.passkeys.relying_party import PasskeySettings, create_relying_party
from plusvalo.providers.ecb import EcbRateProvider, EcbSettings
from plusvalo.providers.email import SmtpEmailSender, SmtpSettings
from plusvalo.providers.language_model import LanguageModelSettings, create_language_model
from plusvalo.providers.market_data.adapter import create_market_data_provider
from plusvalo.providers.market_data.config import MarketDataSettings
from plusvalo.providers.push import ExpoPushSettings, create_push_sender
from plusvalo.providers.receipts.validator import ReceiptSettings, StoreReceiptValidator
from plusvalo.providers.statement_extractor import LanguageModelExtractor
from plusvalo.providers.summarizer import LanguageModelSummarizer


def create_production_context() -> AppContext:
    configure_logging()
    client = httpx2.Client()
    language_model = create_language_model(client, LanguageModelSettings())
    providers = Providers(
        email_sender=SmtpEmailSender(SmtpSettings()),
        fx_rate_provider=EcbRateProvider(client, EcbSettings()),
        receipt_validator=StoreReceiptValidator(client, ReceiptSettings()),
        relying_party=create_relying_party(PasskeySettings()),
        market_data_provider=create_market_data_provider(client, MarketDataSettings()),
        statement_extractor=LanguageModelExtractor(language_model) if language_model else None,
        summarizer=LanguageModelSummarizer(language_model) if language_model else None,
        push_sender=create_push_sender(client, ExpoPushSettings()),
    )
    return create_context(Settings(), providers, Clock())
