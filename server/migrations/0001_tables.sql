CREATE TYPE "public"."attendance_status" AS ENUM('present', 'late', 'missing', 'leave', 'holiday');--> statement-breakpoint
CREATE TYPE "public"."day_type" AS ENUM('working', 'rest', 'holiday');--> statement-breakpoint
CREATE TYPE "public"."missing_reason" AS ENUM('no_check_in', 'no_check_out', 'early_leave');--> statement-breakpoint
CREATE TYPE "public"."quota_unit" AS ENUM('hours', 'periods');--> statement-breakpoint
CREATE TYPE "public"."profile_change_status" AS ENUM('pending', 'verified', 'rejected', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."half_day_period" AS ENUM('morning', 'afternoon');--> statement-breakpoint
CREATE TYPE "public"."leave_category" AS ENUM('leave', 'arrive_late', 'leave_early', 'official_business');--> statement-breakpoint
CREATE TYPE "public"."request_kind" AS ENUM('leave', 'overtime', 'explanation', 'leave_cancellation', 'class_change');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('pending', 'approved', 'rejected', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."attendance_mode" AS ENUM('fixed', 'timetable');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('lecturer', 'approver', 'hr_admin');--> statement-breakpoint
CREATE TYPE "public"."task_priority" AS ENUM('low', 'normal', 'high');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('todo', 'in_progress', 'done', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."make_up_status" AS ENUM('pending', 'scheduled');--> statement-breakpoint
CREATE TABLE "acting_heads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"unit_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"head_staff_id" uuid NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attendance_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"date" date NOT NULL,
	"status" "attendance_status" NOT NULL,
	"missing_reason" "missing_reason",
	"flags" text[] DEFAULT '{}' NOT NULL,
	"is_scheduled" boolean DEFAULT true NOT NULL,
	"expected_start_time" time,
	"expected_end_time" time,
	"correction" jsonb,
	"check_in" timestamp (3) with time zone,
	"check_in_received_at" timestamp (3) with time zone,
	"check_in_key" text,
	"check_in_mode" "attendance_mode",
	"campus_name" text,
	"in_lat" double precision,
	"in_lng" double precision,
	"photo_file_id" uuid,
	"check_out" timestamp (3) with time zone,
	"check_out_received_at" timestamp (3) with time zone,
	"check_out_key" text,
	"day_type" "day_type" NOT NULL,
	"late_threshold" time NOT NULL,
	"morning_end_time" time NOT NULL,
	"afternoon_start_time" time NOT NULL,
	"workday_end_time" time
);
--> statement-breakpoint
CREATE TABLE "finalized_days" (
	"date" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timetable_days" (
	"staff_id" uuid NOT NULL,
	"date" date NOT NULL,
	"classes" jsonb NOT NULL,
	CONSTRAINT "timetable_days_staff_id_date_pk" PRIMARY KEY("staff_id","date")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid NOT NULL,
	"entity_type" text NOT NULL,
	"entity_id" uuid,
	"entity_name" text NOT NULL,
	"action" text NOT NULL,
	"changes" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"staff_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_token_unique" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "feed_tokens" (
	"staff_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "feed_tokens_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"date" date NOT NULL,
	"name" text NOT NULL,
	"is_working_day" boolean DEFAULT false NOT NULL,
	CONSTRAINT "holidays_date_unique" UNIQUE("date")
);
--> statement-breakpoint
CREATE TABLE "university" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"time_zone" text NOT NULL,
	"working_weekdays" integer[] DEFAULT '{1,2,3,4,5}' NOT NULL,
	"former_working_weeks" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"periods" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"quota_unit" "quota_unit" DEFAULT 'hours' NOT NULL,
	"attendance_start_date" date NOT NULL,
	CONSTRAINT "university_single_row" CHECK ("university"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE "campuses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_m" integer NOT NULL,
	CONSTRAINT "campuses_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "unit_campuses" (
	"unit_id" uuid NOT NULL,
	"campus_id" uuid NOT NULL,
	CONSTRAINT "unit_campuses_unit_id_campus_id_pk" PRIMARY KEY("unit_id","campus_id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"course" text,
	"name" text NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"reference_count" integer DEFAULT 0 NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"staff_id" uuid NOT NULL,
	"operation" text NOT NULL,
	"key" text NOT NULL,
	"entity_id" uuid NOT NULL,
	CONSTRAINT "idempotency_keys_staff_id_operation_key_pk" PRIMARY KEY("staff_id","operation","key")
);
--> statement-breakpoint
CREATE TABLE "leave_adjustments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"leave_type_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"days" double precision NOT NULL,
	"reason" text NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL,
	"push_channel_id" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"staff_id" uuid PRIMARY KEY NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"is_email_enabled" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"parameters" jsonb NOT NULL,
	"ref_type" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"is_mail_pending" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "process_instances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"template_id" uuid NOT NULL,
	"starter_id" uuid NOT NULL,
	"name" text NOT NULL,
	"group" text NOT NULL,
	"form_schema" jsonb NOT NULL,
	"form_data" jsonb NOT NULL,
	"current_step" integer DEFAULT 1 NOT NULL,
	"status" text DEFAULT 'in_progress' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "process_steps" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"instance_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"name" text NOT NULL,
	"actor_role" "role" NOT NULL,
	"unit_scoped" boolean NOT NULL,
	"actor_unit_id" uuid,
	"named_staff_id" uuid,
	"state" text DEFAULT 'waiting' NOT NULL,
	"activated_at" timestamp (3) with time zone,
	"actor_id" uuid,
	"on_behalf_of_id" uuid,
	"comment" text,
	"acted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "process_templates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"group" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"form_schema" jsonb NOT NULL,
	"steps" jsonb NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"starter_key" text,
	CONSTRAINT "process_templates_starter_key_unique" UNIQUE("starter_key")
);
--> statement-breakpoint
CREATE TABLE "profile_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "profile_changes_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"staff_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"status" "profile_change_status" DEFAULT 'pending' NOT NULL,
	"verifier_id" uuid,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "leave_intervals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"leave_type_id" uuid NOT NULL,
	"is_approved" boolean DEFAULT false NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"half_day_period" "half_day_period",
	"time" time
);
--> statement-breakpoint
CREATE TABLE "leave_types" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"names" jsonb NOT NULL,
	"category" "leave_category" DEFAULT 'leave' NOT NULL,
	"annual_allowance_days" double precision,
	"requires_attachment" boolean DEFAULT false NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"sort_index" integer GENERATED ALWAYS AS IDENTITY (sequence name "leave_types_sort_index_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	CONSTRAINT "leave_types_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"kind" "request_kind" NOT NULL,
	"payload" jsonb NOT NULL,
	"date" date NOT NULL,
	"attachment_file_id" uuid,
	"status" "request_status" DEFAULT 'pending' NOT NULL,
	"approver_id" uuid,
	"on_behalf_of_id" uuid,
	"substitute_id" uuid,
	"accepted_at" timestamp (3) with time zone,
	"comment" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "inactive_periods" (
	"staff_id" uuid NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_uid" uuid DEFAULT gen_random_uuid() NOT NULL,
	"staff_code" text NOT NULL,
	"full_name" text NOT NULL,
	"email" text NOT NULL,
	"unit_id" uuid NOT NULL,
	"role" "role" DEFAULT 'lecturer' NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"degree" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"avatar_file_id" uuid,
	"date_of_birth" date,
	"address" text,
	"start_date" date NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"deactivation_date" date,
	"invitation_expires_at" timestamp (3) with time zone,
	CONSTRAINT "staff_auth_uid_unique" UNIQUE("auth_uid"),
	CONSTRAINT "staff_code_unique" UNIQUE("staff_code"),
	CONSTRAINT "staff_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"head_staff_id" uuid,
	"campus_lat" double precision,
	"campus_lng" double precision,
	"radius_m" integer DEFAULT 200 NOT NULL,
	"attendance_mode" "attendance_mode" DEFAULT 'fixed' NOT NULL,
	"late_threshold" time DEFAULT '07:30' NOT NULL,
	"morning_end_time" time DEFAULT '11:30' NOT NULL,
	"afternoon_start_time" time DEFAULT '13:00' NOT NULL,
	"workday_end_time" time,
	"archived" boolean DEFAULT false NOT NULL,
	CONSTRAINT "units_name_unique" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "task_attachments" (
	"task_id" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	CONSTRAINT "task_attachments_task_id_file_id_pk" PRIMARY KEY("task_id","file_id")
);
--> statement-breakpoint
CREATE TABLE "task_comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "task_comments_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"task_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"assignee_staff_id" uuid,
	"assignee_unit_id" uuid,
	"creator_id" uuid NOT NULL,
	"sender_unit_ids" uuid[] DEFAULT '{}' NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"priority" "task_priority" DEFAULT 'normal' NOT NULL,
	"status" "task_status" DEFAULT 'todo' NOT NULL,
	"progress" integer DEFAULT 0 NOT NULL,
	"progress_before_done" integer DEFAULT 0 NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"assignee_id" uuid GENERATED ALWAYS AS (coalesce(assignee_staff_id, assignee_unit_id)) STORED NOT NULL,
	"is_open" boolean GENERATED ALWAYS AS (status in ('todo', 'in_progress')) STORED NOT NULL,
	CONSTRAINT "tasks_single_assignee" CHECK (num_nonnulls("tasks"."assignee_staff_id", "tasks"."assignee_unit_id") = 1),
	CONSTRAINT "tasks_progress_range" CHECK ("tasks"."progress" between 0 and 100),
	CONSTRAINT "tasks_completion" CHECK (("tasks"."status" = 'done') = ("tasks"."completed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "overridden_slots" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"semester_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"course" text NOT NULL,
	"section_code" text,
	"starts_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "semesters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"start" date NOT NULL,
	"end" date NOT NULL,
	CONSTRAINT "semesters_name_unique" UNIQUE("name"),
	CONSTRAINT "semesters_date_order" CHECK ("semesters"."start" <= "semesters"."end")
);
--> statement-breakpoint
CREATE TABLE "teaching_quotas" (
	"semester_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"amount" double precision NOT NULL,
	CONSTRAINT "teaching_quotas_semester_id_staff_id_pk" PRIMARY KEY("semester_id","staff_id")
);
--> statement-breakpoint
CREATE TABLE "teaching_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"staff_id" uuid NOT NULL,
	"semester_id" uuid NOT NULL,
	"course" text NOT NULL,
	"section_code" text,
	"room" text DEFAULT '' NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	"make_up_status" "make_up_status",
	"original_id" uuid,
	"held_override" boolean,
	"series_id" uuid,
	"is_imported" boolean DEFAULT false NOT NULL,
	CONSTRAINT "teaching_sessions_make_up" CHECK ("teaching_sessions"."make_up_status" is null or "teaching_sessions"."cancelled"),
	CONSTRAINT "teaching_sessions_duration" CHECK ("teaching_sessions"."ends_at" > "teaching_sessions"."starts_at" and "teaching_sessions"."ends_at" - "teaching_sessions"."starts_at" <= interval '24 hours')
);
--> statement-breakpoint
ALTER TABLE "acting_heads" ADD CONSTRAINT "acting_heads_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acting_heads" ADD CONSTRAINT "acting_heads_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "acting_heads" ADD CONSTRAINT "acting_heads_head_staff_id_staff_id_fk" FOREIGN KEY ("head_staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_records" ADD CONSTRAINT "attendance_records_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_records" ADD CONSTRAINT "attendance_records_photo_file_id_files_id_fk" FOREIGN KEY ("photo_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timetable_days" ADD CONSTRAINT "timetable_days_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_staff_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_tokens" ADD CONSTRAINT "password_tokens_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feed_tokens" ADD CONSTRAINT "feed_tokens_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_campuses" ADD CONSTRAINT "unit_campuses_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_campuses" ADD CONSTRAINT "unit_campuses_campus_id_campuses_id_fk" FOREIGN KEY ("campus_id") REFERENCES "public"."campuses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_staff_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_adjustments" ADD CONSTRAINT "leave_adjustments_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_adjustments" ADD CONSTRAINT "leave_adjustments_leave_type_id_leave_types_id_fk" FOREIGN KEY ("leave_type_id") REFERENCES "public"."leave_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_adjustments" ADD CONSTRAINT "leave_adjustments_author_id_staff_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "process_instances" ADD CONSTRAINT "process_instances_template_id_process_templates_id_fk" FOREIGN KEY ("template_id") REFERENCES "public"."process_templates"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "process_instances" ADD CONSTRAINT "process_instances_starter_id_staff_id_fk" FOREIGN KEY ("starter_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "process_steps" ADD CONSTRAINT "process_steps_instance_id_process_instances_id_fk" FOREIGN KEY ("instance_id") REFERENCES "public"."process_instances"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "process_steps" ADD CONSTRAINT "process_steps_actor_unit_id_units_id_fk" FOREIGN KEY ("actor_unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "process_steps" ADD CONSTRAINT "process_steps_named_staff_id_staff_id_fk" FOREIGN KEY ("named_staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "process_steps" ADD CONSTRAINT "process_steps_actor_id_staff_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "process_steps" ADD CONSTRAINT "process_steps_on_behalf_of_id_staff_id_fk" FOREIGN KEY ("on_behalf_of_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_changes" ADD CONSTRAINT "profile_changes_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile_changes" ADD CONSTRAINT "profile_changes_verifier_id_staff_id_fk" FOREIGN KEY ("verifier_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_intervals" ADD CONSTRAINT "leave_intervals_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_intervals" ADD CONSTRAINT "leave_intervals_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leave_intervals" ADD CONSTRAINT "leave_intervals_leave_type_id_leave_types_id_fk" FOREIGN KEY ("leave_type_id") REFERENCES "public"."leave_types"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_attachment_file_id_files_id_fk" FOREIGN KEY ("attachment_file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_approver_id_staff_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_on_behalf_of_id_staff_id_fk" FOREIGN KEY ("on_behalf_of_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_substitute_id_staff_id_fk" FOREIGN KEY ("substitute_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inactive_periods" ADD CONSTRAINT "inactive_periods_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_head_staff_id_staff_id_fk" FOREIGN KEY ("head_staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_attachments" ADD CONSTRAINT "task_attachments_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_attachments" ADD CONSTRAINT "task_attachments_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_comments" ADD CONSTRAINT "task_comments_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_comments" ADD CONSTRAINT "task_comments_author_id_staff_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_staff_id_staff_id_fk" FOREIGN KEY ("assignee_staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_unit_id_units_id_fk" FOREIGN KEY ("assignee_unit_id") REFERENCES "public"."units"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_creator_id_staff_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "overridden_slots" ADD CONSTRAINT "overridden_slots_session_id_teaching_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."teaching_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teaching_quotas" ADD CONSTRAINT "teaching_quotas_semester_id_semesters_id_fk" FOREIGN KEY ("semester_id") REFERENCES "public"."semesters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teaching_quotas" ADD CONSTRAINT "teaching_quotas_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teaching_sessions" ADD CONSTRAINT "teaching_sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teaching_sessions" ADD CONSTRAINT "teaching_sessions_semester_id_semesters_id_fk" FOREIGN KEY ("semester_id") REFERENCES "public"."semesters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teaching_sessions" ADD CONSTRAINT "teaching_sessions_original_id_teaching_sessions_id_fk" FOREIGN KEY ("original_id") REFERENCES "public"."teaching_sessions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "acting_heads_unit_index" ON "acting_heads" USING btree ("unit_id","to_date");--> statement-breakpoint
CREATE INDEX "acting_heads_staff_index" ON "acting_heads" USING btree ("staff_id","to_date");--> statement-breakpoint
CREATE INDEX "acting_heads_head_index" ON "acting_heads" USING btree ("head_staff_id","to_date");--> statement-breakpoint
CREATE UNIQUE INDEX "attendance_staff_date_unique" ON "attendance_records" USING btree ("staff_id","date");--> statement-breakpoint
CREATE UNIQUE INDEX "attendance_check_in_key_unique" ON "attendance_records" USING btree ("check_in_key","staff_id");--> statement-breakpoint
CREATE INDEX "attendance_check_out_key_index" ON "attendance_records" USING btree ("check_out_key") WHERE "attendance_records"."check_out_key" is not null;--> statement-breakpoint
CREATE INDEX "attendance_photo_index" ON "attendance_records" USING btree ("photo_file_id") WHERE "attendance_records"."photo_file_id" is not null;--> statement-breakpoint
CREATE INDEX "attendance_date_index" ON "attendance_records" USING btree ("date");--> statement-breakpoint
CREATE INDEX "audit_time_index" ON "audit_entries" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entity_type_index" ON "audit_entries" USING btree ("entity_type","created_at","id");--> statement-breakpoint
CREATE INDEX "audit_entity_index" ON "audit_entries" USING btree ("entity_id");--> statement-breakpoint
CREATE INDEX "audit_search_index" ON "audit_entries" USING gin (normalize_search_text("entity_name") gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "password_tokens_staff_index" ON "password_tokens" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "sessions_staff_index" ON "sessions" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "documents_staff_index" ON "documents" USING btree ("staff_id","course");--> statement-breakpoint
CREATE INDEX "documents_file_index" ON "documents" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "files_unreferenced_index" ON "files" USING btree ("uploaded_at") WHERE "files"."reference_count" = 0;--> statement-breakpoint
CREATE INDEX "leave_adjustments_staff_index" ON "leave_adjustments" USING btree ("staff_id","year");--> statement-breakpoint
CREATE INDEX "devices_staff_index" ON "devices" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "notifications_feed_index" ON "notifications" USING btree ("staff_id","sequence_number");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("staff_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "process_instances_starter_index" ON "process_instances" USING btree ("starter_id","created_at","id");--> statement-breakpoint
CREATE INDEX "process_instances_open_index" ON "process_instances" USING btree ("starter_id") WHERE "process_instances"."status" = 'in_progress';--> statement-breakpoint
CREATE UNIQUE INDEX "process_steps_order_unique" ON "process_steps" USING btree ("instance_id","order");--> statement-breakpoint
CREATE UNIQUE INDEX "process_steps_active_unique" ON "process_steps" USING btree ("instance_id") WHERE "process_steps"."state" = 'active';--> statement-breakpoint
CREATE INDEX "process_steps_actor_role_index" ON "process_steps" USING btree ("actor_role") WHERE "process_steps"."state" = 'active';--> statement-breakpoint
CREATE INDEX "process_steps_actor_unit_index" ON "process_steps" USING btree ("actor_unit_id") WHERE "process_steps"."state" = 'active';--> statement-breakpoint
CREATE INDEX "process_steps_named_staff_index" ON "process_steps" USING btree ("named_staff_id") WHERE "process_steps"."state" = 'active';--> statement-breakpoint
CREATE INDEX "process_steps_actor_index" ON "process_steps" USING btree ("actor_id","acted_at","id");--> statement-breakpoint
CREATE INDEX "profile_changes_staff_index" ON "profile_changes" USING btree ("staff_id","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "profile_changes_pending_unique" ON "profile_changes" USING btree ("staff_id") WHERE "profile_changes"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "profile_changes_queue_index" ON "profile_changes" USING btree ("sequence_number") WHERE "profile_changes"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "leave_intervals_request_index" ON "leave_intervals" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "leave_intervals_staff_index" ON "leave_intervals" USING btree ("staff_id","to_date","from_date");--> statement-breakpoint
CREATE INDEX "requests_staff_index" ON "requests" USING btree ("staff_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_staff_date_index" ON "requests" USING btree ("staff_id","kind","date");--> statement-breakpoint
CREATE INDEX "requests_pending_index" ON "requests" USING btree ("staff_id") WHERE "requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "requests_substitute_index" ON "requests" USING btree ("substitute_id") WHERE "requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "requests_approver_index" ON "requests" USING btree ("approver_id","decided_at","id");--> statement-breakpoint
CREATE INDEX "requests_attachment_index" ON "requests" USING btree ("attachment_file_id") WHERE "requests"."attachment_file_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "requests_pending_explanation_unique" ON "requests" USING btree ("staff_id","date") WHERE "requests"."kind" = 'explanation' and "requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "inactive_periods_staff_index" ON "inactive_periods" USING btree ("staff_id");--> statement-breakpoint
CREATE INDEX "staff_unit_index" ON "staff" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "staff_hr_admin_index" ON "staff" USING btree ("id") WHERE "staff"."role" = 'hr_admin';--> statement-breakpoint
CREATE INDEX "staff_name_index" ON "staff" USING btree ("full_name" collate "vi-x-icu","id");--> statement-breakpoint
CREATE INDEX "staff_search_index" ON "staff" USING gin (normalize_search_text("full_name" || ' ' || "email") gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "staff_code_search_index" ON "staff" USING gin (normalize_search_text("staff_code") gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "units_head_index" ON "units" USING btree ("head_staff_id");--> statement-breakpoint
CREATE INDEX "task_attachments_file_index" ON "task_attachments" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "task_comments_task_index" ON "task_comments" USING btree ("task_id","sequence_number");--> statement-breakpoint
CREATE INDEX "tasks_list_index" ON "tasks" USING btree ("assignee_id","is_open","deadline","id");--> statement-breakpoint
CREATE INDEX "tasks_completion_index" ON "tasks" USING btree ("assignee_id","completed_at");--> statement-breakpoint
CREATE INDEX "tasks_sender_index" ON "tasks" USING gin ("sender_unit_ids");--> statement-breakpoint
CREATE INDEX "overridden_slots_staff_index" ON "overridden_slots" USING btree ("semester_id","staff_id");--> statement-breakpoint
CREATE INDEX "teaching_sessions_staff_index" ON "teaching_sessions" USING btree ("staff_id","starts_at");--> statement-breakpoint
CREATE INDEX "teaching_sessions_semester_index" ON "teaching_sessions" USING btree ("semester_id","starts_at");--> statement-breakpoint
CREATE INDEX "teaching_sessions_start_index" ON "teaching_sessions" USING btree ("starts_at");--> statement-breakpoint
CREATE INDEX "teaching_sessions_course_index" ON "teaching_sessions" USING btree ("semester_id","course");--> statement-breakpoint
CREATE INDEX "teaching_sessions_make_up_index" ON "teaching_sessions" USING btree ("staff_id") WHERE "teaching_sessions"."make_up_status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "teaching_sessions_original_unique" ON "teaching_sessions" USING btree ("original_id") WHERE "teaching_sessions"."original_id" is not null;