from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from stayline.config import Config
from stayline.database import create_pooled_engine, create_session_factory
from stayline.error_handlers import register_error_handlers
from stayline.mail.mailer import Mailer
from stayline.middleware import register_middleware
from stayline.routes import api_router
from stayline.scheduler import run_scheduler


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_app(config: Config, mailer: Mailer) -> FastAPI:
    engine = create_pooled_engine(config)
    session_factory = create_session_factory(engine)

    @asynccontextmanager
    async def lifespan(_app: FastAPI) -> AsyncIterator[None]:
        async with run_scheduler(session_factory, config, mailer):
            yield
        await engine.dispose()

    app = FastAPI(
        title="Stayline API",
        version="1.0.0",
        lifespan=lifespan,
        generate_unique_id_function=get_operation_id,
        openapi_url=None,
    )
    app.state.config = config
    app.state.engine = engine
    app.state.autocommit_engine = engine.execution_options(isolation_level="AUTOCOMMIT")
    app.state.session_factory = session_factory
    register_error_handlers(app)
    register_middleware(app)
    app.include_router(api_router)
    return app
