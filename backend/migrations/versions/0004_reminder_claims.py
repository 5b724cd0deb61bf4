"""Create the weekly reminder claims"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "reminder_claims",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("reminder_claims_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("reminder_claims_pkey")),
    )
    op.create_index("settings_reminder_schedule_idx", "settings", ["reminder_weekday", "time_zone"])


def downgrade() -> None:
    op.drop_index("settings_reminder_schedule_idx")
    op.drop_table("reminder_claims")
