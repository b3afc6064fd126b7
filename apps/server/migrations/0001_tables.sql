CREATE TABLE "pending_erasures" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"is_awaiting_settlement" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"subject" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "identities_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subject" uuid NOT NULL,
	"renewed_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email_hash" text NOT NULL,
	"ip_address_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "availabilities" (
	"creator_id" uuid PRIMARY KEY NOT NULL,
	"ranges" jsonb NOT NULL,
	"excluded_dates" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_presences" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"role" text NOT NULL,
	"joined_at" timestamp(3) with time zone NOT NULL,
	"left_at" timestamp(3) with time zone,
	"last_seen_at" timestamp(3) with time zone NOT NULL,
	"heartbeat_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_sessions" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"room_id" text,
	"is_relay_only" boolean DEFAULT true NOT NULL,
	"started_at" timestamp(3) with time zone,
	"ended_at" timestamp(3) with time zone,
	"no_show" text DEFAULT 'none' NOT NULL,
	"has_media_connected" boolean DEFAULT false NOT NULL,
	"has_media_failed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_signals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"signal" json NOT NULL,
	"created_at" timestamp(3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "creator_profiles" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"handle" text NOT NULL,
	"search_name" text NOT NULL,
	"search_text" text GENERATED ALWAYS AS (' ' || handle || ' ' || search_name) STORED NOT NULL,
	"category" text NOT NULL,
	"bio" text NOT NULL,
	"avatar_key" text,
	"time_zone" text NOT NULL,
	"dm_enabled" boolean DEFAULT true NOT NULL,
	"call_enabled" boolean DEFAULT false NOT NULL,
	"dm_fee" integer DEFAULT 5000 NOT NULL,
	"call_fee" integer DEFAULT 15000 NOT NULL,
	"currency" text NOT NULL,
	"dm_active_limit" integer DEFAULT 20 NOT NULL,
	"gst_registered" boolean NOT NULL,
	"gst_number" text,
	"seller_legal_name" text,
	"payout_ref" text,
	"verification_url" text,
	"verification_requested_at" timestamp(3) with time zone,
	"verified_at" timestamp(3) with time zone,
	"response_rate_percent" integer,
	"typical_reply_minutes" integer,
	"popularity" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "creator_profiles_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
CREATE TABLE "handles" (
	"handle" text PRIMARY KEY NOT NULL,
	"creator_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "creator_balances" (
	"creator_id" uuid PRIMARY KEY NOT NULL,
	"payable_amount" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoice_counters" (
	"creator_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"last_number" integer NOT NULL,
	CONSTRAINT "invoice_counters_creator_id_kind_pk" PRIMARY KEY("creator_id","kind")
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "invoices_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"creator_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"number" text NOT NULL,
	"request_type" text NOT NULL,
	"net" integer NOT NULL,
	"gst" integer NOT NULL,
	"total" integer NOT NULL,
	"currency" text NOT NULL,
	"gst_registered" boolean NOT NULL,
	"gst_number" text,
	"seller_name" text NOT NULL,
	"seller_handle" text NOT NULL,
	"buyer_name" text NOT NULL,
	"customer_number" integer NOT NULL,
	"original_invoice_id" uuid,
	"original_invoice_number" text,
	"credit_reason" text,
	"issued_at" timestamp(3) with time zone NOT NULL,
	"issue_date" date NOT NULL,
	CONSTRAINT "invoices_request_id_kind_unique" UNIQUE("request_id","kind"),
	CONSTRAINT "invoices_creator_id_number_unique" UNIQUE("creator_id","number"),
	CONSTRAINT "invoices_total_check" CHECK (net + gst = total)
);
--> statement-breakpoint
CREATE TABLE "monthly_totals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"creator_id" uuid NOT NULL,
	"month" text NOT NULL,
	"sales_count" integer NOT NULL,
	"sales_gst" bigint NOT NULL,
	"sales_total" bigint NOT NULL,
	"credits_count" integer NOT NULL,
	"credits_gst" bigint NOT NULL,
	"credits_total" bigint NOT NULL,
	"taxable_total" bigint NOT NULL,
	"report_claimed_at" timestamp(3) with time zone,
	"report_sent_at" timestamp(3) with time zone,
	CONSTRAINT "monthly_totals_creator_id_month_unique" UNIQUE("creator_id","month")
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"job_name" text PRIMARY KEY NOT NULL,
	"finished_at" timestamp(3) with time zone NOT NULL,
	"item_count" integer,
	"error_message" text
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seeker_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"blocked_by" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "blocks_seeker_id_creator_id_blocked_by_unique" UNIQUE("seeker_id","creator_id","blocked_by")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid,
	"reporter_id" uuid NOT NULL,
	"reported_user_id" uuid NOT NULL,
	"reason" text,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_opt_outs" (
	"subject" uuid NOT NULL,
	"topic" text NOT NULL,
	"channel" text NOT NULL,
	CONSTRAINT "notification_opt_outs_subject_topic_channel_pk" PRIMARY KEY("subject","topic","channel")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"event_at" timestamp(3) with time zone NOT NULL,
	"request_id" uuid,
	CONSTRAINT "notifications_event_unique" UNIQUE NULLS NOT DISTINCT("user_id","kind","event_at","request_id")
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"push_token" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"operator_email" text NOT NULL,
	"action" text NOT NULL,
	"user_id" uuid,
	"report_id" uuid,
	"detail" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "operator_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"operator_email" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_setups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seeker_id" uuid NOT NULL,
	"setup_ref" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"request_id" uuid NOT NULL,
	"attempt_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" integer NOT NULL,
	"gateway_ref" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_attempt_id_kind_unique" UNIQUE("attempt_id","kind"),
	CONSTRAINT "ledger_entries_amount_check" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "payment_attempts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"purpose" text NOT NULL,
	"status" text DEFAULT 'in_flight' NOT NULL,
	"seeker_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"payment_method_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"currency" text NOT NULL,
	"call_start" timestamp(3) with time zone,
	"client_key" text,
	"input_hash" text,
	"failure_code" text,
	"failure_message" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"reserved_until" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "payment_attempts_seeker_id_client_key_unique" UNIQUE("seeker_id","client_key")
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seeker_id" uuid NOT NULL,
	"card_token" text NOT NULL,
	"brand" text NOT NULL,
	"last_four" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"removed_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"creator_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"reference" text NOT NULL,
	"paid_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "payouts_amount_check" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "replies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"request_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"video_key" text NOT NULL,
	"poster_key" text,
	"duration_sec" integer NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"delete_at" timestamp(3) with time zone NOT NULL,
	"played_at" timestamp(3) with time zone,
	"removed_at" timestamp(3) with time zone,
	CONSTRAINT "replies_request_id_unique" UNIQUE("request_id"),
	CONSTRAINT "replies_video_key_unique" UNIQUE("video_key"),
	CONSTRAINT "replies_poster_key_unique" UNIQUE("poster_key")
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"type" text NOT NULL,
	"seeker_id" uuid NOT NULL,
	"creator_id" uuid NOT NULL,
	"body" text,
	"status" text NOT NULL,
	"status_history" jsonb NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone,
	"call_start" timestamp(3) with time zone,
	"fee" integer NOT NULL,
	"currency" text NOT NULL,
	"gst_amount" integer NOT NULL,
	"gst_registered" boolean NOT NULL,
	"gst_number" text,
	"seller_name" text NOT NULL,
	"attempt_id" uuid NOT NULL,
	"payment_method_id" uuid NOT NULL,
	"payment_ref" text NOT NULL,
	"hold_expires_at" timestamp(3) with time zone NOT NULL,
	"payment_status" text DEFAULT 'held' NOT NULL,
	"unsettled_since" timestamp(3) with time zone,
	"card_declined_at" timestamp(3) with time zone,
	"refund_reason" text,
	"refund_ref" text
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" uuid,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"customer_number" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "users_customer_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 100001 CACHE 1),
	"created_at" timestamp(3) with time zone NOT NULL,
	"suspended_at" timestamp(3) with time zone,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
