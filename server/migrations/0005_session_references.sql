-- These triggers give teaching_sessions.staff_id and semester_id the guarantees of foreign keys.
-- A foreign key runs one query per inserted row, which is a third of a timetable import's
-- time in PostgreSQL. The insert trigger checks each distinct pair once per statement.

-- The locks keep a concurrent transaction from deleting either row.
CREATE FUNCTION "lock_session_references"("staff_id" uuid, "semester_id" uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM staff, semesters WHERE staff.id = staff_id AND semesters.id = semester_id FOR KEY SHARE;
  IF NOT FOUND THEN
    RAISE foreign_key_violation
      USING MESSAGE = format('staff_id %s or semester_id %s does not exist', staff_id, semester_id);
  END IF;
END $$;
--> statement-breakpoint
CREATE FUNCTION "check_session_references"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    PERFORM lock_session_references(staff_id, semester_id) FROM new_sessions GROUP BY staff_id, semester_id;
  ELSE
    PERFORM lock_session_references(NEW.staff_id, NEW.semester_id);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER "teaching_sessions_insert" AFTER INSERT ON "teaching_sessions"
REFERENCING NEW TABLE AS new_sessions
FOR EACH STATEMENT EXECUTE FUNCTION "check_session_references"();
--> statement-breakpoint
CREATE TRIGGER "teaching_sessions_update" AFTER UPDATE OF "staff_id", "semester_id" ON "teaching_sessions"
FOR EACH ROW WHEN ((NEW.staff_id, NEW.semester_id) <> (OLD.staff_id, OLD.semester_id))
EXECUTE FUNCTION "check_session_references"();
--> statement-breakpoint
-- The argument names the column of teaching_sessions that refers to the trigger's table.
CREATE FUNCTION "restrict_session_parent"() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  is_referenced boolean;
BEGIN
  EXECUTE format('SELECT EXISTS (SELECT FROM teaching_sessions WHERE %I = $1)', TG_ARGV[0])
    INTO is_referenced USING OLD.id;
  IF is_referenced AND NEW.id IS DISTINCT FROM OLD.id THEN
    RAISE foreign_key_violation
      USING MESSAGE = format('teaching_sessions.%s refers to %s', TG_ARGV[0], OLD.id);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER "staff_sessions_restrict" AFTER DELETE OR UPDATE OF "id" ON "staff"
FOR EACH ROW EXECUTE FUNCTION "restrict_session_parent"('staff_id');
--> statement-breakpoint
CREATE TRIGGER "semesters_sessions_restrict" AFTER DELETE OR UPDATE OF "id" ON "semesters"
FOR EACH ROW EXECUTE FUNCTION "restrict_session_parent"('semester_id');
