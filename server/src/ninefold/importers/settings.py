"""Keeps a source to one importer and one ACL, and applies a change of ACL to its items."""

import math
import sys
import time
from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from ninefold.errors import ConflictError
from ninefold.groups.service import replace_source_group
from ninefold.importers.conversion import parse_email
from ninefold.importers.models import ImportSettings, ManifestEntry
from ninefold.importers.records import AclKind, PrivateGroup
from ninefold.items.schemas import Acl
from ninefold.items.service import replace_acl
from ninefold.sources.models import Source

_BATCH_SIZE = 500


def has_single_reader(acl: Acl) -> bool:
    return len(set(acl.emails)) == 1 and acl == Acl(emails=acl.emails)


def apply_settings(
    session: Session, source: Source, importer_name: str, acl: Acl, *, is_replacing_acl: bool
) -> None:
    """Store the settings of a first import, or raise ConflictError if they differ. Commits."""
    key = {"organisation_id": source.organisation_id, "source_id": source.id}
    settings = session.get(ImportSettings, key)
    if settings is None:
        session.add(ImportSettings(**key, importer_name=importer_name, acl=acl.model_dump()))
    elif settings.importer_name != importer_name:
        raise ConflictError(
            f"Source {source.name!r} uses the {settings.importer_name} importer. "
            f"Choose another --source for {importer_name}."
        )
    elif is_replacing_acl:
        _replace_source_acl(session, source, settings, acl)
    elif (stored_options := _format_options(Acl(**settings.acl))) != _format_options(acl):
        raise ConflictError(
            f"Source {source.name!r} has other ACL options: {stored_options or 'none'}. "
            "Add --replace-acl to change who can read all of its items."
        )
    session.commit()


def apply_private_group(session: Session, source: Source, group: PrivateGroup) -> None:
    """Write the members of `group`, and restrict items imported before it was private. Commits."""
    replace_source_group(session, source, group.name, _list_member_emails(session, source, group))
    for external_ids in _list_ids(session, source, AclKind.SOURCE, group.external_id_prefix):
        replace_acl(session, source, external_ids, Acl(source_groups=[group.name]))
        session.execute(
            update(ManifestEntry)
            .filter_by(organisation_id=source.organisation_id, source_id=source.id)
            .where(ManifestEntry.external_id.in_(external_ids))
            .values(acl_kind=AclKind.GROUP)
        )
        session.commit()
    session.commit()


def revoke_import_grants(session: Session, organisation_id: UUID, email: str) -> None:
    """Prevent a repeated import from granting `email` access, by its options or its groups."""
    for settings in session.scalars(
        select(ImportSettings).filter_by(organisation_id=organisation_id)
    ):
        remaining_emails = [other for other in settings.acl["emails"] if other != email]
        settings.acl = {**settings.acl, "emails": remaining_emails}
        settings.removal_timestamps_by_email = {
            **settings.removal_timestamps_by_email,
            email: time.time(),
        }


def _list_member_emails(session: Session, source: Source, group: PrivateGroup) -> list[str]:
    """Return the valid emails of `group`, except those of members removed since its export."""
    settings = session.get_one(ImportSettings, (source.organisation_id, source.id))
    return [
        email
        for email in filter(None, map(parse_email, group.emails))
        if settings.removal_timestamps_by_email.get(email, -math.inf)
        < group.exported_at.timestamp()
    ]


def _replace_source_acl(
    session: Session, source: Source, settings: ImportSettings, acl: Acl
) -> None:
    # No options match an empty ACL, so after an interruption only --replace-acl is accepted.
    settings.acl = Acl().model_dump()
    session.commit()
    personal_acl = acl if has_single_reader(acl) else Acl()
    for acl_kind, item_acl in ((AclKind.SOURCE, acl), (AclKind.PERSONAL, personal_acl)):
        for external_ids in _list_ids(session, source, acl_kind):
            replace_acl(session, source, external_ids, item_acl)
            session.commit()
    settings.acl = acl.model_dump()


def _list_ids(
    session: Session, source: Source, acl_kind: AclKind, prefix: str = ""
) -> Iterator[Sequence[str]]:
    """Yield in batches the external ids that start with `prefix`, from every path of `source`."""
    statement = (
        select(ManifestEntry.external_id)
        .filter_by(organisation_id=source.organisation_id, source_id=source.id, acl_kind=acl_kind)
        # Unlike LIKE, a range uses the index in a prepared statement too.
        .where(ManifestEntry.external_id < prefix + chr(sys.maxunicode))
        .order_by(ManifestEntry.external_id)
        .limit(_BATCH_SIZE)
    )
    last_id = prefix
    while batch := session.scalars(statement.where(ManifestEntry.external_id > last_id)).all():
        yield batch
        last_id = batch[-1]


def _format_options(acl: Acl) -> str:
    """Return the command-line options that give `acl`, in a canonical order."""
    options = {
        *(f"--acl-email {email}" for email in acl.emails),
        *(f"--acl-group {name.casefold()!r}" for name in acl.directory_groups),
        *(["--acl-organisation"] if acl.organisation else []),
    }
    return " ".join(sorted(options))
