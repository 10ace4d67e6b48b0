CREATE TYPE "public"."assignment_status" AS ENUM('pending', 'in_progress', 'completed', 'skipped');--> statement-breakpoint
CREATE TYPE "public"."cash_load_kind" AS ENUM('cassette', 'validator_can', 'coin');--> statement-breakpoint
CREATE TYPE "public"."coin_unit" AS ENUM('roll', 'bag');--> statement-breakpoint
CREATE TYPE "public"."account_type" AS ENUM('bar', 'restaurant', 'truck_stop', 'casino', 'other');--> statement-breakpoint
CREATE TYPE "public"."contact_role" AS ENUM('gm', 'owner', 'key_personnel', 'other');--> statement-breakpoint
CREATE TYPE "public"."visit_frequency" AS ENUM('daily', 'weekly', 'biweekly', 'monthly', 'on_call');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('collector', 'supervisor', 'other');--> statement-breakpoint
CREATE TABLE "assignments" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"date" date NOT NULL,
	"location_id" text NOT NULL,
	"collector_id" text NOT NULL,
	"route_id" text NOT NULL,
	"sequence" integer NOT NULL,
	"status" "assignment_status" NOT NULL,
	"instructions" text,
	"special_notes" text,
	"skip_reason" text,
	"discrepancy_note" text,
	"started_at" timestamp (3) with time zone,
	"completed_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" text,
	"cash_load_version" integer NOT NULL,
	"exported_sequence" integer NOT NULL,
	"exported_collector_id" text NOT NULL,
	CONSTRAINT "assignments_id_org_id_pk" PRIMARY KEY("id","org_id"),
	CONSTRAINT "assignments_skipped_has_reason" CHECK ("assignments"."status" <> 'skipped' or "assignments"."skip_reason" is not null),
	CONSTRAINT "assignments_completed_has_time" CHECK ("assignments"."status" <> 'completed' or "assignments"."completed_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "cash_load_lines" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"assignment_id" text NOT NULL,
	"line_index" integer NOT NULL,
	"kind" "cash_load_kind" NOT NULL,
	"position" text,
	"denomination" integer NOT NULL,
	"quantity" integer NOT NULL,
	"unit" "coin_unit",
	"value_cents" bigint NOT NULL,
	"swap" boolean NOT NULL,
	"done" boolean NOT NULL,
	"changed_in_version" integer NOT NULL,
	CONSTRAINT "cash_load_lines_id_org_id_pk" PRIMARY KEY("id","org_id"),
	CONSTRAINT "cash_load_lines_not_negative" CHECK (least("cash_load_lines"."denomination", "cash_load_lines"."quantity", "cash_load_lines"."value_cents") >= 0),
	CONSTRAINT "cash_load_lines_cassette_value" CHECK ("cash_load_lines"."kind" <> 'cassette' or "cash_load_lines"."value_cents" = "cash_load_lines"."denomination"::bigint * "cash_load_lines"."quantity")
);
--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" text PRIMARY KEY NOT NULL,
	"org_id" text NOT NULL,
	"name" text NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "api_keys_key_hash" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"refresh_token_hash" text PRIMARY KEY NOT NULL,
	"access_token_hash" text NOT NULL,
	"parent_token_hash" text,
	"session_id" uuid NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "session_tokens_access_token_hash" UNIQUE("access_token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"org_id" text NOT NULL,
	"user_id" text NOT NULL,
	"last_presented_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"app_code_challenge" text NOT NULL,
	"sso_subject" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_requests" (
	"provider_state_hash" text PRIMARY KEY NOT NULL,
	"provider_nonce" text NOT NULL,
	"provider_code_verifier" text NOT NULL,
	"app_redirect_uri" text NOT NULL,
	"app_state" text NOT NULL,
	"app_code_challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_logs" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"user_id" text NOT NULL,
	"location_id" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "access_logs_id_org_id_pk" PRIMARY KEY("id","org_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"org_id" text NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"actor_id" text,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"record" json NOT NULL,
	CONSTRAINT "events_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"org_id" text NOT NULL,
	"user_id" text NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"response_status" integer NOT NULL,
	"response_body" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_records_org_id_user_id_key_pk" PRIMARY KEY("org_id","user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rejected_writes" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"assignment_id" text NOT NULL,
	"user_id" text NOT NULL,
	"status" "assignment_status" NOT NULL,
	"code" text NOT NULL,
	"skip_reason" text,
	"discrepancy_note" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rejected_writes_id_org_id_pk" PRIMARY KEY("id","org_id")
);
--> statement-breakpoint
CREATE TABLE "contacts" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"location_id" text NOT NULL,
	"name" text NOT NULL,
	"role" "contact_role" NOT NULL,
	"phone" text,
	"email" text,
	"notes" text,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" text,
	"deleted_at" timestamp (3) with time zone,
	"exported_hash" text,
	CONSTRAINT "contacts_id_org_id_pk" PRIMARY KEY("id","org_id"),
	CONSTRAINT "contacts_phone_or_email" CHECK ("contacts"."phone" is not null or "contacts"."email" is not null)
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"location_id" text NOT NULL,
	"name" text NOT NULL,
	"make_model" text,
	"serial" text,
	"asset_tag" text,
	CONSTRAINT "equipment_id_org_id_pk" PRIMARY KEY("id","org_id")
);
--> statement-breakpoint
CREATE TABLE "locations" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"account_type" "account_type" NOT NULL,
	"frequency" "visit_frequency" NOT NULL,
	"route_id" text NOT NULL,
	"address" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"hours" jsonb,
	"encrypted_alarm_code" text,
	"access_notes" text,
	"time_zone" text,
	"service_duration_minutes" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "locations_id_org_id_pk" PRIMARY KEY("id","org_id"),
	CONSTRAINT "locations_coordinates_in_range" CHECK (abs("locations"."lat") <= 90 and abs("locations"."lng") <= 180)
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "routes_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
CREATE TABLE "breaks" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"user_id" text NOT NULL,
	"date" date NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone,
	"note" text,
	"is_auto_closed" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "breaks_id_org_id_pk" PRIMARY KEY("id","org_id"),
	CONSTRAINT "breaks_end_after_start" CHECK ("breaks"."end_at" >= "breaks"."start_at")
);
--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"day_start_time" text DEFAULT '00:00' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"org_id" text NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"role" "user_role" NOT NULL,
	"active" boolean NOT NULL,
	"sso_subject" text NOT NULL,
	"break_allowance_min" integer NOT NULL,
	"time_zone" text,
	"last_seen_at" timestamp (3) with time zone,
	CONSTRAINT "users_org_id_id_pk" PRIMARY KEY("org_id","id")
);
--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_location" FOREIGN KEY ("org_id","location_id") REFERENCES "public"."locations"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_collector" FOREIGN KEY ("org_id","collector_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_route" FOREIGN KEY ("org_id","route_id") REFERENCES "public"."routes"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_updated_by" FOREIGN KEY ("org_id","updated_by") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cash_load_lines" ADD CONSTRAINT "cash_load_lines_assignment" FOREIGN KEY ("org_id","assignment_id") REFERENCES "public"."assignments"("org_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_logs" ADD CONSTRAINT "access_logs_user" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_logs" ADD CONSTRAINT "access_logs_location" FOREIGN KEY ("org_id","location_id") REFERENCES "public"."locations"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_records" ADD CONSTRAINT "idempotency_records_user" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rejected_writes" ADD CONSTRAINT "rejected_writes_user" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_location" FOREIGN KEY ("org_id","location_id") REFERENCES "public"."locations"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacts" ADD CONSTRAINT "contacts_updated_by" FOREIGN KEY ("org_id","updated_by") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_location" FOREIGN KEY ("org_id","location_id") REFERENCES "public"."locations"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locations" ADD CONSTRAINT "locations_route" FOREIGN KEY ("org_id","route_id") REFERENCES "public"."routes"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "breaks" ADD CONSTRAINT "breaks_user" FOREIGN KEY ("org_id","user_id") REFERENCES "public"."users"("org_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_org_id_organizations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assignments_by_date" ON "assignments" USING btree ("date","org_id","collector_id");--> statement-breakpoint
CREATE INDEX "assignments_by_location" ON "assignments" USING btree ("location_id","org_id","collector_id");--> statement-breakpoint
CREATE UNIQUE INDEX "assignments_one_in_progress_per_collector" ON "assignments" USING btree ("collector_id","org_id") WHERE "assignments"."status" = 'in_progress';--> statement-breakpoint
CREATE INDEX "cash_load_lines_by_assignment" ON "cash_load_lines" USING btree ("assignment_id","org_id");--> statement-breakpoint
CREATE INDEX "session_tokens_by_session" ON "session_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "session_tokens_by_age" ON "session_tokens" USING btree ("issued_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id","org_id");--> statement-breakpoint
CREATE INDEX "idempotency_records_by_age" ON "idempotency_records" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "rejected_writes_by_assignment" ON "rejected_writes" USING btree ("assignment_id","org_id");--> statement-breakpoint
CREATE INDEX "contacts_by_location" ON "contacts" USING btree ("location_id","org_id");--> statement-breakpoint
CREATE INDEX "equipment_by_location" ON "equipment" USING btree ("location_id","org_id");--> statement-breakpoint
CREATE INDEX "breaks_by_date" ON "breaks" USING btree ("date","org_id","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "breaks_one_open_per_user" ON "breaks" USING btree ("user_id","org_id") WHERE "breaks"."end_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "users_active_sso_subject" ON "users" USING btree (lower("sso_subject")) WHERE "users"."active";