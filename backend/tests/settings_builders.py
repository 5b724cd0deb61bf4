from sqlalchemy import update

from stayline.settings.models import Settings, Threshold


async def update_settings(session, owner, **values):
    await session.execute(update(Settings).where(Settings.owner_id == owner.user.id).values(values))
    await session.commit()


async def insert_thresholds(session, owner, **days_by_state):
    session.add_all(
        Threshold(owner_id=owner.user.id, state=state, days=days)
        for state, days in days_by_state.items()
    )
    await session.commit()
