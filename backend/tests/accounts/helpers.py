async def create_invite(professional, email):
    response = await professional.client.post("/invites", json={"email": email})
    return response.raise_for_status().json()


async def accept_invite(traveler, code):
    return await traveler.client.post("/invites/accept", json={"code": code})
