DROP INDEX "teaching_sessions_start_index";--> statement-breakpoint
CREATE INDEX "staff_lower_email_index" ON "staff" USING btree (lower("email"));--> statement-breakpoint
CREATE INDEX "staff_lower_code_index" ON "staff" USING btree (lower("staff_code"));--> statement-breakpoint
CREATE INDEX "teaching_sessions_room_index" ON "teaching_sessions" USING btree (lower("room"),"starts_at");--> statement-breakpoint
CREATE INDEX "teaching_sessions_section_index" ON "teaching_sessions" USING btree ("section_code","starts_at");--> statement-breakpoint
CREATE INDEX "teaching_sessions_start_index" ON "teaching_sessions" USING btree ("starts_at","cancelled");