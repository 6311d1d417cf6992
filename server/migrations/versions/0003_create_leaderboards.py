"""Create leaderboards"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "leaderboard_entry",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("board_id", sa.String(), nullable=False),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("is_ranked", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "period_start", "board_id"),
    )
    op.create_index(
        "ix_leaderboard_entry_ranking",
        "leaderboard_entry",
        ["board_id", "period_start", sa.literal_column("value DESC"), "user_id"],
        unique=False,
        postgresql_where=sa.text("is_ranked"),
    )
    op.create_index(
        "ix_leaderboard_entry_value",
        "leaderboard_entry",
        ["board_id", "period_start", "value"],
        unique=False,
        postgresql_where=sa.text("is_ranked"),
    )
    op.create_table(
        "leaderboard_score",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("distance_m", sa.Float(), nullable=False),
        sa.Column("class_id", sa.Uuid(), nullable=True),
        sa.Column("class_output_kj", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["session_id"], ["workout_session.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["user_account.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("session_id"),
    )
    op.create_index(
        "ix_leaderboard_score_started_at",
        "leaderboard_score",
        ["user_id", "started_at"],
        unique=False,
    )
    # Counting a rank skips the heap only for pages unchanged since the last vacuum. So vacuum
    # often, and keep few rows on a page, so that one update affects few other rows.
    op.execute(
        "ALTER TABLE leaderboard_entry SET (fillfactor = 10, "
        "autovacuum_vacuum_scale_factor = 0, autovacuum_vacuum_threshold = 1000, "
        "autovacuum_vacuum_insert_scale_factor = 0, autovacuum_vacuum_insert_threshold = 1000)"
    )


def downgrade() -> None:
    op.drop_table("leaderboard_score")
    op.drop_table("leaderboard_entry")
