"""Converts the engine's lines to response bodies, adding the names of assets and portfolios."""

from collections.abc import Iterable
from decimal import Context, Decimal
from typing import Any

from plusvalo.domain.tax.arithmetic import use_high_precision
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.deferrals import Deferral
from plusvalo.domain.tax.filing import FormRow
from plusvalo.domain.tax.gains import list_sold_lots
from plusvalo.domain.tax.notices import may_qualify_for_reduction
from plusvalo.domain.tax.results import GainAmounts, OpenLot, Payment, Replacement, Sale, SoldLot
from plusvalo.domain.transactions import Transaction
from plusvalo.features.tax.line_schemas import (
    AppliedRateResponse,
    DeferredLossResponse,
    IncomePaymentResponse,
    LossReleaseResponse,
    OpenLotResponse,
    PurchaseReference,
    SaleResponse,
    SoldLotResponse,
)
from plusvalo.features.tax.report_schemas import FormRowResponse

# Keyword arguments that several response models share; Pydantic checks their types.
Fields = dict[str, Any]

_UNIT_COST_CONTEXT = Context(prec=8)


@use_high_precision
def build_sale_response(calculation: TaxCalculation, sale: Sale) -> SaleResponse:
    return SaleResponse(
        **get_sale_fields(calculation, sale),
        **_get_gain_fields(sale.amounts),
        kind=sale.kind,
        portfolio_name=calculation.scope.portfolios[sale.transaction.portfolio_id].name,
        fill_count=len(sale.order.fills),
        quantity=sale.order.quantity,
        rate=AppliedRateResponse.model_validate(sale.order.rate),
        proceeds=sale.order.proceeds,
        fees=sale.order.fees,
        deferred_loss_eur=sale.deferred_loss_eur,
        released_loss_eur=sale.released_loss_eur,
        taxable_gain_eur=sale.taxable_gain_eur,
        spanish_withholding_eur=sale.spanish_withholding_eur,
        lots=[
            SoldLotResponse(**_get_lot_fields(calculation, lot), **_get_gain_fields(lot.amounts))
            for lot in list_sold_lots(sale)
        ],
    )


def build_open_lot_response(calculation: TaxCalculation, lot: OpenLot) -> OpenLotResponse:
    return OpenLotResponse(
        **_get_lot_fields(calculation, lot),
        cost_eur=lot.cost_eur,
        unit_cost=_UNIT_COST_CONTEXT.divide(lot.cost, lot.quantity),
    )


@use_high_precision
def build_payment_response(calculation: TaxCalculation, payment: Payment) -> IncomePaymentResponse:
    asset = calculation.assets[payment.asset_id] if payment.asset_id else None
    amounts = payment.amounts
    return IncomePaymentResponse(
        transaction_id=payment.transaction.id,
        portfolio_id=payment.transaction.portfolio_id,
        kind=payment.kind,
        payment_date=payment.payment_date,
        asset_id=payment.asset_id,
        asset_name=asset.name if asset else None,
        isin=asset.isin if asset else None,
        country=asset.get_income_country() if asset else None,
        rate=AppliedRateResponse.model_validate(payment.rate),
        amount=payment.amount,
        gross_eur=amounts.gross_eur if amounts else None,
        spanish_withholding_eur=amounts.spanish_withholding_eur if amounts else None,
        foreign_withholding_eur=amounts.foreign_withholding_eur if amounts else None,
        net_eur=amounts.net_eur if amounts else None,
    )


def build_deferral_response(
    calculation: TaxCalculation, deferral: Deferral
) -> DeferredLossResponse:
    return DeferredLossResponse(
        **get_sale_fields(calculation, deferral.sale),
        deferred_quantity=deferral.wash.deferred_quantity,
        deferred_loss_eur=deferral.wash.deferred_loss_eur,
        released_earlier_eur=deferral.released_earlier_eur,
        released_loss_eur=deferral.released_loss_eur,
        pending_loss_eur=deferral.pending_loss_eur,
        blocking_purchases=build_purchase_references(deferral.wash.replacements),
        releases=[
            LossReleaseResponse(
                **get_sale_fields(calculation, release.sale),
                quantity=release.quantity,
                loss_eur=release.loss_eur,
            )
            for release in deferral.releases
        ],
    )


@use_high_precision
def build_form_row_response(calculation: TaxCalculation, row: FormRow) -> FormRowResponse:
    first_purchase = row.sale.first_purchase
    return FormRowResponse(
        **get_sale_fields(calculation, row.sale),
        section=row.section,
        first_purchase_date=first_purchase.details.trade_date if first_purchase else None,
        quantity=row.quantity,
        proceeds_eur=row.proceeds_eur,
        cost_eur=row.cost_eur,
        gain_eur=row.gain_eur,
        has_repurchase_mark=row.has_repurchase_mark,
    )


def build_purchase_references(replacements: Iterable[Replacement]) -> list[PurchaseReference]:
    return [
        PurchaseReference(**_get_purchase_fields(replacement.fills[0], replacement.quantity))
        for replacement in replacements
    ]


def get_sale_fields(calculation: TaxCalculation, sale: Sale) -> Fields:
    asset = calculation.assets[sale.asset_id]
    return {
        "transaction_id": sale.transaction.id,
        "portfolio_id": sale.transaction.portfolio_id,
        "asset_id": asset.id,
        "asset_name": asset.name,
        "asset_type": asset.type,
        "isin": asset.isin,
        "sale_date": sale.sale_date,
    }


def _get_purchase_fields(purchase: Transaction, quantity: Decimal) -> Fields:
    return {
        "transaction_id": purchase.id,
        "portfolio_id": purchase.portfolio_id,
        "purchase_date": purchase.details.trade_date,
        "quantity": quantity,
    }


def _get_lot_fields(calculation: TaxCalculation, lot: OpenLot | SoldLot) -> Fields:
    return {
        **_get_purchase_fields(lot.purchase, lot.quantity),
        "portfolio_name": calculation.scope.portfolios[lot.purchase.portfolio_id].name,
        "rate": lot.rate,
        "cost": lot.cost,
        "may_qualify_for_reduction": may_qualify_for_reduction(lot.purchase),
    }


def _get_gain_fields(amounts: GainAmounts | None) -> Fields:
    return {
        "proceeds_eur": amounts.proceeds_eur if amounts else None,
        "cost_eur": amounts.cost_eur if amounts else None,
        "cost_at_sale_rate_eur": amounts.cost_at_sale_rate_eur if amounts else None,
        "gain_eur": amounts.gain_eur if amounts else None,
        "fx_diff_eur": amounts.fx_diff_eur if amounts else None,
    }
