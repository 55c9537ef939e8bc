"""Create the settings and manifests of imports."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0005"
down_revision = "0004"


def build_source_foreign_key() -> sa.ForeignKeyConstraint:
    targets = ["sources.organisation_id", "sources.id"]
    return sa.ForeignKeyConstraint(["organisation_id", "source_id"], targets, ondelete="CASCADE")


def upgrade() -> None:
    op.create_table(
        "import_settings",
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("source_id", sa.Uuid, primary_key=True),
        sa.Column("importer_name", sa.Text, nullable=False),
        sa.Column("acl", JSONB, nullable=False),
        sa.Column("removal_timestamps_by_email", JSONB, nullable=False),
        build_source_foreign_key(),
    )
    op.create_table(
        "manifest_files",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("source_id", sa.Uuid, nullable=False),
        sa.Column("path_id", sa.Uuid, nullable=False),
        sa.Column("signature", sa.LargeBinary),
        build_source_foreign_key(),
    )
    op.create_index(None, "manifest_files", ["organisation_id", "source_id"])
    op.create_table(
        "manifest_entries",
        sa.Column("file_id", sa.Uuid, primary_key=True),
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("external_id", sa.Text(collation="C"), primary_key=True),
        sa.Column("source_id", sa.Uuid, nullable=False),
        sa.Column("path_id", sa.Uuid, nullable=False),
        sa.Column("acl_kind", sa.String(32), nullable=False),
        sa.Column("is_stale", sa.Boolean, nullable=False),
        sa.ForeignKeyConstraint(
            ["file_id", "organisation_id"],
            ["manifest_files.id", "manifest_files.organisation_id"],
            ondelete="CASCADE",
        ),
    )
    op.create_index(None, "manifest_entries", ["external_id", "source_id"])


def downgrade() -> None:
    for table_name in ("manifest_entries", "manifest_files", "import_settings"):
        op.drop_table(table_name)
