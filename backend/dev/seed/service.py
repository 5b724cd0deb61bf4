from datetime import UTC, datetime, time, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.logins import (
    PROFESSIONAL_LOGIN,
    SECOND_PROFESSIONAL_LOGIN,
    SEED_PASSWORD,
    TRAVELER_LOGIN,
    DevLogin,
)
from dev.seed.clients import build_client_profiles
from dev.seed.profiles import TravelerProfile
from dev.seed.traveler import build_traveler_profile
from stayline.abroad_periods.models import AbroadPeriod
from stayline.accounts.models import Role, User
from stayline.auth.passwords import hash_password
from stayline.clock import get_utc_now
from stayline.codes import generate_code
from stayline.config import Config
from stayline.day_counts import count_days_by_state
from stayline.residency import ResidencyStatus
from stayline.settings.models import Settings
from stayline.sharing.models import Invite, Link
from stayline.sharing.sent_invites import INVITE_LIFETIME
from stayline.trips.models import Trip

# A trip that was logged in the last 7 days would suppress the weekly reminder.
MIN_TRIP_AGE = timedelta(days=8)


def get_recording_time(trip: Trip) -> datetime:
    end_time = datetime.combine(trip.end_date, time(22), UTC)
    return min(end_time, get_utc_now() - MIN_TRIP_AGE)


def build_invite(professional: User, email: str, *, age_days: int) -> Invite:
    created_at = get_utc_now() - timedelta(days=age_days)
    return Invite(
        professional_id=professional.id,
        email=email,
        code=generate_code(),
        created_at=created_at,
        expires_at=created_at + INVITE_LIFETIME,
    )


async def insert_user(session: AsyncSession, login: DevLogin, password_hash: str) -> User:
    signed_up_at = datetime(get_utc_now().year - 1, 1, 1, 18, tzinfo=UTC)
    user = User(
        email=login.email,
        email_verified_at=signed_up_at,
        password_hash=password_hash,
        display_name=login.display_name,
        role=login.role,
        created_at=signed_up_at,
    )
    session.add(user)
    await session.flush()
    session.add(Settings(owner_id=user.id))
    return user


async def compute_alert_levels(session: AsyncSession, owner_id: UUID) -> dict[str, str]:
    current_year = get_utc_now().year
    alert_levels: dict[str, str] = {}
    for year in (current_year - 1, current_year):
        counts_by_owner = await count_days_by_state(session, owner_ids=[owner_id], year=year)
        for count in counts_by_owner[owner_id]:
            if count.status is not ResidencyStatus.SAFE:
                alert_levels[f"{year}:{count.state}"] = count.status
    return alert_levels


async def insert_traveler(
    session: AsyncSession, profile: TravelerProfile, password_hash: str
) -> User:
    login = DevLogin(display_name=profile.display_name, role=Role.TRAVELER, email=profile.email)
    traveler = await insert_user(session, login, password_hash)
    for trip in profile.trips:
        traveler.revision += 1
        trip.id = uuid4().hex
        trip.owner_id = traveler.id
        trip.revision = traveler.revision
        trip.created_at = trip.updated_at = get_recording_time(trip)
    session.add_all(profile.trips)
    session.add_all(
        AbroadPeriod(owner_id=traveler.id, id=uuid4().hex, start_date=start_date, end_date=end_date)
        for start_date, end_date in profile.abroad_ranges
    )
    settings = await session.get_one(Settings, traveler.id)
    settings.home_state = profile.home_state
    settings.last_alert_by_state = await compute_alert_levels(session, traveler.id)
    return traveler


async def seed_database(session: AsyncSession, config: Config) -> None:
    """Insert the test accounts and their records, unless the database already has a user."""
    if await session.scalar(select(User.id).limit(1)):
        return
    year = get_utc_now().year
    password_hash = await hash_password(config, SEED_PASSWORD)
    professional = await insert_user(session, PROFESSIONAL_LOGIN, password_hash)
    second_professional = await insert_user(session, SECOND_PROFESSIONAL_LOGIN, password_hash)
    for profile in [build_traveler_profile(year), *build_client_profiles(year)]:
        traveler = await insert_traveler(session, profile, password_hash)
        session.add(
            Link(
                professional_id=professional.id,
                traveler_id=traveler.id,
                created_at=traveler.created_at + timedelta(weeks=6),
            )
        )
    session.add_all(
        [
            build_invite(professional, "dana.whitfield@example.com", age_days=2),
            build_invite(professional, "omar.haddad@example.com", age_days=9),
            build_invite(second_professional, TRAVELER_LOGIN.email, age_days=1),
        ]
    )
    await session.commit()
