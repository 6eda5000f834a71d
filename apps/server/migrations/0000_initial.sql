CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"salt" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries" smallint NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"role" text,
	"subspecialties" text[] DEFAULT '{}' NOT NULL,
	"orcid_id" text,
	"plan" text DEFAULT 'free' NOT NULL,
	"plan_expires_at" timestamp with time zone,
	"onboarded" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "ingested_weeks" (
	"week_start" date PRIMARY KEY NOT NULL,
	"checked_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outside_call_slots" (
	"service" text PRIMARY KEY NOT NULL,
	"next_free_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"used" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seeded_rows" (
	"table_name" text NOT NULL,
	"row_id" text NOT NULL,
	CONSTRAINT "seeded_rows_table_name_row_id_pk" PRIMARY KEY("table_name","row_id")
);
--> statement-breakpoint
CREATE TABLE "favorite_journals" (
	"user_id" uuid NOT NULL,
	"journal_id" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favorite_journals_user_id_journal_id_pk" PRIMARY KEY("user_id","journal_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"researcher_orcid" text NOT NULL,
	"researcher_name" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_user_id_researcher_orcid_pk" PRIMARY KEY("user_id","researcher_orcid")
);
--> statement-breakpoint
CREATE TABLE "hidden_papers" (
	"user_id" uuid NOT NULL,
	"pmid" integer NOT NULL,
	CONSTRAINT "hidden_papers_user_id_pmid_pk" PRIMARY KEY("user_id","pmid")
);
--> statement-breakpoint
CREATE TABLE "researcher_papers" (
	"orcid" text NOT NULL,
	"pmid" integer NOT NULL,
	"week_start" date NOT NULL,
	CONSTRAINT "researcher_papers_pmid_orcid_pk" PRIMARY KEY("pmid","orcid")
);
--> statement-breakpoint
CREATE TABLE "papers" (
	"pmid" integer PRIMARY KEY NOT NULL,
	"week_start" date NOT NULL,
	"pub_date" date NOT NULL,
	"journal_id" text NOT NULL,
	"orthopedic" boolean NOT NULL,
	"is_notice" boolean NOT NULL,
	"retracted" boolean NOT NULL,
	"preprint" boolean NOT NULL,
	"expression_of_concern" boolean NOT NULL,
	"evidence_level" smallint,
	"design" text,
	"subspecialty_ids" text[] NOT NULL,
	"study_type" text,
	"design_source" text,
	"design_basis" text[] NOT NULL,
	"level_source" text,
	"level_basis" text[] NOT NULL,
	"sample_size" integer,
	"summary" text NOT NULL,
	"title" text NOT NULL,
	"doi" text,
	"pmc_id" text,
	"is_book" boolean NOT NULL,
	"volume" text,
	"issue" text,
	"pages" text,
	"pub_date_precision" text NOT NULL,
	"issue_year" smallint,
	"created_on" date NOT NULL,
	"indexed_on" date,
	"revised_on" date,
	"status" text,
	"copyright" text,
	"keywords" text[] NOT NULL,
	"publication_types" jsonb NOT NULL,
	"links" jsonb NOT NULL,
	"mesh_headings" jsonb NOT NULL,
	"authors" jsonb NOT NULL,
	"sections" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "journals" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"abbreviation" text NOT NULL,
	"issns" text[] DEFAULT '{}' NOT NULL,
	"scope" text,
	"subspecialty_ids" text[] DEFAULT '{}' NOT NULL,
	"historical" boolean DEFAULT false NOT NULL,
	"impact_factor" numeric(6, 3),
	CONSTRAINT "journal_scope_is_known" CHECK (scope in ('core', 'adjacent', 'general')),
	CONSTRAINT "impact_factor_is_in_range" CHECK (impact_factor between 0 and 999)
);
--> statement-breakpoint
CREATE TABLE "subspecialties" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"display_order" integer NOT NULL,
	"is_default" boolean DEFAULT false NOT NULL,
	"is_region" boolean DEFAULT false NOT NULL,
	"query" text NOT NULL,
	"terms" text[] DEFAULT '{}' NOT NULL,
	"weak_terms" text[] DEFAULT '{}' NOT NULL,
	"excluded_terms" text[] DEFAULT '{}' NOT NULL,
	"mesh_headings" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "subspecialties_name_unique" UNIQUE("name"),
	CONSTRAINT "subspecialty_id_is_a_slug" CHECK (id ~ '^[a-z0-9-]{1,40}$'),
	CONSTRAINT "subspecialty_has_a_name" CHECK (length(trim(name)) between 1 and 40),
	CONSTRAINT "subspecialty_has_a_query" CHECK (trim(query) <> ''),
	CONSTRAINT "subspecialty_terms_are_not_null" CHECK (array_position(terms || weak_terms || excluded_terms || mesh_headings, null) is null)
);
--> statement-breakpoint
CREATE TABLE "search_matches" (
	"search_id" bigint NOT NULL,
	"pmid" integer NOT NULL,
	"week_start" date NOT NULL,
	CONSTRAINT "search_matches_search_id_pmid_pk" PRIMARY KEY("search_id","pmid")
);
--> statement-breakpoint
CREATE TABLE "searches" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "searches_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"query" text NOT NULL,
	"last_run_at" timestamp with time zone,
	"due_at" timestamp with time zone NOT NULL,
	"fault" jsonb,
	CONSTRAINT "searches_query_unique" UNIQUE("query")
);
--> statement-breakpoint
CREATE TABLE "topics" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"query" text NOT NULL,
	"search_id" bigint NOT NULL,
	"subspecialty_id" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorite_journals" ADD CONSTRAINT "favorite_journals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorite_journals" ADD CONSTRAINT "favorite_journals_journal_id_journals_id_fk" FOREIGN KEY ("journal_id") REFERENCES "public"."journals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_papers" ADD CONSTRAINT "hidden_papers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "researcher_papers" ADD CONSTRAINT "researcher_papers_pmid_papers_pmid_fk" FOREIGN KEY ("pmid") REFERENCES "public"."papers"("pmid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "papers" ADD CONSTRAINT "papers_journal_id_journals_id_fk" FOREIGN KEY ("journal_id") REFERENCES "public"."journals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_matches" ADD CONSTRAINT "search_matches_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_matches" ADD CONSTRAINT "search_matches_pmid_papers_pmid_fk" FOREIGN KEY ("pmid") REFERENCES "public"."papers"("pmid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_search_id_searches_id_fk" FOREIGN KEY ("search_id") REFERENCES "public"."searches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_subspecialty_id_subspecialties_id_fk" FOREIGN KEY ("subspecialty_id") REFERENCES "public"."subspecialties"("id") ON DELETE set null ON UPDATE cascade;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "researcher_papers_orcid_week_start_pmid_index" ON "researcher_papers" USING btree ("orcid","week_start","pmid");--> statement-breakpoint
CREATE INDEX "papers_ranking_index" ON "papers" USING btree ("week_start","pmid","pub_date","evidence_level","design","journal_id","subspecialty_ids") WHERE orthopedic and not is_notice and not retracted;--> statement-breakpoint
CREATE INDEX "search_matches_search_id_week_start_pmid_index" ON "search_matches" USING btree ("search_id","week_start","pmid");--> statement-breakpoint
CREATE INDEX "searches_due_at_index" ON "searches" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "topics_user_id_index" ON "topics" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "topics_search_id_index" ON "topics" USING btree ("search_id");