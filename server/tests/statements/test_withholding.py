from decimal import Decimal

import pytest

from plusvalo.statements.assets import build_asset_reference
from plusvalo.statements.rows import StatementRow
from plusvalo.statements.rules.withholding import set_withholding
from tests.support.statement_files import format_fields


@pytest.mark.parametrize(
    ("row_type", "country", "gross_amount", "total", "expected"),
    [
        ("dividend", "ES", "100", "19", "None 19"),
        ("interest", "US", "100", "15", "None 15"),
        ("dividend", "US", "100", "15", "15 None"),
        ("dividend", "US", "100", "30", "30 None"),
        ("dividend", "US", "100", "31.15", "15 16.15"),
        ("dividend", "DE", "200", "80.73", "52.75 27.98"),
        ("dividend", "GB", "100", "19", "None 19"),
        ("dividend", "PL", "100", "19", "19 None"),
        ("dividend", "US", "100", "17", "17 None"),
        # 35% and 20% + 19% of the rest round to the same cents.
        ("dividend", "CH", "1", "0.35", "0.35 None"),
    ],
)
def test_single_figure_is_split_into_foreign_and_spanish_tax(
    row_type, country, gross_amount, total, expected
):
    asset = build_asset_reference(f"{country}0000000011")
    row = StatementRow(line_number=1, type=row_type, asset=asset, amount=Decimal(gross_amount))
    set_withholding(row, Decimal(total))
    assert format_fields(row, "foreign_withholding spanish_withholding") == expected
