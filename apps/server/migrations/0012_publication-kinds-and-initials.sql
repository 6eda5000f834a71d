-- Removes single letters between the first and the last word of name_key.
CREATE FUNCTION strip_middle_initials(name_key text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT regexp_replace(name_key, ' [a-z](?= )', '', 'g')
$$;--> statement-breakpoint
DROP INDEX "author_papers_name_key_week_start_pmid_index";--> statement-breakpoint
ALTER TABLE "author_papers" ADD COLUMN "base_name_key" text GENERATED ALWAYS AS (strip_middle_initials(name_key)) STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "publications" ADD COLUMN "kind" text DEFAULT 'paper' NOT NULL;--> statement-breakpoint
CREATE INDEX "author_papers_base_name_key_week_start_pmid_index" ON "author_papers" USING btree ("base_name_key","week_start","pmid");