ALTER TYPE "public"."item_type" ADD VALUE 'image';--> statement-breakpoint
CREATE TABLE "deleted_shares" (
	"user_id" uuid NOT NULL,
	"share_id" uuid NOT NULL,
	"deleted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "deleted_shares_user_id_share_id_pk" PRIMARY KEY("user_id","share_id")
);
--> statement-breakpoint
DROP INDEX "shares_user_index";--> statement-breakpoint
DROP INDEX "shares_version_index";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "pictures" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "is_team_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "source_share_id" uuid;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "is_sent" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "follow_up_share_id" uuid;--> statement-breakpoint
ALTER TABLE "deleted_shares" ADD CONSTRAINT "deleted_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "shares_user_index" ON "shares" USING btree ("user_id","created_at","id","recipient_search_key","is_sent");--> statement-breakpoint
CREATE INDEX "shares_version_index" ON "shares" USING btree ("version_id","first_opened_at","converted_at") WHERE "shares"."is_sent";