"""The requests that the app's screens make. A new screen adds its reads here."""

import time
from itertools import combinations
from pathlib import Path

from dev.demo.history import ASSETS, PORTFOLIO_NAMES, get_sample_id
from dev.demo.recorder import Recorder
from plusvalo.features.imports.schemas import ImportRowFilter

_PORTFOLIO_IDS = [str(get_sample_id(slug)) for slug in PORTFOLIO_NAMES]
_ASSET_IDS = [str(get_sample_id(slug)) for slug in ASSETS]
_SCOPES = [None, *_PORTFOLIO_IDS]
_CHART_RANGES = ["1M", "6M", "YTD", "1Y", "ALL"]

_PATHS_WITHOUT_PARAMETERS = [
    "/account",
    "/alert-rules",
    "/alerts",
    "/alerts/status",
    "/assets",
    "/billing/subscription",
    "/fire-inputs",
    "/follows",
    "/passkeys",
    "/portfolios",
    "/transactions",
    "/upload-settings",
]


def record_screens(recorder: Recorder) -> None:
    for path in _PATHS_WITHOUT_PARAMETERS:
        recorder.record_get(path)
    years = [str(year) for year in recorder.client.get("/tax-years").json()["years"]]
    _record_tracker(recorder, years)
    _record_tax(recorder, years)
    _record_planning(recorder)
    _record_import_review(recorder)


def _record_tracker(recorder: Recorder, years: list[str]) -> None:
    for suffix in ("", "/holdings", "/periods"):
        recorder.record_get("/portfolios/{id}" + suffix, id=_PORTFOLIO_IDS)
    recorder.record_get("/portfolios/{id}/performance", id=_PORTFOLIO_IDS, range=_CHART_RANGES)
    recorder.record_get("/assets/{id}", id=_ASSET_IDS)
    recorder.record_get("/assets/{id}/overview", id=_ASSET_IDS)
    recorder.record_get("/prices", assetId=_ASSET_IDS, range=_CHART_RANGES)
    recorder.record_get("/dividends", portfolioId=_SCOPES)
    recorder.record_get("/dividends/payments", portfolioId=_SCOPES, year=years)


def _record_tax(recorder: Recorder, years: list[str]) -> None:
    recorder.record_get("/tax-years", portfolioId=_SCOPES)
    recorder.record_get("/filed-losses", portfolioId=_SCOPES)
    recorder.record_get("/assets/{id}/lots", id=_ASSET_IDS, portfolioId=_SCOPES)
    recorder.record_get("/wash-windows")
    for year in years:
        report_path = f"/tax-reports/{year}"
        for suffix in ("", "/sales", "/payments", "/deferred-losses", "/filing-guide"):
            recorder.record_get(report_path + suffix, portfolioId=_SCOPES)
        guide = recorder.client.get(f"{report_path}/filing-guide").json()
        sections = [None, *(section["section"] for section in guide["sections"])]
        recorder.record_get(f"{report_path}/form-rows", portfolioId=_SCOPES, section=sections)


def _record_planning(recorder: Recorder) -> None:
    """Record the sale of each whole position, and every selection in the planner."""
    for portfolio_id in _PORTFOLIO_IDS:
        for holding in recorder.client.get(f"/portfolios/{portfolio_id}/holdings").json()["items"]:
            recorder.record_post(
                "/sale-simulations",
                {
                    "portfolioId": portfolio_id,
                    "assetId": holding["asset"]["id"],
                    "quantity": holding["quantity"],
                },
            )
    recorder.record_get("/year-end-plan", portfolioId=_SCOPES)
    asset_ids = [
        sale["assetId"] for sale in recorder.client.get("/year-end-plan").json()["lossSales"]
    ]
    for size in range(len(asset_ids) + 1):
        for selection in combinations(asset_ids, size):
            body = {"assetIds": list(selection)}
            for scope in [{}, *({"portfolioId": value} for value in _PORTFOLIO_IDS)]:
                recorder.record_post("/year-end-plan/simulations", {**scope, **body})


def _record_import_review(recorder: Recorder) -> None:
    """Record a statement left in review. It has a duplicate, a new asset and a repurchase."""
    client = recorder.client
    files = {"file": ("Transactions.csv", Path(__file__).with_name("degiro.csv").read_bytes())}
    batch = client.post(f"/portfolios/{get_sample_id('shares')}/imports", files=files).json()
    batch_path = f"/imports/{batch['id']}"
    while client.get(batch_path).json()["status"] == "parsing":
        time.sleep(0.1)

    recorder.set_short_id(batch["id"], "statement")
    for path in ("/imports", batch_path, f"{batch_path}/selection", f"{batch_path}/assets"):
        recorder.record_get(path)
    recorder.record_get(f"{batch_path}/rows", status=[None, *ImportRowFilter])
    rows = client.get(f"{batch_path}/rows").json()["items"]
    recorder.record_get(batch_path + "/rows/{index}", index=[str(row["index"]) for row in rows])
