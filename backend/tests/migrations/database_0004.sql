-- Rows for every table at revision 0004, as of 2025-06-02 13:00 UTC. Every later version must
-- read them, so this file never changes. A new format gets a new file.

INSERT INTO users (id, auth_id, email, email_verified_at, password_hash, display_name, role, revision, created_at) VALUES
  ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000003', 'sam@example.com', '2025-01-02 10:05Z',
   '$2b$04$mH7JLCi39PQwhz.cALeZ0ul5PfwFwRtRbCzevoIxL68mSwCw3MTNe', 'Sam Núñez', 'traveler', 3, '2025-01-02 10:00Z'),
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000004', 'alex@example.com', '2025-01-03 10:05Z',
   '$2b$04$mH7JLCi39PQwhz.cALeZ0ul5PfwFwRtRbCzevoIxL68mSwCw3MTNe', 'Alex Morgan', 'professional', 0, '2025-01-03 10:00Z');

INSERT INTO settings (owner_id, tracking_on, reminders_on, reminder_weekday, warn_margin_days, time_zone, home_state, last_alert_by_state) VALUES
  ('00000000-0000-4000-8000-000000000001', true, true, 1, 7, 'America/New_York', 'FL', '{"2025:NY": "approaching"}'),
  ('00000000-0000-4000-8000-000000000002', false, true, 1, 30, 'Pacific/Honolulu', NULL, '{}');

INSERT INTO thresholds (owner_id, state, days) VALUES
  ('00000000-0000-4000-8000-000000000001', 'NY', 10);

INSERT INTO trips (owner_id, id, state, city, start_date, end_date, purpose, income_cents, notes, source, deleted, revision, created_at, updated_at) VALUES
  ('00000000-0000-4000-8000-000000000001', 'albany', 'NY', 'Albany', '2025-03-03', '2025-03-07', 'business',
   10000000000, 'Audit 🗽', 'location', false, 1, '2025-03-08 09:00Z', '2025-03-08 09:00Z'),
  ('00000000-0000-4000-8000-000000000001', 'tombstone', 'CA', NULL, '2025-04-01', '2025-04-02', 'mixed',
   NULL, NULL, 'manual', true, 3, '2025-04-03 09:00Z', '2025-04-04 09:00Z');

INSERT INTO location_days (owner_id, date, state, id, confirmed) VALUES
  ('00000000-0000-4000-8000-000000000001', '2025-05-30', 'NJ', 'day', false);

INSERT INTO abroad_periods (owner_id, id, start_date, end_date) VALUES
  ('00000000-0000-4000-8000-000000000001', 'lisbon', '2025-05-01', '2025-05-09');

INSERT INTO invites (id, professional_id, email, code, status, created_at, expires_at) VALUES
  ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000002', 'quinn@example.com',
   'K7QM4XDP', 'pending', '2025-06-01 12:00Z', '2025-06-15 12:00Z');

INSERT INTO links (id, professional_id, traveler_id, status, created_at) VALUES
  ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000002',
   '00000000-0000-4000-8000-000000000001', 'active', '2025-02-01 12:00Z');

INSERT INTO refresh_sessions (id, user_id, generation, idempotency_key_hash, rotated_at, created_at) VALUES
  ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000001', 1, sha256('stored-key'),
   '2025-06-01 12:00Z', '2025-01-02 10:00Z');

INSERT INTO refresh_tokens (token_hash, refresh_session_id, generation, created_at) VALUES
  (sha256('stored-token'), '00000000-0000-4000-8000-000000000007', 1, '2025-06-01 12:00Z');

INSERT INTO mailed_codes (user_id, purpose, code_hash, failed_attempt_count, expires_at) VALUES
  ('00000000-0000-4000-8000-000000000002', 'password_reset', sha256('ABCD2345'), 1, '2025-06-02 13:10Z');

INSERT INTO rate_limit_counters (key_hash, attempt_count, expires_at) VALUES
  (sha256('code_mail:password_reset:sam@example.com'), 5, '2025-06-03 12:00Z');

INSERT INTO outbox_mails (user_id, recipient, subject, text, html, unsubscribe_url, is_bulk, attempt_count, next_attempt_at, created_at) VALUES
  ('00000000-0000-4000-8000-000000000001', 'sam@example.com', 'Stored reminder', 'Text', '<p>Text</p>',
   'https://stayline.example/unsubscribe/token', true, 0, '2025-06-02 13:00Z', '2025-06-02 13:00Z');

INSERT INTO reminder_claims (user_id, week_start) VALUES
  ('00000000-0000-4000-8000-000000000001', '2025-06-02');
