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
CREATE TABLE "daily_stats" (
	"owner_id" uuid NOT NULL,
	"date" date NOT NULL,
	"minutes" bigint NOT NULL,
	"questions" bigint NOT NULL,
	"correct" bigint NOT NULL,
	"goal_met" boolean NOT NULL,
	"streak_length" integer NOT NULL,
	CONSTRAINT "daily_stats_owner_id_date_pk" PRIMARY KEY("owner_id","date")
);
--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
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
ALTER TABLE "daily_stats" ADD CONSTRAINT "daily_stats_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_tokens_account_id_index" ON "auth_tokens" USING btree ("account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "cards_owner_id_version_index" ON "cards" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "decks_owner_id_version_index" ON "decks" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "focus_sessions_owner_id_version_index" ON "focus_sessions" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE INDEX "focus_sessions_owner_id_local_date_index" ON "focus_sessions" USING btree ("owner_id","local_date") WHERE deleted_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "goal_revisions_owner_id_version_index" ON "goal_revisions" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "mock_exams_owner_id_version_index" ON "mock_exams" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE INDEX "mock_exams_owner_id_date_index" ON "mock_exams" USING btree ("owner_id","date") WHERE deleted_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_owner_id_version_index" ON "notifications" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_owner_id_version_index" ON "profiles" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "question_entries_owner_id_version_index" ON "question_entries" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE INDEX "question_entries_owner_id_date_index" ON "question_entries" USING btree ("owner_id","date") WHERE deleted_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "quiz_attempts_owner_id_version_index" ON "quiz_attempts" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "subjects_owner_id_version_index" ON "subjects" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "task_completions_owner_id_version_index" ON "task_completions" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "tasks_owner_id_version_index" ON "tasks" USING btree ("owner_id","version") WHERE version is not null;--> statement-breakpoint
CREATE INDEX "tasks_created_by_index" ON "tasks" USING btree ("created_by");--> statement-breakpoint
CREATE UNIQUE INDEX "topics_owner_id_version_index" ON "topics" USING btree ("owner_id","version") WHERE version is not null;