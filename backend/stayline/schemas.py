import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, EmailStr
from pydantic.alias_generators import to_camel

UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


class ResponseSchema(BaseModel):
    """A response body: camelCase in JSON, with every field always present."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestSchema(BaseModel):
    """A request body: camelCase in JSON. An unknown field is a validation error."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, extra="forbid")


def check_storable_text(text: str) -> str:
    """Reject NUL characters and lone surrogates, which a PostgreSQL text column cannot hold."""
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError("This contains a character that can't be saved.")
    return text


StorableText = AfterValidator(check_storable_text)
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
