"""The sections and box numbers of the Modelo 100, by tax year."""

from collections.abc import Mapping
from enum import StrEnum
from typing import NamedTuple


class FormSection(StrEnum):
    """The sections for sales, in the order of the form."""

    FUNDS = "funds"
    ETFS = "etfs"
    LISTED_SHARES = "listed_shares"
    RIGHTS = "rights"
    CRYPTO = "crypto"
    OTHER_ASSETS = "other_assets"


class FormField(StrEnum):
    INTEREST = "interest"
    DIVIDENDS = "dividends"
    STAKING_REWARDS = "staking_rewards"
    CUSTODY_FEES = "custody_fees"
    EARLIER_RELEASED_LOSSES = "earlier_released_losses"
    SAVINGS_BASE = "savings_base"
    FOREIGN_TAX_CREDIT = "foreign_tax_credit"
    INCOME_WITHHOLDING = "income_withholding"
    GAINS_WITHHOLDING = "gains_withholding"


class SectionBoxes(NamedTuple):
    proceeds: str
    cost: str
    issuer: str | None = None


class Form(NamedTuple):
    section_boxes: Mapping[FormSection, SectionBoxes]
    field_boxes: Mapping[FormField, str]


FORM_BY_YEAR = {
    2025: Form(
        section_boxes={
            FormSection.FUNDS: SectionBoxes("0312", "0315"),
            FormSection.ETFS: SectionBoxes("2227", "2229"),
            FormSection.LISTED_SHARES: SectionBoxes("0328", "0331", issuer="0327"),
            FormSection.RIGHTS: SectionBoxes("0343", "0346"),
            FormSection.CRYPTO: SectionBoxes("1804", "1806"),
            FormSection.OTHER_ASSETS: SectionBoxes("1633", "1637"),
        },
        # The form names no box for staking rewards.
        field_boxes={
            FormField.INTEREST: "0027",
            FormField.DIVIDENDS: "0029",
            FormField.CUSTODY_FEES: "0037",
            FormField.EARLIER_RELEASED_LOSSES: "0395",
            FormField.SAVINGS_BASE: "0460",
            FormField.FOREIGN_TAX_CREDIT: "0588",
            FormField.INCOME_WITHHOLDING: "0597",
            FormField.GAINS_WITHHOLDING: "0603",
        },
    )
}
