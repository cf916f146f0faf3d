CREATE TABLE "open_tasks" (
	"owner_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"due_date" date,
	CONSTRAINT "open_tasks_owner_id_task_id_pk" PRIMARY KEY("owner_id","task_id")
);
--> statement-breakpoint
DROP INDEX "tasks_created_by_index";--> statement-breakpoint
ALTER TABLE "daily_stats" ADD COLUMN "work_seconds" bigint;--> statement-breakpoint
UPDATE "daily_stats" SET "work_seconds" = (
	SELECT coalesce(sum("work_seconds"), 0) FROM "focus_sessions"
	WHERE "owner_id" = "daily_stats"."owner_id" AND "local_date" = "daily_stats"."date" AND "deleted_at" IS NULL
);--> statement-breakpoint
ALTER TABLE "daily_stats" ALTER COLUMN "work_seconds" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "open_tasks" ADD CONSTRAINT "open_tasks_owner_id_accounts_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "open_tasks_created_by_index" ON "open_tasks" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "tasks_created_by_created_at_index" ON "tasks" USING btree ("created_by","created_at");--> statement-breakpoint
INSERT INTO "open_tasks" ("owner_id", "task_id", "created_by", "due_date")
SELECT "owner_id", "id", "created_by", "due_date"
FROM "tasks" LEFT JOIN "task_completions" USING ("owner_id", "id")
WHERE "tasks"."deleted_at" IS NULL AND ("done_at" IS NULL OR "task_completions"."deleted_at" IS NOT NULL);
