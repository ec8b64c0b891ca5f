CREATE TYPE "public"."category_icon" AS ENUM('sparkles', 'question', 'tag', 'clock', 'rocket', 'message', 'heart', 'star', 'gift', 'people', 'calendar', 'book');--> statement-breakpoint
CREATE TYPE "public"."item_status" AS ENUM('draft', 'published');--> statement-breakpoint
CREATE TYPE "public"."item_type" AS ENUM('script', 'video', 'guide', 'pdf', 'link');--> statement-breakpoint
CREATE TYPE "public"."device_platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."activity_kind" AS ENUM('share', 'follow_up', 'conversion');--> statement-breakpoint
CREATE TYPE "public"."share_channel" AS ENUM('app', 'keyboard');--> statement-breakpoint
CREATE TYPE "public"."user_agent_class" AS ENUM('bot', 'human');--> statement-breakpoint
CREATE TYPE "public"."subscription_source" AS ENUM('store', 'user_grant');--> statement-breakpoint
CREATE TYPE "public"."subscription_status" AS ENUM('active', 'grace', 'expired');--> statement-breakpoint
CREATE TYPE "public"."membership_role" AS ENUM('leader', 'member');--> statement-breakpoint
CREATE TYPE "public"."membership_status" AS ENUM('active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."upload_kind" AS ENUM('video', 'pdf', 'thumbnail', 'voice_note');--> statement-breakpoint
CREATE TYPE "public"."upload_status" AS ENUM('uploading', 'processing', 'ready', 'published', 'failed', 'discarded');--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"membership_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favorites_membership_id_item_id_pk" PRIMARY KEY("membership_id","item_id")
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"name" text NOT NULL,
	"icon" "category_icon" NOT NULL,
	"sort_index" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"category_id" uuid NOT NULL,
	"type" "item_type" NOT NULL,
	"status" "item_status" NOT NULL,
	"title" text NOT NULL,
	"recipient_title" text,
	"url" text,
	"guide_body" text,
	"media_key" text,
	"thumbnail_key" text,
	"poster_key" text,
	"duration_sec" integer,
	"video_width" integer,
	"video_height" integer,
	"follow_up_item_id" uuid,
	"revision" integer DEFAULT 1 NOT NULL,
	"sort_index" integer NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "versions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"item_id" uuid NOT NULL,
	"label" text NOT NULL,
	"body" text NOT NULL,
	"sort_index" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" "device_platform" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_messages" (
	"share_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"team_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text,
	"audio_key" text,
	"audio_sec" integer,
	"waveform" real[],
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "posts_content_check" CHECK ("posts"."text" is not null or "posts"."audio_key" is not null)
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY DEFAULT (lpad(to_hex((date_part('epoch', now()) * 1000)::bigint), 12, '0') || '7' || substr(gen_random_uuid()::text, 16))::uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"team_id" uuid,
	"share_id" uuid NOT NULL,
	"kind" "activity_kind" NOT NULL,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "open_events" (
	"id" uuid PRIMARY KEY DEFAULT (lpad(to_hex((date_part('epoch', now()) * 1000)::bigint), 12, '0') || '7' || substr(gen_random_uuid()::text, 16))::uuid NOT NULL,
	"share_id" uuid NOT NULL,
	"opened_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"user_agent_class" "user_agent_class" NOT NULL,
	"watch_pct" integer
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"team_id" uuid,
	"item_id" uuid NOT NULL,
	"version_id" uuid,
	"slug" text NOT NULL,
	"recipient_name" text,
	"recipient_search_key" text GENERATED ALWAYS AS (regexp_replace(translate(replace(replace(replace(regexp_replace(lower(normalize(recipient_name, NFD) collate "und-x-icu"), '[\u0300-\u036f]', '', 'g'), 'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'łøđıς’‘', 'lodiσ'''''), '\s+', ' ', 'g')) STORED,
	"channel" "share_channel" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"first_opened_at" timestamp (3) with time zone,
	"last_opened_at" timestamp (3) with time zone,
	"open_count" integer DEFAULT 0 NOT NULL,
	"max_watch_pct" integer DEFAULT 0 NOT NULL,
	"followed_up_at" timestamp (3) with time zone,
	"converted_at" timestamp (3) with time zone,
	"dismissed_at" timestamp (3) with time zone,
	CONSTRAINT "shares_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "streak_checkpoints" (
	"membership_id" uuid NOT NULL,
	"time_zone" text NOT NULL,
	"last_date" date NOT NULL,
	"day_count" integer NOT NULL,
	"daily_share_goal" integer NOT NULL,
	"daily_follow_up_goal" integer NOT NULL,
	CONSTRAINT "streak_checkpoints_membership_id_time_zone_pk" PRIMARY KEY("membership_id","time_zone")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"purchase_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"source" "subscription_source" DEFAULT 'store' NOT NULL,
	"product_id" text,
	"status" "subscription_status" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"period_started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"reported_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "membership_role" NOT NULL,
	"status" "membership_status" DEFAULT 'active' NOT NULL,
	"joined_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"leader_id" uuid NOT NULL,
	"join_code" text NOT NULL,
	"invite_token" text NOT NULL,
	"daily_share_goal" integer DEFAULT 5 NOT NULL,
	"daily_follow_up_goal" integer DEFAULT 3 NOT NULL,
	"library_revision" integer DEFAULT 0 NOT NULL,
	"grant_expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "teams_join_code_unique" UNIQUE("join_code"),
	CONSTRAINT "teams_invite_token_unique" UNIQUE("invite_token")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"item_id" uuid,
	"kind" "upload_kind" NOT NULL,
	"status" "upload_status" DEFAULT 'uploading' NOT NULL,
	"size_bytes" integer NOT NULL,
	"error_message" text,
	"audio_sec" integer,
	"waveform" real[],
	"heartbeat_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_follow_up_item_id_items_id_fk" FOREIGN KEY ("follow_up_item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "versions" ADD CONSTRAINT "versions_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_messages" ADD CONSTRAINT "push_messages_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_events" ADD CONSTRAINT "open_events_share_id_shares_id_fk" FOREIGN KEY ("share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "streak_checkpoints" ADD CONSTRAINT "streak_checkpoints_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_leader_id_users_id_fk" FOREIGN KEY ("leader_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "favorites_item_index" ON "favorites" USING btree ("item_id");--> statement-breakpoint
CREATE INDEX "categories_team_index" ON "categories" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "items_team_index" ON "items" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "items_category_index" ON "items" USING btree ("category_id");--> statement-breakpoint
CREATE INDEX "items_follow_up_index" ON "items" USING btree ("follow_up_item_id");--> statement-breakpoint
CREATE INDEX "versions_item_index" ON "versions" USING btree ("item_id","sort_index");--> statement-breakpoint
CREATE INDEX "push_messages_user_index" ON "push_messages" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "posts_team_index" ON "posts" USING btree ("team_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_author_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "activities_share_kind_unique" ON "activities" USING btree ("share_id","kind");--> statement-breakpoint
CREATE INDEX "activities_user_index" ON "activities" USING btree ("user_id","at");--> statement-breakpoint
CREATE INDEX "activities_team_index" ON "activities" USING btree ("team_id","at");--> statement-breakpoint
CREATE INDEX "open_events_share_index" ON "open_events" USING btree ("share_id","opened_at");--> statement-breakpoint
CREATE INDEX "shares_user_index" ON "shares" USING btree ("user_id","created_at","id","recipient_search_key");--> statement-breakpoint
CREATE INDEX "shares_opened_index" ON "shares" USING btree ("user_id","created_at","id") WHERE "shares"."first_opened_at" is not null;--> statement-breakpoint
CREATE INDEX "shares_needs_follow_up_index" ON "shares" USING btree ("user_id","created_at","id") WHERE "shares"."first_opened_at" is not null and "shares"."followed_up_at" is null;--> statement-breakpoint
CREATE INDEX "shares_team_index" ON "shares" USING btree ("team_id","created_at");--> statement-breakpoint
CREATE INDEX "shares_item_index" ON "shares" USING btree ("item_id","user_id","created_at");--> statement-breakpoint
CREATE INDEX "shares_version_index" ON "shares" USING btree ("version_id","first_opened_at","converted_at");--> statement-breakpoint
CREATE INDEX "subscriptions_user_index" ON "subscriptions" USING btree ("user_id","expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_team_user_unique" ON "memberships" USING btree ("team_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_active_user_unique" ON "memberships" USING btree ("user_id") WHERE "memberships"."status" = 'active';--> statement-breakpoint
CREATE INDEX "memberships_list_index" ON "memberships" USING btree ("team_id","status","joined_at","id");--> statement-breakpoint
CREATE INDEX "memberships_user_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "uploads_item_kind_unique" ON "uploads" USING btree ("item_id","kind");--> statement-breakpoint
CREATE INDEX "uploads_team_index" ON "uploads" USING btree ("team_id");