from http import HTTPStatus

from stayline.errors import ApiError, FieldError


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


class InvalidCredentialsError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"
    message = "That email and password don't match. Try again, or reset your password."


class InvalidCodeError(FieldError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "invalid_code"
    field_name = "code"
    message = "That code isn't right. Check the latest email, or ask for a new code."


class CodeExpiredError(FieldError):
    status_code = HTTPStatus.BAD_REQUEST
    code = "code_expired"
    field_name = "code"
    message = "That code has expired. Ask for a new one."
