DROP INDEX "papers_ranking_index";--> statement-breakpoint
CREATE INDEX "papers_pmc_id_index" ON "papers" USING btree (lower(pmc_id));--> statement-breakpoint
CREATE INDEX "papers_not_in_feeds_index" ON "papers" USING btree ("pmid") WHERE not in_feeds;--> statement-breakpoint
CREATE INDEX "journals_id_impact_factor_index" ON "journals" USING btree ("id","impact_factor") WHERE impact_factor is not null;--> statement-breakpoint
CREATE INDEX "papers_ranking_index" ON "papers" USING btree ("week_start","pmid","created_on","pub_date","evidence_level","design","journal_id","subspecialty_ids") WHERE orthopedic and in_feeds;