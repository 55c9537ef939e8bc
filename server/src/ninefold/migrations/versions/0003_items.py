"""Create sources, groups, items and the search index."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR

revision = "0003"
down_revision = "0002"

APP_IDS = (
    "mail",
    "chat",
    "intranet",
    "docs",
    "sheets",
    "slides",
    "files",
    "meetings",
    "training",
    "mailAdmin",
)


def build_foreign_key(columns: list[str], table: str, targets: list[str]) -> sa.Constraint:
    return sa.ForeignKeyConstraint(
        columns, [f"{table}.{target}" for target in targets], ondelete="CASCADE"
    )


def build_source_foreign_key() -> sa.Constraint:
    return build_foreign_key(["organisation_id", "source_id"], "sources", ["organisation_id", "id"])


def create_sources_and_groups() -> None:
    op.create_table(
        "sources",
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("key_hash", sa.Text, index=True),
        sa.Column("last_write_at", sa.DateTime(timezone=True)),
        sa.UniqueConstraint("organisation_id", "name"),
        build_foreign_key(["organisation_id"], "organisations", ["id"]),
    )
    op.create_table(
        "group_members",
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, primary_key=True),
        sa.Column("group_id", sa.Uuid, primary_key=True),
        sa.Column("group_name", sa.Text, nullable=False),
        sa.Column("source_id", sa.Uuid),
        sa.Index(None, "group_id", "organisation_id"),
        build_foreign_key(["organisation_id"], "organisations", ["id"]),
        build_source_foreign_key(),
    )


def create_items() -> None:
    op.create_table(
        "items",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("source_id", sa.Uuid, nullable=False),
        sa.Column("external_id", sa.Text, nullable=False),
        sa.Column("fingerprint", sa.LargeBinary, nullable=False),
        sa.Column("principal_ids", ARRAY(sa.Uuid), nullable=False),
        sa.Column("app_id", sa.String(32), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("body", sa.Text, nullable=False),
        sa.Column("contacts", JSONB, nullable=False),
        sa.Column("modified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("web_url", sa.Text),
        sa.Column("deep_link", sa.Text),
        sa.Column("comment_count", sa.Integer),
        sa.Column("content_hash", sa.Text),
        sa.Column("file_size", sa.BigInteger),
        sa.Column("mime_type", sa.Text),
        sa.Column("file_text", sa.Text, nullable=False),
        sa.Column("thumbnail_key", sa.Text),
        sa.Index(None, "source_id", "organisation_id"),
        build_source_foreign_key(),
    )


def create_search_entries() -> None:
    op.create_table(
        "search_entries",
        sa.Column("item_id", sa.Uuid, primary_key=True),
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("app_id", sa.String(32), primary_key=True),
        sa.Column("modified_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_overflowing", sa.Boolean, nullable=False),
        sa.Column("title_vector", TSVECTOR, nullable=False),
        sa.Column("principal_ids", ARRAY(sa.Uuid), nullable=False),
        sa.Column("lexemes", TSVECTOR, nullable=False),
        sa.Column("normalised_text", sa.Text, nullable=False),
        build_foreign_key(["item_id", "organisation_id"], "items", ["id", "organisation_id"]),
        postgresql_partition_by="LIST (app_id)",
    )
    # Long values move out of the row uncompressed, which keeps scans narrow and rechecks quick.
    op.execute(
        "ALTER TABLE search_entries ALTER lexemes SET STORAGE EXTERNAL,"
        " ALTER normalised_text SET STORAGE EXTERNAL, ALTER title_vector SET STORAGE MAIN"
    )
    indexed_columns = ["lexemes", "principal_ids"]
    for app_id in APP_IDS:
        partition = f"search_entries_{app_id.lower()}"
        op.execute(
            f"CREATE TABLE {partition} PARTITION OF search_entries FOR VALUES IN ('{app_id}')"
        )
        op.create_index(f"{partition}_gin", partition, indexed_columns, postgresql_using="gin")
    # This adopts the partitions' indexes, which keep their names.
    op.create_index(None, "search_entries", indexed_columns, postgresql_using="gin")


def create_lookup_tables() -> None:
    op.create_table(
        "index_states",
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("app_id", sa.String(32), primary_key=True),
        sa.Column("newest_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("estimated_item_count", sa.BigInteger, nullable=False),
        build_foreign_key(["organisation_id"], "organisations", ["id"]),
    )
    op.create_table(
        "vocabulary_terms",
        sa.Column("term", sa.Text(collation="C"), primary_key=True),
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("stem", sa.Text(collation="C"), nullable=False),
        sa.Column("estimated_item_count", sa.BigInteger, nullable=False, server_default="0"),
        sa.Index(None, "stem", "organisation_id"),
    )
    membership_columns = ["organisation_id", "user_id"]
    op.create_table(
        "member_names",
        sa.Column("contact_id", sa.Uuid, primary_key=True),
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False, index=True),
        sa.Column("name_vector", TSVECTOR, nullable=False),
        sa.Index(
            None, "name_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
        ),
        build_foreign_key(membership_columns, "memberships", membership_columns),
    )


def upgrade() -> None:
    create_sources_and_groups()
    create_items()
    create_search_entries()
    create_lookup_tables()


def downgrade() -> None:
    for table in ("member_names", "vocabulary_terms", "index_states", "search_entries"):
        op.drop_table(table)
    for table in ("items", "group_members", "sources"):
        op.drop_table(table)
