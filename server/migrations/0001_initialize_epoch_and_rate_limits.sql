INSERT INTO "sync_epoch" ("epoch") VALUES (gen_random_uuid());--> statement-breakpoint
-- Every request increments a counter. Unlogged, that write waits for no disk flush; a crash only resets the counters.
ALTER TABLE "rate_limits" SET UNLOGGED;
