from http import HTTPStatus

from stayline.errors import ApiError, FieldError


class EmailTakenError(FieldError):
    status_code = HTTPStatus.CONFLICT
    code = "email_taken"
    field_name = "email"
    message = "This email already has an account. Sign in to it, or use another address."


class EmailAlreadyVerifiedError(FieldError):
    status_code = HTTPStatus.CONFLICT
    code = "email_already_verified"
    field_name = "email"
    message = "Your email address is confirmed, so it can't be changed."


class AccountHasLinksError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "account_has_links"
    message = "Remove your linked clients or tax professionals before you change your role."


class WrongPasswordError(FieldError):
    # Not 401, which makes the app refresh its tokens and repeat the request.
    status_code = HTTPStatus.BAD_REQUEST
    code = "wrong_password"
    field_name = "currentPassword"
    message = "That isn't your current password. Try again."
