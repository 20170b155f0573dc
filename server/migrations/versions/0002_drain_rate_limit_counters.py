"""Drain rate limit counters gradually"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # The end of a fixed window would read as the drain time of a full counter.
    op.execute("DELETE FROM rate_limit_counters")
    op.drop_column("rate_limit_counters", "hit_count")


def downgrade() -> None:
    op.add_column("rate_limit_counters", sa.Column("hit_count", sa.Integer(), nullable=False, server_default="0"))