ALTER TABLE "pending_erasures" ADD CONSTRAINT "pending_erasures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_subject_identities_subject_fk" FOREIGN KEY ("subject") REFERENCES "public"."identities"("subject") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "availabilities" ADD CONSTRAINT "availabilities_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_presences" ADD CONSTRAINT "call_presences_request_id_call_sessions_request_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."call_sessions"("request_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_sessions" ADD CONSTRAINT "call_sessions_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "creator_profiles" ADD CONSTRAINT "creator_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handles" ADD CONSTRAINT "handles_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "creator_balances" ADD CONSTRAINT "creator_balances_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_counters" ADD CONSTRAINT "invoice_counters_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_original_invoice_id_invoices_id_fk" FOREIGN KEY ("original_invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "monthly_totals" ADD CONSTRAINT "monthly_totals_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reported_user_id_users_id_fk" FOREIGN KEY ("reported_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_opt_outs" ADD CONSTRAINT "notification_opt_outs_subject_identities_subject_fk" FOREIGN KEY ("subject") REFERENCES "public"."identities"("subject") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_setups" ADD CONSTRAINT "card_setups_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_attempt_id_payment_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."payment_attempts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_attempts" ADD CONSTRAINT "payment_attempts_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_attempts" ADD CONSTRAINT "payment_attempts_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "replies" ADD CONSTRAINT "replies_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_seeker_id_users_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_creator_id_users_id_fk" FOREIGN KEY ("creator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_attempt_id_payment_attempts_id_fk" FOREIGN KEY ("attempt_id") REFERENCES "public"."payment_attempts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_auth_subject_identities_subject_fk" FOREIGN KEY ("auth_subject") REFERENCES "public"."identities"("subject") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_subject_index" ON "sessions" USING btree ("subject");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_hash_created_at_index" ON "sign_in_codes" USING btree ("email_hash","created_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_ip_address_hash_created_at_index" ON "sign_in_codes" USING btree ("ip_address_hash","created_at");--> statement-breakpoint
CREATE INDEX "call_presences_request_id_index" ON "call_presences" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "creator_profiles_popularity_index" ON "creator_profiles" USING btree ("popularity","user_id","search_text");--> statement-breakpoint
CREATE INDEX "creator_profiles_category_index" ON "creator_profiles" USING btree ("category","popularity","user_id","search_text");--> statement-breakpoint
CREATE INDEX "creator_profiles_search_index" ON "creator_profiles" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "creator_profiles_avatar_key_index" ON "creator_profiles" USING btree ("avatar_key");--> statement-breakpoint
CREATE INDEX "creator_profiles_verification_requested_at_index" ON "creator_profiles" USING btree ("verification_requested_at") WHERE verification_requested_at is not null;--> statement-breakpoint
CREATE INDEX "creator_balances_payable_index" ON "creator_balances" USING btree ("creator_id") WHERE payable_amount > 0;--> statement-breakpoint
CREATE INDEX "invoices_creator_id_issue_date_sequence_index" ON "invoices" USING btree ("creator_id","issue_date","sequence");--> statement-breakpoint
CREATE INDEX "monthly_totals_unreported_index" ON "monthly_totals" USING btree ("id","month") WHERE report_sent_at is null;--> statement-breakpoint
CREATE INDEX "blocks_creator_id_index" ON "blocks" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "reports_status_created_at_id_index" ON "reports" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_created_at_index" ON "reports" USING btree ("reporter_id","created_at");--> statement-breakpoint
CREATE INDEX "reports_reported_user_id_index" ON "reports" USING btree ("reported_user_id");--> statement-breakpoint
CREATE INDEX "reports_undeleted_reason_index" ON "reports" USING btree ("created_at") WHERE reason is not null;--> statement-breakpoint
CREATE INDEX "notifications_event_at_index" ON "notifications" USING btree ("event_at");--> statement-breakpoint
CREATE INDEX "push_tokens_push_token_index" ON "push_tokens" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "audit_entries_report_id_index" ON "audit_entries" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "card_setups_seeker_id_index" ON "card_setups" USING btree ("seeker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_single_capture_index" ON "ledger_entries" USING btree ("request_id") WHERE kind = 'capture';--> statement-breakpoint
CREATE UNIQUE INDEX "payment_attempts_in_flight_request_index" ON "payment_attempts" USING btree ("request_id") WHERE status = 'in_flight';--> statement-breakpoint
CREATE INDEX "payment_attempts_in_flight_creator_index" ON "payment_attempts" USING btree ("creator_id") WHERE status = 'in_flight';--> statement-breakpoint
CREATE INDEX "payment_attempts_released_index" ON "payment_attempts" USING btree ("id") WHERE status = 'released';--> statement-breakpoint
CREATE INDEX "payment_attempts_declined_index" ON "payment_attempts" USING btree ("seeker_id","created_at") WHERE failure_code = 'payment_declined';--> statement-breakpoint
CREATE INDEX "payment_methods_seeker_id_index" ON "payment_methods" USING btree ("seeker_id");--> statement-breakpoint
CREATE INDEX "payouts_creator_id_paid_at_id_index" ON "payouts" USING btree ("creator_id","paid_at","id");--> statement-breakpoint
CREATE INDEX "replies_creator_id_delete_at_id_index" ON "replies" USING btree ("creator_id","delete_at","id") WHERE removed_at is null;--> statement-breakpoint
CREATE INDEX "replies_delete_at_index" ON "replies" USING btree ("delete_at") WHERE removed_at is null;--> statement-breakpoint
CREATE INDEX "requests_seeker_id_created_at_id_index" ON "requests" USING btree ("seeker_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_creator_id_created_at_id_index" ON "requests" USING btree ("creator_id","created_at","id");--> statement-breakpoint
CREATE INDEX "requests_creator_calls_index" ON "requests" USING btree ("creator_id","created_at","id") WHERE type = 'call';--> statement-breakpoint
CREATE INDEX "requests_creator_refunds_index" ON "requests" USING btree ("creator_id","created_at","id") WHERE status = 'refunded';--> statement-breakpoint
CREATE INDEX "requests_creator_unfinished_index" ON "requests" USING btree ("creator_id","created_at","id") WHERE status in ('pending', 'scheduled', 'declined', 'expired', 'cancelled');--> statement-breakpoint
CREATE INDEX "requests_inbox_index" ON "requests" USING btree ("creator_id","expires_at","id") WHERE status = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "requests_booked_slot_index" ON "requests" USING btree ("creator_id","call_start") WHERE status = 'scheduled';--> statement-breakpoint
CREATE INDEX "requests_expiry_index" ON "requests" USING btree ("expires_at","creator_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "requests_payment_failed_index" ON "requests" USING btree ("created_at","id") WHERE refund_reason = 'payment_failed';--> statement-breakpoint
CREATE INDEX "requests_scheduled_index" ON "requests" USING btree ("call_start") WHERE status = 'scheduled';--> statement-breakpoint
CREATE INDEX "requests_unsettled_index" ON "requests" USING btree ("id") WHERE unsettled_since is not null;--> statement-breakpoint
CREATE INDEX "requests_card_declined_index" ON "requests" USING btree ("id") WHERE card_declined_at is not null;--> statement-breakpoint
CREATE INDEX "requests_undeleted_body_index" ON "requests" USING btree ("created_at") WHERE body is not null;--> statement-breakpoint
CREATE INDEX "users_suspended_at_id_index" ON "users" USING btree ("suspended_at","id") WHERE suspended_at is not null;