from uuid import uuid4


def build_trip_body(**overrides):
    defaults = {
        "id": uuid4().hex,
        "state": "NY",
        "startDate": "2025-03-03",
        "endDate": "2025-03-07",
        "purpose": "business",
    }
    return defaults | overrides


async def post_trip(account, **overrides):
    return await account.client.post("/trips", json=build_trip_body(**overrides))


async def create_trip(account, **overrides):
    response = await post_trip(account, **overrides)
    return response.raise_for_status().json()


async def post_batch(account, trip_bodies):
    return await account.client.post("/trips/batch", json={"trips": trip_bodies})


async def put_trip(account, base_trip, **overrides):
    body = build_trip_body(id=base_trip["id"], baseRevision=base_trip["revision"]) | overrides
    return await account.client.put(f"/trips/{base_trip['id']}", json=body)


async def delete_trip(account, base_trip):
    return await account.client.delete(
        f"/trips/{base_trip['id']}", params={"baseRevision": base_trip["revision"]}
    )


async def fetch_trip_page(account, **parameters):
    response = await account.client.get("/trips", params=parameters)
    return response.raise_for_status().json()


async def fetch_trips(account):
    return (await fetch_trip_page(account))["trips"]
