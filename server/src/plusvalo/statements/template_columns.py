"""The vocabulary of the Plusvalo template, shared by its reader and its writer."""

import re
from typing import NamedTuple

from plusvalo.domain.assets import AssetType
from plusvalo.domain.transactions import FeeKind, TransactionType


class Term(NamedTuple):
    """A header or a cell value. `aliases`, separated by `|`, are read but never written."""

    spanish: str
    english: str
    aliases: str = ""

    def get_spellings(self) -> str:
        return "|".join(filter(None, self))


COLUMNS = {
    "date": Term("Fecha", "Date", "Fecha de operación|Fecha operación|Trade date"),
    "type": Term("Tipo", "Type", "Operación|Tipo de operación"),
    "isin": Term("ISIN", "ISIN"),
    "ticker": Term("Ticker", "Ticker", "Símbolo|Symbol"),
    "name": Term("Nombre", "Name", "Activo|Asset"),
    "quantity": Term("Cantidad", "Quantity", "Títulos|Participaciones|Unidades|Units|Shares"),
    "unit_price": Term("Precio", "Price", "Precio unitario|Unit price"),
    "amount": Term("Importe bruto", "Gross amount", "Importe|Amount"),
    "currency": Term("Divisa", "Currency", "Moneda"),
    "fees": Term("Comisiones", "Fees", "Comisión|Gastos|Fee|Commission"),
    "fee_currency": Term("Divisa de las comisiones", "Fee currency"),
    "spanish_withholding": Term("Retención en España", "Spanish withholding"),
    "foreign_withholding": Term("Retención en origen", "Foreign withholding"),
    "eur_rate": Term("Cambio por euro", "Rate per euro"),
    "time": Term("Hora", "Time"),
    "asset_type": Term("Tipo de activo", "Asset type"),
    "fee_kind": Term("Tipo de comisión", "Fee kind"),
    "new_units": Term("Títulos nuevos", "New units"),
    "old_units": Term("Títulos antiguos", "Old units"),
    "target_isin": Term("ISIN de destino", "Target ISIN"),
    "target_ticker": Term("Ticker de destino", "Target ticker"),
    "target_name": Term("Nombre de destino", "Target name"),
    "target_asset_type": Term("Tipo de activo de destino", "Target asset type"),
    "target_quantity": Term("Cantidad de destino", "Target quantity"),
    "market_value_eur": Term("Valor de mercado en euros", "Market value in euros"),
    "cost_fraction": Term("Fracción del coste", "Cost fraction"),
    "target_portfolio": Term("Cartera de destino", "Target portfolio"),
    "order_id": Term("ID de la orden", "Order ID"),
    "country": Term("País", "Country"),
    "has_one_year_window": Term("Plazo de un año", "One-year window"),
    "target_country": Term("País de destino", "Target country"),
    "target_has_one_year_window": Term("Plazo de un año de destino", "Target one-year window"),
}

# Columns that hold the decimal field of the same name in `StatementRow`.
DECIMAL_KEYS = (
    "quantity",
    "unit_price",
    "amount",
    "fees",
    "spanish_withholding",
    "foreign_withholding",
    "eur_rate",
    "target_quantity",
    "market_value_eur",
    "cost_fraction",
)

TRANSACTION_TYPES: dict[TransactionType, Term] = {
    "buy": Term("Compra", "Buy", "Suscripción|Purchase"),
    "sell": Term("Venta", "Sell", "Reembolso|Sale"),
    "dividend": Term("Dividendo", "Dividend"),
    "interest": Term("Intereses", "Interest", "Interés"),
    "dividend_reversal": Term("Anulación de dividendo", "Dividend reversal"),
    "deposit": Term("Ingreso", "Deposit", "Depósito|Aportación"),
    "withdrawal": Term("Retirada", "Withdrawal"),
    "fee": Term("Comisión", "Fee", "Gasto"),
    "split": Term("Split", "Split", "Contrasplit|Reverse split"),
    "fund_transfer": Term("Traspaso de fondos", "Fund transfer", "Traspaso"),
    "asset_exchange": Term("Canje", "Asset exchange"),
    "spin_off": Term("Escisión", "Spin-off"),
    "custody_transfer": Term("Traspaso de cartera", "Custody transfer"),
    "bonus_shares": Term("Acciones liberadas", "Bonus shares"),
    "rights_sale": Term("Venta de derechos", "Rights sale"),
    "capital_return": Term("Devolución de capital", "Capital return"),
    "staking_reward": Term("Recompensa de staking", "Staking reward", "Staking"),
}
ASSET_TYPES = {
    AssetType.SHARE: Term("Acción", "Share", "Acciones|Stock"),
    AssetType.ETF: Term("ETF", "ETF"),
    AssetType.FUND: Term("Fondo", "Fund"),
    AssetType.CRYPTO: Term("Cripto", "Crypto", "Criptomoneda"),
}
FEE_KINDS = {
    FeeKind.CUSTODY: Term("Custodia", "Custody"),
    FeeKind.TRANSACTION_TAX: Term("Impuesto sobre transacciones", "Transaction tax"),
    FeeKind.OTHER: Term("Otra", "Other", "Otro"),
}
BOOLEANS = {True: Term("Sí", "Yes", "True|Verdadero"), False: Term("No", "No", "False|Falso")}

# A text that a spreadsheet would evaluate as a formula, or convert to a number or a date.
_UNSAFE_TEXT_PATTERN = re.compile(r"'*(?:[=+\-@\s–—]|\d[\d.,/:eE+-]*$)")


def escape_text(text: str) -> str:
    return f"'{text}" if _UNSAFE_TEXT_PATTERN.match(text) else text


def unescape_text(text: str) -> str:
    return text.removeprefix("'") if _UNSAFE_TEXT_PATTERN.match(text) else text
