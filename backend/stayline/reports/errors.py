from stayline.errors import ServiceUnavailableError


class ReportTimeoutError(ServiceUnavailableError):
    message = "The report is taking too long to make. Try again in a few minutes, or export a CSV."
