from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.recording_mailer import RecordingMailer
from dev.router import router as dev_router
from stayline.app import create_app
from stayline.config import Config

LOOPBACK_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1)(:[0-9]+)?"


def create_dev_app(config: Config, mailer: RecordingMailer) -> FastAPI:
    """Return the production app with the /dev routes, and CORS for the browser preview."""
    app = create_app(config, mailer)
    app.state.recording_mailer = mailer
    app.include_router(dev_router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
    return app
