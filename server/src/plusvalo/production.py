"""Builds the production context from environment variables."""

import httpx2

from plusvalo.context import AppContext, Providers, create_context
from plusvalo.core.clock import Clock
from plusvalo.core.logging_setup import configure_logging
from plusvalo.core.settings import Settings
from plusvalo.providers.ecb import EcbRateProvider, EcbSettings
from plusvalo.providers.email import SmtpEmailSender, SmtpSettings


def create_production_context() -> AppContext:
    configure_logging()
    client = httpx2.Client()
    providers = Providers(
        email_sender=SmtpEmailSender(SmtpSettings()),
        fx_rate_provider=EcbRateProvider(client, EcbSettings()),
    )
    return create_context(Settings(), providers, Clock())
