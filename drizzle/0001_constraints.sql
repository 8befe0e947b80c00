-- What Drizzle's schema cannot express.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_no_overlap"
  EXCLUDE USING gist (
    "room_unit_id" WITH =,
    tstzrange(least(greatest("check_in", "moved_at"), "check_out"), "check_out") WITH &&
  ) WHERE (NOT "cancelled");
--> statement-breakpoint
-- Checked at commit, so that a reordering may pass through a moment with two people in one position.
ALTER TABLE "recipient_orders" ADD CONSTRAINT "recipient_orders_position_unique"
  UNIQUE ("unit_id", "position") DEFERRABLE INITIALLY DEFERRED;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;
--> statement-breakpoint
-- Without a pending list, whose merging would stall one insert of an import, and every call with it.
CREATE INDEX "units_search" ON "units" USING gin ("search_key" gin_trgm_ops) WITH (fastupdate = off);
--> statement-breakpoint
-- A name as a search compares it: with no case and no accents.
CREATE FUNCTION plain_text(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(regexp_replace(normalize($1, NFKD), '[\u0300-\u036f]', '', 'g'));
--> statement-breakpoint
CREATE INDEX "users_name_search" ON "users" USING gin (plain_text("display_name") gin_trgm_ops) WITH (fastupdate = off);
--> statement-breakpoint
CREATE INDEX "users_email_search" ON "users" USING gin ("email" gin_trgm_ops) WITH (fastupdate = off);
--> statement-breakpoint
CREATE INDEX "reservations_email_search" ON "reservations" USING gin ("guest_email" gin_trgm_ops) WITH (fastupdate = off);
