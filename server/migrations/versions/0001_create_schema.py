"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "address_datasets",
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_address_datasets")),
    )
    op.create_table(
        "address_localities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "precision",
            sa.Enum(
                "coordinates",
                "confirmed_pin",
                "house",
                "street",
                "postcode",
                "town",
                name="precision",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_address_localities")),
    )
    op.create_index(op.f("ix_address_localities_key"), "address_localities", ["key"], unique=False)
    op.create_table(
        "address_street_spellings",
        sa.Column("spelling", sa.Text(collation="C"), nullable=False),
        sa.Column("core_key", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("spelling", "core_key", name=op.f("pk_address_street_spellings")),
    )
    op.create_table(
        "address_streets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_key", sa.Text(), nullable=False),
        sa.Column("core_key", sa.Text(collation="C"), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("town_key", sa.Text(), nullable=False),
        sa.Column("region", sa.Text(), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("postcode_key", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_address_streets")),
    )
    op.create_index(op.f("ix_address_streets_core_key"), "address_streets", ["core_key"], unique=False)
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("phone_region", sa.Text(), nullable=False),
        sa.Column(
            "distance_unit", sa.Enum("km", "mi", name="distanceunit", native_enum=False, length=32), nullable=False
        ),
        sa.Column("average_speed_kmh", sa.Double(), nullable=False),
        sa.Column("language", sa.Enum("en", "fr", "ar", name="language", native_enum=False, length=32), nullable=False),
        sa.Column("email_on_underway", sa.Boolean(), nullable=False),
        sa.Column("email_on_delivered", sa.Boolean(), nullable=False),
        sa.Column("email_on_failed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("hit_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "address_houses",
        sa.Column("street_id", sa.Uuid(), nullable=False),
        sa.Column("number_key", sa.Text(collation="C"), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("number_value", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["street_id"], ["address_streets.id"], name=op.f("fk_address_houses_street_id")),
        sa.PrimaryKeyConstraint("street_id", "number_key", name=op.f("pk_address_houses")),
    )
    op.create_table(
        "attention_marks",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("dismissed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_attention_marks_company_id")),
        sa.PrimaryKeyConstraint("company_id", "key", name=op.f("pk_attention_marks")),
    )
    op.create_table(
        "confirmed_pins",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("address_key", sa.Text(collation="C"), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_confirmed_pins_company_id")),
        sa.PrimaryKeyConstraint("company_id", "address_key", name=op.f("pk_confirmed_pins")),
    )
    op.create_index(
        op.f("ix_confirmed_pins_company_id_confirmed_at"),
        "confirmed_pins",
        ["company_id", "confirmed_at"],
        unique=False,
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_customers_company_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint("company_id", "account_number", name=op.f("uq_customers_company_id_account_number")),
    )
    op.create_index(
        op.f("ix_customers_company_id_search_text_id"), "customers", ["company_id", "search_text", "id"], unique=False
    )
    op.create_index(
        op.f("ix_customers_search_text"),
        "customers",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "email_opt_outs",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_email_opt_outs_company_id")),
        sa.PrimaryKeyConstraint("company_id", "email_hash", name=op.f("pk_email_opt_outs")),
    )
    op.create_table(
        "import_layouts",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("header_hash", sa.Text(), nullable=False),
        sa.Column("column_indexes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "grouping",
            sa.Enum(
                "task_ref", "driver", "zone", "postcode", "none", name="importgrouping", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_import_layouts_company_id")),
        sa.PrimaryKeyConstraint("company_id", "header_hash", name=op.f("pk_import_layouts")),
    )
    op.create_table(
        "imports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("is_large", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "reading",
                "checking",
                "in_review",
                "failed",
                "saved",
                "published",
                name="importstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "error_code",
            sa.Enum(
                "invalid_request",
                "unauthorized",
                "forbidden",
                "not_found",
                "payload_too_large",
                "rate_limited",
                "server_error",
                "service_unavailable",
                "client_id_reused",
                "invalid_phone",
                "invalid_sign_in_code",
                "sign_in_code_expired",
                "mail_unavailable",
                "member_exists",
                "last_admin",
                "customer_required",
                "account_number_exists",
                "task_in_progress",
                "invalid_image",
                "image_too_large",
                "media_not_found",
                "reference_exists",
                "driver_required",
                "stops_required",
                "stop_incomplete",
                "too_many_stops",
                "stale_version",
                "invalid_task_status",
                "stop_not_editable",
                "stop_rescheduled",
                "stop_already_delivered",
                "conflict_resolved",
                "date_in_past",
                "export_too_large",
                "task_cancelled",
                "task_reassigned",
                "task_not_accepted",
                "task_completed",
                "task_scheduled",
                "task_not_in_progress",
                "stop_withdrawn",
                "stop_not_pending",
                "stop_not_reopenable",
                "another_stop_active",
                "attempt_not_active",
                "already_arrived",
                "arrival_required",
                "attempt_has_receipt",
                "receipt_required",
                "feedback_required",
                "receipt_mode_not_allowed",
                "receiver_name_required",
                "receipt_image_required",
                "invalid_receipt_code",
                "import_file_too_large",
                "import_unpacked_too_large",
                "import_too_many_rows",
                "import_too_many_columns",
                "import_too_many_sheets",
                "import_not_spreadsheet",
                "import_legacy_workbook",
                "import_damaged_workbook",
                "import_malformed_csv",
                "import_header_missing",
                "import_no_rows",
                "import_failed",
                "import_not_editable",
                "import_not_ready",
                name="errorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("error_row_number", sa.Integer(), nullable=True),
        sa.Column("retry_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sheet_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("headers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sample_values", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("sheet_name", sa.Text(), nullable=True),
        sa.Column("column_indexes", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column(
            "grouping",
            sa.Enum(
                "task_ref", "driver", "zone", "postcode", "none", name="importgrouping", native_enum=False, length=32
            ),
            nullable=True,
        ),
        sa.Column(
            "date_order",
            sa.Enum("day_first", "month_first", name="dateorder", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("default_date", sa.Date(), nullable=True),
        sa.Column("default_receipt_modes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("shipper_id", sa.Uuid(), nullable=True),
        sa.Column(
            "detected_date_order",
            sa.Enum("day_first", "month_first", name="dateorder", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_task_count", sa.Integer(), nullable=False),
        sa.Column("created_stop_count", sa.Integer(), nullable=False),
        sa.Column("created_customer_count", sa.Integer(), nullable=False),
        sa.Column("first_delivery_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_imports_company_id")),
        sa.ForeignKeyConstraint(["shipper_id"], ["customers.id"], name=op.f("fk_imports_shipper_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_imports")),
        sa.UniqueConstraint("company_id", "client_id", name=op.f("uq_imports_company_id_client_id")),
    )
    op.create_index(op.f("ix_imports_company_id_content_hash"), "imports", ["company_id", "content_hash"], unique=False)
    op.create_index(op.f("ix_imports_company_id_created_at"), "imports", ["company_id", "created_at"], unique=False)
    op.create_index(op.f("ix_imports_status_updated_at"), "imports", ["status", "updated_at"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("auth_user_id", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "dispatcher", "driver", "customer", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("language", sa.Enum("en", "fr", "ar", name="language", native_enum=False, length=32), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(role = 'customer') = (customer_id IS NOT NULL)", name=op.f("ck_members_customer_link")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_members_company_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name=op.f("fk_members_customer_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("email", "company_id", name=op.f("uq_members_email_company_id")),
    )
    op.create_index(op.f("ix_members_company_id_role"), "members", ["company_id", "role"], unique=False)
    op.create_index(op.f("ix_members_customer_id"), "members", ["customer_id"], unique=False)
    op.create_table(
        "driver_positions",
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["members.id"], name=op.f("fk_driver_positions_driver_id")),
        sa.PrimaryKeyConstraint("driver_id", name=op.f("pk_driver_positions")),
    )
    op.create_table(
        "import_tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("group_key", sa.Text(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("delivery_date", sa.Date(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("is_driver_chosen", sa.Boolean(), nullable=False),
        sa.Column("unmatched_drivers", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(["driver_id"], ["members.id"], name=op.f("fk_import_tasks_driver_id")),
        sa.ForeignKeyConstraint(
            ["import_id"], ["imports.id"], name=op.f("fk_import_tasks_import_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_import_tasks")),
    )
    op.create_index(op.f("ix_import_tasks_import_id"), "import_tasks", ["import_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "task_accepted",
                "task_declined",
                "feedback_filed",
                "task_completed",
                "sync_conflict",
                "stop_late",
                "driver_silent",
                "task_assigned",
                "task_changed",
                "task_reassigned",
                "task_cancelled",
                "stop_underway",
                "stop_delivered",
                "stop_partial",
                "stop_failed",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column("stop_id", sa.Uuid(), nullable=True),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("parameters", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["members.id"], name=op.f("fk_notifications_driver_id")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_notifications_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_member_id_id"), "notifications", ["member_id", "id"], unique=False)
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_table(
        "session_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sign_in_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_session_tokens_member_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_session_tokens")),
    )
    op.create_index(op.f("ix_session_tokens_member_id"), "session_tokens", ["member_id"], unique=False)
    op.create_index(op.f("ix_session_tokens_sign_in_id"), "session_tokens", ["sign_in_id"], unique=False)
    op.create_table(
        "tasks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("content_hash", sa.Text(), nullable=True),
        sa.Column("ref", sa.Text(), nullable=False),
        sa.Column("delivery_date", sa.Date(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("former_driver_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "assigned",
                "accepted",
                "declined",
                "in_progress",
                "completed",
                "cancelled",
                name="taskstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("decline_reason", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("status = 'draft' OR driver_id IS NOT NULL", name=op.f("ck_tasks_published_driver")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_tasks_company_id")),
        sa.ForeignKeyConstraint(["created_by"], ["members.id"], name=op.f("fk_tasks_created_by")),
        sa.ForeignKeyConstraint(["driver_id"], ["members.id"], name=op.f("fk_tasks_driver_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tasks")),
        sa.UniqueConstraint("company_id", "client_id", name=op.f("uq_tasks_company_id_client_id")),
        sa.UniqueConstraint("company_id", "delivery_date", "ref", name=op.f("uq_tasks_company_id_delivery_date_ref")),
    )
    op.create_index(
        op.f("ix_tasks_company_id_status_delivery_date"),
        "tasks",
        ["company_id", "status", "delivery_date"],
        unique=False,
    )
    op.create_index(op.f("ix_tasks_driver_id_delivery_date"), "tasks", ["driver_id", "delivery_date"], unique=False)
    op.create_index(
        op.f("ix_tasks_driver_id_status_updated_at"), "tasks", ["driver_id", "status", "updated_at"], unique=False
    )
    op.create_index(
        op.f("ix_tasks_search_text"),
        "tasks",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_table(
        "import_stops",
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column("source_rows", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_checked", sa.Boolean(), nullable=False),
        sa.Column("edits", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_reviewed", sa.Boolean(), nullable=False),
        sa.Column("skip_choice", sa.Boolean(), nullable=True),
        sa.Column("accepted_duplicate_code", sa.Text(), nullable=True),
        sa.Column("errors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "skip_reason",
            sa.Enum("cancelled", "no_values", name="skipreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("delivery_date", sa.Date(), nullable=True),
        sa.Column("order_reference", sa.Text(), nullable=True),
        sa.Column("customer_name", sa.Text(), nullable=True),
        sa.Column("account_number", sa.Text(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column("recipient_email", sa.Text(), nullable=True),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=True),
        sa.Column("expected_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("receipt_modes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("window_start", sa.Time(), nullable=True),
        sa.Column("window_end", sa.Time(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("duplicate_code", sa.Text(), nullable=True),
        sa.Column("duplicate_row_number", sa.Integer(), nullable=True),
        sa.Column(
            "pin_status",
            sa.Enum(
                "missing",
                "unconfirmed",
                "approximate",
                "confirmed",
                name="importpinstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column(
            "precision",
            sa.Enum(
                "coordinates",
                "confirmed_pin",
                "house",
                "street",
                "postcode",
                "town",
                name="precision",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("match_label", sa.Text(), nullable=True),
        sa.Column("driver_text", sa.Text(), nullable=True),
        sa.Column("group_label", sa.Text(), nullable=True),
        sa.Column("group_key", sa.Text(), nullable=True),
        sa.Column("task_id", sa.Uuid(), nullable=True),
        sa.Column(
            "is_skipped",
            sa.Boolean(),
            sa.Computed("coalesce(skip_choice, skip_reason IS NOT NULL)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum("to_fix", "to_check", "ready", "skipped", name="importstopstate", native_enum=False, length=32),
            sa.Computed(
                "CASE WHEN coalesce(skip_choice, skip_reason IS NOT NULL) THEN 'skipped' WHEN errors <> '[]' OR pin_status = 'missing' THEN 'to_fix' WHEN pin_status = 'unconfirmed' OR duplicate_code IS NOT NULL THEN 'to_check' ELSE 'ready' END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["import_id"], ["imports.id"], name=op.f("fk_import_stops_import_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["task_id"], ["import_tasks.id"], name=op.f("fk_import_stops_task_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("import_id", "row_number", name=op.f("pk_import_stops")),
    )
    op.create_index(op.f("ix_import_stops_task_id"), "import_stops", ["task_id"], unique=False)
    op.create_table(
        "socket_connections",
        sa.Column("socket_id", sa.Text(), nullable=False),
        sa.Column("token_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["token_id"], ["session_tokens.id"], name=op.f("fk_socket_connections_token_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("socket_id", name=op.f("pk_socket_connections")),
    )
    op.create_index(op.f("ix_socket_connections_token_id"), "socket_connections", ["token_id"], unique=False)
    op.create_table(
        "stops",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("address_key", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("pin_is_approximate", sa.Boolean(), nullable=False),
        sa.Column("contact_phone", sa.Text(), nullable=True),
        sa.Column("order_reference", sa.Text(), nullable=True),
        sa.Column("recipient_name", sa.Text(), nullable=True),
        sa.Column("recipient_email", sa.Text(), nullable=True),
        sa.Column("window_start", sa.Time(), nullable=True),
        sa.Column("window_end", sa.Time(), nullable=True),
        sa.Column("expected_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("allowed_receipt_modes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("former_receipt_modes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "underway",
                "arrived",
                "delivered",
                "partial",
                "failed",
                name="stopstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("active_driver_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_id", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("loaded_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("receipt_code", sa.Text(), nullable=True),
        sa.Column("code_mismatch_count", sa.Integer(), nullable=False),
        sa.Column(
            "issue_category",
            sa.Enum(
                "recipient_absent",
                "address_wrong",
                "refused",
                "damaged",
                "partial",
                "other",
                name="feedbackcategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "close_reason",
            sa.Enum("not_attempted", "moved", name="closereason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("is_recorded_by_office", sa.Boolean(), nullable=False),
        sa.Column("eta", sa.DateTime(timezone=True), nullable=True),
        sa.Column("eta_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("underway_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("delivery_id", sa.Uuid(), nullable=False),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(status IN ('underway', 'arrived')) = (active_driver_id IS NOT NULL)", name=op.f("ck_stops_active_driver")
        ),
        sa.CheckConstraint("(lat IS NULL) = (lng IS NULL)", name=op.f("ck_stops_coordinates")),
        sa.CheckConstraint("window_start < window_end", name=op.f("ck_stops_window")),
        sa.ForeignKeyConstraint(["active_driver_id"], ["members.id"], name=op.f("fk_stops_active_driver_id")),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_stops_company_id")),
        sa.ForeignKeyConstraint(["customer_id"], ["customers.id"], name=op.f("fk_stops_customer_id")),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_stops_task_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stops")),
        sa.UniqueConstraint("active_driver_id", name=op.f("uq_stops_active_driver_id")),
        sa.UniqueConstraint(
            "task_id", "number", deferrable=True, initially="DEFERRED", name=op.f("uq_stops_task_id_number")
        ),
    )
    op.create_index(
        "ix_stops_code_mismatches",
        "stops",
        ["company_id", "arrived_at"],
        unique=False,
        postgresql_where=sa.text("code_mismatch_count > 0"),
    )
    op.create_index(op.f("ix_stops_company_id_address_key"), "stops", ["company_id", "address_key"], unique=False)
    op.create_index(op.f("ix_stops_company_id_sequence"), "stops", ["company_id", "sequence"], unique=False)
    op.create_index(op.f("ix_stops_customer_id_sequence"), "stops", ["customer_id", "sequence"], unique=False)
    op.create_index(op.f("ix_stops_delivery_id"), "stops", ["delivery_id"], unique=False)
    op.create_index(
        op.f("ix_stops_search_text"),
        "stops",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_stops_undelivered",
        "stops",
        ["company_id", "completed_at"],
        unique=False,
        postgresql_where=sa.text("status IN ('failed', 'partial')"),
    )
    op.create_index("uq_stops_current", "stops", ["delivery_id"], unique=True, postgresql_where=sa.text("is_current"))
    op.create_table(
        "attempts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("arrived_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("arrival_lat", sa.Double(), nullable=True),
        sa.Column("arrival_lng", sa.Double(), nullable=True),
        sa.Column("arrival_distance_m", sa.Double(), nullable=True),
        sa.Column("arrival_flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "delivered",
                "partial",
                "failed",
                "retry",
                "released",
                "interrupted",
                name="attemptoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("office_reason", sa.Text(), nullable=True),
        sa.Column("is_corrected", sa.Boolean(), nullable=False),
        sa.Column(
            "conflict_status",
            sa.Enum("open", "applied", "dismissed", name="conflictstatus", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "refusal_code",
            sa.Enum(
                "invalid_request",
                "unauthorized",
                "forbidden",
                "not_found",
                "payload_too_large",
                "rate_limited",
                "server_error",
                "service_unavailable",
                "client_id_reused",
                "invalid_phone",
                "invalid_sign_in_code",
                "sign_in_code_expired",
                "mail_unavailable",
                "member_exists",
                "last_admin",
                "customer_required",
                "account_number_exists",
                "task_in_progress",
                "invalid_image",
                "image_too_large",
                "media_not_found",
                "reference_exists",
                "driver_required",
                "stops_required",
                "stop_incomplete",
                "too_many_stops",
                "stale_version",
                "invalid_task_status",
                "stop_not_editable",
                "stop_rescheduled",
                "stop_already_delivered",
                "conflict_resolved",
                "date_in_past",
                "export_too_large",
                "task_cancelled",
                "task_reassigned",
                "task_not_accepted",
                "task_completed",
                "task_scheduled",
                "task_not_in_progress",
                "stop_withdrawn",
                "stop_not_pending",
                "stop_not_reopenable",
                "another_stop_active",
                "attempt_not_active",
                "already_arrived",
                "arrival_required",
                "attempt_has_receipt",
                "receipt_required",
                "feedback_required",
                "receipt_mode_not_allowed",
                "receiver_name_required",
                "receipt_image_required",
                "invalid_receipt_code",
                "import_file_too_large",
                "import_unpacked_too_large",
                "import_too_many_rows",
                "import_too_many_columns",
                "import_too_many_sheets",
                "import_not_spreadsheet",
                "import_legacy_workbook",
                "import_damaged_workbook",
                "import_malformed_csv",
                "import_header_missing",
                "import_no_rows",
                "import_failed",
                "import_not_editable",
                "import_not_ready",
                name="errorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["actor_id"], ["members.id"], name=op.f("fk_attempts_actor_id")),
        sa.ForeignKeyConstraint(["stop_id"], ["stops.id"], name=op.f("fk_attempts_stop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attempts")),
    )
    op.create_index(
        "ix_attempts_flagged_arrivals",
        "attempts",
        ["arrived_at"],
        unique=False,
        postgresql_where=sa.text("cardinality(arrival_flags) > 0"),
    )
    op.create_index(
        "ix_attempts_open_conflicts",
        "attempts",
        ["stop_id"],
        unique=False,
        postgresql_where=sa.text("conflict_status = 'open'"),
    )
    op.create_index(op.f("ix_attempts_stop_id"), "attempts", ["stop_id"], unique=False)
    op.create_table(
        "media",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_media_company_id")),
        sa.ForeignKeyConstraint(["stop_id"], ["stops.id"], name=op.f("fk_media_stop_id")),
        sa.ForeignKeyConstraint(["uploader_id"], ["members.id"], name=op.f("fk_media_uploader_id")),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_media")),
        sa.UniqueConstraint("uploader_id", "client_id", name=op.f("uq_media_uploader_id_client_id")),
    )
    op.create_index(
        "ix_media_unattached", "media", ["created_at"], unique=False, postgresql_where=sa.text("stop_id IS NULL")
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invitation",
                "stop_underway",
                "stop_delivered",
                "stop_failed",
                name="emailkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("stop_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "sent", "skipped", "refused", name="emailstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("next_try_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(member_id IS NULL) <> (stop_id IS NULL)", name=op.f("ck_outgoing_emails_subject")),
        sa.ForeignKeyConstraint(["member_id"], ["members.id"], name=op.f("fk_outgoing_emails_member_id")),
        sa.ForeignKeyConstraint(["stop_id"], ["stops.id"], name=op.f("fk_outgoing_emails_stop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )
    op.create_index(
        "ix_outgoing_emails_pending",
        "outgoing_emails",
        ["next_try_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_outgoing_emails_stop_id"), "outgoing_emails", ["stop_id"], unique=False)
    op.create_table(
        "task_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=True),
        sa.Column("task_id", sa.Uuid(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_id", sa.Text(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "accepted",
                "declined",
                "loaded",
                "stop_underway",
                "stop_released",
                "arrived",
                "scanned",
                "receipt",
                "feedback",
                "feedback_withdrawn",
                "completed",
                "stop_reopened",
                "route_ended",
                "published",
                "edited",
                "reassigned",
                "cancelled",
                "stop_added",
                "stop_withdrawn",
                "stop_moved",
                "stop_rescheduled",
                "pin_moved",
                "outcome_recorded",
                "conflict_applied",
                "conflict_dismissed",
                "task_completed",
                name="eventtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("distance_m", sa.Double(), nullable=True),
        sa.Column("flags", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "refusal_code",
            sa.Enum(
                "invalid_request",
                "unauthorized",
                "forbidden",
                "not_found",
                "payload_too_large",
                "rate_limited",
                "server_error",
                "service_unavailable",
                "client_id_reused",
                "invalid_phone",
                "invalid_sign_in_code",
                "sign_in_code_expired",
                "mail_unavailable",
                "member_exists",
                "last_admin",
                "customer_required",
                "account_number_exists",
                "task_in_progress",
                "invalid_image",
                "image_too_large",
                "media_not_found",
                "reference_exists",
                "driver_required",
                "stops_required",
                "stop_incomplete",
                "too_many_stops",
                "stale_version",
                "invalid_task_status",
                "stop_not_editable",
                "stop_rescheduled",
                "stop_already_delivered",
                "conflict_resolved",
                "date_in_past",
                "export_too_large",
                "task_cancelled",
                "task_reassigned",
                "task_not_accepted",
                "task_completed",
                "task_scheduled",
                "task_not_in_progress",
                "stop_withdrawn",
                "stop_not_pending",
                "stop_not_reopenable",
                "another_stop_active",
                "attempt_not_active",
                "already_arrived",
                "arrival_required",
                "attempt_has_receipt",
                "receipt_required",
                "feedback_required",
                "receipt_mode_not_allowed",
                "receiver_name_required",
                "receipt_image_required",
                "invalid_receipt_code",
                "import_file_too_large",
                "import_unpacked_too_large",
                "import_too_many_rows",
                "import_too_many_columns",
                "import_too_many_sheets",
                "import_not_spreadsheet",
                "import_legacy_workbook",
                "import_damaged_workbook",
                "import_malformed_csv",
                "import_header_missing",
                "import_no_rows",
                "import_failed",
                "import_not_editable",
                "import_not_ready",
                name="errorcode",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_conflict", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["members.id"], name=op.f("fk_task_events_actor_id")),
        sa.ForeignKeyConstraint(["driver_id"], ["members.id"], name=op.f("fk_task_events_driver_id")),
        sa.ForeignKeyConstraint(["stop_id"], ["stops.id"], name=op.f("fk_task_events_stop_id")),
        sa.ForeignKeyConstraint(["task_id"], ["tasks.id"], name=op.f("fk_task_events_task_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_task_events")),
    )
    op.create_index(op.f("ix_task_events_task_id_sequence"), "task_events", ["task_id", "sequence"], unique=False)
    op.create_table(
        "tracking_links",
        sa.Column("delivery_id", sa.Uuid(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=True),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["stop_id"], ["stops.id"], name=op.f("fk_tracking_links_stop_id")),
        sa.PrimaryKeyConstraint("delivery_id", name=op.f("pk_tracking_links")),
        sa.UniqueConstraint("token", name=op.f("uq_tracking_links_token")),
    )
    op.create_table(
        "feedback",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "recipient_absent",
                "address_wrong",
                "refused",
                "damaged",
                "partial",
                "other",
                name="feedbackcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("photo_keys", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum("retry", "partial", "failed", name="feedbackoutcome", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("undelivered_codes", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_refused", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["attempt_id"], ["attempts.id"], name=op.f("fk_feedback_attempt_id")),
        sa.ForeignKeyConstraint(["stop_id"], ["stops.id"], name=op.f("fk_feedback_stop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback")),
    )
    op.create_index(op.f("ix_feedback_attempt_id"), "feedback", ["attempt_id"], unique=False)
    op.create_table(
        "receipts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Text(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum("signature", "photo_slip", "code", name="receiptmode", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("receiver_name", sa.Text(), nullable=False),
        sa.Column("image_key", sa.Text(), nullable=True),
        sa.Column("code", sa.Text(), nullable=True),
        sa.Column("code_verified", sa.Boolean(), nullable=True),
        sa.Column("remark", sa.Text(), nullable=True),
        sa.Column("captured_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("is_refused", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["attempt_id"], ["attempts.id"], name=op.f("fk_receipts_attempt_id")),
        sa.ForeignKeyConstraint(["image_key"], ["media.key"], name=op.f("fk_receipts_image_key")),
        sa.ForeignKeyConstraint(["stop_id"], ["stops.id"], name=op.f("fk_receipts_stop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_receipts")),
    )
    op.create_index(op.f("ix_receipts_attempt_id"), "receipts", ["attempt_id"], unique=False)
    op.create_index(op.f("ix_receipts_image_key"), "receipts", ["image_key"], unique=False)
    op.create_table(
        "scan_records",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("stop_id", sa.Uuid(), nullable=False),
        sa.Column("attempt_id", sa.Text(), nullable=True),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("matched", sa.Boolean(), nullable=False),
        sa.Column("matched_code", sa.Text(), nullable=True),
        sa.Column("scanned_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["attempt_id"], ["attempts.id"], name=op.f("fk_scan_records_attempt_id")),
        sa.ForeignKeyConstraint(["stop_id"], ["stops.id"], name=op.f("fk_scan_records_stop_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scan_records")),
    )
    op.create_index(op.f("ix_scan_records_attempt_id"), "scan_records", ["attempt_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_scan_records_attempt_id"), table_name="scan_records")
    op.drop_table("scan_records")
    op.drop_index(op.f("ix_receipts_image_key"), table_name="receipts")
    op.drop_index(op.f("ix_receipts_attempt_id"), table_name="receipts")
    op.drop_table("receipts")
    op.drop_index(op.f("ix_feedback_attempt_id"), table_name="feedback")
    op.drop_table("feedback")
    op.drop_table("tracking_links")
    op.drop_index(op.f("ix_task_events_task_id_sequence"), table_name="task_events")
    op.drop_table("task_events")
    op.drop_index(op.f("ix_outgoing_emails_stop_id"), table_name="outgoing_emails")
    op.drop_index(
        "ix_outgoing_emails_pending", table_name="outgoing_emails", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_table("outgoing_emails")
    op.drop_index("ix_media_unattached", table_name="media", postgresql_where=sa.text("stop_id IS NULL"))
    op.drop_table("media")
    op.drop_index(op.f("ix_attempts_stop_id"), table_name="attempts")
    op.drop_index(
        "ix_attempts_open_conflicts", table_name="attempts", postgresql_where=sa.text("conflict_status = 'open'")
    )
    op.drop_index(
        "ix_attempts_flagged_arrivals",
        table_name="attempts",
        postgresql_where=sa.text("cardinality(arrival_flags) > 0"),
    )
    op.drop_table("attempts")
    op.drop_index("uq_stops_current", table_name="stops", postgresql_where=sa.text("is_current"))
    op.drop_index(
        "ix_stops_undelivered", table_name="stops", postgresql_where=sa.text("status IN ('failed', 'partial')")
    )
    op.drop_index(
        op.f("ix_stops_search_text"),
        table_name="stops",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_stops_delivery_id"), table_name="stops")
    op.drop_index(op.f("ix_stops_customer_id_sequence"), table_name="stops")
    op.drop_index(op.f("ix_stops_company_id_sequence"), table_name="stops")
    op.drop_index(op.f("ix_stops_company_id_address_key"), table_name="stops")
    op.drop_index("ix_stops_code_mismatches", table_name="stops", postgresql_where=sa.text("code_mismatch_count > 0"))
    op.drop_table("stops")
    op.drop_index(op.f("ix_socket_connections_token_id"), table_name="socket_connections")
    op.drop_table("socket_connections")
    op.drop_index(op.f("ix_import_stops_task_id"), table_name="import_stops")
    op.drop_table("import_stops")
    op.drop_index(
        op.f("ix_tasks_search_text"),
        table_name="tasks",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_tasks_driver_id_status_updated_at"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_driver_id_delivery_date"), table_name="tasks")
    op.drop_index(op.f("ix_tasks_company_id_status_delivery_date"), table_name="tasks")
    op.drop_table("tasks")
    op.drop_index(op.f("ix_session_tokens_sign_in_id"), table_name="session_tokens")
    op.drop_index(op.f("ix_session_tokens_member_id"), table_name="session_tokens")
    op.drop_table("session_tokens")
    op.drop_index("ix_notifications_unread", table_name="notifications", postgresql_where=sa.text("read_at IS NULL"))
    op.drop_index(op.f("ix_notifications_member_id_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_import_tasks_import_id"), table_name="import_tasks")
    op.drop_table("import_tasks")
    op.drop_table("driver_positions")
    op.drop_index(op.f("ix_members_customer_id"), table_name="members")
    op.drop_index(op.f("ix_members_company_id_role"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_imports_status_updated_at"), table_name="imports")
    op.drop_index(op.f("ix_imports_company_id_created_at"), table_name="imports")
    op.drop_index(op.f("ix_imports_company_id_content_hash"), table_name="imports")
    op.drop_table("imports")
    op.drop_table("import_layouts")
    op.drop_table("email_opt_outs")
    op.drop_index(
        op.f("ix_customers_search_text"),
        table_name="customers",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_customers_company_id_search_text_id"), table_name="customers")
    op.drop_table("customers")
    op.drop_index(op.f("ix_confirmed_pins_company_id_confirmed_at"), table_name="confirmed_pins")
    op.drop_table("confirmed_pins")
    op.drop_table("attention_marks")
    op.drop_table("address_houses")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("companies")
    op.drop_index(op.f("ix_address_streets_core_key"), table_name="address_streets")
    op.drop_table("address_streets")
    op.drop_table("address_street_spellings")
    op.drop_index(op.f("ix_address_localities_key"), table_name="address_localities")
    op.drop_table("address_localities")
    op.drop_table("address_datasets")
