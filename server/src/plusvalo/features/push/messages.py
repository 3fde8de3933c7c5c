"""A push message passes through Expo, Apple and Google, so it states no amount and no holding."""

import tomllib
from importlib.resources import files

from plusvalo.domain.alerts.values import AlertKind
from plusvalo.domain.languages import Language
from plusvalo.features.alerts.models import AlertRecord
from plusvalo.providers.push import PushMessage

_TEXTS = tomllib.loads(files("plusvalo.features.push").joinpath("texts.toml").read_text("utf-8"))

_TEXT_KEYS = {
    AlertKind.PRICE_ABOVE: "price",
    AlertKind.PRICE_BELOW: "price",
    AlertKind.PORTFOLIO_DROP: "portfolio_drop",
    AlertKind.UNUSUAL_MOVE: "unusual_move",
    AlertKind.MISSING_PRICE: "missing_price",
    AlertKind.POSSIBLE_SPLIT: "possible_split",
    AlertKind.WINDOW_OPENED: "window_opened",
    AlertKind.WINDOW_BREACHED: "window_breached",
    AlertKind.WINDOW_CLEARED: "window_cleared",
}


def build_push_message(
    token: str, language: Language, alert: AlertRecord, is_grouped: bool
) -> PushMessage:
    """The app derives the screen to open from `data`. Empty data opens the list of alerts."""
    title, body = _TEXTS[language][_TEXT_KEYS[alert.kind]]
    target = {
        "alertId": alert.id,
        "kind": alert.kind,
        "assetId": alert.asset_id,
        "portfolioId": alert.portfolio_id,
    }
    data = {} if is_grouped else {name: str(value) for name, value in target.items() if value}
    return PushMessage(token, title, body, data)
