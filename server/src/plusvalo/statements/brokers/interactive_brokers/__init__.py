"""Interactive Brokers' three unrelated CSV reports."""

from plusvalo.statements.brokers.interactive_brokers import activity, flex, history
from plusvalo.statements.formats import SheetFormat, TableFormat

FORMATS = (
    TableFormat(
        kind="history",
        layout=history.LAYOUT,
        parse_table=history.parse_history,
        is_newest_first=True,
        is_secondary=True,
    ),
    SheetFormat(
        kind="activity",
        matches_sheet=activity.is_activity_statement,
        parse_sheet=activity.parse_activity,
    ),
    SheetFormat(kind="flex", matches_sheet=flex.is_flex_query, parse_sheet=flex.parse_flex_query),
)
