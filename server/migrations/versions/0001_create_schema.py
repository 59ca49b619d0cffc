"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision: str = "0001"
down_revision: str | None = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("email", sa.String(length=512), nullable=False),
        sa.Column("password_hash", sa.String(length=255), nullable=True),
        sa.Column("auth_subject", sa.String(length=255), nullable=False),
        sa.Column("sso_bound_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_accounts_auth_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("actor_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("entity_type", sa.String(length=32), nullable=False),
        sa.Column("entity_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column(
            "entity_name", sa.String(length=120, collation="utf8mb4_unicode_520_ci"), nullable=False
        ),
        sa.Column("action", sa.String(length=64), nullable=False),
        sa.Column("details", sa.JSON(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_audit_events_actor_id_created_at"),
        "audit_events",
        ["actor_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_created_at"), "audit_events", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_events_entity_id_created_at"),
        "audit_events",
        ["entity_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_events_entity_type_created_at"),
        "audit_events",
        ["entity_type", "created_at"],
        unique=False,
    )
    op.create_table(
        "daily_hunt_stats",
        sa.Column("location_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("hunt_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("visits", sa.Integer(), nullable=False),
        sa.Column("completions", sa.Integer(), nullable=False),
        sa.Column("revenue_cents", sa.BigInteger(), nullable=False),
        sa.Column("finisher_count", sa.Integer(), nullable=False),
        sa.Column("avg_completion_min", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("location_id", "day", "hunt_id", name=op.f("pk_daily_hunt_stats")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "daily_location_stats",
        sa.Column("location_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("visits", sa.Integer(), nullable=False),
        sa.Column("completions", sa.Integer(), nullable=False),
        sa.Column("revenue_cents", sa.BigInteger(), nullable=False),
        sa.Column("finisher_count", sa.Integer(), nullable=False),
        sa.Column("avg_completion_min", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("location_id", "day", name=op.f("pk_daily_location_stats")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "daily_stop_stats",
        sa.Column("location_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("stop_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("completions", sa.Integer(), nullable=False),
        sa.Column("completed_participant_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("location_id", "day", "stop_id", name=op.f("pk_daily_stop_stats")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "error_counters",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("app_version", sa.String(length=16), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", "other", name="appplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("error_type", sa.String(length=64), nullable=False),
        sa.Column("stack_digest", sa.String(length=64), nullable=False),
        sa.Column("stack", sa.Text(), nullable=False),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "day",
            "app_version",
            "platform",
            "error_type",
            "stack_digest",
            name=op.f("pk_error_counters"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column(
            "name", sa.String(length=120, collation="utf8mb4_unicode_520_ci"), nullable=False
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("timezone", sa.String(length=64), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "period_location_stats",
        sa.Column("period_days", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("location_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.Column("timezone", sa.String(length=64), nullable=False),
        sa.Column("daily_completions", sa.JSON(), nullable=False),
        sa.Column("visits", sa.Integer(), nullable=False),
        sa.Column("completions", sa.Integer(), nullable=False),
        sa.Column("revenue_cents", sa.BigInteger(), nullable=False),
        sa.Column("finisher_count", sa.Integer(), nullable=False),
        sa.Column("avg_completion_min", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint(
            "period_days", "location_id", name=op.f("pk_period_location_stats")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "period_top_stops",
        sa.Column("period_days", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("location_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("stop_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("completions", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint(
            "period_days", "location_id", "stop_id", name=op.f("pk_period_top_stops")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_period_top_stops_period_days_completions_stop_id"),
        "period_top_stops",
        ["period_days", "completions", "stop_id"],
        unique=False,
    )
    op.create_table(
        "rollup_watermarks",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("processed_until", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rollup_watermarks")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "screen_view_counters",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("app_version", sa.String(length=16), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", "other", name="appplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("screen_name", sa.String(length=40), nullable=False),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint(
            "day", "app_version", "platform", "screen_name", name=op.f("pk_screen_view_counters")
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_table(
        "used_sso_tokens",
        sa.Column("jti_hash", sa.String(length=64), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("jti_hash", name=op.f("pk_used_sso_tokens")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_used_sso_tokens_expires_at"), "used_sso_tokens", ["expires_at"], unique=False
    )
    op.create_table(
        "link_tokens",
        sa.Column("token_hash", sa.String(length=64), nullable=False),
        sa.Column("account_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column(
            "type",
            sa.Enum("invitation", "password_reset", name="linktype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_link_tokens_account_id")
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_link_tokens")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_link_tokens_account_id"), "link_tokens", ["account_id"], unique=False)
    op.create_index(op.f("ix_link_tokens_expires_at"), "link_tokens", ["expires_at"], unique=False)
    op.create_table(
        "outbox_mail",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("account_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column(
            "type",
            sa.Enum("invitation", "password_reset", name="linktype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "failed", name="mailstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "failure_reason",
            sa.String(length=120, collation="utf8mb4_unicode_520_ci"),
            nullable=True,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_outbox_mail_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_mail")),
        sa.UniqueConstraint("account_id", "type", name=op.f("uq_outbox_mail_account_id_type")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_outbox_mail_next_attempt_at"), "outbox_mail", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_outbox_mail_status"), "outbox_mail", ["status"], unique=False)
    op.create_table(
        "sign_ins",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("account_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_sign_ins_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_ins")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_sign_ins_account_id"), "sign_ins", ["account_id"], unique=False)
    op.create_index(op.f("ix_sign_ins_expires_at"), "sign_ins", ["expires_at"], unique=False)
    op.create_table(
        "staff_profiles",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("account_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column(
            "name", sa.String(length=120, collation="utf8mb4_unicode_520_ci"), nullable=False
        ),
        sa.Column(
            "role",
            sa.Enum(
                "director",
                "operator",
                "concierge",
                "partner",
                name="staffrole",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("active", "suspended", name="staffstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_staff_profiles_account_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_profiles")),
        sa.UniqueConstraint("account_id", name=op.f("uq_staff_profiles_account_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_staff_profiles_name"), "staff_profiles", ["name"], unique=False)
    op.create_table(
        "hunts",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("location_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column(
            "name", sa.String(length=120, collation="utf8mb4_unicode_520_ci"), nullable=False
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("starts_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ends_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=False),
        sa.Column("price_cents", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "stored_status",
            sa.Enum(
                "draft",
                "published",
                "live",
                "paused",
                "ended",
                "archived",
                name="huntstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("suspension_reason", sa.Text(), nullable=True),
        sa.Column("interrupted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("source_hunt_id", sa.Uuid(native_uuid=False), nullable=True),
        sa.Column("created_by", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["created_by"], ["staff_profiles.id"], name=op.f("fk_hunts_created_by")
        ),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_hunts_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["source_hunt_id"],
            ["hunts.id"],
            name=op.f("fk_hunts_source_hunt_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hunts")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_hunts_created_by"), "hunts", ["created_by"], unique=False)
    op.create_index(op.f("ix_hunts_ends_at"), "hunts", ["ends_at"], unique=False)
    op.create_index(op.f("ix_hunts_location_id"), "hunts", ["location_id"], unique=False)
    op.create_index(op.f("ix_hunts_source_hunt_id"), "hunts", ["source_hunt_id"], unique=False)
    op.create_index(
        op.f("ix_hunts_starts_at_id_stored_status_ends_at_name"),
        "hunts",
        ["starts_at", "id", "stored_status", "ends_at", "name"],
        unique=False,
    )
    op.create_index(
        op.f("ix_hunts_stored_status_ends_at_starts_at_name"),
        "hunts",
        ["stored_status", "ends_at", "starts_at", "name"],
        unique=False,
    )
    op.create_index(
        op.f("ix_hunts_suspension_reason"),
        "hunts",
        ["suspension_reason"],
        unique=False,
        mysql_length=1,
    )
    op.create_table(
        "shifts",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("staff_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("location_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column("opening_cash_cents", sa.BigInteger(), nullable=False),
        sa.Column("counted_cash_cents", sa.BigInteger(), nullable=True),
        sa.Column("is_open", sa.Boolean(), nullable=True),
        sa.Column("local_day", sa.Date(), nullable=False),
        sa.Column("opened_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("closed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_shifts_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_profiles.id"], name=op.f("fk_shifts_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_shifts")),
        sa.UniqueConstraint("staff_id", "is_open", name=op.f("uq_shifts_staff_id_is_open")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_shifts_local_day_opened_at"), "shifts", ["local_day", "opened_at"], unique=False
    )
    op.create_index(
        op.f("ix_shifts_location_id_local_day_opened_at"),
        "shifts",
        ["location_id", "local_day", "opened_at"],
        unique=False,
    )
    op.create_table(
        "staff_locations",
        sa.Column("staff_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("location_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.ForeignKeyConstraint(
            ["location_id"], ["locations.id"], name=op.f("fk_staff_locations_location_id")
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_profiles.id"], name=op.f("fk_staff_locations_staff_id")
        ),
        sa.PrimaryKeyConstraint("staff_id", "location_id", name=op.f("pk_staff_locations")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_staff_locations_location_id"), "staff_locations", ["location_id"], unique=False
    )
    op.create_table(
        "announcements",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("hunt_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("author_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["staff_profiles.id"], name=op.f("fk_announcements_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["hunt_id"], ["hunts.id"], name=op.f("fk_announcements_hunt_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_announcements")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_announcements_author_id"), "announcements", ["author_id"], unique=False
    )
    op.create_index(
        op.f("ix_announcements_hunt_id_created_at"),
        "announcements",
        ["hunt_id", "created_at"],
        unique=False,
    )
    op.create_table(
        "concierge_assignments",
        sa.Column("hunt_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("staff_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("assigned_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["hunt_id"],
            ["hunts.id"],
            name=op.f("fk_concierge_assignments_hunt_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_profiles.id"], name=op.f("fk_concierge_assignments_staff_id")
        ),
        sa.PrimaryKeyConstraint("hunt_id", "staff_id", name=op.f("pk_concierge_assignments")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_concierge_assignments_staff_id"),
        "concierge_assignments",
        ["staff_id"],
        unique=False,
    )
    op.create_table(
        "hunt_interruptions",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("hunt_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("started_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("ended_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["hunt_id"],
            ["hunts.id"],
            name=op.f("fk_hunt_interruptions_hunt_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_hunt_interruptions")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_hunt_interruptions_hunt_id"), "hunt_interruptions", ["hunt_id"], unique=False
    )
    op.create_table(
        "sales",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("hunt_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("location_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("staff_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("unit_price_cents", sa.BigInteger(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.String(length=3), nullable=False),
        sa.Column(
            "method",
            sa.Enum("cash", "card", name="paymentmethod", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("tendered_cents", sa.BigInteger(), nullable=True),
        sa.Column(
            "payment_ref", sa.String(length=120, collation="utf8mb4_unicode_520_ci"), nullable=True
        ),
        sa.Column("client_ref", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("receipt_token_hash", sa.String(length=64), nullable=True),
        sa.Column(
            "stored_status",
            sa.Enum(
                "pending",
                "paid",
                "failed",
                "refunded",
                name="salestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "conflict_reason",
            sa.Enum(
                "capacity_exceeded",
                "hunt_not_on_sale",
                "price_mismatch",
                "hunt_out_of_scope",
                "seller_mismatch",
                name="conflictreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("reserved_until", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("paid_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("local_day", sa.Date(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["hunt_id"], ["hunts.id"], name=op.f("fk_sales_hunt_id")),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_profiles.id"], name=op.f("fk_sales_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sales")),
        sa.UniqueConstraint("client_ref", name=op.f("uq_sales_client_ref")),
        sa.UniqueConstraint("receipt_token_hash", name=op.f("uq_sales_receipt_token_hash")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_sales_conflict_reason"), "sales", ["conflict_reason"], unique=False)
    op.create_index(
        op.f("ix_sales_hunt_id_local_day_created_at"),
        "sales",
        ["hunt_id", "local_day", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_reserved_until_hunt_id_quantity"),
        "sales",
        ["reserved_until", "hunt_id", "quantity"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_local_day_created_at"), "sales", ["local_day", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_sales_location_id_local_day_created_at"),
        "sales",
        ["location_id", "local_day", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_sales_payment_ref"), "sales", ["payment_ref"], unique=False)
    op.create_index(
        "ix_sales_report",
        "sales",
        ["local_day", "currency", "method", "location_id", "paid_at", "amount_cents"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sales_staff_id_created_at"), "sales", ["staff_id", "created_at"], unique=False
    )
    op.create_index(
        op.f("ix_sales_staff_id_location_id"), "sales", ["staff_id", "location_id"], unique=False
    )
    op.create_index(op.f("ix_sales_updated_at"), "sales", ["updated_at"], unique=False)
    op.create_table(
        "stops",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("hunt_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column(
            "title", sa.String(length=120, collation="utf8mb4_unicode_520_ci"), nullable=False
        ),
        sa.Column("clue", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["hunt_id"], ["hunts.id"], name=op.f("fk_stops_hunt_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stops")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_stops_hunt_id"), "stops", ["hunt_id"], unique=False)
    op.create_table(
        "challenges",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("stop_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column(
            "title", sa.String(length=120, collation="utf8mb4_unicode_520_ci"), nullable=False
        ),
        sa.Column(
            "type",
            sa.Enum(
                "photo",
                "pose",
                "question",
                "checkin",
                name="challengetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("instructions", sa.Text(), nullable=False),
        sa.Column(
            "answer", sa.String(length=120, collation="utf8mb4_unicode_520_ci"), nullable=True
        ),
        sa.Column("xp", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "pending",
                "approved",
                "rejected",
                name="challengestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("reject_reason", sa.Text(), nullable=True),
        sa.Column("author_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["staff_profiles.id"], name=op.f("fk_challenges_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["stop_id"], ["stops.id"], name=op.f("fk_challenges_stop_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_challenges")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_challenges_author_id"), "challenges", ["author_id"], unique=False)
    op.create_index(
        op.f("ix_challenges_status_created_at"),
        "challenges",
        ["status", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_challenges_status_stop_id"), "challenges", ["status", "stop_id"], unique=False
    )
    op.create_index(op.f("ix_challenges_stop_id"), "challenges", ["stop_id"], unique=False)
    op.create_table(
        "refunds",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("sale_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("location_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("staff_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("ticket_count", sa.Integer(), nullable=False),
        sa.Column("amount_cents", sa.BigInteger(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("local_day", sa.Date(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"], name=op.f("fk_refunds_sale_id")),
        sa.ForeignKeyConstraint(
            ["staff_id"], ["staff_profiles.id"], name=op.f("fk_refunds_staff_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_refunds")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(op.f("ix_refunds_created_at"), "refunds", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_refunds_local_day_created_at"),
        "refunds",
        ["local_day", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_refunds_location_id_local_day_created_at"),
        "refunds",
        ["location_id", "local_day", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_refunds_sale_id"), "refunds", ["sale_id"], unique=False)
    op.create_index(
        op.f("ix_refunds_staff_id_created_at"), "refunds", ["staff_id", "created_at"], unique=False
    )
    op.create_table(
        "unlock_codes",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("sale_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("hunt_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("code", sa.String(length=8), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "issued", "redeemed", "void", name="unlockcodestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("redeemed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["sale_id"], ["sales.id"], name=op.f("fk_unlock_codes_sale_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_unlock_codes")),
        sa.UniqueConstraint("code", name=op.f("uq_unlock_codes_code")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_unlock_codes_hunt_id_status"), "unlock_codes", ["hunt_id", "status"], unique=False
    )
    op.create_index(op.f("ix_unlock_codes_sale_id"), "unlock_codes", ["sale_id"], unique=False)
    op.create_table(
        "participants",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("hunt_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column(
            "display_name",
            sa.String(length=120, collation="utf8mb4_unicode_520_ci"),
            nullable=False,
        ),
        sa.Column("unlock_code_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("client_ref", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("xp_total", sa.Integer(), nullable=False),
        sa.Column("xp_reached_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("completed_stop_count", sa.Integer(), nullable=False),
        sa.Column("joined_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("last_active_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("finished_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("updated_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["hunt_id"], ["hunts.id"], name=op.f("fk_participants_hunt_id")),
        sa.ForeignKeyConstraint(
            ["unlock_code_id"], ["unlock_codes.id"], name=op.f("fk_participants_unlock_code_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_participants")),
        sa.UniqueConstraint("unlock_code_id", name=op.f("uq_participants_unlock_code_id")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_participants_hunt_id_joined_at"),
        "participants",
        ["hunt_id", "joined_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_participants_updated_at"), "participants", ["updated_at"], unique=False
    )
    op.create_table(
        "completions",
        sa.Column("id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("participant_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("challenge_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("hunt_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("stop_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("xp_awarded", sa.Integer(), nullable=False),
        sa.Column("media_file_name", sa.String(length=64), nullable=True),
        sa.Column("completed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=True),
        sa.Column("revoked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("revoke_reason", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["challenge_id"], ["challenges.id"], name=op.f("fk_completions_challenge_id")
        ),
        sa.ForeignKeyConstraint(
            ["participant_id"], ["participants.id"], name=op.f("fk_completions_participant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_completions")),
        sa.UniqueConstraint(
            "participant_id",
            "challenge_id",
            "is_active",
            name=op.f("uq_completions_participant_id_challenge_id_is_active"),
        ),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_completions_challenge_id"), "completions", ["challenge_id"], unique=False
    )
    op.create_index(
        op.f("ix_completions_hunt_id_completed_at"),
        "completions",
        ["hunt_id", "completed_at"],
        unique=False,
    )
    op.create_index(
        "ix_completions_stop_progress",
        "completions",
        ["hunt_id", "is_active", "stop_id", "participant_id", "challenge_id", "completed_at"],
        unique=False,
    )
    op.create_table(
        "wrong_answers",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("participant_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("challenge_id", sa.Uuid(native_uuid=False), nullable=False),
        sa.Column("challenge_version", sa.Integer(), nullable=False),
        sa.Column(
            "answer", sa.String(length=120, collation="utf8mb4_unicode_520_ci"), nullable=False
        ),
        sa.Column("answer_digest", sa.String(length=64), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["challenge_id"],
            ["challenges.id"],
            name=op.f("fk_wrong_answers_challenge_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["participant_id"], ["participants.id"], name=op.f("fk_wrong_answers_participant_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wrong_answers")),
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_bin",
    )
    op.create_index(
        op.f("ix_wrong_answers_challenge_id_participant_id_created_at"),
        "wrong_answers",
        ["challenge_id", "participant_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_wrong_answers_participant_id"), "wrong_answers", ["participant_id"], unique=False
    )


def downgrade() -> None:
    op.drop_table("wrong_answers")
    op.drop_table("completions")
    op.drop_table("participants")
    op.drop_table("unlock_codes")
    op.drop_table("refunds")
    op.drop_table("challenges")
    op.drop_table("stops")
    op.drop_table("sales")
    op.drop_table("hunt_interruptions")
    op.drop_table("concierge_assignments")
    op.drop_table("announcements")
    op.drop_table("staff_locations")
    op.drop_table("shifts")
    op.drop_table("hunts")
    op.drop_table("staff_profiles")
    op.drop_table("sign_ins")
    op.drop_table("outbox_mail")
    op.drop_table("link_tokens")
    op.drop_table("used_sso_tokens")
    op.drop_table("screen_view_counters")
    op.drop_table("rollup_watermarks")
    op.drop_table("period_top_stops")
    op.drop_table("period_location_stats")
    op.drop_table("locations")
    op.drop_table("error_counters")
    op.drop_table("daily_stop_stats")
    op.drop_table("daily_location_stats")
    op.drop_table("daily_hunt_stats")
    op.drop_table("audit_events")
    op.drop_table("accounts")
