CREATE FUNCTION reject_modification() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Table is append-only: table=%, operation=%', TG_TABLE_NAME, TG_OP;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_entries
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
CREATE TRIGGER invoices_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON invoices
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
FOR EACH STATEMENT EXECUTE FUNCTION reject_modification();
--> statement-breakpoint
-- A capture or void draws on its attempt's hold, and a refund on its capture.
CREATE FUNCTION check_ledger_balance() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  held_balance bigint;
  captured_balance bigint;
BEGIN
  SELECT
    sum(CASE kind WHEN 'hold' THEN amount WHEN 'capture' THEN -amount WHEN 'void' THEN -amount ELSE 0 END),
    sum(CASE kind WHEN 'capture' THEN amount WHEN 'refund' THEN -amount ELSE 0 END)
  INTO held_balance, captured_balance
  FROM ledger_entries WHERE attempt_id = NEW.attempt_id;

  IF held_balance < 0 OR captured_balance < 0 THEN
    RAISE EXCEPTION 'Ledger entry exceeds its balance: attempt_id=%, kind=%, amount=%', NEW.attempt_id, NEW.kind, NEW.amount;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_balance AFTER INSERT ON ledger_entries
FOR EACH ROW WHEN (NEW.kind <> 'hold') EXECUTE FUNCTION check_ledger_balance();
