ALTER TABLE "teaching_sessions" DROP CONSTRAINT "teaching_sessions_staff_id_staff_id_fk";
--> statement-breakpoint
ALTER TABLE "teaching_sessions" DROP CONSTRAINT "teaching_sessions_semester_id_semesters_id_fk";
--> statement-breakpoint
DROP INDEX "teaching_sessions_semester_index";--> statement-breakpoint
DROP INDEX "teaching_sessions_room_index";--> statement-breakpoint
DROP INDEX "teaching_sessions_section_index";--> statement-breakpoint
DROP INDEX "teaching_sessions_course_index";--> statement-breakpoint
CREATE INDEX "teaching_sessions_room_index" ON "teaching_sessions" USING btree (lower("room") text_pattern_ops,"starts_at");--> statement-breakpoint
CREATE INDEX "teaching_sessions_section_index" ON "teaching_sessions" USING btree ("section_code" text_pattern_ops,"starts_at");--> statement-breakpoint
CREATE INDEX "teaching_sessions_course_index" ON "teaching_sessions" USING btree ("semester_id","course" text_pattern_ops);