"""Loads the demo organisation. Loading it again moves its items' dates up to today."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import Engine
from sqlalchemy.orm import Session

from dev.demo.data_files import ORGANISATION, PEOPLE_BY_HANDLE, TEST_ACCOUNTS, TEST_LOGINS
from dev.demo.items import upsert_demo_items
from ninefold.accounts.models import Membership, MembershipStatus, Organisation, Role
from ninefold.accounts.passwords import hash_password
from ninefold.accounts.schemas import Caller
from ninefold.accounts.service import create_organisation, create_user, find_organisation
from ninefold.groups.principals import derive_person_id
from ninefold.groups.service import replace_directory_groups, replace_source_group
from ninefold.media.jobs import list_pending_jobs
from ninefold.media.queue import JobQueue
from ninefold.media.storage import MediaStorage
from ninefold.members.service import add_member
from ninefold.saved_searches.schemas import SavedSearchCreate
from ninefold.saved_searches.service import create_saved_search
from ninefold.sources.models import Source
from ninefold.sources.service import create_source, find_source
from ninefold.sso.providers import configure_provider

SOURCE_NAME = "demo"


def upsert_demo_organisation(
    engine: Engine, storage: MediaStorage, job_queue: JobQueue, issuer: str
) -> None:
    """Accounts and saved searches are written once, so a developer's changes to them remain."""
    with Session(engine) as session, session.begin():
        organisation = find_organisation(session, ORGANISATION.domain)
        if organisation is None:
            organisation = create_organisation(session, ORGANISATION.name, ORGANISATION.domain)
            _create_accounts(session, organisation)
        source = find_source(session, organisation.id, SOURCE_NAME)
        if source is None:
            source, _key = create_source(session, organisation.id, SOURCE_NAME)

        client = TEST_LOGINS["identityProviderClient"]
        configure_provider(
            session,
            organisation.id,
            issuer=issuer,
            client_id=client["id"],
            client_secret=client["secret"],
        )
        _replace_groups(session, source)
        upsert_demo_items(session, storage, source)
        pending_jobs = list_pending_jobs(session, source)

    for job_key, _external_id in pending_jobs:
        job_queue.enqueue_extraction(job_key)


def _create_accounts(session: Session, organisation: Organisation) -> None:
    password_hash = hash_password(TEST_LOGINS["password"])

    def add_test_member(account_key: str, role: Role) -> Membership:
        person = TEST_ACCOUNTS[account_key]
        return add_member(session, organisation.id, person.email, person.name, role, password_hash)

    for colleague in ORGANISATION.colleagues:
        add_member(session, organisation.id, colleague.email, colleague.name)
    add_test_member("admin", Role.ADMIN)
    add_test_member("suspended", Role.MEMBER).status = MembershipStatus.SUSPENDED
    _create_saved_searches(session, add_test_member("member", Role.MEMBER))
    non_member = TEST_ACCOUNTS["noOrganisation"]
    create_user(session, non_member.email, non_member.name, password_hash)


def _create_saved_searches(session: Session, membership: Membership) -> None:
    caller = Caller(
        user_id=membership.user_id,
        organisation_id=membership.organisation_id,
        email=membership.user.email,
        role=membership.role,
        language=membership.organisation.language,
    )
    now = datetime.now(UTC)
    # The app lists saved searches newest first.
    for age_in_weeks, search in enumerate(ORGANISATION.saved_searches, start=1):
        contact_ids = [
            derive_person_id(caller.organisation_id, email)
            for email in _list_emails(search.contacts)
        ]
        saved_search = SavedSearchCreate(
            name=search.name,
            query=search.query,
            filters=search.filters.model_copy(update={"contact_ids": contact_ids}),
            created_at=now - timedelta(weeks=age_in_weeks),
            last_run_at=now - timedelta(days=search.last_run_days_ago),
        )
        create_saved_search(session, caller, saved_search)


def _replace_groups(session: Session, source: Source) -> None:
    group_names_by_email: dict[str, list[str]] = {}
    for group_name, handles in ORGANISATION.directory_groups.items():
        for email in _list_emails(handles):
            group_names_by_email.setdefault(email, []).append(group_name)
    replace_directory_groups(session, source.organisation_id, group_names_by_email)

    for group_name, handles in ORGANISATION.source_groups.items():
        replace_source_group(session, source, group_name, _list_emails(handles))


def _list_emails(handles: list[str]) -> list[str]:
    return [PEOPLE_BY_HANDLE[handle].email for handle in handles]
