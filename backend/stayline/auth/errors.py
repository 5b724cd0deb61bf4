from http import HTTPStatus

from stayline.errors import ApiError


class InvalidTokenError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"
    message = "Your sign-in has expired. Sign in again."


class AccountDeletedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "account_deleted"
    message = "This account was deleted."


class WrongRoleError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "wrong_role"
    message = "This isn't available for your type of account."
