from plusvalo.domain.planning.simulator import TaxEffect
from plusvalo.features.tax.line_responses import Fields
from plusvalo.features.tax.report_responses import build_summary_response


def get_effect_fields(effect: TaxEffect) -> Fields:
    """Return the fields of `TaxEffectResponse`."""
    return {
        "proceeds_eur": effect.totals.proceeds_eur,
        "gain_eur": effect.totals.gain_eur,
        "fx_diff_eur": effect.totals.fx_diff_eur,
        "deferred_loss_eur": effect.totals.deferred_loss_eur,
        "released_loss_eur": effect.totals.released_loss_eur,
        "taxable_gain_eur": effect.totals.taxable_gain_eur,
        "tax_change_eur": effect.tax_change_eur,
        "carry_forward_change_eur": effect.carry_forward_change_eur,
        "cash_after_tax_eur": effect.cash_after_tax_eur,
        "before": build_summary_response(effect.before),
        "after": build_summary_response(effect.after),
    }
