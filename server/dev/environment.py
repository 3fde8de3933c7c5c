"""The application context with a stand-in for every outside service."""

import os
from dataclasses import dataclass

import httpx2

from dev.emails import InMemoryEmailSender
from dev.fx_rates import PackagedRateProvider
from dev.market_data.provider import FakeMarketDataProvider
from dev.passkeys import create_development_relying_party
from dev.push import LoggingPushSender
from dev.receipts import FakeReceiptValidator
from dev.settings import create_development_settings
from dev.statement_extractor import RuleBasedExtractor
from dev.summarizer import RuleBasedSummarizer
from plusvalo.context import AppContext, Providers, create_context
from plusvalo.core.clock import Clock
from plusvalo.providers.ecb import EcbRateProvider, EcbSettings, FxRateProvider


@dataclass(frozen=True)
class DevelopmentEnvironment:
    context: AppContext
    email_sender: InMemoryEmailSender
    market_data_provider: FakeMarketDataProvider


def create_development_environment(database_url: str, clock: Clock) -> DevelopmentEnvironment:
    email_sender = InMemoryEmailSender()
    market_data_provider = FakeMarketDataProvider()
    providers = Providers(
        email_sender=email_sender,
        fx_rate_provider=_create_rate_provider(clock),
        receipt_validator=FakeReceiptValidator(),
        relying_party=create_development_relying_party(),
        statement_extractor=RuleBasedExtractor(),
        summarizer=RuleBasedSummarizer(),
        push_sender=LoggingPushSender(),
        market_data_provider=market_data_provider,
    )
    context = create_context(create_development_settings(database_url), providers, clock)
    market_data_provider.context = context
    return DevelopmentEnvironment(context, email_sender, market_data_provider)


def _create_rate_provider(clock: Clock) -> FxRateProvider:
    if "ECB_RATES_URL" in os.environ:
        return EcbRateProvider(httpx2.Client(), EcbSettings())
    return PackagedRateProvider(clock)
