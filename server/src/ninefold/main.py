"""Assembles the HTTP API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from ninefold.api.body_limit import BodyLimitMiddleware
from ninefold.api.error_handlers import register_error_handlers
from ninefold.api.health import SERVER_VERSION
from ninefold.api.health import router as health_router
from ninefold.api.request_log import RequestLogMiddleware
from ninefold.auth.router import router as auth_router
from ninefold.catalogue.router import router as catalogue_router
from ninefold.config import Config
from ninefold.contacts.router import router as contacts_router
from ninefold.database import create_database_engine
from ninefold.feedback.router import router as feedback_router
from ninefold.ingest.router import router as ingest_router
from ninefold.items.router import router as items_router
from ninefold.media.queue import JobQueue
from ninefold.media.router import router as media_router
from ninefold.request_sessions import RequestSessions
from ninefold.saved_searches.router import router as saved_searches_router
from ninefold.schemas import describe_errors
from ninefold.search.router import router as search_router
from ninefold.search_settings.router import router as search_settings_router
from ninefold.sso.router import router as sso_router

PUBLIC_ROUTERS = [health_router, auth_router, sso_router]
AUTHENTICATED_ROUTERS = [
    catalogue_router,
    search_settings_router,
    saved_searches_router,
    feedback_router,
    search_router,
    contacts_router,
    items_router,
    media_router,
    ingest_router,
]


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
