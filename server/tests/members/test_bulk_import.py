from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text
from sqlalchemy.orm import Session

from ninefold.items.reindex import rebuild_index
from ninefold.members.bulk_import import import_rows
from ninefold.members.csv_reader import MemberRow
from tests.fixtures.waiting import wait_until

IS_BLOCKING_STATEMENT = text(
    "SELECT EXISTS (SELECT FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
)


def test_reindex_that_starts_during_an_import_does_not_deadlock(
    engine, session, organisation, member
):
    futures = []

    def run_reindex():
        with Session(engine) as other_session:
            rebuild_index(other_session, organisation.id, lambda _item_count: None)

    def generate_rows():
        yield MemberRow(1, member.email, "New Name", role=None, groups=None)
        futures.append(executor.submit(run_reindex))
        wait_until(lambda: session.scalar(IS_BLOCKING_STATEMENT))

    with ThreadPoolExecutor() as executor, session.begin():
        import_rows(session, organisation.id, generate_rows())

    assert futures[0].exception() is None
