CREATE TABLE "conference_subspecialties" (
	"conference_id" text NOT NULL,
	"subspecialty_id" text NOT NULL,
	CONSTRAINT "conference_subspecialties_conference_id_subspecialty_id_pk" PRIMARY KEY("conference_id","subspecialty_id")
);
--> statement-breakpoint
CREATE TABLE "conferences" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"organizer" text,
	"start_date" date,
	"end_date" date,
	"city" text,
	"abstract_deadline" date,
	"url" text NOT NULL,
	CONSTRAINT "conference_id_is_a_slug" CHECK (id ~ '^[a-z0-9-]{1,60}$'),
	CONSTRAINT "conference_has_a_name" CHECK (length(trim(name)) between 1 and 120),
	CONSTRAINT "conference_organizer_is_not_blank" CHECK (length(trim(organizer)) between 1 and 120),
	CONSTRAINT "conference_city_is_not_blank" CHECK (length(trim(city)) between 1 and 60),
	CONSTRAINT "conference_has_both_dates_or_neither" CHECK ((start_date is null) = (end_date is null)),
	CONSTRAINT "conference_lasts_1_to_31_days" CHECK (end_date between start_date and start_date + 30),
	CONSTRAINT "conference_deadline_is_not_after_start" CHECK (abstract_deadline <= start_date),
	CONSTRAINT "conference_start_is_in_range" CHECK (start_date between '2000-01-01' and '2099-12-31'),
	CONSTRAINT "conference_deadline_is_in_range" CHECK (abstract_deadline between '2000-01-01' and '2099-12-31'),
	CONSTRAINT "conference_url_is_http" CHECK (url ~ '^https?://[[:alnum:]-]+([.][[:alnum:]-]+)+([/?#][^[:space:]]*)?$')
);
--> statement-breakpoint
ALTER TABLE "conference_subspecialties" ADD CONSTRAINT "conference_subspecialties_conference_id_conferences_id_fk" FOREIGN KEY ("conference_id") REFERENCES "public"."conferences"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conference_subspecialties" ADD CONSTRAINT "conference_subspecialties_subspecialty_id_subspecialties_id_fk" FOREIGN KEY ("subspecialty_id") REFERENCES "public"."subspecialties"("id") ON DELETE cascade ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "subspecialties" ADD CONSTRAINT "subspecialty_terms_are_not_blank" CHECK (not (terms || weak_terms || excluded_terms || mesh_headings) && array['', ' ', '*']);--> statement-breakpoint
ALTER TABLE "subspecialties" ADD CONSTRAINT "subspecialty_order_is_not_negative" CHECK (display_order >= 0);