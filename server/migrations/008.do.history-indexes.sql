-- History merges one time-ordered range of these indexes for each type and status.
-- The last two columns let the monthly totals skip the rows.
ALTER TABLE transactions
  ADD KEY user_history (user_id, history_type, status, created_at, id, type, amount_yen),
  ADD KEY account_history (account_id, user_id, history_type, status, created_at, id, type, amount_yen),
  DROP KEY history_by_type,
  DROP KEY history_by_status,
  DROP KEY history_by_account;
