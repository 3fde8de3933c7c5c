"""The figures that a summary can state, and the part of them that the model sees."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from plusvalo.domain.assets import Asset
from plusvalo.domain.performance.dividends import sum_payments
from plusvalo.domain.performance.rounding import calculate_ratio
from plusvalo.domain.performance.tracker import Tracker
from plusvalo.domain.performance.valuation import PositionFigures, Valuation, sum_positions
from plusvalo.domain.tax.calculation import TaxCalculation
from plusvalo.domain.tax.results import Payment, Sale
from plusvalo.domain.tax.windows import list_wash_windows
from plusvalo.domain.values import ZERO, format_decimal
from plusvalo.features.summaries.schemas import SegmentType, SummarySegment
from plusvalo.providers.summarizer import PLACEHOLDER_PATTERN, FigureDescription, validate_template

FigureValue = Decimal | int | date | str
_NamedValues = Iterator[tuple[str, FigureValue | None]]

_DEFINITIONS = {
    "total_value": (SegmentType.AMOUNT, "Current value of the portfolio"),
    "unrealised_gain": (SegmentType.AMOUNT_CHANGE, "Unrealised gain or loss of the holdings"),
    "unrealised_gain_rate": (SegmentType.PERCENT_CHANGE, "Unrealised gain or loss over cost"),
    "annual_return": (SegmentType.PERCENT_CHANGE, "Money-weighted annual return (XIRR)"),
    "day_change_rate": (SegmentType.PERCENT_CHANGE, "Change in the latest session"),
    "holding_count": (SegmentType.COUNT, "Number of assets held"),
    "share_weight": (SegmentType.PERCENT, "Part of the value in shares"),
    "etf_weight": (SegmentType.PERCENT, "Part of the value in ETFs"),
    "fund_weight": (SegmentType.PERCENT, "Part of the value in funds"),
    "crypto_weight": (SegmentType.PERCENT, "Part of the value in cryptocurrencies"),
    "cash_weight": (SegmentType.PERCENT, "Part of the value in cash"),
    "largest_holding": (SegmentType.ASSET_NAME, "Name of the largest holding"),
    "largest_holding_weight": (SegmentType.PERCENT, "Part of the value in the largest holding"),
    "top_three_weight": (SegmentType.PERCENT, "Part of the value in the three largest holdings"),
    "best_holding": (SegmentType.ASSET_NAME, "Name of the holding with the best return"),
    "best_holding_rate": (SegmentType.PERCENT_CHANGE, "Unrealised return of the best holding"),
    "worst_holding": (SegmentType.ASSET_NAME, "Name of the holding with the worst return"),
    "worst_holding_rate": (SegmentType.PERCENT_CHANGE, "Unrealised return of the worst holding"),
    "forecast_dividends": (SegmentType.AMOUNT, "Gross dividends if the last twelve months repeat"),
    "dividends": (SegmentType.AMOUNT, "Gross dividends received this year"),
    "realised_gain": (SegmentType.AMOUNT_CHANGE, "Taxable gain or loss of this year's sales"),
    "estimated_tax": (SegmentType.AMOUNT, "Estimated tax on this year's savings base so far"),
    "loss_at_stake": (SegmentType.AMOUNT, "Realised losses that a repurchase now would defer"),
    "next_window_asset": (SegmentType.ASSET_NAME, "Asset whose no-repurchase period ends first"),
    "next_window_end": (SegmentType.DATE, "Last day of that no-repurchase period"),
}


@dataclass(frozen=True)
class Figure:
    name: str
    type: SegmentType
    meaning: str
    value: FigureValue

    def build_segment(self) -> SummarySegment:
        text = format_decimal(self.value) if isinstance(self.value, Decimal) else str(self.value)
        return SummarySegment(type=self.type, value=text)

    def build_description(self) -> FigureDescription:
        """Withhold names, which users type, and amounts, which a model could spell out."""
        hint: str | None
        match self.type, self.value:
            case SegmentType.AMOUNT | SegmentType.AMOUNT_CHANGE, Decimal() as amount:
                hint = {-1: "negative", 0: "zero", 1: "positive"}[int(amount.compare(ZERO))]
            case SegmentType.PERCENT | SegmentType.PERCENT_CHANGE, rate:
                hint = f"{rate:.1%}"
            case SegmentType.COUNT | SegmentType.DATE, value:
                hint = str(value)
            case _:
                hint = None
        return FigureDescription(self.name, self.meaning, hint)


def collect_figures(tracker: Tracker, calculation: TaxCalculation) -> list[Figure]:
    """Return the figures that are known and worth stating."""
    valuation = tracker.get_valuation()
    values = [
        *_list_valuation_values(valuation),
        *_list_holding_values(valuation),
        ("forecast_dividends", sum_payments(tracker.forecast_dividends()).gross_eur or None),
        *_list_tax_values(calculation),
        *_list_window_values(calculation),
    ]
    return [Figure(name, *_DEFINITIONS[name], value) for name, value in values if value is not None]


def render_template(template: str, figures: Sequence[Figure]) -> list[list[SummarySegment]]:
    """Split `template` into paragraphs of text and figures. Raises InvalidTemplateError."""
    segments = {figure.name: figure.build_segment() for figure in figures}
    validate_template(template, segments)
    # Splitting on a pattern with one group puts the placeholders' names at the odd indexes.
    return [
        [
            segments[part] if index % 2 else SummarySegment(type=SegmentType.TEXT, value=part)
            for index, part in enumerate(PLACEHOLDER_PATTERN.split(line.strip()))
            if part
        ]
        for line in template.splitlines()
        if line.strip()
    ]


def _list_valuation_values(valuation: Valuation) -> _NamedValues:
    yield "total_value", valuation.value_eur
    yield "unrealised_gain", valuation.unrealised_gain_eur
    yield "unrealised_gain_rate", valuation.unrealised_gain_rate
    yield "annual_return", valuation.xirr
    yield "day_change_rate", valuation.day_change_rate
    yield "holding_count", valuation.holding_count
    for allocation in valuation.build_allocation():
        yield f"{allocation.type}_weight", allocation.weight


def _list_holding_values(valuation: Valuation) -> _NamedValues:
    holdings: dict[Asset, list[PositionFigures]] = {}
    for holding in valuation.holdings:
        holdings.setdefault(holding.asset, []).append(holding)
    positions = [(asset.name, sum_positions(items)) for asset, items in holdings.items()]
    values = sorted((item.value_eur, name) for name, item in positions if item.value_eur)
    if values:
        largest_value_eur, largest_name = values[-1]
        yield "largest_holding", largest_name
        yield "largest_holding_weight", calculate_ratio(largest_value_eur, valuation.value_eur)
    if len(values) > 3:
        top_value_eur = sum((value_eur for value_eur, _ in values[-3:]), ZERO)
        yield "top_three_weight", calculate_ratio(top_value_eur, valuation.value_eur)
    rates = [
        (rate, name) for name, item in positions if (rate := item.unrealised_gain_rate) is not None
    ]
    if len({rate for rate, _ in rates}) > 1:
        for prefix, (rate, name) in (("best", max(rates)), ("worst", min(rates))):
            yield f"{prefix}_holding", name
            yield f"{prefix}_holding_rate", rate


def _list_tax_values(calculation: TaxCalculation) -> _NamedValues:
    """Yield nothing if a line has unknown amounts, because the totals would be incomplete."""
    year = calculation.today.year
    lines: list[Sale | Payment] = [*calculation.list_sales(year), *calculation.list_payments(year)]
    if any(line.amounts is None for line in lines):
        return
    assessment = calculation.assess_year(year)
    yield "dividends", assessment.totals.dividends_eur or None
    yield "realised_gain", assessment.totals.taxable_gain_eur or None
    yield "estimated_tax", assessment.tax_eur or None


def _list_window_values(calculation: TaxCalculation) -> _NamedValues:
    windows = list_wash_windows(calculation.replay.sales, calculation.today)
    if active_windows := [window for window in windows if window.is_active]:
        # The windows are sorted by their last day, so each asset keeps its latest.
        end_dates = {window.sale.asset_id: window.block_until for window in active_windows}
        asset_id = min(end_dates, key=lambda key: end_dates[key])
        yield "loss_at_stake", sum((window.loss_at_stake_eur for window in active_windows), ZERO)
        yield "next_window_asset", calculation.assets[asset_id].name
        yield "next_window_end", end_dates[asset_id]
