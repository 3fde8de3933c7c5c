"""Notices about the two-month rule.

An asset has at most one notice of each kind at a time, and only while it is still news, so that
importing years of history produces a few.
"""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date, timedelta
from decimal import Decimal

from plusvalo.domain.alerts.values import Alert, AlertFigures, AlertKind
from plusvalo.domain.ledger import Ledger, select_related_transactions
from plusvalo.domain.portfolios import PortfolioKind
from plusvalo.domain.tax.currencies import RateResolver
from plusvalo.domain.tax.engine import replay_scope
from plusvalo.domain.tax.results import Sale
from plusvalo.domain.tax.windows import (
    WashWindow,
    WindowStatus,
    find_last_sensitive_day,
    list_wash_windows,
)

_ONE_DAY = timedelta(days=1)
# A monthly statement can reveal a repurchase after its window has ended.
_MAX_BREACH_NOTICE_DELAY = timedelta(days=31)
_MAX_CLEARED_NOTICE_DELAY = timedelta(days=3)
# The longest window is one year.
_MAX_SALE_AGE = timedelta(days=366) + _MAX_BREACH_NOTICE_DELAY


def iterate_sales_by_scope(ledger: Ledger, rates: RateResolver) -> Iterator[Sequence[Sale]]:
    """Yield each scope's sales, replaying only the assets sold recently enough to have a notice.

    A simulated portfolio outside the tax has no notices.
    """
    first_date = rates.today - _MAX_SALE_AGE
    sold_asset_ids = {
        details.asset_id
        for transaction in ledger.transactions
        if (details := transaction.details).type == "sell" and details.trade_date >= first_date
    }
    transactions = select_related_transactions(ledger.transactions, sold_asset_ids)
    ledger = replace(ledger, transactions=transactions)
    for scope_id in ledger.list_scope_ids():
        if scope_id is None or ledger.portfolios[scope_id].kind != PortfolioKind.SIMULATED:
            yield replay_scope(ledger.build_scope(scope_id), ledger.assets, rates).sales


def list_loss_sale_notices(sales: Sequence[Sale], today: date) -> list[Alert]:
    """Return the notices that apply on `today`. `sales` are in date order."""
    sales_by_asset = defaultdict(list)
    for sale in sales:
        sales_by_asset[sale.asset_id].append(sale)
    notices = []
    for asset_sales in sales_by_asset.values():
        windows = list_wash_windows(asset_sales, today)
        notices += [
            _find_opened_notice(windows),
            _find_breached_notice(windows, today),
            _find_cleared_notice(windows, asset_sales, today),
        ]
    return sorted(filter(None, notices), key=lambda notice: notice.figures.event_date)


def find_next_notice_date(sales: Sequence[Sale], today: date) -> date | None:
    """Return the next day on which the notices can change without a new transaction."""
    # The ECB's fixing replaces a provisional rate, which can turn today's gain into a loss.
    if sales and sales[-1].sale_date >= today:
        return today + _ONE_DAY
    last_days = filter(None, map(find_last_sensitive_day, sales))
    return min((day + _ONE_DAY for day in last_days if day >= today), default=None)


def _find_opened_notice(windows: Sequence[WashWindow]) -> Alert | None:
    open_windows = [window for window in windows if window.status == WindowStatus.OPEN]
    if not open_windows:
        return None
    window = max(open_windows, key=lambda window: window.sale.sale_date)
    return _build_window_notice(AlertKind.WINDOW_OPENED, window, window.wash.loss_eur)


def _find_breached_notice(windows: Sequence[WashWindow], today: date) -> Alert | None:
    breached_windows = [
        window
        for window in windows
        if window.status == WindowStatus.BREACHED
        and today - window.block_until <= _MAX_BREACH_NOTICE_DELAY
    ]
    if not breached_windows:
        return None
    window = max(breached_windows, key=lambda window: window.sale.sale_date)
    return _build_window_notice(AlertKind.WINDOW_BREACHED, window, window.wash.deferred_loss_eur)


def _find_cleared_notice(
    windows: Sequence[WashWindow], sales: Sequence[Sale], today: date
) -> Alert | None:
    """Buying is safe only once no sale of the asset would be changed by it."""
    sale_by_last_day = {day: sale for sale in sales if (day := find_last_sensitive_day(sale))}
    has_deductible_loss = any(item.wash.loss_eur > item.wash.deferred_loss_eur for item in windows)
    if not sale_by_last_day or not has_deductible_loss:
        return None
    last_day = max(sale_by_last_day)
    safe_date = last_day + _ONE_DAY
    if not safe_date <= today <= safe_date + _MAX_CLEARED_NOTICE_DELAY:
        return None
    figures = AlertFigures(event_date=safe_date)
    return _build_notice(AlertKind.WINDOW_CLEARED, sale_by_last_day[last_day], figures)


def _build_window_notice(kind: AlertKind, window: WashWindow, loss_eur: Decimal) -> Alert:
    figures = AlertFigures(
        event_date=window.sale.sale_date, loss_eur=loss_eur, block_until=window.block_until
    )
    return _build_notice(kind, window.sale, figures)


def _build_notice(kind: AlertKind, sale: Sale, figures: AlertFigures) -> Alert:
    # The dates are part of the key, so that a corrected sale or window length is announced.
    key = f"{sale.transaction.id}:{figures.event_date}:{figures.block_until}"
    return Alert(
        kind=kind,
        deduplication_key=key,
        figures=figures,
        asset_id=sale.asset_id,
        portfolio_id=sale.transaction.portfolio_id,
    )
