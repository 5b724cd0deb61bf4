from http import HTTPStatus

from stayline.errors import ApiError


class ReportTimeoutError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "report_timeout"
    message = "The report is taking too long to make. Try again in a few minutes, or export a CSV."
