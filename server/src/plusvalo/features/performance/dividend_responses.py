"""Builds the dividend responses from a Tracker."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta

from plusvalo.domain.ledger import Ledger
from plusvalo.domain.performance.dividends import DividendPayment, group_payments, sum_payments
from plusvalo.domain.performance.tracker import Tracker
from plusvalo.features.performance.dividend_schemas import (
    DividendAmountsResponse,
    DividendAssetResponse,
    DividendForecastResponse,
    DividendMonthResponse,
    DividendPaymentResponse,
    DividendsResponse,
    DividendYearResponse,
)


def build_dividends(tracker: Tracker, portfolio_id: UUID | None) -> DividendsResponse:
    received = tracker.list_dividends(portfolio_id)
    payments_by_year = group_payments(received, lambda payment: payment.payment_date.year)
    expected = tracker.forecast_dividends(portfolio_id)
    return DividendsResponse(
        years=[_build_year(tracker.ledger, *item) for item in payments_by_year.items()],
        forecast=DividendForecastResponse(
            **_build_amount_fields(expected),
            months=_build_months(tracker.today + timedelta(days=1), expected),
            payments=[build_payment(tracker.ledger, payment) for payment in expected],
        ),
    )


def build_payment(ledger: Ledger, payment: DividendPayment) -> DividendPaymentResponse:
    asset_total = _build_asset_total(ledger, payment.asset_id, [payment])
    return DividendPaymentResponse(**dict(asset_total), date=payment.payment_date)


def _build_amount_fields(payments: Sequence[DividendPayment]) -> dict[str, Any]:
    return dict(DividendAmountsResponse.model_validate(sum_payments(payments)))


def _build_year(
    ledger: Ledger, year: int, payments: Sequence[DividendPayment]
) -> DividendYearResponse:
    payments_by_asset = group_payments(payments, lambda payment: payment.asset_id)
    assets = [_build_asset_total(ledger, *item) for item in payments_by_asset.items()]
    return DividendYearResponse(
        **_build_amount_fields(payments),
        year=year,
        months=_build_months(date(year, 1, 1), payments),
        assets=sorted(assets, key=lambda asset: -asset.gross_eur),
    )


def _build_months(
    start_date: date, payments: Sequence[DividendPayment]
) -> list[DividendMonthResponse]:
    """Return the twelve months from that of `start_date`, and any later one with a payment."""
    payments_by_month = group_payments(payments, lambda item: item.payment_date.replace(day=1))
    months = {start_date + relativedelta(months=offset, day=1) for offset in range(12)}
    return [
        DividendMonthResponse(
            **_build_amount_fields(payments_by_month[month]), year=month.year, month=month.month
        )
        for month in sorted(months.union(payments_by_month))
    ]


def _build_asset_total(
    ledger: Ledger, asset_id: UUID | None, payments: Sequence[DividendPayment]
) -> DividendAssetResponse:
    return DividendAssetResponse(
        **_build_amount_fields(payments),
        asset_id=asset_id,
        asset_name=ledger.assets[asset_id].name if asset_id else None,
    )
