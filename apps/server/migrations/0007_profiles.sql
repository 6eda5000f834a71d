CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"name" text,
	"synced_at" timestamp with time zone,
	"fault" text,
	"due_at" timestamp with time zone NOT NULL,
	CONSTRAINT "profiles_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "publications" (
	"user_id" uuid NOT NULL,
	"put_code" text NOT NULL,
	"title" text NOT NULL,
	"journal" text,
	"year" smallint,
	"doi" text,
	"pmid" integer,
	"first_author" boolean NOT NULL,
	CONSTRAINT "publications_user_id_put_code_pk" PRIMARY KEY("user_id","put_code")
);
--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "publications" ADD CONSTRAINT "publications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "profiles_due_at_index" ON "profiles" USING btree ("due_at");--> statement-breakpoint
INSERT INTO "profiles" ("user_id", "due_at") SELECT "id", now() FROM "users" WHERE "orcid_id" IS NOT NULL;
