"""Losses that the user copies from filed returns."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.offsets import CARRY_FORWARD_YEAR_COUNT, FiledLosses, LossGroup
from plusvalo.features.ledger.writer import LedgerWriter
from plusvalo.features.tax.filed_loss_schemas import FiledLossInput, FiledLossResponse
from plusvalo.features.tax.models import FiledLossRecord


def load_filed_losses(session: Session, user_id: UUID, scope_id: UUID | None) -> FiledLosses:
    query = select(FiledLossRecord).filter_by(user_id=user_id, portfolio_id=scope_id)
    amounts: dict[tuple[int, LossGroup], Decimal | None] = {}
    for record in session.scalars(query):
        amounts[record.year, LossGroup.GAINS] = record.losses.gains_loss_eur
        amounts[record.year, LossGroup.INCOME] = record.losses.income_loss_eur
    return {key: amount for key, amount in amounts.items() if amount is not None}


def store_filed_losses(
    writer: LedgerWriter, scope_id: UUID | None, year: int, losses: FiledLossInput
) -> None:
    """Replace the entry of `year`; `losses` without amounts remove it."""
    key = {"user_id": writer.user_id, "portfolio_id": scope_id, "year": year}
    writer.session.execute(delete(FiledLossRecord).filter_by(**key))
    if losses.gains_loss_eur is not None or losses.income_loss_eur is not None:
        writer.session.add(FiledLossRecord(**key, losses=losses))


def list_filed_loss_years(calculation: TaxCalculation) -> list[int]:
    """Return, newest first, the past years whose losses can reach a report, and those entered."""
    last_year = calculation.today.year - 1
    first_year = min([last_year, *calculation.totals_by_year]) - CARRY_FORWARD_YEAR_COUNT
    entered_years = (year for year, _ in calculation.filed_losses)
    return sorted({*range(first_year, last_year + 1), *entered_years}, reverse=True)


def build_filed_loss_response(calculation: TaxCalculation, year: int) -> FiledLossResponse:
    computed_losses = calculation.assess_year(year).savings_base.computed_losses
    return FiledLossResponse(
        year=year,
        last_year=year + CARRY_FORWARD_YEAR_COUNT,
        gains_loss_eur=calculation.filed_losses.get((year, LossGroup.GAINS)),
        income_loss_eur=calculation.filed_losses.get((year, LossGroup.INCOME)),
        computed_gains_loss_eur=computed_losses[LossGroup.GAINS],
        computed_income_loss_eur=computed_losses[LossGroup.INCOME],
    )
