CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"timezone" text DEFAULT 'Europe/Istanbul' NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"last_synced_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"coach_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"auth_token_hash" text NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "device_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "invite_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"student_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	CONSTRAINT "invite_codes_student_id_unique" UNIQUE("student_id")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"link_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"sender_id" uuid NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "messages_link_id_id_pk" PRIMARY KEY("link_id","id")
);
--> statement-breakpoint
CREATE TABLE "open_tasks" (
	"owner_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"due_date" date,
	CONSTRAINT "open_tasks_owner_id_task_id_pk" PRIMARY KEY("owner_id","task_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sync_epoch" (
	"epoch" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cards" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"deck_id" uuid NOT NULL,
	"front" text NOT NULL,
	"back" text NOT NULL,
	"last_reviewed_at" timestamp (3) with time zone,
	"schedule" jsonb,
	CONSTRAINT "cards_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "decks" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"topic_id" uuid,
	"title" text NOT NULL,
	CONSTRAINT "decks_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "focus_sessions" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"subject_id" uuid NOT NULL,
	"topic_id" uuid,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"local_date" date NOT NULL,
	"work_seconds" integer NOT NULL,
	"completed_blocks" integer NOT NULL,
	"state" text NOT NULL,
	"source" text NOT NULL,
	"note" text NOT NULL,
	CONSTRAINT "focus_sessions_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "goal_revisions" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"effective_date" date NOT NULL,
	"daily_minutes_goal" integer NOT NULL,
	"daily_questions_goal" integer NOT NULL,
	CONSTRAINT "goal_revisions_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "mock_exams" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"exam_type" text NOT NULL,
	"title" text NOT NULL,
	"date" date NOT NULL,
	"sections" jsonb NOT NULL,
	CONSTRAINT "mock_exams_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"kind" text NOT NULL,
	"parameters" jsonb NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "notifications_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"display_name" text NOT NULL,
	"role" text NOT NULL,
	"exam_track" text NOT NULL,
	"exam_field" text,
	"exam_date" date,
	"work_min" integer NOT NULL,
	"break_min" integer NOT NULL,
	"long_break_min" integer NOT NULL,
	"blocks_per_long_break" integer NOT NULL,
	"auto_start_break" boolean NOT NULL,
	"auto_start_work" boolean NOT NULL,
	"theme" text NOT NULL,
	"language" text NOT NULL,
	"reminder_time" text,
	CONSTRAINT "profiles_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "question_entries" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"subject_id" uuid NOT NULL,
	"topic_id" uuid,
	"session_id" uuid,
	"date" date NOT NULL,
	"solved" integer NOT NULL,
	"correct" integer NOT NULL,
	"blank_count" integer NOT NULL,
	CONSTRAINT "question_entries_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "quiz_attempts" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"deck_id" uuid,
	"items" jsonb NOT NULL,
	"score" integer NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "quiz_attempts_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "subjects" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL,
	"color_index" integer NOT NULL,
	"icon_name" text NOT NULL,
	CONSTRAINT "subjects_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "task_completions" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"done_at" timestamp (3) with time zone,
	CONSTRAINT "task_completions_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"title" text NOT NULL,
	"note" text NOT NULL,
	"due_date" date,
	"subject_id" uuid,
	"topic_id" uuid,
	"target_question_count" integer,
	"created_by" uuid NOT NULL,
	"coach_name" text,
	CONSTRAINT "tasks_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "topics" (
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"subject_id" uuid NOT NULL,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL,
	"status" text NOT NULL,
	CONSTRAINT "topics_owner_id_id_pk" PRIMARY KEY("owner_id","id")
);
--> statement-breakpoint
CREATE TABLE "catalog_totals" (
	"owner_id" uuid NOT NULL,
	"work_seconds" bigint NOT NULL,
	"session_count" bigint NOT NULL,
	"solved" bigint NOT NULL,
	"correct" bigint NOT NULL,
	"blank_count" bigint NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "catalog_totals_owner_id_id_kind_pk" PRIMARY KEY("owner_id","id","kind")
);
--> statement-breakpoint
CREATE TABLE "daily_stats" (
	"owner_id" uuid NOT NULL,
	"work_seconds" bigint NOT NULL,
	"session_count" bigint NOT NULL,
	"solved" bigint NOT NULL,
	"correct" bigint NOT NULL,
	"blank_count" bigint NOT NULL,
	"date" date NOT NULL,
	"streak_length" integer NOT NULL,
	CONSTRAINT "daily_stats_owner_id_date_pk" PRIMARY KEY("owner_id","date")
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_links" ADD CONSTRAINT "coach_links_coach_id_accounts_id_fk" FOREIGN KEY ("coach_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_links" ADD CONSTRAINT "coach_links_student_id_accounts_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_profile_id_accounts_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_auth_token_hash_auth_tokens_token_hash_fk" FOREIGN KEY ("auth_token_hash") REFERENCES "public"."auth_tokens"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_student_id_accounts_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_link_id_coach_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."coach_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "open_tasks" ADD CONSTRAINT "open_tasks_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cards" ADD CONSTRAINT "deck_id_fk" FOREIGN KEY ("owner_id","deck_id") REFERENCES "public"."decks"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decks" ADD CONSTRAINT "decks_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decks" ADD CONSTRAINT "topic_id_fk" FOREIGN KEY ("owner_id","topic_id") REFERENCES "public"."topics"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "focus_sessions" ADD CONSTRAINT "subject_id_fk" FOREIGN KEY ("owner_id","subject_id") REFERENCES "public"."subjects"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "focus_sessions" ADD CONSTRAINT "topic_id_fk" FOREIGN KEY ("owner_id","topic_id") REFERENCES "public"."topics"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_revisions" ADD CONSTRAINT "goal_revisions_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mock_exams" ADD CONSTRAINT "mock_exams_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_entries" ADD CONSTRAINT "subject_id_fk" FOREIGN KEY ("owner_id","subject_id") REFERENCES "public"."subjects"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_entries" ADD CONSTRAINT "topic_id_fk" FOREIGN KEY ("owner_id","topic_id") REFERENCES "public"."topics"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_attempts" ADD CONSTRAINT "quiz_attempts_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_attempts" ADD CONSTRAINT "deck_id_fk" FOREIGN KEY ("owner_id","deck_id") REFERENCES "public"."decks"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subjects" ADD CONSTRAINT "subjects_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_completions" ADD CONSTRAINT "id_fk" FOREIGN KEY ("owner_id","id") REFERENCES "public"."tasks"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "subject_id_fk" FOREIGN KEY ("owner_id","subject_id") REFERENCES "public"."subjects"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "topic_id_fk" FOREIGN KEY ("owner_id","topic_id") REFERENCES "public"."topics"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "subject_id_fk" FOREIGN KEY ("owner_id","subject_id") REFERENCES "public"."subjects"("owner_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "catalog_totals" ADD CONSTRAINT "catalog_totals_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_stats" ADD CONSTRAINT "daily_stats_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_account_id_index" ON "auth_tokens" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "coach_links_coach_id_index" ON "coach_links" USING btree ("coach_id");--> statement-breakpoint
CREATE INDEX "coach_links_student_id_index" ON "coach_links" USING btree ("student_id");--> statement-breakpoint
CREATE UNIQUE INDEX "coach_links_coach_id_student_id_index" ON "coach_links" USING btree ("coach_id","student_id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "device_tokens_profile_id_index" ON "device_tokens" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "device_tokens_auth_token_hash_index" ON "device_tokens" USING btree ("auth_token_hash");--> statement-breakpoint
CREATE INDEX "messages_link_id_sequence_index" ON "messages" USING btree ("link_id","sequence");--> statement-breakpoint
CREATE INDEX "messages_link_id_index" ON "messages" USING btree ("link_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "open_tasks_created_by_index" ON "open_tasks" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "cards_owner_id_version_index" ON "cards" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "decks_owner_id_version_index" ON "decks" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "focus_sessions_owner_id_version_index" ON "focus_sessions" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE INDEX "focus_sessions_owner_id_local_date_index" ON "focus_sessions" USING btree ("owner_id","local_date") WHERE deleted_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "goal_revisions_owner_id_version_index" ON "goal_revisions" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "mock_exams_owner_id_version_index" ON "mock_exams" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE INDEX "mock_exams_owner_id_date_index" ON "mock_exams" USING btree ("owner_id","date") WHERE deleted_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_owner_id_version_index" ON "notifications" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE INDEX "notifications_task_index" ON "notifications" USING btree ("owner_id",(parameters ->> 'taskId')) WHERE parameters ->> 'taskId' is not null;--> statement-breakpoint
CREATE INDEX "notifications_unread_thread_index" ON "notifications" USING btree ("owner_id",(parameters ->> 'linkId')) WHERE read_at is null and deleted_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_owner_id_version_index" ON "profiles" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "question_entries_owner_id_version_index" ON "question_entries" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE INDEX "question_entries_owner_id_date_index" ON "question_entries" USING btree ("owner_id","date") WHERE deleted_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "quiz_attempts_owner_id_version_index" ON "quiz_attempts" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "subjects_owner_id_version_index" ON "subjects" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "task_completions_owner_id_version_index" ON "task_completions" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE INDEX "task_completions_owner_id_done_at_index" ON "task_completions" USING btree ("owner_id","done_at") WHERE deleted_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "tasks_owner_id_version_index" ON "tasks" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE INDEX "tasks_created_by_created_at_index" ON "tasks" USING btree ("created_by","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "topics_owner_id_version_index" ON "topics" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
INSERT INTO "sync_epoch" ("epoch") VALUES (gen_random_uuid());--> statement-breakpoint
-- Every request increments a counter. Unlogged, that write waits for no disk flush; a crash only resets the counters.
ALTER TABLE "rate_limits" SET UNLOGGED;
