from dataclasses import dataclass
from datetime import date
from uuid import uuid4

import bcrypt
from httpx import ASGITransport, AsyncClient
from sqlalchemy import update

from stayline.accounts.models import Role, User
from stayline.auth.access_tokens import encode_access_token
from stayline.auth.models import RefreshSession
from stayline.clock import get_utc_now
from stayline.settings.models import Settings
from stayline.sharing.models import Link
from stayline.trips.models import Trip

PASSWORD = "test-password"
PASSWORD_HASH = bcrypt.hashpw(PASSWORD.encode(), bcrypt.gensalt(rounds=4)).decode()


@dataclass
class Account:
    user: User
    client: AsyncClient


async def insert_account(app, **overrides):
    """Return a user with a confirmed address, and an HTTP client signed in as that user."""
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "email_verified_at": get_utc_now(),
        "password_hash": PASSWORD_HASH,
        "display_name": "Casey Nguyen",
        "role": Role.TRAVELER,
    }
    user = User(**(defaults | overrides))
    async with app.state.session_factory.begin() as session:
        session.add(user)
        await session.flush()
        refresh_session = RefreshSession(user_id=user.id)
        session.add_all([refresh_session, Settings(owner_id=user.id)])
    config = app.state.config
    token = encode_access_token(config, user_id=user.id, refresh_session_id=refresh_session.id)
    client = AsyncClient(
        transport=ASGITransport(app),
        base_url=config.public_url,
        headers={"Authorization": f"Bearer {token}"},
    )
    return Account(user, client)


async def insert_trip(session, owner, start_date="2025-03-03", end_date="2025-03-07", **overrides):
    revision = await session.scalar(
        update(User)
        .where(User.id == owner.user.id)
        .values(revision=User.revision + 1)
        .returning(User.revision)
    )
    defaults = {"id": uuid4().hex, "state": "NY", "purpose": "business"}
    trip = Trip(
        owner_id=owner.user.id,
        start_date=date.fromisoformat(start_date),
        end_date=date.fromisoformat(end_date),
        revision=revision,
        **(defaults | overrides),
    )
    session.add(trip)
    await session.commit()
    return trip


async def insert_link(session, professional, traveler, **overrides):
    link = Link(professional_id=professional.user.id, traveler_id=traveler.user.id, **overrides)
    session.add(link)
    await session.commit()
    return link
