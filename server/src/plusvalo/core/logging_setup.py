import logging
import traceback
from types import TracebackType

_ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


class RedactingFormatter(logging.Formatter):
    """Writes an exception's type and stack but not its message, which can quote user data."""

    def formatException(self, ei: _ExceptionInfo) -> str:  # noqa: N802 (overrides Formatter)
        error = ei[1]
        return _format_stack(traceback.TracebackException.from_exception(error)) if error else ""


def _format_stack(error: traceback.TracebackException) -> str:
    inner_errors = [error.__cause__ or error.__context__, *(error.exceptions or [])]
    inner_stacks = [_format_stack(inner_error) for inner_error in inner_errors if inner_error]
    own_stack = f"Traceback:\n{''.join(error.stack.format())}{error.exc_type.__qualname__}"
    return "\n".join([*inner_stacks, own_stack])


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter("%(asctime)s %(levelname)s %(name)s: %(message)s"))
    logging.basicConfig(handlers=[handler])
    # Libraries stay at WARNING: at INFO, httpx2 logs URLs, which can hold keys and tokens.
    logging.getLogger("plusvalo").setLevel(logging.INFO)
    # uvicorn's own handler would bypass the formatter.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # The access log would record query strings, which hold what users search for.
    logging.getLogger("uvicorn.access").disabled = True
