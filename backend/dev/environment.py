from pathlib import Path

from pydantic_settings import BaseSettings, SettingsConfigDict

BACKEND_DIRECTORY = Path(__file__).parents[1]
REPOSITORY_DIRECTORY = BACKEND_DIRECTORY.parent


class DevEnvironment(BaseSettings):
    """Development defaults, overridden by the repository's .env file and by the environment."""

    model_config = SettingsConfigDict(env_file=REPOSITORY_DIRECTORY / ".env", extra="ignore")

    database_url: str = "postgresql://localhost:5432/stayline"
    api_port: int = 8000
