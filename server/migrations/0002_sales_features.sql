CREATE TYPE "public"."click_kind" AS ENUM('interest', 'message', 'button');--> statement-breakpoint
CREATE TYPE "public"."member_field_kind" AS ENUM('link', 'text');--> statement-breakpoint
CREATE TYPE "public"."team_color" AS ENUM('blue', 'teal', 'green', 'orange', 'red', 'pink', 'purple', 'charcoal');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'es', 'pt', 'fr', 'de');--> statement-breakpoint
ALTER TYPE "public"."item_type" ADD VALUE 'image';--> statement-breakpoint
ALTER TYPE "public"."upload_kind" ADD VALUE 'picture';--> statement-breakpoint
CREATE TABLE "clicks" (
	"id" uuid PRIMARY KEY DEFAULT (lpad(to_hex((date_part('epoch', now()) * 1000)::bigint), 12, '0') || '7' || substr(gen_random_uuid()::text, 16))::uuid NOT NULL,
	"share_id" uuid NOT NULL,
	"kind" "click_kind" NOT NULL,
	"button_id" uuid,
	"label" text NOT NULL,
	"open_id" uuid,
	"clicked_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "clicks_share_button_unique" UNIQUE NULLS NOT DISTINCT("share_id","kind","button_id")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"name_key" text GENERATED ALWAYS AS (regexp_replace(translate(replace(replace(replace(regexp_replace(lower(normalize(name, NFD) collate "und-x-icu"), '[\u0300-\u036f]', '', 'g'), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'łøđıς’‘', 'lodiσ'''''), '\s+', ' ', 'g')) STORED,
	"label" text,
	"label_key" text GENERATED ALWAYS AS (regexp_replace(translate(replace(replace(replace(regexp_replace(lower(normalize(label, NFD) collate "und-x-icu"), '[\u0300-\u036f]', '', 'g'), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'łøđıς’‘', 'lodiσ'''''), '\s+', ' ', 'g')) STORED,
	"note" text,
	"chat_app" text,
	"chat_handle" text,
	"reminder_date" date,
	"reminder_set_at" timestamp (3) with time zone,
	"cancelled_reminder_date" date,
	"cancelling_follow_up_id" uuid,
	"is_edited" boolean DEFAULT false NOT NULL,
	"last_shared_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"active_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(last_shared_at, case when is_edited then created_at end)) STORED
);
--> statement-breakpoint
CREATE TABLE "member_field_values" (
	"user_id" uuid NOT NULL,
	"team_id" uuid NOT NULL,
	"values_by_key" jsonb NOT NULL,
	CONSTRAINT "member_field_values_user_id_team_id_pk" PRIMARY KEY("user_id","team_id")
);
--> statement-breakpoint
CREATE TABLE "member_fields" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"name" text NOT NULL,
	"kind" "member_field_kind" NOT NULL,
	"key" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "playbook_items" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"team_id" uuid NOT NULL,
	"sort_index" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "playbook_progress" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"opened_item_ids" uuid[] DEFAULT '{}' NOT NULL,
	"has_keyboard" boolean DEFAULT false NOT NULL,
	"is_onboarded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feed_views" (
	"membership_id" uuid PRIMARY KEY NOT NULL,
	"seen_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "replaced_goals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"daily_share_goal" integer NOT NULL,
	"daily_follow_up_goal" integer NOT NULL,
	"replaced_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "retained_removals" (
	"team_id" uuid NOT NULL,
	"email_hash" text NOT NULL,
	CONSTRAINT "retained_removals_team_id_email_hash_pk" PRIMARY KEY("team_id","email_hash")
);
--> statement-breakpoint
CREATE TABLE "deleted_shares" (
	"user_id" uuid NOT NULL,
	"share_id" uuid NOT NULL,
	"deleted_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "deleted_shares_user_id_share_id_pk" PRIMARY KEY("user_id","share_id")
);
--> statement-breakpoint
CREATE TABLE "team_pages" (
	"team_id" uuid PRIMARY KEY NOT NULL,
	"color" "team_color" DEFAULT 'blue' NOT NULL,
	"logo_key" text,
	"is_interest_enabled" boolean DEFAULT true NOT NULL,
	"buttons" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
DROP INDEX "activities_share_kind_unique";--> statement-breakpoint
DROP INDEX "shares_user_index";--> statement-breakpoint
DROP INDEX "shares_needs_follow_up_index";--> statement-breakpoint
DROP INDEX "shares_version_index";--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "last_used_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "photo_key" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "contact_method" jsonb;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_suspended" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "small_video_key" text;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "page_count" integer;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "page_aspect_ratios" real[];--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "rendered_page_count" integer;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "pictures" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "buttons" jsonb;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "is_team_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ADD COLUMN "edited_by_id" uuid;--> statement-breakpoint
ALTER TABLE "versions" ADD COLUMN "language" "language";--> statement-breakpoint
ALTER TABLE "push_messages" ADD COLUMN "click_id" uuid;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "item_id" uuid;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "is_pinned" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "posts" ADD COLUMN "edited_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "activities" ADD COLUMN "source_share_id" uuid;--> statement-breakpoint
ALTER TABLE "open_events" ADD COLUMN "viewed_page_numbers" smallint[];--> statement-breakpoint
ALTER TABLE "open_events" ADD COLUMN "viewed_page_count" integer;--> statement-breakpoint
ALTER TABLE "open_events" ADD COLUMN "page_count" integer;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "contact_id" uuid;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "is_sent" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "follow_up_share_id" uuid;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "viewed_page_numbers" smallint[];--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "viewed_page_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "page_count" integer;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "follow_up_id" uuid;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "is_follow_up_provisional" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "conversion_id" uuid;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "last_clicked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "shares" ADD COLUMN "pending_click_id" uuid;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "are_posts_muted" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "teams" ADD COLUMN "language" "language" DEFAULT 'en' NOT NULL;--> statement-breakpoint
ALTER TABLE "teams" ADD COLUMN "follow_up_item_id" uuid;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "width" integer;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "height" integer;--> statement-breakpoint
ALTER TABLE "clicks" ADD CONSTRAINT "clicks_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_field_values" ADD CONSTRAINT "member_field_values_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_field_values" ADD CONSTRAINT "member_field_values_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "member_fields" ADD CONSTRAINT "member_fields_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playbook_items" ADD CONSTRAINT "playbook_items_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playbook_items" ADD CONSTRAINT "playbook_items_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "playbook_progress" ADD CONSTRAINT "playbook_progress_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_views" ADD CONSTRAINT "feed_views_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replaced_goals" ADD CONSTRAINT "replaced_goals_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_removals" ADD CONSTRAINT "retained_removals_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_shares" ADD CONSTRAINT "deleted_shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_pages" ADD CONSTRAINT "team_pages_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "contacts_user_index" ON "contacts" USING btree ("user_id","active_at","id");--> statement-breakpoint
CREATE INDEX "contacts_reminder_index" ON "contacts" USING btree ("user_id","reminder_date") WHERE "contacts"."reminder_date" is not null;--> statement-breakpoint
CREATE INDEX "contacts_name_index" ON "contacts" USING btree ("user_id",("name_key" collate "C"),"active_at" desc) WHERE ("contacts"."name_key" collate "C") is not null;--> statement-breakpoint
CREATE INDEX "contacts_last_name_index" ON "contacts" USING btree ("user_id",(substring("name_key", ' ([^ ]+)$') collate "C"),"active_at" desc) WHERE (substring("contacts"."name_key", ' ([^ ]+)$') collate "C") is not null;--> statement-breakpoint
CREATE INDEX "contacts_label_index" ON "contacts" USING btree ("user_id",("label_key" collate "C"),"active_at" desc) WHERE ("contacts"."label_key" collate "C") is not null;--> statement-breakpoint
CREATE INDEX "contacts_last_label_word_index" ON "contacts" USING btree ("user_id",(substring("label_key", ' ([^ ]+)$') collate "C"),"active_at" desc) WHERE (substring("contacts"."label_key", ' ([^ ]+)$') collate "C") is not null;--> statement-breakpoint
CREATE INDEX "member_field_values_team_index" ON "member_field_values" USING btree ("team_id");--> statement-breakpoint
CREATE UNIQUE INDEX "member_fields_team_key_unique" ON "member_fields" USING btree ("team_id","key");--> statement-breakpoint
CREATE INDEX "playbook_items_team_index" ON "playbook_items" USING btree ("team_id","sort_index");--> statement-breakpoint
CREATE INDEX "replaced_goals_team_index" ON "replaced_goals" USING btree ("team_id","replaced_at");--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_edited_by_id_users_id_fk" FOREIGN KEY ("edited_by_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_contact_id_contacts_id_fk" FOREIGN KEY ("contact_id") REFERENCES "public"."contacts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "items_editor_index" ON "items" USING btree ("edited_by_id");--> statement-breakpoint
CREATE INDEX "posts_item_index" ON "posts" USING btree ("item_id");--> statement-breakpoint
CREATE UNIQUE INDEX "posts_pinned_unique" ON "posts" USING btree ("team_id") WHERE "posts"."is_pinned";--> statement-breakpoint
CREATE INDEX "activities_share_index" ON "activities" USING btree ("share_id","kind");--> statement-breakpoint
CREATE INDEX "activities_conversion_index" ON "activities" USING btree ("user_id","team_id","at") WHERE "activities"."kind" = 'conversion';--> statement-breakpoint
CREATE INDEX "shares_contact_index" ON "shares" USING btree ("contact_id","created_at") WHERE "shares"."contact_id" is not null;--> statement-breakpoint
CREATE INDEX "shares_clicked_index" ON "shares" USING btree ("user_id","last_clicked_at") WHERE "shares"."last_clicked_at" is not null;--> statement-breakpoint
CREATE INDEX "shares_follow_up_index" ON "shares" USING btree ("follow_up_id") WHERE "shares"."follow_up_id" is not null;--> statement-breakpoint
CREATE INDEX "shares_conversion_index" ON "shares" USING btree ("conversion_id") WHERE "shares"."conversion_id" is not null;--> statement-breakpoint
CREATE INDEX "shares_user_index" ON "shares" USING btree ("user_id","created_at","id","recipient_search_key","is_sent");--> statement-breakpoint
CREATE INDEX "shares_needs_follow_up_index" ON "shares" USING btree ("user_id","created_at","id") WHERE "shares"."first_opened_at" is not null and "shares"."followed_up_at" is null and "shares"."conversion_id" is null;--> statement-breakpoint
CREATE INDEX "shares_version_index" ON "shares" USING btree ("version_id","first_opened_at","converted_at","last_clicked_at") WHERE "shares"."is_sent";