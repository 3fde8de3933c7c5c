import io
from decimal import Decimal

from python_calamine import CalamineError, CalamineWorkbook, PasswordError

from plusvalo.domain.values import format_decimal
from plusvalo.statements.errors import StatementError, StatementErrorCode
from plusvalo.statements.readers.document import NumericCell, Sheet, build_sheet

# Excel stores a password-protected workbook as a stream of this name in an OLE container.
_ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")


def read_workbook(content: bytes) -> list[Sheet]:
    try:
        with CalamineWorkbook.from_filelike(io.BytesIO(content)) as workbook:
            return [_read_sheet(workbook, name) for name in workbook.sheet_names]
    except (CalamineError, OSError, ValueError, OverflowError) as error:
        if isinstance(error, PasswordError) or _ENCRYPTED_STREAM_NAME in content:
            raise StatementError(
                StatementErrorCode.PASSWORD_PROTECTED, "The workbook is password-protected"
            ) from error
        raise StatementError(
            StatementErrorCode.CORRUPT_FILE, "The file is not a readable workbook"
        ) from error


def _read_sheet(workbook: CalamineWorkbook, name: str) -> Sheet:
    worksheet = workbook.get_sheet_by_name(name, load_merged_cells=False)
    # Without `preserve_errors`, a fee of #REF! would read as an empty cell.
    rows = worksheet.to_python(skip_empty_area=False, preserve_errors=True)
    return build_sheet([_format_cell(value) for value in values] for values in rows)


def _format_cell(value: object) -> str:
    if isinstance(value, int | float) and not isinstance(value, bool):
        # Excel keeps 15 significant digits; further digits are binary rounding noise.
        return NumericCell(format_decimal(Decimal(f"{value:.15g}")))
    return str(value).strip()
