import logging.config
import os
from threading import Thread
from typing import Annotated

import typer

from ninefold.cli.context import open_engine
from ninefold.config import MediaConfig, load_config
from ninefold.logs import LOGGING_CONFIG

# Each extraction may use 2 GiB, so a large machine does not get one for every core.
DEFAULT_CONCURRENCY = min(os.cpu_count() or 1, 4)


def run_worker(
    concurrency: Annotated[
        int, typer.Option(min=1, help="The number of files to extract at once.")
    ] = DEFAULT_CONCURRENCY,
) -> None:
    """Extract text and thumbnails from uploaded files, and run the periodic clean-up."""
    # Imported here so that other commands do not load Celery.
    from celery.beat import Scheduler, Service
    from celery.signals import setup_logging

    from ninefold.worker import create_worker_app

    config = load_config(MediaConfig)
    setup_logging.connect(_configure_logging)
    with open_engine() as engine:
        app = create_worker_app(config, engine)
        # Threads suffice, since parsing runs in subprocesses. `Scheduler` keeps no state file.
        beat = Service(app, scheduler_cls=Scheduler)
        Thread(target=beat.start, name="beat", daemon=True).start()
        worker = app.Worker(pool="threads", concurrency=concurrency, quiet=True)
        logging.getLogger(__name__).info("Worker started")
        worker.start()
    raise typer.Exit(worker.exitcode or 0)


def _configure_logging(**_signal_arguments: object) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
