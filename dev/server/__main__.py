"""`python -m dev.server`: what `npm run dev` and the end-to-end tests run."""

import sys
from contextlib import closing
from enum import StrEnum
from typing import Annotated

import psycopg
import typer
import uvicorn
from fastapi.middleware.cors import CORSMiddleware
from sqlalchemy.exc import DBAPIError

from dev.demo.organisation import upsert_demo_organisation
from dev.server import database
from dev.server.job_queue import InProcessJobQueue
from ninefold.cli.context import open_engine
from ninefold.cli.main import print_error
from ninefold.config import Config, DatabaseConfig, MediaConfig, load_config
from ninefold.errors import NinefoldError
from ninefold.logs import LOGGING_CONFIG
from ninefold.main import create_app
from ninefold.media.storage import MediaStorage
from ninefold.migrations.runner import upgrade_database
from ninefold.worker import CeleryJobQueue

SSO_REDIRECT_PATH = "auth/sso"

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


class JobQueueName(StrEnum):
    IN_PROCESS = "in-process"
    CELERY = "celery"


@app.command("prepare")
def prepare_database(
    issuer: Annotated[str, typer.Option(help="The URL of the development identity provider.")],
) -> None:
    """Create the database if it is missing, migrate it and upsert the demo organisation."""
    config = load_config(MediaConfig)
    storage = MediaStorage(config.media_directory)
    database.create_missing_database(config.database_url)
    with open_engine(check_schema=False) as engine:
        upgrade_database(engine)
        with closing(InProcessJobQueue(engine, storage)) as job_queue:
            upsert_demo_organisation(engine, storage, job_queue, issuer)


@app.command("serve")
def serve_api(
    port: Annotated[int, typer.Option()],
    preview_url: Annotated[str, typer.Option(help="The origin of the browser preview.")],
    expo_url: Annotated[str | None, typer.Option(help="The exp:// URL that Expo Go opens.")] = None,
    host: str = "127.0.0.1",
    job_queue_name: Annotated[JobQueueName, typer.Option("--job-queue")] = JobQueueName.IN_PROCESS,
    log_level: Annotated[str, typer.Option(envvar="NINEFOLD_DEV_LOG_LEVEL")] = "warning",
) -> None:
    """Serve the API, also to the browser preview and to Expo Go."""
    config = load_config(Config)
    redirect_uris = [*config.sso_redirect_uris, f"{preview_url}/{SSO_REDIRECT_PATH}"]
    if expo_url:
        redirect_uris.append(f"{expo_url}/--/{SSO_REDIRECT_PATH}")
    config = config.model_copy(update={"sso_redirect_uris": redirect_uris})

    with open_engine() as engine:
        job_queue = (
            CeleryJobQueue(config)
            if job_queue_name is JobQueueName.CELERY
            else InProcessJobQueue(engine, MediaStorage(config.media_directory))
        )
        # CORS wraps the whole application, so that a 500 response carries its headers too.
        api = CORSMiddleware(
            create_app(config, job_queue),
            allow_origins=[preview_url],
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["Retry-After"],
        )
        log_config = LOGGING_CONFIG | {"loggers": {"ninefold": {"level": log_level.upper()}}}
        uvicorn.run(api, host=host, port=port, log_config=log_config, access_log=False)


@app.command("drop-database")
def drop_database() -> None:
    """Drop the database that DATABASE_URL names, if it exists."""
    database.drop_database(load_config(DatabaseConfig).database_url)


if __name__ == "__main__":
    try:
        app()
    except (NinefoldError, DBAPIError, psycopg.Error) as error:
        print_error(str(error).splitlines()[0])
        sys.exit(1)
