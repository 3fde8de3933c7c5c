"""The objects that a process creates once and that requests and jobs share."""

import gc
from dataclasses import dataclass

from sqlalchemy import Engine, event
from sqlalchemy.orm import Session, sessionmaker

from plusvalo.core.clock import Clock
from plusvalo.core.database import create_database_engine
from plusvalo.core.encryption import configure_keyring, get_keyring
from plusvalo.core.result_cache import ResultCache
from plusvalo.core.settings import Settings
from plusvalo.features.ledger.cache import LedgerCache
from plusvalo.features.passkeys.relying_party import RelyingParty
from plusvalo.providers.ecb import FxRateProvider
from plusvalo.providers.email import EmailSender
from plusvalo.providers.market_data.protocol import MarketDataProvider
from plusvalo.providers.push import PushSender
from plusvalo.providers.receipts.protocol import ReceiptValidator
from plusvalo.providers.statement_extractor import StatementExtractor
from plusvalo.providers.summarizer import Summarizer

_SHARED_CACHE_ENTRY_COUNT = 1000
# A ledger is many long-lived objects, which the default threshold would scan again and again.
_GARBAGE_COLLECTION_THRESHOLD = 100_000


@dataclass(frozen=True, kw_only=True)
class Providers:
    """Outside services. None means that the operator has not configured the service."""

    email_sender: EmailSender
    fx_rate_provider: FxRateProvider
    receipt_validator: ReceiptValidator
    relying_party: RelyingParty | None = None
    market_data_provider: MarketDataProvider | None = None
    statement_extractor: StatementExtractor | None = None
    summarizer: Summarizer | None = None
    push_sender: PushSender | None = None


@dataclass(frozen=True, kw_only=True)
class AppContext:
    """`shared_cache` holds data that belongs to no user, such as rates and prices."""

    settings: Settings
    providers: Providers
    clock: Clock
    engine: Engine
    session_factory: sessionmaker[Session]
    ledger_cache: LedgerCache
    shared_cache: ResultCache

    def clear_caches(self) -> None:
        self.ledger_cache.clear_snapshots()
        self.shared_cache.clear_results()


def create_context(settings: Settings, providers: Providers, clock: Clock) -> AppContext:
    configure_keyring(settings)
    gc.set_threshold(_GARBAGE_COLLECTION_THRESHOLD)
    engine = create_database_engine(
        settings.database_url, settings.database_pool_size, get_keyring().get_application_name()
    )
    context = AppContext(
        settings=settings,
        providers=providers,
        clock=clock,
        engine=engine,
        session_factory=sessionmaker(engine, expire_on_commit=False),
        ledger_cache=LedgerCache(settings.cached_transaction_limit),
        shared_cache=ResultCache(_SHARED_CACHE_ENTRY_COUNT),
    )
    # A lost connection can mean a failover or a restore, after which revision numbers repeat.
    event.listen(engine, "invalidate", lambda *_arguments: context.clear_caches())
    return context
