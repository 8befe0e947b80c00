CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_resets_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_hash" text NOT NULL,
	"previous_refresh_hash" text,
	"push_token" text,
	"push_token_set_at" timestamp (3) with time zone,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refreshHash_unique" UNIQUE("refresh_hash"),
	CONSTRAINT "sessions_previousRefreshHash_unique" UNIQUE("previous_refresh_hash"),
	CONSTRAINT "sessions_pushToken_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "alert_receipts" (
	"alert_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"unread" boolean DEFAULT true NOT NULL,
	CONSTRAINT "alert_receipts_user_id_sent_at_alert_id_pk" PRIMARY KEY("user_id","sent_at","alert_id")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"sender_id" uuid,
	"scope" text NOT NULL,
	"unit_id" uuid,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "blocked_callers" (
	"unit_id" uuid NOT NULL,
	"block_key" text NOT NULL,
	"until" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocked_callers_unit_id_block_key_pk" PRIMARY KEY("unit_id","block_key")
);
--> statement-breakpoint
CREATE TABLE "busy_lines" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"call_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"from" text NOT NULL,
	"caller_unit_id" uuid,
	"caller_place" text NOT NULL,
	"claimed_name" text,
	"media" text NOT NULL,
	"state" text NOT NULL,
	"answered_by" uuid,
	"timeline" jsonb NOT NULL,
	"end_reason" text,
	"started_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "calls_request_unique" UNIQUE("request_id","owner_id")
);
--> statement-breakpoint
CREATE TABLE "live_calls" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"call" jsonb NOT NULL,
	"deadline" timestamp (3) with time zone NOT NULL,
	"holds_for" uuid[],
	"server_ids" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "presences" (
	"socket_id" text PRIMARY KEY NOT NULL,
	"server_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"is_local" boolean NOT NULL,
	"arrival" bigserial NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "servers" (
	"id" text PRIMARY KEY NOT NULL,
	"beat_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unseen_missed_calls" (
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	CONSTRAINT "unseen_missed_calls_user_id_site_id_call_id_pk" PRIMARY KEY("user_id","site_id","call_id")
);
--> statement-breakpoint
CREATE TABLE "access_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"access_point_id" uuid NOT NULL,
	"access_point_name" text NOT NULL,
	"actor" uuid,
	"user_id" uuid,
	"guest_name" text,
	"means" text NOT NULL,
	"result" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "access_points" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"name" text NOT NULL,
	"device_id" text NOT NULL,
	"secret_hash" text NOT NULL,
	"connection_id" text,
	"seen_at" timestamp (3) with time zone,
	"last_result" text,
	"last_at" timestamp (3) with time zone,
	CONSTRAINT "access_points_secretHash_unique" UNIQUE("secret_hash")
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"unit_id" uuid NOT NULL,
	"membership_id" uuid NOT NULL,
	"guest_name" text NOT NULL,
	"kind" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"weekdays" integer[] NOT NULL,
	"time_from" text NOT NULL,
	"time_to" text NOT NULL,
	"access_point_ids" uuid[] NOT NULL,
	"token" text NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code_hash" text NOT NULL,
	"site_id" uuid NOT NULL,
	"unit_id" uuid,
	"reservation_id" uuid,
	"role" text NOT NULL,
	"email" text,
	"maker_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "claims_codeHash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"site_id" uuid NOT NULL,
	"unit_id" uuid,
	"role" text NOT NULL,
	"active" boolean NOT NULL,
	"since" timestamp (3) with time zone NOT NULL,
	"seniority" integer GENERATED ALWAYS AS IDENTITY (sequence name "memberships_seniority_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"stands_in" boolean DEFAULT true NOT NULL,
	CONSTRAINT "memberships_one_per_unit" UNIQUE("user_id","unit_id")
);
--> statement-breakpoint
CREATE TABLE "permissions" (
	"site_id" uuid NOT NULL,
	"membership_id" uuid,
	"feature" text NOT NULL,
	"access_point_id" uuid,
	CONSTRAINT "permissions_unique" UNIQUE NULLS NOT DISTINCT("site_id","membership_id","feature","access_point_id")
);
--> statement-breakpoint
CREATE TABLE "qr_codes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"unit_id" uuid,
	"token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	CONSTRAINT "qr_codes_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "recipient_orders" (
	"unit_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"available" boolean DEFAULT true NOT NULL,
	"quiet_hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "recipient_orders_unit_id_user_id_pk" PRIMARY KEY("unit_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"timezone" text NOT NULL,
	"join_code" text NOT NULL,
	"stand_ins_ring" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sites_joinCode_unique" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"room_unit_id" uuid NOT NULL,
	"guest_email" text NOT NULL,
	"membership_id" uuid,
	"check_in" timestamp (3) with time zone NOT NULL,
	"check_out" timestamp (3) with time zone NOT NULL,
	"moved_at" timestamp (3) with time zone,
	"access_point_ids" uuid[] NOT NULL,
	"cancelled" boolean DEFAULT false NOT NULL,
	CONSTRAINT "reservations_membershipId_unique" UNIQUE("membership_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"renews_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "subscriptions_siteId_unique" UNIQUE("site_id")
);
--> statement-breakpoint
CREATE TABLE "unit_imports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"done" integer DEFAULT 0 NOT NULL,
	"total" integer NOT NULL,
	"touched_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "unit_imports_siteId_unique" UNIQUE("site_id")
);
--> statement-breakpoint
CREATE TABLE "units" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"site_id" uuid NOT NULL,
	"label" text NOT NULL,
	"kind" text NOT NULL,
	"label_key" text COLLATE "C" NOT NULL,
	"search_key" text COLLATE "C" NOT NULL,
	"sort_key" text COLLATE "C" NOT NULL,
	"qr_calls_paused" boolean DEFAULT false NOT NULL,
	"import_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "units_label_unique" UNIQUE("site_id","label_key")
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_receipts" ADD CONSTRAINT "alert_receipts_alert_id_alerts_id_fk" FOREIGN KEY ("alert_id") REFERENCES "public"."alerts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_receipts" ADD CONSTRAINT "alert_receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocked_callers" ADD CONSTRAINT "blocked_callers_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "busy_lines" ADD CONSTRAINT "busy_lines_call_id_live_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."live_calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "presences" ADD CONSTRAINT "presences_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unseen_missed_calls" ADD CONSTRAINT "unseen_missed_calls_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unseen_missed_calls" ADD CONSTRAINT "unseen_missed_calls_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_events" ADD CONSTRAINT "access_events_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_points" ADD CONSTRAINT "access_points_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_reservation_id_reservations_id_fk" FOREIGN KEY ("reservation_id") REFERENCES "public"."reservations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_maker_id_users_id_fk" FOREIGN KEY ("maker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permissions" ADD CONSTRAINT "permissions_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permissions" ADD CONSTRAINT "permissions_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permissions" ADD CONSTRAINT "permissions_access_point_id_access_points_id_fk" FOREIGN KEY ("access_point_id") REFERENCES "public"."access_points"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_codes" ADD CONSTRAINT "qr_codes_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "qr_codes" ADD CONSTRAINT "qr_codes_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipient_orders" ADD CONSTRAINT "recipient_orders_unit_id_units_id_fk" FOREIGN KEY ("unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recipient_orders" ADD CONSTRAINT "recipient_orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_room_unit_id_units_id_fk" FOREIGN KEY ("room_unit_id") REFERENCES "public"."units"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_membership_id_memberships_id_fk" FOREIGN KEY ("membership_id") REFERENCES "public"."memberships"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unit_imports" ADD CONSTRAINT "unit_imports_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "units" ADD CONSTRAINT "units_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_display_name_id_index" ON "users" USING btree ("display_name","id");--> statement-breakpoint
CREATE INDEX "alert_receipts_alert_id_index" ON "alert_receipts" USING btree ("alert_id");--> statement-breakpoint
CREATE INDEX "alert_receipts_unread" ON "alert_receipts" USING btree ("user_id") WHERE "alert_receipts"."unread";--> statement-breakpoint
CREATE INDEX "alerts_site_id_index" ON "alerts" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "alerts_sender_id_index" ON "alerts" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "alerts_unit_id_index" ON "alerts" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "alerts_sent_at_index" ON "alerts" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "busy_lines_call_id_index" ON "busy_lines" USING btree ("call_id");--> statement-breakpoint
CREATE INDEX "calls_site_id_started_at_id_index" ON "calls" USING btree ("site_id","started_at","id");--> statement-breakpoint
CREATE INDEX "calls_unanswered_index" ON "calls" USING btree ("site_id","started_at","id") WHERE state in ('missed', 'declined');--> statement-breakpoint
CREATE INDEX "calls_answered_index" ON "calls" USING btree ("site_id","started_at","id") WHERE state in ('answered', 'ended');--> statement-breakpoint
CREATE INDEX "calls_unit_id_started_at_id_index" ON "calls" USING btree ("unit_id","started_at","id");--> statement-breakpoint
CREATE INDEX "calls_owner_id_site_id_started_at_id_index" ON "calls" USING btree ("owner_id","site_id","started_at","id");--> statement-breakpoint
CREATE INDEX "calls_started_at_index" ON "calls" USING btree ("started_at");--> statement-breakpoint
CREATE INDEX "live_calls_site_id_index" ON "live_calls" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "live_calls_holding_index" ON "live_calls" USING btree ("id") WHERE holds_for is not null;--> statement-breakpoint
CREATE INDEX "presences_user_id_index" ON "presences" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "presences_session_id_index" ON "presences" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "presences_closed_at_index" ON "presences" USING btree ("closed_at") WHERE closed_at is not null;--> statement-breakpoint
CREATE INDEX "unseen_missed_calls_call_id_index" ON "unseen_missed_calls" USING btree ("call_id");--> statement-breakpoint
CREATE INDEX "access_events_site_id_at_id_index" ON "access_events" USING btree ("site_id","at","id");--> statement-breakpoint
CREATE INDEX "access_events_at_index" ON "access_events" USING btree ("at");--> statement-breakpoint
CREATE INDEX "access_points_site_id_index" ON "access_points" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "access_points_connection_id_index" ON "access_points" USING btree ("connection_id");--> statement-breakpoint
CREATE INDEX "invitations_site_id_created_at_id_index" ON "invitations" USING btree ("site_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invitations_end_date_index" ON "invitations" USING btree ("end_date");--> statement-breakpoint
CREATE INDEX "invitations_unit_id_index" ON "invitations" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "invitations_membership_id_index" ON "invitations" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "claims_site_id_expires_at_id_index" ON "claims" USING btree ("site_id","expires_at","id");--> statement-breakpoint
CREATE INDEX "claims_unit_id_index" ON "claims" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "claims_reservation_id_index" ON "claims" USING btree ("reservation_id");--> statement-breakpoint
CREATE INDEX "claims_maker_id_index" ON "claims" USING btree ("maker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_as_manager" ON "memberships" USING btree ("site_id","user_id") WHERE "memberships"."role" = 'manager';--> statement-breakpoint
CREATE INDEX "memberships_site_id_role_index" ON "memberships" USING btree ("site_id","role");--> statement-breakpoint
CREATE INDEX "memberships_requests" ON "memberships" USING btree ("site_id","since") WHERE not "memberships"."active";--> statement-breakpoint
CREATE INDEX "memberships_unit_id_index" ON "memberships" USING btree ("unit_id");--> statement-breakpoint
CREATE INDEX "permissions_membership_id_index" ON "permissions" USING btree ("membership_id");--> statement-breakpoint
CREATE INDEX "qr_codes_site_id_index" ON "qr_codes" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "qr_codes_unit_id_index" ON "qr_codes" USING btree ("unit_id");--> statement-breakpoint
CREATE UNIQUE INDEX "qr_codes_one_per_unit" ON "qr_codes" USING btree ("unit_id") WHERE not revoked;--> statement-breakpoint
CREATE UNIQUE INDEX "qr_codes_one_per_site" ON "qr_codes" USING btree ("site_id") WHERE not revoked and unit_id is null;--> statement-breakpoint
CREATE INDEX "recipient_orders_user_id_index" ON "recipient_orders" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "reservations_site_id_check_out_id_index" ON "reservations" USING btree ("site_id","check_out","id");--> statement-breakpoint
CREATE INDEX "reservations_room_unit_id_check_out_id_index" ON "reservations" USING btree ("room_unit_id","check_out","id");--> statement-breakpoint
CREATE INDEX "reservations_check_in_index" ON "reservations" USING btree ("check_in");--> statement-breakpoint
CREATE INDEX "reservations_check_out_index" ON "reservations" USING btree ("check_out");--> statement-breakpoint
CREATE INDEX "units_site_id_sort_key_index" ON "units" USING btree ("site_id","sort_key");