from uuid import uuid4

from sqlalchemy import update

from stayline.accounts.models import Role, User
from stayline.sharing.models import Invite, Link


async def post_invite(professional, email):
    return await professional.client.post("/invites", json={"email": email})


async def create_invite(professional, traveler):
    return (await post_invite(professional, traveler.user.email)).raise_for_status().json()


async def resend_invite(professional, invite):
    return await professional.client.post(f"/invites/{invite['id']}/resend")


async def revoke_invite(professional, invite):
    return await professional.client.delete(f"/invites/{invite['id']}")


async def accept_invite(traveler, invite):
    return await traveler.client.post("/invites/accept", json={"code": invite["code"]})


async def decline_invite(traveler, invite):
    return await traveler.client.post("/invites/decline", json={"code": invite["code"]})


async def list_invites(account):
    return (await account.client.get("/invites")).json()["invites"]


async def list_links(account):
    return (await account.client.get("/links")).json()["links"]


async def insert_clients(session, professional, client_count):
    for _ in range(client_count):
        email = f"{uuid4().hex}@example.com"
        user = User(email=email, password_hash="", display_name="Client", role=Role.TRAVELER)
        session.add(Link(professional_id=professional.user.id, traveler=user))
    await session.commit()


async def set_invite_expiry(session, invite, expires_at):
    await session.execute(
        update(Invite).where(Invite.code == invite["code"]).values(expires_at=expires_at)
    )
    await session.commit()
