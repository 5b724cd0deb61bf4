from stayline.exports import service
from tests.builders import insert_trip


async def test_trip_numbers_continue_across_partitions(session, traveler, monkeypatch):
    monkeypatch.setattr(service, "PARTITION_SIZE", 2)
    for state in ("CA", "NY", "TX"):
        await insert_trip(session, traveler, state=state)

    trips = await service.list_trip_records(session, owner_id=traveler.user.id, year=2025)

    assert [(trip.number, trip.state) for trip in trips] == [(1, "CA"), (2, "NY"), (3, "TX")]
