from dataclasses import dataclass
from uuid import UUID

import jwt
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.models import User
from stayline.auth.access_tokens import load_signing_key
from stayline.config import Config
from stayline.digests import compute_digest
from stayline.pages.urls import UNSUBSCRIBE_PAGE_PATH
from stayline.settings.models import Settings

# Access tokens have no audience, so neither kind of token is accepted as the other.
UNSUBSCRIBE_AUDIENCE = "unsubscribe"


@dataclass(frozen=True)
class UnsubscribeClaims:
    user_id: UUID
    email_hash: bytes


def build_unsubscribe_url(config: Config, user: User) -> str:
    """Return a URL that works for as long as the user keeps the address, from an old mail too."""
    payload = {
        "sub": str(user.id),
        "aud": UNSUBSCRIBE_AUDIENCE,
        "email_hash": compute_digest(user.email).hex(),
    }
    token = jwt.encode(payload, load_signing_key(config))
    return config.public_url + UNSUBSCRIBE_PAGE_PATH.format(token=token)


def decode_unsubscribe_token(config: Config, token: str) -> UnsubscribeClaims | None:
    """Return the claims of the token, or None if the token is invalid."""
    try:
        payload = jwt.decode(
            token,
            load_signing_key(config),
            audience=UNSUBSCRIBE_AUDIENCE,
            options={"require": ["sub", "email_hash"]},
        )
    except jwt.InvalidTokenError:
        return None
    return UnsubscribeClaims(UUID(payload["sub"]), bytes.fromhex(payload["email_hash"]))


async def disable_reminders(session: AsyncSession, claims: UnsubscribeClaims) -> None:
    user = await session.get(User, claims.user_id)
    # A former address gets no more reminders, and may belong to someone else.
    if user is None or compute_digest(user.email) != claims.email_hash:
        return
    await session.execute(
        update(Settings).where(Settings.owner_id == user.id).values(reminders_on=False)
    )
    await session.commit()
