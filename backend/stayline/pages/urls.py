"""The paths and deep links that both the mails and the pages use."""

NEW_TRIP_DEEP_LINK = "app://trip/new"
INVITE_DEEP_LINK = "app://invite/{code}"

NEW_TRIP_PAGE_PATH = "/open/trip/new"
INVITE_PAGE_PATH = "/open/invite/{code}"
UNSUBSCRIBE_PAGE_PATH = "/unsubscribe/{token}"
