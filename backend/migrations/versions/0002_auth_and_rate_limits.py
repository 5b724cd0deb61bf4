"""Create refresh tokens, mailed codes and rate limit counters"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("rate_limit_counters_pkey")),
    )
    op.create_index(
        op.f("rate_limit_counters_expires_at_idx"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "mailed_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_verification",
                "password_reset",
                name="codepurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("mailed_codes_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("mailed_codes_pkey")),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("refresh_session_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["refresh_session_id"],
            ["refresh_sessions.id"],
            name=op.f("refresh_tokens_refresh_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("refresh_tokens_pkey")),
    )
    op.create_index(
        op.f("refresh_tokens_refresh_session_id_idx"),
        "refresh_tokens",
        ["refresh_session_id"],
        unique=False,
    )
    op.add_column("refresh_sessions", sa.Column("generation", sa.Integer(), nullable=False))
    op.add_column(
        "refresh_sessions", sa.Column("idempotency_key_hash", sa.LargeBinary(), nullable=True)
    )
    op.add_column(
        "refresh_sessions", sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False)
    )


def downgrade() -> None:
    op.drop_column("refresh_sessions", "rotated_at")
    op.drop_column("refresh_sessions", "idempotency_key_hash")
    op.drop_column("refresh_sessions", "generation")
    op.drop_index(op.f("refresh_tokens_refresh_session_id_idx"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_table("mailed_codes")
    op.drop_index(op.f("rate_limit_counters_expires_at_idx"), table_name="rate_limit_counters")
    op.drop_table("rate_limit_counters")
