-- Up Migration

-- A request can pass authentication just before its account is deleted, and the foreign keys accept the tombstone row.
-- This trigger rejects such a write. Its argument names the column with the acting user's id. It takes the same lock
-- as a foreign key, so a write either commits before the deletion, which then removes it, or waits and fails.
CREATE FUNCTION assert_account_not_deleted() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM users WHERE id = (to_jsonb(NEW) ->> TG_ARGV[0])::uuid AND deleted_at IS NULL FOR KEY SHARE;
  IF NOT FOUND THEN
    RAISE check_violation USING CONSTRAINT = 'account_not_deleted',
      MESSAGE = format('%s.%s refers to a deleted account', TG_TABLE_NAME, TG_ARGV[0]);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER account_not_deleted BEFORE UPDATE ON users
  FOR EACH ROW WHEN (OLD.deleted_at IS NOT NULL) EXECUTE FUNCTION assert_account_not_deleted('id');
CREATE TRIGGER account_not_deleted AFTER INSERT ON walks
  FOR EACH ROW EXECUTE FUNCTION assert_account_not_deleted('host_id');
CREATE TRIGGER account_not_deleted AFTER INSERT OR UPDATE OF state ON participations
  FOR EACH ROW WHEN (NEW.state IN ('requested', 'waitlisted')) EXECUTE FUNCTION assert_account_not_deleted('user_id');
CREATE TRIGGER account_not_deleted AFTER INSERT ON comments
  FOR EACH ROW EXECUTE FUNCTION assert_account_not_deleted('user_id');
CREATE TRIGGER account_not_deleted AFTER INSERT ON blocks
  FOR EACH ROW EXECUTE FUNCTION assert_account_not_deleted('blocker_id');
CREATE TRIGGER account_not_deleted AFTER INSERT ON chat_read_positions
  FOR EACH ROW EXECUTE FUNCTION assert_account_not_deleted('user_id');
