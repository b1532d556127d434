CREATE TABLE "attachments" (
	"request_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"field_key" text NOT NULL,
	"upload_id" uuid NOT NULL,
	CONSTRAINT "attachments_request_id_position_pk" PRIMARY KEY("request_id","position")
);
--> statement-breakpoint
CREATE TABLE "seals" (
	"request_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"task_id" uuid,
	"format" integer NOT NULL,
	"key_fingerprint" text NOT NULL,
	"value" text NOT NULL,
	CONSTRAINT "seals_request_id_position_pk" PRIMARY KEY("request_id","position")
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"task_id" uuid PRIMARY KEY NOT NULL,
	"upload_id" uuid NOT NULL,
	"method" text NOT NULL,
	"statement" text NOT NULL,
	CONSTRAINT "signatures_use_upload_once" UNIQUE("upload_id")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"org_id" uuid NOT NULL,
	"uploader_id" uuid NOT NULL,
	"file_name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "approver_roles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"name" text NOT NULL,
	"member_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"title" text,
	"manager_id" uuid,
	"successor_id" uuid,
	"active" boolean DEFAULT true NOT NULL,
	"locale" text NOT NULL,
	CONSTRAINT "members_email" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "organisations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"trial_ends_at" timestamp (3) with time zone NOT NULL,
	"subscription_status" text NOT NULL,
	"seats" integer NOT NULL,
	"requested_seats" integer,
	"invite_code" text NOT NULL,
	"invite_expires_at" timestamp (3) with time zone NOT NULL,
	"directory_revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "organisations_invite_code" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"push_token" text,
	"push_platform" text,
	CONSTRAINT "sessions_push_token" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "history" (
	"request_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"action" text NOT NULL,
	"actor_id" uuid NOT NULL,
	"actor_name" text NOT NULL,
	"step_index" integer NOT NULL,
	"task_id" uuid,
	"closes_step" boolean NOT NULL,
	"leaver" jsonb,
	"newcomer" jsonb,
	"comment" text,
	"at" timestamp (3) with time zone NOT NULL,
	"idempotency_key" text,
	"call_digest" text,
	CONSTRAINT "history_request_id_position_pk" PRIMARY KEY("request_id","position")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"request_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"serial_no" text NOT NULL,
	"template_id" uuid NOT NULL,
	"template_version" integer NOT NULL,
	"applicant_id" uuid NOT NULL,
	"applicant_name" text NOT NULL,
	"values" jsonb NOT NULL,
	"key_values" jsonb NOT NULL,
	"path" jsonb NOT NULL,
	"resubmit_of" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"current_step_index" integer NOT NULL,
	"step_started_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"revision" integer NOT NULL,
	CONSTRAINT "requests_finish_once" CHECK ((status = 'in_progress') = (finished_at is null))
);
--> statement-breakpoint
CREATE TABLE "serial_counters" (
	"org_id" uuid NOT NULL,
	"day" date NOT NULL,
	"issued" integer NOT NULL,
	CONSTRAINT "serial_counters_org_id_day_pk" PRIMARY KEY("org_id","day")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"step_index" integer NOT NULL,
	"position" integer NOT NULL,
	"approver_id" uuid NOT NULL,
	"approver_name" text NOT NULL,
	"origin" text NOT NULL,
	"in_place_of" jsonb,
	"state" text NOT NULL,
	"skip_reason" text,
	"skipped_by" jsonb,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"taken_at" timestamp (3) with time zone,
	"acted_at" timestamp (3) with time zone,
	CONSTRAINT "tasks_end_at_a_time" CHECK ((state = 'pending') = (acted_at is null)),
	CONSTRAINT "tasks_skip_for_a_reason" CHECK ((state = 'skipped') = (skip_reason is not null and skipped_by is not null))
);
--> statement-breakpoint
CREATE TABLE "template_versions" (
	"template_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"icon" text NOT NULL,
	"fields" jsonb NOT NULL,
	"steps" jsonb NOT NULL,
	"branches" jsonb NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "template_versions_template_id_version_pk" PRIMARY KEY("template_id","version")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid PRIMARY KEY NOT NULL,
	"org_id" uuid NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"draft" jsonb NOT NULL,
	"has_unpublished_changes" boolean DEFAULT true NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seals" ADD CONSTRAINT "seals_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seals" ADD CONSTRAINT "seals_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_uploader_id_members_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approver_roles" ADD CONSTRAINT "approver_roles_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_manager_id_members_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_successor_id_members_id_fk" FOREIGN KEY ("successor_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history" ADD CONSTRAINT "history_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_applicant_id_members_id_fk" FOREIGN KEY ("applicant_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_resubmit_of_requests_id_fk" FOREIGN KEY ("resubmit_of") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_template_version" FOREIGN KEY ("template_id","template_version") REFERENCES "public"."template_versions"("template_id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "serial_counters" ADD CONSTRAINT "serial_counters_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_approver_id_members_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "template_versions" ADD CONSTRAINT "template_versions_template_id_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_org_id_organisations_id_fk" FOREIGN KEY ("org_id") REFERENCES "public"."organisations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "attachments_by_upload" ON "attachments" USING btree ("upload_id");--> statement-breakpoint
CREATE UNIQUE INDEX "approver_roles_name" ON "approver_roles" USING btree ("org_id",lower("name"));--> statement-breakpoint
CREATE INDEX "members_by_organisation" ON "members" USING btree ("org_id");--> statement-breakpoint
CREATE INDEX "sessions_by_member" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "history_step_closes_once" ON "history" USING btree ("request_id","step_index") WHERE closes_step;--> statement-breakpoint
CREATE UNIQUE INDEX "history_idempotency_key" ON "history" USING btree ("actor_id","idempotency_key") WHERE idempotency_key is not null;--> statement-breakpoint
CREATE INDEX "notifications_by_request" ON "notifications" USING btree ("request_id","member_id");--> statement-breakpoint
CREATE INDEX "notifications_cc" ON "notifications" USING btree ("member_id","sent_at","id") WHERE kind = 'cc';--> statement-breakpoint
CREATE UNIQUE INDEX "requests_serial_no" ON "requests" USING btree ("serial_no","org_id");--> statement-breakpoint
CREATE INDEX "requests_by_applicant" ON "requests" USING btree ("applicant_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_by_status" ON "requests" USING btree ("applicant_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_open" ON "requests" USING btree ("org_id","step_started_at","id") WHERE status = 'in_progress';--> statement-breakpoint
CREATE INDEX "requests_resubmitted" ON "requests" USING btree ("resubmit_of") WHERE resubmit_of is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "tasks_step_starts_once" ON "tasks" USING btree ("request_id","step_index","position");--> statement-breakpoint
CREATE UNIQUE INDEX "tasks_one_pending_each" ON "tasks" USING btree ("request_id","step_index","approver_id") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "tasks_pending" ON "tasks" USING btree ("approver_id","created_at","id") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "tasks_handled" ON "tasks" USING btree ("approver_id","acted_at","id") WHERE state <> 'pending';--> statement-breakpoint
CREATE INDEX "tasks_taken" ON "tasks" USING btree ("request_id") WHERE taken_at is not null;--> statement-breakpoint
CREATE INDEX "templates_by_organisation" ON "templates" USING btree ("org_id");