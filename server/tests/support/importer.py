"""A client of the import routes, and small statements to send to them."""

import time

from tests.support import broker_reports
from tests.support.api_user import parse_success

ISIN = "ES0000000001"
OTHER_ISIN = "ES0000000002"


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_template(*rows):
    """Return a Plusvalo template. Each row maps English headers to values."""
    headers = list(dict.fromkeys(header for row in rows for header in row))
    lines = (",".join(str(row.get(header, "")) for header in headers) for row in rows)
    return build_csv(",".join(headers), *lines)


def build_row(row_type, trade_date, quantity="", price="", columns=None):
    return {
        "Date": trade_date,
        "Type": row_type,
        "ISIN": ISIN,
        "Name": "Example SA",
        "Quantity": quantity,
        "Price": price,
        "Currency": "EUR",
        **(columns or {}),
    }


def build_degiro_transactions(*trades):
    """Each trade is (DD-MM-YYYY, signed quantity, euro price, fee)."""
    lines = (
        f"{day},10:00,EXAMPLE SA,{ISIN},MAD,XMAD,{quantity},{price},EUR,{-quantity * price},EUR,"
        f"{-quantity * price},,0,{-fee},{-quantity * price - fee},order-{day}"
        for day, quantity, price, fee in reversed(trades)
    )
    return broker_reports.build_degiro_transactions(*lines)


def build_trading212_history(*trades, currency="EUR"):
    """Each trade is (row id, "buy" or "sell", YYYY-MM-DD, quantity, price)."""
    lines = (
        f"Market {side},{day} 10:00:00,{ISIN},EXA,Example,{row_id},{quantity},{price},{currency},"
        f"1,{quantity * price},{currency}"
        for row_id, side, day, quantity, price in trades
    )
    return broker_reports.build_trading212_history(*lines)


def wait_until(get_result, timeout_seconds=120):
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No result within {timeout_seconds=}"
        time.sleep(0.01)
    return result


class Importer:
    """Imports into one portfolio of `user`."""

    def __init__(self, user, portfolio_id=None):
        self.user = user
        self.portfolio_id = portfolio_id or user.create_portfolio()

    def post_files(self, *contents, broker=None):
        files = [("file", (f"file-{index}.csv", content)) for index, content in enumerate(contents)]
        data = {"broker": broker} if broker else {}
        return self.user.post(f"/portfolios/{self.portfolio_id}/imports", files=files, data=data)

    def start_batch(self, *contents, broker=None):
        return Batch(self.user, parse_success(self.post_files(*contents, broker=broker))["id"])

    def upload_files(self, *contents, broker=None):
        batch = self.start_batch(*contents, broker=broker)
        batch.wait_until_read()
        return batch

    def import_files(self, *contents):
        batch = self.upload_files(*contents)
        parse_success(batch.post_commit())
        return batch

    def list_transactions(self):
        """Return the details of the portfolio's transactions, oldest first."""
        page = self.user.get_json(f"/portfolios/{self.portfolio_id}/transactions")
        return list(reversed(page["items"]))


class Batch:
    def __init__(self, user, batch_id):
        self.user = user
        self.id = batch_id
        self.path = f"/imports/{batch_id}"

    def get_summary(self):
        return self.user.get_json(self.path)

    def wait_until_read(self):
        wait_until(lambda: self.get_summary()["status"] != "parsing")

    def list_rows(self, **params):
        return self.user.get_json(f"{self.path}/rows", **params)["items"]

    def list_values(self, *fields):
        """Return `fields` of each row: a value for one field, else a tuple."""
        rows = self.list_rows()
        if len(fields) == 1:
            return [row[fields[0]] for row in rows]
        return [tuple(row[field] for field in fields) for row in rows]

    def list_assets(self):
        return self.user.get_json(f"{self.path}/assets")["items"]

    def choose_asset(self, reference_id, **body):
        response = self.user.put(f"{self.path}/assets/{reference_id}", json=body)
        assert response.is_success, response.text

    def correct_row(self, row_index, **body):
        return parse_success(self.user.patch(f"{self.path}/rows/{row_index}", json=body))

    def post_commit(self, row_indexes=None, **body):
        if row_indexes is None:
            row_indexes = [row["index"] for row in self.list_rows() if row["isSelected"]]
        return self.user.post(f"{self.path}/commit", json={"rowIndexes": row_indexes, **body})

    def post_undo(self):
        return self.user.post(f"{self.path}/undo")
