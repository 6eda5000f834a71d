ALTER TABLE "purchases" ADD COLUMN "state" text DEFAULT 'inactive' NOT NULL;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "expires_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "purchases" ADD COLUMN "will_renew" boolean DEFAULT false NOT NULL;