from selectolax.lexbor import LexborHTMLParser, LexborNode

from plusvalo.statements.readers.document import Sheet, build_sheet

_COLUMN_SPANS = {str(span): span for span in range(1, 21)}


def read_html_tables(text: str) -> Sheet:
    """Return the rows of every table in `text`, each cell in the column where Excel shows it."""
    return build_sheet(_read_cells(row) for row in LexborHTMLParser(text).css("tr"))


def _read_cells(row: LexborNode) -> list[str]:
    cells: list[str] = []
    for node in row.iter():
        if node.tag in ("td", "th"):
            column_span = _COLUMN_SPANS.get(node.attributes.get("colspan") or "", 1)
            cells.append(" ".join(node.text(separator=" ").split()))
            cells += [""] * (column_span - 1)
    return cells
