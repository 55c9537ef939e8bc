from sqlalchemy.orm import Session

from ninefold.accounts.models import Membership
from ninefold.groups.service import remove_from_groups
from ninefold.importers.settings import revoke_import_grants
from ninefold.items.service import revoke_grants


def remove_member(session: Session, membership: Membership) -> None:
    """Delete the member's account and access, so that a later owner of the email inherits nothing.

    Tokens, linked identities, saved searches and settings are deleted by their foreign keys.
    """
    email = membership.user.email
    revoke_grants(session, membership.organisation_id, email)
    revoke_import_grants(session, membership.organisation_id, email)
    remove_from_groups(session, membership.organisation_id, email)
    session.delete(membership.user)
