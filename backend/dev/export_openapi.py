"""Prints the OpenAPI document of the production routes."""

import json
import secrets

from pydantic import SecretStr

from dev.environment import DevEnvironment
from dev.recording_mailer import RecordingMailer
from stayline.app import create_app
from stayline.config import Config


def main() -> None:
    config = Config(
        database_url=DevEnvironment().database_url,
        jwt_secret=SecretStr(secrets.token_hex()),
        public_url="http://localhost",
    )
    print(json.dumps(create_app(config, RecordingMailer()).openapi(), indent=2))


if __name__ == "__main__":
    main()
