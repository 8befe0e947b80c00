ALTER TABLE "users" ADD COLUMN "search_name" text GENERATED ALWAYS AS (plain_text(display_name)) STORED;--> statement-breakpoint
ALTER TABLE "units" ADD COLUMN "has_recipients" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "units_without_recipients_index" ON "units" USING btree ("site_id","sort_key") WHERE not has_recipients;
--> statement-breakpoint
UPDATE "units" SET "has_recipients" = true WHERE "id" IN (SELECT "unit_id" FROM "recipient_orders");
--> statement-breakpoint
CREATE FUNCTION note_recipients() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "units" SET "has_recipients" = NOT "has_recipients"
  WHERE "id" = coalesce(NEW."unit_id", OLD."unit_id")
    AND "has_recipients" <> EXISTS (SELECT FROM "recipient_orders" WHERE "unit_id" = "units"."id");
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER "note_recipients" AFTER INSERT OR DELETE ON "recipient_orders"
  FOR EACH ROW EXECUTE FUNCTION note_recipients();
--> statement-breakpoint
-- Each character, and each pair of neighbours: what is too short for a trigram index to find.
CREATE FUNCTION short_parts(whole text) RETURNS text[] LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT string_to_array(whole, NULL) || string_to_array(regexp_replace(whole, '.', E'\\&\n\\&', 'g'), E'\n')
$$;
--> statement-breakpoint
-- The planner unfolds this, and so uses the trigram index or, for one or two characters, that of the short parts.
-- Only a quoted body takes its argument's collation, without which no index would match.
CREATE FUNCTION holds(whole text, part text) RETURNS boolean LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT whole LIKE '%' || regexp_replace(part, '[\\%_]', '\\\&', 'g') || '%'
    AND (length(part) NOT BETWEEN 1 AND 2 OR short_parts(whole) @> ARRAY[part])
$$;
--> statement-breakpoint
-- A pending list makes an import's inserts cheap. The shortest is merged too quickly to hold up a call.
CREATE INDEX "units_short_search" ON "units" USING gin (short_parts("search_key")) WITH (gin_pending_list_limit = 64);
--> statement-breakpoint
ALTER INDEX "units_search" SET (fastupdate = on, gin_pending_list_limit = 64);
--> statement-breakpoint
CREATE INDEX "users_name_short_search" ON "users" USING gin (short_parts("search_name")) WITH (fastupdate = off);
--> statement-breakpoint
CREATE INDEX "users_email_short_search" ON "users" USING gin (short_parts("email")) WITH (fastupdate = off);
--> statement-breakpoint
CREATE INDEX "reservations_email_short_search" ON "reservations" USING gin (short_parts("guest_email")) WITH (fastupdate = off);
--> statement-breakpoint
DROP INDEX "users_name_search";
--> statement-breakpoint
CREATE INDEX "users_name_search" ON "users" USING gin ("search_name" gin_trgm_ops) WITH (fastupdate = off);
