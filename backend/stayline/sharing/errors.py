from http import HTTPStatus

from stayline.errors import ApiError


class EmailNotVerifiedError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "email_not_verified"
    message = "Confirm your email address before you invite clients."


class AlreadyInvitedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "already_invited"
    message = "You already invited this address. You can send the pending invite again."


class AlreadyClientError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "already_client"
    message = "This person is already your client. You can find them in Clients."


class ClientLimitReachedError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "client_limit_reached"

    def __init__(self, message: str) -> None:
        self.message = message


class InviteEmailMismatchError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "invite_email_mismatch"
    message = "This invite was sent to another address"


class InviteNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "invite_not_found"
    message = "We couldn't find an invite with that code. Check it and try again."


class PendingInviteNotFoundError(InviteNotFoundError):
    message = "This invite is no longer pending. Check Clients, or send a new invite."


class InviteExpiredError(ApiError):
    status_code = HTTPStatus.GONE
    code = "invite_expired"
    message = "This invite has expired. Ask your tax professional for a new one."


class InviteRevokedError(ApiError):
    status_code = HTTPStatus.GONE
    code = "invite_revoked"
    message = "This invite was canceled. Ask your tax professional for a new one."


class InviteUsedError(ApiError):
    status_code = HTTPStatus.GONE
    code = "invite_used"
    message = "This invite was already used. Ask your tax professional for a new one."


class LinkNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "link_not_found"
    message = "This link no longer exists, so nothing is being shared."
