"""Subscription rights, which brokers list as a security of their own.

Rights received for shares have no cost, and their sale is a `rights_sale` of those shares.
"""

import re

from plusvalo.domain.values import round_to_cents
from plusvalo.statements.assets import get_asset_key
from plusvalo.statements.errors import RowErrorCode, SkipReason
from plusvalo.statements.fields.labels import normalize_label
from plusvalo.statements.rows import AssetReference, StatementRow

# A Spanish issuer's five-digit code follows ES01 in its shares' ISIN and ES06 in its rights'.
_SPANISH_SHARE_PATTERN = re.compile(r"ES01(\d{5})...")
_SPANISH_RIGHT_PATTERN = re.compile(r"ES06(\d{5})9..")
_RIGHT_NAME_PATTERN = re.compile(r"\b(derechos|dchos|rts)\b|. rights\b")


def convert_rights(rows: list[StatementRow]) -> None:
    """Retype the allocations, sales and exercises of rights that `rows` do not also purchase."""
    assets = dict.fromkeys(row.asset for row in rows if row.asset)
    rights = set(filter(is_subscription_right, assets))
    if not rights:
        return
    purchased_keys = {get_asset_key(row.asset) for row in rows if row.type == "buy"}
    free_rights = {right for right in rights if get_asset_key(right) not in purchased_keys}
    issuers = {_find_issuer(right, _SPANISH_RIGHT_PATTERN) for right in free_rights} - {None}
    # `rows` are oldest first, so an issuer's first ISIN is that of the shares already held.
    share_by_issuer = {
        _find_issuer(asset, _SPANISH_SHARE_PATTERN): asset for asset in reversed(assets)
    }
    for row in rows:
        if row.asset in free_rights and row.type == "sell":
            issuer = _find_issuer(row.asset, _SPANISH_RIGHT_PATTERN)
            _set_rights_sale(row, share_by_issuer.get(issuer) if issuer else None)
        elif row.asset in free_rights and row.type == "asset_exchange":
            _set_exercise(row, rights)
        elif row.asset in free_rights and _is_free_movement(row):
            row.error, row.skip_reason = None, SkipReason.RIGHTS_ALLOCATION
        elif _is_free_movement(row) and _find_issuer(row.asset, _SPANISH_SHARE_PATTERN) in issuers:
            # Probably the new shares, but the file does not say that they were free.
            row.type = "bonus_shares"


def is_subscription_right(asset: AssetReference) -> bool:
    return bool(
        _find_issuer(asset, _SPANISH_RIGHT_PATTERN)
        or _RIGHT_NAME_PATTERN.search(normalize_label(asset.name or ""))
    )


def _find_issuer(asset: AssetReference | None, pattern: re.Pattern[str]) -> str | None:
    match = pattern.fullmatch(asset.isin or "") if asset else None
    return match[1] if match else None


def _is_free_movement(row: StatementRow) -> bool:
    is_unpaired = row.error is not None and row.error.code is RowErrorCode.UNKNOWN_CORPORATE_ACTION
    return is_unpaired and not row.amount


def _set_exercise(row: StatementRow, rights: set[AssetReference]) -> None:
    """Retype an exchange of rights at no cost: for other rights, or for bonus shares."""
    if row.target_asset in rights:
        row.type, row.skip_reason = None, SkipReason.RIGHTS_ALLOCATION
    else:
        row.type, row.asset, row.quantity = "bonus_shares", row.target_asset, row.target_quantity
    row.target_asset = row.target_quantity = None


def _set_rights_sale(row: StatementRow, share: AssetReference | None) -> None:
    row.type, row.asset = "rights_sale", share
    if row.amount is None and row.quantity and row.unit_price:
        row.amount = round_to_cents(row.quantity * row.unit_price)
    if row.fees and row.fee_currency not in (None, row.currency):
        # A rights sale has one currency, so the user states the fees in it.
        row.fees = row.fee_currency = None
        row.set_error(RowErrorCode.MISSING_VALUE, field="fees")
