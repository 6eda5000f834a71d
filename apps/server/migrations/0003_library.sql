CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"environment" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"entitled_until" timestamp with time zone,
	"needs_acknowledgement" boolean DEFAULT false NOT NULL,
	"replaced" boolean DEFAULT false NOT NULL,
	"next_check_at" timestamp with time zone,
	CONSTRAINT "purchases_store_environment_purchase_id_pk" PRIMARY KEY("store","environment","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"collection_id" uuid NOT NULL,
	"token" text NOT NULL,
	"mode" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "shares_token_unique" UNIQUE("token"),
	CONSTRAINT "shares_collection_unique" UNIQUE("user_id","collection_id")
);
--> statement-breakpoint
CREATE TABLE "processed_edits" (
	"user_id" uuid NOT NULL,
	"edit_id" uuid NOT NULL,
	"result" jsonb NOT NULL,
	"processed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "processed_edits_user_id_edit_id_pk" PRIMARY KEY("user_id","edit_id")
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"key" text NOT NULL,
	"value" jsonb,
	"edit_id" uuid NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "sync_records_user_id_kind_key_pk" PRIMARY KEY("user_id","kind","key")
);
--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "processed_edits" ADD CONSTRAINT "processed_edits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchases_user_id_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_next_check_at_index" ON "purchases" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "processed_edits_processed_at_index" ON "processed_edits" USING btree ("processed_at");--> statement-breakpoint
CREATE INDEX "sync_records_user_id_version_index" ON "sync_records" USING btree ("user_id","version");