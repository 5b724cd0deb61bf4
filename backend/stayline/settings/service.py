from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.auth.errors import AccountDeletedError
from stayline.residency import DEFAULT_THRESHOLD_DAYS, ResidencyStatus
from stayline.settings.models import Settings, Threshold
from stayline.settings.schemas import SettingsUpdate, StateThreshold
from stayline.states import StateCode

ASCENDING_ALERT_LEVELS: list[str] = list(ResidencyStatus)


def merge_alert_levels(
    stored_levels: Mapping[str, str], new_levels: Mapping[str, str]
) -> dict[str, str]:
    higher_levels = {
        key: max(level, stored_levels.get(key, level), key=ASCENDING_ALERT_LEVELS.index)
        for key, level in new_levels.items()
    }
    return {**stored_levels, **higher_levels}


async def get_settings(
    session: AsyncSession, owner_id: UUID, *, for_update: bool = False
) -> Settings:
    settings = await session.get(Settings, owner_id, with_for_update=for_update)
    if settings is None:
        raise AccountDeletedError
    return settings


async def update_settings(
    session: AsyncSession, owner_id: UUID, settings_update: SettingsUpdate
) -> Settings:
    settings = await get_settings(session, owner_id, for_update=True)
    changes = settings_update.model_dump()
    changes["last_alert_by_state"] = merge_alert_levels(
        settings.last_alert_by_state, changes.get("last_alert_by_state", {})
    )
    for name, value in changes.items():
        setattr(settings, name, value)
    await session.commit()
    return settings


async def list_thresholds(session: AsyncSession, owner_id: UUID) -> list[StateThreshold]:
    """Return the threshold of every state, defaults included."""
    result = await session.execute(
        select(Threshold.state, Threshold.days).where(Threshold.owner_id == owner_id)
    )
    days_by_state = dict(result.all())
    return [
        StateThreshold(state=state, days=days_by_state.get(state, DEFAULT_THRESHOLD_DAYS))
        for state in StateCode
    ]


async def upsert_thresholds(
    session: AsyncSession, owner_id: UUID, thresholds: Sequence[StateThreshold]
) -> None:
    if not thresholds:
        return
    days_by_state = {threshold.state: threshold.days for threshold in thresholds}
    # Locking rows in a fixed order prevents a deadlock between concurrent requests.
    rows = [
        {"owner_id": owner_id, "state": state, "days": days}
        for state, days in sorted(days_by_state.items())
    ]
    statement = insert(Threshold).values(rows)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[Threshold.owner_id, Threshold.state],
            set_={"days": statement.excluded.days},
        )
    )
    await session.commit()
