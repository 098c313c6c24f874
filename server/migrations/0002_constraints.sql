ALTER TABLE "leave_intervals" ADD CONSTRAINT "leave_intervals_no_overlap"
EXCLUDE USING gist ("staff_id" WITH =, tstzrange("starts_at", "ends_at") WITH &&);
