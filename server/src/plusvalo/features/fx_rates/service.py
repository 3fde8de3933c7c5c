from collections.abc import Sequence

from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from plusvalo.context import AppContext
from plusvalo.core.events import EventTopic, publish_event
from plusvalo.domain.fx_rates import FxRate, FxRateTable
from plusvalo.features.fx_rates.fixings import read_fixings
from plusvalo.features.fx_rates.models import FxRateRecord

# The history has more values than a statement may have parameters, so they travel as arrays.
_UPSERT_RATES = text("""
    INSERT INTO fx_rates (currency, fixing_date, eur_rate, revision)
    SELECT *, :revision FROM unnest(
        CAST(:currencies AS text[]), CAST(:fixing_dates AS date[]), CAST(:eur_rates AS numeric[])
    )
    ON CONFLICT (currency, fixing_date) DO UPDATE
    SET eur_rate = excluded.eur_rate, revision = excluded.revision
    WHERE fx_rates.eur_rate <> excluded.eur_rate
""")


def get_rates_revision(session: Session) -> int:
    """Return the revision of the stored rates, which is 0 while there are none."""
    return session.scalar(select(func.max(FxRateRecord.revision))) or 0


def load_fx_rates(session: Session, context: AppContext) -> FxRateTable:
    revision = get_rates_revision(session)
    return context.shared_cache.get_or_compute(
        "fx_rates", lambda: FxRateTable(read_fixings(session), revision), version=revision
    )


def store_fx_rates(session: Session, rates: Sequence[FxRate]) -> None:
    """Insert new fixings and correct changed ones."""
    # The lock lets readers through and keeps two refreshes from taking the same revision.
    session.execute(text("LOCK TABLE fx_rates IN EXCLUSIVE MODE"))
    new_revision = get_rates_revision(session) + 1
    session.execute(
        _UPSERT_RATES,
        {
            "revision": new_revision,
            "currencies": [rate.currency for rate in rates],
            "fixing_dates": [rate.fixing_date for rate in rates],
            "eur_rates": [rate.eur_rate for rate in rates],
        },
    )
    if get_rates_revision(session) == new_revision:
        publish_event(session, EventTopic.PRICES, user_id=None)


def refresh_fx_rates(context: AppContext) -> None:
    rates = context.providers.fx_rate_provider.fetch_rates()
    with context.session_factory.begin() as session:
        stored = load_fx_rates(session, context).fixings
        changed_rates = [
            rate
            for rate in rates
            if stored.get(rate.currency, {}).get(rate.fixing_date) != rate.eur_rate
        ]
        store_fx_rates(session, changed_rates)
