CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uid" uuid NOT NULL,
	"name" text NOT NULL,
	"token_hash" text COLLATE "C" NOT NULL,
	"push_token" text COLLATE "C",
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"attempts" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"code_hash" text COLLATE "C" NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"uid" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text COLLATE "C" NOT NULL,
	"public_id" text COLLATE "C" NOT NULL,
	"display_name" text NOT NULL,
	"quota_bytes" bigint NOT NULL,
	"used_bytes" bigint DEFAULT 0 NOT NULL,
	"biometric_lock" boolean DEFAULT false NOT NULL,
	"gallery_folder_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_public_id_unique" UNIQUE("public_id")
);
--> statement-breakpoint
CREATE TABLE "blobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_uid" uuid NOT NULL,
	"content_hash" text COLLATE "C",
	"size_bytes" bigint,
	"mime" text,
	"master_key_id" text COLLATE "C" NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"damaged" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blobs_stored_once" UNIQUE("owner_uid","content_hash")
);
--> statement-breakpoint
CREATE TABLE "master_keys" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "objects" (
	"name" text COLLATE "C" PRIMARY KEY NOT NULL,
	"blob_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"number" integer NOT NULL,
	"size_bytes" integer NOT NULL,
	"mime" text,
	CONSTRAINT "objects_in_order" UNIQUE("blob_id","kind","number")
);
--> statement-breakpoint
CREATE TABLE "store_claim" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unused_objects" (
	"name" text COLLATE "C" PRIMARY KEY NOT NULL,
	"remove_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_hashes" (
	"owner_uid" uuid NOT NULL,
	"content_hash" text COLLATE "C" NOT NULL,
	CONSTRAINT "deleted_hashes_pkey" PRIMARY KEY("owner_uid","content_hash")
);
--> statement-breakpoint
CREATE TABLE "items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"owner_uid" uuid NOT NULL,
	"parent_id" uuid,
	"place_id" uuid GENERATED ALWAYS AS (coalesce(parent_id, owner_uid)) STORED NOT NULL,
	"name" text COLLATE arabic_natural NOT NULL,
	"name_key" text NOT NULL,
	"search_key" text NOT NULL,
	"password_hash" text,
	"under_lock" boolean DEFAULT false NOT NULL,
	"blob_id" uuid,
	"mime" text,
	"size_bytes" bigint DEFAULT 0 NOT NULL,
	"content_hash" text COLLATE "C",
	"uploader_uid" uuid NOT NULL,
	"uploader_name" text NOT NULL,
	"source" text,
	"device_asset_id" text,
	"taken_at" text COLLATE "C",
	"taken_month" text COLLATE "C" GENERATED ALWAYS AS (left(taken_at, length('YYYY-MM'))) STORED,
	"duration_seconds" double precision,
	"trash_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trash_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_uid" uuid NOT NULL,
	"size_bytes" bigint NOT NULL,
	"deleted_by_owner" boolean NOT NULL,
	"deleted_by_name" text NOT NULL,
	"deleted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "public_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_uid" uuid NOT NULL,
	"file_id" uuid NOT NULL,
	"slug" text COLLATE "C" NOT NULL,
	"failed" boolean DEFAULT false NOT NULL,
	"views" bigint DEFAULT 0 NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "public_links_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "short_links" (
	"slug" text COLLATE "C" PRIMARY KEY NOT NULL,
	"owner_uid" uuid NOT NULL,
	"target_url" text NOT NULL,
	"target_hash" text COLLATE "C" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_tries" (
	"folder_id" uuid NOT NULL,
	"uid" uuid NOT NULL,
	"count" integer NOT NULL,
	"last_tried_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_tries_folder_id_uid_pk" PRIMARY KEY("folder_id","uid")
);
--> statement-breakpoint
CREATE TABLE "unlock_grants" (
	"grant_hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"folder_id" uuid NOT NULL,
	"device_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chores" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"blob_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"urgent" boolean DEFAULT false NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"lease_id" uuid,
	"failures" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "jobs_pkey" PRIMARY KEY("blob_id","kind")
);
--> statement-breakpoint
CREATE TABLE "media_facts" (
	"blob_id" uuid PRIMARY KEY NOT NULL,
	"has_pictures" boolean NOT NULL,
	"taken_at" text COLLATE "C",
	"duration_seconds" double precision
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"uid" uuid NOT NULL,
	"blocked_uid" uuid NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "blocks_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_uid_blocked_uid_pk" PRIMARY KEY("uid","blocked_uid")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"to_uid" uuid NOT NULL,
	"from_uid" uuid NOT NULL,
	"from_name" text NOT NULL,
	"kind" text NOT NULL,
	"share_id" uuid NOT NULL,
	"item_id" uuid NOT NULL,
	"item_type" text NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shares" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"arrival" bigint GENERATED ALWAYS AS IDENTITY (sequence name "shares_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"item_id" uuid NOT NULL,
	"owner_uid" uuid NOT NULL,
	"grantee_uid" uuid NOT NULL,
	"granted_by_uid" uuid NOT NULL,
	"source_share_id" uuid,
	"upload" boolean NOT NULL,
	"delete" boolean NOT NULL,
	"rename" boolean NOT NULL,
	"reshare" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "shares_one_for_each_granter" UNIQUE("item_id","grantee_uid","granted_by_uid"),
	CONSTRAINT "shares_reshare_has_source" CHECK ((source_share_id is null) = (granted_by_uid = owner_uid)),
	CONSTRAINT "shares_go_to_someone_else" CHECK (grantee_uid not in (owner_uid, granted_by_uid))
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid NOT NULL,
	"uploader_uid" uuid NOT NULL,
	"device_id" uuid,
	"owner_uid" uuid NOT NULL,
	"folder_id" uuid,
	"name" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"content_hash" text COLLATE "C" NOT NULL,
	"source" text NOT NULL,
	"device_asset_id" text,
	"taken_at" text,
	"keep_both" boolean DEFAULT false NOT NULL,
	"blob_id" uuid,
	"confirmed_bytes" bigint DEFAULT 0 NOT NULL,
	"mismatched" boolean DEFAULT false NOT NULL,
	"held_until" timestamp (3) with time zone,
	"last_active_at" timestamp (3) with time zone NOT NULL,
	"file_id" uuid,
	CONSTRAINT "uploads_uploader_uid_id_pk" PRIMARY KEY("uploader_uid","id")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blobs" ADD CONSTRAINT "blobs_owner_uid_users_uid_fk" FOREIGN KEY ("owner_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blobs" ADD CONSTRAINT "blobs_master_key_id_master_keys_id_fk" FOREIGN KEY ("master_key_id") REFERENCES "public"."master_keys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "objects" ADD CONSTRAINT "objects_blob_id_blobs_id_fk" FOREIGN KEY ("blob_id") REFERENCES "public"."blobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_hashes" ADD CONSTRAINT "deleted_hashes_owner_uid_users_uid_fk" FOREIGN KEY ("owner_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_owner_uid_users_uid_fk" FOREIGN KEY ("owner_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_parent_id_items_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."items"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_blob_id_blobs_id_fk" FOREIGN KEY ("blob_id") REFERENCES "public"."blobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trash_entries" ADD CONSTRAINT "trash_entries_id_items_id_fk" FOREIGN KEY ("id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trash_entries" ADD CONSTRAINT "trash_entries_owner_uid_users_uid_fk" FOREIGN KEY ("owner_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "public_links" ADD CONSTRAINT "public_links_owner_uid_users_uid_fk" FOREIGN KEY ("owner_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "public_links" ADD CONSTRAINT "public_links_file_id_items_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "short_links" ADD CONSTRAINT "short_links_owner_uid_users_uid_fk" FOREIGN KEY ("owner_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_tries" ADD CONSTRAINT "password_tries_folder_id_items_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_tries" ADD CONSTRAINT "password_tries_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlock_grants" ADD CONSTRAINT "unlock_grants_folder_id_items_id_fk" FOREIGN KEY ("folder_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unlock_grants" ADD CONSTRAINT "unlock_grants_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_blob_id_blobs_id_fk" FOREIGN KEY ("blob_id") REFERENCES "public"."blobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_facts" ADD CONSTRAINT "media_facts_blob_id_blobs_id_fk" FOREIGN KEY ("blob_id") REFERENCES "public"."blobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_uid_users_uid_fk" FOREIGN KEY ("uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_uid_users_uid_fk" FOREIGN KEY ("blocked_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_to_uid_users_uid_fk" FOREIGN KEY ("to_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_from_uid_users_uid_fk" FOREIGN KEY ("from_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_item_id_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_owner_uid_users_uid_fk" FOREIGN KEY ("owner_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_grantee_uid_users_uid_fk" FOREIGN KEY ("grantee_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_granted_by_uid_users_uid_fk" FOREIGN KEY ("granted_by_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shares" ADD CONSTRAINT "shares_source_share_id_shares_id_fk" FOREIGN KEY ("source_share_id") REFERENCES "public"."shares"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_uploader_uid_users_uid_fk" FOREIGN KEY ("uploader_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_owner_uid_users_uid_fk" FOREIGN KEY ("owner_uid") REFERENCES "public"."users"("uid") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_blob_id_blobs_id_fk" FOREIGN KEY ("blob_id") REFERENCES "public"."blobs"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_of_user" ON "devices" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "devices_by_push_token" ON "devices" USING hash ("push_token");--> statement-breakpoint
CREATE INDEX "users_deleted" ON "users" USING btree ("deleted_at");--> statement-breakpoint
CREATE INDEX "blobs_damaged" ON "blobs" USING btree ("owner_uid") WHERE damaged;--> statement-breakpoint
CREATE INDEX "objects_public" ON "objects" USING btree ("blob_id") WHERE kind = 'public';--> statement-breakpoint
CREATE INDEX "unused_objects_by_time" ON "unused_objects" USING btree ("remove_at");--> statement-breakpoint
CREATE UNIQUE INDEX "items_unique_name" ON "items" USING btree ("place_id","name_key") WHERE trash_id is null;--> statement-breakpoint
CREATE INDEX "items_by_name" ON "items" USING btree ("place_id","type","name") WHERE trash_id is null;--> statement-breakpoint
CREATE INDEX "items_by_date" ON "items" USING btree ("place_id","type","created_at","id") WHERE trash_id is null;--> statement-breakpoint
CREATE INDEX "items_by_size" ON "items" USING btree ("place_id","type","size_bytes","name") WHERE trash_id is null;--> statement-breakpoint
CREATE INDEX "items_by_parent" ON "items" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "items_by_hash" ON "items" USING btree ("owner_uid","content_hash") WHERE trash_id is null;--> statement-breakpoint
CREATE INDEX "items_by_blob" ON "items" USING btree ("blob_id");--> statement-breakpoint
CREATE INDEX "items_locked" ON "items" USING btree ("owner_uid") WHERE password_hash is not null;--> statement-breakpoint
CREATE INDEX "items_in_trash" ON "items" USING btree ("trash_id") WHERE trash_id is not null;--> statement-breakpoint
CREATE INDEX "items_recent" ON "items" USING btree ("owner_uid","type","created_at","id") WHERE trash_id is null and not under_lock;--> statement-breakpoint
CREATE INDEX "items_photos" ON "items" USING btree ("owner_uid","taken_month","taken_at","id") WHERE trash_id is null and not under_lock and taken_month is not null;--> statement-breakpoint
CREATE INDEX "items_search" ON "items" USING gin ("owner_uid","search_key" gin_trgm_ops) WHERE trash_id is null and not under_lock;--> statement-breakpoint
CREATE INDEX "trash_of_owner" ON "trash_entries" USING btree ("owner_uid","deleted_at","id");--> statement-breakpoint
CREATE INDEX "trash_by_age" ON "trash_entries" USING btree ("deleted_at");--> statement-breakpoint
CREATE UNIQUE INDEX "public_links_one_active" ON "public_links" USING btree ("file_id") WHERE active;--> statement-breakpoint
CREATE INDEX "public_links_by_file" ON "public_links" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "public_links_of_owner" ON "public_links" USING btree ("owner_uid","active","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "short_links_one_per_target" ON "short_links" USING btree ("owner_uid","target_hash");--> statement-breakpoint
CREATE INDEX "password_tries_by_person" ON "password_tries" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "unlock_grants_by_folder" ON "unlock_grants" USING btree ("folder_id");--> statement-breakpoint
CREATE INDEX "unlock_grants_by_device" ON "unlock_grants" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "jobs_in_order" ON "jobs" USING btree ("kind","urgent" DESC NULLS FIRST,"due_at");--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_uid");--> statement-breakpoint
CREATE INDEX "notifications_by_recipient" ON "notifications" USING btree ("to_uid","arrival");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("to_uid") WHERE not read;--> statement-breakpoint
CREATE INDEX "notifications_by_sender" ON "notifications" USING btree ("from_uid");--> statement-breakpoint
CREATE INDEX "shares_by_grantee" ON "shares" USING btree ("grantee_uid","arrival");--> statement-breakpoint
CREATE INDEX "shares_by_owner" ON "shares" USING btree ("owner_uid");--> statement-breakpoint
CREATE INDEX "shares_by_granter" ON "shares" USING btree ("granted_by_uid");--> statement-breakpoint
CREATE INDEX "shares_by_source" ON "shares" USING btree ("source_share_id");--> statement-breakpoint
CREATE INDEX "uploads_by_hold" ON "uploads" USING btree ("owner_uid","held_until");--> statement-breakpoint
CREATE INDEX "uploads_by_device" ON "uploads" USING btree ("device_id") WHERE device_id is not null;--> statement-breakpoint
CREATE INDEX "uploads_by_blob" ON "uploads" USING btree ("blob_id") WHERE blob_id is not null;--> statement-breakpoint
CREATE INDEX "uploads_by_age" ON "uploads" USING btree ("last_active_at");