import re
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    ConfigDict,
    EmailStr,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    model_validator,
)
from pydantic.alias_generators import to_camel

from stayline.validation_messages import UNREADABLE_BODY_MESSAGE, UNSTORABLE_CHARACTER_MESSAGE

UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")
MAX_FIELD_COUNT = 32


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

    @model_validator(mode="before")
    @classmethod
    def check_field_count(cls, data: object) -> object:
        # Building an error for each unknown field of a 2 MB body blocks the event loop for seconds.
        if isinstance(data, dict) and len(data) > MAX_FIELD_COUNT:
            raise ValueError(UNREADABLE_BODY_MESSAGE)
        return data


def check_storable_text(text: str) -> str:
    """Reject NUL characters and lone surrogates, which a PostgreSQL text column cannot hold."""
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise ValueError(UNSTORABLE_CHARACTER_MESSAGE)
    return text


def normalize_email(value: object, validate_email: ValidatorFunctionWrapHandler) -> str:
    try:
        email: str = validate_email(value)
    except ValidationError as error:
        raise ValueError("Enter an email address like name@example.com.") from error
    return email.lower()


StorableText = AfterValidator(check_storable_text)
EmailAddress = Annotated[EmailStr, WrapValidator(normalize_email)]
