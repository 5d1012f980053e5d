"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("phone_number", sa.Text(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "pt", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("email_alerts_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("email", name=op.f("uq_accounts_email")),
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("pairing_code", sa.Text(), nullable=True),
        sa.Column("pairing_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("pairing_code", name=op.f("uq_devices_pairing_code")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_devices_token_hash")),
    )
    op.create_table(
        "email_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "server_uptime",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("api_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("outage_seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_server_uptime")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_auth_sessions_account_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_account_id"), "auth_sessions", ["account_id"], unique=False
    )
    op.create_table(
        "phones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Uuid(), nullable=False),
        sa.Column("senior_name", sa.Text(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("paired_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("was_offline", sa.Boolean(), nullable=False),
        sa.Column("telemetry_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("battery_pct", sa.Integer(), nullable=True),
        sa.Column("charging", sa.Boolean(), nullable=False),
        sa.Column(
            "network_type",
            sa.Enum(
                "none",
                "2g",
                "3g",
                "4g",
                "5g",
                "wifi",
                name="networktype",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("signal_bars", sa.Integer(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("located_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "geofence_state",
            sa.Enum(
                "unknown", "inside", "outside", name="geofencestate", native_enum=False, length=40
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["device_id"], ["devices.id"], name=op.f("fk_phones_device_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_phones")),
        sa.UniqueConstraint("device_id", name=op.f("uq_phones_device_id")),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "emergency",
                "geofenceExit",
                "offline",
                "lowBattery",
                "noCalls",
                name="alertkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("battery_pct", sa.Integer(), nullable=True),
        sa.Column("no_calls_days", sa.Integer(), nullable=True),
        sa.Column("read_by", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("acknowledged_by", sa.Uuid(), nullable=True),
        sa.Column("acknowledged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("escalated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["acknowledged_by"],
            ["accounts.id"],
            name=op.f("fk_alerts_acknowledged_by"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_alerts_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
    )
    op.create_index(op.f("ix_alerts_acknowledged_by"), "alerts", ["acknowledged_by"], unique=False)
    op.create_index(op.f("ix_alerts_created_at"), "alerts", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_alerts_phone_id_created_at_id"),
        "alerts",
        ["phone_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_alerts_unresolved",
        "alerts",
        ["phone_id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(
        "uq_alerts_unresolved_kind",
        "alerts",
        ["phone_id", "kind"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL AND kind <> 'emergency'"),
    )
    op.create_table(
        "audit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "action",
            sa.Enum(
                "phonePaired",
                "phoneUpdated",
                "phoneReplaced",
                "contactCreated",
                "contactUpdated",
                "contactDeleted",
                "contactsReordered",
                "reminderCreated",
                "reminderUpdated",
                "reminderDeleted",
                "settingsUpdated",
                "screeningSuspended",
                "screeningResumed",
                "numberAllowed",
                "numberBlocked",
                "numberUnlisted",
                "emergencyUpdated",
                "geofenceCreated",
                "geofenceUpdated",
                "geofenceDeleted",
                "locationRequested",
                "soundRequested",
                "memberInvited",
                "inviteRevoked",
                "memberJoined",
                "memberPromoted",
                "memberDemoted",
                "memberRemoved",
                "memberLeft",
                name="auditaction",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["accounts.id"],
            name=op.f("fk_audit_events_actor_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_audit_events_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_events")),
    )
    op.create_index(op.f("ix_audit_events_actor_id"), "audit_events", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_audit_events_created_at"), "audit_events", ["created_at"], unique=False
    )
    op.create_index(
        op.f("ix_audit_events_phone_id_created_at_id"),
        "audit_events",
        ["phone_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "commands",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "syncSettings",
                "syncContacts",
                "syncReminders",
                "locate",
                "playSound",
                name="commandkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "queued",
                "delivered",
                "applied",
                "failed",
                name="commandstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("sync_version", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_commands_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_commands")),
    )
    op.create_index(op.f("ix_commands_created_at"), "commands", ["created_at"], unique=False)
    op.create_index(
        op.f("ix_commands_phone_id_created_at_id"),
        "commands",
        ["phone_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_commands_unacknowledged",
        "commands",
        ["phone_id"],
        unique=False,
        postgresql_where=sa.text("status IN ('queued', 'delivered')"),
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("extension", sa.Text(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("blocked", sa.Boolean(), nullable=False),
        sa.Column("video_allowed", sa.Boolean(), nullable=False),
        sa.Column("screening_exempt", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("sync_version", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_contacts_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
        sa.UniqueConstraint("phone_id", "number", name=op.f("uq_contacts_phone_id_number")),
    )
    op.create_table(
        "emergency_configs",
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "normal",
                "confirm",
                "caregiversFirst",
                "subscription",
                name="emergencymode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("max_repeat_per_hour", sa.Integer(), nullable=False),
        sa.Column("notify_account_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("subscription_number", sa.Text(), nullable=True),
        sa.Column("is_reviewed", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("sync_version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["phone_id"],
            ["phones.id"],
            name=op.f("fk_emergency_configs_phone_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("phone_id", name=op.f("pk_emergency_configs")),
    )
    op.create_table(
        "geofences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_geofences_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_geofences")),
    )
    op.create_index(op.f("ix_geofences_phone_id"), "geofences", ["phone_id"], unique=False)
    op.create_table(
        "listed_numbers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column(
            "list_type",
            sa.Enum("allowlist", "blocklist", name="listtype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("sync_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_listed_numbers_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_listed_numbers")),
        sa.UniqueConstraint("phone_id", "number", name=op.f("uq_listed_numbers_phone_id_number")),
    )
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=True),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("photo", "audio", name="mediakind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Double(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["phone_id"], ["phones.id"], name=op.f("fk_media_files_phone_id")),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["accounts.id"],
            name=op.f("fk_media_files_uploader_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(op.f("ix_media_files_phone_id"), "media_files", ["phone_id"], unique=False)
    op.create_index(
        op.f("ix_media_files_uploader_id"), "media_files", ["uploader_id"], unique=False
    )
    op.create_table(
        "phone_settings",
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("field_sync_versions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("screening_suspended_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("block_unknown", sa.Boolean(), nullable=False),
        sa.Column("quiet_start", sa.Time(), nullable=True),
        sa.Column("quiet_end", sa.Time(), nullable=True),
        sa.Column("quiet_allow_contacts", sa.Boolean(), nullable=False),
        sa.Column("quiet_hours_apply_to_outgoing", sa.Boolean(), nullable=False),
        sa.Column("repeat_limit", sa.Integer(), nullable=False),
        sa.Column("repeat_window_min", sa.Integer(), nullable=False),
        sa.Column("repeat_limit_applies_to_outgoing", sa.Boolean(), nullable=False),
        sa.Column("rejected_call_message", sa.Text(), nullable=False),
        sa.Column("auto_answer", sa.Boolean(), nullable=False),
        sa.Column("auto_answer_video", sa.Boolean(), nullable=False),
        sa.Column("auto_answer_delay_sec", sa.Integer(), nullable=False),
        sa.Column("speaker", sa.Boolean(), nullable=False),
        sa.Column("auto_lock_sec", sa.Integer(), nullable=False),
        sa.Column("dark_mode", sa.Boolean(), nullable=False),
        sa.Column("large_text", sa.Boolean(), nullable=False),
        sa.Column("high_contrast", sa.Boolean(), nullable=False),
        sa.Column("tremor_mode", sa.Boolean(), nullable=False),
        sa.Column(
            "ringtone",
            sa.Enum(
                "classic",
                "chimes",
                "marimba",
                "lowPitch",
                name="ringtone",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("ring_volume", sa.Integer(), nullable=False),
        sa.Column("announce_charging", sa.Boolean(), nullable=False),
        sa.Column("announce_caller", sa.Boolean(), nullable=False),
        sa.Column("low_battery_pct", sa.Integer(), nullable=False),
        sa.Column("low_battery_sms", sa.Boolean(), nullable=False),
        sa.Column("no_calls_days", sa.Integer(), nullable=False),
        sa.Column("features_off", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_phone_settings_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("phone_id", name=op.f("pk_phone_settings")),
    )
    op.create_table(
        "push_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="pushplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_push_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_push_tokens")),
    )
    op.create_index(
        op.f("ix_push_tokens_auth_session_id"), "push_tokens", ["auth_session_id"], unique=False
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("general", "charging", name="remindertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("time", sa.Time(), nullable=False),
        sa.Column(
            "repeat",
            sa.Enum("none", "daily", "weekdays", name="repeatrule", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column(
            "mode",
            sa.Enum("note", "noteAudio", name="remindermode", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "audio_source",
            sa.Enum("recording", "speech", name="audiosource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("audio_url", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("sync_version", sa.Integer(), nullable=False),
        sa.Column("unchecked_occurrence_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_occurrence_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "last_occurrence_status",
            sa.Enum(
                "missed",
                "shown",
                "acknowledged",
                name="occurrencestatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("last_shown_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_reminders_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
    )
    op.create_index(op.f("ix_reminders_phone_id"), "reminders", ["phone_id"], unique=False)
    op.create_index(
        op.f("ix_reminders_unchecked_occurrence_at"),
        "reminders",
        ["unchecked_occurrence_at"],
        unique=False,
    )
    op.create_table(
        "sync_states",
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "syncSettings",
                "syncContacts",
                "syncReminders",
                "locate",
                "playSound",
                name="commandkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("queued_version", sa.Integer(), nullable=False),
        sa.Column("applied_version", sa.Integer(), nullable=False),
        sa.Column("failed_version", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_sync_states_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("phone_id", "kind", name=op.f("pk_sync_states")),
    )
    op.create_table(
        "video_calls",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("caller_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("device_seen_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_video_calls_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_video_calls")),
        sa.UniqueConstraint("phone_id", name=op.f("uq_video_calls_phone_id")),
    )
    op.create_table(
        "call_records",
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="calldirection", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column("video", sa.Boolean(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "answered",
                "missed",
                "blocked",
                "quiet",
                "repeatLimited",
                "autoAnswered",
                "emergency",
                name="calloutcome",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "action",
            sa.Enum(
                "connect",
                "autoAnswer",
                "reject",
                "confirm",
                "dialCaregivers",
                "dialSubscription",
                name="callaction",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "screening_reason",
            sa.Enum(
                "emergencyNumber",
                "blockedNumber",
                "emergencyCallback",
                "screeningSuspended",
                "screeningExempt",
                "unknownCaller",
                "quietHours",
                "repeatLimit",
                name="screeningreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("put_through", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_call_records_account_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_call_records_contact_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_call_records_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("phone_id", "id", name=op.f("pk_call_records")),
    )
    op.create_index(
        op.f("ix_call_records_account_id"), "call_records", ["account_id"], unique=False
    )
    op.create_index(
        op.f("ix_call_records_contact_id"), "call_records", ["contact_id"], unique=False
    )
    op.create_index(
        op.f("ix_call_records_phone_id_account_id_started_at_id"),
        "call_records",
        ["phone_id", "account_id", "started_at", "id"],
        unique=False,
        postgresql_where=sa.text("account_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_call_records_phone_id_outcome_started_at_id"),
        "call_records",
        ["phone_id", "outcome", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_call_records_phone_id_started_at_id"),
        "call_records",
        ["phone_id", "started_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_call_records_started_at"), "call_records", ["started_at"], unique=False
    )
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=True),
        sa.Column("alert_id", sa.Uuid(), nullable=True),
        sa.Column(
            "channel",
            sa.Enum("push", "sms", "email", name="channel", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "cancelled",
                name="deliverystatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_deliveries_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("fk_deliveries_alert_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_deliveries_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
    )
    op.create_index(
        op.f("ix_deliveries_account_id_channel_created_at"),
        "deliveries",
        ["account_id", "channel", "created_at"],
        unique=False,
    )
    op.create_index(op.f("ix_deliveries_alert_id"), "deliveries", ["alert_id"], unique=False)
    op.create_index(op.f("ix_deliveries_created_at"), "deliveries", ["created_at"], unique=False)
    op.create_index(
        "ix_deliveries_pending",
        "deliveries",
        ["channel", sa.literal_column("is_urgent DESC"), "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(op.f("ix_deliveries_phone_id"), "deliveries", ["phone_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("owner", "comanager", "contact", name="role", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "removed",
                name="membershipstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("contact_id", sa.Uuid(), nullable=True),
        sa.Column("invite_email", sa.Text(), nullable=False),
        sa.Column("invited_by_id", sa.Uuid(), nullable=True),
        sa.Column("invite_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["account_id"],
            ["accounts.id"],
            name=op.f("fk_memberships_account_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["contact_id"],
            ["contacts.id"],
            name=op.f("fk_memberships_contact_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["invited_by_id"],
            ["accounts.id"],
            name=op.f("fk_memberships_invited_by_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["phone_id"], ["phones.id"], name=op.f("fk_memberships_phone_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_account_id"), "memberships", ["account_id"], unique=False)
    op.create_index(op.f("ix_memberships_contact_id"), "memberships", ["contact_id"], unique=False)
    op.create_index(
        op.f("ix_memberships_invite_email_phone_id"),
        "memberships",
        ["invite_email", "phone_id"],
        unique=True,
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.create_index(
        op.f("ix_memberships_invited_by_id"), "memberships", ["invited_by_id"], unique=False
    )
    op.create_index(op.f("ix_memberships_phone_id"), "memberships", ["phone_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_memberships_phone_id"), table_name="memberships")
    op.drop_index(op.f("ix_memberships_invited_by_id"), table_name="memberships")
    op.drop_index(
        op.f("ix_memberships_invite_email_phone_id"),
        table_name="memberships",
        postgresql_where=sa.text("status <> 'removed'"),
    )
    op.drop_index(op.f("ix_memberships_contact_id"), table_name="memberships")
    op.drop_index(op.f("ix_memberships_account_id"), table_name="memberships")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_deliveries_phone_id"), table_name="deliveries")
    op.drop_index(
        "ix_deliveries_pending",
        table_name="deliveries",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.drop_index(op.f("ix_deliveries_alert_id"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_account_id_channel_created_at"), table_name="deliveries")
    op.drop_table("deliveries")
    op.drop_index(op.f("ix_call_records_phone_id_started_at_id"), table_name="call_records")
    op.drop_index(op.f("ix_call_records_phone_id_outcome_started_at_id"), table_name="call_records")
    op.drop_index(op.f("ix_call_records_contact_id"), table_name="call_records")
    op.drop_index(op.f("ix_call_records_account_id"), table_name="call_records")
    op.drop_table("call_records")
    op.drop_table("video_calls")
    op.drop_table("sync_states")
    op.drop_index(op.f("ix_reminders_unchecked_occurrence_at"), table_name="reminders")
    op.drop_index(op.f("ix_reminders_phone_id"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_index(op.f("ix_push_tokens_auth_session_id"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_table("phone_settings")
    op.drop_index(op.f("ix_media_files_uploader_id"), table_name="media_files")
    op.drop_index(op.f("ix_media_files_phone_id"), table_name="media_files")
    op.drop_table("media_files")
    op.drop_table("listed_numbers")
    op.drop_index(op.f("ix_geofences_phone_id"), table_name="geofences")
    op.drop_table("geofences")
    op.drop_table("emergency_configs")
    op.drop_table("contacts")
    op.drop_index(
        "ix_commands_unacknowledged",
        table_name="commands",
        postgresql_where=sa.text("status IN ('queued', 'delivered')"),
    )
    op.drop_index(op.f("ix_commands_phone_id_created_at_id"), table_name="commands")
    op.drop_table("commands")
    op.drop_index(op.f("ix_audit_events_phone_id_created_at_id"), table_name="audit_events")
    op.drop_index(op.f("ix_audit_events_actor_id"), table_name="audit_events")
    op.drop_table("audit_events")
    op.drop_index(
        "uq_alerts_unresolved_kind",
        table_name="alerts",
        postgresql_where=sa.text("resolved_at IS NULL AND kind <> 'emergency'"),
    )
    op.drop_index(
        "ix_alerts_unresolved", table_name="alerts", postgresql_where=sa.text("resolved_at IS NULL")
    )
    op.drop_index(op.f("ix_alerts_phone_id_created_at_id"), table_name="alerts")
    op.drop_index(op.f("ix_alerts_acknowledged_by"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_table("phones")
    op.drop_index(op.f("ix_auth_sessions_account_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("server_uptime")
    op.drop_table("email_codes")
    op.drop_table("devices")
    op.drop_table("accounts")
