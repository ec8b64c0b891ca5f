-- Makes one contact for each of a user's distinct names, in its latest spelling.
--
-- A contact's ID is a salted hash of the user and the name, so that a share computes it without a
-- join. The salt is discarded, so an ID reveals no name.
SELECT set_config('pitchkey.contact_salt', gen_random_uuid()::text, true);--> statement-breakpoint
CREATE FUNCTION pg_temp.build_contact_id(user_id uuid, name_key text) RETURNS uuid
LANGUAGE sql STABLE AS $$
  SELECT overlay(overlay(md5(current_setting('pitchkey.contact_salt') || user_id::text || name_key)
    PLACING '4' FROM 13) PLACING '8' FROM 17)::uuid
$$;--> statement-breakpoint
-- The empty table's indexes and foreign key are dropped, because building them afterwards is faster.
CREATE TEMPORARY TABLE deferred_definitions ON COMMIT DROP AS
SELECT format('DROP INDEX %s', indexrelid::regclass) AS drop_sql,
  pg_get_indexdef(indexrelid) AS create_sql
FROM pg_index WHERE indrelid = 'contacts'::regclass AND NOT indisprimary
UNION ALL
SELECT format('ALTER TABLE contacts DROP CONSTRAINT %I', conname),
  format('ALTER TABLE contacts ADD CONSTRAINT %I %s', conname, pg_get_constraintdef(oid))
FROM pg_constraint WHERE conrelid = 'contacts'::regclass AND contype = 'f';--> statement-breakpoint
DO $$ BEGIN EXECUTE (SELECT string_agg(drop_sql, ';') FROM deferred_definitions); END $$;--> statement-breakpoint
INSERT INTO contacts (id, user_id, name, last_shared_at, created_at)
SELECT pg_temp.build_contact_id(user_id, recipient_search_key COLLATE "C"), user_id,
  (array_agg(recipient_name ORDER BY created_at DESC))[1], max(created_at), min(created_at)
FROM shares
WHERE recipient_name IS NOT NULL
GROUP BY user_id, recipient_search_key COLLATE "C";--> statement-breakpoint
DO $$ BEGIN EXECUTE (SELECT string_agg(create_sql, ';') FROM deferred_definitions); END $$;--> statement-breakpoint
-- This rewrites the table and builds each index once, which is several times faster than an UPDATE.
ALTER TABLE shares
  ALTER COLUMN contact_id TYPE uuid USING pg_temp.build_contact_id(user_id, recipient_search_key);--> statement-breakpoint
ANALYZE contacts, shares;--> statement-breakpoint
-- `conversion_id` clears the flag of a converted share.
UPDATE shares SET conversion_id = activities.id
FROM activities
WHERE activities.share_id = shares.id AND activities.kind = 'conversion'
  AND shares.converted_at IS NOT NULL;--> statement-breakpoint
-- A follow-up, conversion or dismissal on one share used to hide the person's earlier opens.
UPDATE shares SET dismissed_at = cleared.cleared_at
FROM (
  SELECT contact_id, max(greatest(followed_up_at, converted_at, dismissed_at)) AS cleared_at
  FROM shares
  WHERE greatest(followed_up_at, converted_at, dismissed_at) > now() - interval '14 days'
  GROUP BY contact_id
) AS cleared
WHERE shares.contact_id = cleared.contact_id
  AND shares.followed_up_at IS NULL AND shares.converted_at IS NULL
  AND shares.last_opened_at BETWEEN now() - interval '14 days' AND cleared.cleared_at
  AND coalesce(shares.dismissed_at < shares.last_opened_at, true);
