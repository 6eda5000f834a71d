CREATE TABLE "completed_runs" (
	"job" text PRIMARY KEY NOT NULL,
	"started_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "papers_ranking_index";--> statement-breakpoint
ALTER TABLE "papers" ADD COLUMN "removed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "papers" ADD COLUMN "in_feeds" boolean GENERATED ALWAYS AS (not (is_notice or retracted or removed)) STORED;--> statement-breakpoint
CREATE INDEX "papers_ranking_index" ON "papers" USING btree ("week_start","pmid","pub_date","evidence_level","design","journal_id","subspecialty_ids") WHERE orthopedic and in_feeds;