"""Writes the demo's items through the services that the push API uses."""

from datetime import date, datetime, time, timedelta
from io import BytesIO
from pathlib import PurePath

from sqlalchemy.orm import Session

from dev.demo.data_files import ORGANISATION, PEOPLE_BY_HANDLE, read_items
from dev.demo.illustrations import render_illustration
from dev.demo.reports import render_report
from dev.demo.schemas import DemoItem
from ninefold.catalogue.apps import AppId
from ninefold.items.schemas import IngestItem, Person
from ninefold.items.service import ItemWrite, upsert_items
from ninefold.media.service import store_file
from ninefold.media.storage import MediaStorage
from ninefold.sources.models import Source

# No item with `days_ago: 0` is later than this.
LATEST_TIME_TODAY = time(9, 15)


def upsert_demo_items(session: Session, storage: MediaStorage, source: Source) -> None:
    base_date = _get_base_date()
    text_writes = []
    for app_id in AppId:
        for index, demo_item in enumerate(read_items(app_id)):
            item = _build_item(app_id, f"{app_id}-{index}", demo_item, base_date)
            if content := _render_file(demo_item):
                store_file(
                    session, storage, source, item, item.title, BytesIO(content), accept_older=True
                )
            else:
                text_writes.append(ItemWrite(item))
    upsert_items(session, source, text_writes, accept_older=True)


def _get_base_date() -> date:
    """Return today, or yesterday while some of today's items would be in the future."""
    now = datetime.now().astimezone()
    return now.date() if now.time() >= LATEST_TIME_TODAY else now.date() - timedelta(days=1)


def _build_item(app_id: AppId, external_id: str, item: DemoItem, base_date: date) -> IngestItem:
    people = [PEOPLE_BY_HANDLE[handle] for handle in (item.owner, *item.participants)]
    owner, *participants = [Person(name=person.name, email=person.email) for person in people]
    modified_date = base_date - timedelta(days=item.modified.days_ago)
    app_slug = app_id.lower()
    web_url = f"https://{app_slug}.{ORGANISATION.domain}/items/{external_id}"
    deep_link = f"harbourline-{app_slug}://items/{external_id}"
    return IngestItem(
        external_id=external_id,
        app_id=app_id,
        type=item.type,
        title=item.title,
        body="\n\n".join(item.paragraphs),
        owner=owner,
        participants=participants,
        modified_at=datetime.combine(modified_date, item.modified.time).astimezone(),
        web_url=web_url if item.has_links else None,
        deep_link=deep_link if item.has_links else None,
        comment_count=item.comment_count,
        acl=item.acl.model_copy(update={"emails": [person.email for person in people]}),
    )


def _render_file(item: DemoItem) -> bytes | None:
    if item.report:
        return render_report(PurePath(item.title).stem, item.report)
    if item.illustration:
        return render_illustration(item.illustration)
    return None
