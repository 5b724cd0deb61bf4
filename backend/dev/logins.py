from stayline.accounts.models import Role
from stayline.schemas import ResponseSchema

SEED_PASSWORD = "stayline-dev"


class DevLogin(ResponseSchema):
    display_name: str
    role: Role
    email: str
    password: str = SEED_PASSWORD


TRAVELER_LOGIN = DevLogin(display_name="Sam Rivera", role=Role.TRAVELER, email="sam@example.com")
PROFESSIONAL_LOGIN = DevLogin(
    display_name="Alex Morgan, CPA", role=Role.PROFESSIONAL, email="alex@example.com"
)
SECOND_PROFESSIONAL_LOGIN = DevLogin(
    display_name="Jordan Lee", role=Role.PROFESSIONAL, email="jordan@example.com"
)
DEV_LOGINS = [TRAVELER_LOGIN, PROFESSIONAL_LOGIN, SECOND_PROFESSIONAL_LOGIN]
