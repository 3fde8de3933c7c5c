import io
import logging
from collections.abc import Iterable, Iterator
from contextlib import closing
from typing import Any

import pdfplumber
import pypdfium2
from pdfminer.layout import LTChar, LTContainer, LTItem
from pdfplumber.page import Page
from pdfplumber.utils.text import chars_to_textmap
from pypdfium2.raw import FPDF_ERR_PASSWORD

from plusvalo.statements.errors import StatementError, StatementErrorCode
from plusvalo.statements.limits import MAX_PAGE_COUNT
from plusvalo.statements.readers.document import Document, PdfLine

# A gap wider than this fraction of the font size separates two words.
_WORD_GAP_RATIO = 0.15

# pdfminer's warnings quote the content of a malformed file, which may include amounts.
logging.getLogger("pdfminer").setLevel(logging.CRITICAL)


def read_pdf(content: bytes, page_limit: int | None = None) -> Document:
    """Read the lines of the first `page_limit` pages, or of every page, from top to bottom."""
    _check_pages(content)
    lines: list[PdfLine] = []
    try:
        with pdfplumber.open(io.BytesIO(content)) as pdf:
            has_unread_pages = page_limit is not None and len(pdf.pages) > page_limit
            for page in pdf.pages[:page_limit]:
                for line in _extract_lines(page):
                    text = " ".join(line["text"].split())
                    lines.append(PdfLine(len(lines) + 1, page.page_number, line["x0"], text))
                page.close()
    except MemoryError:
        raise
    except Exception as error:  # pdfminer raises arbitrary built-in exceptions on malformed input.
        raise StatementError(StatementErrorCode.CORRUPT_FILE, "The PDF is malformed") from error
    return Document(pdf_lines=lines, has_unread_pages=has_unread_pages)


def _extract_lines(page: Page) -> list[dict[str, Any]]:
    """Equal to `page.extract_text_lines`, which spends most of its time on unused attributes."""
    characters = list(_iterate_characters(page, page.layout))
    text_map = chars_to_textmap(
        characters, layout_bbox=page.bbox, x_tolerance_ratio=_WORD_GAP_RATIO
    )
    return text_map.extract_text_lines(return_chars=False)


def _iterate_characters(page: Page, items: Iterable[LTItem]) -> Iterator[dict[str, object]]:
    """Yield pdfminer's characters in pdfplumber's coordinates, whose y axis points down."""
    left, _, _, bottom = page.mediabox
    for item in items:
        if isinstance(item, LTChar):
            yield {
                "text": item.get_text(),
                "upright": item.upright,
                "size": item.size,
                "x0": left + item.x0,
                "x1": left + item.x1,
                "top": bottom - item.y1,
                "doctop": bottom - item.y1,
                "bottom": bottom - item.y0,
            }
        elif isinstance(item, LTContainer):
            yield from _iterate_characters(page, item)


def _check_pages(content: bytes) -> None:
    """Reject an unusable PDF with PDFium, which is much faster than pdfplumber."""
    try:
        with closing(pypdfium2.PdfDocument(content)) as pdf:
            if len(pdf) > MAX_PAGE_COUNT:
                raise StatementError(
                    StatementErrorCode.TOO_MANY_PAGES,
                    f"The PDF has {len(pdf)} pages; the limit is {MAX_PAGE_COUNT}",
                    {"maxPages": str(MAX_PAGE_COUNT)},
                )
            if not any(page.get_textpage().get_text_bounded().strip() for page in pdf):
                raise StatementError(StatementErrorCode.SCANNED_PDF, "The PDF has no text layer")
    except pypdfium2.PdfiumError as error:
        if error.err_code == FPDF_ERR_PASSWORD:
            raise StatementError(
                StatementErrorCode.PASSWORD_PROTECTED, "The PDF is password-protected"
            ) from error
        raise StatementError(StatementErrorCode.CORRUPT_FILE, "The PDF is malformed") from error
