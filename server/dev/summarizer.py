"""A summarizer without a model. It writes English, and Spanish for every other language."""

from collections.abc import Sequence

from plusvalo.domain.languages import Language
from plusvalo.providers.summarizer import PLACEHOLDER_PATTERN, FigureDescription

# Paragraphs of sentences, each in Spanish and in English.
_PARAGRAPHS = [
    [
        ("Tu cartera vale {total_value}.", "Your portfolio is worth {total_value}."),
        (
            "Las posiciones que mantienes acumulan un resultado latente de {unrealised_gain} "
            "({unrealised_gain_rate}).",
            "The positions you hold show an unrealised result of {unrealised_gain} "
            "({unrealised_gain_rate}).",
        ),
        (
            "Teniendo en cuenta tus aportaciones, la rentabilidad anual es del {annual_return}.",
            "Allowing for your contributions, the annual return is {annual_return}.",
        ),
    ],
    [
        (
            "Tu mayor posición es {largest_holding}, con el {largest_holding_weight} del total.",
            "Your largest position is {largest_holding}, at {largest_holding_weight} of the total.",
        ),
        (
            "Las tres primeras suman el {top_three_weight}.",
            "The top three add up to {top_three_weight}.",
        ),
        (
            "La que mejor va es {best_holding} ({best_holding_rate}) y la que peor, "
            "{worst_holding} ({worst_holding_rate}).",
            "The strongest is {best_holding} ({best_holding_rate}) and the weakest is "
            "{worst_holding} ({worst_holding_rate}).",
        ),
    ],
    [
        (
            "Este año has cobrado {dividends} en dividendos brutos.",
            "This year you have received {dividends} in gross dividends.",
        ),
        (
            "Si se repiten los últimos pagos, cobrarías {forecast_dividends} en dividendos "
            "brutos en los próximos doce meses.",
            "If recent payments repeat, the next twelve months would bring {forecast_dividends} "
            "in gross dividends.",
        ),
        (
            "Tus ventas del año dejan un resultado fiscal de {realised_gain}.",
            "This year's sales leave a taxable result of {realised_gain}.",
        ),
        (
            "El impuesto estimado del año es, por ahora, de {estimated_tax}.",
            "The estimated tax for the year so far is {estimated_tax}.",
        ),
    ],
    [
        (
            "Tienes {loss_at_stake} de pérdidas que una recompra aplazaría. El plazo más próximo, "
            "el de {next_window_asset}, termina el {next_window_end}.",
            "A repurchase would defer {loss_at_stake} of your losses. The nearest window, for "
            "{next_window_asset}, ends on {next_window_end}.",
        ),
    ],
]


class RuleBasedSummarizer:
    def write_template(self, figures: Sequence[FigureDescription], language: Language) -> str:
        """Return the sentences whose figures are all present."""
        figure_names = {figure.name for figure in figures}
        language_index = 1 if language == Language.ENGLISH else 0
        paragraphs = (
            " ".join(
                sentence[language_index]
                for sentence in sentences
                if figure_names.issuperset(PLACEHOLDER_PATTERN.findall(sentence[language_index]))
            )
            for sentences in _PARAGRAPHS
        )
        return "\n\n".join(filter(None, paragraphs))
