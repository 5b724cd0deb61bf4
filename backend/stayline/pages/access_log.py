import re
from logging import LogRecord

SECRET_PATH_PATTERN = re.compile(r"(/open/invite|/unsubscribe)/.+")


def redact_secret_paths(record: LogRecord) -> bool:
    """A logging filter that removes invite codes and unsubscribe tokens from request paths."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            SECRET_PATH_PATTERN.sub(r"\1/[redacted]", value) if isinstance(value, str) else value
            for value in record.args
        )
    return True
