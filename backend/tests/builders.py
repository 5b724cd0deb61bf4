from dataclasses import dataclass
from datetime import date
from uuid import uuid4

import bcrypt
from httpx import AsyncClient
from sqlalchemy import update

from stayline.accounts.models import Role, User
from stayline.auth.access_tokens import encode_access_token
from stayline.auth.models import RefreshSession
from stayline.clock import get_utc_now
from stayline.settings.models import Settings, Threshold
from stayline.sharing.models import Link
from stayline.trips.models import Trip
from tests.helpers import create_client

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
    return Account(user, create_client(app, headers={"Authorization": f"Bearer {token}"}))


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


async def update_settings(session, owner, **values):
    await session.execute(update(Settings).where(Settings.owner_id == owner.user.id).values(values))
    await session.commit()


async def insert_thresholds(session, owner, **days_by_state):
    session.add_all(
        Threshold(owner_id=owner.user.id, state=state, days=days)
        for state, days in days_by_state.items()
    )
    await session.commit()
