"""Resolves the assets that a statement names to the user's assets, or to new ones."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import replace
from uuid import UUID, uuid5

from plusvalo.domain.assets import Asset, AssetType
from plusvalo.features.imports.duplicates.fingerprints import get_reference_key
from plusvalo.features.imports.values import AssetMatch
from plusvalo.statements.rows import AssetReference, StatementRow

_MAX_ALIAS_COUNT = 50


def build_reference(asset: Asset) -> AssetReference:
    """Return a reference that resolves to `asset`."""
    return AssetReference(type=asset.type, isin=asset.isin, ticker=asset.ticker, name=asset.name)


def derive_reference_id(batch_id: UUID, reference_key: str) -> UUID:
    """Return the id of a reference in the API, which is also the id of the asset it creates."""
    return uuid5(batch_id, reference_key)


class AssetMatcher:
    """`assets` holds the user's assets, with the identifiers learnt from rows, and the new ones."""

    def __init__(self, batch_id: UUID, stored_assets: Mapping[UUID, Asset]) -> None:
        self.assets: dict[UUID, Asset] = {}
        self._batch_id = batch_id
        self._stored_assets = stored_assets
        self._asset_id_by_key: dict[str, UUID] = {}
        self._reference_by_key: dict[str, AssetReference] = {}
        # A coin and a share can have the same ticker, so the key says whether it is a coin's.
        self._asset_ids_by_label: defaultdict[tuple[bool, str], set[UUID]] = defaultdict(set)
        for asset in stored_assets.values():
            self._store_asset(asset)

    def match_rows(
        self, rows: Iterable[StatementRow], choice_by_key: Mapping[str, AssetReference]
    ) -> None:
        """Resolve each reference in `rows`, or the user's choice in place of it."""
        currency_by_reference: dict[AssetReference, str | None] = {}
        for row in rows:
            for reference in (row.asset, row.target_asset):
                if reference and currency_by_reference.get(reference) is None:
                    currency_by_reference[reference] = None if row.error else row.currency

        def get_choice(reference: AssetReference) -> AssetReference:
            return choice_by_key.get(get_reference_key(reference), reference)

        # References with an ISIN come first, so that the others can match their new assets.
        for reference in sorted(currency_by_reference, key=lambda item: not get_choice(item).isin):
            key, choice = get_reference_key(reference), get_choice(reference)
            asset = (
                self.get_asset(reference)
                or self._find_asset(choice)
                or self._build_asset(key, choice, currency_by_reference[reference] or "EUR")
            )
            aliases = (reference.isin, reference.ticker, reference.name)
            self._store_asset(_add_identifiers(asset, choice.isin, aliases))
            self._asset_id_by_key[key] = asset.id
            self._reference_by_key.setdefault(key, reference)

    def get_asset_id(self, reference: AssetReference | None) -> UUID | None:
        return self._asset_id_by_key.get(get_reference_key(reference)) if reference else None

    def get_asset(self, reference: AssetReference | None) -> Asset | None:
        asset_id = self.get_asset_id(reference)
        return self.assets[asset_id] if asset_id else None

    def merge_new_asset(self, source_id: UUID, target_id: UUID) -> bool:
        """Merge asset `source_id` into `target_id` if it is new and one of them has no ISIN."""
        source, target = self.assets.get(source_id), self.assets.get(target_id)
        if source is None or target is None or source is target:
            return False
        if source_id in self._stored_assets or (source.isin and target.isin):
            return False
        aliases = (source.ticker, source.name, *source.aliases)
        self._store_asset(_add_identifiers(target, source.isin, aliases))
        del self.assets[source_id]
        self._asset_id_by_key = {
            key: target_id if asset_id == source_id else asset_id
            for key, asset_id in self._asset_id_by_key.items()
        }
        return True

    def list_matches(self) -> dict[str, AssetMatch]:
        return {
            key: AssetMatch(
                self._reference_by_key[key],
                self.assets[asset_id],
                is_new=asset_id not in self._stored_assets,
            )
            for key, asset_id in self._asset_id_by_key.items()
        }

    def _find_asset(self, reference: AssetReference) -> Asset | None:
        """Match by ISIN or coin symbol, else by a ticker or name that only one asset has."""
        if reference.type == AssetType.CRYPTO:
            symbol = reference.ticker or reference.name or reference.isin
            return self._find_by_identity(symbol, f"crypto:{symbol}", is_crypto=True)
        if asset := self._find_by_identity(reference.isin, f"{reference.isin}", is_crypto=False):
            return asset
        for label in (reference.ticker, reference.name):
            matches = self._list_assets(label, is_crypto=False)
            # Two ISINs are two assets, whatever their names.
            if reference.isin or len(matches) > 1:
                matches = [asset for asset in matches if asset.isin is None]
            if len(matches) == 1:
                return matches[0]
        return None

    def _find_by_identity(self, label: str | None, identity: str, is_crypto: bool) -> Asset | None:
        """Prefer the asset that has `identity` to one that keeps `label` as an alias."""
        return max(
            self._list_assets(label, is_crypto),
            key=lambda asset: f"{asset.get_identity()}".casefold() == identity.casefold(),
            default=None,
        )

    def _list_assets(self, label: str | None, is_crypto: bool) -> list[Asset]:
        asset_ids = self._asset_ids_by_label[is_crypto, label.casefold()] if label else ()
        return [self.assets[asset_id] for asset_id in sorted(asset_ids)]

    def _build_asset(self, key: str, reference: AssetReference, currency: str) -> Asset:
        return Asset(
            id=derive_reference_id(self._batch_id, key),
            type=reference.type,
            name=reference.name or reference.ticker or reference.isin or key,
            currency=currency,
            isin=reference.isin,
            ticker=reference.ticker,
            country=reference.country,
            has_one_year_window=reference.has_one_year_window,
        )

    def _store_asset(self, asset: Asset) -> None:
        self.assets[asset.id] = asset
        is_crypto = asset.type == AssetType.CRYPTO
        for label in filter(None, (asset.isin, asset.ticker, asset.name, *asset.aliases)):
            self._asset_ids_by_label[is_crypto, label.casefold()].add(asset.id)


def _add_identifiers(asset: Asset, isin: str | None, labels: Iterable[str | None]) -> Asset:
    """Return `asset` with `isin`, if it has none, and with the unknown `labels` as aliases."""
    isin = asset.isin or isin
    known_labels = {isin, asset.ticker, asset.name, *asset.aliases}
    new_aliases = [label for label in dict.fromkeys(labels) if label and label not in known_labels]
    aliases = (*asset.aliases, *new_aliases[: max(_MAX_ALIAS_COUNT - len(asset.aliases), 0)])
    return replace(asset, isin=isin, aliases=aliases)
