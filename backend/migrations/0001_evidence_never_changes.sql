CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % is not allowed: these rows are evidence', TG_OP, TG_TABLE_NAME
        USING ERRCODE = 'restrict_violation';
END
$$;
--> statement-breakpoint
CREATE TRIGGER never_changes BEFORE UPDATE OR DELETE OR TRUNCATE ON history
    EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER never_changes BEFORE UPDATE OR DELETE OR TRUNCATE ON signatures
    EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER never_changes BEFORE UPDATE OR DELETE OR TRUNCATE ON seals
    EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER never_changes BEFORE UPDATE OR DELETE OR TRUNCATE ON attachments
    EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER never_changes BEFORE UPDATE OR DELETE OR TRUNCATE ON template_versions
    EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER never_changes BEFORE UPDATE ON uploads
    EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER ends_once BEFORE UPDATE OR DELETE ON tasks
    FOR EACH ROW WHEN (OLD.state <> 'pending') EXECUTE FUNCTION refuse_change();
