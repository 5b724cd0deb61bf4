from http import HTTPStatus

from stayline.errors import ApiError


class ClientNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "client_not_found"
    message = "This person isn't sharing their trips with you. Invite them to get access."
