ALTER TABLE "shares" SET (fillfactor = 90);--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "pushed_at" timestamp (3) with time zone;--> statement-breakpoint
-- Older messages neither limit a push nor reach a device, so their shares are not rewritten.
UPDATE "shares" SET "pushed_at" = "push_messages"."created_at"
FROM "push_messages"
WHERE "share_id" = "shares"."id" AND "push_messages"."created_at" > now() - interval '1 day';--> statement-breakpoint
ALTER TABLE "push_messages" DROP CONSTRAINT "push_messages_share_id_shares_id_fk";--> statement-breakpoint
ALTER TABLE "push_messages" DROP CONSTRAINT "push_messages_pkey";--> statement-breakpoint
DROP INDEX "push_messages_user_index";--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_user_id_created_at_share_id_pk" PRIMARY KEY("user_id","created_at","share_id");
