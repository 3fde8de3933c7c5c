import os

import httpx2

from dev.fx_rates import PackagedRateProvider
from plusvalo.context import Providers
from plusvalo.core.clock import Clock
from plusvalo.providers.ecb import EcbRateProvider, EcbSettings
from plusvalo.providers.email import EmailSender


def create_development_providers(email_sender: EmailSender, clock: Clock) -> Providers:
    """Return stand-ins for all outside services. ECB_RATES_URL selects the real ECB adapter."""
    return Providers(
        email_sender=email_sender,
        fx_rate_provider=(
            EcbRateProvider(httpx2.Client(), EcbSettings())
            if "ECB_RATES_URL" in os.environ
            else PackagedRateProvider(clock)
        ),
    )
