CREATE TABLE "paper_index" (
	"pmid" integer PRIMARY KEY NOT NULL,
	"words" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "topic_suggestions" (
	"id" text PRIMARY KEY NOT NULL,
	"subspecialty_id" text NOT NULL,
	"name" text NOT NULL,
	"query" text NOT NULL,
	"display_order" integer NOT NULL
);
--> statement-breakpoint
DROP INDEX "search_matches_search_id_week_start_pmid_index";--> statement-breakpoint
ALTER TABLE "papers" drop column "in_feeds";--> statement-breakpoint
ALTER TABLE "papers" ADD COLUMN "in_feeds" boolean GENERATED ALWAYS AS (not (is_notice or retracted or removed) and pub_date >= week_start - interval '2 years') STORED;--> statement-breakpoint
ALTER TABLE "ingested_weeks" ADD COLUMN "screened" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "search_matches" ADD COLUMN "found_at" timestamp with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "searches" ADD COLUMN "awaited" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "topics" ADD COLUMN "paused_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "paper_index" ADD CONSTRAINT "paper_index_pmid_papers_pmid_fk" FOREIGN KEY ("pmid") REFERENCES "public"."papers"("pmid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "paper_index_words_index" ON "paper_index" USING gin ("words");--> statement-breakpoint
CREATE INDEX "papers_week_start_index" ON "papers" USING btree ("week_start");--> statement-breakpoint
CREATE INDEX "papers_doi_index" ON "papers" USING btree (lower(doi));--> statement-breakpoint
CREATE INDEX "search_matches_search_id_week_start_pmid_found_at_index" ON "search_matches" USING btree ("search_id","week_start","pmid","found_at");--> statement-breakpoint
-- Dropping the generated column dropped this index with it.
CREATE INDEX "papers_ranking_index" ON "papers" USING btree ("week_start","pmid","pub_date","evidence_level","design","journal_id","subspecialty_ids") WHERE orthopedic and in_feeds;--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
CREATE FUNCTION searchable(words text) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT replace(replace(
    CASE WHEN octet_length(words) = length(words) THEN words ELSE unaccent(words) END,
    '-', ' '), '/', ' ')
$$;--> statement-breakpoint
-- The parser would take the text between "P <" and the next ">" for a tag, and skip it.
CREATE FUNCTION weighted_words(words text, weight "char") RETURNS tsvector LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
BEGIN
  RETURN setweight(to_tsvector('english', replace(searchable(coalesce(words, '')), '<', ' ')), weight);
END $$;--> statement-breakpoint
CREATE FUNCTION paper_words(p papers) RETURNS tsvector LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT weighted_words(p.title, 'A')
    || weighted_words(array_to_string(
      p.keywords || array(SELECT jsonb_array_elements(p.mesh_headings) ->> 'name'), '; '), 'B')
    || weighted_words(array_to_string(array(SELECT jsonb_array_elements(p.sections) ->> 'text'), ' '), 'C')
    || weighted_words(concat_ws(' ',
      array_to_string(array(SELECT jsonb_array_elements(p.authors) ->> 'name'), ' '),
      (SELECT abbreviation FROM journals WHERE id = p.journal_id),
      extract(year FROM p.pub_date)), 'D')
$$;--> statement-breakpoint
INSERT INTO paper_index SELECT pmid, paper_words(papers) FROM papers;
