CREATE TYPE "public"."backup_run_error" AS ENUM('reauth_required', 'google_unavailable', 'backup_not_found', 'too_many_rows', 'internal_error');--> statement-breakpoint
CREATE TYPE "public"."backup_run_kind" AS ENUM('backup', 'restore', 'contacts');--> statement-breakpoint
CREATE TYPE "public"."backup_run_status" AS ENUM('ok', 'failed');--> statement-breakpoint
CREATE TYPE "public"."delivery_error" AS ENUM('gateway_unavailable', 'gateway_rejected', 'undelivered', 'outcome_unknown', 'send_window_exceeded', 'opted_out', 'quota_exceeded', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."delivery_state" AS ENUM('queued', 'sent', 'delivered', 'failed');--> statement-breakpoint
CREATE TYPE "public"."receipt_status" AS ENUM('accepted', 'delivered', 'undelivered', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."message_state" AS ENUM('scheduled', 'sending', 'sent', 'partial', 'failed', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."repeat" AS ENUM('none', 'daily', 'weekdays', 'weekly', 'monthly', 'yearly');--> statement-breakpoint
CREATE TABLE "backup_leases" (
	"user_id" text PRIMARY KEY NOT NULL,
	"token" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "backup_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "backup_runs_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" "backup_run_kind" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"rows" integer NOT NULL,
	"rejected" integer NOT NULL,
	"status" "backup_run_status" NOT NULL,
	"error_code" "backup_run_error"
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"message_id" uuid NOT NULL,
	"occurrence_at" timestamp (3) with time zone NOT NULL,
	"position" integer NOT NULL,
	"recipient_name" text NOT NULL,
	"phone_e164" text NOT NULL,
	"text" text NOT NULL,
	"state" "delivery_state" DEFAULT 'queued' NOT NULL,
	"error" "delivery_error",
	"provider_id" text,
	"sent_at" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone NOT NULL,
	"acknowledged_at" timestamp (3) with time zone,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"attempted_at" timestamp (3) with time zone,
	"reference" text,
	"receipt_status" "receipt_status",
	"lease_expires_at" timestamp (3) with time zone,
	CONSTRAINT "deliveries_occurrence_phone_unique" UNIQUE("user_id","message_id","occurrence_at","phone_e164")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"user_id" text NOT NULL,
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"phone_e164" text NOT NULL,
	CONSTRAINT "group_members_user_id_group_id_phone_e164_pk" PRIMARY KEY("user_id","group_id","phone_e164")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"user_id" text NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "groups_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "message_recipients" (
	"user_id" text NOT NULL,
	"message_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"phone_e164" text NOT NULL,
	"source_group_id" uuid,
	CONSTRAINT "message_recipients_user_id_message_id_phone_e164_pk" PRIMARY KEY("user_id","message_id","phone_e164")
);
--> statement-breakpoint
CREATE TABLE "message_search_texts" (
	"user_id" text NOT NULL,
	"message_id" uuid NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "message_search_texts_user_id_message_id_pk" PRIMARY KEY("user_id","message_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"user_id" text NOT NULL,
	"id" uuid NOT NULL,
	"task_title" text,
	"deadline" date,
	"body" text NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL,
	"repeat" "repeat" DEFAULT 'none' NOT NULL,
	"repeat_until" date,
	"next_run_at" timestamp (3) with time zone,
	"state" "message_state" DEFAULT 'scheduled' NOT NULL,
	"latest_occurrence_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "opt_outs" (
	"phone_e164" text PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recent_contacts" (
	"user_id" text NOT NULL,
	"phone_e164" text NOT NULL,
	"name" text NOT NULL,
	"position" integer NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recent_contacts_user_id_phone_e164_pk" PRIMARY KEY("user_id","phone_e164")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"user_id" text NOT NULL,
	"id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "templates_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"phone_e164" text,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"send_delay_sec" integer DEFAULT 5 NOT NULL,
	"default_lead_days" integer DEFAULT 2 NOT NULL,
	"encrypted_refresh_token" text,
	"has_spreadsheet_access" boolean DEFAULT false NOT NULL,
	"spreadsheet_id" text,
	"sheet_hash" text,
	"last_backup_at" timestamp (3) with time zone,
	"next_send_at" timestamp (3) with time zone,
	"next_due_at" timestamp (3) with time zone,
	"quota_date" date,
	"quota_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "backup_leases" ADD CONSTRAINT "backup_leases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "backup_runs" ADD CONSTRAINT "backup_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_message_fk" FOREIGN KEY ("user_id","message_id") REFERENCES "public"."messages"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_fk" FOREIGN KEY ("user_id","group_id") REFERENCES "public"."groups"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups" ADD CONSTRAINT "groups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_recipients" ADD CONSTRAINT "message_recipients_message_fk" FOREIGN KEY ("user_id","message_id") REFERENCES "public"."messages"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_search_texts" ADD CONSTRAINT "message_search_texts_message_fk" FOREIGN KEY ("user_id","message_id") REFERENCES "public"."messages"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recent_contacts" ADD CONSTRAINT "recent_contacts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "backup_runs_user_idx" ON "backup_runs" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "deliveries_queued_idx" ON "deliveries" USING btree ("user_id","due_at","message_id") WHERE state = 'queued';--> statement-breakpoint
CREATE INDEX "deliveries_lease_idx" ON "deliveries" USING btree ("lease_expires_at") WHERE lease_expires_at IS NOT NULL;--> statement-breakpoint
CREATE UNIQUE INDEX "deliveries_reference_idx" ON "deliveries" USING btree ("reference") WHERE reference IS NOT NULL;--> statement-breakpoint
CREATE INDEX "deliveries_failure_idx" ON "deliveries" USING btree ("user_id","message_id","occurrence_at") WHERE state = 'failed' AND error <> 'cancelled' AND acknowledged_at IS NULL;--> statement-breakpoint
CREATE INDEX "message_search_texts_trigram_idx" ON "message_search_texts" USING gin ("user_id","search_text" gin_trgm_ops) WITH (gin_pending_list_limit=128);--> statement-breakpoint
CREATE INDEX "messages_due_idx" ON "messages" USING btree ("next_run_at") WHERE "messages"."next_run_at" is not null;--> statement-breakpoint
CREATE INDEX "messages_upcoming_idx" ON "messages" USING btree ("user_id",(case when "state" = 'sending' then "latest_occurrence_at" else "next_run_at" end),"id") WHERE "messages"."state" in ('scheduled', 'sending');--> statement-breakpoint
CREATE INDEX "messages_sent_idx" ON "messages" USING btree ("user_id","latest_occurrence_at","id") WHERE "messages"."latest_occurrence_at" is not null and ("messages"."state" in ('sent', 'partial', 'scheduled') or ("messages"."state" = 'sending' and "messages"."repeat" <> 'none'));--> statement-breakpoint
CREATE INDEX "messages_cancelled_or_failed_idx" ON "messages" USING btree ("user_id",coalesce("latest_occurrence_at", "send_at"),"id") WHERE "messages"."state" in ('cancelled', 'failed');--> statement-breakpoint
CREATE INDEX "messages_all_idx" ON "messages" USING btree ("user_id","created_at","id") WHERE "messages"."state" in ('scheduled', 'sending', 'sent', 'partial', 'failed', 'cancelled');--> statement-breakpoint
CREATE INDEX "sessions_user_idx" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "templates_sort_idx" ON "templates" USING btree ("user_id","sort_key","id");--> statement-breakpoint
CREATE INDEX "users_claim_at_idx" ON "users" USING btree ((CASE WHEN next_send_at > next_due_at THEN next_send_at ELSE next_due_at END)) WHERE (CASE WHEN next_send_at > next_due_at THEN next_send_at ELSE next_due_at END) IS NOT NULL;--> statement-breakpoint
CREATE INDEX "users_next_due_at_idx" ON "users" USING btree ("next_due_at") WHERE next_due_at IS NOT NULL;