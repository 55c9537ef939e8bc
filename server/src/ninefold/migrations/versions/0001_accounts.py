"""Create accounts, tokens, single sign-on and the catalogue."""

from uuid import UUID

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def build_reference(
    name: str, target: str, *, primary_key: bool = False, index: bool = False
) -> sa.Column[UUID]:
    """Return a required column whose row is deleted with its `target` row."""
    foreign_key = sa.ForeignKey(target, ondelete="CASCADE")
    return sa.Column(
        name, sa.Uuid, foreign_key, nullable=False, primary_key=primary_key, index=index
    )


def upgrade() -> None:
    create_account_tables()
    create_token_tables()
    create_sso_tables()
    op.create_table(
        "catalogue_entries",
        build_reference("organisation_id", "organisations.id", primary_key=True),
        sa.Column("app_id", sa.String(32), primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("deep_link_scheme", sa.Text),
        sa.Column("ios_store_url", sa.Text),
        sa.Column("android_store_url", sa.Text),
        sa.Column("web_url", sa.Text, nullable=False),
    )


def create_account_tables() -> None:
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("domain", sa.Text, nullable=False, unique=True),
        sa.Column("language", sa.Text, nullable=False),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, unique=True),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("avatar_url", sa.Text),
        sa.Column("password_hash", sa.Text),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )
    op.create_table(
        "memberships",
        build_reference("organisation_id", "organisations.id", primary_key=True),
        build_reference("user_id", "users.id", primary_key=True),
        sa.Column("role", sa.String(32), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.UniqueConstraint("user_id"),
    )


def create_token_tables() -> None:
    op.create_table(
        "token_families",
        sa.Column("id", sa.Uuid, primary_key=True),
        build_reference("user_id", "users.id", index=True),
        sa.Column(
            "sso_organisation_id", sa.Uuid, sa.ForeignKey("organisations.id", ondelete="CASCADE")
        ),
        sa.Column("last_used_token_hash", sa.LargeBinary),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.LargeBinary, primary_key=True),
        build_reference("family_id", "token_families.id", index=True),
        sa.Column("parent_token_hash", sa.LargeBinary),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "sign_in_failures",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, nullable=False, index=True),
        sa.Column("client_address", sa.Text, nullable=False, index=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def create_sso_tables() -> None:
    op.create_table(
        "sso_providers",
        build_reference("organisation_id", "organisations.id", primary_key=True),
        sa.Column("issuer", sa.Text, nullable=False),
        sa.Column("client_id", sa.Text, nullable=False),
        sa.Column("client_secret", sa.Text, nullable=False),
        sa.Column("trust_email", sa.Boolean, nullable=False),
        sa.Column("create_members", sa.Boolean, nullable=False),
    )
    op.create_table(
        "sso_identities",
        build_reference("organisation_id", "organisations.id", primary_key=True),
        sa.Column("issuer", sa.Text, primary_key=True),
        sa.Column("subject", sa.Text, primary_key=True),
        build_reference("user_id", "users.id", index=True),
    )
    op.create_table(
        "sso_requests",
        sa.Column("state_hash", sa.LargeBinary, primary_key=True),
        build_reference("organisation_id", "sso_providers.organisation_id"),
        sa.Column("nonce", sa.Text, nullable=False),
        sa.Column("code_verifier", sa.Text, nullable=False),
        sa.Column("app_redirect_uri", sa.Text, nullable=False),
        sa.Column("app_state", sa.Text, nullable=False),
        sa.Column("app_code_challenge", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "sso_codes",
        sa.Column("code_hash", sa.LargeBinary, primary_key=True),
        build_reference("organisation_id", "sso_providers.organisation_id"),
        build_reference("user_id", "users.id"),
        sa.Column("app_redirect_uri", sa.Text, nullable=False),
        sa.Column("app_code_challenge", sa.Text, nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("catalogue_entries")
    op.drop_table("sso_codes")
    op.drop_table("sso_requests")
    op.drop_table("sso_identities")
    op.drop_table("sso_providers")
    op.drop_table("sign_in_failures")
    op.drop_table("refresh_tokens")
    op.drop_table("token_families")
    op.drop_table("memberships")
    op.drop_table("users")
    op.drop_table("organisations")
