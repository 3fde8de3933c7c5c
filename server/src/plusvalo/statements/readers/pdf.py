"""PDFium returns a page's characters in drawing order. This module arranges them into lines."""

from collections.abc import Iterable
from contextlib import closing
from dataclasses import dataclass
from itertools import islice

from pypdfium2 import PdfDocument, PdfiumError, PdfPage
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDFText_GetUnicode

from plusvalo.statements.errors import StatementError, StatementErrorCode
from plusvalo.statements.limits import MAX_PAGE_COUNT
from plusvalo.statements.readers.document import Document, PdfLine

# Words whose bottom edges are at most this many points apart are on one line.
_LINE_TOLERANCE = 3
# A gap wider than this fraction of the text's height separates two words.
_WORD_GAP_RATIO = 0.15
# PDFium's code for a hyphen at the end of a line.
_LINE_END_HYPHEN = "\x02"


@dataclass(slots=True)
class _Word:
    """The edges are in points on the page as it is displayed, with the y axis pointing up."""

    left: float
    bottom: float
    right: float
    text: str


def read_pdf(content: bytes, page_limit: int | None = None) -> Document:
    """Read the lines of the first `page_limit` pages, or of every page, from top to bottom."""
    try:
        with closing(PdfDocument(content)) as pdf:
            _check_pages(pdf)
            return Document(
                pdf_lines=_read_lines(islice(pdf, page_limit)),
                has_unread_pages=page_limit is not None and len(pdf) > page_limit,
            )
    except PdfiumError as error:
        if error.err_code == FPDF_ERR_PASSWORD:
            raise StatementError(
                StatementErrorCode.PASSWORD_PROTECTED, "The PDF is password-protected"
            ) from error
        raise StatementError(StatementErrorCode.CORRUPT_FILE, "The PDF is malformed") from error


def _check_pages(pdf: PdfDocument) -> None:
    if len(pdf) > MAX_PAGE_COUNT:
        raise StatementError(
            StatementErrorCode.TOO_MANY_PAGES,
            f"The PDF has {len(pdf)} pages; the limit is {MAX_PAGE_COUNT}",
            {"maxPages": str(MAX_PAGE_COUNT)},
        )
    if not any(page.get_textpage().get_text_bounded().strip() for page in pdf):
        raise StatementError(StatementErrorCode.SCANNED_PDF, "The PDF has no text layer")


def _read_lines(pages: Iterable[PdfPage]) -> list[PdfLine]:
    lines: list[PdfLine] = []
    for page_number, page in enumerate(pages, start=1):
        with closing(page):
            for words in _group_by_line(_read_words(page)):
                text = " ".join(word.text for word in words)
                lines.append(PdfLine(len(lines) + 1, page_number, words[0].left, text))
    return lines


def _read_words(page: PdfPage) -> list[_Word]:
    """Measure each gap, because PDFium omits the space between some cells: `2 1` becomes `21`."""
    text_page = page.get_textpage()
    quarter_turns = range(page.get_rotation() // 90)
    words: list[_Word] = []
    word: _Word | None = None
    for index in range(text_page.count_chars()):
        character = chr(FPDFText_GetUnicode(text_page, index)).replace(_LINE_END_HYPHEN, "-")
        if character.isspace() or not character.isprintable():
            word = None
            continue
        left, bottom, right, top = text_page.get_charbox(index, loose=True)
        for _ in quarter_turns:
            left, bottom, right, top = bottom, -right, top, -left
        if (
            word is not None
            and abs(bottom - word.bottom) <= _LINE_TOLERANCE
            and word.left <= left <= word.right + (top - bottom) * _WORD_GAP_RATIO
        ):
            word.text += character
            word.right = right
        else:
            word = _Word(left, bottom, right, character)
            words.append(word)
    return words


def _group_by_line(words: list[_Word]) -> list[list[_Word]]:
    lines: list[list[_Word]] = []
    for word in sorted(words, key=lambda word: -word.bottom):
        if not lines or lines[-1][-1].bottom - word.bottom > _LINE_TOLERANCE:
            lines.append([])
        lines[-1].append(word)
    return [sorted(line, key=lambda word: word.left) for line in lines]
