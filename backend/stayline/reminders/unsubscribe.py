from uuid import UUID

import jwt
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.auth.access_tokens import load_signing_key
from stayline.config import Config
from stayline.pages.urls import UNSUBSCRIBE_PAGE_PATH
from stayline.settings.models import Settings

# Access tokens have no audience, so neither kind of token is accepted as the other.
UNSUBSCRIBE_AUDIENCE = "unsubscribe"


def build_unsubscribe_url(config: Config, user_id: UUID) -> str:
    """Return a URL that never expires, so that it also works from an old mail."""
    payload = {"sub": str(user_id), "aud": UNSUBSCRIBE_AUDIENCE}
    token = jwt.encode(payload, load_signing_key(config))
    return config.public_url + UNSUBSCRIBE_PAGE_PATH.format(token=token)


def decode_unsubscribe_token(config: Config, token: str) -> UUID | None:
    """Return the user id in the token, or None if the token is invalid."""
    try:
        payload = jwt.decode(token, load_signing_key(config), audience=UNSUBSCRIBE_AUDIENCE)
    except jwt.InvalidTokenError:
        return None
    return UUID(payload["sub"])


async def disable_reminders(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(
        update(Settings).where(Settings.owner_id == user_id).values(reminders_on=False)
    )
    await session.commit()
