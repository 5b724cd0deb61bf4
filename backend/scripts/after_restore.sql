-- Run on a database restored from a backup, before any server process connects to it.
BEGIN;

-- A device's sync cursor can be ahead of the restored counter, and would then skip new writes.
-- The time in milliseconds exceeds every revision issued so far, also after an earlier restore.
UPDATE users SET revision = greatest(revision, (extract(epoch FROM now()) * 1000)::bigint);

-- The backup can hold sign-ins that were revoked, codes that were used and mail that was sent.
DELETE FROM refresh_sessions;
DELETE FROM mailed_codes;
DELETE FROM outbox_mails;

COMMIT;
