"""Create saved searches, search settings and feedback."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0002"
down_revision = "0001"


def build_membership_foreign_key() -> sa.ForeignKeyConstraint:
    columns = ["organisation_id", "user_id"]
    targets = [f"memberships.{column}" for column in columns]
    return sa.ForeignKeyConstraint(columns, targets, ondelete="CASCADE")


def upgrade() -> None:
    op.create_table(
        "saved_searches",
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("query", sa.Text, nullable=False),
        sa.Column("filters", JSONB, nullable=False),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
        sa.Column("last_run_at", sa.DateTime(timezone=True)),
        build_membership_foreign_key(),
        sa.UniqueConstraint("organisation_id", "user_id", "name"),
    )
    op.create_table(
        "search_settings",
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, primary_key=True),
        sa.Column("app_order", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("default_app_id", sa.Text, nullable=False),
        sa.Column("highlight", sa.Boolean, nullable=False),
        sa.Column("highlight_colour", sa.String(32), nullable=False),
        sa.Column("per_app_limit", sa.Integer, nullable=False),
        sa.Column("keep_history", sa.Boolean, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        build_membership_foreign_key(),
    )
    op.create_table(
        "feedback",
        sa.Column("organisation_id", sa.Uuid, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("category", sa.String(32), nullable=False),
        sa.Column("message", sa.Text, nullable=False),
        sa.Column("diagnostics", sa.JSON),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["organisation_id"], ["organisations.id"], ondelete="CASCADE"),
    )


def downgrade() -> None:
    op.drop_table("feedback")
    op.drop_table("search_settings")
    op.drop_table("saved_searches")
