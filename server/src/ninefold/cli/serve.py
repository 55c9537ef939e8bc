from typing import Annotated

import typer
import uvicorn

from ninefold.cli.context import open_engine
from ninefold.config import Config, load_config
from ninefold.logs import LOGGING_CONFIG

# Longer than the idle timeout of common proxies, so that they never reuse a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 30
# With uvicorn's default of 5 seconds, a busy machine's processes are killed while they start.
HEALTH_CHECK_TIMEOUT_SECONDS = 60


def serve_api(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Run the HTTP API."""
    # Settings and the database are checked here, where a failure is printed once, as one line.
    config = load_config(Config)
    with open_engine():
        config.media_directory.mkdir(parents=True, exist_ok=True)
    uvicorn.run(
        "ninefold.asgi:app",
        host=host,
        port=port,
        workers=workers,
        log_config=LOGGING_CONFIG,
        # uvicorn's access log would hold query strings.
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
    )
