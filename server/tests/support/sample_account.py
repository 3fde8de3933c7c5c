"""An account on which every route finds data, and the parameter values that address it."""

from pydantic.alias_generators import to_snake
from stdnum import isin

from plusvalo.features.alerts.jobs import evaluate_alerts
from tests.support.importer import Importer, build_row, build_template

YEAR = 2026


def build_history(asset_isin):
    """Return an asset's rows: a sale at a gain, a sale at a loss, a repurchase and a dividend."""
    columns = {"ISIN": asset_isin, "Name": f"Company {asset_isin}"}
    return [
        build_row("buy", "2025-01-10", "100", "10", columns),
        build_row("sell", f"{YEAR}-03-02", "10", "15", columns),
        build_row("dividend", f"{YEAR}-06-01", columns=columns | {"Amount": "20"}),
        build_row("sell", f"{YEAR}-11-20", "10", "8", columns),
        build_row("buy", f"{YEAR}-12-01", "5", "8", columns),
    ]


class SampleAccount:
    """`user` needs the Pro plan."""

    def __init__(self, user):
        self.user = user
        self.importer = Importer(user)
        self.batch = None
        self.asset_count = 0

    def upload_new_assets(self, count):
        indexes = range(self.asset_count, self.asset_count + count)
        self.asset_count += count
        isins = [isin.from_natid("ES", f"1{index:08d}") for index in indexes]
        if provider := self.user.context.providers.market_data_provider:
            for asset_isin in isins:
                closes = {f"{YEAR}-12-14": "6", f"{YEAR}-12-15": "7"}
                provider.add_listing(closes, quote_source_id=f"test:{asset_isin}", isin=asset_isin)
        rows = [row for asset_isin in isins for row in build_history(asset_isin)]
        return self.importer.upload_files(build_template(*rows))

    def add_assets(self, count):
        """Import `count` assets, and add a follow, an alert and an empty portfolio for each."""
        earlier_ids = self.list_asset_ids()
        self.batch = self.upload_new_assets(count)
        self.batch.post_commit().raise_for_status()
        for asset_id in set(self.list_asset_ids()).difference(earlier_ids):
            self.user.create_portfolio()
            self.user.put(f"/follows/{asset_id}").raise_for_status()
            rule = {"kind": "price_above", "assetId": asset_id, "threshold": "1"}
            self.user.post_json("/alert-rules", rule)
        evaluate_alerts(self.user.context)

    def list_asset_ids(self):
        return [asset["id"] for asset in self.user.get_json("/assets")["items"]]

    def get_parameter_values(self):
        """Return an existing value for each path parameter and required query parameter."""
        return {
            "portfolio_id": self.importer.portfolio_id,
            "asset_id": self.list_asset_ids()[0],
            "target_asset_id": self.list_asset_ids()[-1],
            "target_portfolio_id": self.user.get_json("/portfolios")["items"][-1]["id"],
            "transaction_id": self.importer.list_transactions()[-1]["id"],
            "import_id": self.batch.id,
            "reference_id": self.batch.list_assets()[0]["id"],
            "rule_id": self.user.get_json("/alert-rules")["items"][0]["id"],
            "row_index": 0,
            "year": YEAR,
            "date": f"{YEAR}-12-15",
            "price_date": f"{YEAR}-12-15",
            "trade_date": f"{YEAR}-12-15",
            "currency": "EUR",
            "query": "Company",
        }


def list_get_requests(api, values):
    """Return the path template and the required query parameters of every GET route."""
    return [
        (path, _build_required_query(operations["get"], values))
        for path, operations in api.openapi()["paths"].items()
        if "get" in operations
    ]


def _build_required_query(operation, values):
    return {
        parameter["name"]: values[to_snake(parameter["name"])]
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query" and parameter["required"]
    }
