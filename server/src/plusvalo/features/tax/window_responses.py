from dataclasses import dataclass
from uuid import UUID

from plusvalo.core.pagination import Page, PageRequest
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.savings_plans import predict_next_instalments
from plusvalo.domain.tax.wash_rule import get_window_rule
from plusvalo.domain.tax.windows import WashWindow, is_window_length_unconfirmed, list_wash_windows
from plusvalo.domain.transactions import Transaction
from plusvalo.features.tax.line_responses import build_purchase_references, get_sale_fields
from plusvalo.features.tax.line_schemas import WashWindowResponse


@dataclass(frozen=True)
class WindowFilter:
    """A field that is None matches every sale."""

    asset_id: UUID | None
    transaction_id: UUID | None
    import_id: UUID | None
    active_only: bool

    def matches_window(self, window: WashWindow) -> bool:
        return (
            (window.is_active or not self.active_only)
            and self.asset_id in (None, window.sale.asset_id)
            and any(map(self.matches_transaction, window.sale.order.fills))
        )

    def matches_transaction(self, transaction: Transaction) -> bool:
        is_same_import = self.import_id in (None, transaction.import_batch_id)
        return is_same_import and self.transaction_id in (None, transaction.id)


def build_window_page(
    calculation: TaxCalculation, window_filter: WindowFilter, page: PageRequest
) -> Page[WashWindowResponse]:
    windows = list_wash_windows(calculation.replay.sales, calculation.today)
    last_day_by_asset = {item.sale.asset_id: item.block_until for item in windows if item.is_active}
    instalment_dates = predict_next_instalments(calculation.scope.transactions, calculation.today)

    def build_window_response(window: WashWindow) -> WashWindowResponse:
        asset = calculation.assets[window.sale.asset_id]
        next_date = instalment_dates.get(asset.id)
        is_instalment_inside = window.is_active and next_date and next_date <= window.block_until
        return WashWindowResponse(
            **get_sale_fields(calculation, window.sale),
            status=window.status,
            is_active=window.is_active,
            window_rule=get_window_rule(asset),
            is_window_length_unconfirmed=is_window_length_unconfirmed(window.sale, asset),
            block_until=window.block_until,
            asset_block_until=last_day_by_asset.get(asset.id),
            days_left=window.days_left,
            loss_quantity=window.wash.loss_quantity,
            loss_eur=window.wash.loss_eur,
            deferred_loss_eur=window.wash.deferred_loss_eur,
            loss_at_stake_eur=window.loss_at_stake_eur,
            blocking_purchases=build_purchase_references(window.wash.replacements),
            next_instalment_date=next_date if is_instalment_inside else None,
        )

    selected_windows = list(filter(window_filter.matches_window, windows))
    return page.build_page(selected_windows, build_window_response)
