"""The 8-character codes in invites, address confirmations and password resets."""

import secrets
from typing import Annotated

from pydantic import AfterValidator, Field

from stayline.schemas import StorableText

CODE_LENGTH = 8
# Omits the look-alikes 0 and O, and 1, I and L.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_code() -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))


def normalize_code(typed_code: str) -> str:
    return "".join(typed_code.replace("-", " ").split()).upper()


TypedCode = Annotated[str, Field(max_length=32), StorableText, AfterValidator(normalize_code)]
