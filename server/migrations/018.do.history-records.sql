ALTER TABLE transactions
  ADD COLUMN returned_at DATETIME(3),
  ADD COLUMN memo VARCHAR(100) NOT NULL DEFAULT '',
  ADD COLUMN search_memo VARBINARY(1000) NOT NULL DEFAULT '',
  -- The person and message, or the municipality. NULL until `migrate` fills it.
  ADD COLUMN search_details VARBINARY(1000) DEFAULT '',
  -- The export reads movements of money by the time that they happened.
  ADD KEY user_completions (user_id, completed_at),
  ADD KEY user_returns (user_id, returned_at);

UPDATE transactions SET search_details = NULL
WHERE type IN ('transfer', 'incomingTransfer', 'taxPayment');

-- Only its event recorded the time of an earlier return. After that is purged, the transfer's own time is the closest.
UPDATE transactions
SET returned_at = COALESCE(
  (SELECT MIN(events.created_at) FROM events
   WHERE events.user_id = transactions.user_id AND transaction_id = transactions.id AND events.type = 'transferReturned'),
  completed_at
)
WHERE status = 'returned' AND returned_at IS NULL;
