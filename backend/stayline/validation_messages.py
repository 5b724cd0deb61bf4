"""Turns pydantic's validation errors into field messages for the user."""

from collections.abc import Sequence

from pydantic_core import ErrorDetails

UNREADABLE_BODY_MESSAGE = "Stayline couldn't read what was sent. Update the app and try again."
UNSTORABLE_CHARACTER_MESSAGE = "This contains a character that can't be saved."
DEFAULT_MESSAGE = "This isn't valid. Check it and try again."
MESSAGE_TEMPLATES = {
    "missing": "This is required.",
    "extra_forbidden": "Stayline doesn't recognize this. Update the app and try again.",
    "enum": "Choose one of the options.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "string_too_short": "This is too short.",
    "string_too_long": "Use {max_length} characters or fewer.",
    "string_unicode": UNSTORABLE_CHARACTER_MESSAGE,
    "too_long": "Send {max_length} or fewer at a time.",
    "json_invalid": UNREADABLE_BODY_MESSAGE,
}


def get_field_name(error: ErrorDetails) -> str:
    """Return "trips.0.state" for the location ("body", "trips", 0, "state")."""
    source, *path = error["loc"]
    # The path of a JSON syntax error is a character offset.
    if not path or error["type"] == "json_invalid":
        return str(source)
    # An unknown field's name is user input and can hold a lone surrogate.
    return ".".join(str(segment) for segment in path).encode(errors="replace").decode()


def get_field_message(error: ErrorDetails) -> str:
    error_type = error["type"]
    if error_type == "value_error":
        return error["msg"].removeprefix("Value error, ")
    if error_type.startswith("int_"):
        return "Enter a whole number."
    return MESSAGE_TEMPLATES.get(error_type, DEFAULT_MESSAGE).format_map(error.get("ctx", {}))


def build_field_messages(errors: Sequence[ErrorDetails]) -> dict[str, str]:
    return {get_field_name(error): get_field_message(error) for error in errors}
