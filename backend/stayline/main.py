"""The production entry point: `uvicorn stayline.main:app`."""

import gc
from typing import TypeVar
from urllib.parse import urlsplit

from pydantic import ValidationError, field_validator
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict

from stayline.app import create_app
from stayline.config import Config
from stayline.log_redaction import configure_logging
from stayline.mail.smtp_mailer import SmtpConfig, SmtpMailer

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


class ProductionConfig(Config):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    @field_validator("public_url")
    @classmethod
    def check_https_url(cls, public_url: str) -> str:
        url_parts = urlsplit(public_url)
        if url_parts.scheme != "https" or not url_parts.hostname:
            raise ValueError(f"PUBLIC_URL must be an https:// URL, got {public_url!r}")
        return public_url


def format_setting_error(detail: ErrorDetails, env_prefix: str) -> str:
    variable_name = (env_prefix + "".join(map(str, detail["loc"]))).upper()
    message = detail["msg"].removeprefix("Value error, ")
    if detail["type"] == "missing":
        return f"{variable_name} is not set"
    return message if message.startswith(variable_name) else f"{variable_name}: {message}"


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Return the settings in the environment, or exit with one line per invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        env_prefix = settings_type.model_config["env_prefix"]
        lines = [format_setting_error(detail, env_prefix) for detail in error.errors()]
        raise SystemExit("\n  ".join(["Stayline cannot start:", *lines])) from None


configure_logging()
app = create_app(load_settings(ProductionConfig), SmtpMailer(load_settings(SmtpConfig)))
# A full garbage collection would otherwise pause all requests to scan the imported modules.
gc.freeze()
