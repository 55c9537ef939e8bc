"""Assembles the HTTP API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from pydantic.alias_generators import to_camel

from ninefold.api.body_limit import BodyLimitMiddleware
from ninefold.api.error_handlers import register_error_handlers
from ninefold.api.health import SERVER_VERSION
from ninefold.api.health import router as health_router
from ninefold.api.request_log import RequestLogMiddleware
from ninefold.config import Config
from ninefold.database import RequestSessions, create_database_engine
from ninefold.media.queue import JobQueue
from ninefold.schemas import describe_errors

PUBLIC_ROUTERS = [health_router]
AUTHENTICATED_ROUTERS: list[APIRouter] = []


@asynccontextmanager
async def dispose_engine_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    app.state.engine.dispose()


def build_api() -> FastAPI:
    """Return the routes and middleware without their state, which is enough for OpenAPI."""
    app = FastAPI(
        title="Ninefold",
        version=SERVER_VERSION,
        lifespan=dispose_engine_on_shutdown,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses=describe_errors(413, 422, 503),
        # The documentation pages would load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
        redirect_slashes=False,
    )
    register_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
    for router in AUTHENTICATED_ROUTERS:
        app.include_router(router, responses=describe_errors(401, 403))
    return app


def create_app(config: Config, job_queue: JobQueue) -> FastAPI:
    engine = create_database_engine(
        config.database_url,
        pool_size=config.database_pool_size,
        statement_timeout_seconds=config.statement_timeout_seconds,
    )
    app = build_api()
    app.state.config = config
    app.state.engine = engine
    app.state.request_sessions = RequestSessions(engine, config)
    app.state.job_queue = job_queue
    return app
