ALTER TABLE operators
  ADD COLUMN role ENUM('support', 'reviewer', 'administrator') NOT NULL DEFAULT 'administrator';

ALTER TABLE audit_entries
  -- NULL for a failed sign-in with an unknown username.
  MODIFY operator_id VARCHAR(36),
  MODIFY outcome ENUM('unknown', 'applied', 'unchanged', 'refused') NOT NULL,
  ADD KEY action_entries (action, created_at),
  ADD KEY operator_entries (operator_id, created_at, id, action);

-- Filled by src/db/searchColumns.ts.
ALTER TABLE kyc_cases
  ADD COLUMN search_name VARBINARY(1000),
  ADD COLUMN search_kana VARBINARY(1000),
  ADD KEY search_name (search_name),
  ADD KEY search_kana (search_kana);
