from typing import Annotated

from fastapi import Depends, Request
from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

DATABASE_URL_PREFIXES = ("postgresql://", "postgres://")
MIN_JWT_SECRET_BYTES = 32
MIN_BCRYPT_ROUNDS = 4
MAX_BCRYPT_ROUNDS = 31


class Config(BaseSettings):
    """Server settings, read from environment variables of the same names in upper case."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    jwt_secret: SecretStr
    public_url: str
    # The reminder job holds one connection for its cursor while it writes on another.
    database_pool_size: int = Field(default=10, ge=2)
    bcrypt_rounds: int = Field(default=12, ge=MIN_BCRYPT_ROUNDS, le=MAX_BCRYPT_ROUNDS)

    @field_validator("database_url")
    @classmethod
    def check_database_scheme(cls, database_url: str) -> str:
        if not database_url.startswith(DATABASE_URL_PREFIXES):
            raise ValueError("DATABASE_URL must start with postgresql:// or postgres://")
        return database_url

    @field_validator("jwt_secret")
    @classmethod
    def check_secret_length(cls, jwt_secret: SecretStr) -> SecretStr:
        secret_length = len(jwt_secret.get_secret_value().encode())
        if secret_length < MIN_JWT_SECRET_BYTES:
            raise ValueError(
                f"JWT_SECRET must be at least {MIN_JWT_SECRET_BYTES} bytes, got {secret_length}"
            )
        return jwt_secret

    @field_validator("public_url")
    @classmethod
    def strip_trailing_slash(cls, public_url: str) -> str:
        return public_url.rstrip("/")


async def get_config(request: Request) -> Config:
    config: Config = request.app.state.config
    return config


AppConfig = Annotated[Config, Depends(get_config)]
