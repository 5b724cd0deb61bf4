from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt

from stayline.auth.errors import InvalidTokenError
from stayline.clock import get_utc_now
from stayline.config import Config

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SIGNING_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessTokenClaims:
    user_id: UUID
    refresh_session_id: UUID
    is_expired: bool


@cache
def parse_signing_key(secret: str) -> jwt.Key:
    return jwt.Key.load(secret, SIGNING_ALGORITHM)


def load_signing_key(config: Config) -> jwt.Key:
    return parse_signing_key(config.jwt_secret.get_secret_value())


def encode_access_token(config: Config, *, user_id: UUID, refresh_session_id: UUID) -> str:
    payload = {
        "sub": str(user_id),
        "sid": str(refresh_session_id),
        "exp": get_utc_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, load_signing_key(config))


def decode_access_token(config: Config, access_token: str) -> AccessTokenClaims:
    """Return the claims of a validly signed token, or raise InvalidTokenError.

    Expiry is reported in the claims, because a deleted account takes precedence over it.
    """
    try:
        payload = jwt.decode(
            access_token,
            load_signing_key(config),
            options={"require": ["exp", "sub", "sid"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return AccessTokenClaims(
        user_id=UUID(payload["sub"]),
        refresh_session_id=UUID(payload["sid"]),
        is_expired=payload["exp"] <= get_utc_now().timestamp(),
    )
