from stayline.accounts.models import Role, User
from stayline.auth.errors import WrongRoleError


def check_role(user: User, expected_role: Role) -> None:
    if user.role is not expected_role:
        raise WrongRoleError
