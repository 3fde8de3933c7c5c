"""The demo's summary: a model-written template per language, filled in by the server."""

from collections.abc import Sequence

from plusvalo.domain.languages import Language
from plusvalo.providers.summarizer import FigureDescription

_TEMPLATES = {
    "es": (
        "Tu cartera vale {total_value}, con una rentabilidad anual del {annual_return}. "
        "La mayor posición es {largest_holding} ({largest_holding_weight}).\n\n"
        "Este año has cobrado {dividends} en dividendos y tus ventas dejan un resultado fiscal de "
        "{realised_gain}. El impuesto estimado es de {estimated_tax}.\n\n"
        "Recomprar {next_window_asset} el {next_window_end} o antes aplazaría hasta "
        "{loss_at_stake} de pérdidas."
    ),
    "en": (
        "Your portfolio is worth {total_value}, with an annual return of {annual_return}. "
        "The largest position is {largest_holding} ({largest_holding_weight}).\n\n"
        "This year you have received {dividends} in dividends, and your sales leave a taxable "
        "result of {realised_gain}. The estimated tax is {estimated_tax}.\n\n"
        "Buying {next_window_asset} back on or before {next_window_end} would defer up to "
        "{loss_at_stake} of losses."
    ),
    "pt": (
        "A tua carteira vale {total_value}, com uma rentabilidade anual de {annual_return}. "
        "A maior posição é {largest_holding} ({largest_holding_weight}).\n\n"
        "Este ano recebeste {dividends} em dividendos e as tuas vendas deixam um resultado fiscal "
        "de {realised_gain}. O imposto estimado é de {estimated_tax}.\n\n"
        "Recomprar {next_window_asset} até {next_window_end}, inclusive, adiaria até "
        "{loss_at_stake} de perdas."
    ),
    "ca": (
        "La teva cartera val {total_value}, amb una rendibilitat anual del {annual_return}. "
        "La posició més gran és {largest_holding} ({largest_holding_weight}).\n\n"
        "Aquest any has cobrat {dividends} en dividends i les teves vendes deixen un resultat "
        "fiscal de {realised_gain}. L’impost estimat és de {estimated_tax}.\n\n"
        "Recomprar {next_window_asset} el {next_window_end} o abans ajornaria fins a "
        "{loss_at_stake} de pèrdues."
    ),
    "gl": (
        "A túa carteira vale {total_value}, cunha rendibilidade anual do {annual_return}. "
        "A maior posición é {largest_holding} ({largest_holding_weight}).\n\n"
        "Este ano cobraches {dividends} en dividendos e as túas vendas deixan un resultado fiscal "
        "de {realised_gain}. O imposto estimado é de {estimated_tax}.\n\n"
        "Recomprar {next_window_asset} o {next_window_end} ou antes adiaría ata "
        "{loss_at_stake} de perdas."
    ),
    "eu": (
        "Zure zorroak {total_value} balio du, eta urteko errentagarritasuna {annual_return} da. "
        "Posizio handiena {largest_holding} da ({largest_holding_weight}).\n\n"
        "Aurten {dividends} jaso dituzu dibidenduetan, eta salmenten emaitza fiskala "
        "{realised_gain} da. Zenbatetsitako zerga {estimated_tax} da.\n\n"
        "Epea amaitu aurretik ({next_window_end}, egun hori barne) {next_window_asset} berriro "
        "erosiz gero, gehienez {loss_at_stake} galera geroratuko lirateke."
    ),
    "ast": (
        "La to cartera val {total_value}, con una rentabilidá añal del {annual_return}. "
        "La mayor posición ye {largest_holding} ({largest_holding_weight}).\n\n"
        "Esti añu cobresti {dividends} en dividendos y les tos ventes dexen un resultáu fiscal de "
        "{realised_gain}. L’impuestu estimáu ye de {estimated_tax}.\n\n"
        "Volver mercar {next_window_asset} el {next_window_end} o enantes aplazaría hasta "
        "{loss_at_stake} de perdes."
    ),
    "fr": (
        "Votre portefeuille vaut {total_value}, avec un rendement annuel de {annual_return}. "
        "La plus grande position est {largest_holding} ({largest_holding_weight}).\n\n"
        "Cette année, vous avez perçu {dividends} de dividendes et vos ventes dégagent un résultat "
        "fiscal de {realised_gain}. L’impôt estimé est de {estimated_tax}.\n\n"
        "Racheter {next_window_asset} jusqu’au {next_window_end} inclus reporterait jusqu’à "
        "{loss_at_stake} de pertes."
    ),
}


class DemoSummarizer:
    def write_template(self, figures: Sequence[FigureDescription], language: Language) -> str:
        return _TEMPLATES[language]
