"""Keeps users' data, codes and tokens out of the log."""

import logging
import re
import traceback

from stayline.mail.mailer import DeliveryError

SECRET_PATH_PATTERN = re.compile(r"(/open/invite|/unsubscribe)/.+")
# Any other message can quote data: PostgreSQL's a row, pydantic's a field, ReportLab's a note.
SAFE_MESSAGE_ERROR_TYPES = (OSError, DeliveryError)


def describe_error(error: BaseException) -> str:
    """Return the type of error, with its message only if that cannot hold users' data."""
    type_name = f"{type(error).__module__}.{type(error).__name__}".removeprefix("builtins.")
    return f"{type_name}: {error}" if isinstance(error, SAFE_MESSAGE_ERROR_TYPES) else type_name


def format_redacted_traceback(error: BaseException) -> str:
    chain = [error]
    while (cause := chain[-1].__cause__) and cause not in chain:
        chain.append(cause)
    return "Caused by ".join(
        f"{describe_error(cause)}\n{''.join(traceback.format_tb(cause.__traceback__))}"
        for cause in chain
    ).rstrip()


def redact_exception(record: logging.LogRecord) -> bool:
    """A logging filter that removes exception messages from a traceback."""
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = format_redacted_traceback(error)
        record.exc_info = None
    return True


def redact_secret_paths(record: logging.LogRecord) -> bool:
    """A logging filter that removes invite codes and unsubscribe tokens from request paths."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            SECRET_PATH_PATTERN.sub(r"\1/[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(redact_exception)
    logging.basicConfig(
        format="%(asctime)s %(levelname)s %(name)s: %(message)s", handlers=[handler]
    )
    # uvicorn's loggers have handlers of their own.
    logging.getLogger("uvicorn.error").addFilter(redact_exception)
    logging.getLogger("uvicorn.access").addFilter(redact_secret_paths)
