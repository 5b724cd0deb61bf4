"""A refresh token is a random value, signed together with the user's id.

Only its stored hash grants access. The signature identifies the user after account deletion
has removed that hash.
"""

import secrets
from uuid import UUID

import jwt

from stayline.auth.access_tokens import load_signing_key
from stayline.auth.errors import InvalidTokenError
from stayline.config import Config

REFRESH_AUDIENCE = "refresh"


def generate_refresh_token(config: Config, user_id: UUID) -> str:
    payload = {"sub": str(user_id), "aud": REFRESH_AUDIENCE, "jti": secrets.token_urlsafe(32)}
    return jwt.encode(payload, load_signing_key(config))


def decode_user_id(config: Config, refresh_token: str) -> UUID:
    """Return the user id in a validly signed refresh_token, or raise InvalidTokenError."""
    try:
        payload = jwt.decode(refresh_token, load_signing_key(config), audience=REFRESH_AUDIENCE)
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error
    return UUID(payload["sub"])
