"""Merges the pending lists of the GIN indexes, all of which every scan would otherwise read."""

from collections.abc import Collection, Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import Connection, Engine, cast, func, select
from sqlalchemy.dialects.postgresql import REGCLASS
from sqlalchemy.orm import Session

from ninefold.catalogue.apps import AppId
from ninefold.search_index.models import get_partition_name

# Holds an import's batch. Past it, PostgreSQL merges during the insert, within `work_mem`.
_PENDING_LIST_LIMIT = "16MB"
_MERGE_MEMORY = "64MB"
# The entry of `Session.info` that `merge_in_background` sets.
_BACKGROUND_MERGER = "background_merger"


def raise_merge_limits(session: Session) -> None:
    """Let the transaction's inserts be merged in few, large steps."""
    session.execute(
        select(
            func.set_config("gin_pending_list_limit", _PENDING_LIST_LIMIT, True),
            func.set_config("work_mem", _MERGE_MEMORY, True),
        )
    )


def merge_pending_lists(session: Session, app_ids: Collection[AppId]) -> None:
    if background_merger := session.info.get(_BACKGROUND_MERGER):
        background_merger.start_merge(app_ids)
    else:
        _clean_pending_lists(session.connection(), app_ids)


@contextmanager
def merge_in_background(session: Session, engine: Engine) -> Iterator[None]:
    """Merge each batch that `session` writes on another connection, while it prepares the next."""
    with ThreadPoolExecutor(max_workers=1) as executor:
        merger = session.info[_BACKGROUND_MERGER] = _BackgroundMerger(engine, executor)
        try:
            yield
            merger.wait_for_merge()
        finally:
            del session.info[_BACKGROUND_MERGER]


class _BackgroundMerger:
    def __init__(self, engine: Engine, executor: ThreadPoolExecutor) -> None:
        self._engine = engine
        self._executor = executor
        self._running_merge: Future[None] | None = None

    def start_merge(self, app_ids: Collection[AppId]) -> None:
        self.wait_for_merge()
        self._running_merge = self._executor.submit(self._run_merge, app_ids)

    def wait_for_merge(self) -> None:
        if self._running_merge is not None:
            self._running_merge.result()

    def _run_merge(self, app_ids: Collection[AppId]) -> None:
        with self._engine.begin() as connection:
            _clean_pending_lists(connection, app_ids)


def _clean_pending_lists(connection: Connection, app_ids: Collection[AppId]) -> None:
    for app_id in app_ids:
        index_name = f"{get_partition_name(app_id)}_gin"
        connection.execute(select(func.gin_clean_pending_list(cast(index_name, REGCLASS))))
