CREATE TABLE "author_papers" (
	"name_key" text NOT NULL,
	"pmid" integer NOT NULL,
	"week_start" date NOT NULL,
	CONSTRAINT "author_papers_pmid_name_key_pk" PRIMARY KEY("pmid","name_key")
);
--> statement-breakpoint
CREATE TABLE "researchers" (
	"orcid" text PRIMARY KEY NOT NULL,
	"name" text,
	"institutions" text[] DEFAULT '{}' NOT NULL,
	"sync_status" text NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "researcher_papers" ADD COLUMN "listed_in_orcid" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "author_papers" ADD CONSTRAINT "author_papers_pmid_papers_pmid_fk" FOREIGN KEY ("pmid") REFERENCES "public"."papers"("pmid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "author_papers_name_key_week_start_pmid_index" ON "author_papers" USING btree ("name_key","week_start","pmid");--> statement-breakpoint
CREATE INDEX "researchers_due_at_index" ON "researchers" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "follows_researcher_orcid_index" ON "follows" USING btree ("researcher_orcid");