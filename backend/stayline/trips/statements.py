"""Core statements, which skip the ORM's per-row cost and are built only once."""

from dataclasses import fields

from sqlalchemy import (
    JSON,
    Text,
    bindparam,
    cast,
    false,
    func,
    literal_column,
    select,
    true,
    update,
)
from sqlalchemy.dialects.postgresql import insert

from stayline.accounts.models import User
from stayline.trips.models import Trip
from stayline.trips.schemas import TripCreate, TripResponse

TRIPS_TABLE = Trip.metadata.tables[Trip.__tablename__]
USERS_TABLE = User.metadata.tables[User.__tablename__]
TRIP_COLUMNS = [TRIPS_TABLE.c[field.name] for field in fields(TripResponse)]

SELECT_CHANGED_TRIPS = (
    select(*TRIP_COLUMNS)
    .where(
        TRIPS_TABLE.c.owner_id == bindparam("owner_id"),
        TRIPS_TABLE.c.revision > bindparam("since"),
    )
    .order_by(TRIPS_TABLE.c.revision)
    .limit(bindparam("limit"))
)

# Locks the owner's row until the transaction ends. Revisions therefore commit in ascending
# order, and a cursor never skips a row.
INCREMENT_REVISION = (
    update(USERS_TABLE)
    .where(USERS_TABLE.c.id == bindparam("user_id"))
    .values(revision=USERS_TABLE.c.revision + bindparam("revision_count"))
    .returning(USERS_TABLE.c.revision)
)

OWNER = INCREMENT_REVISION.returning(USERS_TABLE.c.id).cte("owner")
NEW_TRIPS = func.json_populate_recordset(
    literal_column(f"NULL::{TRIPS_TABLE.name}"), cast(bindparam("trips_json", type_=Text), JSON)
).table_valued(*TripCreate.model_fields, with_ordinality="ordinality")
NEW_TRIP_VALUES = {
    **{name: NEW_TRIPS.c[name] for name in TripCreate.model_fields},
    "owner_id": OWNER.c.id,
    "revision": OWNER.c.revision - bindparam("revision_count") + NEW_TRIPS.c.ordinality,
    "deleted": false(),
    "created_at": bindparam("now"),
    "updated_at": bindparam("now"),
}
# Takes the revisions and inserts in one round trip. Inserts nothing if the owner is deleted.
INSERT_MISSING_TRIPS = (
    insert(TRIPS_TABLE)
    .from_select(
        list(NEW_TRIP_VALUES), select(*NEW_TRIP_VALUES.values()).join_from(OWNER, NEW_TRIPS, true())
    )
    .on_conflict_do_nothing(constraint=TRIPS_TABLE.primary_key)
    .returning(*TRIP_COLUMNS)
)
