import re
import unicodedata
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

from fastapi import Response

UNSAFE_FILE_NAME_PATTERN = re.compile(r"(?:[^\w.-]|_)+")


def build_content_disposition(file_name: str) -> str:
    """Return the header of RFC 6266. file_name can hold any user input."""
    unicode_name = UNSAFE_FILE_NAME_PATTERN.sub("_", unicodedata.normalize("NFC", file_name))
    ascii_name = unicodedata.normalize("NFD", unicode_name).encode("ascii", "ignore").decode()
    header = f'attachment; filename="{ascii_name}"'
    if ascii_name == unicode_name:
        return header
    return f"{header}; filename*=UTF-8''{quote(unicode_name)}"


def build_attachment(content: bytes, *, media_type: str, file_name: str) -> Response:
    headers = {"Content-Disposition": build_content_disposition(file_name)}
    return Response(content, media_type=media_type, headers=headers)


def describe_attachment(media_type: str) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` entry that lists a file of media_type in the OpenAPI file."""
    return {HTTPStatus.OK.value: {"content": {media_type: {"schema": {"type": "string"}}}}}
