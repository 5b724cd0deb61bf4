from datetime import date, timedelta
from uuid import UUID

import pytest

from stayline.abroad_periods.models import AbroadPeriod
from stayline.accounts.models import Role
from stayline.clock import get_utc_now
from stayline.location_days.models import LocationDay
from stayline.sharing.models import Invite
from tests.builders import (
    insert_account,
    insert_link,
    insert_thresholds,
    insert_trip,
    update_settings,
)
from tests.openapi.operations import (
    INVITE_CODE,
    INVITE_ID,
    LINK_ID,
    OWNER_EMAIL,
    OWNER_ID,
    RECORD_ID,
)


@pytest.fixture
async def linked_professional(app):
    return await insert_account(app, role=Role.PROFESSIONAL, display_name="private-professional")


@pytest.fixture
async def owner(app, session, linked_professional):
    """The traveler whom the sample requests name, with a recognizable value in each record."""
    owner_id, abroad_date = UUID(OWNER_ID), date(2025, 11, 23)
    owner = await insert_account(app, id=owner_id, email=OWNER_EMAIL, display_name="private-name")
    session.add_all(
        [
            AbroadPeriod(
                owner_id=owner_id, id=RECORD_ID, start_date=abroad_date, end_date=abroad_date
            ),
            LocationDay(
                owner_id=owner_id,
                id="private-day",
                date=date(2025, 3, 3),
                state="WY",
                confirmed=False,
            ),
            Invite(
                id=UUID(INVITE_ID),
                professional_id=linked_professional.user.id,
                email=OWNER_EMAIL,
                code=INVITE_CODE,
                expires_at=get_utc_now() + timedelta(days=1),
            ),
        ]
    )
    await insert_trip(session, owner, id=RECORD_ID, city="private-city", notes="private-notes")
    await insert_thresholds(session, owner, WY=321)
    await update_settings(session, owner, time_zone="America/Boise")
    await insert_link(session, linked_professional, owner, id=UUID(LINK_ID))
    return owner
