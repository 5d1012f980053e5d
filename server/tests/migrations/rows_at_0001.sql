-- One family in the schema of revision 0001. Later revisions must carry these rows forward,
-- so this file does not change with them.

INSERT INTO accounts (id, email, display_name, phone_number, language, email_alerts_enabled, created_at)
VALUES (md5('account')::uuid, 'maya@example.com', 'Maya', '+12025550111', 'en', true, now());

INSERT INTO auth_sessions (id, account_id, expires_at)
VALUES (md5('session')::uuid, md5('account')::uuid, now() + '180 days');

INSERT INTO push_tokens (token, platform, auth_session_id)
VALUES ('push-token', 'ios', md5('session')::uuid);

INSERT INTO email_codes (email, code_hash, expires_at, failed_attempt_count)
VALUES ('daniel@example.com', 'code-hash', now() + '10 minutes', 1);

INSERT INTO devices (id, token_hash, pairing_expires_at, time_zone, region_code)
VALUES (md5('device')::uuid, 'token-hash', now(), 'America/New_York', 'US');

INSERT INTO phones (id, device_id, senior_name, time_zone, region_code, version, paired_at, last_seen_at,
  was_offline, telemetry_at, battery_pct, charging, network_type, signal_bars, lat, lng, accuracy_m,
  located_at, geofence_state)
VALUES (md5('phone')::uuid, md5('device')::uuid, 'Rose', 'America/New_York', 'US', 1, now(), now(),
  false, now(), 64, false, '4g', 3, 60.1671, 24.9401, 20, now(), 'inside');

INSERT INTO memberships (id, phone_id, account_id, role, status, invite_email, created_at)
VALUES (md5('membership')::uuid, md5('phone')::uuid, md5('account')::uuid, 'owner', 'active',
  'maya@example.com', now());

INSERT INTO phone_settings (phone_id, version, field_sync_versions, block_unknown, quiet_start, quiet_end,
  quiet_allow_contacts, quiet_hours_apply_to_outgoing, repeat_limit, repeat_window_min,
  repeat_limit_applies_to_outgoing, rejected_call_message, auto_answer, auto_answer_video,
  auto_answer_delay_sec, speaker, auto_lock_sec, dark_mode, large_text, high_contrast, tremor_mode,
  ringtone, ring_volume, announce_charging, announce_caller, low_battery_pct, low_battery_sms,
  no_calls_days, features_off)
VALUES (md5('phone')::uuid, 2, '{"quietStart": 2}', true, '22:00', '07:00', false, false, 2, 10, false,
  'Maya will call tomorrow.', false, false, 5, false, 120, false, true, false, false, 'classic', 7,
  false, true, 20, true, 3, '{dialPad}');

INSERT INTO emergency_configs (phone_id, mode, max_repeat_per_hour, notify_account_ids, is_reviewed,
  version, sync_version)
VALUES (md5('phone')::uuid, 'caregiversFirst', 3, ARRAY[md5('account')::uuid], true, 2, 1);

INSERT INTO media_files (id, phone_id, uploader_id, kind, content_type, created_at)
VALUES (md5('photo')::uuid, md5('phone')::uuid, md5('account')::uuid, 'photo', 'image/jpeg', now());

INSERT INTO contacts (id, phone_id, name, number, photo_url, position, blocked, video_allowed,
  screening_exempt, version, sync_version, updated_at)
VALUES (md5('contact')::uuid, md5('phone')::uuid, 'Leo', '+13015550100', '/media/' || md5('photo')::uuid,
  0, false, true, false, 1, 1, now());

INSERT INTO listed_numbers (id, phone_id, number, list_type, label, sync_version, created_at)
VALUES (md5('clinic')::uuid, md5('phone')::uuid, '+13015550101', 'allowlist', 'Clinic', 1, now());

INSERT INTO reminders (id, phone_id, type, text, time, repeat, weekdays, mode, audio_source, active,
  version, sync_version)
VALUES (md5('reminder')::uuid, md5('phone')::uuid, 'general', 'Take the blue pill', '09:00', 'weekdays',
  '{1,4}', 'noteAudio', 'speech', true, 1, 1);

INSERT INTO geofences (id, phone_id, name, lat, lng, radius_m, version, created_at)
VALUES (md5('geofence')::uuid, md5('phone')::uuid, 'Home', 60.1671, 24.9401, 200, 1, now());

INSERT INTO sync_states (phone_id, kind, queued_version, applied_version, failed_version)
VALUES (md5('phone')::uuid, 'syncSettings', 2, 1, 0);

INSERT INTO commands (id, phone_id, kind, status, sync_version, created_at)
VALUES (md5('command')::uuid, md5('phone')::uuid, 'syncSettings', 'queued', 2, now());

INSERT INTO audit_events (id, phone_id, actor_id, action, subject, changes, created_at)
VALUES (md5('audit')::uuid, md5('phone')::uuid, md5('account')::uuid, 'contactCreated', 'Leo', '[]', now());

INSERT INTO call_records (phone_id, id, direction, number, video, started_at, duration_sec, outcome,
  action, screening_reason, put_through)
VALUES (md5('phone')::uuid, md5('call')::uuid, 'out', '911', false, now(), 95, 'emergency', 'connect',
  'emergencyNumber', true);

INSERT INTO alerts (id, phone_id, kind, created_at, occurred_at, read_by)
VALUES (md5('alert')::uuid, md5('phone')::uuid, 'emergency', now(), now(), '{}');

INSERT INTO deliveries (id, account_id, phone_id, alert_id, channel, kind, title, body, is_urgent, status,
  failed_attempt_count, next_attempt_at, created_at)
VALUES (md5('delivery')::uuid, md5('account')::uuid, md5('phone')::uuid, md5('alert')::uuid, 'sms',
  'emergency', 'Emergency call', 'Rose called 911.', true, 'pending', 1, now(), now());

INSERT INTO video_calls (id, phone_id, account_id, auth_session_id, started_at, caller_seen_at,
  device_seen_at)
VALUES (md5('video')::uuid, md5('phone')::uuid, md5('account')::uuid, md5('session')::uuid, now(), now(),
  now());

INSERT INTO server_uptime (id, api_seen_at) VALUES (1, now());
